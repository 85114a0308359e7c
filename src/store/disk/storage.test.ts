import { daysFromTo, daysOfMonth, LIMITS, NO_ENTRIES, SYMPTOM_IDS } from '@tidewren/core';
import { z } from 'zod';
import { allLogs, logOn } from '..';
import { sampleHistory, steadyHabits } from '../../../dev/logins/sampleHistory';
import { idle, MINUTE } from '../../../dev/simulation/headlessPhone';
import { editLog, signedInPhone, signIn, TODAY } from '../../../dev/simulation/signedInPhone';
import { aLog, aMessage } from '../../../dev/testing/factories';

async function restartWithDamage(phone, keyPart) {
  await idle();
  const key = [...phone.storage.rows.keys()].find(other => other.includes(keyPart));
  phone.storage.rows.set(key, '{"cut off');
  await phone.restart();
}

describe('a long history', () => {
  async function withLongQueue(seed) {
    const setUp = await signedInPhone(seed);
    await setUp.phone.setOnline(false);
    for (const day of daysFromTo('2010-01-01', '2012-12-31')) {
      setUp.phone.account().saveLog(day, { ...NO_ENTRIES, travel: true }, 'manual');
    }
    await idle();
    return setUp;
  }

  test('does not make a save store more: it is one small row', async () => {
    const { phone } = await withLongQueue(sampleHistory(TODAY, steadyHabits(130)));
    const setMany = jest.spyOn(phone.storage, 'setMany');

    await editLog(phone, { flow: 'light' });

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(1000);
  });

  test('with more rows than Android takes in one call is loaded and wiped', async () => {
    const { phone, accountKeys } = await withLongQueue();

    await phone.restart();
    expect(phone.sync().unsentCount).toBe(1096);

    await phone.session().signOut();
    expect(accountKeys()).toEqual([]);
  });

  test("of the largest records fits Android's rows", async () => {
    const text = length => '月'.repeat(length);
    const label = text(LIMITS.labelLength);
    const fullDay = {
      symptomIds: SYMPTOM_IDS,
      contraception: label,
      meals: Array(LIMITS.itemsPerDay).fill(label),
      exercise: Array(LIMITS.itemsPerDay).fill({ type: label, minutes: 1440 }),
      note: text(LIMITS.noteLength),
    };

    const { phone } = await signedInPhone({
      logs: daysOfMonth('2026-03').map(day => aLog(day, fullDay)),
      messages: Array.from({ length: 200 }, () => aMessage(text(LIMITS.replyLength))),
    });

    expect(phone.sync()).toMatchObject({ status: 'synced', notices: [] });
  });
});

describe('a full disk', () => {
  async function afterFailedSave() {
    const setUp = await signedInPhone();
    await setUp.phone.setOnline(false);
    setUp.phone.storage.setFull(true);
    await editLog(setUp.phone, { flow: 'light' });
    return setUp;
  }

  test('is reported', async () => {
    const { phone } = await afterFailedSave();

    expect(phone.sync().notices).toMatchObject([{ kind: 'diskFailing' }]);
  });

  test('is not reported again at each retry once the notice is dismissed', async () => {
    const { phone } = await afterFailedSave();

    phone.sync().dismiss(phone.sync().notices[0].id);
    await phone.pass(MINUTE);

    expect(phone.sync().notices).toEqual([]);
  });

  test('does not keep the edit from syncing', async () => {
    const { phone, onServer } = await afterFailedSave();

    await phone.setOnline(true);

    expect(onServer().logs).toMatchObject([{ flow: 'light' }]);
  });

  test('gets the edit once there is room, and the notice goes', async () => {
    const { phone } = await afterFailedSave();
    phone.storage.setFull(false);

    await phone.pass(MINUTE);
    await phone.restart();

    expect(logOn(phone.records(), TODAY).flow).toBe('light');
    expect(phone.sync().notices).toEqual([]);
  });
});

