import { LIMITS } from '@tidewren/core';
import { JOINTS, tenseOf } from './clauses';
import type { Mention } from './mentions';
import { has, is, isContent, isName, numbersOf, termsBetween, textsOf, type Term } from './terms';
import type { DURATION_PHRASES } from './vocabulary/time';

/** How many terms apart an activity and its duration may be. */
const REACH = 12;

const MINUTES: Record<keyof typeof DURATION_PHRASES, (numbers: number[]) => number> = {
  minutes: ([minutes = 0]) => minutes,
  hours: ([hours = 1]) => hours * 60,
  hoursAndMinutes: numbers => (numbers.at(-2) ?? 1) * 60 + (numbers.at(-1) ?? 0),
  hoursAndAHalf: ([hours = 1]) => hours * 60 + 30,
  halfHour: () => 30,
  quarterHours: ([quarters = 1]) => quarters * 15,
  coupleOfHours: () => 120,
};

const isDuration = (role: string): role is keyof typeof MINUTES => role in MINUTES;

function minutesIn(term: Term): number {
  const role = term.roles.find(isDuration);
  return role ? Math.round(MINUTES[role](numbersOf(term))) : 0;
}

/** The terms around this one, as far as the joints on either side. */
function pieceAround(terms: Term[], term: Term): Term[] {
  const isJoint = (other: Term) => is(other, ...JOINTS);
  const start = terms.slice(0, term.index).findLastIndex(isJoint) + 1;
  const end = terms.slice(term.index).find(isJoint)?.index;
  return terms.slice(start, end);
}

/** The activity that lasted this long, if the duration is not that of a headache or a nap. */
function activityOf(terms: Term[], duration: Term, activities: Mention[]): Mention | undefined {
  const piece = pieceAround(terms, duration);
  const standsAlone = piece.every(
    term => term === duration || !isContent(term) || term.senses.length === 0,
  );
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

const isSymptom = (term: Term) =>
  isName(term) && term.senses.some(({ meaning }) => meaning.kind === 'symptom');

/** With no duration it takes "went for a run" or a bare "yoga today", not "dizzy after yoga". */
function isReportedAsDone(terms: Term[], { anchor, clause }: Mention): boolean {
  const piece = pieceAround(terms, anchor);
  const lead = piece.filter(term => term.index < anchor.index);
  const isBare = piece.every(term => term === anchor || !isContent(term)) && !tenseOf(clause);
  const isDone =
    tenseOf(clause) === 'past' || textsOf(lead).some(text => ['been', 'done'].includes(text));
  return !has(lead, 'cause', 'setting', 'scarcely') && (isDone || isBare || has(lead, 'request'));
}

/** The minutes of each activity that was done: 0 when they were not said, or cannot be true. */
export function timeActivities(terms: Term[], mentions: Mention[]): Map<Mention, number> {
  const activities = mentions.filter(({ meaning }) => meaning.kind === 'exercise');
  const timed = new Map<Mention, number>();
  for (const duration of terms.filter(term => is(term, 'duration'))) {
    const activity =
      activityOf(
        terms,
        duration,
        activities.filter(each => !timed.has(each)),
      ) ?? activityOf(terms, duration, activities);
    if (activity) {
      const minutes = (timed.get(activity) ?? 0) + minutesIn(duration);
      timed.set(activity, minutes <= LIMITS.exerciseMinutes ? minutes : 0);
    }
  }
  // Beside a timed activity, the rest only say more about it: "went to the gym, ran 20 minutes".
  return timed.size > 0
    ? timed
    : new Map(activities.filter(each => isReportedAsDone(terms, each)).map(each => [each, 0]));
}
