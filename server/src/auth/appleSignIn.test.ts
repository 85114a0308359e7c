import { refusal, withToken } from '../../../dev/testing/apiCalls';
import { anEmail, aProfileRequest } from '../../../dev/testing/factories';
import { startFakeApple } from '../../../dev/testing/fakeApple';
import { startTestServer } from '../../../dev/testing/testServer';
import { createAppleVerifier } from './appleVerifier';

let apple, server;
beforeAll(async () => {
  apple = await startFakeApple();
  server = await startTestServer({ apple: await createAppleVerifier(apple.key, apple.url) });
});
afterEach(() => {
  apple.state.isDown = false;
});
afterAll(() => Promise.all([server.close(), apple.close()]));

const send = (request, to = server) => to.http.post('/auth/apple', request);
const signIn = async claims => (await send(await apple.authorize(claims))).data;
const copyWithKey = async key =>
  server.startCopy({ apple: await createAppleVerifier(key, apple.url) });

test('a new Apple user needs no address', async () => {
  expect(await signIn()).toEqual({ token: expect.any(String), profile: null, email: null });
});

test('an Apple user is known by their subject, even with a new address', async () => {
  const { token } = await signIn({ sub: 'same', email: anEmail(), email_verified: true });
  const { data: profile } = await withToken(server.http, token).put('/profile', aProfileRequest());

  const again = await signIn({ sub: 'same', email: anEmail(), email_verified: true });

  expect(again.profile).toEqual(profile);
});

test.each([true, 'true'])('email_verified %p joins the account at that address', async flag => {
  const { email, profile } = await server.signUp();

  const reply = await signIn({ email: email.toUpperCase(), email_verified: flag });

  expect(reply).toMatchObject({ email, profile });
});

test.each([false, 'false', undefined])('email_verified %p joins no account', async flag => {
  const { email } = await server.signUp();

  expect(await signIn({ email, email_verified: flag })).toMatchObject({
    email: null,
    profile: null,
  });
});

test.each([
  ['another issuer', { iss: 'https://elsewhere.test' }],
  ['another app', { aud: 'app.other' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
])('a token with %s is refused', async (_fault, claims) => {
  expect(await send(await apple.authorize(claims))).toMatchObject(refusal(401, 'apple_refused'));
});

test('a token that Apple did not sign is refused', async () => {
  const impostor = await startFakeApple();
  const request = await impostor.authorize().finally(impostor.close);
  const { authorizationCode } = await apple.authorize();

  expect(await send({ ...request, authorizationCode })).toMatchObject(
    refusal(401, 'apple_refused'),
  );
});

test('text that is no token is refused', async () => {
  const request = { ...(await apple.authorize()), identityToken: 'not.a.token' };

  expect(await send(request)).toMatchObject(refusal(401, 'apple_refused'));
});

test('a token works once, even with a fresh authorization code', async () => {
  const request = await apple.authorize();
  const { authorizationCode } = await apple.authorize();
  await send(request);

  expect(await send({ ...request, authorizationCode })).toMatchObject(
    refusal(401, 'apple_refused'),
  );
});

test('an authorization code that Apple does not know is refused', async () => {
  const request = { ...(await apple.authorize()), authorizationCode: 'unknown' };

  expect(await send(request)).toMatchObject(refusal(401, 'apple_refused'));
});

test("a key set that cannot be fetched is not the user's fault", async () => {
  const copy = await copyWithKey(apple.key);
  apple.state.isDown = true;

  expect(await send(await apple.authorize(), copy)).toMatchObject(refusal(503, 'unavailable'));
});

test("a client secret that Apple refuses is not the user's fault", async () => {
  const copy = await copyWithKey({ ...apple.key, keyId: 'WRONG' });

  expect(await send(await apple.authorize(), copy)).toMatchObject(refusal(503, 'unavailable'));
});

test('a server with no Apple settings says so', async () => {
  const copy = await server.startCopy({ apple: null });

  expect((await send(await apple.authorize(), copy)).data.message).toMatch(/not set up/);
});

test('a private key that cannot be read is reported by its setting', async () => {
  const verifier = createAppleVerifier({ ...apple.key, privateKey: 'AuthKey.p8' }, apple.url);

  await expect(verifier).rejects.toThrow('APPLE_PRIVATE_KEY');
});

test.each([
  ['deleting the account', http => http.delete('/account')],
  [
    'being under age',
    http => http.put('/profile', aProfileRequest({ birthYear: new Date().getFullYear() })),
  ],
])("%s revokes Apple's token", async (_way, leave) => {
  const request = await apple.authorize();
  const { data } = await send(request);

  await leave(withToken(server.http, data.token));

  expect(apple.state.revoked).toContain(`refresh-${request.authorizationCode}`);
});

test('a failed revocation does not stop the erase', async () => {
  const http = withToken(server.http, (await signIn()).token);
  apple.state.isDown = true;

  expect((await http.delete('/account')).status).toBe(204);
  expect((await http.get('/sync')).status).toBe(410);
});
