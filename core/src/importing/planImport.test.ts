import { aLog, aMessage, aPeriod } from '../../../dev/testing/factories';
import { LIMITS } from '../limits';
import { planImport } from './planImport';

const TODAY = '2026-05-20';
const DAY = '2026-04-10';

const plan = (found, { periods = [], logs = [], messages = [] } = {}) =>
  planImport(
    { periods: [], logs: [], messages: [], skipped: [], ...found },
    { periods, logOn: day => logs.find(log => log.date === day), messages },
    { today: TODAY },
  );

describe('periods', () => {
  const logged = aPeriod(DAY);
  const fromHealth = aPeriod(DAY, { source: 'health' });
  const planPeriod = (found, existing) => plan({ periods: [found] }, { periods: [existing] });

  it('adds one without its old id, which may belong to a deleted period', () => {
    const { periods } = planPeriod(aPeriod('2026-03-10', { cycleLeftOut: true }), logged);

    expect(periods).toStrictEqual([
      { startDate: '2026-03-10', endDate: '2026-03-14', source: 'manual', cycleLeftOut: true },
    ]);
  });

  it('skips one that overlaps a period logged here', () => {
    expect(planPeriod(aPeriod('2026-04-08'), logged)).toMatchObject({
      periods: [],
      skipped: [{ reason: 'overlap', where: { day: '2026-04-08' } }],
    });
  });

  it('skips one in the ten days that an open period holds', () => {
    expect(planPeriod(aPeriod('2026-04-19'), { ...logged, endDate: null }).periods).toEqual([]);
  });

  it.each([
    ['has the same dates', aPeriod(DAY), logged],
    ['the user has moved since the export', aPeriod('2026-04-01', { id: logged.id }), logged],
    [
      'ends today and is open here',
      aPeriod('2026-05-16'),
      aPeriod('2026-05-16', { endDate: null }),
    ],
  ])('counts one that %s as already there', (_name, found, existing) => {
    expect(planPeriod(found, existing)).toMatchObject({
      periods: [],
      alreadyThere: { periods: 1 },
      skipped: [],
    });
  });

  it('lets a manual one replace one from Health', () => {
    expect(planPeriod(logged, fromHealth)).toMatchObject({
      periods: [{ startDate: DAY, source: 'manual' }],
      replacedPeriods: [fromHealth],
    });
  });

  it('restores one from Health as it was', () => {
    expect(plan({ periods: [fromHealth] }).periods).toEqual([fromHealth]);
  });

  it.each([logged, fromHealth])('lets one from Health replace no $source period', existing => {
    expect(planPeriod(aPeriod('2026-04-08', { source: 'health' }), existing)).toMatchObject({
      periods: [],
      replacedPeriods: [],
    });
  });
});

describe('logs', () => {
  const planLog = (found, logged) =>
    plan({ logs: [aLog(DAY, found)] }, { logs: [aLog(DAY, logged)] });

  it('adds a new day as it is', () => {
    const logs = [aLog(DAY, { flow: 'light', source: 'voice' })];

    expect(plan({ logs }).logs).toEqual(logs);
  });

  it('adds missing entries to the day’s own log', () => {
    const { logs } = planLog(
      { symptomIds: ['acne'], stress: 1 },
      { id: 'mine', source: 'chat', symptomIds: ['sad'] },
    );

    expect(logs).toMatchObject([
      { id: 'mine', source: 'chat', symptomIds: ['sad', 'acne'], stress: 1 },
    ]);
  });

  it('counts a day with nothing new as already there', () => {
    expect(planLog({ flow: 'light' }, { flow: 'light', travel: true })).toMatchObject({
      logs: [],
      alreadyThere: { logs: 1 },
      skipped: [],
    });
  });

  it('says when the day’s own value wins', () => {
    expect(planLog({ flow: 'heavy' }, { flow: 'light' })).toMatchObject({
      logs: [],
      skipped: [{ reason: 'alreadyLogged', where: { day: DAY }, value: 'flow' }],
    });
  });

  it('says when a note does not fit beside the day’s own', () => {
    expect(planLog({ note: 'Swim' }, { note: 'a'.repeat(LIMITS.noteLength) })).toMatchObject({
      logs: [],
      skipped: [{ reason: 'overLimit', value: 'note' }],
    });
  });
});

it('adds only the messages that are not there', () => {
  const [known, unknown] = [aMessage('Hello'), aMessage('When is my next period?')];

  expect(plan({ messages: [known, unknown] }, { messages: [known] })).toMatchObject({
    messages: [unknown],
    alreadyThere: { messages: 1 },
  });
});

it('knows a message under another id, with its time spelled another way', () => {
  const found = aMessage('Hello', { createdAt: '2026-01-01T10:00:00+01:00' });
  const restored = aMessage('Hello', { createdAt: '2026-01-01T09:00:00.000Z' });

  expect(plan({ messages: [found] }, { messages: [restored] }).messages).toEqual([]);
});

it.each([{ role: 'assistant' }, { createdAt: '2026-02-02T09:00:00.000Z' }])(
  'adds a message with known words but %j',
  changes => {
    const messages = [aMessage('Hello', changes)];

    expect(plan({ messages }, { messages: [aMessage('Hello')] }).messages).toEqual(messages);
  },
);

it('passes on what could not be read', () => {
  const skipped = [{ reason: 'badDate', where: { row: 2 }, value: 'soon', count: 1 }];

  expect(plan({ skipped }).skipped).toEqual(skipped);
});
