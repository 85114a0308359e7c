import type { Cycle } from '../cycle/cycles';
import { CYCLES_FOR_PATTERNS } from '../patterns/symptomCounts';
import { mean } from '../statistics';

/** All in whole days. */
export interface CycleFigures {
  average: number;
  shortest: number;
  longest: number;
  spread: number;
  /** Null when every period's end is a guess. */
  averagePeriod: number | null;
}

/** Null with fewer than two cycles, which have no average or spread to speak of. */
export function cycleFigures(cycles: Cycle[]): CycleFigures | null {
  if (cycles.length < CYCLES_FOR_PATTERNS) {
    return null;
  }
  const lengths = cycles.map(cycle => cycle.length);
  const periodLengths = cycles.filter(cycle => !cycle.endIsGuess).map(cycle => cycle.periodLength);
  const shortest = Math.min(...lengths);
  const longest = Math.max(...lengths);
  return {
    average: Math.round(mean(lengths)),
    shortest,
    longest,
    spread: longest - shortest,
    averagePeriod: periodLengths.length > 0 ? Math.round(mean(periodLengths)) : null,
  };
}
