import { supplemental } from 'cldr-core/supplemental/weekData.json';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const FIRST_DAY_BY_REGION: Record<string, string> = supplemental.weekData.firstDay;

/** From Unicode's locale data, because Hermes has no `Intl.Locale` week info. 0 is Sunday. */
export const firstWeekdayIn = (region: string) =>
  WEEKDAYS.indexOf(FIRST_DAY_BY_REGION[region] ?? 'mon');
