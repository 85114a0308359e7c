import { startTestServer } from '../testing/testServer';
import { simulate } from './simulate';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'three phones end equal and lose no edit (seed %i)',
  async seed => {
    const { problems } = await simulate(server, seed);

    expect(problems).toEqual([]);
  },
);

test('the same seed gives the same run', async () => {
  const first = await simulate(server, 9);
  const second = await simulate(server, 9);

  expect(second.events).toEqual(first.events);
});
