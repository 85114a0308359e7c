import type { Cycle } from '../cycle/cycles';
import { byPhase, phaseOn, phaseSpans, type ByPhase } from '../cycle/phase';
import type { Day } from '../days';
import type { HealthSample } from '../records/healthSample';
import { mean } from '../statistics';
import { dayOfSample } from './sampleDays';

const DAYS_FOR_AN_AVERAGE = 3;

/** The mean daily total in each phase, over days that have samples. Null with too few of those. */
export function averageByPhase(samples: HealthSample[], cycles: Cycle[]): ByPhase<number | null> {
  const totals = new Map<Day, number>();
  for (const sample of samples) {
    const day = dayOfSample(sample);
    totals.set(day, (totals.get(day) ?? 0) + sample.value);
  }

  const spans = cycles.flatMap(phaseSpans);
  const dailyTotals = byPhase((): number[] => []);
  for (const [day, total] of totals) {
    const phase = phaseOn(day, spans);
    if (phase) {
      dailyTotals[phase].push(total);
    }
  }
  return byPhase(phase =>
    dailyTotals[phase].length >= DAYS_FOR_AN_AVERAGE ? mean(dailyTotals[phase]) : null,
  );
}
