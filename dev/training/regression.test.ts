import { score } from '../../core/src/language/scorer';
import { fitScorer } from './regression';

const seen = (times, isPositive, ...features) =>
  Array(times).fill({ features: new Set(features), isPositive, importance: 1 });

const scorer = fitScorer([
  ...seen(10, true, 'feel', 'faint'),
  ...seen(10, false, 'feel', 'fine'),
  ...seen(1, true, 'feel', 'faint', 'rare'),
]);

it('learns which feature goes with which class', () => {
  expect(score(scorer, new Set(['feel', 'faint']))).toBeGreaterThan(0);
  expect(score(scorer, new Set(['feel', 'fine']))).toBeLessThan(0);
});

it('keeps no weight for a feature that is rare or tells nothing', () => {
  expect(Object.keys(scorer.weights)).toEqual(['faint', 'fine']);
});
