import { postBatch, pull, putLog, putMessage, putPeriod, refusal } from '../testing/apiCalls';
import { aLog, aMessage, aPeriod, aProfileRequest } from '../testing/factories';
import { onBothBackends } from './backends';

const DAY = '2026-03-01';
const log = changes => http => putLog(http, aLog(DAY, changes));
const period = changes => http => putPeriod(http, aPeriod(DAY, changes));
const batch = records => http => postBatch(http, records);
const profile = changes => http => http.put('/profile', aProfileRequest(changes));
const mailTo = email => http => http.post('/auth/email', { email });

onBothBackends(({ signedOut, signUp }) => {
  test.each([
    ['30 February', 'date', log({ date: '2026-02-30' })],
    ['a 1,001-character note', 'note', log({ note: 'a'.repeat(1001) })],
    ['a NUL character', 'note', log({ note: 'a\0b' })],
    ['half an emoji', 'meals.0', log({ meals: ['🍜'.slice(0, 1)] })],
    ['an unknown symptom', 'symptomIds.1', log({ symptomIds: ['cramps', 'hiccoughs'] })],
    ['a stress level of 4', 'stress', log({ stress: 4 })],
    ["a log sent to another id's path", 'id', http => http.put('/logs/other', aLog(DAY))],
    ['a period that ends before it starts', 'endDate', period({ endDate: '2026-02-28' })],
    ['a period from Apple Health', 'source', period({ source: 'health' })],
    ['a message of 8,001 characters', 'text', http => putMessage(http, aMessage('a'.repeat(8001)))],
    ['one bad log in a batch', 'logs.1.flow', batch({ logs: [aLog(DAY), aLog(DAY, { flow: 1 })] })],
    ['a batch of 201 logs', 'logs', batch({ logs: Array(201).fill(aLog(DAY)) })],
    [
      'an Apple Health period in a batch',
      'periods.0.source',
      batch({ periods: [aPeriod(DAY, { source: 'health' })] }),
    ],
    ['a region in small letters', 'region', profile({ region: 'de' })],
    ['a 46-day cycle', 'defaultCycleLength', profile({ defaultCycleLength: 46 })],
    ['a cursor that is no number', 'since', http => http.get('/sync', { params: { since: 'x' } })],
    ['two addresses in one', 'email', mailTo('a@tidewren.test\r\nBcc: b@tidewren.test')],
  ])('%s is refused, naming %s, and changes nothing', async (_input, field, send) => {
    const http = await signUp();
    const before = await pull(http);

    const response = await send(http);

    expect(response).toMatchObject(refusal(400, 'invalid_input'));
    expect(response.data.message.split(':')[0]).toBe(field);
    expect(await pull(http)).toEqual(before);
  });

  test('an unknown route is not found', async () => {
    expect(await signedOut().get('/nowhere')).toMatchObject(refusal(404, 'not_found'));
  });
});
