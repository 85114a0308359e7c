import { createUtcOffset, offsetOf } from './utcOffset';

const INSTANT = new Date('2026-05-11T03:30:45Z');

it.each([
  ['5/10/2026, 23:30', -240],
  ['5/11/2026, 09:15', 345],
  ['5/11/2026, 24:30', -180],
])('finds that %s is %i minutes from UTC', (wallTime, minutes) => {
  expect(offsetOf(wallTime, INSTANT)).toBe(minutes);
});

it('agrees with Date while the time zone stays the same', () => {
  const utcOffsetAt = createUtcOffset(() => 'here');
  expect(utcOffsetAt(INSTANT) + INSTANT.getTimezoneOffset()).toBe(0);
});
