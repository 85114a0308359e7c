import axios from 'axios';
import { createApi } from '.';
import { createFakeBackend } from '../../dev/fakeBackend';
import { aLog, aPeriod } from '../../dev/testing/factories';

/** An API whose every request gets this reply. */
function answeredWith(status, data, headers = {}) {
  const adapter = jest.fn(async config => ({ status, data, headers, config }));
  const onEnd = jest.fn();
  return { api: createApi(axios.create({ adapter }), { token: 'secret', onEnd }), adapter, onEnd };
}

const PORTAL_PAGE = '<html>Sign in to this Wi-Fi</html>';
const UNREACHABLE = { name: 'ApiError', code: 'unreachable' };

test('a call carries the token as a bearer header', async () => {
  const { api, adapter } = answeredWith(200, { voice: true });

  await api.assistant.capabilities();

  expect(adapter.mock.calls[0][0].headers.Authorization).toBe('Bearer secret');
});

test('chat and transcription wait 30 seconds', async () => {
  const { api, adapter } = answeredWith(200, { text: 'Hello', proposedLogs: [] });

  await api.assistant.chat({ message: 'Hi', today: '2026-05-10' });
  await api.assistant.transcribe(new FormData());

  expect(adapter.mock.calls.map(([config]) => config.timeout)).toEqual([30_000, 30_000]);
});

test('a refusal has the code, message and wait that the server gave', async () => {
  const reply = { code: 'rate_limited', message: 'Slow down.' };
  const { api } = answeredWith(429, reply, { 'retry-after': '42' });

  await expect(api.records.changesSince(0)).rejects.toMatchObject({
    ...reply,
    retryAfterSeconds: 42,
  });
});

test.each(['unreachable', 'timeout'])(
  'a request that ends in "%s" is unreachable',
  async failure => {
    const backend = createFakeBackend();
    backend.faults.failure = failure;

    await expect(createApi(backend.http).records.changesSince(0)).rejects.toMatchObject(
      UNREACHABLE,
    );
  },
);

test.each([
  ['a saved log', api => api.records.putLog(aLog('2026-05-10'), 'key')],
  ['a saved period', api => api.records.putPeriod(aPeriod('2026-05-01'), 'key')],
  ['a pull', api => api.records.changesSince(0)],
  ['an erased account', api => api.account.erase()],
])("a captive portal's page is not taken for %s", async (_, call) => {
  const { api } = answeredWith(200, PORTAL_PAGE);

  await expect(call(api)).rejects.toMatchObject(UNREACHABLE);
});

test.each([
  [401, PORTAL_PAGE],
  [410, PORTAL_PAGE],
  [401, { code: 'proxy_login', message: 'Log in.' }],
  [200, { code: 'account_erased', message: 'Gone.' }],
])("someone else's %i reply does not end the session", async (status, body) => {
  const { api, onEnd } = answeredWith(status, body);

  await expect(api.records.changesSince(0)).rejects.toMatchObject(UNREACHABLE);
  expect(onEnd).not.toHaveBeenCalled();
});

test.each([
  [401, 'unauthorized', 'expired'],
  [410, 'account_erased', 'erased'],
])("the server's own %i ends the session", async (status, code, end) => {
  const { api, onEnd } = answeredWith(status, { code, message: '' });

  await expect(api.assistant.capabilities()).rejects.toMatchObject({ code });
  expect(onEnd).toHaveBeenCalledWith(end);
});
