import { z } from 'zod';
import { AGE_BANDS } from '../account/age';
import { CYCLES_IN_USE } from '../cycle/cycles';
import { dayCountSchema, estimateSchema } from '../cycle/estimate';
import { latestPeriod } from '../cycle/periods';
import { RECENT_DAYS, type CycleOverview } from '../overview';
import { symptomCountsSchema } from '../patterns/symptomCounts';
import { dailyLogSchema, hasEntries } from '../records/dailyLog';
import { isFromHealth, type Period } from '../records/period';
import { cycleSettingsSchema } from '../records/profile';

const sharedLogSchema = dailyLogSchema.omit({
  id: true,
  note: true,
  source: true,
  updatedAt: true,
});

/** All that the assistant learns of a user. It is strict, so nothing else can ride along. */
export const chatContextSchema = z.strictObject({
  ageBand: z.enum(AGE_BANDS),
  pauseReason: cycleSettingsSchema.shape.pauseReason,
  hideFertileWindow: z.boolean(),
  /** The phone has cycle facts that it may not send. */
  withheld: z.boolean(),
  estimate: estimateSchema.nullable(),
  cycles: z
    .array(
      z.strictObject({
        length: dayCountSchema,
        periodLength: dayCountSchema,
        endIsGuess: z.boolean(),
      }),
    )
    .max(CYCLES_IN_USE),
  counts: symptomCountsSchema.nullable(),
  recentLogs: z.array(sharedLogSchema.strict()).max(RECENT_DAYS),
});
export type ChatContext = z.infer<typeof chatContextSchema>;

/** Periods made from Apple Health that the overview's numbers rest on. */
export function unconfirmedHealthPeriods({
  history,
  cycles,
  cyclesInUse,
}: CycleOverview): Period[] {
  const startsInUse = new Set([
    latestPeriod(history.periods, history.today)?.startDate,
    ...[...cycles, ...cyclesInUse].flatMap(cycle => [cycle.start, cycle.nextStart]),
  ]);
  return history.periods.filter(
    period => isFromHealth(period) && startsInUse.has(period.startDate),
  );
}

export function buildChatContext(overview: CycleOverview): ChatContext {
  // Even a cycle day gives a start date away, and Health data never leaves the phone.
  const withheld = unconfirmedHealthPeriods(overview).length > 0;
  const cycles = withheld ? [] : overview.cycles;
  const logs = overview.recentLogs.filter(log => hasEntries({ ...log, note: '' }));
  return {
    ageBand: overview.ageBand,
    pauseReason: overview.pauseReason,
    hideFertileWindow: overview.hideFertileWindow,
    withheld,
    estimate: withheld ? null : overview.estimate,
    cycles: cycles.map(({ length, periodLength, endIsGuess }) => ({
      length,
      periodLength,
      endIsGuess,
    })),
    counts: withheld ? null : overview.counts,
    recentLogs: logs.map(
      ({ date, flow, symptomIds, contraception, exercise, meals, travel, stress }) => ({
        date,
        flow,
        symptomIds,
        contraception,
        exercise,
        meals,
        travel,
        stress,
      }),
    ),
  };
}
