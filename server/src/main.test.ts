import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { sql } from 'kysely';
import { putPeriod, withToken } from '../../dev/testing/apiCalls';
import { blockedConnection, holdWrites } from '../../dev/testing/databaseTools';
import { anEmail, aPeriod } from '../../dev/testing/factories';
import { startTestServer } from '../../dev/testing/testServer';

let server, child;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => child.kill('SIGKILL'));
afterAll(() => server.close());

function run(changes) {
  const env = { PATH: process.env.PATH, ...server.env, ...changes };
  child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], { env });
}

const logged = pattern =>
  new Promise(resolve => {
    child.stdout.on('data', lines => pattern.test(lines) && resolve(pattern.exec(lines)));
  });

async function start() {
  run();
  const [, baseURL] = await logged(/listening at ([^"]+)/);
  return axios.create({ baseURL, proxy: false });
}

test('a missing setting stops the server with its name', async () => {
  run({ SMTP_URL: undefined });

  const [output, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect({ output, exitCode }).toEqual({ output: 'SMTP_URL is missing\n', exitCode: 1 });
});

test('the server migrates an empty database before it listens', async () => {
  await sql`drop schema public cascade; create schema public`.execute(server.database);

  const http = await start();

  expect((await http.post('/auth/email', { email: anEmail() })).status).toBe(204);
});

test('on SIGTERM the server finishes the requests in flight, then exits cleanly', async () => {
  const http = withToken(await start(), (await server.signUp()).token);
  const hold = await holdWrites(server.database);
  const writing = putPeriod(http, aPeriod('2026-03-01'));
  await blockedConnection(server.database);
  const exiting = once(child, 'exit');

  child.kill('SIGTERM');
  await logged(/stopping/);
  await hold.rollback().execute();

  expect(await writing).toMatchObject({ status: 200, headers: { connection: 'close' } });
  expect(await exiting).toEqual([0, null]);
});
