import { aHistory, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { addDays } from '../days';
import { estimateCycle, predictedPeriods } from './estimate';

const START = '2026-05-01';

const estimateAfter = (lengths, today = START) =>
  estimateCycle(aHistory(today, periodsUpTo(START, lengths)));

const onCycleDay = cycleDay => estimateAfter([28], addDays(START, cycleDay - 1));

it('gives no estimate with no periods', () => {
  expect(estimateCycle(aHistory(START, []))).toBeNull();
});

describe('the next period', () => {
  it('is 29 days on after cycles of 28 and 30', () => {
    expect(estimateAfter([28, 30]).nextPeriodStart).toBe('2026-05-30');
  });

  it('counts a default cycle from the period’s start, not from its end', () => {
    expect(estimateAfter([])).toMatchObject({ nextPeriodStart: '2026-05-29', cyclesUsed: 0 });
  });

  it('is 26 May after a period that ran from 28 April into May', () => {
    const history = aHistory('2026-05-04', periodsUpTo('2026-04-28', [28, 28]));

    expect(estimateCycle(history).nextPeriodStart).toBe('2026-05-26');
  });

  it('ignores a period that starts after today, as on a phone further west', () => {
    expect(estimateAfter([30], '2026-04-30')).toMatchObject({ cycleDay: 30, cyclesUsed: 0 });
  });
});

describe('the cycle length', () => {
  it.each([
    ['rounds a half up', [28, 29], 29],
    ['uses only the last six cycles', [50, 28, 28, 28, 28, 28, 28], 28],
    ['drops cycles of 14 and 61 days', [14, 30, 61], 30],
    ['keeps cycles of 15 and 60 days', [15, 60], 38],
    ['drops outliers before taking the last six', [40, 28, 28, 90, 28, 28, 28], 30],
    ['is the default when every cycle is an outlier', [70, 80], 28],
    ['is stretched by a forgotten period', [28, 28, 28, 28, 28, 56], 33],
  ])('%s', (_name, lengths, cycleLength) => {
    expect(estimateAfter(lengths).cycleLength).toBe(cycleLength);
  });

  it('skips a cycle that the user left out', () => {
    const [first, unusual, ...rest] = periodsUpTo(START, [28, 45, 30]);
    const periods = [first, { ...unusual, cycleLeftOut: true }, ...rest];

    expect(estimateCycle(aHistory(START, periods))).toMatchObject({
      cycleLength: 29,
      cyclesUsed: 2,
    });
  });
});

it.each([
  [[], 28, 5],
  [[28], 28, 4],
  [[28, 30], 29, 4],
  [[20, 40], 30, 9],
  [[28, 28, 28], 28, 2],
  [[28, 28, 28, 28, 28, 28], 28, 2],
  [[25, 35, 28, 40, 26, 31], 31, 6],
])('cycles of %j give a likely range of %i ± %i days', (lengths, length, margin) => {
  expect(estimateAfter(lengths)).toMatchObject({
    likelyFrom: addDays(START, length - margin),
    likelyTo: addDays(START, length + margin),
  });
});

it.each([
  [[28, 30], 'low'],
  [[28, 30, 90], 'low'],
  [[28, 30, 29], 'medium'],
])('cycles of %j give %s confidence', (lengths, confidence) => {
  expect(estimateAfter(lengths).confidence).toBe(confidence);
});

it('puts ovulation 14 days before the next period, in a window from 5 before to 1 after', () => {
  expect(estimateAfter([28])).toMatchObject({
    fertileStart: '2026-05-10',
    ovulation: '2026-05-15',
    fertileEnd: '2026-05-16',
  });
});

describe('the phase', () => {
  it.each([
    [1, 'menstrual'],
    [5, 'menstrual'],
    [6, 'follicular'],
    [13, 'follicular'],
    [14, 'ovulatory'],
    [16, 'ovulatory'],
    [17, 'luteal'],
    [29, 'luteal'],
    [30, 'unknown'],
  ])('on day %i of a 28-day cycle is %s', (cycleDay, phase) => {
    expect(onCycleDay(cycleDay)).toMatchObject({ cycleDay, phase });
  });

  it('is follicular the day after a short period ended', () => {
    const history = aHistory('2026-05-03', [aPeriod(START, { endDate: '2026-05-02' })]);

    expect(estimateCycle(history).phase).toBe('follicular');
  });

  it('stays menstrual while a period is open, even on the day of estimated ovulation', () => {
    const history = aHistory('2026-05-08', [aPeriod(START, { endDate: null })]);

    expect(estimateCycle({ ...history, defaultCycleLength: 21 })).toMatchObject({
      ovulation: '2026-05-08',
      phase: 'menstrual',
    });
  });

  it('moves on once an open period has auto-closed', () => {
    const history = aHistory('2026-05-11', [aPeriod(START, { endDate: null })]);

    expect(estimateCycle(history)).toMatchObject({
      phase: 'follicular',
      periodState: 'autoClosed',
    });
  });
});

it.each([
  [28, 'upcoming', 0],
  [29, 'expectedToday', 0],
  [30, 'late', 1],
  [61, 'late', 32],
  [62, 'outOfDate', 33],
])('on day %i of a 28-day cycle the status is %s, and %i days late', (day, status, daysLate) => {
  expect(onCycleDay(day)).toMatchObject({ status, daysLate });
});

it('learns the period length from real ends, not from guessed ones', () => {
  const periods = [
    aPeriod('2026-03-01', { endDate: '2026-03-08' }),
    aPeriod('2026-04-01', { endDate: null }),
    aPeriod(START, { endDate: null }),
  ];

  expect(estimateCycle(aHistory(START, periods)).typicalPeriodLength).toBe(8);
});

describe('predicted periods', () => {
  it('follow one another by the cycle length', () => {
    expect(predictedPeriods(estimateAfter([30]), 2)).toEqual([
      { first: '2026-05-31', last: '2026-06-04' },
      { first: '2026-06-30', last: '2026-07-04' },
    ]);
  });

  it('are none while a period is late', () => {
    expect(predictedPeriods(onCycleDay(30), 3)).toEqual([]);
  });

  it('are none on 30 July when the last start was 2 February', () => {
    const history = aHistory('2026-07-30', [aPeriod('2026-01-05'), aPeriod('2026-02-02')]);

    const estimate = estimateCycle(history);

    expect(estimate.status).toBe('outOfDate');
    expect(predictedPeriods(estimate, 3)).toEqual([]);
  });
});
