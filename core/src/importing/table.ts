import { parseLines } from './csv';
import { findHeader } from './header';
import { roleOf, type ColumnRole } from './headings';
import { ImportError } from './importError';
import type { ImportPlace, SkipList } from './skipped';
import { isWrittenDay } from './writtenDays';

/** What people and programs write in a cell that has no value. */
const NO_VALUE = /^(?:[-–—]+|#?n\/?a|null|nan)$/i;

export interface Column {
  heading: string;
  role?: ColumnRole;
}

export interface Cell {
  column: Column;
  text: string;
}

export interface Row {
  /** Only the cells that hold something. */
  cells: Cell[];
  where: ImportPlace;
}

export interface Table {
  columns: Column[];
  rows: Row[];
}

export const cellIn = (row: Row, column: Column | undefined): Cell | undefined =>
  row.cells.find(cell => cell.column === column);

export const textIn = (row: Row, column: Column | undefined): string =>
  cellIn(row, column)?.text ?? '';

const DATE_ROLES: Column['role'][] = ['date', 'start', 'end'];

export const datesIn = ({ rows }: Table): string[] =>
  rows
    .flatMap(row => row.cells)
    .filter(cell => DATE_ROLES.includes(cell.column.role))
    .map(cell => cell.text);

const holdsDates = (rows: Row[], column: Column) =>
  rows.some(row => isWrittenDay(textIn(row, column)));

/** A heading can mislead: "Day" may hold weekdays, and "Period start" ticks. */
export const findDateColumn = ({ columns, rows }: Table, role: ColumnRole): Column | undefined =>
  columns.find(column => column.role === role && holdsDates(rows, column));

function filledCells(line: string[], columns: Column[]): Cell[] {
  const cells: Cell[] = [];
  line.forEach((padded, index) => {
    const text = padded.trim();
    if (text !== '' && !NO_VALUE.test(text)) {
      cells.push({ column: columns[index] ?? { heading: '' }, text });
    }
  });
  return cells;
}

/** The rows under a CSV file's header. */
export function readTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, headings, rowsAboveData } = findHeader(text);
  const lines = parseLines(text, delimiter).slice(rowsAboveData);
  const columns = headings.map(heading => ({ heading: heading.trim(), role: roleOf(heading) }));
  const firstRow = rowsAboveData + 1;
  const rows = lines
    .map((line, index) => ({ cells: filledCells(line, columns), where: { row: firstRow + index } }))
    .filter(row => row.cells.length > 0);
  if (rows.length === 0) {
    throw new ImportError('empty');
  }
  // "Period" heads a flow in one sheet, and the dates themselves in another.
  for (const column of columns) {
    if (column.role === 'flow' && holdsDates(rows, column)) {
      column.role = 'start';
    }
  }
  return { columns: columns.filter(column => column.heading !== ''), rows };
}

/** Reports a cell that Tidewren has no place for: by its heading, or itself when it has none. */
export function skipCell({ column, text }: Cell, where: ImportPlace, skipped: SkipList): void {
  if (column.heading === '') {
    skipped.add('unknownValue', where, text);
  } else {
    skipped.add('unknownField', where, column.heading);
  }
}
