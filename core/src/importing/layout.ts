import { VALID_CYCLE_DAYS } from '../cycle/cycles';
import { addDays, daysBetween, type Day } from '../days';
import type { ColumnRole } from './headings';
import { ImportError } from './importError';
import { findDateColumn, textIn, type Column, type Table } from './table';

/** How someone has laid out their own table. */
export interface Layout {
  /** A row for each day, not for each period. */
  isDaily: boolean;
  hasFlow: boolean;
  /** The day that a row is about. */
  dayColumn: Column;
  startColumn?: Column;
  endColumn?: Column;
  lengthColumn?: Column;
  /** Flow columns whose numbers are levels. In the others, a number only marks a period day. */
  levelColumns: Column[];
}

const HIGHEST_LEVEL = 5;
const SHORTEST_DAY_COUNT = 4;

/** Not 1 for yes, a scale up to 10, or a count of the period's days. */
function holdsLevels({ rows }: Table, column: Column): boolean {
  const numbers = rows.map(row => Number(textIn(row, column))).filter(number => number > 0);
  const highest = numbers.reduce((a, b) => Math.max(a, b), 0);
  const countsUp = numbers.every(
    (number, index) => number === 1 || numbers[index - 1] === number - 1,
  );
  const countsDays = /day/i.test(column.heading) || (countsUp && highest >= SHORTEST_DAY_COUNT);
  return highest > 1 && highest <= HIGHEST_LEVEL && !countsDays;
}

/** Beside "Period length", a plain "Length" is the cycle's. */
function findLengthColumn({ columns }: Table): Column | undefined {
  const lengths = columns.filter(column => column.role === 'length');
  return lengths.find(column => /period/i.test(column.heading)) ?? lengths[0];
}

const areCyclesApart = (days: Set<Day>) =>
  days.size > 2 &&
  [...days].sort().every((day, index, sorted) => {
    const next = sorted[index + 1];
    return !next || daysBetween(day, next) >= VALID_CYCLE_DAYS.min;
  });

export function layoutOf(table: Table, dayOf: (text: string) => Day | null): Layout {
  const withRole = (role: ColumnRole) => table.columns.filter(column => column.role === role);
  const daysIn = (column: Column) =>
    new Set(table.rows.flatMap(row => dayOf(textIn(row, column)) ?? []));

  const dateColumn = findDateColumn(table, 'date') ?? findDateColumn(table, 'start');
  if (!dateColumn) {
    throw new ImportError('noDateColumn');
  }
  const startColumn = table.columns.length === 1 ? dateColumn : findDateColumn(table, 'start');
  const endColumn = findDateColumn(table, 'end');
  const lengthColumn = findLengthColumn(table);
  const hasFlow = withRole('flow').length > 0;
  const levelColumns = withRole('flow').filter(column => holdsLevels(table, column));
  const shared = { startColumn, hasFlow, levelColumns };

  const days = daysIn(dateColumn);
  const periodColumn = startColumn ?? endColumn ?? lengthColumn ?? withRole('cycleLength')[0];
  const describesPeriods = periodColumn !== undefined || (hasFlow && areCyclesApart(days));
  const hasDaysInARow = [...days].some(day => days.has(addDays(day, 1)));
  const hasMoreDaysThanStarts = startColumn !== undefined && days.size > daysIn(startColumn).size;
  if (!describesPeriods || hasDaysInARow || hasMoreDaysThanStarts) {
    return { ...shared, isDaily: true, dayColumn: dateColumn, endColumn };
  }
  return {
    ...shared,
    isDaily: false,
    dayColumn: startColumn ?? dateColumn,
    endColumn: endColumn ?? withRole('end')[0],
    lengthColumn,
  };
}