describe('an unreadable row', () => {
  test('of records is reported, and costs no other row', async () => {
    const logs = [aLog('2026-03-01'), aLog('2026-04-01')];
    const { phone } = await signedInPhone({ logs });
    await phone.setOnline(false);

    await restartWithDamage(phone, 'logs/2026-03');
    await phone.restart();

    expect(phone.sync()).toMatchObject({
      hasPulled: false,
      notices: [{ kind: 'unreadable', isOnServer: true }],
    });
    expect(allLogs(phone.records())).toEqual([logs[1]]);
  });

  test.each(['profile', 'periods/', 'logs/', 'progress'])(
    'of %s is downloaded again',
    async name => {
      const { phone } = await signedInPhone(sampleHistory(TODAY, steadyHabits(60)));
      phone.account().changeSettings({ defaultCycleLength: 30 });
      const before = phone.records();

      await restartWithDamage(phone, `records/${name}`);
      await phone.setOnline(false);
      await phone.restart();

      expect(phone.records()).toEqual(before);
    },
  );

  test('of the queue is reported and set aside, and the other writes are sent', async () => {
    const { phone, onServer } = await signedInPhone();
    await phone.setOnline(false);
    await editLog(phone, { flow: 'light' }, '2026-05-09');
    await editLog(phone, { flow: 'heavy' });

    await restartWithDamage(phone, 'queue/');
    await phone.setOnline(true);

    expect(phone.sync().notices).toMatchObject([{ kind: 'unreadable', isOnServer: false }]);
    expect([...phone.storage.rows.values()]).toContain('{"cut off');
    expect(onServer().logs).toMatchObject([{ date: TODAY }]);
  });

  test('of the session asks for a new sign-in, and loses no unsent write', async () => {
    const { phone, backend, email } = await signedInPhone();
    await phone.setOnline(false);
    await editLog(phone, { flow: 'light' });

    await restartWithDamage(phone, 'session');
    expect(phone.session().signedOutBecause).toBe('expired');

    await signIn(phone, backend, email);
    expect(phone.sync().unsentCount).toBe(1);
  });
});

test('a store in a newer format is refused and left as it is', async () => {
  const { phone } = await signedInPhone();
  phone.storage.rows.set('format/version', '2');
  const rows = new Map(phone.storage.rows);

  await phone.restart();

  expect(phone.session()).toMatchObject({ status: 'unreadable', unreadableBecause: 'newerFormat' });
  expect(phone.storage.rows).toEqual(rows);
  expect(await phone.keychain.readToken()).not.toBeNull();
});

test('a store that cannot be read is not taken for an empty one, and can be tried again', async () => {
  const { phone } = await signedInPhone();
  await phone.kill();
  phone.storage.setBroken(true);

  await phone.launch();
  expect(phone.session()).toMatchObject({ status: 'unreadable', unreadableBecause: 'readFailed' });

  phone.storage.setBroken(false);
  await phone.stores().start();
  expect(phone.session().status).toBe('signedIn');
});

describe('state that stays on the phone', () => {
  const schema = z.object({ isOn: z.boolean() });
  const switchOn = (phone, name) => stateOf(phone, name).setState({ isOn: true });
  const stateOf = (phone, name) => phone.account().persisted(name, schema, { isOn: false });

  test('is the same store for the same name', async () => {
    const { phone } = await signedInPhone();

    expect(stateOf(phone, 'lock')).toBe(stateOf(phone, 'lock'));
  });

  test('is there at once after a restart', async () => {
    const { phone } = await signedInPhone();
    switchOn(phone, 'lock');

    await phone.restart();

    expect(stateOf(phone, 'lock').getState()).toEqual({ isOn: true });
  });

  test('is listed by the start of its name', async () => {
    const { phone } = await signedInPhone();
    ['health/2026-05', 'lock', 'health/2026-04'].forEach(name => switchOn(phone, name));

    expect(phone.account().persistedNames('health/')).toEqual(['health/2026-04', 'health/2026-05']);
  });

  test('goes with the account', async () => {
    const { phone, backend, email } = await signedInPhone();
    switchOn(phone, 'lock');

    await phone.session().signOut();
    await signIn(phone, backend, email);

    expect(stateOf(phone, 'lock').getState()).toEqual({ isOn: false });
  });

  test("falls back to its schema's catch when unreadable, so a lock can fail closed", async () => {
    const { phone } = await signedInPhone();
    switchOn(phone, 'lock');

    await restartWithDamage(phone, 'state/lock');
    const lock = phone.account().persisted('lock', schema.catch({ isOn: true }), { isOn: false });

    expect(lock.getState()).toEqual({ isOn: true });
  });
});

test('the appearance outlasts a sign-out and a restart', async () => {
  const { phone } = await signedInPhone();
  phone.stores().preferences.setState({ appearance: 'dark' });

  await phone.session().signOut();
  await phone.restart();

  expect(phone.stores().preferences.getState()).toEqual({ appearance: 'dark' });
});
