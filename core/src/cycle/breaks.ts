import { daysBetween } from '../days';
import type { PeriodDates } from '../records/period';
import { recentCycles, VALID_CYCLE_DAYS, type Cycle } from './cycles';
import { latestPeriod, type CycleHistory } from './periods';

/** A long stretch without periods that the user has explained, such as a pregnancy. */
export const isBreak = ({ exclusion, length }: Cycle): boolean =>
  exclusion === 'leftOut' && length > VALID_CYCLE_DAYS.max;

/** The period before the latest long stretch without one, unless that stretch is already left out. */
export function periodBeforeBreak<P extends PeriodDates>(history: CycleHistory<P>): P | undefined {
  const latest = latestPeriod(history.periods, history.today);
  const running = latest
    ? [{ period: latest, length: daysBetween(latest.startDate, history.today) }]
    : [];
  const period = [...running, ...recentCycles(history).reverse()].find(
    ({ length }) => length > VALID_CYCLE_DAYS.max,
  )?.period;
  return period?.cycleLeftOut ? undefined : period;
}
