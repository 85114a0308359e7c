import { ApiError } from './apiError';

/** A language model or speech server that the operator runs, with an OpenAI-compatible API. */
export interface EngineSettings {
  /** With or without the closing `/v1`. */
  url: string;
  model?: string;
  key?: string;
}

/** Under the phone's 30 seconds, so that the phone hears of the failure before it gives up. */
const TIME_LIMIT_MS = 25_000;

/** Gives a call to an engine its time limit, and answers `engine_failed` for any failure. */
export async function callEngine<Result>(
  call: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await call(AbortSignal.timeout(TIME_LIMIT_MS));
  } catch (cause) {
    throw new ApiError('engine_failed', { cause });
  }
}

interface EngineRequest {
  path: string;
  headers?: Record<string, string>;
  body: string | FormData;
  signal: AbortSignal;
}

/** Holds the status as its `code`, which is logged. The body is not kept: it can quote the user. */
class EngineRefusal extends Error {
  readonly code: string;

  constructor(status: number) {
    super(`The engine answered ${status}.`);
    this.code = String(status);
  }
}

export async function postToEngine(
  { url, key }: EngineSettings,
  { path, headers, body, signal }: EngineRequest,
): Promise<unknown> {
  const response = await fetch(`${url.replace(/(\/v1)?\/?$/, '')}/v1/${path}`, {
    method: 'POST',
    headers: { ...headers, ...(key && { authorization: `Bearer ${key}` }) },
    body,
    signal,
    // What users say goes to the address that the operator set, and nowhere else.
    redirect: 'error',
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new EngineRefusal(response.status);
  }
  return response.json();
}
