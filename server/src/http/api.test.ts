import { createApi } from './api';

const JSON_TYPE = 'application/json';

function post(payload, type, url = '/things/1') {
  const api = createApi([]);
  api.post('/things/:id', async () => ({}));
  api.post('/broken', async () => {
    throw new Error('column "secret" does not exist');
  });
  return api.inject({ method: 'POST', url, payload, headers: { 'content-type': type } });
}

test.each([
  ['broken JSON', 400, 'invalid_input', () => post('{"note":', JSON_TYPE)],
  [
    'a path that cannot be decoded',
    400,
    'invalid_input',
    () => post('{}', JSON_TYPE, '/things/%E0'),
  ],
  ['a body over 1 MiB', 413, 'too_large', () => post(`"${'a'.repeat(2 ** 20)}"`, JSON_TYPE)],
  ['plain text', 415, 'unsupported_media', () => post('Hello', 'text/plain')],
])('%s is answered with %i %s', async (_input, status, code, send) => {
  const response = await send();

  expect(response.statusCode).toBe(status);
  expect(response.json()).toEqual({ code, message: expect.any(String) });
});

test.each([JSON_TYPE, 'application/x-www-form-urlencoded'])(
  'a request with no body may call it %s',
  async type => {
    expect((await post('', type)).statusCode).toBe(200);
  },
);

test("an unexpected error's own words stay out of the reply", async () => {
  const response = await post('{}', JSON_TYPE, '/broken');

  expect(response.statusCode).toBe(500);
  expect(response.body).not.toContain('secret');
});

test('no cache may keep a reply', async () => {
  expect((await post('{}', JSON_TYPE)).headers['cache-control']).toBe('no-store');
});
