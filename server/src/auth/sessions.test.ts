import { pull, refusal } from '../../../dev/testing/apiCalls';
import { everyRow, letTimePass } from '../../../dev/testing/databaseTools';
import { startTestServer } from '../../../dev/testing/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a token is not stored in the clear', async () => {
  const { token } = await server.signIn();

  expect(JSON.stringify(await everyRow(server.database))).not.toContain(token);
});

test('a token expires 90 days after its last use', async () => {
  const { http } = await server.signUp();
  await letTimePass(server.database, '90 days 2 hours');

  expect(await http.get('/sync')).toMatchObject(refusal(401, 'unauthorized'));
});

test('using a token starts its 90 days again', async () => {
  const { http } = await server.signUp();
  await letTimePass(server.database, '89 days');
  await http.get('/sync');
  await letTimePass(server.database, '89 days');

  expect((await http.get('/sync')).status).toBe(200);
});

test('a token that was used within the hour costs no write', async () => {
  const { http } = await server.signUp();
  await letTimePass(server.database, '55 minutes');
  const before = await everyRow(server.database);

  await http.get('/sync');

  expect(await everyRow(server.database)).toEqual(before);
});

test('an expired token cannot erase the account, and is not told that it did', async () => {
  const { http, email, profile } = await server.signUp();
  await letTimePass(server.database, '91 days');

  expect(await http.delete('/account')).toMatchObject(refusal(401, 'unauthorized'));
  expect(await pull((await server.signIn(email)).http)).toMatchObject({ profile });
});
