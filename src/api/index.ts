import type { AxiosInstance } from 'axios';
import { accountApi } from './account';
import { assistantApi } from './assistant';
import { authApi } from './auth';
import { createClient, type ApiSession } from './client';
import { profileApi } from './profile';
import { recordsApi } from './records';

export { ApiError, hasErrorCode } from './apiError';
export type { SessionEnd } from './client';

export type Api = ReturnType<typeof createApi>;

/** An API keeps the token that it was made with, so no call can go out as another account. */
export function createApi(backend: AxiosInstance, session: ApiSession = {}) {
  const client = createClient(backend, session);
  return {
    auth: authApi(client),
    profile: profileApi(client),
    records: recordsApi(client),
    account: accountApi(client),
    assistant: assistantApi(client),
  };
}
