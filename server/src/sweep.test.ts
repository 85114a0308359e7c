import { pull, putLog, withOneKey } from '../../dev/testing/apiCalls';
import { emptyTables, everyRow, letTimePass } from '../../dev/testing/databaseTools';
import { aLog } from '../../dev/testing/factories';
import { startTestServer } from '../../dev/testing/testServer';
import { sweep } from './sweep';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => emptyTables(server.database));
afterAll(() => server.close());

async function sweepAfter(interval) {
  await letTimePass(server.database, interval);
  await sweep(server.database);
}

async function addShortLivedRows() {
  const { http, email } = await server.signUp();
  await http.post('/auth/email', { email });
  await withOneKey(http).delete('/messages');
  const nonce = { nonce_hash: 'hash', expires_at: new Date() };
  await server.database.insertInto('used_apple_nonces').values(nonce).execute();
}

test('a sign-up with no profile is gone after a day', async () => {
  await server.signIn();

  await sweepAfter('25 hours');

  expect(await everyRow(server.database)).toEqual({});
});

test('a sign-up is kept for a day from its latest sign-in', async () => {
  const { email } = await server.signIn();
  await letTimePass(server.database, '23 hours');
  const { http } = await server.signIn(email);

  await sweepAfter('23 hours');

  expect((await http.get('/sync')).status).toBe(200);
});

test('codes, tokens, nonces and write keys are kept while they matter', async () => {
  await addShortLivedRows();
  const before = await everyRow(server.database);

  await sweep(server.database);

  expect(await everyRow(server.database)).toEqual(before);
});

test('codes, tokens, nonces and write keys are all gone after a year', async () => {
  await addShortLivedRows();

  await sweepAfter('366 days');

  expect(Object.keys(await everyRow(server.database))).toEqual(['users']);
});

test('a history is kept however long its user is away', async () => {
  const { http, email } = await server.signUp();
  await putLog(http, aLog('2026-03-01'));

  await sweepAfter('10 years');

  expect((await pull((await server.signIn(email)).http)).logs).toHaveLength(1);
});

test.each([
  ['364 days', 410],
  ['366 days', 401],
])("after %s, an erased account's token gets %i", async (interval, status) => {
  const { http } = await server.signUp();
  await http.delete('/account');

  await sweepAfter(interval);

  expect((await http.get('/sync')).status).toBe(status);
});
