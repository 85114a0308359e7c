import type { SymptomId } from '../catalog/symptoms';
import { validCycles } from '../cycle/cycles';
import type { CycleHistory } from '../cycle/periods';
import { byPhase, type ByPhase, type CyclePhase } from '../cycle/phase';
import { CYCLE_LENGTH, PERIOD_LENGTH } from '../records/profile';
import { sum } from '../statistics';
import { countSymptoms, DAYS_BEFORE_PERIOD, totalDays } from './symptomCounts';
import type { SymptomCount, SymptomCounts, SymptomLog } from './symptomCounts';

export const TYPICAL_PERCENT = 40;

const SHARE_OF_PERIODS_PRECEDED = 0.6;
const TIMES_MORE_OFTEN_BEFORE_PERIOD = 1.5;

export const isTypical = (daysLogged: number, phaseDays: number): boolean =>
  daysLogged > 0 && daysLogged * 100 >= phaseDays * TYPICAL_PERCENT;

/** Symptoms logged on at least 40% of the phase's days, most frequent first. */
export const typicalIn = (phase: CyclePhase, counts: SymptomCounts): SymptomCount[] =>
  counts.symptoms
    .filter(symptom => isTypical(symptom.days[phase], counts.phaseDays[phase]))
    .sort((a, b) => b.days[phase] - a.days[phase]);

/**
 * Symptoms that came in the five days before most periods, most reliable first. One that is logged
 * all month would pass by chance, so it must also be more frequent then than on other days.
 */
export function typicalBeforePeriod(counts: SymptomCounts): SymptomCount[] {
  const leadUpDays = counts.cycleCount * DAYS_BEFORE_PERIOD;
  const otherDays = sum(Object.values(counts.phaseDays)) - leadUpDays;
  const standsOut = (symptom: SymptomCount) => {
    const rateOtherwise = (totalDays(symptom) - symptom.daysBeforePeriods) / otherDays;
    return symptom.daysBeforePeriods / leadUpDays >= TIMES_MORE_OFTEN_BEFORE_PERIOD * rateOtherwise;
  };
  return counts.symptoms
    .filter(symptom => symptom.periodsPreceded / counts.cycleCount >= SHARE_OF_PERIODS_PRECEDED)
    .filter(standsOut)
    .sort(
      (a, b) => b.periodsPreceded - a.periodsPreceded || b.daysBeforePeriods - a.daysBeforePeriods,
    );
}

type TypicalSymptomsInput = Pick<CycleHistory, 'periods' | 'today'> &
  Partial<CycleHistory> & { logs: readonly SymptomLog[] };

export function typicalSymptoms({ logs, ...history }: TypicalSymptomsInput): ByPhase<SymptomId[]> {
  const cycles = validCycles({
    defaultCycleLength: CYCLE_LENGTH.default,
    defaultPeriodLength: PERIOD_LENGTH.default,
    ...history,
  });
  const counts = countSymptoms(cycles, logs);
  return byPhase(phase => (counts ? typicalIn(phase, counts).map(symptom => symptom.id) : []));
}
