import moment from 'moment';
import { z } from 'zod';

/** A `YYYY-MM-DD` day in the phone's own calendar. Days compare and sort as strings. */
export type Day = string;

/** A `YYYY-MM` month. */
export type Month = string;

export const daySchema = z.iso
  .date('must be a real day, written YYYY-MM-DD')
  .refine(day => day >= '1900-01-01' && day < '2200-01-01', 'must be between 1900 and 2199');

const DAYS_IN_SHORTEST_MONTH = 28;

// Numbers skip moment's format parser, which is its slowest part.
const parse = (day: Day) =>
  moment.utc(Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dayOfMonth(day)));

const toDay = (date: moment.Moment): Day => date.toISOString().slice(0, 10);

const dayIn = (month: Month, date: number): Day => `${month}-${String(date).padStart(2, '0')}`;

export const isDay = (text: string): boolean => daySchema.safeParse(text).success;

export function addDays(day: Day, count: number): Day {
  const date = dayOfMonth(day) + count;
  // Most steps are short, and a date that every month has needs no calendar.
  return date >= 1 && date <= DAYS_IN_SHORTEST_MONTH
    ? dayIn(monthOf(day), date)
    : toDay(parse(day).add(count, 'days'));
}

/** Positive when `to` is the later day. */
export const daysBetween = (from: Day, to: Day): number => parse(to).diff(parse(from), 'days');

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => parse(day).day();

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export const isWithin = (day: Day, first: Day, last: Day): boolean => day >= first && day <= last;

export const compareDays = (a: Day, b: Day): number => Number(a > b) - Number(a < b);

export const addMonths = (month: Month, count: number): Month =>
  monthOf(toDay(parse(`${month}-01`).add(count, 'months')));

export function daysOfMonth(month: Month): Day[] {
  const length = parse(`${month}-01`).daysInMonth();
  return Array.from({ length }, (_, index) => dayIn(month, index + 1));
}

/** Every day from `first` to `last`, both included. */
export function daysFromTo(first: Day, last: Day): Day[] {
  const days: Day[] = [];
  for (let month = monthOf(first); month <= monthOf(last); month = addMonths(month, 1)) {
    days.push(...daysOfMonth(month).filter(day => isWithin(day, first, last)));
  }
  return days;
}

/** Midnight UTC of the day, for formatters that are set to UTC. */
export const toUtcDate = (day: Day): Date => parse(day).toDate();

/** The day in the assistant's English: "Monday 29 March". */
export const spellDay = (day: Day, pattern = 'dddd D MMMM'): string => parse(day).format(pattern);
