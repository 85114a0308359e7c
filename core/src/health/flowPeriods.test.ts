import { aPeriod } from '../../../dev/testing/factories';
import { flowOn } from '../../../dev/testing/healthSamples';
import { periodsFromFlow } from './flowPeriods';

const TODAY = '2026-11-30';
const inOctober = (...days) => days.map(day => flowOn(`2026-10-${day}`));

it('joins bleeding across a gap of two days', () => {
  expect(periodsFromFlow(inOctober(13, 14, 17), [], TODAY)).toEqual([
    { startDate: '2026-10-13', endDate: '2026-10-17' },
  ]);
});

it('reads one sample that spans a whole period, up to midnight', () => {
  const sample = { ...flowOn('2026-10-13'), end: '2026-10-18T00:00:00+02:00' };
  expect(periodsFromFlow([sample], [], TODAY)).toMatchObject([{ endDate: '2026-10-17' }]);
});

it('starts on the day that Health marks as the first', () => {
  const flow = [...inOctober(11, 14), { ...flowOn('2026-10-13'), isCycleStart: true }];
  expect(periodsFromFlow(flow, [], TODAY)).toMatchObject([{ startDate: '2026-10-13' }]);
});

it('makes no period where the user has one', () => {
  expect(periodsFromFlow(inOctober(12, 13, 14), [aPeriod('2026-10-13')], TODAY)).toEqual([]);
});

it("makes no period of bleeding just after the user's own", () => {
  expect(periodsFromFlow(inOctober(19), [aPeriod('2026-10-13')], TODAY)).toEqual([]);
});

it('leaves a period open that had bleeding yesterday', () => {
  expect(periodsFromFlow(inOctober(13, 14), [], '2026-10-15')).toMatchObject([{ endDate: null }]);
});

it('ignores flow on a day that has not come', () => {
  expect(periodsFromFlow(inOctober(13), [], '2026-10-12')).toEqual([]);
});
