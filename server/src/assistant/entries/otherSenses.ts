import type { Mention } from './mentions';
import { has, is, isUnknown, termsAfter, termsBefore, type Term } from './terms';
import { EXTENTS, PRICE_WORDS, THINGS } from './vocabulary/lookalikes';

/** An unknown word that may be a noun, as the last of "a headache brewing" is not. */
const isSomeThing = (term: Term | undefined) =>
  term !== undefined && isUnknown(term) && !EXTENTS.has(term.text) && !term.text.endsWith('ing');

/** "lifted the lid", "running a hotel", but not "ran a mile". */
export function hasAnObject({ clause, anchor }: Mention): boolean {
  const [next, afterNext] = termsAfter(clause.terms, anchor);
  return is(next, 'article') && isSomeThing(afterNext);
}

/** "I exhausted my savings" */
const isDoneToAThing = (mention: Mention) =>
  Boolean(mention.anchor.words[0]?.text.endsWith('ed')) &&
  is(termsBefore(mention.clause.terms, mention.anchor).at(-1), 'self') &&
  hasAnObject(mention);

/** "spotting typos", "it is a bloated mess", but not "I am a bloated mess". */
function describesAThing({ clause, anchor }: Mention): boolean {
  const before = termsBefore(clause.terms, anchor);
  const [next] = termsAfter(clause.terms, anchor);
  const isSaidOfIt =
    is(before.at(-1), 'article') && has(before, 'pronoun') && !has(before, 'self', 'feel', 'me');
  return THINGS.has(next?.text ?? '') || (isSaidOfIt && isSomeThing(next));
}

/** "gas is so expensive", "paracetamol has gone up to two quid" */
const hasAPrice = ({ clause }: Mention) =>
  clause.terms.some(({ text }) => PRICE_WORDS.has(text)) &&
  !has(clause.terms, 'self', 'me', 'my', 'feel', 'cause', 'setting', 'joint');

/** Whether a word for a symptom or a flow is used of something other than a body. */
export const hasOtherSense = (mention: Mention): boolean =>
  ['symptom', 'flow'].includes(mention.meaning.kind) &&
  (isDoneToAThing(mention) || describesAThing(mention) || hasAPrice(mention));
