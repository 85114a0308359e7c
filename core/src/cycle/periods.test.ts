import { aHistory, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { autoClosedPeriod, findOverlap, openPeriod, periodExtent, periodOn } from './periods';

const open = aPeriod('2026-05-01', { endDate: null });
const extentOn = (today, period) => periodExtent(period, aHistory(today, [period]));

describe('an open period', () => {
  it('runs to today up to its tenth day', () => {
    expect(extentOn('2026-05-10', open)).toEqual({ lastDay: '2026-05-10', state: 'open' });
  });

  it('does not cover tomorrow', () => {
    expect(periodOn('2026-05-04', aHistory('2026-05-03', [open]))).toBeUndefined();
  });

  it('auto-closes on day 11, at the user’s typical length', () => {
    expect(periodExtent(open, { today: '2026-05-11', defaultPeriodLength: 7 })).toEqual({
      lastDay: '2026-05-07',
      state: 'autoClosed',
    });
  });

  it('can be ended with one tap until it auto-closes', () => {
    expect(openPeriod(aHistory('2026-05-10', [open]))).toBe(open);
    expect(openPeriod(aHistory('2026-05-11', [open]))).toBeUndefined();
  });
});

it('does not take a period that ended today for an open one', () => {
  expect(openPeriod(aHistory('2026-05-05', [aPeriod('2026-05-01')]))).toBeUndefined();
});

it('never auto-closes a long period that has a real end', () => {
  const long = aPeriod('2026-05-01', { endDate: '2026-05-14' });

  expect(extentOn('2026-06-01', long)).toEqual({ lastDay: '2026-05-14', state: 'ended' });
});

describe('after “still bleeding” on day 12', () => {
  const stillBleeding = { ...open, stillBleedingOn: '2026-05-12' };

  it('stays open for two more days', () => {
    expect(extentOn('2026-05-14', stillBleeding)).toEqual({ lastDay: '2026-05-14', state: 'open' });
  });

  it('then auto-closes on the day of that answer', () => {
    expect(extentOn('2026-05-15', stillBleeding)).toEqual({
      lastDay: '2026-05-12',
      state: 'autoClosed',
    });
  });

  it('holds those days against other periods', () => {
    expect(findOverlap(aPeriod('2026-05-14'), [stillBleeding])).toBe(stillBleeding);
  });
});

describe('the question about a guessed end', () => {
  it('is not asked while the period is open', () => {
    expect(autoClosedPeriod(aHistory('2026-05-10', [open]))).toBeUndefined();
  });

  it('stays after the next period is logged', () => {
    expect(autoClosedPeriod(aHistory('2026-06-10', [open, aPeriod('2026-05-29')]))).toBe(open);
  });

  it('is about the newest guess first', () => {
    const older = aPeriod('2026-04-01', { endDate: null });

    expect(autoClosedPeriod(aHistory('2026-05-20', [open, older]))).toBe(open);
  });

  it('is not asked about a period from before the last six cycles', () => {
    const later = periodsUpTo('2026-12-01', Array(6).fill(28));

    expect(autoClosedPeriod(aHistory('2026-12-10', [open, ...later]))).toBeUndefined();
  });
});

describe('overlaps', () => {
  const existing = aPeriod('2026-05-10', { endDate: '2026-05-14' });

  it.each([
    ['shares its first day', '2026-05-06', '2026-05-10'],
    ['shares its last day', '2026-05-14', '2026-05-18'],
    ['lies inside it', '2026-05-11', '2026-05-12'],
    ['surrounds it', '2026-05-08', '2026-05-16'],
    ['is open, and reaches it on day 10', '2026-05-01', null],
  ])('finds one when a period %s', (_name, startDate, endDate) => {
    expect(findOverlap({ startDate, endDate }, [existing])).toBe(existing);
  });

  it.each([
    ['ends the day before', '2026-05-05', '2026-05-09'],
    ['starts the day after', '2026-05-15', null],
    ['is open, and would reach it on day 11', '2026-04-30', null],
  ])('finds none when a period %s', (_name, startDate, endDate) => {
    expect(findOverlap({ startDate, endDate }, [existing])).toBeUndefined();
  });
});
