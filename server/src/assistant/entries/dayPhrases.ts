import {
  addDays,
  addMonths,
  daysFromTo,
  isDay,
  laterDay,
  monthOf,
  weekdayOf,
  type Day,
} from '@tidewren/core';
import { en } from 'chrono-node';
import {
  has,
  is,
  isContent,
  isUnknown,
  numbersOf,
  says,
  termsBefore,
  termsBetween,
  type Term,
} from './terms';
import { HOLIDAYS, WEEKDAYS, type DAY_PHRASES } from './vocabulary/time';

/** Each day of a range becomes a card to confirm, so a longer range keeps its last week. */
const LONGEST_RANGE = 7;

/** One or more day phrases that belong together: "Monday and Tuesday", "since Friday". */
export interface When {
  /** The first of its phrases. */
  term: Term;
  /** Oldest first. Empty for a time that is no day, such as "last year". May hold future days. */
  days: Day[];
  /** Where it begins, also when a long range was cut. */
  firstDay: Day | undefined;
}

interface Anchors {
  today: Day;
  /** The day that the message spoke of last, which "the next day" counts from. */
  lastNamed: Day;
}

/** One day, or the two ends of a range such as "3 to 5 March". */
function parseDate(text: string, today: Day): Day[] {
  const reference = { instant: new Date(`${today}T12:00Z`), timezone: 0 };
  // The server does not know the user's region, so "3/8" is whichever reading passed last.
  const readings = (text.includes('/') ? [en.casual, en.GB] : [en.casual])
    .flatMap(parser => parser.parse(text, reference).slice(-1))
    .map(({ start, end }) =>
      [start, end].flatMap(part => part?.date().toJSON()?.slice(0, 10) ?? []),
    )
    .filter(days => days.length > 0)
    .sort();
  return readings.findLast(days => days.every(day => day <= today)) ?? readings[0] ?? [];
}

function latestWeekday(weekday: number, today: Day): Day {
  return addDays(today, -((weekdayOf(today) - weekday + 7) % 7));
}

function countIn(term: Term): number {
  const vague = says([term], 'couple') ? 2 : 3;
  return numbersOf(term)[0] ?? vague;
}

type Resolver = (term: Term, anchors: Anchors) => Day[];

const RESOLVERS: Record<keyof typeof DAY_PHRASES, Resolver> = {
  today: (_, { today }) => [today],
  yesterday: (_, { today }) => [addDays(today, -1)],
  lastNight: (_, { today }) => [addDays(today, -1)],
  twoDaysAgo: (_, { today }) => [addDays(today, -2)],
  dayBefore: (_, { lastNamed }) => [addDays(lastNamed, -1)],
  dayAfter: (_, { lastNamed }) => [addDays(lastNamed, 1)],
  future: (_, { today }) => [addDays(today, 1)],
  longAgo: () => [],
  ago: (term, { today }) =>
    parseDate(term.text.replace('night', 'day').replace(/back|ago today/, 'ago'), today),
  date: (term, { today }) => parseDate(term.text.replace(' the ', ' '), today),
  holiday: (term, { today }) =>
    Object.entries(HOLIDAYS)
      .filter(([name]) => term.text.includes(name))
      .flatMap(([, date]) => parseDate(date, today)),
  weekday: (term, { today }) => {
    const weekday = WEEKDAYS.findIndex(name => says([term], name, name.slice(0, 3)));
    return [latestWeekday(weekday, says([term], 'last', 'past') ? addDays(today, -1) : today)];
  },
  weekend: (_, { today }) => {
    const saturday = latestWeekday(6, today);
    return [saturday, addDays(saturday, 1)];
  },
  dayOfMonth: (term, { today }) =>
    [monthOf(today), addMonths(monthOf(today), -1)]
      .map(month => `${month}-${String(countIn(term)).padStart(2, '0')}`)
      .filter(day => isDay(day) && day <= today)
      .slice(0, 1),
  lastDays: (term, { today }) => parseDate(`${Math.ceil(countIn(term)) - 1} days ago`, today),
};

const isResolvable = (role: string): role is keyof typeof RESOLVERS => role in RESOLVERS;

const resolve = (term: Term, anchors: Anchors): Day[] =>
  term.roles
    .filter(isResolvable)
    .flatMap(role => RESOLVERS[role](term, anchors))
    .filter(isDay);

function toWhen(terms: Term[], group: [Term, ...Term[]], anchors: Anchors): When {
  const [term] = group;
  const named = [...new Set(group.flatMap(each => resolve(each, anchors)))].sort();
  const [firstDay] = named;
  const lead = termsBefore(terms, term).findLast(other => !is(other, 'filler'));
  const runsToToday = is(lead, 'since') || has(group, 'lastDays');
  const isRange =
    runsToToday ||
    is(lead, 'between') ||
    says(group, 'to') ||
    has(termsBetween(terms, term, group.at(-1) ?? term), 'until');
  const lastDay = runsToToday ? anchors.today : named.at(-1);

  return isRange && firstDay && lastDay
    ? {
        term,
        firstDay,
        days: daysFromTo(laterDay(firstDay, addDays(lastDay, 1 - LONGEST_RANGE)), lastDay),
      }
    : { term, firstDay, days: named };
}

/** Not so in "the first lesson" or "sat in the sun". */
function namesADay(term: Term, previous: Term | undefined, next: Term | undefined): boolean {
  if (is(term, 'satOrSun')) {
    return (
      (!previous || isContent(previous) || is(previous, 'since', 'and')) &&
      !isUnknown(next) &&
      !is(next, 'preposition', 'setting', 'verb')
    );
  }
  return (
    is(term, 'day') && !is(previous, 'comparison') && !(is(term, 'dayOfMonth') && isUnknown(next))
  );
}

/** The times that a clause names, in the order in which it names them. */
export function findWhens(terms: Term[], anchors: Anchors): When[] {
  const groups: [Term, ...Term[]][] = [];
  terms.forEach((term, index) => {
    if (!namesADay(term, terms[index - 1], terms[index + 1])) {
      return;
    }
    const group = groups.at(-1);
    const gap = group && termsBetween(terms, group.at(-1) ?? term, term);
    if (gap?.every(other => is(other, 'and', 'comma', 'until', 'again', 'preposition', 'filler'))) {
      group?.push(term);
    } else {
      groups.push([term]);
    }
  });
  return groups.map(group => toWhen(terms, group, anchors));
}
