import { createPhraseFinder } from './phrases';

const finderOf = phrase =>
  createPhraseFinder({
    filler: 'is|really',
    barrier: '<stop>|but',
    denial: 'not',
    limb: 'arm, leg',
    sought: phrase,
  });

const finds = (phrase, text) => finderOf(phrase)(text)('sought').length > 0;

it.each([
  ['another form of a word', 'leg ache', 'leg aching'],
  ['an irregular form of a verb', 'wake up', 'woken up'],
  ['a typo', 'swollen leg', 'swolen leg'],
  ['one of several words', 'sore|hot leg', 'hot leg'],
  ['a phrase of another list', 'sore @limb', 'sore arm'],
  ['a number in digits', '#9-99 pills', '12 pills'],
  ['a number as a word', '#9-99 pills', 'twelve pills'],
  ['a phrase without its optional term', 'hurt my? leg', 'hurt leg'],
  ['a phrase without its optional first term', 'my? leg hurt', 'leg hurts'],
  ['a phrase with fillers in it', 'leg sore', 'leg is really sore'],
  ['a phrase across a short gap', 'leg .. sore', 'leg has been getting sore'],
  ['a phrase across a long gap', 'leg ... sore', 'leg looks fine. But it is sore'],
  ['the start of a sentence', '<stop> help', 'Ouch. Help'],
])('finds %s', (_what, phrase, text) => {
  expect(finds(phrase, text)).toBe(true);
});

it.each([
  ['the plain word when the phrase has a form of it', 'cutting', 'cut'],
  ['an adverb of the word', 'period late', 'period lately'],
  ['a number out of range', '#9-99 pills', '2 pills'],
  ['a phrase before what it rules out', 'cutting !back', 'cutting back'],
  ['a short gap across a barrier', 'leg .. sore', 'leg fine but sore'],
  ['a gap that ends in a denial', 'leg ... swollen', 'leg is sore but not swollen'],
  ['a known word as a typo of another', 'pain, paint pot', 'paint'],
])('does not find %s', (_what, phrase, text) => {
  expect(finds(phrase, text)).toBe(false);
});

it('gives the place of every match, counting words from 1', () => {
  expect(finderOf('sore @limb')('sore arm and sore leg')('sought')).toEqual([
    { start: 1, end: 3 },
    { start: 4, end: 6 },
  ]);
});
