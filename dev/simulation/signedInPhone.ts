import { NO_ENTRIES, type LogEntries } from '@tidewren/core';
import { logOn } from '../../src/store';
import { createFakeBackend, type FakeBackend } from '../fakeBackend';
import { headlessPhone, idle, type HeadlessPhone } from './headlessPhone';

export const TODAY = '2026-05-10';

export async function launchedPhone(backend: FakeBackend): Promise<HeadlessPhone> {
  const phone = headlessPhone(backend.http, `${TODAY}T12:00:00`);
  await phone.launch();
  return phone;
}

export async function signIn(phone: HeadlessPhone, backend: FakeBackend, email: string) {
  await phone.session().requestLink(email);
  await phone.session().signInWithCode({ email, code: backend.mailedCode(email) ?? '' });
  await idle();
}

/** A phone that has signed in to an account on the fake backend, and downloaded it. */
export async function signedInPhone(seed?: Parameters<FakeBackend['seedAccount']>[0]) {
  const backend = createFakeBackend();
  const { email, profile } = backend.seedAccount(seed);

  async function anotherPhone() {
    const phone = await launchedPhone(backend);
    await signIn(phone, backend, email);
    return phone;
  }

  const phone = await anotherPhone();
  backend.requests.length = 0;
  return {
    backend,
    email,
    phone,
    anotherPhone,
    onServer: () => backend.stored(email),
    accountKeys: () => [...phone.storage.rows.keys()].filter(key => key.includes(profile.uid)),
    /** Fails the requests that `appliesTo` picks, or all. Null ends the failure. */
    fail(
      failure: FakeBackend['faults']['failure'],
      appliesTo: FakeBackend['faults']['appliesTo'] = () => true,
    ) {
      Object.assign(backend.faults, { failure, appliesTo });
    },
  };
}

/** Changes some of a day's entries, as the Log sheet would. */
export async function editLog(phone: HeadlessPhone, changes: Partial<LogEntries>, day = TODAY) {
  const entries = logOn(phone.records(), day) ?? NO_ENTRIES;
  phone.account().saveLog(day, { ...entries, ...changes }, 'manual');
  await idle();
}
