import { hex as contrast } from 'wcag-contrast';
import { PALETTES } from './colors';

const AA_TEXT = 4.5;
const SURFACES = ['page', 'card', 'inset'];
const TEXT_COLORS = ['text', 'muted', 'faint', 'brand', 'danger'];

const TEXT_ON_SURFACE = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ['onBrand', 'brand'],
  ['onPeriod', 'period'],
  ['onDanger', 'danger'],
  ['brand', 'heroTop'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  it.each(TEXT_ON_SURFACE)('keeps %s readable on %s', (text, surface) => {
    expect(contrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(AA_TEXT);
  });

  it.each(Object.entries(colors.tones))('keeps %s text readable on its tint', (_name, tone) => {
    expect(contrast(tone.text, tone.tint)).toBeGreaterThanOrEqual(AA_TEXT);
  });
});
