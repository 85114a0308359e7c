import { z } from 'zod';
import { isEvent, SYMPTOM_IDS, type SymptomId } from '../catalog/symptoms';
import type { Cycle } from '../cycle/cycles';
import { dayCountSchema } from '../cycle/estimate';
import { byPhase, phaseOn, phaseSpans } from '../cycle/phase';
import { addDays } from '../days';
import { symptomIdSchema, type DailyLog } from '../records/dailyLog';
import { sum } from '../statistics';

export const CYCLES_FOR_PATTERNS = 2;
export const DAYS_BEFORE_PERIOD = 5;

const daysByPhaseSchema = z.strictObject(byPhase(() => dayCountSchema));

const symptomCountSchema = z.strictObject({
  id: symptomIdSchema,
  /** Days on which it was logged, by phase. */
  days: daysByPhaseSchema,
  /** How many periods it came in the five days before, and on how many of those days. */
  periodsPreceded: dayCountSchema,
  daysBeforePeriods: dayCountSchema,
});
export type SymptomCount = z.infer<typeof symptomCountSchema>;

export const symptomCountsSchema = z.strictObject({
  cycleCount: dayCountSchema,
  /** Every day of each phase, logged or not. */
  phaseDays: daysByPhaseSchema,
  /** Most logged first. */
  symptoms: z.array(symptomCountSchema).max(SYMPTOM_IDS.length),
});
export type SymptomCounts = z.infer<typeof symptomCountsSchema>;

export type SymptomLog = Pick<DailyLog, 'date' | 'symptomIds'>;

export const totalDays = (symptom: SymptomCount): number => sum(Object.values(symptom.days));

/** The counts behind every pattern that the app states. Null with fewer than two cycles. */
export function countSymptoms(cycles: Cycle[], logs: readonly SymptomLog[]): SymptomCounts | null {
  if (cycles.length < CYCLES_FOR_PATTERNS) {
    return null;
  }
  const phaseDays = byPhase(() => 0);
  const counts = new Map<SymptomId, SymptomCount>();
  const countOf = (id: SymptomId) => {
    const count = counts.get(id) ?? {
      id,
      days: byPhase(() => 0),
      periodsPreceded: 0,
      daysBeforePeriods: 0,
    };
    counts.set(id, count);
    return count;
  };

  for (const cycle of cycles) {
    const spans = phaseSpans(cycle);
    for (const span of spans) {
      phaseDays[span.phase] += span.length;
    }

    const leadUpStart = addDays(cycle.nextStart, -DAYS_BEFORE_PERIOD);
    const seenInLeadUp = new Set<SymptomCount>();
    for (const log of logs.filter(({ date }) => date >= cycle.start && date < cycle.nextStart)) {
      const phase = phaseOn(log.date, spans) ?? 'luteal';
      for (const count of new Set(log.symptomIds.map(countOf))) {
        count.days[phase] += 1;
        if (log.date >= leadUpStart) {
          count.daysBeforePeriods += 1;
          seenInLeadUp.add(count);
        }
      }
    }
    for (const count of seenInLeadUp) {
      count.periodsPreceded += 1;
    }
  }

  const symptoms = SYMPTOM_IDS.filter(id => !isEvent(id))
    .flatMap(id => counts.get(id) ?? [])
    .sort((a, b) => totalDays(b) - totalDays(a));
  return { cycleCount: cycles.length, phaseDays, symptoms };
}
