import { dequal } from 'dequal';
import { firstLines } from './csv';
import { roleOf } from './headings';
import { ImportError } from './importError';
import { isWrittenDay } from './writtenDays';

// A lone column fits any of them. The last wins then, which keeps "May 31, 2024" in one cell.
const SEPARATORS = [',', ';', '|', '\t'];
const ROWS_SEARCHED = 50;
const LENGTH_SEARCHED = 20_000;
const IMPLIED_HEADINGS = ['Start', 'End'];

/** The top of the file, as one separator splits it. */
interface Split {
  delimiter: string;
  lines: string[][];
}

interface Header {
  delimiter: string;
  headings: string[];
  rowsAboveData: number;
}

const filled = (cells: string[]) => cells.filter(cell => cell.trim() !== '');

/** How many of a row's cells are known headings. 0 for a row that cannot be the header. */
function headerScore(cells: string[]): number {
  const roles = cells.flatMap(cell => roleOf(cell) ?? []);
  const mayHeadDates = roles.some(role => role === 'date' || role === 'start' || role === 'flow');
  return mayHeadDates && !cells.some(isWrittenDay) ? roles.length : 0;
}

const writtenHeaders = ({ delimiter, lines }: Split): Header[] =>
  lines
    .map((headings, index) => ({ delimiter, headings, rowsAboveData: index + 1 }))
    // Where the header is repeated for each year, the data starts under the first.
    .filter(({ headings }, index) => lines.findIndex(line => dequal(line, headings)) === index);

/** Bare dates, with no more than a title above them, are starts, or starts and ends. */
function impliedHeaders(splits: Split[]): Header[] {
  const firstDatedRows = splits.map(split => {
    const index = split.lines.findIndex(line => line.some(isWrittenDay));
    return { ...split, index, cells: filled(split.lines[index] ?? []) };
  });
  const width = Math.max(...firstDatedRows.map(({ cells }) => cells.length));
  if (width > IMPLIED_HEADINGS.length) {
    return [];
  }
  return firstDatedRows
    .filter(({ cells }) => cells.length === width && cells.every(isWrittenDay))
    .filter(({ lines, index }) => lines.slice(0, index).every(line => filled(line).length <= 1))
    .map(({ delimiter, index }) => ({
      delimiter,
      headings: IMPLIED_HEADINGS.slice(0, width),
      rowsAboveData: index,
    }));
}

/** The header settles the separator, since a title or `sep=` line above it misleads a guess. */
export function findHeader(text: string): Header {
  const splits = SEPARATORS.map(delimiter => ({
    delimiter,
    lines: firstLines(text.slice(0, LENGTH_SEARCHED), delimiter, ROWS_SEARCHED),
  }));
  const best = [...impliedHeaders(splits), ...splits.flatMap(writtenHeaders)]
    .map(header => ({ ...header, score: headerScore(header.headings) }))
    .sort((a, b) => a.score - b.score || a.rowsAboveData - b.rowsAboveData)
    .at(-1);
  if (!best?.score) {
    throw new ImportError('noDateColumn');
  }
  return best;
}
