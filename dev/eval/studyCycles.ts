import { addDays, CYCLE_LENGTH, daysBetween, estimateCycle, isWithin } from '@tidewren/core';
import { groupBy } from 'es-toolkit/array';
import { parse } from 'papaparse';
import { z } from 'zod';
import { aHistory, periodsUpTo } from '../testing/factories';

/** The file has lengths and no dates, so every judged cycle is taken to start on this day. */
const START = '2020-01-01';

const studyCycleSchema = z.object({
  person: z.union([z.string(), z.number()]),
  cycle: z.int(),
  length: z.int().positive(),
  /** Day 1 is the first day of bleeding. */
  ovulation_day: z.int().positive().nullish(),
});
type StudyCycle = z.infer<typeof studyCycleSchema>;

/** Each person's cycles, oldest first. */
export function readStudyCycles(csv: string): StudyCycle[][] {
  const { data } = parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true });
  const cycles = data.map((row, index) => {
    const result = studyCycleSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`Row ${index + 2}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
  cycles.sort((a, b) => a.cycle - b.cycle);
  return Object.values(groupBy(cycles, cycle => cycle.person));
}

function judgeEstimate({ length, ovulation_day: ovulationDay }: StudyCycle, earlier: number[]) {
  const estimate = estimateCycle(aHistory(START, periodsUpTo(START, earlier)));
  if (!estimate) {
    throw new Error('A history with periods gave no estimate.');
  }
  const nextStart = addDays(START, length);
  return {
    daysOff: daysBetween(estimate.nextPeriodStart, nextStart),
    daysOffDefault: length - CYCLE_LENGTH.default,
    inLikelyRange: isWithin(nextStart, estimate.likelyFrom, estimate.likelyTo),
    ovulationInWindow: ovulationDay
      ? isWithin(addDays(START, ovulationDay - 1), estimate.fertileStart, estimate.fertileEnd)
      : null,
  };
}

/** Each of one person's cycles after the first, beside what their earlier ones estimate. */
export function judgeEstimates(cycles: StudyCycle[]) {
  const lengths = cycles.map(cycle => cycle.length);
  return cycles.slice(1).map((cycle, index) => judgeEstimate(cycle, lengths.slice(0, index + 1)));
}
