import { Dimensions } from 'react-native';
import { TYPOGRAPHY } from '../../../src/theme';

/** A browser has no system text size, so this does to the app's type what a phone would. */
export function imitateTextScale(scale: number) {
  for (const { style, maxScale } of Object.values(TYPOGRAPHY)) {
    style.fontSize *= Math.min(scale, maxScale);
    style.lineHeight *= Math.min(scale, maxScale);
  }
  const reportScale = () => (Dimensions.get('window').fontScale = scale);
  reportScale();
  Dimensions.addEventListener('change', reportScale);
}
