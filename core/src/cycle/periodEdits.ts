import { addDays, daysBetween, type Day } from '../days';
import { isPeriodFlow, type Flow } from '../records/dailyLog';
import { isTooLong, type Period, type PeriodDates } from '../records/period';
import {
  findOverlap,
  lastHeldDay,
  latestPeriod,
  periodExtent,
  periodOn,
  type CycleHistory,
} from './periods';

/** Bleeding days with at most this many dry days between them belong to one period. */
export const LONGEST_GAP_IN_PERIOD = 2;

const isWithinGap = (earlier: Day, later: Day) =>
  daysBetween(earlier, later) <= LONGEST_GAP_IN_PERIOD + 1;

export type PeriodProblem =
  | { kind: 'startsInFuture' | 'endsInFuture' | 'endsBeforeStart' | 'tooLong' }
  | { kind: 'overlap'; other: Period };

/** Why a new or corrected period cannot be saved, or null when it can. */
export function checkPeriod(
  period: Period,
  { periods, today }: Pick<CycleHistory<Period>, 'periods' | 'today'>,
): PeriodProblem | null {
  if (period.startDate > today) {
    return { kind: 'startsInFuture' };
  }
  if (period.endDate && period.endDate < period.startDate) {
    return { kind: 'endsBeforeStart' };
  }
  if (period.endDate && period.endDate > today) {
    return { kind: 'endsInFuture' };
  }
  if (isTooLong(period)) {
    return { kind: 'tooLong' };
  }
  const others = periods.filter(({ id }) => id !== period.id);
  const other = findOverlap(period, others);
  return other ? { kind: 'overlap', other } : null;
}

/** A period of the typical length, or an open one if that length has not passed. */
export function typicalPeriodFrom(
  startDate: Day,
  { today, defaultPeriodLength }: Pick<CycleHistory, 'today' | 'defaultPeriodLength'>,
): PeriodDates {
  const typicalEnd = addDays(startDate, defaultPeriodLength - 1);
  return { startDate, endDate: typicalEnd < today ? typicalEnd : null };
}

/** Groups days of bleeding into periods, oldest first. */
export function joinBleedingDays(days: Iterable<Day>): { startDate: Day; endDate: Day }[] {
  const periods: { startDate: Day; endDate: Day }[] = [];
  for (const day of [...days].sort()) {
    const current = periods.at(-1);
    if (current && isWithinGap(current.endDate, day)) {
      current.endDate = day;
    } else {
      periods.push({ startDate: day, endDate: day });
    }
  }
  return periods;
}

export type FlowOffer = { kind: 'extend'; period: Period } | { kind: 'start'; dates: PeriodDates };

/** What to offer when flow is logged on a day outside any period. */
export function offerForFlow(
  day: Day,
  flow: Flow | null,
  history: CycleHistory<Period>,
): FlowOffer | null {
  if (!isPeriodFlow(flow) || periodOn(day, history)) {
    return null;
  }
  const oneDay = { startDate: day, endDate: day };
  const before = latestPeriod(history.periods, day);
  if (
    before &&
    (isWithinGap(periodExtent(before, history).lastDay, day) || findOverlap(oneDay, [before]))
  ) {
    return { kind: 'extend', period: { ...before, endDate: day } };
  }
  const after = latestPeriod(history.periods, addDays(day, LONGEST_GAP_IN_PERIOD + 1));
  if (after && after !== before) {
    return { kind: 'extend', period: { ...after, startDate: day } };
  }
  const typical = typicalPeriodFrom(day, history);
  return { kind: 'start', dates: findOverlap(typical, history.periods) ? oneDay : typical };
}

/** The period as still going today, even when it is past the day on which it would auto-close. */
export function keepOpen<P extends PeriodDates>(period: P, today: Day): P {
  const reopened = { ...period, endDate: null };
  return today > lastHeldDay(reopened) ? { ...reopened, stillBleedingOn: today } : reopened;
}

/** The period that ended so lately that bleeding today would be more of it. */
export function justEndedPeriod<P extends PeriodDates>({
  periods,
  today,
}: CycleHistory<P>): P | undefined {
  const period = latestPeriod(periods, today);
  return period?.endDate && isWithinGap(period.endDate, today) ? period : undefined;
}
