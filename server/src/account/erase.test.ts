import { pull, putLog, putMessage, putPeriod } from '../../../dev/testing/apiCalls';
import { refusal, withOneKey, withToken } from '../../../dev/testing/apiCalls';
import { blockedConnection, emptyTables } from '../../../dev/testing/databaseTools';
import { everyRow, holdWrites } from '../../../dev/testing/databaseTools';
import { aLog, aMessage, anEmail, aPeriod, aProfileRequest } from '../../../dev/testing/factories';
import { startFakeApple } from '../../../dev/testing/fakeApple';
import { startTestServer } from '../../../dev/testing/testServer';
import { createAppleVerifier } from '../auth/appleVerifier';

let apple, server;
beforeAll(async () => {
  apple = await startFakeApple();
  server = await startTestServer({ apple: await createAppleVerifier(apple.key, apple.url) });
});
beforeEach(() => emptyTables(server.database));
afterAll(() => Promise.all([server.close(), apple.close()]));

const unlinkedNonce = { nonce_hash: expect.any(String), expires_at: expect.anything() };

async function signInBothWays() {
  const email = anEmail();
  await server.http.post('/auth/email', { email });
  const request = await apple.authorize({ email, email_verified: true });
  return withToken(server.http, (await server.http.post('/auth/apple', request)).data.token);
}

test('after deletion no table holds anything of the user', async () => {
  const http = withOneKey(await signInBothWays());
  await http.put('/profile', aProfileRequest());
  await putLog(http, aLog('2026-03-01'));
  await putPeriod(http, aPeriod('2026-03-01'));
  await putMessage(http, aMessage('Hello'));
  // A new table fails here until this test fills it.
  const tables = await server.database.introspection.getTables();
  expect(Object.keys(await everyRow(server.database))).toEqual(tables.map(table => table.name));

  await http.delete('/account');

  expect(await everyRow(server.database)).toEqual({
    sessions: [{ token_hash: expect.any(String), user_id: null, used_at: expect.anything() }],
    used_apple_nonces: [unlinkedNonce],
  });
});

test('an under-age user leaves nothing behind, not even their address', async () => {
  const http = await signInBothWays();

  await http.put('/profile', aProfileRequest({ birthYear: new Date().getFullYear() - 10 }));

  expect(await everyRow(server.database)).toEqual({ used_apple_nonces: [unlinkedNonce] });
});

test('deletion leaves other accounts as they were', async () => {
  const [leaving, staying] = [await server.signUp(), await server.signUp()];
  await putLog(staying.http, aLog('2026-03-01'));
  const before = await pull(staying.http);

  await leaving.http.delete('/account');

  expect(await pull(staying.http)).toEqual(before);
});

test.each([
  ['log', http => putLog(http, aLog('2026-03-01'))],
  ['period', http => putPeriod(http, aPeriod('2026-03-01'))],
  ['profile', http => http.put('/profile', aProfileRequest())],
])('a %s write that races the erase gets a 410 and stores nothing', async (_kind, write) => {
  const { http } = await server.signUp();
  const erase = await holdWrites(server.database);
  const writing = write(http);
  await blockedConnection(server.database);

  await erase.deleteFrom('users').execute();
  await erase.commit().execute();

  expect(await writing).toMatchObject(refusal(410, 'account_erased'));
  expect(Object.keys(await everyRow(server.database))).toEqual(['sessions']);
});
