import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { portOf } from '../../../dev/portOf';
import { refusal } from '../../../dev/testing/apiCalls';
import { everyRow, letTimePass } from '../../../dev/testing/databaseTools';
import { anEmail } from '../../../dev/testing/factories';
import { startTestServer } from '../../../dev/testing/testServer';

let server, email;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  email = anEmail();
});
afterAll(() => server.close());

const askForMail = (via = server) => via.http.post('/auth/email', { email });
const verify = (code, via = server) => via.http.post('/auth/verify', { email, code });
const mailedCode = () => server.mail.lastTo(email).code;

test('neither a code nor its address is stored in the clear', async () => {
  await askForMail();

  const stored = JSON.stringify(await everyRow(server.database));
  expect(stored).not.toContain(mailedCode());
  expect(stored).not.toContain(email);
});

test('a code works after 14 minutes', async () => {
  await askForMail();
  await letTimePass(server.database, '14 minutes');

  expect((await verify(mailedCode())).status).toBe(200);
});

test('a code has expired after 15 minutes', async () => {
  await askForMail();
  await letTimePass(server.database, '15 minutes');

  expect(await verify(mailedCode())).toMatchObject(refusal(401, 'code_expired'));
});

describe('after five mails', () => {
  beforeEach(() => Promise.all(Array.from({ length: 5 }, () => askForMail())));

  test('Retry-After says how much of the hour is left', async () => {
    await letTimePass(server.database, '40 minutes');

    const { headers } = await askForMail();

    expect(Math.round(headers['retry-after'] / 60)).toBe(20);
  });

  test('another can be sent an hour later', async () => {
    await letTimePass(server.database, '1 hour');

    expect((await askForMail()).status).toBe(204);
  });
});

describe('twelve requests at once, to two server copies,', () => {
  let copy;
  beforeAll(async () => {
    copy = await server.startCopy();
  });

  const twelveAtOnce = send =>
    Promise.all(Array.from({ length: 12 }, (_, index) => send(index % 2 ? server : copy)));

  test('send five mails', async () => {
    await twelveAtOnce(askForMail);

    expect(server.mail.mails.filter(mail => mail.to === email)).toHaveLength(5);
  });

  test('get five tries at a code', async () => {
    await askForMail();

    const responses = await twelveAtOnce(via => verify('00000000', via));

    expect(responses.filter(({ data }) => data.code === 'code_wrong')).toHaveLength(5);
    expect(responses.filter(({ data }) => data.code === 'code_locked')).toHaveLength(7);
  });

  test('sign in once with one code', async () => {
    await askForMail();

    const responses = await twelveAtOnce(via => verify(mailedCode(), via));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe('when the SMTP server refuses a mail', () => {
  let smtp, broken;
  beforeAll(async () => {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, done) => done(new Error('Mailbox unavailable')),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    broken = await server.startCopy({
      env: { SMTP_URL: `smtp://127.0.0.1:${portOf(smtp.server)}` },
    });
  });
  afterAll(() => new Promise(resolve => smtp.close(resolve)));

  test('the user is told', async () => {
    expect(await askForMail(broken)).toMatchObject(refusal(502, 'mail_failed'));
  });

  test('the code before it still works', async () => {
    await askForMail();
    await askForMail(broken);

    expect((await verify(mailedCode())).status).toBe(200);
  });

  test("it does not count towards the hour's mails", async () => {
    await Promise.all(Array.from({ length: 5 }, () => askForMail(broken)));

    expect((await askForMail()).status).toBe(204);
  });
});
