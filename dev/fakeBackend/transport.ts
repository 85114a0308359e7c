import { AxiosError } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { delay } from 'es-toolkit/promise';
import { ApiError } from '../../server/src/apiError';

export interface FakeRequest {
  /** In capitals. */
  method: string;
  path: string;
  query: unknown;
  body: unknown;
  /** Empty when none was sent. */
  token: string;
  idempotencyKey?: string;
}

/** Change these at any time. They hold until they are changed back. */
export interface Faults {
  /** A delay as long as the request's timeout ends in that timeout. */
  delayMs: number;
  /** Only with `lostReply` is the request applied. */
  failure: 'unreachable' | 'timeout' | 'lostReply' | 'serverError' | 'unauthorized' | null;
  /** Which requests the delay and the failure hit. */
  appliesTo(request: FakeRequest): boolean;
}

function toRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const { method = 'get', url = '', params = {}, data, headers } = config;
  return {
    method: method.toUpperCase(),
    path: url,
    query: params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: String(headers.get('Authorization') ?? '').replace('Bearer ', ''),
    idempotencyKey: headers.get('Idempotency-Key')?.toString(),
  };
}

const errorReply = ({ status, code, message }: ApiError) => ({
  status,
  data: JSON.stringify({ code, message }),
});

/** Replies travel as JSON text, so the caller never shares an object with the backend. */
function replyFrom(answer: () => unknown) {
  try {
    const body = answer();
    return body ? { status: 200, data: JSON.stringify(body) } : { status: 204, data: '' };
  } catch (error) {
    if (error instanceof ApiError) {
      return errorReply(error);
    }
    throw error;
  }
}

/** An axios adapter that hands each request to `answer`, unless a fault gets in the way. */
export const createTransport =
  (
    faults: Faults,
    requests: FakeRequest[],
    answer: (request: FakeRequest) => unknown,
  ): AxiosAdapter =>
  async config => {
    const request = toRequest(config);
    requests.push(request);
    const { delayMs, failure } = faults.appliesTo(request) ? faults : { delayMs: 0, failure: null };
    const timeout = config.timeout || Infinity;
    const networkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    if (delayMs > 0) {
      await delay(Math.min(delayMs, timeout));
    }
    if (failure === 'timeout' || delayMs >= timeout) {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    if (failure === 'unreachable') {
      throw networkError();
    }
    const reply = replyFrom(() => {
      if (failure === 'serverError' || failure === 'unauthorized') {
        throw new ApiError(failure === 'serverError' ? 'internal' : 'unauthorized');
      }
      return answer(request);
    });
    if (failure === 'lostReply') {
      throw networkError();
    }

    const response = { ...reply, statusText: '', headers: {}, config };
    if (config.validateStatus && !config.validateStatus(reply.status)) {
      const code = reply.status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(
        `Request failed with status ${reply.status}`,
        code,
        config,
        {},
        response,
      );
    }
    return response;
  };
