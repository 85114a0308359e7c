import { withToken } from '../../../dev/testing/apiCalls';
import { aContext, contextOf, TODAY } from '../../../dev/testing/chat';
import { aLog, aPeriod } from '../../../dev/testing/factories';
import { startLoopbackEngine } from '../../../dev/testing/loopbackEngine';
import { startTestServer } from '../../../dev/testing/testServer';
import { createLanguageModel } from './model/languageModel';

const OPEN_QUESTION = { message: 'What helps with cramps?', today: TODAY };

let engine;
let server;
let user;

beforeAll(async () => {
  engine = await startLoopbackEngine();
  server = await startTestServer({ languageModel: createLanguageModel({ url: engine.url }) });
  user = await server.signUp('planted.address@example.com', { birthYear: 1987, region: 'NZ' });
});
afterAll(async () => {
  await server.close();
  await engine.close();
});

test('answers from the context that the phone sends', async () => {
  const request = {
    message: 'When is my next period?',
    today: TODAY,
    context: contextOf('steady'),
  };

  expect((await user.http.post('/chat', request)).data).toEqual({
    text: expect.stringContaining('Monday 29 March'),
    emergency: false,
    proposedLogs: [],
  });
});

test('no identifier reaches the model', async () => {
  const period = aPeriod('2027-03-01');
  const log = aLog(TODAY, {
    symptomIds: ['cramps'],
    note: 'planted note',
    meals: ['Lunch with Planted Name'],
    exercise: [{ type: 'Run in Planted Park', minutes: 20 }],
    contraception: 'From Dr Planted',
  });
  const context = aContext({ profile: user.profile, periods: [period], logs: [log] });
  engine.respondWith({ choices: [{ message: { content: '{}' } }] });

  await user.http.post('/chat', { ...OPEN_QUESTION, context });

  const { headers, body } = engine.requests.at(-1);
  const sent = JSON.stringify(headers) + body;
  const identifiers = [
    'planted',
    'Planted',
    '1987',
    'NZ',
    user.token,
    user.profile.uid,
    period.id,
    log.id,
  ];
  expect(sent).toContain('22 March: cramps');
  expect(
    identifiers.filter(identifier => sent.replace(headers.host, '').includes(identifier)),
  ).toEqual([]);
});

test('refuses a context that carries anything more', async () => {
  const context = { ...aContext(), email: user.email };

  expect((await user.http.post('/chat', { ...OPEN_QUESTION, context })).status).toBe(400);
});

test('answers engine_failed when the model is down', async () => {
  engine.respondBy(response => response.writeHead(503).end());

  expect((await user.http.post('/chat', OPEN_QUESTION)).data.code).toBe('engine_failed');
});

test('needs a session', async () => {
  expect((await server.http.post('/chat', OPEN_QUESTION)).status).toBe(401);
});

test('limits how often one user can ask', async () => {
  const strict = await server.startCopy({ env: { CHATS_PER_MINUTE: '1' } });
  const greet = () =>
    withToken(strict.http, user.token).post('/chat', { message: 'hi', today: TODAY });
  await greet();

  expect((await greet()).data.code).toBe('rate_limited');
});
