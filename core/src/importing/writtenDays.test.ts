import fc from 'fast-check';
import { anyDay, forAll } from '../../../dev/testing/arbitraries';
import { spellDay } from '../days';
import { readWrittenDay, settleDayOrder } from './writtenDays';

it.each([
  '2025-03-04',
  '2025/3/4',
  '20250304',
  '2025-03-04 00:00:00.0',
  '2025-03-04T00:00:00Z',
  '2025-03-04T23:30:00-08:00',
  '4 March 2025',
  '4th of March, 2025',
  '04-MAR-25',
  'Mar. 4, 2025 at 9:15 PM',
  'Tuesday, March 4th, 2025',
  '="2025-03-04"',
  '45720',
  '45720,96',
])('reads %s as 4 March 2025', text => {
  expect(readWrittenDay(text)).toBe('2025-03-04');
});

it.each([
  '',
  'soon',
  '28',
  '2025',
  '4 March',
  'March 2025',
  'Feb 10-14',
  '2025-02-30',
  '0025-03-04',
  '1.2.3.4',
])('reads no day in %p', text => {
  expect(readWrittenDay(text, 'dayFirst')).toBeNull();
});

it('does not guess the order of 04/03/2025', () => {
  expect(readWrittenDay('04/03/2025')).toBeNull();
});

it('reads the year 98 as 1998', () => {
  expect(readWrittenDay('4 Sept 98')).toBe('1998-09-04');
});

it('reads back any day in any common spelling', () => {
  const anySpelling = fc.constantFrom(
    ['DD/MM/YYYY', 'dayFirst'],
    ['D.M.YY', 'dayFirst'],
    ['DD-MM-YYYY HH:mm', 'dayFirst'],
    ['M/D/YY', 'monthFirst'],
    ['MM/DD/YYYY h:mm:ss A', 'monthFirst'],
    ['dddd Do MMMM YYYY', 'monthFirst'],
    ['ddd MMM D, YYYY', 'dayFirst'],
  );
  forAll(fc.tuple(anyDay, anySpelling), ([day, [pattern, order]]) => {
    expect(readWrittenDay(spellDay(day, pattern), order)).toBe(day);
  });
});

describe('the order of day and month', () => {
  it.each([
    [['04/03/2025', '30/03/2025'], 'dayFirst'],
    [['03/04/2025', '03/30/2025'], 'monthFirst'],
  ])('is settled for all of %j by one of them', (dates, order) => {
    expect(settleDayOrder(dates)).toBe(order);
  });

  it.each([
    ['no date settles it', ['04/03/2025', '01/04/2025']],
    ['the dates disagree', ['30/03/2025', '04/03/2025', '04/28/2025']],
    ['only an impossible date would settle it', ['45/03/2025', '04/03/2025']],
  ])('is asked, with an example, when %s', (_name, dates) => {
    expect(() => settleDayOrder(dates)).toThrow(
      expect.objectContaining({ cause: 'dayOrder', example: '04/03/2025' }),
    );
  });

  it('is not asked when it makes no difference', () => {
    expect(settleDayOrder(['05/05/2025', '2025-06-02', '1 Jul 25'])).toBeUndefined();
  });

  it('follows the file over the user’s answer', () => {
    expect(settleDayOrder(['30/03/2025'], 'monthFirst')).toBe('dayFirst');
  });
});
