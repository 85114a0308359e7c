import { ageBandOf, type AgeBand } from './account/age';
import { recentCycles, validCycles, type Cycle } from './cycle/cycles';
import { estimateCycle, type Estimate } from './cycle/estimate';
import { caughtUp, latestPeriod, type CycleHistory } from './cycle/periods';
import { addDays, yearOf, type Day } from './days';
import { countSymptoms, type SymptomCounts } from './patterns/symptomCounts';
import { hasEntries, type DailyLog } from './records/dailyLog';
import type { Period } from './records/period';
import type { PauseReason, Profile } from './records/profile';

export const RECENT_DAYS = 14;

export interface OverviewInput {
  profile: Profile;
  periods: readonly Period[];
  /** Oldest first. Asked only for the days that count, however long the history is. */
  logsBetween: (first: Day, last: Day) => DailyLog[];
  today: Day;
}

export interface CycleOverview {
  history: CycleHistory<Period>;
  ageBand: AgeBand;
  pauseReason: PauseReason | null;
  hideFertileWindow: boolean;
  /** Null with no periods, while paused, and until the period that ends a left-out cycle. */
  estimate: Estimate | null;
  /** The last six cycles at their real lengths. */
  cycles: Cycle<Period>[];
  /** The cycles that `estimate` and `counts` rest on. */
  cyclesInUse: Cycle<Period>[];
  counts: SymptomCounts | null;
  /** The last 14 days, oldest first. */
  recentLogs: DailyLog[];
}

/** The one source of the numbers on Today, in Chat and in Insights. */
export function cycleOverview({
  profile,
  periods,
  logsBetween,
  today,
}: OverviewInput): CycleOverview {
  const { defaultCycleLength, defaultPeriodLength, pauseReason, hideFertileWindow } = profile;
  const history = { periods, today, defaultCycleLength, defaultPeriodLength };
  const isRunningCycleLeftOut = latestPeriod(periods, today)?.cycleLeftOut;
  const cyclesInUse = validCycles(history);
  const logsInUse = cyclesInUse.flatMap(({ start, nextStart }) =>
    logsBetween(start, addDays(nextStart, -1)),
  );
  return {
    history,
    ageBand: ageBandOf(profile.birthYear, yearOf(today)),
    pauseReason,
    hideFertileWindow,
    estimate: pauseReason || isRunningCycleLeftOut ? null : estimateCycle(caughtUp(history)),
    cycles: recentCycles(history),
    cyclesInUse,
    counts: countSymptoms(cyclesInUse, logsInUse),
    recentLogs: logsBetween(addDays(today, 1 - RECENT_DAYS), today).filter(hasEntries),
  };
}
