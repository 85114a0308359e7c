import { aLog, anOverview, periodsUpTo } from '../../../dev/testing/factories';
import { buildChatContext, chatContextSchema, unconfirmedHealthPeriods } from './context';

const TODAY = '2026-05-20';
const periods = periodsUpTo('2026-05-01', Array(7).fill(28));
const log = aLog(TODAY, { symptomIds: ['cramps'], note: 'Saw Dr Okafor' });

const contextOf = parts => buildChatContext(anOverview(TODAY, { periods, logs: [log], ...parts }));

const fromHealth = (all, index) => all.with(index, { ...all.at(index), source: 'health' });

it('tells the phase, cycle day, age band, patterns and recent logs', () => {
  expect(contextOf()).toMatchObject({
    ageBand: '20-39',
    withheld: false,
    estimate: { phase: 'luteal', cycleDay: 20 },
    counts: { cycleCount: 6 },
    recentLogs: [{ date: TODAY, symptomIds: ['cramps'] }],
  });
});

it.each([
  ['a note', log.note],
  ['a log’s id', log.id],
  ['a period’s id', periods.at(-2).id],
  ['the user’s id', 'user-17'],
  ['the year of birth', '1998'],
  ['the region', 'NZ'],
])('does not hold %s', (_name, text) => {
  const context = contextOf({ profile: { uid: 'user-17', birthYear: 1998, region: 'NZ' } });

  expect(JSON.stringify(context)).not.toContain(text);
});

it('leaves out a day that holds only a note', () => {
  expect(contextOf({ logs: [aLog(TODAY, { note: 'Private' })] }).recentLogs).toEqual([]);
});

it('gives the reason for a pause in place of an estimate', () => {
  expect(contextOf({ profile: { pauseReason: 'pregnancy' } })).toMatchObject({
    pauseReason: 'pregnancy',
    estimate: null,
  });
});

describe('its schema', () => {
  const context = contextOf();

  it('accepts what the phone builds', () => {
    expect(chatContextSchema.parse(context)).toEqual(context);
  });

  it.each([
    ['at the top', { email: 'someone@example.com' }],
    ['in the estimate', { estimate: { ...context.estimate, uid: 'user-17' } }],
    ['in a cycle', { cycles: [{ ...context.cycles[0], id: 'period-1' }] }],
    ['in the counts', { counts: { ...context.counts, uid: 'user-17' } }],
    ['in a log', { recentLogs: [{ ...context.recentLogs[0], note: 'Private' }] }],
  ])('refuses an extra field %s', (_name, changes) => {
    const { error } = chatContextSchema.safeParse({ ...context, ...changes });

    expect(error.issues).toMatchObject([{ code: 'unrecognized_keys' }]);
  });
});

describe('with an unconfirmed period from Health', () => {
  it.each([
    ['is the latest', -1],
    ['lies between others', 4],
    ['starts the oldest cycle in use', 1],
  ])('withholds every cycle fact when it %s', (_name, index) => {
    expect(contextOf({ periods: fromHealth(periods, index) })).toMatchObject({
      withheld: true,
      estimate: null,
      cycles: [],
      counts: null,
    });
  });

  it('withholds them when it is the only period', () => {
    expect(contextOf({ periods: fromHealth(periods.slice(-1), 0) }).estimate).toBeNull();
  });

  it('withholds them when an outlier makes the estimate reach back to it', () => {
    const withOutlier = periodsUpTo('2026-05-01', [28, 28, 28, 90, 28, 28, 28]);

    expect(contextOf({ periods: fromHealth(withOutlier, 0) }).withheld).toBe(true);
  });

  it('withholds nothing when no number rests on it', () => {
    expect(contextOf({ periods: fromHealth(periods, 0) })).toEqual(contextOf());
  });

  it('still tells what the user logged', () => {
    expect(contextOf({ periods: fromHealth(periods, -1) }).recentLogs).toHaveLength(1);
  });

  it('asks to confirm only the periods that the numbers rest on', () => {
    const allFromHealth = periods.map(period => ({ ...period, source: 'health' }));

    const toConfirm = unconfirmedHealthPeriods(anOverview(TODAY, { periods: allFromHealth }));

    expect(toConfirm).toEqual(allFromHealth.slice(1));
  });
});
