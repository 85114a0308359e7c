import { headOf, startsSentence, tenseOf, type Clause } from './clauses';
import type { Mention } from './mentions';
import { hasOtherSense } from './otherSenses';
import { hasOtherSubject, keepsSubject } from './subject';
import { has, is, says, termsBefore } from './terms';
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
    (isAsked &&
      !tellsOfADay(clause) &&
      !has(clause.terms, 'comma', 'my') &&
      tenseOf(clause) !== 'past')
  );
}

/** "I get cramps every month", but not "cramps every day since Monday". */
function isHabit(clause: Clause): boolean {
  const { terms } = clause;
  const [subject, verb] = terms;
  const isRoutine =
    has(terms, 'habit') || (is(subject, 'self') && ROUTINE_VERBS.has(verb?.words[0]?.text ?? ''));
  const isDated =
    has(terms, 'today', 'yesterday', 'lastNight', 'lastDays', 'since') ||
    (has(terms, 'day') && tenseOf(clause) === 'past');
  return isRoutine && !isDated;
}

/** "exercise reduces cramps", but not "took ibuprofen to ease my cramps". */
const isClaim = (clause: Clause) =>
  has(clause.terms, 'claim') && !has(clause.terms, 'day') && tenseOf(clause) !== 'past';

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
  if (has(terms, 'general') || isHabit(clause) || isClaim(clause) || isSearch(clause)) {
    return 'generality';
  }
  return hasOtherSubject(clause) ? 'otherPerson' : undefined;
}

/** Whether a clause with no cue of its own goes on in the stance of the one before. */
function carriesOn(stance: Stance, clause: Clause, previous: Clause | undefined): boolean {
  const { terms, joint } = clause;
  if (has(joint, 'stop', 'but') || has(terms, 'request')) {
    return false;
  }
  switch (stance) {
    case 'report':
      return true;
    case 'hypothetical':
      // "I wish I slept well and felt energetic"
      return (
        !has(terms, 'day') &&
        (tenseOf(clause) !== 'past' ||
          (says(previous?.terms ?? [], 'wish', 'if') && has(joint, 'and')))
      );
    case 'generality':
      return !has(terms, 'day') && tenseOf(clause) !== 'past';
    case 'question':
      // "show me the days I was bloated"
      return joint.length === 0
        ? tenseOf(clause) === 'past' && !has(terms, 'day')
        : !tellsOfADay(clause) && (has(joint, 'and') || !tenseOf(clause));
    case 'plan':
      return !tellsOfADay(clause) && !tenseOf(clause) && !has(joint, 'because', 'comma');
    case 'otherPerson':
      return previous !== undefined && keepsSubject(clause, previous);
  }
}

function reportsAmong(clauses: Clause[]): Clause[] {
  let stance: Stance = 'report';
  return clauses.filter((clause, index) => {
    stance =
      ownStance(clause, clauses[index + 1]) ??
      (carriesOn(stance, clause, clauses[index - 1]) ? stance : 'report');
    return stance === 'report';
  });
}

/** "saw the doctor about my acne" */
function isSubjectMatter({ clause, terms }: Mention): boolean {
  const first = clause.terms.find(term => terms.includes(term));
  const lead = first && termsBefore(clause.terms, first).findLast(term => !is(term, 'article'));
  return lead?.text === 'about';
}

/** "I lost weight and my period stopped" tells of missing periods, not of the last day of one. */
function isMissingPeriods({ meaning, terms, clause }: Mention, hasCause: boolean): boolean {
  return (
    meaning.kind === 'period' &&
    says(terms, 'stopped', 'ceased', 'gone', 'away') &&
    !has(clause.terms, 'day') &&
    (hasCause || says(terms, 'periods'))
  );
}

/** The mentions in which users tell of their own day. */
export function ownReports(clauses: Clause[], mentions: Mention[]): Mention[] {
  const reported = new Set(reportsAmong(clauses).flatMap(clause => clause.terms));
  const hasCause = clauses.some(({ terms }) => has(terms, 'haltsPeriods'));
  return mentions.filter(
    mention =>
      !mention.isDenied &&
      !isSubjectMatter(mention) &&
      !hasOtherSense(mention) &&
      !isMissingPeriods(mention, hasCause) &&
      mention.terms.every(term => reported.has(term)),
  );
}
