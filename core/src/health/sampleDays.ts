import { addDays, daysFromTo, type Day } from '../days';
import type { HealthSample } from '../records/healthSample';

const EVENING = '18:00';

const dayOf = (timestamp: string): Day => timestamp.slice(0, 10);
const timeOf = (timestamp: string) => timestamp.slice(11, 16);

/** The day that a sample counts for. A night's sleep counts for the morning after it. */
export const dayOfSample = ({ type, start }: HealthSample): Day =>
  type === 'sleep' && timeOf(start) >= EVENING ? addDays(dayOf(start), 1) : dayOf(start);

/** One that ends at midnight has none of the day that begins then. */
export function daysCovered({ start, end }: HealthSample): Day[] {
  if (dayOf(start) === dayOf(end)) {
    return [dayOf(start)];
  }
  const days = daysFromTo(dayOf(start), dayOf(end));
  return timeOf(end) === '00:00' ? days.slice(0, -1) : days;
}
