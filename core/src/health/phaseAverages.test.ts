import { aHistory, periodsUpTo } from '../../../dev/testing/factories';
import { sleepFrom, stepsOn } from '../../../dev/testing/healthSamples';
import { validCycles } from '../cycle/cycles';
import { averageByPhase } from './phaseAverages';

const february = validCycles(aHistory('2027-03-10', periodsUpTo('2027-03-01', [28])));
const steps = [
  stepsOn('2027-02-01', 3000),
  stepsOn('2027-02-02', 4000),
  stepsOn('2027-02-05', 8000),
];

it('averages over the days that have samples', () => {
  expect(averageByPhase(steps, february).menstrual).toBe(5000);
});

it('gives no average for fewer than three days', () => {
  expect(averageByPhase(steps.slice(1), february).menstrual).toBeNull();
});

it('counts sleep before and after midnight as one night', () => {
  const sleep = [
    sleepFrom('2027-01-31T22:00', 90),
    sleepFrom('2027-02-01T00:10', 330),
    sleepFrom('2027-02-01T23:00', 420),
    sleepFrom('2027-02-02T23:00', 420),
  ];
  expect(averageByPhase(sleep, february).menstrual).toBe(420);
});
