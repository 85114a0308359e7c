import { postBatch, pull, putLog, putPeriod, withOneKey } from '../testing/apiCalls';
import { aLog, aPeriod } from '../testing/factories';
import { onBothBackends } from './backends';

const DAY = '2026-03-01';

onBothBackends(({ signUp }) => {
  let http;
  beforeEach(async () => {
    http = await signUp();
  });

  test('imported records are stored, and importing them again changes nothing', async () => {
    const records = { periods: [aPeriod(DAY)], logs: [aLog(DAY, { meals: ['Soup'], note: 'Hi' })] };

    expect((await postBatch(http, records)).data).toEqual(records);
    expect((await postBatch(http, records)).data).toEqual(records);
    expect(await pull(http)).toMatchObject(records);
  });

  test("a stored log's values win, and its empty fields are filled", async () => {
    const stored = aLog(DAY, { flow: 'light', symptomIds: ['cramps'] });
    await putLog(http, stored);

    const imported = aLog(DAY, { flow: 'heavy', symptomIds: ['acne'], stress: 2 });
    const { data } = await postBatch(http, { logs: [imported] });

    expect(data.logs).toEqual([{ ...stored, symptomIds: ['cramps', 'acne'], stress: 2 }]);
  });

  test('a note that does not fit is left out, and the rest of its day goes in', async () => {
    const stored = aLog(DAY, { note: 'a'.repeat(600) });
    await putLog(http, stored);

    const imported = aLog(DAY, { note: 'b'.repeat(600), travel: true });
    const { data } = await postBatch(http, { logs: [imported] });

    expect(data.logs).toEqual([{ ...stored, travel: true }]);
  });

  test('a day that comes twice is one log', async () => {
    const logs = [aLog(DAY, { flow: 'light' }), aLog(DAY, { stress: 1 })];

    expect((await postBatch(http, { logs })).data.logs).toEqual([{ ...logs[0], stress: 1 }]);
  });

  test('two days with one id are two logs', async () => {
    const logs = [aLog(DAY, { id: 'same' }), aLog('2026-03-02', { id: 'same' })];

    const { data } = await postBatch(http, { logs });

    expect(new Set(data.logs.map(log => log.id)).size).toBe(2);
  });

  test('a period that overlaps a stored one, or an earlier one in the batch, is skipped', async () => {
    await putPeriod(http, aPeriod(DAY));
    const periods = [aPeriod('2026-03-03'), aPeriod('2026-04-01'), aPeriod('2026-04-03')];

    expect((await postBatch(http, { periods })).data.periods).toEqual([periods[1]]);
  });

  test('a stored period keeps its dates', async () => {
    const stored = aPeriod(DAY);
    await putPeriod(http, stored);

    const { data } = await postBatch(http, { periods: [aPeriod('2026-05-01', { id: stored.id })] });

    expect(data.periods).toEqual([stored]);
  });

  test('a period that was deleted is skipped', async () => {
    const period = aPeriod(DAY);
    await putPeriod(http, period);
    await http.delete(`/periods/${period.id}`);

    expect((await postBatch(http, { periods: [period] })).data.periods).toEqual([]);
  });

  test('a retried batch does not put back what the user has taken out', async () => {
    const imported = aLog(DAY, { symptomIds: ['cramps'] });
    await postBatch(withOneKey(http), { logs: [imported] });
    await putLog(http, { ...imported, symptomIds: [] }, imported);

    const { data } = await postBatch(withOneKey(http), { logs: [imported] });

    expect(data.logs).toEqual([{ ...imported, symptomIds: [] }]);
  });
});
