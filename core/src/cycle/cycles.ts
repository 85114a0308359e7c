import { daysBetween, type Day } from '../days';
import type { PeriodDates } from '../records/period';
import { periodExtent, sortPeriods, type CycleHistory } from './periods';

export const VALID_CYCLE_DAYS = { min: 15, max: 60 } as const;
export const CYCLES_IN_USE = 6;

/** A complete cycle: from one period's start to the day before the next. */
export interface Cycle<P extends PeriodDates = PeriodDates> {
  period: P;
  start: Day;
  nextStart: Day;
  length: number;
  periodLength: number;
  /** The period was auto-closed, so its length is the user's default. */
  endIsGuess: boolean;
  /** Why the estimates skip this cycle. */
  exclusion: 'outlier' | 'leftOut' | null;
}

function exclusionOf(period: PeriodDates, length: number): Cycle['exclusion'] {
  if (period.cycleLeftOut) {
    return 'leftOut';
  }
  return length < VALID_CYCLE_DAYS.min || length > VALID_CYCLE_DAYS.max ? 'outlier' : null;
}

export function cycleBetween<P extends PeriodDates>(
  period: P,
  nextStart: Day,
  history: CycleHistory,
): Cycle<P> {
  const start = period.startDate;
  const length = daysBetween(start, nextStart);
  const { lastDay, state } = periodExtent(period, history);
  return {
    period,
    start,
    nextStart,
    length,
    periodLength: Math.min(daysBetween(start, lastDay) + 1, length),
    endIsGuess: state !== 'ended',
    exclusion: exclusionOf(period, length),
  };
}

/** Walks back from today and stops at `count`, so a long history costs no more date arithmetic. */
function lastCycles<P extends PeriodDates>(
  history: CycleHistory<P>,
  count: number,
  isWanted: (cycle: Cycle) => boolean,
): Cycle<P>[] {
  const periods = sortPeriods(history.periods);
  const cycles: Cycle<P>[] = [];
  let next = periods.pop();
  while (next && cycles.length < count) {
    const period = periods.pop();
    if (period && next.startDate <= history.today) {
      const cycle = cycleBetween(period, next.startDate, history);
      if (isWanted(cycle)) {
        cycles.unshift(cycle);
      }
    }
    next = period;
  }
  return cycles;
}

/** The last cycles at their real lengths, oldest first. For advice, charts and clinicians. */
export const recentCycles = <P extends PeriodDates>(
  history: CycleHistory<P>,
  count = CYCLES_IN_USE,
) => lastCycles(history, count, () => true);

/** The last cycles that estimates and patterns rest on, oldest first. */
export const validCycles = <P extends PeriodDates>(
  history: CycleHistory<P>,
  count = CYCLES_IN_USE,
) => lastCycles(history, count, cycle => cycle.exclusion === null);
