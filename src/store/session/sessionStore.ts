import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionEnd } from '../../api';
import type { Account } from '../account';
import type { Phone } from '../phone';
import type { SavedSession } from './savedSession';
import { sessionActions, type SessionActions } from './sessionActions';
import { createSessionKeeper, type LiveSession } from './sessionKeeper';

export interface SessionState extends SessionActions {
  status: 'loading' | 'signedOut' | 'needsProfile' | 'signedIn' | 'unreadable';
  email: string | null;
  /** The address that this phone asked a link for. */
  awaitedEmail: string | null;
  /** Null when the user signed out by hand, or never signed in. */
  signedOutBecause: SessionEnd | null;
  /** Either way nothing was changed. After "readFailed", `start` can be tried again. */
  unreadableBecause: 'newerFormat' | 'readFailed' | null;
  account: Account | null;
}

function statusOf(session: LiveSession | null): SessionState['status'] {
  if (!session) {
    return 'signedOut';
  }
  return session.opened ? 'signedIn' : 'needsProfile';
}

export function createSession(phone: Phone, saved: StoreApi<SavedSession>) {
  const keeper = createSessionKeeper(phone, saved);
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    email: null,
    awaitedEmail: null,
    signedOutBecause: null,
    unreadableBecause: null,
    account: null,
    ...sessionActions(phone.backend, keeper, saved),
  }));
  let isRestored = false;

  function refresh() {
    const { session } = keeper.live.getState();
    const { awaitedEmail, signedOutBecause } = saved.getState();
    if (isRestored) {
      store.setState({
        status: statusOf(session),
        email: session?.user.email ?? null,
        awaitedEmail,
        signedOutBecause,
        unreadableBecause: null,
        account: session?.opened?.account ?? null,
      });
    }
  }
  saved.subscribe(refresh);
  keeper.live.subscribe(refresh);

  return {
    store,
    async restore() {
      await keeper.restore();
      isRestored = true;
      refresh();
    },
    stop: keeper.stop,
  };
}
