import { TYPICAL_PERCENT } from '@tidewren/core';
import { PALETTES, type Scheme } from './colors';

const FILLS = {
  light: { never: '#F4F7F8', rare: '#DFEDF0', some: '#B5D5DB', often: '#347B8B', most: '#0E5F72' },
  dark: { never: '#1E2226', rare: '#15323A', some: '#1B4E5A', often: '#5FA3AE', most: '#9AD3DA' },
};

function stepOf(percent: number): keyof typeof FILLS.light {
  if (percent === 0) {
    return 'never';
  }
  if (percent < TYPICAL_PERCENT) {
    return percent < 20 ? 'rare' : 'some';
  }
  return percent < 60 ? 'often' : 'most';
}

/** A heatmap cell. The fills are steps, because no text is readable on the middle of a blend. */
export function heatColors(percent: number, scheme: Scheme) {
  const { text, onBrand } = PALETTES[scheme];
  return { fill: FILLS[scheme][stepOf(percent)], text: percent < TYPICAL_PERCENT ? text : onBrand };
}
