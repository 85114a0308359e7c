import { addDays, type Day } from '../days';
import { median } from '../statistics';
import { recentCycles, type Cycle } from './cycles';
import type { CycleHistory } from './periods';

const SUSPICIOUS_RATIO = 1.6;

/** Any longer is a break in tracking, which one more period would not mend. */
const LONGEST_GAP_TO_ASK_ABOUT = 150;

export interface LongGap {
  cycle: Cycle;
  /** Where a forgotten period would most likely have started. */
  midpoint: Day;
}

/** Recent cycles so much longer than the rest that a period may be unlogged, newest first. */
export function findLongGaps(history: CycleHistory): LongGap[] {
  const cycles = recentCycles(history).filter(cycle => cycle.exclusion !== 'leftOut');
  const isSuspicious = (cycle: Cycle) => {
    const others = cycles.filter(other => other !== cycle && other.exclusion === null);
    const usual =
      others.length > 0 ? median(others.map(other => other.length)) : history.defaultCycleLength;
    return cycle.length / usual >= SUSPICIOUS_RATIO && cycle.length <= LONGEST_GAP_TO_ASK_ABOUT;
  };
  return cycles
    .filter(isSuspicious)
    .map(cycle => ({ cycle, midpoint: addDays(cycle.start, Math.round(cycle.length / 2)) }))
    .reverse();
}
