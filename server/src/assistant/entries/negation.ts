import {
  has,
  is,
  isContent,
  isName,
  says,
  termsAfter,
  termsBefore,
  termsBetween,
  type Role,
  type Term,
} from './terms';
import type { Meaning } from './vocabulary/wording';

/** "no cramps, headache or nausea" denies all three; "no cramps, headache" only the first. */
function isInDeniedList(gap: Term[], following: Term[]): boolean {
  const listEnd = following.find(term => !isContent(term) && !is(term, 'comma', 'filler'));
  const lastJoint = gap.findLast(term => is(term, 'or', 'comma'));
  return is(lastJoint, 'or') || (is(lastJoint, 'comma') && is(listEnd, 'or'));
}

/** Whether the nearest cue before the term reaches as far as the term. */
function isReachedBy(cues: Role[], terms: Term[], term: Term): boolean {
  const cue = termsBefore(terms, term).findLast(other => is(other, ...cues));
  if (!cue) {
    return false;
  }
  const gap = termsBetween(terms, cue, term);
  const hasNewSubject = has(gap, 'self') && gap.length > 1 && !has(gap, 'subordinator');
  if (hasNewSubject || has(gap, 'stop', 'but', 'because', 'and', 'affirming', 'cause', 'setting')) {
    return false;
  }
  if (has(gap, 'or', 'comma')) {
    return isInDeniedList(gap, termsAfter(terms, term));
  }
  // A cue is spent on the first thing that it meets: "no school so happy", "can't sleep cramps".
  const [word, ...more] = gap.filter(isContent);
  const isAdjective = word === gap.at(-1) && word?.senses.every(({ pair }) => pair);
  return !has(gap, 'day') && (!word || (more.length === 0 && Boolean(isAdjective)));
}

/** "nausea yes, vomiting no", but not "the fever has gone, the chills have not". */
function isBareNo(terms: Term[], term: Term): boolean {
  const next = terms[term.index + 1];
  const before = termsBefore(terms, term);
  const deniesAnEnd = is(before.at(-1), 'verb') && has(before, 'gone');
  return is(term, 'negation') && (!next || is(next, 'joint')) && !deniesAnEnd;
}

/** "the headache is gone", "cramps and nausea have stopped", but not "it hasn't gone". */
function isGone(terms: Term[], term: Term): boolean {
  const cue = termsAfter(terms, term).find(other => is(other, 'gone') || isBareNo(terms, other));
  if (!cue) {
    return false;
  }
  const gap = termsBetween(terms, term, cue);
  const next = terms[cue.index + 1];
  // "cramps stopped me sleeping", "spots all over my chin"
  const hasObject =
    is(next, 'me', 'article', 'pronoun') || (isContent(next) && is(cue, 'preposition'));
  const isPlural = says(gap, 'are', 'have', 'both');
  const isListed = (other: Term) => isPlural && (is(other, 'and') || isName(other));
  const isSmall = (other: Term) =>
    is(other, 'verb', 'feel', 'filler', 'strong', 'day', 'pronoun', 'self', 'plan', 'cause');
  // "cramps - none"
  const isAnswer = gap.length === 1 && is(gap[0], 'comma', 'asks') && !next;
  return isAnswer || (!hasObject && gap.every(other => isSmall(other) || isListed(other)));
}

/** Whether the thing that these terms say is said not to be so. */
export function isDenied(terms: Term[], said: Term[], meaning: Meaning): boolean {
  const [first, last = first] = said.toSorted((a, b) => a.index - b.index);
  if (!first || !last) {
    return false;
  }
  // In "no period yesterday, but it came today" the first part has no say.
  const isOnePiece = !has(termsBetween(terms, first, last), 'joint');
  const canEnd = ['symptom', 'flow', 'stress'].includes(meaning.kind);
  // The "zero" of "zero energy" is part of what is said.
  const isNegated =
    !has(said, 'negation') &&
    (isOnePiece ? [first, last] : [last]).some(term => isReachedBy(['negation'], terms, term));
  return (
    isNegated ||
    (canEnd && (isGone(terms, last) || said.some(term => is(terms[term.index - 1], 'ceased'))))
  );
}

export const isLacking = (terms: Term[], term: Term): boolean =>
  isReachedBy(['negation', 'scarcely'], terms, term) || isGone(terms, term);
