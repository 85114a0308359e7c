import { range } from 'es-toolkit/math';
import { hex as contrast } from 'wcag-contrast';
import { heatColors } from './heatColors';

const AA_TEXT = 4.5;

it.each(['light', 'dark'])('keeps every percentage readable in the %s heatmap', scheme => {
  const cells = range(101).map(percent => heatColors(percent, scheme));
  expect(cells.filter(({ fill, text }) => contrast(text, fill) < AA_TEXT)).toEqual([]);
});
