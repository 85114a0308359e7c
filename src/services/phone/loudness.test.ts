import { loudness } from './loudness';

test.each([
  ['digital silence', -160, 0],
  ['a quiet room', -50, 0],
  ['speech', -25, 0.5],
  ['a clipped shout', 3, 1],
])('%s, at %d dB, has level %d', (_sound, decibels, level) => {
  expect(loudness(decibels)).toBe(level);
});

test('a missing reading is silence', () => {
  expect(loudness(undefined)).toBe(0);
});
