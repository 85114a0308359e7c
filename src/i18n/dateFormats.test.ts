import { createDateFormats } from './dateFormats';

const british = createDateFormats('en-GB', 2027);
const american = createDateFormats('en-US', 2027);

it('orders day and month as the locale does', () => {
  expect([british.short('2027-03-02'), american.short('2027-03-02')]).toEqual(['2 Mar', 'Mar 2']);
});

it('adds the year to a day of another year', () => {
  expect(british.short('2026-12-31')).toBe('31 Dec 2026');
});

it('names the month once for a range inside it', () => {
  expect(american.range('2027-03-10', '2027-03-16')).toBe('Mar 10–16');
});

it('names both months for a range across them', () => {
  expect(british.range('2027-03-29', '2027-04-04')).toBe('29 Mar – 4 Apr');
});

it('does not take the year for the day in a range', () => {
  expect(british.range('2020-05-16', '2020-05-20')).toBe('16–20 May 2020');
});
