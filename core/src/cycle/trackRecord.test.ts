import { aHistory, periodsUpTo } from '../../../dev/testing/factories';
import { pastEstimates } from './trackRecord';

const START = '2026-05-01';
const recordAfter = lengths => pastEstimates(aHistory(START, periodsUpTo(START, lengths)));

it('is empty until a cycle is complete', () => {
  expect(recordAfter([])).toEqual([]);
});

it('sets each period beside what the cycles before it estimated, newest first', () => {
  expect(recordAfter([26, 31])).toEqual([
    { estimated: '2026-04-26', actual: START, daysOff: 5, inLikelyRange: false },
    { estimated: '2026-04-02', actual: '2026-03-31', daysOff: -2, inLikelyRange: true },
  ]);
});

it('shows six periods, and judges the oldest by the cycles before it', () => {
  expect(recordAfter(Array(12).fill(33)).map(past => past.daysOff)).toEqual([0, 0, 0, 0, 0, 0]);
});
