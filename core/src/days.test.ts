import { addDays, addMonths, daysBetween, daysFromTo, daysOfMonth, isDay } from './days';
import { spellDay, toUtcDate, weekdayOf } from './days';

it.each([
  ['the middle of a month', '2026-04-20', -13, '2026-04-07'],
  ['February’s end', '2026-02-28', 1, '2026-03-01'],
  ['a month’s start, backwards', '2026-03-01', -1, '2026-02-28'],
  ['a month’s end', '2026-04-28', 5, '2026-05-03'],
  ['a year’s start, backwards', '2026-01-02', -3, '2025-12-30'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the spring clock change', '2026-03-01', 29, '2026-03-30'],
  ['the autumn clock change', '2026-10-24', 10, '2026-11-03'],
])('counts whole days across %s', (_name, from, count, to) => {
  expect(addDays(from, count)).toBe(to);
  expect(daysBetween(from, to)).toBe(count);
});

it('shows a day logged as 10 May on 10 May, whatever the time zone', () => {
  expect(spellDay('2026-05-10')).toBe('Sunday 10 May');
  expect(toUtcDate('2026-05-10').toISOString()).toBe('2026-05-10T00:00:00.000Z');
});

it('numbers the weekdays from Sunday', () => {
  expect(['2026-02-01', '2026-02-07'].map(weekdayOf)).toEqual([0, 6]);
});

it.each(['2026-02-29', '2026-04-31', '2026-5-1', '2026-05-01T00:00', '1899-12-31', '2200-01-01'])(
  'does not take %s for a day',
  text => {
    expect(isDay(text)).toBe(false);
  },
);

it('takes a leap day for a day', () => {
  expect(isDay('2028-02-29')).toBe(true);
});

it('pages months across a year’s end', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
  expect(addMonths('2026-01', -2)).toBe('2025-11');
});

it('gives February 29 days in a leap year', () => {
  expect(daysOfMonth('2028-02')).toHaveLength(29);
});

it('lists a range with both of its ends', () => {
  expect(daysFromTo('2026-12-31', '2027-01-02')).toEqual([
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

it('lists nothing for a range that runs backwards', () => {
  expect(daysFromTo('2026-05-02', '2026-05-01')).toEqual([]);
});
