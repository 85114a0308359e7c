import { HEALTH_OFF } from '@tidewren/core';
import { buildExport, logsBetween } from '..';
import { idle } from '../../../dev/simulation/headlessPhone';
import { editLog, signedInPhone } from '../../../dev/simulation/signedInPhone';
import { aLog, aMessage, aPeriod } from '../../../dev/testing/factories';

describe('logs', () => {
  test('saving the same day twice gives one log', async () => {
    const { phone, onServer } = await signedInPhone();

    await editLog(phone, { flow: 'light' });
    await editLog(phone, { flow: 'heavy' });

    expect(onServer().logs).toMatchObject([{ flow: 'heavy' }]);
  });

  test('saving with no change sends nothing', async () => {
    const { phone, backend } = await signedInPhone();

    await editLog(phone, {});

    expect(backend.requests).toEqual([]);
  });

  test('half an emoji does not keep a note from syncing', async () => {
    const { phone, onServer } = await signedInPhone();

    await editLog(phone, { note: 'Cut off \ud83d' });

    expect(onServer().logs).toMatchObject([{ note: 'Cut off ' }]);
  });

  test('logsBetween gives the days asked for, oldest first', async () => {
    const { phone } = await signedInPhone();
    for (const day of ['2026-05-02', '2026-05-01', '2026-04-29', '2026-05-03', '2026-04-30']) {
      await editLog(phone, { travel: true }, day);
    }

    const logs = logsBetween(phone.records(), '2026-04-30', '2026-05-02');

    expect(logs.map(log => log.date)).toEqual(['2026-04-30', '2026-05-01', '2026-05-02']);
  });

  test('a save and its sync leave all other records the same objects', async () => {
    const { phone } = await signedInPhone({
      logs: [aLog('2026-04-01')],
      periods: [aPeriod('2026-04-01')],
      messages: [aMessage('Hello')],
    });
    const before = phone.records();

    await editLog(phone, { flow: 'light' });

    expect(phone.records().profile).toBe(before.profile);
    expect(phone.records().periods).toBe(before.periods);
    expect(phone.records().messages).toBe(before.messages);
    expect(phone.records().logs['2026-04']).toBe(before.logs['2026-04']);
  });
});

describe('periods', () => {
  const april = aPeriod('2026-04-01');

  test('are kept oldest first', async () => {
    const { phone } = await signedInPhone({ periods: [april] });
    const march = aPeriod('2026-03-01');

    phone.account().savePeriod(march);

    expect(phone.records().periods).toEqual([march, april]);
  });

  test('one that overlaps is refused, and nothing is saved', async () => {
    const { phone } = await signedInPhone({ periods: [april] });

    const problem = phone.account().savePeriod(aPeriod('2026-04-05'));

    expect(problem).toEqual({ kind: 'overlap', other: april });
    expect(phone.records().periods).toEqual([april]);
    expect(phone.sync().unsentCount).toBe(0);
  });
});

describe('a period from Health', () => {
  const fromHealth = aPeriod('2026-04-01', { source: 'health' });
  const overlapping = aPeriod('2026-04-03');

  async function withHealthPeriod() {
    const setUp = await signedInPhone();
    setUp.phone.account().savePeriod(fromHealth);
    return setUp;
  }

  test('is kept across a restart', async () => {
    const { phone } = await withHealthPeriod();

    await phone.restart();

    expect(phone.records().periods).toEqual([fromHealth]);
  });

  test('is never sent, and nor is its deletion', async () => {
    const { phone, backend } = await withHealthPeriod();

    phone.account().deletePeriod(fromHealth.id);
    await idle();

    expect(phone.records().periods).toEqual([]);
    expect(backend.requests).toEqual([]);
  });

  test('is sent once the user confirms it', async () => {
    const { phone, onServer } = await withHealthPeriod();
    const confirmed = { ...fromHealth, source: 'manual' };

    phone.account().savePeriod(confirmed);
    await idle();

    expect(onServer().periods).toEqual([confirmed]);
    expect(phone.records().periods).toEqual([confirmed]);
  });

  test('cannot take the place of its confirmed self', async () => {
    const { phone } = await withHealthPeriod();
    phone.account().savePeriod({ ...fromHealth, source: 'manual' });

    expect(phone.account().savePeriod(fromHealth)).toMatchObject({ kind: 'overlap' });
  });

  test('is refused where the user has a period', async () => {
    const { phone } = await signedInPhone({ periods: [overlapping] });

    expect(phone.account().savePeriod(fromHealth)).toEqual({ kind: 'overlap', other: overlapping });
  });

  test("gives way to the user's own period", async () => {
    const { phone } = await withHealthPeriod();

    phone.account().savePeriod(overlapping);

    expect(phone.records().periods).toEqual([overlapping]);
  });

  test("gives way to another phone's period", async () => {
    const { phone, anotherPhone } = await withHealthPeriod();
    (await anotherPhone()).account().savePeriod(overlapping);
    await idle();

    await phone.returnToForeground();

    expect(phone.records().periods).toEqual([overlapping]);
  });
});

test('a changed message keeps its place', async () => {
  const { phone } = await signedInPhone();
  const proposal = aMessage('Log cramps?', { proposalState: 'pending' });
  [proposal, aMessage('Thanks')].forEach(phone.account().saveMessage);

  phone.account().saveMessage({ ...proposal, proposalState: 'confirmed' });

  expect(phone.records().messages).toMatchObject([
    { proposalState: 'confirmed' },
    { text: 'Thanks' },
  ]);
});

test('changing a message leaves those before and after it', async () => {
  const { phone } = await signedInPhone();
  ['First', 'Second', 'Third'].forEach(text => phone.account().saveMessage(aMessage(text)));

  phone.account().saveMessage({ ...phone.records().messages[1], text: 'Changed' });

  expect(phone.records().messages.map(({ text }) => text)).toEqual(['First', 'Changed', 'Third']);
});

describe('the export', () => {
  test("is the same as the server's", async () => {
    const { phone, onServer } = await signedInPhone({
      logs: [aLog('2026-05-01'), aLog('2026-04-01')],
      periods: [aPeriod('2026-04-01')],
      messages: [aMessage('Hello')],
    });

    expect(buildExport(phone.records(), { settings: HEALTH_OFF, samples: [] })).toEqual(onServer());
  });

  test('holds unsent writes and Health data', async () => {
    const { phone } = await signedInPhone();
    const settings = { ...HEALTH_OFF, lastHealthSyncAt: '2026-05-10T08:00:00Z' };
    const samples = [{ id: 'steps-1', type: 'steps', value: 9000 }];
    await phone.setOnline(false);
    await editLog(phone, { note: 'Unsent' });

    expect(buildExport(phone.records(), { settings, samples })).toMatchObject({
      profiles: [settings],
      logs: [{ note: 'Unsent' }],
      healthSamples: samples,
    });
  });
});
