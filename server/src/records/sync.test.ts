import { daysFromTo } from '@tidewren/core';
import { pull, putLog, putMessage, putPeriod } from '../../../dev/testing/apiCalls';
import { aLog, aMessage, aPeriod } from '../../../dev/testing/factories';
import { startTestServer } from '../../../dev/testing/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a phone that pulls while three others write misses no change', async () => {
  const { http } = await server.signUp();
  const days = daysFromTo('2026-01-01', '2026-02-28');
  const writers = [
    day => putLog(http, aLog(day)),
    day => putPeriod(http, aPeriod(day, { endDate: day })),
    day => putMessage(http, aMessage(day)),
  ];
  let stillWriting = writers.length;
  writers.forEach(async write => {
    for (const day of days) {
      await write(day);
    }
    stillWriting -= 1;
  });

  const pages = [await pull(http)];
  while (stillWriting > 0) {
    pages.push(await pull(http, pages.at(-1).cursor));
  }
  pages.push(await pull(http, pages.at(-1).cursor));

  const pulled = pages.flatMap(page => [...page.logs, ...page.periods, ...page.messages]);
  expect(new Set(pulled.map(record => record.id)).size).toBe(days.length * writers.length);
});
