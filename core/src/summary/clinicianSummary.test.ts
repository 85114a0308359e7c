import { aLog, anOverview, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { TODAY } from '../../../dev/testing/today';
import { daysFromTo, isWithin } from '../days';
import { clinicianSummary } from './clinicianSummary';

/** From 4 January, 1 February and 1 March. */
const TWO_CYCLES = periodsUpTo('2027-03-01', [28, 28]);

const summaryOf = ({ periods = TWO_CYCLES, logs = [], profile = {}, withNotes = false }) =>
  clinicianSummary({
    overview: anOverview(TODAY, { periods, logs, profile }),
    logsBetween: (first, last) => logs.filter(log => isWithin(log.date, first, last)),
    withNotes,
  });

it('has nothing to say with no periods', () => {
  expect(summaryOf({ periods: [] })).toBeNull();
});

describe('cycles', () => {
  it('are the last six at their real lengths, and then the running one', () => {
    const periods = periodsUpTo('2027-03-01', [33, 27, 28, 200, 12, 29, 30]);
    const lengths = summaryOf({ periods }).cycles.map(cycle => cycle.length);
    expect(lengths).toEqual([27, 28, 200, 12, 29, 30, 22]);
  });

  it('count in the spread even when left out of the estimates', () => {
    const periods = [aPeriod('2026-11-20', { cycleLeftOut: true }), ...TWO_CYCLES];
    expect(summaryOf({ periods }).figures).toMatchObject({ longest: 45, spread: 17 });
  });

  it('include the running one while estimates are paused', () => {
    const { cycles } = summaryOf({ profile: { pauseReason: 'pregnancy' } });
    expect(cycles.at(-1)).toMatchObject({ start: '2027-03-01', length: 22, isRunning: true });
  });
});

describe('bleeding', () => {
  it('is marked as a guess when the period was never ended', () => {
    const { cycles } = summaryOf({ periods: [aPeriod('2027-03-01', { endDate: null })] });
    expect(cycles).toMatchObject([{ bleedingDays: 5, bleedingEnd: 'guessed' }]);
  });

  it('runs to today while the period is open', () => {
    const { cycles } = summaryOf({ periods: [aPeriod('2027-03-20', { endDate: null })] });
    expect(cycles).toMatchObject([{ bleedingDays: 3, bleedingEnd: 'ongoing' }]);
  });

  it('has its heavy days counted', () => {
    const logs = [aLog('2027-01-04', { flow: 'heavy' }), aLog('2027-01-05', { flow: 'medium' })];
    expect(summaryOf({ logs }).cycles[0].heavyDays).toBe(1);
  });

  it('has no count of heavy days when no flow was logged', () => {
    expect(summaryOf({}).cycles[0].heavyDays).toBeNull();
  });

  it('is counted apart when it falls between periods', () => {
    const logs = [aLog('2027-02-01', { flow: 'heavy' }), aLog('2027-02-14', { flow: 'spotting' })];
    expect(summaryOf({ logs }).otherBleedingDays).toBe(1);
  });
});

describe('symptoms', () => {
  it('need two complete cycles', () => {
    expect(summaryOf({ periods: periodsUpTo('2027-03-01', [28]) }).symptoms).toBeNull();
  });

  it('are counted by phase even when every cycle is an outlier', () => {
    const periods = periodsUpTo('2027-03-01', [70, 80]);
    const logs = [aLog('2027-02-28', { symptomIds: ['headache'] })];
    expect(summaryOf({ periods, logs }).symptoms).toMatchObject([
      { id: 'headache', shares: { luteal: { days: 1, phaseDays: 24 } } },
    ]);
  });

  it.each(['sex_unprotected', 'pregnancy_test_positive', 'high_libido', 'happy'])(
    'never include %s',
    id => {
      expect(summaryOf({ logs: [aLog('2027-02-10', { symptomIds: [id] })] }).symptoms).toEqual([]);
    },
  );
});

describe('notes', () => {
  const logs = [aLog('2027-02-10', { note: 'Dizzy at lunch' })];

  it('are left out unless chosen', () => {
    expect(summaryOf({ logs }).notes).toEqual([]);
  });

  it('come with their dates when chosen', () => {
    expect(summaryOf({ logs, withNotes: true }).notes).toEqual([
      { date: '2027-02-10', note: 'Dizzy at lunch' },
    ]);
  });

  it('stop at the latest thirty', () => {
    const diary = daysFromTo('2027-02-01', TODAY).map(day => aLog(day, { note: 'Fine' }));
    const { notes } = summaryOf({ logs: diary, withNotes: true });
    expect(notes.map(note => note.date)).toEqual(daysFromTo('2027-02-21', TODAY));
  });
});
