import { VALID_CYCLE_DAYS } from '../cycle/cycles';
import { addDays, type Day } from '../days';
import type { FoundHistory, ReadOptions } from './foundHistory';
import { headingName, roleOf } from './headings';
import { HistoryBuilder, type DatedPlace } from './historyBuilder';
import { layoutOf, type Layout } from './layout';
import { addMarkedPeriods, edgeMarkedBy, type PeriodMark } from './periodMarks';
import { cellIn, datesIn, skipCell, textIn } from './table';
import type { Cell, Row, Table } from './table';
import { flowNamed, isNo, isYes } from './vocabulary';

const DAY_COUNT = /^[1-9]\d?(?:[.,]0+)?(?: ?d(?:ays?)?)?$/i;
const SEVERITY = /^(?:mild|moderate|severe|bad|[1-9]|10)$/i;
const LIST_SEPARATOR = /[,;/|\n]| and /;
const NUMBERED_DAY = /^(?:day ?)?[1-9]\d?$/i;
const PERIOD_WORDS = /period|menstr|bleed|flow/i;

/** A calendar or an event log also has rows such as "Dentist" and "Fertile window". */
const namesOtherEvent = (cell: Cell) =>
  cell.column.role === 'event' &&
  !PERIOD_WORDS.test(cell.text) &&
  !flowNamed(cell.text) &&
  !edgeMarkedBy(cell);

/** Under a vague heading a number could count anything, and "high" could be about any event. */
function holdsFlow({ column, text }: Cell, row: Row): boolean {
  if (column.role === 'event' || column.role === 'value') {
    return Number.isNaN(Number(text)) && !row.cells.some(namesOtherEvent);
  }
  return column.role === 'flow';
}

const saysNoPeriod = (cell: Cell, row: Row) =>
  holdsFlow(cell, row) && (isNo(cell.text) || flowNamed(cell.text) === 'spotting');

const isOutsidePeriod = (row: Row) =>
  row.cells.some(cell => namesOtherEvent(cell) || saysNoPeriod(cell, row));

const endCellIn = (row: Row, layout: Layout) =>
  cellIn(row, layout.endColumn) ?? cellIn(row, layout.lengthColumn);

/** The date on which the row's period starts. Undefined for a row that gives no period's dates. */
function startCellIn(row: Row, layout: Layout): Cell | undefined {
  const { isDaily, hasFlow, dayColumn, startColumn } = layout;
  if (isOutsidePeriod(row)) {
    return undefined;
  }
  if (!isDaily || endCellIn(row, layout)) {
    return cellIn(row, startColumn ?? dayColumn);
  }
  const flowDecides = hasFlow && startColumn === dayColumn;
  return flowDecides ? undefined : cellIn(row, startColumn);
}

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

function addDatedPeriod(history: HistoryBuilder, row: Row, layout: Layout) {
  const startCell = startCellIn(row, layout);
  const endCell = endCellIn(row, layout);
  const start = startCell && history.locate(startCell.text, row.where);
  if (start) {
    history.addPeriodDays(start, endCell ? endOf(history, start, endCell) : null);
  }
}

/** A whole period's flow or symptoms belong to no one day, so only its note is kept. */
function addPeriodCell(history: HistoryBuilder, start: DatedPlace, cell: Cell) {
  if (cell.column.role === 'notes') {
    history.addNote(start, cell.text);
  } else {
    skipCell(cell, start.where, history.skipped);
  }
}

function addFlowCell(
  history: HistoryBuilder,
  place: DatedPlace,
  { column, text }: Cell,
  layout: Layout,
) {
  const isLevel = Number(text) > 0 && layout.levelColumns.includes(column);
  const marksPeriodDay = isYes(text) || NUMBERED_DAY.test(text) || roleOf(text) === 'flow';
  if (marksPeriodDay && !isLevel) {
    history.addPeriodDay(place);
  } else {
    history.addFlow(place, text);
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
    case 'notes':
      return history.addNote(place, cell.text);
    case 'symptom':
      return addSymptomTick(history, place, cell);
    case 'event':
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

const isUnticked = ({ column, text }: Cell) =>
  (column.role === 'start' || column.role === 'end') && isNo(text);

/** What a row says beside its dates. */
function entriesIn(row: Row, layout: Layout): Cell[] {
  const dateColumns = [layout.dayColumn, layout.startColumn, endCellIn(row, layout)?.column];
  return row.cells.filter(cell => !dateColumns.includes(cell.column) && !isUnticked(cell));
}

/** Someone's own table: a row for each period, or a row for each day. */
export function readSpreadsheet(table: Table, options: ReadOptions): FoundHistory {
  const history = new HistoryBuilder(options, datesIn(table));
  const layout = layoutOf(table, text => history.dayOf(text));
  const marks: PeriodMark[] = [];

  for (const row of table.rows) {
    const place = history.locate(textIn(row, layout.dayColumn), row.where);
    if (!place) {
      continue;
    }
    // With no flow column, a date alone could be a period's start or an uneventful day.
    if (row.cells.length === 1 && !layout.hasFlow && !startCellIn(row, layout)) {
      history.skipped.add('dateAlone', row.where, layout.dayColumn.heading);
    }
    addDatedPeriod(history, row, layout);
    const isWholePeriod = !layout.isDaily && !isOutsidePeriod(row);
    for (const cell of entriesIn(row, layout)) {
      const edge = edgeMarkedBy(cell);
      if (isWholePeriod) {
        addPeriodCell(history, place, cell);
      } else if (edge) {
        marks.push({ ...place, edge });
      } else if (holdsFlow(cell, row)) {
        addFlowCell(history, place, cell, layout);
      } else {
        addDayCell(history, place, cell);
      }
    }
  }
  addMarkedPeriods(history, marks);
  return history.build('spreadsheet');
}
