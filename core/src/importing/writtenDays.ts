import { addDays, daysBetween, isDay, type Day } from '../days';
import { sum } from '../statistics';
import { ImportError } from './importError';

/** How to read 03/05/2024: as 3 May, or as March 5. */
export type DayOrder = 'dayFirst' | 'monthFirst';

// prettier-ignore
const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

const LONGEST_DATE = 80;
const DATES_IN_ONE_ROW = 2;
const TIME_ONWARD = /(?:t| at |\s)\d{1,2}:\d\d.*/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
const UNBROKEN = /^(\d{4})(\d\d)(\d\d)$/;

/** "Feb 10-14" is five days, not a day in 2014. */
const RANGE_WITH_NO_YEAR = /[a-z]\.? \d\d?(?:st|nd|rd|th)? ?[-–] ?\d\d$/i;

/** A spreadsheet stores a date as days since this one, and a time as their fraction. */
const SERIAL_DAY_ZERO = '1899-12-30';
const SERIAL_NUMBER = /^[2-7]\d{4}(?:[.,]\d+)?$/;

/** The numbers and month name of a date, in the order written. */
function partsOf(text: string): [string, string, string] | null {
  if (text.length > LONGEST_DATE || RANGE_WITH_NO_YEAR.test(text)) {
    return null;
  }
  const date = text
    .toLowerCase()
    .replace(TIME_ONWARD, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '$1')
    .replace(UNBROKEN, '$1-$2-$3');
  const [first, second, third, extra] = date.match(/\d+|[a-z]+/g) ?? [];
  return first && second && third && !extra ? [first, second, third] : null;
}

/** 0 when the word names no month. */
const monthNamed = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex(month => month.startsWith(word)) + 1;

function dayOf(year: string, month: string, dayOfMonth: string): Day | null {
  const century = Number(year) < 70 ? '20' : '19';
  const day = [
    year.length === 2 ? century + year : year,
    String(monthNamed(month) || month).padStart(2, '0'),
    dayOfMonth.padStart(2, '0'),
  ].join('-');
  return isDay(day) ? day : null;
}

/** The order that a date of bare numbers has to be in. Null for a date written any other way. */
function orderOf([first, second]: [string, string, string]): DayOrder | 'either' | null {
  if (first.length > 2 || second.length > 2 || Number(first) === Number(second)) {
    return null;
  }
  if (Number(first) <= 12) {
    return Number(second) <= 12 ? 'either' : 'monthFirst';
  }
  return Number(second) <= 12 ? 'dayFirst' : null;
}

/**
 * The calendar day as written: a time or zone after it is ignored. Null for anything but a real
 * day, and for 03/05/2024 with no `order`.
 */
export function readWrittenDay(text: string, order?: DayOrder): Day | null {
  if (SERIAL_NUMBER.test(text)) {
    return addDays(SERIAL_DAY_ZERO, parseInt(text, 10));
  }
  const parts = partsOf(text);
  if (!parts) {
    return null;
  }
  const [first, second, third] = parts;
  if (monthNamed(first)) {
    return dayOf(third, first, second);
  }
  if (first.length === 4) {
    return dayOf(first, second, third);
  }
  if (orderOf(parts) === null || order === 'dayFirst') {
    return dayOf(third, second, first);
  }
  return order === 'monthFirst' ? dayOf(third, first, second) : null;
}

export const isWrittenDay = (text: string): boolean =>
  Boolean(readWrittenDay(text, 'dayFirst') ?? readWrittenDay(text, 'monthFirst'));

/** The days from each date to the next, summed. Read in the wrong order, dates leap by months. */
function totalLeap(dates: string[], order: DayOrder): number {
  const days = dates.flatMap(date => readWrittenDay(date, order) ?? []);
  return sum(days.map((day, index) => Math.abs(daysBetween(days[index - 1] ?? day, day))));
}

type DatesByOrder = Record<DayOrder | 'either', string[]>;

/** Null when no date shows an order, the dates disagree, or those that show it may be mistyped. */
function orderShownBy(dates: DatesByOrder): DayOrder | null {
  const shown = dates.dayFirst.length > 0 ? 'dayFirst' : 'monthFirst';
  const other = shown === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  if (dates[shown].length === 0 || dates[other].length > 0) {
    return null;
  }
  const mayBeMistyped =
    dates[shown].length <= DATES_IN_ONE_ROW &&
    totalLeap(dates.either, other) < totalLeap(dates.either, shown);
  return mayBeMistyped ? null : shown;
}

/** The one order for a file's dates, given row by row: what they show, or else the user's `answer`. */
export function settleDayOrder(dates: string[], answer?: DayOrder): DayOrder | undefined {
  const byOrder: DatesByOrder = { dayFirst: [], monthFirst: [], either: [] };
  for (const date of new Set(dates)) {
    const parts = partsOf(date);
    const order = parts && orderOf(parts);
    if (order && isWrittenDay(date)) {
      byOrder[order].push(date);
    }
  }
  const settled = orderShownBy(byOrder) ?? answer;
  const example = byOrder.either[0] ?? byOrder.dayFirst[0];
  if (!settled && example) {
    throw new ImportError('dayOrder', example);
  }
  return settled;
}
