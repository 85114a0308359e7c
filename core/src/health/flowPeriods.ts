import { joinBleedingDays, LONGEST_GAP_IN_PERIOD } from '../cycle/periodEdits';
import { findOverlap, lastHeldDay } from '../cycle/periods';
import { addDays, isWithin, type Day } from '../days';
import type { HealthSample } from '../records/healthSample';
import type { PeriodDates } from '../records/period';
import { dayOfSample, daysCovered } from './sampleDays';

/**
 * The periods that Health's flow samples make. Bleeding on or next to a `taken` period belongs to
 * it, and so makes none.
 */
export function periodsFromFlow(
  flow: HealthSample[],
  taken: readonly PeriodDates[],
  today: Day,
): PeriodDates[] {
  const markedStarts = flow
    .filter(sample => sample.isCycleStart)
    .map(dayOfSample)
    .sort();
  const bleedingDays = flow.flatMap(daysCovered).filter(day => day <= today);
  const yesterday = addDays(today, -1);

  return joinBleedingDays(bleedingDays).flatMap(({ startDate: first, endDate: last }) => {
    const reach = {
      startDate: addDays(first, -LONGEST_GAP_IN_PERIOD - 1),
      endDate: addDays(last, LONGEST_GAP_IN_PERIOD + 1),
    };
    if (findOverlap(reach, taken)) {
      return [];
    }
    const startDate = markedStarts.find(day => isWithin(day, first, last)) ?? first;
    const isStillGoing = last >= yesterday && today <= lastHeldDay({ startDate, endDate: null });
    return [{ startDate, endDate: isStillGoing ? null : last }];
  });
}
