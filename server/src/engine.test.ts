import { startLoopbackEngine } from '../../dev/testing/loopbackEngine';
import { callEngine, postToEngine } from './engine';

let engine;
beforeEach(async () => {
  engine = await startLoopbackEngine();
  engine.respondWith({});
});
afterEach(() => engine.close());

const post = (settings = {}, signal = new AbortController().signal) =>
  postToEngine({ url: engine.url, ...settings }, { path: 'models', body: '', signal });

test.each(['', '/', '/v1', '/v1/'])('takes an address that ends in "%s"', async ending => {
  await post({ url: engine.url + ending });

  expect(engine.requests[0].path).toBe('/v1/models');
});

test('sends the key as a bearer token', async () => {
  await post({ key: 'secret' });

  expect(engine.requests[0].headers.authorization).toBe('Bearer secret');
});

test("fails with the engine's status, and not with what it said", async () => {
  engine.respondBy(response => response.writeHead(400).end('cannot read "my cramps"'));

  await expect(post()).rejects.toMatchObject({ code: '400', message: 'The engine answered 400.' });
});

test('follows no redirect', async () => {
  engine.respondBy(response => response.writeHead(307, { location: '/elsewhere' }).end());

  await expect(post()).rejects.toThrow();
  expect(engine.requests).toHaveLength(1);
});

test('stops waiting for a silent engine when the time is up', async () => {
  const timer = new AbortController();
  engine.respondBy(() => timer.abort());

  await expect(callEngine(() => post({}, timer.signal))).rejects.toMatchObject({
    code: 'engine_failed',
  });
});
