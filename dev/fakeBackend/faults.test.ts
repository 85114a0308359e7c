import { withToken } from '../testing/apiCalls';
import { aLog } from '../testing/factories';
import { createFakeBackend } from '.';

function setUp() {
  const backend = createFakeBackend();
  const { email, token } = backend.seedAccount();
  const http = withToken(backend.http, token);
  const log = aLog('2026-03-01');
  return {
    http,
    faults: backend.faults,
    saveLog: () => http.put(`/logs/${log.id}`, log),
    storedLogs: () => backend.stored(email).logs,
  };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['unreachable', { code: 'ERR_NETWORK' }],
  ['timeout', { code: 'ECONNABORTED' }],
  ['serverError', { response: { status: 500, data: { code: 'internal' } } }],
  ['unauthorized', { response: { status: 401, data: { code: 'unauthorized' } } }],
])('the %s fault fails a write and stores nothing', async (failure, error) => {
  const { faults, saveLog, storedLogs } = setUp();
  faults.failure = failure;

  await expect(saveLog()).rejects.toMatchObject(error);
  expect(storedLogs()).toEqual([]);
});

test('a write whose reply is lost is stored', async () => {
  const { faults, saveLog, storedLogs } = setUp();
  faults.failure = 'lostReply';

  await expect(saveLog()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(storedLogs()).toHaveLength(1);
});

test('a fault spares the requests that it does not apply to', async () => {
  const { faults, http } = setUp();
  faults.failure = 'serverError';
  faults.appliesTo = request => request.method === 'PUT';

  expect((await http.get('/sync')).status).toBe(200);
});

test('a delay holds a request back', async () => {
  jest.useFakeTimers();
  const { faults, saveLog, storedLogs } = setUp();
  faults.delayMs = 500;

  const saving = saveLog();
  await jest.advanceTimersByTimeAsync(499);
  expect(storedLogs()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect((await saving).status).toBe(200);
});

test("a delay past the request's timeout ends in that timeout", async () => {
  const { faults, http } = setUp();
  faults.delayMs = 60_000;

  await expect(http.get('/sync', { timeout: 1 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
});
