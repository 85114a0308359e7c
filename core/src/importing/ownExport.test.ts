import { aLog, aMessage, aPeriod, aProfile } from '../../../dev/testing/factories';
import { HEALTH_OFF } from '../records/healthSample';
import { readHistory } from './readHistory';

const EMPTY_EXPORT = { schemaVersion: 1, profiles: [], periods: [], logs: [], messages: [] };

const read = parts =>
  readHistory(JSON.stringify({ ...EMPTY_EXPORT, ...parts }), { today: '2026-05-20' });

it('gives back every kind of record as it was', () => {
  const records = {
    periods: [
      aPeriod('2026-03-01', { source: 'health' }),
      aPeriod('2026-04-01', { source: 'chat', cycleLeftOut: true }),
      aPeriod('2026-05-08', { endDate: null, stillBleedingOn: '2026-05-19' }),
    ],
    logs: [
      aLog('2026-04-20', { flow: 'heavy', source: 'voice', note: ' Two\r\nlines ' }),
      aLog('2026-04-21', { exercise: [{ type: 'Walk', minutes: 20 }], meals: ['Soup', 'Soup'] }),
    ],
    messages: [aMessage('Log this?', { proposedLog: { date: '2026-04-20', period: 'started' } })],
    healthSamples: [
      {
        id: 'sample-1',
        type: 'steps',
        start: '2026-04-20T00:00:00+02:00',
        end: '2026-04-21T00:00:00+02:00',
        value: 8200,
        unit: 'count',
      },
    ],
  };

  expect(read(records)).toEqual({ format: 'tidewren', ...records, settings: null, skipped: [] });
});

it('takes only the cycle settings from the profile', () => {
  const settings = {
    defaultCycleLength: 32,
    defaultPeriodLength: 6,
    pauseReason: 'afterBirth',
    hideFertileWindow: true,
  };

  expect(read({ profiles: [{ ...aProfile(settings), ...HEALTH_OFF }] }).settings).toEqual(settings);
});

it('reads an export that has no Health samples', () => {
  expect(read({})).toMatchObject({ healthSamples: [], skipped: [] });
});

it('keeps a note on a future day', () => {
  const logs = [aLog('2026-06-15', { note: 'Dentist' })];

  expect(read({ logs })).toMatchObject({ logs, skipped: [] });
});

it('skips the other entries of a future day', () => {
  expect(read({ logs: [aLog('2026-06-15', { note: 'Dentist', flow: 'light' })] })).toMatchObject({
    logs: [{ note: 'Dentist', flow: null }],
    skipped: [{ reason: 'future' }],
  });
});

it('names a damaged record and its field, and keeps the rest', () => {
  const good = aLog('2026-04-20', { stress: 1 });

  expect(read({ logs: [good, aLog('2026-04-21', { stress: 9 })] })).toMatchObject({
    logs: [good],
    skipped: [{ reason: 'invalidRecord', where: { path: 'logs[1]' }, value: 'logs.stress' }],
  });
});

it('keeps the user’s own period over an earlier one from Health', () => {
  const own = aPeriod('2026-04-03');

  expect(read({ periods: [aPeriod('2026-04-01', { source: 'health' }), own] }).periods).toEqual([
    own,
  ]);
});

it('says to update the app for a newer file', () => {
  expect(() => read({ schemaVersion: 2 })).toThrow('newer version of Tidewren. Update the app');
});
