import { createMatcher, type Matches } from '@tidewren/core';
import { stemmer } from 'stemmer';
import { PADDING } from './vocabulary/shorthand';
import type { Phrases } from './vocabulary/wording';
import type { Word } from './words';

type Forms = 'anyForm' | 'asWritten';

export interface TaggedPhrases<Tag> {
  phrases: Phrases;
  tag: Tag;
  forms: Forms;
}

const PHRASE_WORD = /[^\s,|?]+/g;

function keyOf(word: string, forms: Forms): string {
  if (word.startsWith('=') || word.startsWith('#')) {
    return word;
  }
  return forms === 'anyForm' ? stemmer(word) : `=${word}`;
}

/** The phrases on one line, in the terms of `Word.keys`. */
const toKeys = (phrases: Phrases, forms: Forms) =>
  phrases.replace(/\s+/g, ' ').replace(PHRASE_WORD, word => keyOf(word, forms));

export const wordsIn = (phrases: Phrases): string[] =>
  phrases.replaceAll('=', '').match(PHRASE_WORD) ?? [];

/** Cuts words into phrases that do not overlap. An unknown word is a phrase with no tags. */
export function createPhraseSplitter<Tag>(
  book: TaggedPhrases<Tag>[],
): (words: Word[]) => { words: Word[]; tags: Tag[] }[] {
  // Each list is named by its place in the book.
  const lists = book.map(({ phrases, forms }, place) => [place, toKeys(phrases, forms)]);
  const placeOfList = new Map(book.map((_, place) => [`@${place}`, place]));
  const match = createMatcher<Word>(
    { ...Object.fromEntries(lists), filler: toKeys(PADDING, 'asWritten') },
    word => word.keys,
  );

  /** In the order of the book. */
  const taggedEnds = (matches: Matches) =>
    [...matches]
      .map(([list, ends]) => ({ place: placeOfList.get(list) ?? -1, ends }))
      .sort((a, b) => a.place - b.place)
      .flatMap(({ place, ends }) => {
        const tag = book[place]?.tag;
        return tag ? ends.map(end => ({ tag, end })) : [];
      });

  return words => {
    const found = match(words).map(taggedEnds);
    const endsByStart = found.map(here => here.map(({ end }) => end));
    const phrases = [];
    let start = 0;
    while (start < words.length) {
      const end = bestEnd(endsByStart, start);
      const tags = (found[start] ?? []).filter(each => each.end === end).map(({ tag }) => tag);
      phrases.push({ words: words.slice(start, end), tags });
      start = end;
    }
    return phrases;
  };
}

/** The longest phrase wins, unless a longer one begins inside it: "no interest", "interest in sex". */
function bestEnd(endsByStart: number[][], start: number): number {
  const longestFrom = (from: number, limit = Infinity) =>
    Math.max(from + 1, ...(endsByStart[from] ?? []).filter(end => end <= limit));

  const end = longestFrom(start);
  for (let inside = start + 1; inside < end; inside++) {
    if (longestFrom(inside) - inside > end - start) {
      return longestFrom(start, inside);
    }
  }
  return end;
}
