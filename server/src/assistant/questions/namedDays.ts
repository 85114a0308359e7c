import { addDays, addMonths, daysOfMonth, isDay, monthOf, weekdayOf } from '@tidewren/core';
import type { Day } from '@tidewren/core';
import { en, type ParsedComponents, type ParsedResult } from 'chrono-node';

export interface DayRange {
  first: Day;
  last: Day;
}

const HOLIDAYS: [RegExp, string][] = [
  [/\b(christmas|xmas) eve/i, '24 December'],
  [/\b(christmas|xmas)( day)?/i, '25 December'],
  [/\bnew year['’]?s eve/i, '31 December'],
  [/\bnew year(['’]?s)?( day)?/i, '1 January'],
  [/\bvalentine['’]?s( day)?/i, '14 February'],
  [/\bhalloween/i, '31 October'],
];

/** chrono also takes "for 12 days", "sun" and "the week before" for dates. */
const NOT_A_DAY = /^(for|within) |^(sat|sun|now|night|the week)$| (before|after)$/i;

/** "On the 20th", which chrono reads only with its month. */
const DAY_OF_MONTH = /\bthe (\d\d?)(st|nd|rd|th)\b(?! (day|time|week))/i;

const oneDay = (day: Day): DayRange => ({ first: day, last: day });

const twoDigits = (value: number | string | null | undefined) => String(value).padStart(2, '0');

const dayOf = (date: ParsedComponents): Day =>
  `${date.get('year')}-${twoDigits(date.get('month'))}-${twoDigits(date.get('day'))}`;

const namesMoreThanATime = ({ text, start }: ParsedResult) =>
  start.isCertain('month') || start.isCertain('weekday') || /^this /i.test(text);

const mondayOf = (day: Day): Day => addDays(day, -((weekdayOf(day) + 6) % 7));

function rangeOf({ text, start, end }: ParsedResult, today: Day, isPast: boolean): DayRange {
  const read = dayOf(start);
  const day = isPast && read > today && start.isCertain('weekday') ? addDays(read, -7) : read;

  if (end) {
    return { first: day, last: dayOf(end) };
  }
  if (/(last|past|next) \w+ (day|week)s|past week/i.test(text)) {
    return day < today ? { first: addDays(day, 1), last: today } : { first: today, last: day };
  }
  if (/weekend/i.test(text)) {
    return { first: addDays(mondayOf(day), 5), last: addDays(mondayOf(day), 6) };
  }
  if (/^(this|next|last) week$/i.test(text)) {
    // chrono puts "this week" on its Sunday, which would belong to the week before.
    const first = mondayOf(/this/i.test(text) ? today : day);
    return { first, last: addDays(first, 6) };
  }
  if (start.isCertain('month') && !start.isCertain('day')) {
    return { first: `${monthOf(day)}-01`, last: daysOfMonth(monthOf(day)).at(-1) ?? day };
  }
  return oneDay(day);
}

function nearestDayOfMonth(message: string, today: Day, isPast: boolean): DayRange | undefined {
  const number = DAY_OF_MONTH.exec(message)?.[1];
  const day = [0, isPast ? -1 : 1]
    .map(months => `${addMonths(monthOf(today), months)}-${twoDigits(number)}`)
    .find(candidate => isDay(candidate) && (isPast ? candidate <= today : candidate >= today));
  return day ? oneDay(day) : undefined;
}

/** The day or days that a question names. Its tense decides which Friday "on Friday" is. */
export function namedDays(message: string, today: Day, isPast: boolean): DayRange | undefined {
  const text = HOLIDAYS.reduce((result, [name, date]) => result.replace(name, date), message);
  const reference = { instant: new Date(`${today}T12:00Z`), timezone: 0 };
  const found = en.casual
    .parse(text, reference, { forwardDate: !isPast })
    .filter(result => !NOT_A_DAY.test(result.text) && isDay(dayOf(result.start)))
    .find(namesMoreThanATime);
  return found ? rangeOf(found, today, isPast) : nearestDayOfMonth(message, today, isPast);
}
