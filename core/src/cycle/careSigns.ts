import type { AgeBand } from '../account/age';
import { PERIOD_LENGTH } from '../records/profile';
import type { Cycle } from './cycles';
import type { Estimate } from './estimate';

export const LONGEST_USUAL_PERIOD = 7;
const LARGEST_USUAL_SPREAD = 9;
const DAYS_WITHOUT_PERIOD = 90;

export const usualCycleRange = (ageBand: AgeBand) => ({
  min: 21,
  max: ageBand === '13-19' ? 45 : 35,
});

/** Something in the history that is worth mentioning to a clinician, and the days behind it. */
export interface CareSign {
  kind: 'longPeriod' | 'shortCycle' | 'longCycle' | 'varyingCycles' | 'noPeriod';
  days: number;
}

type Bleeding = Pick<Cycle, 'periodLength' | 'endIsGuess'>;

interface CareFacts {
  ageBand: AgeBand;
  /** At their real lengths, outliers included. */
  cycles: Pick<Cycle, 'length' | 'periodLength' | 'endIsGuess'>[];
  estimate: Estimate | null;
}

/** A guessed length passes the longest default only by the user's own "still bleeding". */
const daysKnownToBleed = ({ periodLength, endIsGuess }: Bleeding) =>
  endIsGuess && periodLength <= PERIOD_LENGTH.max ? 0 : periodLength;

const bleedingSoFar = ({ periodState, periodLength, cycleDay }: Estimate): Bleeding => ({
  periodLength: Math.min(periodLength, cycleDay),
  endIsGuess: periodState === 'autoClosed',
});

export function findCareSigns({ ageBand, cycles, estimate }: CareFacts): CareSign[] {
  const usual = usualCycleRange(ageBand);
  const lengths = cycles.map(cycle => cycle.length);
  const shortest = Math.min(...lengths);
  const longest = Math.max(...lengths);
  const daysSinceStart = estimate ? estimate.cycleDay - 1 : 0;
  const periods = estimate ? [...cycles, bleedingSoFar(estimate)] : cycles;
  const longestPeriod = Math.max(...periods.map(daysKnownToBleed));

  const checks: [CareSign['kind'], number, boolean][] = [
    ['noPeriod', daysSinceStart, daysSinceStart >= DAYS_WITHOUT_PERIOD],
    ['longPeriod', longestPeriod, longestPeriod > LONGEST_USUAL_PERIOD],
    ['shortCycle', shortest, shortest < usual.min],
    ['longCycle', longest, longest > usual.max],
    ['varyingCycles', longest - shortest, longest - shortest > LARGEST_USUAL_SPREAD],
  ];
  return checks.flatMap(([kind, days, applies]) => (applies ? [{ kind, days }] : []));
}
