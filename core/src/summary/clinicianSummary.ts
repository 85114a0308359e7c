import type { SymptomId } from '../catalog/symptoms';
import { isWelcome } from '../chat/suggestedQuestions';
import { cycleBetween, type Cycle } from '../cycle/cycles';
import { latestPeriod, periodExtent } from '../cycle/periods';
import { addDays, isWithin, type Day } from '../days';
import { cycleFigures, type CycleFigures } from '../insights/cycleFigures';
import { topSymptomsByPhase, type SymptomShares } from '../insights/symptomsByPhase';
import type { CycleOverview, OverviewInput } from '../overview';
import { countSymptoms } from '../patterns/symptomCounts';
import type { DailyLog } from '../records/dailyLog';

const NOTES_INCLUDED = 30;

/** The counts never hold sex or test results. A page that others read omits sex drive too. */
const PRIVATE_SYMPTOMS = new Set<SymptomId>(['high_libido', 'low_libido']);

export interface SummaryCycle {
  start: Day;
  /** For the running cycle, the days so far. */
  length: number;
  isRunning: boolean;
  bleedingDays: number;
  lastBleedingDay: Day;
  bleedingEnd: 'logged' | 'guessed' | 'ongoing';
  /** Null when no flow was logged, which is not the same as no heavy days. */
  heavyDays: number | null;
}

export interface ClinicianSummary {
  first: Day;
  last: Day;
  /** The last six at their real lengths, oldest first, and then the running one. */
  cycles: SummaryCycle[];
  /** Of the complete cycles; null with fewer than two. */
  figures: CycleFigures | null;
  /** Days with any flow, spotting included, that are not part of a period. */
  otherBleedingDays: number;
  /** Over the complete cycles; null with fewer than two. */
  symptoms: SymptomShares[] | null;
  /** The latest ones, oldest first. Empty unless asked for. */
  notes: Pick<DailyLog, 'date' | 'note'>[];
  /** How many notes these days have, included or not. */
  noteCount: number;
}

interface SummaryInput extends Pick<OverviewInput, 'logsBetween'> {
  overview: CycleOverview;
  withNotes: boolean;
}

function summarizeCycle(cycle: Cycle, logs: DailyLog[]): SummaryCycle {
  const { start, length, periodLength, endIsGuess } = cycle;
  const lastBleedingDay = addDays(start, periodLength - 1);
  const flows = logs
    .filter(log => isWithin(log.date, start, lastBleedingDay))
    .flatMap(log => log.flow ?? []);
  return {
    start,
    length,
    isRunning: false,
    bleedingDays: periodLength,
    lastBleedingDay,
    bleedingEnd: endIsGuess ? 'guessed' : 'logged',
    heavyDays: flows.length > 0 ? flows.filter(flow => flow === 'heavy').length : null,
  };
}

/** Feeling happy or sleeping well would crowd out what a clinician needs to see. */
function shareableSymptoms(cycles: Cycle[], logs: DailyLog[]): SymptomShares[] | null {
  const counts = countSymptoms(cycles, logs);
  if (!counts) {
    return null;
  }
  const symptoms = counts.symptoms.filter(({ id }) => !isWelcome(id) && !PRIVATE_SYMPTOMS.has(id));
  return topSymptomsByPhase({ ...counts, symptoms });
}

/** Every number in the summary for a clinician. Null with no periods. */
export function clinicianSummary({
  overview: { history, cycles: complete },
  logsBetween,
  withNotes,
}: SummaryInput): ClinicianSummary | null {
  const { today } = history;
  const period = latestPeriod(history.periods, today);
  if (!period) {
    return null;
  }
  const first = complete[0]?.start ?? period.startDate;
  const logs = logsBetween(first, today);

  const soFar = summarizeCycle(cycleBetween(period, addDays(today, 1), history), logs);
  const isBleeding = periodExtent(period, history).state === 'open';
  const cycles: SummaryCycle[] = [
    ...complete.map(cycle => summarizeCycle(cycle, logs)),
    { ...soFar, isRunning: true, bleedingEnd: isBleeding ? 'ongoing' : soFar.bleedingEnd },
  ];
  const isPeriodDay = (day: Day) =>
    cycles.some(cycle => isWithin(day, cycle.start, cycle.lastBleedingDay));
  const notes = logs.filter(log => log.note.trim()).map(({ date, note }) => ({ date, note }));

  return {
    first,
    last: today,
    cycles,
    figures: cycleFigures(complete),
    otherBleedingDays: logs.filter(log => log.flow && !isPeriodDay(log.date)).length,
    symptoms: shareableSymptoms(complete, logs),
    notes: withNotes ? notes.slice(-NOTES_INCLUDED) : [],
    noteCount: notes.length,
  };
}
