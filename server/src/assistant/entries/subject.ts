import { headOf, startsSentence, type Clause } from './clauses';
import { has, is, isContent, isName, isUnknown, says, type Term } from './terms';
import { ILL_WORDS, PAST_VERBS } from './vocabulary/grammar';

/** With this many unknown words and no sign of the user, a sentence is about something else. */
const OFF_TOPIC_WORDS = 3;

const isBodily = (term: Term) =>
  term.senses.some(
    ({ meaning, part }) =>
      (meaning.kind === 'symptom' && (part === 'names' || part === 'lackOf')) ||
      (meaning.kind === 'period' && part !== 'detail'),
  );

/** "the film was sad": an unknown subject, and a symptom said of it. */
function isAboutAThing({ terms }: Clause): boolean {
  const verbAt = terms.findIndex(term => is(term, 'thirdPerson'));
  const lead = terms.slice(0, Math.max(verbAt, 0));
  const subject = lead.findLast(isContent);
  const rest = terms.slice(verbAt + 1);
  const jointAt = rest.findIndex(term => is(term, 'preposition', 'cause', 'setting', 'joint'));
  return (
    subject !== undefined &&
    subject.senses.every(({ part }) => part === 'detail') &&
    !has(lead, 'self', 'feel', 'verb', 'setting', 'joint') &&
    !lead.some(isBodily) &&
    (jointAt < 0 ? rest : rest.slice(0, jointAt)).some(isBodily)
  );
}

/** "the sea's very calm", but not "my mind's very calm". */
function belongsToAThing({ terms }: Clause): boolean {
  const ownerAt = terms.findIndex(term => term.words[0]?.hasApostropheS);
  return (
    ownerAt > 0 &&
    says(terms.slice(0, 1), 'the', 'that', 'our') &&
    terms.slice(1, ownerAt + 1).every(isUnknown) &&
    terms.some(isBodily) &&
    !has(terms, 'self', 'feel', 'my', 'comma')
  );
}

/** "Emma threw up", "the meeting ran for an hour" */
function isDoneByAnother({ terms }: Clause): boolean {
  const [first, ...rest] = terms.filter(term => !is(term, 'day'));
  const [subject, verb] = is(first, 'article') ? rest : [first, ...rest];
  const action = verb?.words[0]?.text ?? '';
  const isPast = PAST_VERBS.has(action) || (first?.text === 'the' && action.endsWith('ed'));
  if (!isUnknown(subject) || !verb || !isPast) {
    return false;
  }
  // "Work was stressful" is still about the user.
  const isNamed = Boolean(subject?.words[0]?.isCapitalised) && !is(verb, 'thirdPerson', 'feel');
  return isNamed || (is(first, 'article') && isName(verb));
}

/** "cricket fever has taken over the whole campus" */
function isOffTopic(clause: Clause): boolean {
  const { terms } = clause;
  const head = headOf(clause);
  // "sitting in a long lecture with cramps" has only dropped its "I".
  const dropsSubject = /(ed|ing)$/.test(head?.words[0]?.text ?? '');
  return (
    startsSentence(clause) &&
    head !== undefined &&
    isContent(head) &&
    head.senses.every(({ meaning }) => meaning.kind === 'exercise') &&
    !dropsSubject &&
    has(terms, 'verb') &&
    terms.some(isBodily) &&
    terms.filter(isUnknown).length >= OFF_TOPIC_WORDS &&
    !has(terms, 'self', 'feel', 'day', 'request') &&
    !says(terms, 'my')
  );
}

/** True in "the kids are driving me mad" and "he gets on my nerves", not in "he ran at me". */
function involvesUser({ terms }: Clause): boolean {
  const isOnlyAPlace = (term: Term, index: number) =>
    is(term, 'me') && is(terms[index - 1], 'preposition', 'setting');
  const telling = terms.filter((term, index) => !is(term, 'person') && !isOnlyAPlace(term, index));
  return says(telling, 'me') || says(terms.filter(isName), 'my');
}

/** Whether the clause is about someone or something other than the user. */
export function hasOtherSubject(clause: Clause): boolean {
  const subject = headOf({ ...clause, terms: clause.terms.filter(term => !is(term, 'day')) });
  const isOther =
    is(subject, 'person') ||
    isDoneByAnother(clause) ||
    isAboutAThing(clause) ||
    belongsToAThing(clause) ||
    isOffTopic(clause);
  return isOther && !involvesUser(clause);
}

/** True in "my son is ill, fever and chills", and not in "my son is visiting, so happy". */
export function keepsSubject(clause: Clause, previous: Clause): boolean {
  const turnsToUser =
    has(clause.terms, 'self', 'my') || involvesUser(clause) || is(headOf(clause), 'feel');
  const wasAboutHealth = previous.terms.some(isBodily) || says(previous.terms, ...ILL_WORDS);
  return !turnsToUser && (wasAboutHealth || !has(clause.joint, 'comma'));
}
