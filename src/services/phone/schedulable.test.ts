import { schedulable } from './schedulable';

const now = new Date('2027-03-22T09:00:00Z');

const inHours = hours => ({
  id: `in-${hours}`,
  title: 'Tidewren',
  body: 'Time to check in.',
  at: new Date(now.getTime() + hours * 3_600_000),
});

test('leaves out times that have come already', () => {
  expect(schedulable([inHours(-1), inHours(0), inHours(1)], now)).toEqual([inHours(1)]);
});

test('keeps the soonest 64, in whatever order they were planned', () => {
  const soonestFirst = Array.from({ length: 70 }, (_, index) => inHours(index + 1));

  expect(schedulable([...soonestFirst].reverse(), now)).toEqual(soonestFirst.slice(0, 64));
});
