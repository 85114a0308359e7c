import { LIMITS, toStorableText, type Day } from '@tidewren/core';
import { findWhens } from './dayPhrases';
import type { Mention } from './mentions';
import { is, isContent, type Term } from './terms';

const quote = (text: string, limit: number) => toStorableText(text.slice(0, limit)).trim();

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
  const words = terms
    .slice(start, end < 0 ? undefined : end)
    .filter(isContent)
    .flatMap(term => term.words);
  return quote(message.slice(words[0]?.start ?? 0, words.at(-1)?.end ?? 0), LIMITS.labelLength);
}

/** The note that a message asks for: "add a note for yesterday: new vitamins". */
export function findNote(
  message: string,
  terms: Term[],
  today: Day,
): { day: Day; text: string } | undefined {
  const cue = terms.find(term => is(term, 'note'));
  if (!cue) {
    return undefined;
  }
  const rest = terms.slice(cue.index + 1);
  const first = rest.find(term => !is(term, 'noteLead', 'day', 'comma'));
  const lead = rest.filter(term => first && term.index < first.index);
  const [when] = findWhens(lead, { today, lastNamed: today });
  const day = when ? when.days.at(-1) : today;
  const text = quote(message.slice(first?.words[0]?.start ?? message.length), LIMITS.noteLength);
  return day && day <= today && text ? { day, text } : undefined;
}
