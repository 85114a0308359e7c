import { aHistory, periodsUpTo } from '../../../dev/testing/factories';
import { findLongGaps } from './missedPeriod';

const START = '2026-05-01';
const gapsAfter = lengths => findLongGaps(aHistory(START, periodsUpTo(START, lengths)));

it('points at the middle of a 56-day cycle among 28s', () => {
  expect(gapsAfter([28, 28, 28, 28, 28, 56])).toMatchObject([{ midpoint: '2026-04-03' }]);
});

it.each([
  ['asks at 1.6 times the median of the others', [29, 30, 40, 48], [48]],
  ['does not ask just below that', [29, 30, 40, 47], []],
  ['compares an only cycle with the default', [45], [45]],
  ['asks about a gap too long for the estimates', [28, 28, 84], [84]],
  ['does not ask someone whose cycles are all long', [50, 52, 55], []],
  ['does not ask about a gap before the last six cycles', [56, 28, 28, 28, 28, 28, 28], []],
  ['lists the newest gap first', [56, 28, 28, 28, 58], [58, 56]],
])('%s', (_name, lengths, gaps) => {
  expect(gapsAfter(lengths).map(gap => gap.cycle.length)).toEqual(gaps);
});

it('does not ask about a cycle that the user left out', () => {
  const [long, ...rest] = periodsUpTo(START, [56, 28, 28]);

  expect(findLongGaps(aHistory(START, [{ ...long, cycleLeftOut: true }, ...rest]))).toEqual([]);
});

it('does not take years without tracking for one forgotten period', () => {
  expect(findLongGaps(aHistory('2027-03-10', periodsUpTo('2027-03-01', [28, 1043])))).toEqual([]);
});
