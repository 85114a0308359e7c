import { refusal, withToken } from '../testing/apiCalls';
import { anEmail } from '../testing/factories';
import { onBothBackends } from './backends';

onBothBackends(({ signedOut, askForMail, getCode, verify, signIn, signUp }) => {
  let email;
  beforeEach(() => {
    email = anEmail();
  });

  async function guessWrong(times) {
    for (let count = 0; count < times; count++) {
      await verify(email, '00000000');
    }
  }

  test('the health check answers without a token', async () => {
    expect((await signedOut().get('/health')).status).toBe(200);
  });

  test('a new user gets a token and no profile', async () => {
    const { data } = await verify(email, await getCode(email));

    expect(data).toEqual({ token: expect.any(String), profile: null, email });
  });

  test('a returning user gets their profile', async () => {
    await signUp(email);

    const { data } = await verify(email, await getCode(email));

    expect(data.profile).toMatchObject({ birthYear: 1998, region: 'US' });
  });

  test('asking for a mail does not tell a known address from an unknown one', async () => {
    await signUp(email);

    expect(await askForMail(email)).toMatchObject({ status: 204, data: '' });
    expect(await askForMail(anEmail())).toMatchObject({ status: 204, data: '' });
  });

  test('an address is the same in any case', async () => {
    const { data } = await verify(` ${email.toUpperCase()} `, await getCode(email));

    expect(data.email).toBe(email);
  });

  test('a typed code forgives case, spaces and dashes', async () => {
    const code = (await getCode(email)).toLowerCase();

    expect((await verify(email, ` ${code.slice(0, 4)} - ${code.slice(4)}\n`)).status).toBe(200);
  });

  test("another address's code is wrong", async () => {
    await getCode(email);

    expect(await verify(email, await getCode(anEmail()))).toMatchObject(refusal(401, 'code_wrong'));
  });

  test('any code is wrong for an address that was sent none', async () => {
    expect(await verify(email, 'ABCD2345')).toMatchObject(refusal(401, 'code_wrong'));
  });

  test('a code works once', async () => {
    const code = await getCode(email);
    await verify(email, code);

    expect(await verify(email, code)).toMatchObject(refusal(401, 'code_used'));
  });

  test('a newer code ends the one before it', async () => {
    const older = await getCode(email);
    await getCode(email);

    expect(await verify(email, older)).toMatchObject(refusal(401, 'code_expired'));
  });

  test('the fifth try can still be right', async () => {
    const code = await getCode(email);
    await guessWrong(4);

    expect((await verify(email, code)).status).toBe(200);
  });

  test('five wrong tries lock the code', async () => {
    const code = await getCode(email);
    await guessWrong(5);

    expect(await verify(email, code)).toMatchObject(refusal(401, 'code_locked'));
  });

  test('a new code works after a locked one', async () => {
    await getCode(email);
    await guessWrong(5);

    expect((await verify(email, await getCode(email))).status).toBe(200);
  });

  test("resending does not reset the hour's ten wrong tries", async () => {
    let code;
    for (const tries of [4, 4, 2]) {
      code = await getCode(email);
      await guessWrong(tries);
    }

    expect(await verify(email, code)).toMatchObject(refusal(401, 'code_locked'));
    expect(await askForMail(email)).toMatchObject(refusal(429, 'rate_limited'));
  });

  test('an address gets five mails an hour', async () => {
    const statuses = [];
    for (let count = 0; count < 6; count++) {
      statuses.push((await askForMail(email)).status);
    }

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  test('signing out ends that token and no other', async () => {
    const [phone, tablet] = [await signIn(email), await signIn(email)];

    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await phone.get('/sync')).toMatchObject(refusal(401, 'unauthorized'));
    expect((await tablet.get('/sync')).status).toBe(200);
  });

  test('an unknown token is refused', async () => {
    const response = await withToken(signedOut(), 'made-up').get('/sync');

    expect(response).toMatchObject(refusal(401, 'unauthorized'));
  });

  test.each([
    ['POST', '/auth/sign-out'],
    ['PUT', '/profile'],
    ['PATCH', '/profile'],
    ['GET', '/sync'],
    ['PUT', '/logs/1'],
    ['PUT', '/periods/1'],
    ['DELETE', '/periods/1'],
    ['PUT', '/messages/1'],
    ['DELETE', '/messages'],
    ['POST', '/batch'],
    ['GET', '/export'],
    ['DELETE', '/account'],
  ])('%s %s needs a token', async (method, url) => {
    expect(await signedOut().request({ method, url })).toMatchObject(refusal(401, 'unauthorized'));
  });
});
