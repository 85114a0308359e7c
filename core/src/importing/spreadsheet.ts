import { VALID_CYCLE_DAYS } from '../cycle/cycles';
import { addDays, type Day } from '../days';
import { headingName } from './headings';
import type { FoundHistory, ReadOptions } from './foundHistory';
import { HistoryBuilder, type DatedPlace } from './historyBuilder';
import { ImportError } from './importError';
import { datesIn, findDateColumn, skipCell, textIn } from './table';
import type { Cell, Column, Table } from './table';
import { isYes } from './vocabulary';

const DAY_COUNT = /^[1-9]\d?(?:[.,]0+)?(?: ?d(?:ays?)?)?$/i;
const SEVERITY = /^(?:mild|moderate|severe|bad|[1-9]|10)$/i;
const LIST_SEPARATOR = /[,;/|\n]| and /;

function endOf(history: HistoryBuilder, start: DatedPlace, { column, text }: Cell): Day | null {
  if (column.role === 'end') {
    return history.readDay(text, start.where);
  }
  // A column headed just "Length" often holds the cycle's, not the period's.
  const days = parseInt(text, 10);
  if (DAY_COUNT.test(text) && days < VALID_CYCLE_DAYS.min) {
    return addDays(start.day, days - 1);
  }
  history.skipped.add('unknownValue', start.where, `${column.heading}: ${text}`);
  return null;
}

function addPeriodRows(history: HistoryBuilder, { rows }: Table, startColumn: Column) {
  for (const row of rows) {
    const start = history.locate(textIn(row, startColumn), row.where);
    if (!start) {
      continue;
    }
    const end =
      row.cells.find(cell => cell.column.role === 'end') ??
      row.cells.find(cell => cell.column.role === 'length');
    const endDate = end ? endOf(history, start, end) : null;
    history.addPeriodIfPlausible({ startDate: start.day, endDate, source: 'manual' }, row.where);

    // A whole period's flow or symptoms belong to no one day, so only its note is kept.
    for (const cell of row.cells) {
      if (cell.column.role === 'notes') {
        history.addNote(start, cell.text);
      } else if (cell.column !== startColumn && cell !== end) {
        skipCell(cell, row.where, history.skipped);
      }
    }
  }
}

function addSymptomTick(history: HistoryBuilder, place: DatedPlace, { column, text }: Cell) {
  if (isYes(text) || SEVERITY.test(text)) {
    history.addNamed(place, headingName(column.heading), '');
  } else {
    history.addNamed(place, column.heading, text);
  }
}

function addDayCell(history: HistoryBuilder, place: DatedPlace, cell: Cell) {
  switch (cell.column.role) {
    case 'flow':
      return history.addFlow(place, cell.text);
    case 'notes':
      return history.addNote(place, cell.text);
    case 'symptom':
      return addSymptomTick(history, place, cell);
    case 'symptomList':
      return cell.text
        .split(LIST_SEPARATOR)
        .map(word => word.trim())
        .filter(word => word !== '')
        .forEach(word => history.addNamed(place, cell.column.heading, word));
    default:
      return skipCell(cell, place.where, history.skipped);
  }
}

function addDayRows(history: HistoryBuilder, { columns, rows }: Table, dateColumn: Column) {
  const flowColumns = columns.filter(column => column.role === 'flow');
  // A 1 is "light" in a column that has higher numbers, and "yes" in one that has none.
  const levelColumns = flowColumns.filter(column =>
    rows.some(row => Number(textIn(row, column)) > 1),
  );
  const isPeriodTick = ({ column, text }: Cell) =>
    column.role === 'flow' && isYes(text) && !(Number(text) === 1 && levelColumns.includes(column));

  for (const row of rows) {
    const place = history.locate(textIn(row, dateColumn), row.where);
    if (!place) {
      continue;
    }
    // With no flow column, a date alone could be a period's start or an uneventful day.
    if (flowColumns.length === 0 && row.cells.length === 1) {
      history.skipped.add('dateAlone', row.where, dateColumn.heading);
    }
    for (const cell of row.cells) {
      if (isPeriodTick(cell)) {
        history.addPeriodDay(place);
      } else if (cell.column !== dateColumn) {
        addDayCell(history, place, cell);
      }
    }
  }
}

/** Plain dates are period starts when they stand alone, or beside an end or a length. */
function listsPeriods(table: Table): boolean {
  const roles = table.columns.map(column => column.role);
  const hasEnds = roles.includes('length') || findDateColumn(table, 'end') !== undefined;
  return roles.length === 1 || (hasEnds && !roles.includes('flow'));
}

/** Someone's own table: a row for each period, or a row for each day. */
export function readSpreadsheet(table: Table, options: ReadOptions): FoundHistory {
  const startColumn = findDateColumn(table, 'start');
  const dateColumn = startColumn ?? findDateColumn(table, 'date');
  if (!dateColumn) {
    throw new ImportError('noDateColumn');
  }
  const history = new HistoryBuilder(options, datesIn(table));
  if (startColumn || listsPeriods(table)) {
    addPeriodRows(history, table, dateColumn);
  } else {
    addDayRows(history, table, dateColumn);
  }
  return history.build('spreadsheet');
}
