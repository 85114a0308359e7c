import { headOf, JOINTS, startsSentence, tenseOf, type Clause } from './clauses';
import { has, is, isContent, isName, textsOf, type Term } from './terms';
import { ROUTINE_VERBS } from './vocabulary/grammar';

/** How a clause is meant. Only a report of the user's own day holds entries. */
type Stance = 'report' | 'question' | 'hypothetical' | 'plan' | 'generality' | 'otherPerson';

/** Signs that the user is telling of something that happened. */
const tellsOfADay = ({ terms }: Clause) => has(terms, 'self', 'feel', 'day', 'request');

function isQuestion(clause: Clause, next: Clause | undefined): boolean {
  const head = headOf(clause);
  const afterHead = clause.terms.find(term => head && term.index === head.index + 1);
  // "can't sleep" and "can barely move" drop their "I"; they do not ask.
  const opens = is(head, 'opener') && !is(afterHead, 'negation', 'scarcely', 'feel');
  const isAsked = has(next?.joint ?? [], 'asks');
  return (
    has(clause.terms, 'question') ||
    (opens && (isAsked || startsSentence(clause))) ||
    (isAsked && !tellsOfADay(clause) && !has(clause.terms, 'comma') && !tenseOf(clause))
  );
}

const isBodily = (term: Term) =>
  term.senses.some(
    ({ meaning, part }) =>
      (meaning.kind === 'symptom' && part === 'names') ||
      (meaning.kind === 'period' && part === 'topic'),
  );

/** "Emma has cramps", "the film was sad": an unknown subject, and a symptom said of it. */
function hasUnknownSubject({ terms }: Clause): boolean {
  const verbAt = terms.findIndex(term => is(term, 'thirdPerson'));
  const lead = terms.slice(0, Math.max(verbAt, 0));
  const subject = lead.findLast(isContent);
  const rest = terms.slice(verbAt + 1);
  const jointAt = rest.findIndex(term => is(term, 'preposition', 'cause', 'setting', ...JOINTS));
  return (
    subject !== undefined &&
    subject.senses.every(({ part }) => part === 'detail') &&
    !has(lead, 'self', 'feel', 'verb', 'preposition', 'setting', ...JOINTS) &&
    (jointAt < 0 ? rest : rest.slice(0, jointAt)).some(isBodily)
  );
}

/** "the kids are driving me mad", "everyone is getting on my nerves" */
const involvesUser = ({ terms }: Clause) =>
  textsOf(terms).includes('me') || textsOf(terms.filter(isName)).includes('my');

function isAboutAnother(clause: Clause): boolean {
  const subject = headOf({ ...clause, terms: clause.terms.filter(term => !is(term, 'day')) });
  return (is(subject, 'person') || hasUnknownSubject(clause)) && !involvesUser(clause);
}

/** "I get cramps every month", but not "cramps every day since Monday". */
function isHabit({ terms }: Clause): boolean {
  const [subject, verb = ''] = textsOf(terms);
  const isRoutine = has(terms, 'habit') || (subject === 'i' && ROUTINE_VERBS.has(verb));
  return isRoutine && !has(terms, 'today', 'yesterday', 'lastNight', 'lastDays', 'since');
}

/** "yoga for back pain", typed as if into a search box. */
function isSearch(clause: Clause): boolean {
  const { terms } = clause;
  const purpose = terms.find((_, index) => terms[index - 1]?.words.at(-1)?.text === 'for');
  const isForSymptom = purpose?.senses.some(
    ({ meaning, part }) => meaning.kind === 'symptom' && part !== 'detail',
  );
  return (
    Boolean(isForSymptom) &&
    !tellsOfADay(clause) &&
    !tenseOf(clause) &&
    !has(terms, 'duration', 'comma')
  );
}

function ownStance(clause: Clause, next: Clause | undefined): Stance | undefined {
  const { terms } = clause;
  if (isQuestion(clause, next) || has(terms, 'command')) {
    return 'question';
  }
  if (has(terms, 'supposing')) {
    return 'hypothetical';
  }
  if (has(terms, 'plan')) {
    return 'plan';
  }
  if (has(terms, 'general') || isHabit(clause) || isSearch(clause)) {
    return 'generality';
  }
  return isAboutAnother(clause) ? 'otherPerson' : undefined;
}

/** Whether a clause with no cue of its own goes on in the stance of the one before. */
function carriesOn(stance: Stance, clause: Clause): boolean {
  const { terms, joint } = clause;
  if (has(joint, 'stop', 'but') || has(terms, 'request')) {
    return false;
  }
  switch (stance) {
    case 'report':
      return true;
    case 'hypothetical':
    case 'generality':
      return !has(terms, 'day') && tenseOf(clause) !== 'past';
    case 'question':
      // "show me the days I was bloated"
      return joint.length === 0
        ? tenseOf(clause) === 'past' && !has(terms, 'day')
        : has(joint, 'and') || !(tellsOfADay(clause) || tenseOf(clause));
    case 'plan':
      return !tellsOfADay(clause) && !tenseOf(clause) && !has(joint, 'because', 'comma');
    case 'otherPerson':
      return !has(terms, 'self', 'my') && !involvesUser(clause) && !is(headOf(clause), 'feel');
  }
}

/** The clauses in which users tell of their own day. */
export function ownReports(clauses: Clause[]): Clause[] {
  let stance: Stance = 'report';
  return clauses.filter((clause, index) => {
    stance =
      ownStance(clause, clauses[index + 1]) ?? (carriesOn(stance, clause) ? stance : 'report');
    return stance === 'report';
  });
}
