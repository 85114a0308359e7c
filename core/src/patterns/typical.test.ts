import { aLog, anOverview, periodsUpTo } from '../../../dev/testing/factories';
import { addDays, daysFromTo } from '../days';
import { typicalBeforePeriod, typicalSymptoms } from './typical';

const TODAY = '2026-05-01';
const NONE = { menstrual: [], follicular: [], ovulatory: [], luteal: [] };

const periodsOf = cycleCount => periodsUpTo(TODAY, Array(cycleCount).fill(28));

/** A log on each of these days of the cycle that the period starts. */
const logsIn = (period, cycleDays, ...symptomIds) =>
  cycleDays.map(day => aLog(addDays(period.startDate, day - 1), { symptomIds }));

describe('symptoms typical of a phase', () => {
  const periods = periodsOf(2);
  const [first, second, current] = periods;
  const typicalOf = logs => typicalSymptoms({ periods, logs, today: TODAY });

  it('include one logged on exactly 40% of its days', () => {
    const logs = [...logsIn(first, [1, 2], 'cramps'), ...logsIn(second, [1, 2], 'cramps')];

    expect(typicalOf(logs)).toEqual({ ...NONE, menstrual: ['cramps'] });
  });

  it('leave out one a day short of that, though it is in every log', () => {
    const logs = [...logsIn(first, [1, 2], 'cramps'), ...logsIn(second, [1], 'cramps')];

    expect(typicalOf(logs)).toEqual(NONE);
  });

  it('come most frequent first', () => {
    const logs = [...logsIn(first, [14, 15, 16], 'happy', 'acne'), ...logsIn(second, [15], 'acne')];

    expect(typicalOf(logs).ovulatory).toEqual(['acne', 'happy']);
  });

  it('never include sex or a test result', () => {
    const logs = logsIn(first, [14, 15, 16], 'sex_protected', 'pregnancy_test_negative');

    expect(typicalOf(logs)).toEqual(NONE);
  });

  it('count a symptom once a day', () => {
    expect(typicalOf(logsIn(first, [1, 2], 'cramps', 'cramps'))).toEqual(NONE);
  });

  it('need two complete cycles', () => {
    const logs = [second, current].flatMap(period => logsIn(period, [1, 2, 3, 4, 5], 'cramps'));

    expect(typicalSymptoms({ periods: [second, current], logs, today: '2026-05-20' })).toEqual(
      NONE,
    );
  });

  it('rest on the last six cycles alone', () => {
    const seven = periodsOf(7);
    const logs = seven.slice(0, 3).flatMap(period => logsIn(period, [1, 2, 3, 4, 5], 'cramps'));

    expect(typicalSymptoms({ periods: seven, logs, today: TODAY })).toEqual(NONE);
  });

  it('do not rest on a cycle that the user left out', () => {
    const [unusual, ...rest] = periodsOf(2);
    const logs = logsIn(unusual, [1, 2, 3, 4, 5], 'cramps');
    const leftOut = [{ ...unusual, cycleLeftOut: true }, ...rest];

    expect(typicalSymptoms({ periods: leftOut, logs, today: TODAY })).toEqual(NONE);
  });
});

describe('symptoms before a period', () => {
  const periods = periodsOf(6);
  const headachesIn = (cycleCount, cycleDays) =>
    periods.slice(0, cycleCount).flatMap(period => logsIn(period, cycleDays, 'headache'));
  const patternsOf = logs => typicalBeforePeriod(anOverview(TODAY, { periods, logs }).counts);

  it('include three days of headache that the 40% rule misses', () => {
    const logs = headachesIn(5, [26, 27, 28]);

    expect(typicalSymptoms({ periods, logs, today: TODAY })).toEqual(NONE);
    expect(patternsOf(logs)).toMatchObject([{ id: 'headache', periodsPreceded: 5 }]);
  });

  it('reach five days back, and not six', () => {
    expect(patternsOf(headachesIn(6, [24]))).toHaveLength(1);
    expect(patternsOf(headachesIn(6, [23]))).toEqual([]);
  });

  it('need four periods of six', () => {
    expect(patternsOf(headachesIn(4, [28]))).toHaveLength(1);
    expect(patternsOf(headachesIn(3, [28]))).toEqual([]);
  });

  it('leave out a symptom that is logged all month', () => {
    const logs = daysFromTo(periods[0].startDate, TODAY).map(day =>
      aLog(day, { symptomIds: ['tired'] }),
    );

    expect(patternsOf(logs)).toEqual([]);
  });
});
