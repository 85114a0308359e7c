import Papa from 'papaparse';
import { roleOf, type ColumnRole } from './headings';
import { ImportError } from './importError';
import type { ImportPlace, SkipList } from './skipped';
import { isWrittenDay } from './writtenDays';

// A lone column fits any of them. The last wins then, which keeps "May 31, 2024" in one cell.
const SEPARATORS = [',', ';', '|', '\t'];
const ROWS_SEARCHED_FOR_HEADER = 50;
const LENGTH_SEARCHED_FOR_HEADER = 20_000;
const EXAMPLE_LENGTH = 30;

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

export const textIn = (row: Row, column: Column | undefined): string =>
  row.cells.find(cell => cell.column === column)?.text ?? '';

export const datesIn = ({ columns, rows }: Table): string[] =>
  columns
    .filter(({ role }) => role === 'date' || role === 'start' || role === 'end')
    .flatMap(column => rows.map(row => textIn(row, column)));

/** A heading can mislead: "Day" may hold weekdays, and "Period start" ticks. */
export const findDateColumn = ({ columns, rows }: Table, role: ColumnRole): Column | undefined =>
  columns.find(
    column => column.role === role && rows.some(row => isWrittenDay(textIn(row, column))),
  );

// Left to guess the line ends, Papa takes many seconds over a long file on Hermes.
const parseCsv = (text: string, delimiter: string, rowLimit?: number) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rowLimit });

/** How many of a row's cells are known headings. 0 for a row that cannot be the header. */
function headerScore(cells: string[]): number {
  const roles = cells.flatMap(cell => roleOf(cell) ?? []);
  const namesDates = roles.includes('date') || roles.includes('start');
  return namesDates && !cells.some(isWrittenDay) ? roles.length : 0;
}

/** The header settles the separator, since a title or `sep=` line above it misleads a guess. */
function findHeader(text: string): { delimiter: string; index: number } {
  const candidates = SEPARATORS.flatMap(delimiter =>
    parseCsv(text, delimiter, ROWS_SEARCHED_FOR_HEADER).data.map((cells, index) => ({
      delimiter,
      index,
      score: headerScore(cells),
    })),
  );
  const best = candidates.sort((a, b) => a.score - b.score || a.index - b.index).at(-1);
  if (!best?.score) {
    throw new ImportError('noDateColumn');
  }
  return best;
}

/** In `a, "b, c"`, the space would make the quotation marks part of the text. */
const unpadQuotedCells = (text: string, delimiter: string) =>
  text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');

function parseLines(text: string, delimiter: string): string[][] {
  const unpadded = text.includes(' "') ? unpadQuotedCells(text, delimiter) : text;
  const { data, errors } = parseCsv(unpadded, delimiter);
  // An open quotation mark swallows the rows after it.
  const [error] = errors;
  if (error) {
    const [example] = unpadded.slice(error.index).slice(0, EXAMPLE_LENGTH).split('\n');
    throw new ImportError('brokenCsv', example);
  }
  return data;
}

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
  const header = findHeader(text.slice(0, LENGTH_SEARCHED_FOR_HEADER));
  const [headings = [], ...lines] = parseLines(text, header.delimiter).slice(header.index);
  const columns = headings.map(heading => ({ heading: heading.trim(), role: roleOf(heading) }));
  const firstRow = header.index + 2;
  const rows = lines
    .map((line, index) => ({ cells: filledCells(line, columns), where: { row: firstRow + index } }))
    .filter(row => row.cells.length > 0);
  if (rows.length === 0) {
    throw new ImportError('empty');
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
