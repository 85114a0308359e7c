import { allLogs } from '..';
import { idle, MINUTE } from '../../../dev/simulation/headlessPhone';
import { editLog, signedInPhone, signIn } from '../../../dev/simulation/signedInPhone';
import { aPeriod, aProfileRequest } from '../../../dev/testing/factories';

const periods = [aPeriod('2026-05-01')];

describe('signing out', () => {
  test('wipes the account from the phone and revokes the token', async () => {
    const { phone, backend, accountKeys } = await signedInPhone({ periods });

    await phone.session().signOut();
    await idle();

    expect(phone.session()).toMatchObject({
      status: 'signedOut',
      signedOutBecause: null,
      account: null,
    });
    expect(accountKeys()).toEqual([]);
    expect(await phone.keychain.readToken()).toBeNull();
    expect(backend.requests).toMatchObject([{ path: '/auth/sign-out' }]);
  });

  test('works with no server and a full disk', async () => {
    const { phone, fail, accountKeys } = await signedInPhone({ periods });
    fail('unreachable');
    phone.storage.setFull(true);
    await editLog(phone, { note: 'Not stored yet' });

    await phone.session().signOut();
    phone.storage.setFull(false);
    await phone.pass(MINUTE);

    expect(accountKeys()).toEqual([]);
  });

  test('finishes at the next launch when the wipe broke off', async () => {
    const { phone, accountKeys } = await signedInPhone({ periods });
    jest.spyOn(phone.storage, 'removeMany').mockRejectedValueOnce(new Error('disk I/O error'));
    await phone.session().signOut();
    expect(accountKeys()).not.toEqual([]);

    await phone.restart();

    expect(accountKeys()).toEqual([]);
  });

  test('is not undone by a late save', async () => {
    const { phone, accountKeys, onServer } = await signedInPhone();
    const account = phone.account();
    await phone.session().signOut();

    account.savePeriod(aPeriod('2026-05-01'));
    await idle();

    expect(accountKeys()).toEqual([]);
    expect(onServer().periods).toEqual([]);
  });
});

describe('an expired session', () => {
  async function expiredWithUnsentNote() {
    const setUp = await signedInPhone({ periods });
    setUp.fail('unauthorized');
    await editLog(setUp.phone, { note: 'Private' });
    setUp.fail(null);
    return setUp;
  }

  test('signs out, and still says why after a restart', async () => {
    const { phone } = await expiredWithUnsentNote();

    await phone.restart();

    expect(phone.session()).toMatchObject({ status: 'signedOut', signedOutBecause: 'expired' });
  });

  test('sends its unsent writes when the same account returns', async () => {
    const { phone, backend, email, onServer } = await expiredWithUnsentNote();

    await signIn(phone, backend, email);

    expect(onServer().logs).toMatchObject([{ note: 'Private' }]);
  });

  test('neither shows nor sends them to another account', async () => {
    const { phone, backend } = await expiredWithUnsentNote();
    const other = backend.seedAccount();

    await signIn(phone, backend, other.email);

    expect(allLogs(phone.records())).toEqual([]);
    expect(backend.stored(other.email).logs).toEqual([]);
  });

  test('keeps only its unsent writes once another account signs in', async () => {
    const { phone, backend, accountKeys } = await expiredWithUnsentNote();

    await signIn(phone, backend, backend.seedAccount().email);
    await phone.session().signOut();

    expect(accountKeys()).toEqual([expect.stringContaining('/queue/')]);
  });

  test('does not send them to a new account with the same address', async () => {
    const { phone, backend, email, onServer, anotherPhone } = await expiredWithUnsentNote();
    await (await anotherPhone()).session().deleteAccount();

    await signIn(phone, backend, email);
    await phone.session().createProfile(aProfileRequest());
    await idle();

    expect(onServer().logs).toEqual([]);
  });
});

describe('deleting the account', () => {
  const ERASED = { status: 'signedOut', signedOutBecause: 'erased' };

  test('erases it on the server, then on the phone', async () => {
    const { phone, onServer, accountKeys } = await signedInPhone({ periods });

    await phone.session().deleteAccount();

    expect(onServer()).toBeNull();
    expect(accountKeys()).toEqual([]);
    expect(phone.session()).toMatchObject(ERASED);
  });

  test('stays pending across a restart, until the server confirms', async () => {
    const { phone, fail } = await signedInPhone();
    fail('serverError');
    await phone.session().deleteAccount();

    await phone.restart();
    expect(phone.sync().deletion).toBe('pending');

    fail(null);
    await phone.pass(MINUTE);
    expect(phone.session()).toMatchObject(ERASED);
  });

  test('sends no record once it was asked for', async () => {
    const { phone, backend } = await signedInPhone();
    await phone.setOnline(false);
    await editLog(phone, { note: 'Private' });
    await phone.session().deleteAccount();

    await phone.setOnline(true);

    expect(backend.requests).toMatchObject([{ method: 'DELETE', path: '/account' }]);
  });

  test('does not wait for a long upload', async () => {
    const { phone, backend } = await signedInPhone();
    backend.http.interceptors.response.use(response => {
      void phone.session().deleteAccount();
      return response;
    });

    ['2026-03-01', '2026-04-01', '2026-05-01'].forEach(day =>
      phone.account().savePeriod(aPeriod(day)),
    );
    await idle();

    expect(backend.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
    expect(phone.session()).toMatchObject(ERASED);
  });

  test('ends in the wipe when the first reply is lost', async () => {
    const { phone, fail, accountKeys } = await signedInPhone({ periods });
    fail('lostReply');
    await phone.session().deleteAccount();
    fail(null);

    await phone.pass(MINUTE);

    expect(phone.session()).toMatchObject(ERASED);
    expect(accountKeys()).toEqual([]);
  });

  test('is not confirmed by an expired token, and goes on at the next sign-in', async () => {
    const { phone, backend, email, fail, onServer } = await signedInPhone();
    fail('unauthorized');

    await phone.session().deleteAccount();
    expect(phone.session().signedOutBecause).toBe('expired');

    fail(null);
    await signIn(phone, backend, email);
    expect(onServer()).toBeNull();
  });

  test('wipes a second phone, whose queue brings nothing back', async () => {
    const { phone, anotherPhone, onServer, accountKeys } = await signedInPhone({ periods });
    await phone.setOnline(false);
    await editLog(phone, { note: 'Private' });
    await (await anotherPhone()).session().deleteAccount();

    await phone.setOnline(true);

    expect(phone.session()).toMatchObject(ERASED);
    expect(accountKeys()).toEqual([]);
    expect(onServer()).toBeNull();
  });
});
