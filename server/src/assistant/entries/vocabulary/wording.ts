import type { ContraceptionMethod, ExerciseType, Flow, SymptomId } from '@tidewren/core';

/**
 * Phrases, with commas between them. Articles, "my" and words of degree may stand anywhere inside
 * one, so "feel sick" also finds "feeling a bit sick". Where phrases overlap, the longest wins.
 *
 *     cramp         any form of the word: cramps, cramping
 *     =spots        this form only
 *     threw|throw   either word
 *     up?           a word that may be left out
 *     # #th #date   a number, an ordinal, a date in digits
 *     #/10          a score, unless "on" makes it a date
 *     #year         four digits
 *     #name         a word with a capital, other than a weekday
 *     #fever        a feverish temperature, in Celsius or Fahrenheit
 */
export type Phrases = string;

const items = (list: string) => list.split(',').map(item => item.trim());

/** A long choice of words for one slot of a phrase. */
export const anyOf = (words: string): string => items(words).join('|');

export const wordSet = (words: string): Set<string> => new Set(items(words));

/** Two things that only mean something together, in either order: "head" and "pounding". */
export interface Pair {
  topic: Phrases;
  detail: Phrases;
  /** The detail is an outcome, which may come much later: "did a test, and, phew, negative". */
  isOutcome?: boolean;
}

/** The ways to say one thing. */
export interface Wording {
  /** Mean it wherever they stand. */
  names?: Phrases;
  /** Mean it only as the way someone feels: "feeling low", but not "low battery". */
  feelings?: Phrases;
  /** Mean it when they are missing: "energy" in "no energy". */
  lackOf?: Phrases;
  pairs?: Pair[];
  /** What it turns into when it is denied: "didn't sleep well". */
  opposite?: SymptomId;
}

export type SymptomWordings = Partial<Record<SymptomId, Wording>>;

export type Meaning =
  | { kind: 'symptom'; id: SymptomId }
  | { kind: 'flow'; id: Flow }
  | { kind: 'period'; id: 'started' | 'ended' }
  | { kind: 'exercise'; id: ExerciseType }
  | { kind: 'contraception'; id: ContraceptionMethod }
  | { kind: 'meal' | 'travel' | 'stress' | 'nothing'; id?: undefined };
