import { addDays, daysOfMonth, isWithin, type Day, type Month } from '../days';
import { cycleBetween } from './cycles';
import { predictedPeriods, type Estimate } from './estimate';
import { latestPeriod, periodExtent, sortPeriods, type CycleHistory } from './periods';
import { fertileWindowBefore } from './phase';

const PREDICTED_CYCLES = 3;

/** A fertile window opens 19 days before the period that follows it. */
const DAYS_A_WINDOW_REACHES_BACK = 19;

export type DayMark = 'period' | 'predicted' | 'fertile';

interface MarkedRange {
  mark: DayMark;
  first: Day;
  last: Day;
}

function fertileRange(nextStart: Day): MarkedRange {
  const { fertileStart, fertileEnd } = fertileWindowBefore(nextStart);
  return { mark: 'fertile', first: fertileStart, last: fertileEnd };
}

/** Logged periods near the month, and the fertile window of each cycle between them. */
function pastRanges(month: Month, history: CycleHistory): MarkedRange[] {
  const monthStart = `${month}-01`;
  const from = latestPeriod(history.periods, monthStart)?.startDate ?? monthStart;
  const to = addDays(monthStart, 30 + DAYS_A_WINDOW_REACHES_BACK);
  const periods = sortPeriods(
    history.periods.filter(({ startDate }) => startDate >= from && startDate <= to),
  );

  return periods.flatMap((period, index) => {
    const { lastDay } = periodExtent(period, history);
    const logged: MarkedRange = { mark: 'period', first: period.startDate, last: lastDay };
    const nextStart = periods[index + 1]?.startDate;
    return nextStart && cycleBetween(period, nextStart, history).exclusion === null
      ? [logged, fertileRange(nextStart)]
      : [logged];
  });
}

function estimatedRanges(estimate: Estimate): MarkedRange[] {
  const { lastStart, periodLength, nextPeriodStart } = estimate;
  const coming = predictedPeriods(estimate, PREDICTED_CYCLES);
  const thisPeriod = { first: lastStart, last: addDays(lastStart, periodLength - 1) };
  return [
    ...[thisPeriod, ...coming].map(range => ({ mark: 'predicted' as const, ...range })),
    fertileRange(nextPeriodStart),
    ...coming.slice(1).map(period => fertileRange(period.first)),
  ];
}

export interface CalendarInput {
  history: CycleHistory;
  /** Null while estimates are paused: only logged periods are marked then. */
  estimate: Estimate | null;
  hideFertileWindow: boolean;
}

export function markMonth(
  month: Month,
  { history, estimate, hideFertileWindow }: CalendarInput,
): Record<Day, DayMark | undefined> {
  const ranges = [...pastRanges(month, history), ...(estimate ? estimatedRanges(estimate) : [])];
  const strongestFirst: DayMark[] =
    estimate && !hideFertileWindow ? ['period', 'predicted', 'fertile'] : ['period', 'predicted'];

  const markOn = (day: Day) => {
    // A very short cycle's window would open before the first logged period.
    const isTracked = ranges.some(range => range.mark === 'period' && range.first <= day);
    const marks = ranges
      .filter(range => isWithin(day, range.first, range.last))
      .map(range => range.mark);
    return isTracked ? strongestFirst.find(mark => marks.includes(mark)) : undefined;
  };
  return Object.fromEntries(daysOfMonth(month).map(day => [day, markOn(day)]));
}
