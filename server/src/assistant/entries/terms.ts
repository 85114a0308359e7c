import { createSpeller, NUMBER_WORDS, RESPELLINGS } from '@tidewren/core';
import { REAL_WORDS, withOtherForms } from './dictionary';
import { createPhraseSplitter, wordsIn, type TaggedPhrases } from './phraseBook';
import { entriesOf, VOCABULARY } from './vocabulary';
import { GRAMMAR, PAST_VERBS } from './vocabulary/grammar';
import { DIARY_SHORTHAND, HESITATIONS } from './vocabulary/shorthand';
import { DAY_PHRASES, DURATION_PHRASES } from './vocabulary/time';
import type { Meaning, Pair, Phrases, Wording } from './vocabulary/wording';
import { toWords, type Word } from './words';

const ROLE_PHRASES = { ...GRAMMAR, ...DAY_PHRASES, ...DURATION_PHRASES };

/** The job that a term does in its sentence. */
export type Role =
  keyof typeof ROLE_PHRASES | 'day' | 'duration' | 'joint' | 'comma' | 'stop' | 'asks';

/** What a term can say about an entry, and which part of the entry's wording it is. */
export type Sense =
  | { part: 'names' | 'feelings' | 'lackOf'; meaning: Meaning; pair?: undefined }
  | { part: 'topic' | 'detail'; meaning: Meaning; pair: Pair };

/** A known phrase, or one unknown word. */
export interface Term {
  /** Its place among the terms of the message. */
  index: number;
  words: Word[];
  /** The words, with spaces between them. */
  text: string;
  roles: Role[];
  senses: Sense[];
}

const MARKS = new Map<string | undefined, Role[]>([
  [',', ['joint', 'comma']],
  ['.', ['joint', 'stop']],
  ['?', ['joint', 'stop', 'asks']],
]);

/** A mark, or an adverb such as "randomly". Shorter ones may be names: "Emily". */
function rolesOfUnlisted([word]: Word[]): Role[] {
  return MARKS.get(word?.text) ?? (/.{4}ly$/.test(word?.text ?? '') ? ['filler'] : []);
}

function sensePhrases(meaning: Meaning, wording: Wording): TaggedPhrases<Sense>[] {
  const parts: [Phrases | undefined, Sense][] = [
    [wording.names, { part: 'names', meaning }],
    [wording.feelings, { part: 'feelings', meaning }],
    [wording.lackOf, { part: 'lackOf', meaning }],
  ];
  for (const pair of wording.pairs ?? []) {
    parts.push([pair.topic, { part: 'topic', meaning, pair }]);
    parts.push([pair.detail, { part: 'detail', meaning, pair }]);
  }
  return parts.flatMap(([phrases, tag]) => (phrases ? { phrases, tag, forms: 'anyForm' } : []));
}

const rolePhrases = entriesOf({
  ...ROLE_PHRASES,
  day: Object.values(DAY_PHRASES).join(),
  duration: Object.values(DURATION_PHRASES).join(),
  joint: [GRAMMAR.and, GRAMMAR.but, GRAMMAR.because].join(),
}).map(([tag, phrases]): TaggedPhrases<Role> => ({ phrases, tag, forms: 'asWritten' }));

const phraseBook: TaggedPhrases<Role | Sense>[] = [
  ...VOCABULARY.flatMap(({ meaning, wording }) => sensePhrases(meaning, wording)),
  ...rolePhrases,
];
const splitIntoPhrases = createPhraseSplitter(phraseBook);

const knownWords = new Set([
  ...withOtherForms(phraseBook.flatMap(({ phrases }) => wordsIn(phrases))),
  ...PAST_VERBS,
  ...NUMBER_WORDS,
  ...HESITATIONS,
  ...RESPELLINGS.keys(),
  ...DIARY_SHORTHAND.keys(),
]);
const correctionsOf = createSpeller(knownWords, REAL_WORDS);

export const toTerms = (message: string): Term[] =>
  splitIntoPhrases(toWords(message, correctionsOf)).map(({ words, tags }, index) => ({
    index,
    words,
    text: words.map(word => word.text).join(' '),
    roles: tags.length > 0 ? tags.filter(tag => typeof tag === 'string') : rolesOfUnlisted(words),
    senses: tags.filter(tag => typeof tag !== 'string'),
  }));

/** Whether the term has one of the roles. */
export const is = (term: Term | undefined, ...roles: Role[]): boolean =>
  term !== undefined && term.roles.some(role => roles.includes(role));

/** Whether any of the terms has one of the roles. */
export const has = (terms: Term[], ...roles: Role[]): boolean =>
  terms.some(term => term.roles.some(role => roles.includes(role)));

/** Whether any of the terms holds one of the words. */
export const says = (terms: Term[], ...texts: string[]): boolean =>
  terms.some(term => term.words.some(word => texts.includes(word.text)));

/** A word about the world, known or not, as against grammar and time. */
export const isContent = (term: Term | undefined): boolean => term?.roles.length === 0;

export const isUnknown = (term: Term | undefined): boolean =>
  isContent(term) && term?.senses.length === 0;

/** Whether the term means something with no help from another. */
export const isName = (term: Term): boolean => term.senses.some(({ part }) => part === 'names');

export const numbersOf = (term: Term): number[] =>
  term.words.map(word => Number.parseFloat(word.text)).filter(Number.isFinite);

/** How far one term can bear on another. It also keeps a long message from costing its square. */
export const REACH = 12;

/** `terms` is any unbroken run of a message's terms, and the bounds are places in the message. */
function termsFromTo(terms: Term[], start: number, end: number): Term[] {
  const offset = terms[0]?.index ?? 0;
  return terms.slice(Math.max(start - offset, 0), end - offset);
}

export const termsBefore = (terms: Term[], { index }: Term): Term[] =>
  termsFromTo(terms, index - REACH, index);

export const termsAfter = (terms: Term[], { index }: Term): Term[] =>
  termsFromTo(terms, index + 1, index + 1 + REACH);

export const termsBetween = (terms: Term[], a: Term, b: Term): Term[] =>
  termsFromTo(terms, Math.min(a.index, b.index) + 1, Math.max(a.index, b.index));
