import { HEALTH_OFF } from '@tidewren/core';
import { postBatch, pull, putLog, putMessage, putPeriod } from '../testing/apiCalls';
import { refusal, withOneKey } from '../testing/apiCalls';
import { aLog, aMessage, anEmail, aPeriod, aProfileRequest } from '../testing/factories';
import { onBothBackends } from './backends';

const aged = (age, region) =>
  aProfileRequest({ birthYear: new Date().getFullYear() - age, region });

onBothBackends(({ signIn, signUp }) => {
  describe('the profile', () => {
    test('starts with estimates on and the fertile window shown', async () => {
      const { data } = await (await signIn()).put('/profile', aProfileRequest());

      expect(data).toEqual({
        ...aProfileRequest(),
        uid: expect.any(String),
        createdAt: expect.any(String),
        pauseReason: null,
        hideFertileWindow: false,
      });
    });

    test('changes only in the settings that a PATCH names', async () => {
      const http = await signUp();
      const { profile } = await pull(http);

      const { data } = await http.patch('/profile', { defaultCycleLength: 31, birthYear: 2020 });

      expect(data).toEqual({ ...profile, defaultCycleLength: 31 });
    });

    test('keeps its id, pause and hidden fertile window when it is PUT again', async () => {
      const http = await signUp();
      const choices = { pauseReason: 'pregnancy', hideFertileWindow: true };
      const { data: before } = await http.patch('/profile', choices);

      const { data } = await http.put('/profile', aProfileRequest({ region: 'CA' }));

      expect(data).toEqual({ ...before, region: 'CA' });
    });

    test('keeps a later change when an earlier PATCH is retried', async () => {
      const http = await signUp();
      await withOneKey(http).patch('/profile', { defaultCycleLength: 30 });
      await http.patch('/profile', { defaultCycleLength: 33 });

      const { data } = await withOneKey(http).patch('/profile', { defaultCycleLength: 30 });

      expect(data.defaultCycleLength).toBe(33);
    });

    test.each([
      ['a log', http => putLog(http, aLog('2026-03-01'))],
      ['a period', http => putPeriod(http, aPeriod('2026-03-01'))],
      ['a message', http => putMessage(http, aMessage('Hello'))],
      ['an import', http => postBatch(http, { logs: [aLog('2026-03-01')] })],
      ['a setting', http => http.patch('/profile', { hideFertileWindow: true })],
    ])('must exist before %s is saved', async (_kind, save) => {
      expect(await save(await signIn())).toMatchObject(refusal(403, 'profile_required'));
    });
  });

  describe('the age rule', () => {
    test.each([
      [13, 'US', 200],
      [11, 'US', 403],
      [16, 'DE', 200],
      [14, 'DE', 403],
    ])('answers age %i in %s with %i', async (age, region, status) => {
      expect((await (await signIn()).put('/profile', aged(age, region))).status).toBe(status);
    });

    test('signs an under-age user out', async () => {
      const http = await signIn();

      expect(await http.put('/profile', aged(14, 'DE'))).toMatchObject(refusal(403, 'under_age'));
      expect(await http.get('/sync')).toMatchObject(refusal(401, 'unauthorized'));
    });

    test('leaves an existing account as it was', async () => {
      const http = await signUp();
      await putLog(http, aLog('2026-03-01'));
      const before = await pull(http);

      expect(await http.put('/profile', aged(10, 'US'))).toMatchObject(refusal(403, 'under_age'));
      expect(await pull(http)).toEqual(before);
    });
  });

  describe('the export', () => {
    test('holds every record, oldest first', async () => {
      const http = await signUp();
      const periods = [aPeriod('2026-02-01'), aPeriod('2026-03-01')];
      const logs = [aLog('2026-03-01'), aLog('2026-03-02')];
      const messages = [
        aMessage('One'),
        aMessage('Two', { createdAt: '2026-01-01T08:00:00-05:00' }),
      ];
      await postBatch(http, { periods: periods.toReversed(), logs: logs.toReversed() });
      await putMessage(http, messages[1]);
      await putMessage(http, messages[0]);

      expect((await http.get('/export')).data).toEqual({
        schemaVersion: 1,
        profiles: [{ ...(await pull(http)).profile, ...HEALTH_OFF }],
        periods,
        logs,
        messages,
        healthSamples: [],
      });
    });

    test('leaves out what was deleted', async () => {
      const http = await signUp();
      const period = aPeriod('2026-03-01');
      await putPeriod(http, period);
      await http.delete(`/periods/${period.id}`);
      await putMessage(http, aMessage('Hello'));
      await http.delete('/messages');

      expect((await http.get('/export')).data).toMatchObject({ periods: [], messages: [] });
    });
  });

  describe('deleting the account', () => {
    test('leaves nothing to find on signing in again', async () => {
      const email = anEmail();
      const http = await signUp(email);
      await putLog(http, aLog('2026-03-01'));

      expect((await http.delete('/account')).status).toBe(204);
      expect(await pull(await signIn(email))).toMatchObject({ profile: null, logs: [] });
    });

    test('is confirmed with a 410 when it is retried', async () => {
      const http = await signUp();
      await http.delete('/account');

      expect(await http.delete('/account')).toMatchObject(refusal(410, 'account_erased'));
    });

    test("keeps a second phone's queue out of a new account at the same address", async () => {
      const email = anEmail();
      const [phone, tablet] = [await signUp(email), await signIn(email)];
      await phone.delete('/account');
      const fresh = await signUp(email);

      expect(await putLog(tablet, aLog('2026-03-01'))).toMatchObject(
        refusal(410, 'account_erased'),
      );
      expect((await pull(fresh)).logs).toEqual([]);
    });
  });
});
