import { LIMITS } from '@tidewren/core';
import { tenseOf, type Clause } from './clauses';
import { byPlace, type Mention } from './mentions';
import { hasAnObject } from './otherSenses';
import {
  has,
  is,
  isContent,
  isName,
  numbersOf,
  REACH,
  says,
  termsAfter,
  termsBefore,
  termsBetween,
  type Term,
} from './terms';
import type { DURATION_PHRASES } from './vocabulary/time';

const MINUTES: Record<keyof typeof DURATION_PHRASES, (numbers: number[]) => number> = {
  minutes: ([minutes = 0]) => minutes,
  hundredAndMinutes: ([minutes = 0]) => 100 + minutes,
  hours: ([hours = 1]) => hours * 60,
  hoursAndMinutes: numbers => (numbers.at(-2) ?? 1) * 60 + (numbers.at(-1) ?? 0),
  hoursAndAHalf: ([hours = 1]) => hours * 60 + 30,
  hoursAndAQuarter: ([hours = 1]) => hours * 60 + 15,
  halfHour: () => 30,
  quarterHours: ([quarters = 1]) => quarters * 15,
  coupleOfHours: () => 120,
};

const isDuration = (role: string): role is keyof typeof MINUTES => role in MINUTES;

function minutesIn(term: Term): number {
  const role = term.roles.find(isDuration) ?? 'minutes';
  return Math.round(MINUTES[role](numbersOf(term)));
}

/** The terms around this one, as far as the joints on either side. */
function pieceAround(terms: Term[], term: Term): Term[] {
  const before = termsBefore(terms, term);
  const after = termsAfter(terms, term);
  const start = before.findLastIndex(other => is(other, 'joint')) + 1;
  const end = after.findIndex(other => is(other, 'joint'));
  return [...before.slice(start), term, ...after.slice(0, end < 0 ? undefined : end)];
}

const isSymptom = ({ senses }: Term) =>
  senses.some(({ meaning, part }) => meaning.kind === 'symptom' && part === 'names');

const isActivity = ({ senses }: Term) => senses.some(({ meaning }) => meaning.kind === 'exercise');

/** The 40 of "walked 20 minutes on Monday and 40 today", or of "and then 40 of yoga". */
function isMoreMinutes(terms: Term[], term: Term): boolean {
  if (term.words.length > 1 || !term.words[0]?.keys.includes('#')) {
    return false;
  }
  const piece = pieceAround(terms, term);
  const after = termsAfter(piece, term);
  const isOfAnActivity = says(after.slice(0, 1), 'of', 'on') && after.some(isActivity);
  return (
    has(termsBefore(terms, term), 'minutes') &&
    (has(piece, 'day') || isOfAnActivity) &&
    !has(piece, 'duration', 'setting') &&
    !isContent(terms[term.index + 1])
  );
}

/** The activity that lasted this long, if the duration is not that of a headache or a nap. */
function activityOf(terms: Term[], duration: Term, activities: Mention[]): Mention | undefined {
  const piece = pieceAround(terms, duration);
  const standsAlone =
    !piece.some(term => isContent(term) && term.index < duration.index) && !piece.some(isSymptom);
  const apart = ({ anchor }: Mention) => Math.abs(anchor.index - duration.index);
  return activities
    .filter(activity => apart(activity) <= REACH)
    .filter(({ anchor }) => {
      const gap = termsBetween(terms, anchor, duration);
      return (
        (standsAlone || piece.includes(anchor)) && !has(gap, 'sequence') && !gap.some(isSymptom)
      );
    })
    .sort((a, b) => apart(a) - apart(b))[0];
}

/** With no duration it takes "went for a run" or a bare "yoga today", not "dizzy after yoga". */
function isReportedAsDone(terms: Term[], activity: Mention): boolean {
  const { anchor, clause } = activity;
  const piece = pieceAround(terms, anchor);
  const lead = piece.filter(term => term.index < anchor.index);
  const isBare = piece.every(term => term === anchor || !isContent(term)) && !tenseOf(clause);
  const isDone = tenseOf(clause) === 'past' || says(lead, 'been', 'done');
  const isTold = isDone || isBare || has(lead, 'request');
  // "got my period in gym"
  const isOnlyThePlace = lead.some(isName) && says(lead.slice(-2), 'in');
  return (
    isTold &&
    !isOnlyThePlace &&
    !has(lead, 'cause', 'setting', 'scarcely') &&
    !hasAnObject(activity)
  );
}

/** "swam some laps" is one swim. */
const oncePerClause = (activities: Mention[]) =>
  activities.filter(
    ({ meaning, clause }, index) =>
      meaning !== activities[index - 1]?.meaning || clause !== activities[index - 1]?.clause,
  );

/**
 * Replaces each mention of exercise with its sessions: one for each duration, so that each has its
 * own day in "ran 50 minutes yesterday and 30 minutes today".
 */
export function withSessions(terms: Term[], clauses: Clause[], mentions: Mention[]): Mention[] {
  const activities = mentions.filter(({ meaning }) => meaning.kind === 'exercise');
  const timed: Mention[] = [];
  let untimed = activities;
  for (const duration of terms.filter(term => is(term, 'duration') || isMoreMinutes(terms, term))) {
    const activity =
      activityOf(terms, duration, untimed) ?? activityOf(terms, duration, activities);
    const minutes = minutesIn(duration);
    if (activity && minutes <= LIMITS.exerciseMinutes) {
      const anchor = untimed.includes(activity) ? activity.anchor : duration;
      const clause = clauses.find(each => each.terms.includes(anchor)) ?? activity.clause;
      timed.push({ ...activity, anchor, clause, minutes });
      untimed = untimed.filter(other => other !== activity);
    }
  }
  // Beside a timed activity, the rest only say more about it: "went to the gym, ran 20 minutes".
  const sessions =
    timed.length > 0 ? timed : oncePerClause(untimed.filter(each => isReportedAsDone(terms, each)));
  return [...mentions.filter(mention => !activities.includes(mention)), ...sessions].sort(byPlace);
}
