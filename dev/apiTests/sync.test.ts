import { daysFromTo } from '@tidewren/core';
import { postBatch, pull, putLog, putMessage, putPeriod } from '../testing/apiCalls';
import { aLog, aMessage, aPeriod } from '../testing/factories';
import { onBothBackends } from './backends';

const FOUR_YEARS = daysFromTo('2022-01-01', '2025-12-31');
// A page's thousandth record falls inside a batch of this size.
const BATCH_SIZE = 170;

async function logEveryDay(http, days) {
  const logs = days.map(day => aLog(day));
  while (logs.length > 0) {
    await postBatch(http, { logs: logs.splice(0, BATCH_SIZE) });
  }
}

onBothBackends(({ signIn, signUp }) => {
  test('an account with no profile syncs as empty', async () => {
    expect(await pull(await signIn())).toEqual({
      profile: null,
      periods: [],
      logs: [],
      messages: [],
      deleted: [],
      cursor: 0,
      hasMore: false,
    });
  });

  test('only what changed after the cursor is sent', async () => {
    const http = await signUp();
    const log = aLog('2026-03-01');
    await putLog(http, log);
    await putPeriod(http, aPeriod('2026-03-01'));
    const { cursor } = await pull(http);

    await putLog(http, { ...log, travel: true }, log);

    expect(await pull(http, cursor)).toMatchObject({ logs: [{ travel: true }], periods: [] });
  });

  test('with nothing new, the cursor stays where it is', async () => {
    const http = await signUp();
    await putLog(http, aLog('2026-03-01'));
    const { cursor } = await pull(http);

    expect(await pull(http, cursor)).toMatchObject({ logs: [], cursor, hasMore: false });
  });

  test('every reply has the present profile', async () => {
    const http = await signUp();
    await putLog(http, aLog('2026-03-01'));
    const { cursor } = await pull(http);

    await http.patch('/profile', { hideFertileWindow: true });

    expect((await pull(http, cursor)).profile.hideFertileWindow).toBe(true);
  });

  test('deletions reach a phone that has the records', async () => {
    const http = await signUp();
    const [period, message] = [aPeriod('2026-03-01'), aMessage('Hello')];
    await putPeriod(http, period);
    await putMessage(http, message);
    const { cursor } = await pull(http);

    await http.delete(`/periods/${period.id}`);
    await http.delete('/messages');

    expect((await pull(http, cursor)).deleted).toEqual([
      { type: 'period', id: period.id },
      { type: 'message', id: message.id },
    ]);
  });

  test('a long history comes in pages, with each log once', async () => {
    const http = await signUp();
    await logEveryDay(http, FOUR_YEARS);

    const first = await pull(http);
    const second = await pull(http, first.cursor);

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.logs, ...second.logs].map(log => log.date).sort()).toEqual(FOUR_YEARS);
  });

  test('an edit made between two pages is on the second', async () => {
    const http = await signUp();
    await logEveryDay(http, FOUR_YEARS);
    const { logs, cursor } = await pull(http);

    await putLog(http, { ...logs[0], note: 'Edited' }, logs[0]);

    expect((await pull(http, cursor)).logs.at(-1)).toEqual({ ...logs[0], note: 'Edited' });
  });

  test('a phone that is ahead of the server gets everything again', async () => {
    const http = await signUp();
    await putLog(http, aLog('2026-03-01'));

    expect(await pull(http, Number.MAX_SAFE_INTEGER)).toEqual(await pull(http));
  });
});
