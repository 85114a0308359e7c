import { addDays, isWithin, type Day } from '../days';

export const CYCLE_PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
export type CyclePhase = (typeof CYCLE_PHASES)[number];

/** The phase is unknown once a period is late. */
export type Phase = CyclePhase | 'unknown';

export type ByPhase<Value> = Record<CyclePhase, Value>;

export const byPhase = <Value>(valueFor: (phase: CyclePhase) => Value): ByPhase<Value> => ({
  menstrual: valueFor('menstrual'),
  follicular: valueFor('follicular'),
  ovulatory: valueFor('ovulatory'),
  luteal: valueFor('luteal'),
});

const DAYS_FROM_OVULATION_TO_PERIOD = 14;

export function fertileWindowBefore(nextStart: Day) {
  const ovulation = addDays(nextStart, -DAYS_FROM_OVULATION_TO_PERIOD);
  return { ovulation, fertileStart: addDays(ovulation, -5), fertileEnd: addDays(ovulation, 1) };
}

export interface PhaseSpan {
  phase: CyclePhase;
  first: Day;
  last: Day;
  length: number;
}

interface CycleShape {
  start: Day;
  length: number;
  periodLength: number;
}

/** A cycle's phases in order. Period days win, so a short cycle can lack a phase. */
export function phaseSpans({ start, length, periodLength }: CycleShape): PhaseSpan[] {
  const ovulationDay = length + 1 - DAYS_FROM_OVULATION_TO_PERIOD;
  const lastCycleDay: ByPhase<number> = {
    menstrual: periodLength,
    follicular: ovulationDay - 2,
    ovulatory: ovulationDay + 1,
    luteal: length,
  };

  const spans: PhaseSpan[] = [];
  let daysTaken = 0;
  for (const phase of CYCLE_PHASES) {
    const end = lastCycleDay[phase];
    if (end > daysTaken) {
      const first = addDays(start, daysTaken);
      spans.push({ phase, first, last: addDays(start, end - 1), length: end - daysTaken });
      daysTaken = end;
    }
  }
  return spans;
}

export const phaseOn = (day: Day, spans: PhaseSpan[]): CyclePhase | undefined =>
  spans.find(span => isWithin(day, span.first, span.last))?.phase;
