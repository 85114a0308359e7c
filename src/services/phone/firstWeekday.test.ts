import { firstWeekdayIn } from './firstWeekday';

test.each([
  ['US', 'Sunday', 0],
  ['GB', 'Monday', 1],
  ['MV', 'Friday', 5],
  ['EG', 'Saturday', 6],
])('weeks in %s start on %s', (region, _name, weekday) => {
  expect(firstWeekdayIn(region)).toBe(weekday);
});

test('weeks start on Monday in a region that the data does not list', () => {
  expect(firstWeekdayIn('NG')).toBe(1);
});
