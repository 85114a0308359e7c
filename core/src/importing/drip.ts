import type { SymptomId } from '../catalog/symptoms';
import { FLOWS } from '../records/dailyLog';
import type { FoundHistory, ReadOptions } from './foundHistory';
import { HistoryBuilder, type DatedPlace } from './historyBuilder';
import { datesIn, findDateColumn, skipCell, textIn } from './table';
import type { Cell, Row, Table } from './table';
import { entriesNamed, isNo, isYes } from './vocabulary';

/** What each step of drip's scales means here, from 0 up. Null is nothing to log. */
const SCALES = new Map<string, (SymptomId | null)[]>([
  ['mucus.feeling', ['discharge_dry', null, 'discharge_watery', 'discharge_egg_white']],
  ['mucus.texture', [null, 'discharge_creamy', 'discharge_egg_white']],
  ['desire.value', ['low_libido', null, 'high_libido']],
]);

const NOTE_COLUMNS = ['note.value', 'pain.note', 'mood.note', 'sex.note'];

/** These only qualify or sum up another column. */
const DERIVED_COLUMNS = ['bleeding.exclude', 'mucus.value', 'mucus.exclude'];

/** Each spans several columns, and is reported as one. */
const READINGS_NOT_KEPT = ['temperature', 'cervix'];

const nameOf = (heading: string) => heading.toLowerCase().replace(/[\s_-]/, '.');

export const isDrip = ({ columns }: Table): boolean =>
  columns.some(column => nameOf(column.heading) === 'bleeding.value');

const valueOf = (row: Row, name: string) =>
  row.cells.find(cell => nameOf(cell.column.heading) === name)?.text ?? '';

function addBleeding(history: HistoryBuilder, place: DatedPlace, row: Row, text: string) {
  // drip counts from 0 for spotting.
  const flow = FLOWS[Number(text)];
  if (!flow) {
    history.skipped.add('unknownValue', place.where, `bleeding.value: ${text}`);
  } else if (isYes(valueOf(row, 'bleeding.exclude'))) {
    history.addEntries(place, { flow });
  } else {
    history.addFlow(place, flow);
  }
}

function addScaleStep(history: HistoryBuilder, place: DatedPlace, name: string, text: string) {
  const id = SCALES.get(name)?.[Number(text)];
  if (id) {
    history.addEntries(place, { symptomIds: [id] });
  } else if (id === undefined) {
    history.skipped.add('unknownValue', place.where, `${name}: ${text}`);
  }
}

function addTick(history: HistoryBuilder, place: DatedPlace, cell: Cell) {
  const [group = '', word = ''] = nameOf(cell.column.heading).split('.');
  const entries = entriesNamed(group, word);
  if (entries && isYes(cell.text)) {
    history.addEntries(place, entries);
  } else if (!isNo(cell.text)) {
    skipCell(cell, place.where, history.skipped);
  }
}

function addDay(history: HistoryBuilder, place: DatedPlace, row: Row) {
  const readingsNotKept = new Set<string>();
  for (const cell of row.cells.filter(({ text }) => text.toLowerCase() !== 'false')) {
    const name = nameOf(cell.column.heading);
    const reading = READINGS_NOT_KEPT.find(group => name.startsWith(group));
    if (reading) {
      readingsNotKept.add(reading);
    } else if (name === 'bleeding.value') {
      addBleeding(history, place, row, cell.text);
    } else if (SCALES.has(name)) {
      addScaleStep(history, place, name, cell.text);
    } else if (NOTE_COLUMNS.includes(name)) {
      history.addNote(place, cell.text);
    } else if (cell.column.role !== 'date' && !DERIVED_COLUMNS.includes(name)) {
      addTick(history, place, cell);
    }
  }
  for (const reading of readingsNotKept) {
    history.skipped.add('unknownField', place.where, reading);
  }
}

/** drip's CSV: a row a day, with columns named like `pain.cramps`. */
export function readDrip(table: Table, options: ReadOptions): FoundHistory {
  const history = new HistoryBuilder(options, datesIn(table));
  const dateColumn = findDateColumn(table, 'date');
  for (const row of table.rows) {
    const place = history.locate(textIn(row, dateColumn), row.where);
    if (place) {
      addDay(history, place, row);
    }
  }
  return history.build('drip');
}
