import { z } from 'zod';
import { addDays, daySchema, daysBetween, type Day } from '../days';
import { mean, sum } from '../statistics';
import { CYCLES_IN_USE, VALID_CYCLE_DAYS, validCycles } from './cycles';
import { latestPeriod, periodExtent, type CycleHistory } from './periods';
import { CYCLE_PHASES, fertileWindowBefore, phaseOn, phaseSpans, type PhaseSpan } from './phase';

export const CYCLES_FOR_MEDIUM_CONFIDENCE = 3;

export const dayCountSchema = z.int().min(0).max(110_000);

export const estimateSchema = z.strictObject({
  cycleDay: dayCountSchema,
  phase: z.enum([...CYCLE_PHASES, 'unknown']),
  /** Out of date is late, and so long after the last start that a period is probably unlogged. */
  status: z.enum(['upcoming', 'expectedToday', 'late', 'outOfDate']),
  daysLate: dayCountSchema,
  lastStart: daySchema,
  nextPeriodStart: daySchema,
  likelyFrom: daySchema,
  likelyTo: daySchema,
  ovulation: daySchema,
  fertileStart: daySchema,
  fertileEnd: daySchema,
  confidence: z.enum(['low', 'medium']),
  /** How many of the user's cycles `cycleLength` is the mean of; 0 when it is their default. */
  cyclesUsed: z.int().min(0).max(CYCLES_IN_USE),
  cycleLength: z.int().min(VALID_CYCLE_DAYS.min).max(VALID_CYCLE_DAYS.max),
  typicalPeriodLength: dayCountSchema,
  /** Of this cycle's period: as logged, or as expected while it is open. */
  periodLength: dayCountSchema,
  periodState: z.enum(['ended', 'open', 'autoClosed']),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** Two imagined cycles, each 3 days off, keep a few alike cycles from promising too much. */
const TYPICAL_SQUARED_SPREAD = 18;

/** The next cycle's length, and the days either side of it that hold about four cycles in five. */
export function expectedLength(lengths: number[], defaultLength: number) {
  if (lengths.length === 0) {
    return { length: defaultLength, margin: 5 };
  }
  const average = mean(lengths);
  const squaredSpread = sum(lengths.map(length => (length - average) ** 2));
  const margin = Math.round(
    1.1 * Math.sqrt((squaredSpread + TYPICAL_SQUARED_SPREAD) / (lengths.length + 1)),
  );
  return {
    length: Math.round(average),
    margin: lengths.length < CYCLES_FOR_MEDIUM_CONFIDENCE ? Math.max(margin, 4) : margin,
  };
}

function statusOf(daysSinceStart: number, cycleLength: number): Estimate['status'] {
  if (daysSinceStart > VALID_CYCLE_DAYS.max) {
    return 'outOfDate';
  }
  if (daysSinceStart > cycleLength) {
    return 'late';
  }
  return daysSinceStart === cycleLength ? 'expectedToday' : 'upcoming';
}

/** Where the user is in their cycle today, and what comes next. Null with no periods. */
export function estimateCycle(history: CycleHistory): Estimate | null {
  const period = latestPeriod(history.periods, history.today);
  if (!period) {
    return null;
  }
  const cycles = validCycles(history);
  const { length, margin } = expectedLength(
    cycles.map(cycle => cycle.length),
    history.defaultCycleLength,
  );
  const knownPeriodLengths = cycles
    .filter(cycle => !cycle.endIsGuess)
    .map(cycle => cycle.periodLength);
  const typicalPeriodLength = expectedLength(
    knownPeriodLengths,
    history.defaultPeriodLength,
  ).length;

  const start = period.startDate;
  const daysSinceStart = daysBetween(start, history.today);
  const status = statusOf(daysSinceStart, length);
  const nextPeriodStart = addDays(start, length);

  const { lastDay, state } = periodExtent(period, history);
  const daysBled = daysBetween(start, lastDay) + 1;
  const periodLength = state === 'open' ? Math.max(daysBled, typicalPeriodLength) : daysBled;
  const phaseAfterCycle = status === 'expectedToday' ? 'luteal' : 'unknown';

  return {
    cycleDay: daysSinceStart + 1,
    phase: phaseOn(history.today, phaseSpans({ start, length, periodLength })) ?? phaseAfterCycle,
    status,
    daysLate: Math.max(daysSinceStart - length, 0),
    lastStart: start,
    nextPeriodStart,
    likelyFrom: addDays(nextPeriodStart, -margin),
    likelyTo: addDays(nextPeriodStart, margin),
    ...fertileWindowBefore(nextPeriodStart),
    confidence: cycles.length < CYCLES_FOR_MEDIUM_CONFIDENCE ? 'low' : 'medium',
    cyclesUsed: cycles.length,
    cycleLength: length,
    typicalPeriodLength,
    periodLength,
    periodState: state,
  };
}

export const currentPhaseSpans = ({
  lastStart,
  cycleLength,
  periodLength,
}: Estimate): PhaseSpan[] => phaseSpans({ start: lastStart, length: cycleLength, periodLength });

/** The next periods, soonest first. There are none while one is late: its date decides the rest. */
export function predictedPeriods(estimate: Estimate, count: number): { first: Day; last: Day }[] {
  if (estimate.daysLate > 0) {
    return [];
  }
  return Array.from({ length: count }, (_, index) => {
    const first = addDays(estimate.nextPeriodStart, index * estimate.cycleLength);
    return { first, last: addDays(first, estimate.typicalPeriodLength - 1) };
  });
}
