import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api, type SessionEnd } from '../../api';
import { openAccount, type OpenAccount } from '../account';
import { accountPrefix, isLeftByAnother } from '../accountKeys';
import { oneAtATime } from '../oneAtATime';
import type { Phone } from '../phone';
import type { SavedSession, User } from './savedSession';

export interface LiveSession {
  user: User;
  token: string;
  api: Api;
  /** Null until the user has a profile. */
  opened: OpenAccount | null;
  stop(): void;
}

export type SessionKeeper = ReturnType<typeof createSessionKeeper>;

/** Begins and ends sessions, keeping the keychain, the disk and the open account in agreement. */
export function createSessionKeeper(phone: Phone, saved: StoreApi<SavedSession>) {
  const { backend, disk, keychain } = phone;
  const live = createStore<{ session: LiveSession | null }>(() => ({ session: null }));
  const inTurn = oneAtATime();

  async function open(user: User, token: string) {
    const calls = new AbortController();
    const endThis = (because: SessionEnd) => inTurn(() => end(token, because));
    const api = createApi(backend, { token, signal: calls.signal, onEnd: endThis });
    const opened =
      user.profile && (await openAccount(phone, api, user.profile, () => endThis('erased')));

    function stop() {
      calls.abort();
      opened?.stop();
    }
    live.setState({ session: { user, token, api, opened, stop } });
  }

  function close() {
    const { session } = live.getState();
    session?.stop();
    live.setState({ session: null });
  }

  async function finishWipe() {
    const { uidToWipe } = saved.getState();
    if (uidToWipe) {
      await disk.erase(key => key.startsWith(accountPrefix(uidToWipe)));
      saved.setState({ uidToWipe: null });
    }
  }

  async function restore() {
    live.getState().session?.stop();
    await finishWipe();
    const { user } = saved.getState();
    const token = user && (await keychain.readToken());
    if (user && token) {
      await open(user, token);
    } else if (user) {
      saved.setState({ user: null, signedOutBecause: 'expired' });
    } else {
      // iOS keeps the keychain when an app is removed, so a token may be an earlier install's.
      await keychain.clearToken();
    }
  }

  async function begin(user: User, token: string) {
    if (live.getState().session?.opened) {
      close();
    }
    await finishWipe();
    const uid = user.profile?.uid;
    if (uid) {
      await disk.erase(key => isLeftByAnother(uid, key));
    }
    // In this order, the app can be killed at any point and never pair a user with another's token.
    await keychain.clearToken();
    saved.setState({ user, signedOutBecause: null });
    if (!(await disk.flush())) {
      throw new Error('The session could not be stored on this phone.');
    }
    await keychain.saveToken(token);
    await open(user, token);
    saved.setState({ awaitedEmail: null });
  }

  async function end(token: string, because: SessionEnd | null) {
    const { session } = live.getState();
    if (session?.token !== token) {
      return;
    }
    const uidToWipe = because === 'expired' ? null : (session.user.profile?.uid ?? null);
    saved.setState({ user: null, signedOutBecause: because, uidToWipe });
    close();
    // Whichever of these fails is done again at the next launch.
    await Promise.allSettled([keychain.clearToken(), finishWipe()]);
    await disk.flush();
  }

  return {
    live,
    restore: () => inTurn(restore),
    begin: (user: User, token: string) => inTurn(() => begin(user, token)),
    /** Wipes the account's rows. */
    signOut: (token: string) => inTurn(() => end(token, null)),
    stop: () => inTurn(async () => live.getState().session?.stop()),
  };
}
