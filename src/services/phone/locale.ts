import { getCountry, getLocales } from 'react-native-localize';
import type { Locale } from '../locale';
import { firstWeekdayIn } from './firstWeekday';

export function readLocale(): Locale {
  const region = getCountry();
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    region,
    firstWeekday: firstWeekdayIn(region),
  };
}
