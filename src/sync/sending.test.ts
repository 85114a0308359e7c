import { idle, MINUTE } from '../../dev/simulation/headlessPhone';
import { editLog, signedInPhone, TODAY } from '../../dev/simulation/signedInPhone';
import { aPeriod } from '../../dev/testing/factories';
import { logOn } from '../store';

const isPut = request => request.method === 'PUT';
const isLogWrite = request => request.path.startsWith('/logs/');

test('the status goes from offline through waiting to synced', async () => {
  const { phone } = await signedInPhone();
  await phone.setOnline(false);
  await editLog(phone, { flow: 'light' });
  expect(phone.sync()).toMatchObject({ status: 'offline', unsentCount: 1 });

  phone.network.setOnline(true);
  expect(phone.sync()).toMatchObject({ status: 'waiting', unsentCount: 1 });

  await idle();
  expect(phone.sync()).toMatchObject({ status: 'synced', unsentCount: 0 });
});

test('a phone that cannot reach the server does not call itself synced', async () => {
  const { phone, fail } = await signedInPhone();
  fail('unreachable');

  await phone.returnToForeground();

  expect(phone.sync().status).toBe('waiting');
});

test('an offline save survives the app being killed, and is sent on reconnect', async () => {
  const { phone, backend, onServer } = await signedInPhone();
  await phone.setOnline(false);
  await editLog(phone, { flow: 'light' });

  await phone.restart();
  expect(logOn(phone.records(), TODAY).flow).toBe('light');
  expect(backend.requests).toEqual([]);

  await phone.setOnline(true);
  expect(onServer().logs).toMatchObject([{ flow: 'light' }]);
});

test('writes keep their order across a restart', async () => {
  const { phone, backend } = await signedInPhone();
  const lengths = Array.from({ length: 12 }, (_, index) => 21 + index);
  await phone.setOnline(false);
  lengths.forEach(defaultCycleLength => phone.account().changeSettings({ defaultCycleLength }));

  await phone.restart();
  await phone.setOnline(true);

  expect(backend.requests.flatMap(({ body }) => body?.defaultCycleLength ?? [])).toEqual(lengths);
});

test('only one request is under way at a time', async () => {
  const { phone, backend } = await signedInPhone();
  backend.http.interceptors.response.use(() => new Promise(() => {}));

  await editLog(phone, { flow: 'light' });
  await editLog(phone, { flow: 'heavy' }, '2026-05-09');
  await phone.returnToForeground();

  expect(backend.requests).toHaveLength(1);
});

test('a write whose reply was lost is applied once', async () => {
  const { phone, anotherPhone, fail, onServer } = await signedInPhone();
  fail('lostReply');
  await editLog(phone, { flow: 'light' });
  fail(null);
  await editLog(await anotherPhone(), { flow: 'heavy' });

  await phone.restart();

  expect(onServer().logs).toMatchObject([{ flow: 'heavy' }]);
  expect(logOn(phone.records(), TODAY).flow).toBe('heavy');
});

describe('while the server fails every request', () => {
  async function afterFailedSave() {
    const setUp = await signedInPhone();
    setUp.fail('serverError');
    await editLog(setUp.phone, { flow: 'light' });
    return { ...setUp, tries: () => setUp.backend.requests.filter(isPut).length };
  }

  test('the write stays queued, and is not blamed', async () => {
    const { phone } = await afterFailedSave();

    for (let minute = 0; minute < 10; minute++) {
      await phone.pass(MINUTE);
    }

    expect(phone.sync()).toMatchObject({ status: 'waiting', unsentCount: 1, notices: [] });
  });

  test('the wait between tries grows', async () => {
    const { phone, tries } = await afterFailedSave();
    await phone.pass(1000);
    await phone.pass(2000);
    expect(tries()).toBe(3);

    await phone.pass(1999);

    expect(tries()).toBe(3);
  });

  test('another save does not cut the wait short', async () => {
    const { phone, tries } = await afterFailedSave();

    await editLog(phone, { flow: 'heavy' });

    expect(tries()).toBe(1);
  });

  test('returning to the foreground tries at once', async () => {
    const { phone, tries } = await afterFailedSave();

    await phone.returnToForeground();

    expect(tries()).toBe(2);
  });
});

test('after a 429, nothing is sent for as long as the server asked', async () => {
  const { phone, backend } = await signedInPhone();
  backend.http.interceptors.response.use(() => ({
    status: 429,
    headers: { 'retry-after': '30' },
    data: { code: 'rate_limited', message: 'Slow down.' },
  }));
  await editLog(phone, { flow: 'light' });

  await phone.pass(29_000);
  await phone.returnToForeground();
  expect(backend.requests).toHaveLength(1);

  await phone.pass(1000);
  expect(backend.requests).toHaveLength(2);
});

test('a period write waits behind a failing one', async () => {
  const { phone, fail, onServer } = await signedInPhone();
  const periods = [aPeriod('2026-04-01'), aPeriod('2026-05-01')];
  fail('serverError', request => request.path.endsWith(periods[0].id));
  periods.forEach(phone.account().savePeriod);

  await phone.pass(MINUTE);
  expect(onServer().periods).toEqual([]);

  fail(null);
  await phone.pass(MINUTE);
  expect(onServer().periods).toEqual(periods);
});

describe.each(['serverError', 'unreachable'])('one write that keeps failing with "%s"', failure => {
  async function withFailingLog() {
    const setUp = await signedInPhone();
    setUp.fail(failure, request => isLogWrite(request) && request.body.note === 'Stuck');
    await editLog(setUp.phone, { note: 'Stuck' });
    for (let retry = 0; retry < 4; retry++) {
      await setUp.phone.pass(MINUTE);
    }
    return setUp;
  }

  test('does not hold up other records', async () => {
    const { phone, onServer } = await withFailingLog();

    await editLog(phone, { flow: 'light' }, '2026-05-09');

    expect(onServer().logs).toMatchObject([{ date: '2026-05-09' }]);
  });

  test('gets a notice that lasts across a restart', async () => {
    const { phone } = await withFailingLog();
    await phone.setOnline(false);

    await phone.restart();

    expect(phone.sync().notices).toMatchObject([
      { kind: 'writeFailing', write: { log: { date: TODAY } } },
    ]);
  });

  test('loses its notice when a retry works', async () => {
    const { phone, fail } = await withFailingLog();
    fail(null);

    await phone.sync().retry();

    expect(phone.sync()).toMatchObject({ status: 'synced', notices: [] });
  });

  test("can be discarded, which keeps another phone's edit to that day", async () => {
    const { phone, anotherPhone } = await withFailingLog();
    await editLog(await anotherPhone(), { note: 'Theirs' });
    await phone.returnToForeground();

    phone.sync().discard(phone.sync().notices[0].id);

    expect(logOn(phone.records(), TODAY).note).toBe('Theirs');
    expect(phone.sync()).toMatchObject({ unsentCount: 0, notices: [] });
  });
});
