import { postBatch, pull, putLog, putMessage } from '../../../dev/testing/apiCalls';
import { putPeriod, withOneKey } from '../../../dev/testing/apiCalls';
import { aLog, aMessage, aPeriod } from '../../../dev/testing/factories';
import { startTestServer } from '../../../dev/testing/testServer';

const log = aLog('2026-03-01', { note: 'Private' });
const period = aPeriod('2026-03-01');
const message = aMessage('Private');

let server, owner, other;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = withOneKey((await server.signUp()).http);
  other = withOneKey((await server.signUp()).http);
  await Promise.all([putLog(owner, log), putPeriod(owner, period), putMessage(owner, message)]);
});
afterAll(() => server.close());

test.each(['/sync', '/export'])("GET %s holds none of another account's records", async url => {
  expect((await other.get(url)).data).toMatchObject({ periods: [], logs: [], messages: [] });
});

test.each([
  ['log', putLog, { ...log, note: 'Mine' }],
  ['period', putPeriod, { ...period, endDate: null }],
  ['message', putMessage, { ...message, text: 'Mine' }],
])("a %s with another account's id and key is the sender's own", async (_kind, put, record) => {
  expect((await put(other, record)).data).toEqual(record);
});

test("a batch with another account's ids reads nothing of theirs", async () => {
  const records = { periods: [{ ...period, endDate: null }], logs: [{ ...log, note: '' }] };

  expect((await postBatch(other, records)).data).toEqual(records);
});

test.each([
  ['edit a log', () => putLog(other, { ...log, note: '' }, log)],
  ['edit a period', () => putPeriod(other, { ...period, endDate: null })],
  ['edit a message', () => putMessage(other, { ...message, text: '' })],
  ['import into a log', () => postBatch(other, { logs: [{ ...log, travel: true }] })],
  ['delete a period', () => other.delete(`/periods/${period.id}`)],
  ['clear the messages', () => other.delete('/messages')],
  ['change the settings', ({ uid }) => other.patch('/profile', { uid, hideFertileWindow: true })],
])('one account cannot %s of another, even with its id', async (_action, act) => {
  const before = await pull(owner);

  await act(before.profile);

  expect(await pull(owner)).toEqual(before);
});
