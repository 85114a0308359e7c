import { addDays, compareDays, laterDay, type Day } from '../days';
import type { PeriodDates } from '../records/period';

export const OVERLAP_MESSAGE = 'Overlaps an existing period.';

const DAYS_HELD_OPEN = 10;
const DAYS_HELD_AFTER_STILL_BLEEDING = 2;

/** This cycle's and the last six. An import can bring years of starts whose ends nobody recalls. */
const PERIODS_WORTH_ASKING_ABOUT = 7;

/** What every cycle rule works from. The periods can be in any order. */
export interface CycleHistory<P extends PeriodDates = PeriodDates> {
  periods: readonly P[];
  today: Day;
  defaultCycleLength: number;
  defaultPeriodLength: number;
}

export const sortPeriods = <P extends PeriodDates>(periods: readonly P[]): P[] =>
  [...periods].sort((a, b) => compareDays(a.startDate, b.startDate));

/** The last period to have started by `day`. */
export function latestPeriod<P extends PeriodDates>(
  periods: readonly P[],
  day: Day,
): P | undefined {
  let latest: P | undefined;
  for (const period of periods) {
    if (period.startDate <= day && (!latest || period.startDate > latest.startDate)) {
      latest = period;
    }
  }
  return latest;
}

/** The last day that no other period may share. An open period auto-closes after it. */
export function lastHeldDay({ startDate, endDate, stillBleedingOn }: PeriodDates): Day {
  if (endDate) {
    return endDate;
  }
  const tenthDay = addDays(startDate, DAYS_HELD_OPEN - 1);
  return stillBleedingOn
    ? laterDay(tenthDay, addDays(stillBleedingOn, DAYS_HELD_AFTER_STILL_BLEEDING))
    : tenthDay;
}

export function findOverlap<P extends PeriodDates>(
  period: PeriodDates,
  others: readonly P[],
): P | undefined {
  const last = lastHeldDay(period);
  return others.find(other => other.startDate <= last && lastHeldDay(other) >= period.startDate);
}

export interface PeriodExtent {
  lastDay: Day;
  state: 'ended' | 'open' | 'autoClosed';
}

/** Auto-close is worked out here on reading, so a stale phone never overwrites a real end date. */
export function periodExtent(
  period: PeriodDates,
  { today, defaultPeriodLength }: Pick<CycleHistory, 'today' | 'defaultPeriodLength'>,
): PeriodExtent {
  if (period.endDate) {
    return { lastDay: period.endDate, state: 'ended' };
  }
  if (today <= lastHeldDay(period)) {
    return { lastDay: laterDay(today, period.startDate), state: 'open' };
  }
  const typicalEnd = addDays(period.startDate, defaultPeriodLength - 1);
  return {
    lastDay: laterDay(typicalEnd, period.stillBleedingOn ?? typicalEnd),
    state: 'autoClosed',
  };
}

/** The period that `day` is part of. */
export function periodOn<P extends PeriodDates>(day: Day, history: CycleHistory<P>): P | undefined {
  const period = latestPeriod(history.periods, day);
  return period && day <= periodExtent(period, history).lastDay ? period : undefined;
}

/** After a flight west, a period that was logged today can be dated tomorrow. It has still begun. */
export function caughtUp<P extends PeriodDates>(history: CycleHistory<P>): CycleHistory<P> {
  const tomorrow = addDays(history.today, 1);
  return history.periods.some(period => period.startDate === tomorrow && period.endDate === null)
    ? { ...history, today: tomorrow }
    : history;
}

export function openPeriod<P extends PeriodDates>(history: CycleHistory<P>): P | undefined {
  const period = periodOn(caughtUp(history).today, history);
  return period?.endDate === null ? period : undefined;
}

/** The newest recent period whose end is still a guess. */
export const autoClosedPeriod = <P extends PeriodDates>(history: CycleHistory<P>): P | undefined =>
  sortPeriods(history.periods)
    .slice(-PERIODS_WORTH_ASKING_ABOUT)
    .reverse()
    .find(period => periodExtent(period, history).state === 'autoClosed');
