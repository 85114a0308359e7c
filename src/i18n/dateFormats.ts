import {
  addDays,
  dayOfMonth,
  monthOf,
  toUtcDate,
  yearOf,
  type Day,
  type Month,
  type TimeOfDay,
} from '@tidewren/core';

const A_SUNDAY = '2023-01-01';

/** Spells days the way the phone's locale does. The year is added when it is not `thisYear`. */
export function createDateFormats(languageTag: string, thisYear: number) {
  const instantSpeller = (options: Intl.DateTimeFormatOptions) => {
    // Making a formatter is slow on a phone, so each is made on first use.
    let formatter: Intl.DateTimeFormat | undefined;
    return (instant: Date) => {
      formatter ??= new Intl.DateTimeFormat(languageTag, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
      return formatter.format(instant);
    };
  };

  const speller = (options: Intl.DateTimeFormatOptions) => {
    const spell = instantSpeller(options);
    return (day: Day) => spell(toUtcDate(day));
  };

  const timeSpeller = (options: Intl.DateTimeFormatOptions) => {
    const spell = instantSpeller({ ...options, hour: 'numeric' });
    return ({ hour, minute }: TimeOfDay) => spell(new Date((hour * 60 + minute) * 60_000));
  };

  const daySpeller = (options: Intl.DateTimeFormatOptions) => {
    const withoutYear = speller({ ...options, day: 'numeric' });
    const withYear = speller({ ...options, day: 'numeric', year: 'numeric' });
    return (day: Day) => (yearOf(day) === thisYear ? withoutYear(day) : withYear(day));
  };

  const dayAndMonth = speller({ day: 'numeric', month: 'short' });
  const short = daySpeller({ month: 'short' });
  const dayMonthAndYear = speller({ day: 'numeric', month: 'short', year: 'numeric' });
  const monthAndYear = speller({ month: 'long', year: 'numeric' });
  const shortMonth = speller({ month: 'short' });
  const weekdayInitial = speller({ weekday: 'narrow' });
  const hourAlone = timeSpeller({});

  const rangeEndingIn = (spellLast: (day: Day) => string) => (first: Day, last: Day) => {
    const end = spellLast(last);
    if (first === last) {
      return end;
    }
    const aroundDay = end.split(new RegExp(`\\b0?${dayOfMonth(last)}\\b`));
    return monthOf(first) === monthOf(last) && aroundDay.length === 2
      ? aroundDay.join(`${dayOfMonth(first)}–${dayOfMonth(last)}`)
      : `${dayAndMonth(first)} – ${end}`;
  };

  return {
    /** Monday 22 March */
    full: daySpeller({ weekday: 'long', month: 'long' }),
    /** 22 Mar */
    short,
    /** Mon 22 Mar. For days near today, so never with the year. */
    nearDay: speller({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** 10–16 Mar */
    range: rangeEndingIn(short),
    /** As `range`, for days near today, so never with the year. */
    nearRange: rangeEndingIn(dayAndMonth),
    /** 22 Mar, in any year */
    dayAndMonth,
    /** 22 Mar 2027, in this year too */
    withYear: dayMonthAndYear,
    /** 14 Sep 2026 – 22 Mar 2027. For many months, where each end needs its year. */
    span: (first: Day, last: Day) => `${dayMonthAndYear(first)} – ${dayMonthAndYear(last)}`,
    /** March 2027 */
    month: (month: Month) => monthAndYear(`${month}-01`),
    /** Mar */
    shortMonth,
    /** M, for weekday 1 */
    weekdayInitial: (weekday: number) => weekdayInitial(addDays(A_SUNDAY, weekday)),
    /** 20:30, or 8:30 PM */
    time: timeSpeller({ minute: '2-digit' }),
    /** 20, or 8 PM */
    hour: (hour: number) => hourAlone({ hour, minute: 0 }),
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
