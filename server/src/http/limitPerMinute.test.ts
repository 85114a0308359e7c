import { anEmail } from '../../../dev/testing/factories';
import { startTestServer } from '../../../dev/testing/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { REQUESTS_PER_MINUTE: '1' } });
});
afterAll(() => server.close());

const getAs = (http, client) => http.get('/sign-in', { headers: { 'X-Forwarded-For': client } });

test('a client past the limit is told when to come back', async () => {
  const { http } = await server.startCopy();
  await http.get('/sign-in');

  expect(await http.get('/sync')).toMatchObject({
    status: 429,
    data: { code: 'rate_limited' },
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test('the health check has no limit', async () => {
  await server.http.get('/health');

  expect((await server.http.get('/health')).status).toBe(200);
});

test('clients behind a trusted proxy are counted apart', async () => {
  const { http } = await server.startCopy({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
  await getAs(http, '192.0.2.1');

  expect((await getAs(http, '192.0.2.2')).status).toBe(200);
});

test('X-Forwarded-For from anyone else is ignored', async () => {
  const { http } = await server.startCopy();
  await getAs(http, '192.0.2.1');

  expect((await getAs(http, '192.0.2.2')).status).toBe(429);
});

test('one client cannot mail address after address', async () => {
  const { http } = await server.startCopy({ env: { REQUESTS_PER_MINUTE: '200' } });

  await Promise.all(
    Array.from({ length: 12 }, () => http.post('/auth/email', { email: anEmail() })),
  );

  expect(server.mail.mails).toHaveLength(10);
});
