import { has, is, isContent, isName, isUnknown, says, type Role, type Term } from './terms';
import { PAST_VERBS, PRESENT_VERBS } from './vocabulary/grammar';
import type { Word } from './words';

/** Dictation can run on with no joint at all. */
const LONGEST_CLAUSE = 40;

/** Each of these colours all that follows it, so it opens a clause even with no punctuation. */
const OPENING_CUES: Role[] = ['question', 'supposing', 'plan', 'command'];
const SUBJECTS: Role[] = ['self', 'person'];

export interface Clause {
  /** Without the joint that leads up to the clause. */
  terms: Term[];
  /** The words and marks between the clause before and this one. */
  joint: Term[];
}

export type Tense = 'past' | 'present';

const isTensed = ({ text }: Word) => PAST_VERBS.has(text) || PRESENT_VERBS.has(text);

/** The tense of the first verb. "still tired" is in the present without one. */
export function tenseOf({ terms }: Clause): Tense | undefined {
  // The "can" of "can you log" says nothing about when.
  const verb = terms
    .find(term => term.words.some(isTensed) && !is(term, 'request'))
    ?.words.find(isTensed);
  if (verb) {
    return PAST_VERBS.has(verb.text) ? 'past' : 'present';
  }
  return says(terms, 'still') && !has(terms, 'day') ? 'present' : undefined;
}

/** The first term that is more than an "okay so" or a "my". */
export const headOf = ({ terms }: Clause): Term | undefined =>
  terms.find(term => !is(term, 'filler', 'mild', 'strong', 'affirming', 'again'));

export const startsSentence = ({ joint, terms }: Clause): boolean =>
  has(joint, 'stop') || (joint[0] ?? terms[0])?.index === 0;

/** "and today", "again on Monday" */
const isOnlyDays = ({ terms }: Clause): boolean =>
  has(terms, 'day') &&
  terms.every(term => is(term, 'day', 'filler', 'preposition', 'again', 'between', 'strong'));

function opensClause(term: Term, previous: Term | undefined, next: Term | undefined): boolean {
  if (is(term, ...OPENING_CUES)) {
    return true;
  }
  const isSubject = term.words[0]?.text === 'i' || is(term, 'self');
  const isOtherSubject =
    (is(term, 'person') && is(next, 'verb', 'feel')) ||
    (is(term, 'theirs') && isContent(next) && !isUnknown(next));
  // "for lunch I had soup"
  const followsMeal = previous?.text.startsWith('for ') && isName(previous);
  return (
    (isSubject || isOtherSubject) &&
    !followsMeal &&
    !is(previous, 'subordinator', 'setting', 'opener', 'habit', 'general', ...OPENING_CUES)
  );
}

function splitAtEveryJoint(terms: Term[]): Clause[] {
  let current: Clause = { terms: [], joint: [] };
  const pieces = [current];
  for (const term of terms) {
    const isJoint = is(term, 'joint');
    const opens = opensClause(term, terms[term.index - 1], terms[term.index + 1]);
    const isBreak = isJoint || (opens && headOf(current) && !isOnlyDays(current));
    if ((isBreak && current.terms.length > 0) || current.terms.length >= LONGEST_CLAUSE) {
      current = { terms: [], joint: [] };
      pieces.push(current);
    }
    (isJoint ? current.joint : current.terms).push(term);
  }
  return pieces;
}

const hasVerb = (clause: Clause) =>
  has(clause.terms, 'verb', 'feel') || tenseOf(clause) !== undefined;

/** Whether `right` only adds to a list in `left`, as in "cramps and bloating yesterday". */
function continuesList(left: Clause, right: Clause): boolean {
  const head = headOf(right);
  const isAnd = has(right.joint, 'and');
  if (has(right.joint, 'stop', 'but', 'because') || is(head, 'opener', ...OPENING_CUES)) {
    return false;
  }
  // "on Monday, cramps"
  if (isOnlyDays(left)) {
    return true;
  }
  const endsWithDay = is(left.terms.at(-1), 'day');
  // "cramps yesterday and today", "cramps, on Monday"
  if (isOnlyDays(right)) {
    return endsWithDay ? !has(right.joint, 'comma') : !isAnd && !has(left.terms, 'day');
  }
  if (right.joint.length === 0 || endsWithDay || is(head, 'day', 'request', ...SUBJECTS)) {
    return false;
  }
  if (has(right.terms, 'day') && has(left.terms, 'day')) {
    return false;
  }
  // "going to bed, headache"
  if (!isAnd && (has(left.terms, 'plan') || is(headOf(left), 'person'))) {
    return false;
  }
  // "cramps and nausea are gone"
  if (hasVerb(right)) {
    return isAnd && !hasVerb(left) && isContent(head);
  }
  const isLongList = has(left.terms, 'comma');
  return (
    isAnd || !(has(right.terms, 'habit', 'general') || (has(right.terms, 'day') && !isLongList))
  );
}

/** The last clause of a message that ends in a mark has that joint and no terms. */
export function toClauses(terms: Term[]): Clause[] {
  const clauses: Clause[] = [];
  for (const piece of splitAtEveryJoint(terms)) {
    const last = clauses.at(-1);
    if (last && last.terms.length < LONGEST_CLAUSE && continuesList(last, piece)) {
      last.terms.push(...piece.joint, ...piece.terms);
    } else {
      clauses.push(piece);
    }
  }
  return clauses;
}
