import { anOverview, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { findCareSigns } from './careSigns';

const START = '2026-05-01';
const TEENAGER = { birthYear: 2011 };

const signsOn = (today, periods, profile) => findCareSigns(anOverview(today, { periods, profile }));
const signsAfter = (lengths, profile) =>
  signsOn('2026-05-10', periodsUpTo(START, lengths), profile);

it('finds nothing in an empty history', () => {
  expect(signsOn(START, [])).toEqual([]);
});

it.each([[[21]], [[35]], [[24, 33]]])('finds nothing in cycles of %j', lengths => {
  expect(signsAfter(lengths)).toEqual([]);
});

it.each([
  [[20], 'shortCycle', 20],
  [[36], 'longCycle', 36],
  [[24, 34], 'varyingCycles', 10],
])('in cycles of %j finds %s, by %i days', (lengths, kind, days) => {
  expect(signsAfter(lengths)).toEqual([{ kind, days }]);
});

it('allows a teenager cycles of up to 45 days', () => {
  expect(signsAfter([45], TEENAGER)).toEqual([]);
  expect(signsAfter([46], TEENAGER)).toEqual([{ kind: 'longCycle', days: 46 }]);
});

it('counts a cycle that the estimates drop as an outlier', () => {
  expect(signsAfter([28, 75])).toContainEqual({ kind: 'longCycle', days: 75 });
});

it('notes 90 days without a period', () => {
  expect(signsOn('2026-07-29', [aPeriod(START)])).toEqual([]);
  expect(signsOn('2026-07-30', [aPeriod(START)])).toEqual([{ kind: 'noPeriod', days: 90 }]);
});

it('does not miss a period while estimates are paused', () => {
  expect(signsOn('2026-10-01', [aPeriod(START)], { pauseReason: 'pregnancy' })).toEqual([]);
});

describe('a long period', () => {
  const open = aPeriod(START, { endDate: null });

  it('is noted from its eighth day', () => {
    expect(signsOn('2026-05-07', [open])).toEqual([]);
    expect(signsOn('2026-05-08', [open])).toEqual([{ kind: 'longPeriod', days: 8 }]);
  });

  it('is noted in an earlier cycle', () => {
    const periods = [aPeriod('2026-04-01', { endDate: '2026-04-09' }), aPeriod(START)];

    expect(signsOn('2026-05-10', periods)).toEqual([{ kind: 'longPeriod', days: 9 }]);
  });

  it('is not read into days that are only expected', () => {
    expect(signsOn('2026-05-02', [open], { defaultPeriodLength: 10 })).toEqual([]);
  });

  it('is not read into a guessed end', () => {
    expect(signsOn('2026-05-20', [open], { defaultPeriodLength: 10 })).toEqual([]);
  });

  it('stays noted after auto-closing when the user said “still bleeding”', () => {
    const periods = [{ ...open, stillBleedingOn: '2026-05-13' }];

    expect(signsOn('2026-05-20', periods)).toEqual([{ kind: 'longPeriod', days: 13 }]);
  });
});
