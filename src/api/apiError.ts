import { ERROR_STATUS, type ErrorCode } from '@tidewren/core';
import type { AxiosResponse } from 'axios';
import { z } from 'zod';

export class ApiError extends Error {
  /** "unreachable" is a network failure, a timeout, or a reply that is not our server's. */
  readonly code: ErrorCode | 'unreachable';
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiError['code'], message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const hasErrorCode = (error: unknown, ...codes: ApiError['code'][]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

const errorReplySchema = z.object({ code: z.string(), message: z.string() });

const isErrorCode = (code: string): code is ErrorCode => code in ERROR_STATUS;

/** A status alone proves nothing: a proxy or a captive portal can answer 200, 401 or 410 too. */
export function errorFrom({ status, data, headers }: AxiosResponse): ApiError {
  const reply = errorReplySchema.safeParse(data).data;
  return reply && isErrorCode(reply.code) && ERROR_STATUS[reply.code] === status
    ? new ApiError(reply.code, reply.message, Number(headers['retry-after']) || undefined)
    : new ApiError('unreachable', `The reply (status ${status}) is not from the Tidewren server.`);
}
