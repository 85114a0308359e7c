import { ERROR_STATUS, LIMITS, OVERLAP_MESSAGE, type ErrorCode } from '@tidewren/core';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_input: 'The request could not be read.',
  code_wrong: 'That code is not right. Check it and try again.',
  code_used: 'That code has been used already. Ask for a new one.',
  code_expired: 'That code has expired. Use the newest one, or ask for a new one.',
  code_locked: 'Too many wrong tries. Ask for a new code.',
  apple_refused: 'Apple did not confirm this sign-in. Try again.',
  unauthorized: 'Sign in to continue.',
  under_age: 'You are not old enough to use Tidewren where you live.',
  profile_required: 'Create a profile before saving records.',
  not_found: 'There is no such route.',
  period_overlap: OVERLAP_MESSAGE,
  note_too_long: `Joined to the day's other note, this one is over ${LIMITS.noteLength} characters.`,
  account_erased: 'This account has been deleted.',
  too_large: 'The request is too large.',
  unsupported_media: 'This route does not take that content type.',
  no_speech: 'No speech was heard in the recording.',
  rate_limited: 'Too many requests. Try again in a minute.',
  internal: 'Something went wrong on the server. Try again.',
  mail_failed: 'The email could not be sent. Check the address and try again.',
  engine_failed: "Couldn't get an answer. Try again.",
  unavailable: 'The server is not available right now. Try again soon.',
  voice_unavailable: 'Voice is not set up on this server.',
};

interface Details {
  /** Replaces the code's usual message. */
  message?: string;
  retryAfterSeconds?: number;
  /** The failure behind a 5xx. It is logged and never sent. */
  cause?: unknown;
}

/** Thrown anywhere in a request, it becomes the reply `{code, message}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, { message, retryAfterSeconds, cause }: Details = {}) {
    super(message ?? MESSAGES[code], { cause });
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const invalidField = (path: readonly PropertyKey[], problem = 'is not valid'): ApiError =>
  new ApiError('invalid_input', { message: `${path.join('.') || 'body'}: ${problem}` });
