import { daysOfMonth } from './days';
import { weeksOfMonth } from './monthGrid';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

it('puts Sunday 1 February 2026 in the last column when weeks start on Monday', () => {
  expect(weeksOfMonth('2026-02', MONDAY)[0].indexOf('2026-02-01')).toBe(6);
});

it('adds no empty row to a month of exactly four weeks', () => {
  expect(weeksOfMonth('2026-02', SUNDAY)).toHaveLength(4);
});

it('pads the last week to seven cells', () => {
  expect(weeksOfMonth('2026-08', MONDAY).at(-1)).toEqual(['2026-08-31', ...Array(6).fill(null)]);
});

it.each([SUNDAY, MONDAY, SATURDAY])('holds each day once when weeks start on weekday %i', first => {
  expect(weeksOfMonth('2026-08', first).flat().filter(Boolean)).toEqual(daysOfMonth('2026-08'));
});
