import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { ApiError, errorFrom } from './apiError';

const TIMEOUT_MS = 15_000;

export type SessionEnd = 'expired' | 'erased';

export interface ApiSession {
  token?: string;
  /** Fails the calls under way, and every later one. */
  signal?: AbortSignal;
  /** Called when the server no longer takes the token. */
  onEnd?(end: SessionEnd): Promise<void>;
}

export type Client = ReturnType<typeof createClient>;

/** Every call resolves with a reply from our own server, or rejects with an `ApiError`. */
export function createClient(backend: AxiosInstance, { token, signal, onEnd }: ApiSession) {
  async function send<Reply>(
    request: AxiosRequestConfig,
    isSuccess: (status: number, body: unknown) => boolean,
  ) {
    const response = await backend
      .request<Reply>({
        timeout: TIMEOUT_MS,
        ...request,
        headers: { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) },
        signal,
        validateStatus: () => true,
      })
      .catch((error: unknown) => {
        throw new ApiError('unreachable', String(error));
      });
    if (isSuccess(response.status, response.data)) {
      return response;
    }
    const error = errorFrom(response);
    if (error.code === 'unauthorized') {
      await onEnd?.('expired');
    } else if (error.code === 'account_erased') {
      await onEnd?.('erased');
    }
    throw error;
  }

  const hasField = (status: number, body: unknown, field: string) =>
    status === 200 && typeof body === 'object' && body !== null && field in body;

  return {
    /** `field` is one that our reply always has, and someone else's page does not. */
    async reply<Reply>(field: keyof Reply & string, request: AxiosRequestConfig): Promise<Reply> {
      const response = await send<Reply>(request, (status, body) => hasField(status, body, field));
      return response.data;
    },

    async replyOrNull<Reply>(
      field: keyof Reply & string,
      request: AxiosRequestConfig,
    ): Promise<Reply | null> {
      const response = await send<Reply>(
        request,
        (status, body) => status === 204 || hasField(status, body, field),
      );
      return response.status === 204 ? null : response.data;
    },

    async noContent(request: AxiosRequestConfig): Promise<void> {
      await send(request, status => status === 204);
    },
  };
}
