import { LIMITS, toStorableText, type Day, type ProposedLog } from '@tidewren/core';
import { findWhens } from './dayPhrases';
import type { Mention } from './mentions';
import {
  has,
  is,
  isContent,
  isUnknown,
  termsAfter,
  termsBefore,
  termsBetween,
  type Role,
  type Term,
} from './terms';

const quote = (text: string, limit: number) => toStorableText(text.slice(0, limit)).trim();

const mayBeFood = (term: Term) =>
  isUnknown(term) || term.senses.some(({ meaning }) => meaning.kind === 'meal');

/** The meal in the user's own words: "lentil soup for lunch". Empty if they named none. */
export function mealText(message: string, meal: Mention, mentions: Mention[]): string {
  const otherTerms = new Set(
    mentions
      .filter(({ meaning, clause }) => clause === meal.clause && meaning.kind !== 'meal')
      .flatMap(({ terms }) => terms),
  );
  const isEdge = (term: Term) => otherTerms.has(term) || is(term, 'cause', 'sequence', 'duration');
  const { terms } = meal.clause;
  const at = terms.indexOf(meal.anchor);
  const start = terms.slice(0, at).findLastIndex(isEdge) + 1;
  const end = terms.findIndex((term, index) => index > at && isEdge(term));
  const said = terms.slice(start, end < 0 ? undefined : end).filter(isContent);
  const words = said.some(mayBeFood) ? said.flatMap(term => term.words) : [];
  return quote(message.slice(words[0]?.start ?? 0, words.at(-1)?.end ?? 0), LIMITS.labelLength);
}

/** The note that follows one of the cues: "add a note for yesterday: new vitamins". */
export function findNote(message: string, terms: Term[], cues: Role[], today: Day): ProposedLog[] {
  const cue = terms.find(term => is(term, ...cues));
  if (!cue || has(termsBefore(terms, cue).slice(-2), 'question', 'negation', 'command')) {
    return [];
  }
  const first = termsAfter(terms, cue).find(term => !is(term, 'noteLead', 'day', 'joint'));
  if (!first) {
    return [];
  }
  const [when] = findWhens(termsBetween(terms, cue, first), { today, lastNamed: today });
  const date = when ? when.days.at(-1) : today;
  const note = quote(message.slice(first.words[0]?.start), LIMITS.noteLength);
  return date && date <= today ? [{ date, note }] : [];
}
