import { judgeEstimates, readStudyCycles } from './studyCycles';

const judge = (...rows) =>
  readStudyCycles(['person,cycle,length,ovulation_day', ...rows].join('\n')).flatMap(
    judgeEstimates,
  );

it('estimates a cycle from the same person’s earlier cycles alone', () => {
  const results = judge('1,1,30,', '2,1,22,', '1,2,33,', '1,3,50,');

  expect(results.map(result => result.daysOff)).toEqual([3, 18]);
});

it.each([
  [9, false],
  [10, true],
  [16, true],
  [17, false],
  ['', null],
])('after a 28-day cycle, has ovulation on day %p in the fertile window: %p', (day, isInside) => {
  expect(judge('1,1,28,', `1,2,28,${day}`)[0].ovulationInWindow).toBe(isInside);
});

it('names the row that it cannot read', () => {
  expect(() => judge('1,1,28,', '1,2,long,')).toThrow('Row 3');
});
