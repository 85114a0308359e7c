import { sql } from 'kysely';
import { pull, putPeriod, refusal, withOneKey, withToken } from '../../../dev/testing/apiCalls';
import { startDatabaseProxy } from '../../../dev/testing/databaseProxy';
import { blockedConnection, holdWrites } from '../../../dev/testing/databaseTools';
import { aPeriod } from '../../../dev/testing/factories';
import { startTestServer } from '../../../dev/testing/testServer';

let server, proxy, proxied, http;
beforeAll(async () => {
  server = await startTestServer();
  proxy = await startDatabaseProxy(server.databaseUrl);
  proxied = await server.startCopy({ env: { DATABASE_URL: proxy.url } });
});
beforeEach(async () => {
  proxy.comeBack();
  http = withOneKey(withToken(proxied.http, (await server.signUp()).token));
  await http.get('/health');
});
afterAll(async () => {
  await server.close();
  await proxy.close();
});

test.each(['/health', '/sync'])('GET %s answers 503 while the database is away', async url => {
  proxy.goDown();

  expect(await http.get(url)).toMatchObject(refusal(503, 'unavailable'));
});

test('the server carries on once the database is back', async () => {
  proxy.goDown();
  await http.get('/sync');

  proxy.comeBack();

  expect((await http.get('/sync')).status).toBe(200);
});

test.each([
  ['the network drops', () => proxy.goDown()],
  ['PostgreSQL ends', pid => sql`select pg_terminate_backend(${pid})`.execute(server.database)],
])('a write whose connection %s fails with 503, and its retry is stored', async (_cause, cut) => {
  const period = aPeriod('2026-03-01');
  const hold = await holdWrites(server.database);
  const writing = putPeriod(http, period);

  await cut(await blockedConnection(server.database));
  const failed = await writing;
  await hold.rollback().execute();
  proxy.comeBack();
  await putPeriod(http, period);

  expect(failed).toMatchObject(refusal(503, 'unavailable'));
  expect((await pull(http)).periods).toEqual([period]);
});
