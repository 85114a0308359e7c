import { aHistory, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { recentCycles } from './cycles';

const TODAY = '2026-05-20';
const cyclesOf = periods => recentCycles(aHistory(TODAY, periods));

it('has no complete cycle until a second period starts', () => {
  expect(cyclesOf([aPeriod('2026-05-01')])).toEqual([]);
});

it('gives the last six cycles at their real lengths, oldest first', () => {
  const cycles = cyclesOf(periodsUpTo('2026-05-01', [27, 28, 12, 90, 29, 30, 31]));

  expect(cycles.map(cycle => cycle.length)).toEqual([28, 12, 90, 29, 30, 31]);
});

it('says why the estimates skip a cycle', () => {
  const [first, ...rest] = periodsUpTo('2026-05-01', [40, 90, 28]);

  const cycles = cyclesOf([{ ...first, cycleLeftOut: true }, ...rest]);

  expect(cycles.map(cycle => cycle.exclusion)).toEqual(['leftOut', 'outlier', null]);
});

it('marks the end of an auto-closed period as a guess', () => {
  const cycles = cyclesOf([aPeriod('2026-04-01', { endDate: null }), aPeriod('2026-05-01')]);

  expect(cycles).toMatchObject([{ periodLength: 5, endIsGuess: true }]);
});
