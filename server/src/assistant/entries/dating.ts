import { SYMPTOMS, type Day } from '@tidewren/core';
import { headOf, startsSentence, tenseOf, type Clause, type Tense } from './clauses';
import { findWhens, type When } from './dayPhrases';
import type { Mention } from './mentions';
import { has, is, isContent, isUnknown, says, termsBetween } from './terms';

const SLEEP_IDS = new Set<string | undefined>(
  SYMPTOMS.filter(({ category }) => category === 'sleep').map(({ id }) => id),
);

const isSleep = ({ meaning }: Mention) => SLEEP_IDS.has(meaning.id);

interface Passage {
  clause: Clause;
  mentions: Mention[];
  whens: When[];
}

/** In "sore from yesterday's run" and "nervous about Friday", the day is the cause's own. */
function belongsToCause(clause: Clause, mention: Mention, when: When): boolean {
  const gap = termsBetween(clause.terms, mention.anchor, when.term);
  const isAside =
    has(gap, 'cause') ||
    says(gap.slice(-1), 'after', 'before') ||
    (has(gap, 'setting') && tenseOf(clause) === 'present');
  return (
    isAside &&
    when.term.index > mention.anchor.index &&
    when.days.length <= 1 &&
    tenseOf(clause) !== 'past' &&
    !has(clause.terms, 'request')
  );
}

/** "exam tomorrow so stressed", "no poo in three days": a feeling is now, whatever lies ahead. */
const belongsToEvent = ({ terms }: Clause, { meaning }: Mention, when: When) =>
  is(when.term, 'future') &&
  ['symptom', 'stress'].includes(meaning.kind) &&
  (has(terms, 'negation') ||
    terms.some(term => isUnknown(term) && term.index === when.term.index - 1));

/** Days either lead ("Monday cramps Tuesday tired") or trail ("cramps Monday tired Tuesday"). */
function ownWhen({ clause, mentions, whens }: Passage, mention: Mention): When | undefined {
  const usable = whens.filter(
    when => !belongsToCause(clause, mention, when) && !belongsToEvent(clause, mention, when),
  );
  const previous = usable.findLast(({ term }) => term.index < mention.anchor.index);
  const next = usable.find(({ term }) => term.index >= mention.anchor.index);
  const daysLead = (whens[0]?.term.index ?? 0) < (mentions[0]?.anchor.index ?? 0);
  return daysLead ? (previous ?? next) : (next ?? previous);
}

/** "I was tired and had a headache yesterday" */
function whenOfNext(next: Passage | undefined): When | undefined {
  const isShared =
    next && has(next.clause.joint, 'and') && !is(headOf(next.clause), 'day', 'preposition');
  const isAfterthought =
    next && !next.clause.terms.some(isContent) && tenseOf(next.clause) === 'past';
  return (isShared && !next.mentions.some(isSleep)) || isAfterthought ? next.whens[0] : undefined;
}

/** The time that later clauses take over: "Yesterday was rough. Cramps and a headache." */
function whenHandedOn(passage: Passage): When | undefined {
  const when = passage.whens.at(-1);
  const last = passage.mentions.at(-1);
  const isOver =
    is(when?.term, 'future') || (is(when?.term, 'lastNight') && passage.mentions.some(isSleep));
  return isOver || (when && last && belongsToCause(passage.clause, last, when)) ? undefined : when;
}

/** "and again today", "still there today": more days for what was just said. */
const repeatsLast = ({ clause: { terms }, mentions }: Passage, next: Passage | undefined) =>
  mentions.length === 0 &&
  !terms.some(isContent) &&
  !has(terms, 'negation', 'gone') &&
  (has(terms, 'again') ||
    (!has(terms, 'verb', 'feel', 'self') && (!next || startsSentence(next.clause))));

/** "I have yoga on Friday", "flying out on Friday" and "yoga this Friday" mean the one to come. */
function liesAhead({ clause, meaning, anchor }: Mention, when: When): boolean {
  const tense = tenseOf(clause);
  const isSettingOff =
    !tense && meaning.kind === 'travel' && anchor.words.some(({ text }) => text.endsWith('ing'));
  const isDiaryDate = !tense && meaning.kind !== 'symptom' && says([when.term], 'this');
  const looksBack = says(clause.terms, 'been', 'had', 'since', 'last', 'past', 'started', 'ended');
  return (
    is(when.term, 'weekday', 'weekend', 'dayOfMonth') &&
    (tense === 'present' || isSettingOff || isDiaryDate) &&
    !looksBack
  );
}

function daysOf(mention: Mention, when: When | undefined, today: Day): Day[] {
  if (!when || (is(when.term, 'lastNight') && isSleep(mention))) {
    return [today];
  }
  if (liesAhead(mention, when)) {
    return [];
  }
  if (mention.meaning.kind === 'period') {
    return mention.meaning.id === 'started' && when.firstDay
      ? [when.firstDay]
      : when.days.slice(-1);
  }
  return when.days;
}

function toPassages(clauses: Clause[], mentions: Mention[], today: Day): Passage[] {
  let lastNamed = today;
  return clauses.map(clause => {
    const whens = findWhens(clause.terms, { today, lastNamed });
    lastNamed = whens.at(-1)?.days.at(-1) ?? lastNamed;
    return { clause, whens, mentions: mentions.filter(mention => mention.clause === clause) };
  });
}

/** Each mention on each day that it is about. That is today if none is named, and never later. */
export function dateMentions(
  clauses: Clause[],
  mentions: Mention[],
  today: Day,
): { mention: Mention; day: Day }[] {
  const passages = toPassages(clauses, mentions, today);
  const dated: { mention: Mention; day: Day }[] = [];
  const add = (mention: Mention, when: When | undefined) =>
    dated.push(...daysOf(mention, when, today).map(day => ({ mention, day })));

  let inForce: When | undefined;
  let tense: Tense | undefined;
  let lastSaid: Mention[] = [];
  passages.forEach((passage, index) => {
    const { clause, whens } = passage;
    const next = passages[index + 1];
    tense = tenseOf(clause) ?? (whens.length > 0 ? undefined : tense);
    if (is(inForce?.term, 'lastNight') && has(clause.terms, 'woke')) {
      inForce = undefined;
    }
    const borrowed = tense === 'present' ? undefined : (inForce ?? whenOfNext(next));
    passage.mentions.forEach(mention => add(mention, ownWhen(passage, mention) ?? borrowed));

    if (repeatsLast(passage, next)) {
      whens.forEach(when => lastSaid.forEach(mention => add(mention, when)));
    } else {
      lastSaid = passage.mentions;
    }
    if (whens.length > 0) {
      inForce = whenHandedOn(passage);
    }
  });
  return dated.filter(({ day }) => day <= today);
}
