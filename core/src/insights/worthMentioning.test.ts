import { anOverview, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { TODAY } from '../../../dev/testing/today';
import { worthMentioning } from './worthMentioning';

const PAUSED = { pauseReason: 'hormonalContraception' };

const signsOf = (periods, profile?) => worthMentioning(anOverview(TODAY, { periods, profile }));

it('raises a cycle that the estimates skip as too long', () => {
  expect(signsOf(periodsUpTo('2027-03-01', [75]))).toEqual([{ kind: 'longCycle', days: 75 }]);
});

it('says nothing of timing during a pause', () => {
  expect(signsOf(periodsUpTo('2026-10-01', [28, 75]), PAUSED)).toEqual([]);
});

it('still raises long bleeding during a pause', () => {
  const periods = [aPeriod('2027-02-01', { endDate: '2027-02-12' }), aPeriod('2027-03-01')];
  expect(signsOf(periods, PAUSED)).toEqual([{ kind: 'longPeriod', days: 12 }]);
});
