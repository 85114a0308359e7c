import { score, wordFeatures } from './scorer';

const scorer = { bias: -1, weights: { faint: 2, line: -3 } };

it('gives the stems of a message and their pairs', () => {
  expect(wordFeatures('Keeps fainting')).toEqual(['keep', '<stop> keep', 'faint', 'keep faint']);
});

it('adds the weights of the features to the bias', () => {
  expect(score(scorer, new Set(['faint', 'line']))).toBe(-2);
});

it.each(['unheard', 'constructor'])('gives no weight to the unknown feature "%s"', feature => {
  expect(score(scorer, new Set([feature]))).toBe(-1);
});
