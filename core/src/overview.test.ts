import { aLog, anOverview, aProfile, periodsUpTo } from '../../dev/testing/factories';
import { cycleOverview } from './overview';

const TODAY = '2026-05-20';
const lengthsOf = cycles => cycles.map(cycle => cycle.length);

it('has no estimate and no patterns for a new user', () => {
  expect(anOverview(TODAY)).toMatchObject({ estimate: null, cycles: [], counts: null });
});

it('estimates from the profile’s cycle length until a cycle is complete', () => {
  const periods = periodsUpTo('2026-05-01', []);

  const { estimate } = anOverview(TODAY, { periods, profile: { defaultCycleLength: 35 } });

  expect(estimate.nextPeriodStart).toBe('2026-06-05');
});

it('keeps real lengths apart from those that estimates use', () => {
  const overview = anOverview(TODAY, { periods: periodsUpTo('2026-05-01', [28, 75, 30]) });

  expect(lengthsOf(overview.cycles)).toEqual([28, 75, 30]);
  expect(lengthsOf(overview.cyclesInUse)).toEqual([28, 30]);
});

describe('while estimates are paused', () => {
  const paused = anOverview(TODAY, {
    periods: periodsUpTo('2026-04-01', [28, 28]),
    logs: [aLog(TODAY, { symptomIds: ['nausea'] })],
    profile: { pauseReason: 'pregnancy' },
  });

  it('has no estimate, so nothing is late', () => {
    expect(paused.estimate).toBeNull();
  });

  it('still has the cycles and logs', () => {
    expect(paused.cycles).toHaveLength(2);
    expect(paused.recentLogs).toHaveLength(1);
  });
});

it('takes today and the 13 days before it as recent', () => {
  const logs = ['2026-05-06', '2026-05-07', TODAY, '2026-05-21'].map(day =>
    aLog(day, { note: 'x' }),
  );

  expect(anOverview(TODAY, { logs }).recentLogs.map(log => log.date)).toEqual([
    '2026-05-07',
    TODAY,
  ]);
});

it('leaves out a log whose entries were all removed', () => {
  expect(anOverview(TODAY, { logs: [aLog(TODAY)] }).recentLogs).toEqual([]);
});

it('reads only the logs of the cycles in use and of the last two weeks', () => {
  const logsBetween = jest.fn(() => []);
  const periods = periodsUpTo('2021-03-01', [28, 28]);

  cycleOverview({ profile: aProfile(), periods, logsBetween, today: TODAY });

  expect(logsBetween.mock.calls).toEqual([
    ['2021-01-04', '2021-01-31'],
    ['2021-02-01', '2021-02-28'],
    ['2026-05-07', TODAY],
  ]);
});
