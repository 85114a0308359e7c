import { aHistory, aPeriod } from '../../../dev/testing/factories';
import { checkPeriod, joinBleedingDays, keepOpen, offerForFlow } from './periodEdits';
import { typicalPeriodFrom } from './periodEdits';

const TODAY = '2026-05-25';
const logged = aPeriod('2026-05-10', { endDate: '2026-05-14' });
const history = aHistory(TODAY, [logged]);

describe('checkPeriod', () => {
  it.each([
    ['startsInFuture', '2026-05-26', null],
    ['endsInFuture', '2026-05-24', '2026-05-26'],
    ['endsBeforeStart', '2026-05-20', '2026-05-19'],
  ])('refuses one that %s', (kind, startDate, endDate) => {
    expect(checkPeriod(aPeriod(startDate, { endDate }), history)).toEqual({ kind });
  });

  it('names the period to resume when a new one starts on the day that it ended', () => {
    expect(checkPeriod(aPeriod('2026-05-14', { endDate: null }), history)).toEqual({
      kind: 'overlap',
      other: logged,
    });
  });

  it('allows a period that starts and ends today', () => {
    expect(checkPeriod(aPeriod(TODAY, { endDate: TODAY }), history)).toBeNull();
  });

  it('lets a corrected period overlap its own old dates', () => {
    expect(checkPeriod({ ...logged, startDate: '2026-05-09' }, history)).toBeNull();
  });
});

describe('a period from its start alone', () => {
  it('gets the typical length once that has passed', () => {
    expect(typicalPeriodFrom('2026-05-20', history).endDate).toBe('2026-05-24');
  });

  it('stays open through its typical last day', () => {
    expect(typicalPeriodFrom('2026-05-21', history).endDate).toBeNull();
  });
});

describe('joining bleeding days', () => {
  it('makes one period of 13, 14 and 17 October', () => {
    expect(joinBleedingDays(['2026-10-13', '2026-10-14', '2026-10-17'])).toEqual([
      { startDate: '2026-10-13', endDate: '2026-10-17' },
    ]);
  });

  it('starts another period after three dry days', () => {
    expect(joinBleedingDays(['2026-10-14', '2026-10-18'])).toHaveLength(2);
  });

  it('takes the days in any order, and more than once', () => {
    expect(joinBleedingDays(['2026-11-01', '2026-10-31', '2026-11-01'])).toEqual([
      { startDate: '2026-10-31', endDate: '2026-11-01' },
    ]);
  });
});

describe('logging flow', () => {
  it.each(['spotting', null])('offers nothing for %p', flow => {
    expect(offerForFlow(TODAY, flow, history)).toBeNull();
  });

  it('offers nothing inside a period', () => {
    expect(offerForFlow('2026-05-14', 'heavy', history)).toBeNull();
  });

  it('offers an open period for light flow today', () => {
    expect(offerForFlow(TODAY, 'light', history)).toEqual({
      kind: 'start',
      dates: { startDate: TODAY, endDate: null },
    });
  });

  it('offers a period of the typical length for a day long past', () => {
    expect(offerForFlow('2026-04-10', 'medium', history).dates.endDate).toBe('2026-04-14');
  });

  it('offers one day where a typical period would run into the next', () => {
    expect(offerForFlow('2026-05-06', 'medium', history).dates.endDate).toBe('2026-05-06');
  });

  it('offers to extend a period after two dry days', () => {
    expect(offerForFlow('2026-05-17', 'light', history)).toEqual({
      kind: 'extend',
      period: { ...logged, endDate: '2026-05-17' },
    });
  });

  it('offers a new period after three dry days', () => {
    expect(offerForFlow('2026-05-18', 'light', history).kind).toBe('start');
  });

  it('offers to move a start back to flow just before it', () => {
    expect(offerForFlow('2026-05-07', 'light', history)).toEqual({
      kind: 'extend',
      period: { ...logged, startDate: '2026-05-07' },
    });
  });

  it('offers to extend an auto-closed period over a day that it still holds', () => {
    const forgotten = { ...logged, endDate: null };

    expect(offerForFlow('2026-05-19', 'light', aHistory(TODAY, [forgotten]))).toEqual({
      kind: 'extend',
      period: { ...logged, endDate: '2026-05-19' },
    });
  });
});

describe('keepOpen', () => {
  it('just takes the end away within the first ten days', () => {
    expect(keepOpen(logged, '2026-05-19')).toEqual({ ...logged, endDate: null });
  });

  it('records “still bleeding” from day 11', () => {
    expect(keepOpen(logged, '2026-05-20').stillBleedingOn).toBe('2026-05-20');
  });
});
