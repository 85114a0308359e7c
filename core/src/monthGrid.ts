import { daysOfMonth, weekdayOf, type Day, type Month } from './days';

/** The month as rows of seven, with null where a cell belongs to another month. */
export function weeksOfMonth(month: Month, firstWeekday: number): (Day | null)[][] {
  const days = daysOfMonth(month);
  const leadingBlanks = (weekdayOf(`${month}-01`) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingBlanks + days.length) / 7) }, (_week, row) =>
    Array.from({ length: 7 }, (_day, column) => days[row * 7 + column - leadingBlanks] ?? null),
  );
}
