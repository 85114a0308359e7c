import { baseFormsOf } from './baseForms';
import type { Lexicon } from './lexicon';
import { createMatcher, type Matches } from './matcher';
import { numberOf } from './numbers';
import { createSpeller } from './spelling';
import { splitWords, STOP } from './words';

/** A run of words: `start` is the position of the first, and `end` the one after the last. */
export interface Span {
  start: number;
  end: number;
}

/** Where the phrases of one list stand in a message. */
export type SpansOf<Name extends string> = (name: Name) => Span[];

function isInRange(value: number, range: string): boolean {
  const [min, max] = range.slice(1).split('-');
  return value >= Number(min) && value <= Number(max);
}

/** Gives the words and ranges of the lexicon that a word of a message can stand for. */
function createWordReader(lexicon: Lexicon<string>, dictionary?: ReadonlySet<string>) {
  const source = Object.values(lexicon).join();
  const known = new Set(source.split(/[\s,|?!]+/));
  const ranges = [...new Set(source.match(/#[\d.-]+/g))];
  const correctionsOf = createSpeller(known, dictionary);
  const withBaseForms = (word: string) => [word, ...baseFormsOf(word, known)];

  return (word: string): string[] => {
    const value = numberOf(word);
    if (value !== null) {
      return [word, ...ranges.filter(range => isInRange(value, range))];
    }
    const forms = withBaseForms(word);
    return forms.some(form => known.has(form)) ? forms : correctionsOf(word).flatMap(withBaseForms);
  };
}

function gatherSpans(matchesByStart: Matches[]): Map<string, Span[]> {
  const spansByMatch = new Map<string, Span[]>();
  matchesByStart.forEach((matches, start) =>
    matches.forEach((ends, match) => {
      const spans = spansByMatch.get(match) ?? [];
      spans.push(...ends.map(end => ({ start, end })));
      spansByMatch.set(match, spans);
    }),
  );
  return spansByMatch;
}

/**
 * Finds every phrase of a lexicon in a message, overlapping or not. A word of a phrase also finds
 * its forms ("hurts" for "hurt") and its typos, and "#39-43" finds a number in that range.
 *
 * The lexicon is indexed on the first call, not at start-up.
 */
export function createPhraseFinder<Name extends string>(
  lexicon: Lexicon<Name | 'barrier' | 'denial'>,
  dictionary?: ReadonlySet<string>,
): (text: string) => SpansOf<Name> {
  let match: ((words: string[]) => Matches[]) | undefined;
  return text => {
    match ??= createMatcher(lexicon, createWordReader(lexicon, dictionary));
    const spans = gatherSpans(match([STOP, ...splitWords(text), STOP]));
    return name => spans.get(`@${name}`) ?? [];
  };
}
