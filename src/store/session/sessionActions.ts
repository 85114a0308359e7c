import { emailSchema } from '@tidewren/core';
import type { AppleRequest, ProfileRequest, SignInReply, VerifyRequest } from '@tidewren/core';
import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit/function';
import type { StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '../../api';
import type { SavedSession } from './savedSession';
import type { SessionKeeper } from './sessionKeeper';

/** The sign-up may have been finished on another phone since, and that account must stay. */
async function eraseIfUnfinished(api: Api) {
  const { profile, hasMore } = await api.records.changesSince(0);
  await (profile || hasMore ? api.auth.signOut() : api.account.erase());
}

export type SessionActions = ReturnType<typeof sessionActions>;

/** An action that the server refuses, or that cannot reach it, rejects with an `ApiError`. */
export function sessionActions(
  backend: AxiosInstance,
  keeper: SessionKeeper,
  saved: StoreApi<SavedSession>,
) {
  const { auth } = createApi(backend);
  const signIn = ({ token, email, profile }: SignInReply) =>
    keeper.begin({ email, profile }, token);

  /** Leaving never waits for the server, which in time drops unused tokens and sign-ups itself. */
  async function leave(tellServer: (api: Api) => Promise<void>) {
    const { session } = keeper.live.getState();
    if (session) {
      await keeper.signOut(session.token);
      tellServer(createApi(backend, { token: session.token })).catch(noop);
    }
  }

  return {
    async requestLink(email: string): Promise<void> {
      await auth.requestLink(email);
      saved.setState({ awaitedEmail: emailSchema.parse(email) });
    },

    cancelLink: (): void => saved.setState({ awaitedEmail: null }),

    signInWithCode: async (request: VerifyRequest) => signIn(await auth.verifyCode(request)),

    signInWithApple: async (request: AppleRequest) => signIn(await auth.verifyApple(request)),

    async createProfile(request: ProfileRequest): Promise<void> {
      const { session } = keeper.live.getState();
      if (session && !session.opened) {
        const profile = await session.api.profile.create(request);
        await keeper.begin({ ...session.user, profile }, session.token);
      }
    },

    /** For a user who is under age, or backs out before making a profile. */
    abandonSignUp: () => leave(eraseIfUnfinished),

    /** Wipes the account from this phone, unsent writes included. */
    signOut: () => leave(api => api.auth.signOut()),

    /** Resolves after the first try. If that fails, the deletion stays pending and is retried. */
    deleteAccount: async (): Promise<void> =>
      keeper.live.getState().session?.opened?.requestDeletion(),
  };
}
