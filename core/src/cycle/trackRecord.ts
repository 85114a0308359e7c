import { addDays, type Day } from '../days';
import { CYCLES_IN_USE, validCycles } from './cycles';
import { expectedLength } from './estimate';
import type { CycleHistory } from './periods';

export interface PastEstimate {
  estimated: Day;
  actual: Day;
  /** Positive when the period came after its estimate. */
  daysOff: number;
  inLikelyRange: boolean;
}

/** The last six periods beside what the cycles before each one estimated, newest first. */
export function pastEstimates(history: CycleHistory): PastEstimate[] {
  const cycles = validCycles(history, 2 * CYCLES_IN_USE);
  const lengths = cycles.map(cycle => cycle.length);
  const estimates = cycles.map((cycle, index) => {
    const earlier = lengths.slice(0, index).slice(-CYCLES_IN_USE);
    const { length, margin } = expectedLength(earlier, history.defaultCycleLength);
    const daysOff = cycle.length - length;
    return {
      estimated: addDays(cycle.start, length),
      actual: cycle.nextStart,
      daysOff,
      inLikelyRange: Math.abs(daysOff) <= margin,
    };
  });
  return estimates.slice(-CYCLES_IN_USE).reverse();
}
