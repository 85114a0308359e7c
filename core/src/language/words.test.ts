import { splitWords, STOP, tokenise } from './words';

it.each([
  ["I DON'T", 'i do not'],
  ['i dont', 'i do not'],
  ['I don’t', 'i do not'],
  ['i don t', 'i do not'],
  ["Maya'll", 'maya will'],
  ["my friend's", 'my friend'],
  ['2nite', 'tonight'],
  ['im gonna', 'i am going to'],
])('writes "%s" out as "%s"', (text, plain) => {
  expect(splitWords(text).join(' ')).toBe(plain);
});

it('keeps a word that only an apostrophe would make a contraction', () => {
  expect(splitWords("I'll be ill")).toEqual(['i', 'will', 'be', 'ill']);
});

it.each([
  ['500mg', ['500', 'mg']],
  ['39.5', ['39.5']],
  ['10,000', ['10000']],
  ['9/10', ['9/10']],
])('reads the number in "%s" as one word', (text, words) => {
  expect(splitWords(text)).toEqual(words);
});

it('marks the end of a sentence once', () => {
  expect(splitWords('ouch!!! help')).toEqual(['ouch', STOP, 'help']);
});

it('leaves emoji out', () => {
  expect(splitWords('tired 😴')).toEqual(['tired']);
});

it('tells where in the message each token stands', () => {
  expect(tokenise('Ran 5!')).toEqual([
    { kind: 'word', text: 'ran', start: 0, end: 3 },
    { kind: 'number', text: '5', start: 4, end: 5 },
    { kind: 'mark', text: '!', start: 5, end: 6 },
  ]);
});
