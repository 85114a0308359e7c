import { spokenWords } from './spokenWords';

test.each([
  '',
  ' [BLANK_AUDIO]\n [BLANK_AUDIO]\n',
  '(water running)',
  '♪ ♪',
  ' you\n you\n',
  '. . .',
  'Thank you.',
  'Thanks for watching!',
  'Subtitles by the Amara.org community',
])('hears nothing in %j', transcript => {
  expect(spokenWords(transcript)).toBe('');
});

test('joins the lines of a long transcript', () => {
  expect(spokenWords(' I have a headache\n and I feel tired.\n')).toBe(
    'I have a headache and I feel tired.',
  );
});

test('drops what was invented for the silence after the speech', () => {
  expect(spokenWords('Cramps today. [BLANK_AUDIO] Thanks for watching!')).toBe('Cramps today.');
});

test('keeps thanks that come with other words', () => {
  expect(spokenWords('Thank you. That helps.')).toBe('Thank you. That helps.');
});
