import { compareDays } from '../days';
import { roleOf } from './headings';
import type { DatedPlace, HistoryBuilder } from './historyBuilder';
import type { Cell } from './table';
import { isYes } from './vocabulary';

/** A day on which a table says that a period started or ended. */
export interface PeriodMark extends DatedPlace {
  edge: 'start' | 'end';
}

/** A tick under "Period start" marks a start, and so does "Started" under "Period" or "Event". */
export function edgeMarkedBy({ column, text }: Cell): PeriodMark['edge'] | null {
  if (column.role === 'start' || column.role === 'end') {
    return isYes(text) ? column.role : null;
  }
  const named = column.role === 'event' || column.role === 'flow' ? roleOf(text) : null;
  return named === 'start' || named === 'end' ? named : null;
}

/** Each start runs to the end that is marked next. An end with no start is reported. */
export function addMarkedPeriods(history: HistoryBuilder, marks: PeriodMark[]): void {
  const inOrder = [...marks].sort((a, b) => compareDays(a.day, b.day));
  inOrder.forEach((mark, index) => {
    const next = inOrder[index + 1];
    if (mark.edge === 'start') {
      history.addPeriodDays(mark, next?.edge === 'end' ? next.day : null);
    } else if (inOrder[index - 1]?.edge !== 'start') {
      history.skipped.add('endsBeforeStart', mark.where, mark.day);
    }
  });
}
