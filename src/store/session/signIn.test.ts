import { createFakeBackend } from '../../../dev/fakeBackend';
import { idle, MINUTE } from '../../../dev/simulation/headlessPhone';
import { launchedPhone, signedInPhone, signIn } from '../../../dev/simulation/signedInPhone';
import { aPeriod, aProfileRequest } from '../../../dev/testing/factories';

const EMAIL = 'new@tidewren.test';

describe('a new user', () => {
  let backend;
  let phone;
  beforeEach(async () => {
    backend = createFakeBackend();
    phone = await launchedPhone(backend);
  });

  test('starts signed out', () => {
    expect(phone.session()).toMatchObject({ status: 'signedOut', signedOutBecause: null });
  });

  test('still awaits their link after a restart', async () => {
    await phone.session().requestLink(' New@Tidewren.test ');

    await phone.restart();

    expect(phone.session().awaitedEmail).toBe(EMAIL);
  });

  test('can stop waiting for the link', async () => {
    await phone.session().requestLink(EMAIL);

    phone.session().cancelLink();

    expect(phone.session().awaitedEmail).toBeNull();
  });

  test('is told of a wrong code, which is not an expired session', async () => {
    await phone.session().requestLink(EMAIL);

    const attempt = phone.session().signInWithCode({ email: EMAIL, code: 'WRONG' });

    await expect(attempt).rejects.toMatchObject({ code: 'code_wrong' });
    expect(phone.session()).toMatchObject({ signedOutBecause: null, awaitedEmail: EMAIL });
  });

  test('needs a profile, also after a restart', async () => {
    await signIn(phone, backend, EMAIL);

    await phone.restart();

    expect(phone.session()).toMatchObject({
      status: 'needsProfile',
      email: EMAIL,
      awaitedEmail: null,
    });
  });

  test('is signed in once the profile is made', async () => {
    await signIn(phone, backend, EMAIL);

    await phone.session().createProfile(aProfileRequest({ defaultCycleLength: 31 }));

    expect(phone.session().status).toBe('signedIn');
    expect(phone.records().profile.defaultCycleLength).toBe(31);
  });

  test('leaves nothing on the server or the phone by backing out', async () => {
    await signIn(phone, backend, EMAIL);

    await phone.session().abandonSignUp();
    await idle();

    expect(backend.stored(EMAIL)).toBeNull();
    expect([...phone.storage.rows.values()].join()).not.toContain(EMAIL);
  });

  test('can back out while the server is unreachable', async () => {
    await signIn(phone, backend, EMAIL);
    backend.faults.failure = 'unreachable';

    await phone.session().abandonSignUp();

    expect(phone.session().status).toBe('signedOut');
  });

  test('does not erase a sign-up that another phone has finished', async () => {
    await signIn(phone, backend, EMAIL);
    backend.seedAccount({ email: EMAIL, periods: [aPeriod('2026-05-01')] });

    await phone.session().abandonSignUp();
    await idle();

    expect(backend.stored(EMAIL).periods).toHaveLength(1);
  });

  test('is not signed in by a token that an earlier install left in the keychain', async () => {
    await phone.keychain.saveToken(backend.seedAccount().token);

    await phone.restart();

    expect(phone.session()).toMatchObject({ status: 'signedOut', signedOutBecause: null });
    expect(await phone.keychain.readToken()).toBeNull();
  });

  test('keeps no token when the disk cannot store whose it is', async () => {
    phone.storage.setFull(true);

    await expect(signIn(phone, backend, EMAIL)).rejects.toThrow('could not be stored');
    expect(await phone.keychain.readToken()).toBeNull();
  });
});

describe('a returning user', () => {
  test('has their records at launch though the server never answers', async () => {
    const periods = [aPeriod('2026-05-01')];
    const { phone, backend } = await signedInPhone({ periods });
    backend.http.interceptors.request.use(() => new Promise(() => {}));

    await phone.restart();

    expect(phone.records().periods).toEqual(periods);
  });

  test.each(['unreachable', 'timeout', 'serverError'])(
    'stays signed in through "%s"',
    async failure => {
      const { phone, fail } = await signedInPhone();
      fail(failure);

      await phone.restart();
      await phone.pass(MINUTE);

      expect(phone.session().status).toBe('signedIn');
    },
  );

  test('syncs again when the same stores are stopped and started', async () => {
    const { phone, onServer } = await signedInPhone();
    void phone.stores().stop();
    await phone.stores().start();

    phone.account().savePeriod(aPeriod('2026-05-01'));
    await idle();

    expect(onServer().periods).toHaveLength(1);
  });
});
