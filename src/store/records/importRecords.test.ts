import { allLogs } from '..';
import { sampleHistory, steadyHabits } from '../../../dev/logins/sampleHistory';
import { idle } from '../../../dev/simulation/headlessPhone';
import { signedInPhone, TODAY } from '../../../dev/simulation/signedInPhone';
import { aLog, aMessage, aPeriod } from '../../../dev/testing/factories';

const tenYears = sampleHistory(TODAY, steadyHabits(130));
const april = aPeriod('2026-04-01');

async function importTo(phone, records, onProgress = () => {}) {
  await phone.account().importRecords({ periods: [], logs: [], ...records }, onProgress);
  await idle();
}

test('ten years are uploaded in a few batches', async () => {
  const { phone, backend, onServer } = await signedInPhone();

  await importTo(phone, tenYears);

  expect(onServer()).toMatchObject(tenYears);
  expect(backend.requests.filter(({ method }) => method !== 'GET').length).toBeLessThan(20);
});

test('ten years imported offline are there after a restart', async () => {
  const { phone } = await signedInPhone();
  await phone.setOnline(false);

  await importTo(phone, tenYears);
  await phone.restart();

  expect(allLogs(phone.records())).toEqual(tenYears.logs);
});

test('progress is reported in steps, up to 1', async () => {
  const { phone } = await signedInPhone();
  const shares = [];

  await importTo(phone, { logs: tenYears.logs.slice(0, 500) }, share => shares.push(share));

  expect(shares).toEqual([0.4, 0.8, 1]);
});

test('entries added to a logged day show before they are sent', async () => {
  const logged = aLog(TODAY, { symptomIds: ['cramps'] });
  const merged = { ...logged, symptomIds: ['cramps', 'tired'] };
  const { phone } = await signedInPhone({ logs: [logged] });
  await phone.setOnline(false);

  await importTo(phone, { logs: [merged] });

  expect(allLogs(phone.records())).toEqual([merged]);
});

test('Health periods are restored on the phone only', async () => {
  const { phone, backend } = await signedInPhone();
  const periods = [{ ...april, source: 'health' }];

  await importTo(phone, { periods });

  expect(phone.records().periods).toEqual(periods);
  expect(backend.requests).toEqual([]);
});

test('messages keep their time', async () => {
  const recent = aMessage('Recent');
  const old = aMessage('Old', { createdAt: '2024-01-01T09:00:00.000Z' });
  const { phone, onServer } = await signedInPhone({ messages: [recent] });

  await importTo(phone, { messages: [old] });

  expect(phone.records().messages).toEqual([old, recent]);
  expect(onServer().messages).toEqual([old, recent]);
});

test('a period that was deleted since the export comes back', async () => {
  const { phone, onServer } = await signedInPhone({ periods: [april] });
  phone.account().deletePeriod(april.id);

  await importTo(phone, { periods: [april] });

  expect(onServer().periods).toMatchObject([{ startDate: april.startDate }]);
  expect(phone.records().periods).toEqual(onServer().periods);
});

test("a period that overlaps another phone's is taken back, with a notice", async () => {
  const { phone, anotherPhone } = await signedInPhone();
  const imported = aPeriod('2026-04-03');
  (await anotherPhone()).account().savePeriod(april);
  await idle();

  await importTo(phone, { periods: [imported] });

  expect(phone.records().periods).toEqual([april]);
  expect(phone.sync().notices).toMatchObject([{ kind: 'periodsTakenBack', periods: [imported] }]);
});
