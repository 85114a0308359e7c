import { VOCABULARY } from '.';
import { wordsIn } from '../phraseBook';
import { toWords } from '../words';
import { GRAMMAR } from './grammar';

const asRead = word =>
  toWords(word, () => [])
    .map(({ text }) => text)
    .join(' ');

// A word that is always written out, as "mom" is, would just never match.
it('writes each word as a message would be read', () => {
  const wordings = VOCABULARY.flatMap(({ wording: { names, feelings, lackOf, pairs = [] } }) => [
    names,
    feelings,
    lackOf,
    ...pairs.flatMap(({ topic, detail }) => [topic, detail]),
  ]);
  const words = new Set(wordsIn([...wordings, ...Object.values(GRAMMAR)].join()));
  expect([...words].filter(word => !word.startsWith('#') && asRead(word) !== word)).toEqual([]);
});
