import { CYCLE_PHASES } from '@tidewren/core';
import type { ClinicianSummary, CyclePhase, PhaseShare, SummaryCycle } from '@tidewren/core';
import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import type { Stat } from '../../components/ui';
import type { DateFormats } from '../../i18n/dateFormats';
import { describeFigures } from '../insights/describeFigures';

const NO_VALUE = '–';

export interface Cell {
  value: string;
  detail?: string;
  isBold?: boolean;
}

export interface Table {
  title: string;
  unit: string;
  labelColumn: string;
  columns: string[];
  rows: { label: string; cells: Cell[] }[];
  footnotes: string[];
}

/** The summary in words. The screen and the file both draw this, so they say the same. */
export interface SummaryText {
  title: string;
  range: string;
  origin: string;
  stats: Stat[];
  cycles: Table;
  symptoms: Table;
  notesTitle: string;
  notes: { day: string; text: string }[];
  reminder: string;
}

interface Wording {
  t: TFunction;
  dates: DateFormats;
  phaseName(phase: CyclePhase): string;
}

function cycleTable(
  { cycles, figures, otherBleedingDays }: ClinicianSummary,
  { t, dates }: Wording,
): Table {
  const soFar = t('summary.cycles.soFar');
  const endDetails = { logged: undefined, guessed: t('summary.cycles.guessed'), ongoing: soFar };
  const cellsOf = (cycle: SummaryCycle): Cell[] => [
    { value: String(cycle.length), detail: cycle.isRunning ? soFar : undefined },
    { value: String(cycle.bleedingDays), detail: endDetails[cycle.bleedingEnd] },
    cycle.heavyDays === null
      ? { value: NO_VALUE, detail: t('summary.cycles.notLogged') }
      : { value: String(cycle.heavyDays) },
  ];
  return {
    title: t('summary.cycles.title'),
    unit: t('summary.cycles.unit'),
    labelColumn: t('summary.cycles.started'),
    columns: [t('summary.cycles.length'), t('summary.cycles.bleeding'), t('summary.cycles.heavy')],
    rows: cycles.map(cycle => ({ label: dates.withYear(cycle.start), cells: cellsOf(cycle) })),
    footnotes: compact([
      figures &&
        t('summary.cycles.range', { shortest: figures.shortest, longest: figures.longest }),
      otherBleedingDays > 0 && t('summary.cycles.otherBleeding', { count: otherBleedingDays }),
      cycles.some(cycle => cycle.bleedingEnd === 'guessed') && t('summary.cycles.guessedKey'),
    ]),
  };
}

function symptomFootnote({ symptoms }: ClinicianSummary) {
  if (!symptoms) {
    return 'tooFewCycles';
  }
  return symptoms.length > 0 ? 'key' : 'none';
}

function symptomTable(summary: ClinicianSummary, { t, phaseName }: Wording): Table {
  const cellOf = ({ days, phaseDays, percent, isTypical }: PhaseShare): Cell => ({
    value: phaseDays > 0 ? `${percent}%` : NO_VALUE,
    detail: t('summary.symptoms.count', { days, phaseDays }),
    isBold: isTypical,
  });
  return {
    title: t('summary.symptoms.title'),
    unit: t('summary.symptoms.unit'),
    labelColumn: t('summary.symptoms.symptom'),
    columns: CYCLE_PHASES.map(phaseName),
    rows: (summary.symptoms ?? []).map(({ id, shares }) => ({
      label: t(`catalog.symptoms.${id}`),
      cells: CYCLE_PHASES.map(phase => cellOf(shares[phase])),
    })),
    footnotes: [t(`summary.symptoms.${symptomFootnote(summary)}`)],
  };
}

export function summaryText(summary: ClinicianSummary, wording: Wording): SummaryText {
  const { t, dates } = wording;
  const { first, last, figures, notes, noteCount } = summary;
  return {
    title: t('summary.title'),
    range: dates.span(first, last),
    origin: t('summary.origin'),
    stats: figures ? describeFigures(figures, t) : [],
    cycles: cycleTable(summary, wording),
    symptoms: symptomTable(summary, wording),
    notesTitle:
      notes.length < noteCount
        ? t('summary.notes.latest', { included: notes.length, count: noteCount })
        : t('summary.notes.title'),
    notes: notes.map(({ date, note }) => ({ day: dates.withYear(date), text: note })),
    reminder: t('estimate.reminder'),
  };
}
