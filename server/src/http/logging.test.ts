import { putLog, putMessage, withToken } from '../../../dev/testing/apiCalls';
import { aLog, aMessage, anEmail, aProfileRequest } from '../../../dev/testing/factories';
import { startTestServer } from '../../../dev/testing/testServer';

let server;
let lines = [];
beforeAll(async () => {
  server = await startTestServer({ log: { write: line => lines.push(line) } });
});
beforeEach(() => {
  lines = [];
});
afterAll(() => server.close());

const entries = () => lines.map(line => JSON.parse(line));

test('a request is logged by its route and status', async () => {
  await server.http.delete('/periods/some-id');

  expect(entries()).toMatchObject([{ method: 'DELETE', route: '/periods/:id', status: 401 }]);
});

test('logs hold no health data, message text, address, code or token', async () => {
  const email = anEmail();
  await server.http.post('/auth/email', { email });
  const { code } = server.mail.lastTo(email);
  const { token } = (await server.http.post('/auth/verify', { email, code })).data;
  const http = withToken(server.http, token);
  const { uid } = (await http.put('/profile', aProfileRequest())).data;
  await putLog(http, aLog('2026-03-01', { id: '2026-03-01', symptomIds: ['cramps'] }));
  await putLog(http, aLog('2026-03-01', { flow: 'cramps' }));
  await putMessage(http, aMessage('my secret'));
  await http.get('/nowhere', { params: { email, code } });

  expect(lines).toHaveLength(7);
  for (const secret of [email, code, token, uid, '127.0.0.1', '2026-03', 'cramps', 'my secret']) {
    expect(lines.join()).not.toContain(secret);
  }
});

test('a failure is logged by its code and place, without what it quotes', async () => {
  const email = anEmail();
  const send = async ({ to }) => {
    throw Object.assign(new Error(`550 <${to}> unknown`), { code: 'EENVELOPE', rejected: [to] });
  };
  const { http } = await server.startCopy({ mailer: { send } });

  await http.post('/auth/email', { email });

  expect(entries().find(entry => entry.err)).toMatchObject({
    msg: 'mail_failed',
    err: { message: 'EENVELOPE', stack: expect.stringContaining('logging.test.ts') },
  });
  expect(lines.join()).not.toContain(email);
});
