import { addDays, isDay, type Day } from '../days';
import { ImportError } from './importError';

/** How to read 03/05/2024: as 3 May, or as March 5. */
export type DayOrder = 'dayFirst' | 'monthFirst';

// prettier-ignore
const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

const LONGEST_DATE = 80;
const TIME_ONWARD = /(?:t| at |\s)\d{1,2}:\d\d.*/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
const UNBROKEN = /^(\d{4})(\d\d)(\d\d)$/;

/** A spreadsheet stores a date as days since this one, and a time as their fraction. */
const SERIAL_DAY_ZERO = '1899-12-30';
const SERIAL_NUMBER = /^[2-7]\d{4}(?:[.,]\d+)?$/;

/** The numbers and month name of a date, in the order written. */
function partsOf(text: string): [string, string, string] | null {
  if (text.length > LONGEST_DATE) {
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

/** The one order for a file's dates: what they show, or else the user's `answer`. Never a guess. */
export function settleDayOrder(dates: string[], answer?: DayOrder): DayOrder | undefined {
  const examples: Partial<Record<DayOrder | 'either', string>> = {};
  for (const date of new Set(dates)) {
    const parts = partsOf(date);
    const order = parts && orderOf(parts);
    if (order && !examples[order] && isWrittenDay(date)) {
      examples[order] = date;
    }
  }
  if (Boolean(examples.dayFirst) !== Boolean(examples.monthFirst)) {
    return examples.dayFirst ? 'dayFirst' : 'monthFirst';
  }
  const unsettled = examples.either ?? examples.dayFirst;
  if (unsettled && !answer) {
    throw new ImportError('dayOrder', unsettled);
  }
  return answer;
}
