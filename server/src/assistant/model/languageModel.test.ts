import { startLoopbackEngine } from '../../../../dev/testing/loopbackEngine';
import { createLanguageModel } from './languageModel';

let engine;
beforeEach(async () => {
  engine = await startLoopbackEngine();
});
afterEach(() => engine.close());

const messages = [{ role: 'user', content: 'Hello' }];
const schema = { type: 'object' };

function complete(reply) {
  engine.respondWith(reply);
  const model = createLanguageModel({ url: engine.url, model: 'small' });
  return model.complete({ messages, schema }, new AbortController().signal);
}

const saying = content => ({ choices: [{ message: { content } }] });

test('asks the named model for an answer that follows the schema', async () => {
  await complete(saying('{}'));

  const [{ path, body }] = engine.requests;
  expect(path).toBe('/v1/chat/completions');
  expect(JSON.parse(body)).toMatchObject({
    model: 'small',
    messages,
    response_format: { type: 'json_schema', json_schema: { schema } },
  });
});

test("leaves out a reasoning model's thoughts", async () => {
  expect(await complete(saying('<think>\nHm.\n</think>\n{"reply":"Hi"}'))).toBe('{"reply":"Hi"}');
});

test('gives an empty answer when the model wrote nothing', async () => {
  expect(await complete(saying(null))).toBe('');
});

test('fails when the reply is not a completion', async () => {
  await expect(complete({ choices: [] })).rejects.toThrow();
});
