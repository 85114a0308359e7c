import { splitWords } from '../../language/words';
import { VOCABULARY } from '.';

// A slip in a phrase raises no error: the phrase would just never match.
const phrases = Object.values(VOCABULARY).flatMap(list => list.split(',').map(text => text.trim()));
const terms = [...new Set(phrases.flatMap(phrase => phrase.split(/[ |?!]/)))];

it('refers only to lists that exist', () => {
  const lists = terms.filter(term => term.startsWith('@')).map(term => term.slice(1));
  expect(lists.filter(name => !(name in VOCABULARY))).toEqual([]);
});

it('writes each word as a message would be split', () => {
  const words = terms.filter(term => /^\w/.test(term));
  expect(words.filter(word => splitWords(word).join(' ') !== word)).toEqual([]);
});

it('starts no phrase with a gap or with what it rules out', () => {
  expect(phrases.filter(phrase => /^($|\.\.|!)/.test(phrase))).toEqual([]);
});

it('keeps each phrase on one line, with single spaces', () => {
  expect(phrases.filter(phrase => /\n| {2}/.test(phrase))).toEqual([]);
});
