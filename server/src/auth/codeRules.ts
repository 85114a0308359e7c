import { sum, type ErrorCode } from '@tidewren/core';
import { ApiError } from '../apiError';
import { HOUR, MINUTE } from '../time';

/** No 0, 1 or L, which are easily misread, and no vowels, so that a code never spells a word. */
export const CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
export const CODE_MINUTES = 15;

const TRIES_PER_CODE = 5;
const TRIES_PER_HOUR = 10;
const MAILS_PER_HOUR = 5;

/** The rules below take the codes that one address was sent, newest first. */
export interface SentCode {
  sentAt: Date;
  wrongTries: number;
  used: boolean;
}

export const tidyCode = (typed: string): string => typed.replace(/[\s\p{Pd}]/gu, '').toUpperCase();

const ageOf = (code: SentCode, now: Date) => now.getTime() - code.sentAt.getTime();
const wrongTriesOn = (codes: SentCode[]) => sum(codes.map(code => code.wrongTries));
const fillsTheHour = (codes: SentCode[]) =>
  codes.length >= MAILS_PER_HOUR || wrongTriesOn(codes) >= TRIES_PER_HOUR;

/** Also refuses while the hour's tries are spent, since a new code could not work. */
export function checkMailLimit(codes: SentCode[], now: Date): void {
  const blocking = codes.find((_, index) => fillsTheHour(codes.slice(0, index + 1)));
  const wait = blocking ? HOUR - ageOf(blocking, now) : 0;
  if (wait > 0) {
    throw new ApiError('rate_limited', {
      message: 'Too many sign-in tries for this address. Try again in an hour.',
      retryAfterSeconds: Math.ceil(wait / 1000),
    });
  }
}

interface Verdict<Code> {
  refusal: Extract<ErrorCode, `code_${string}`> | null;
  /** The newest code as it must now be stored, when the try changed it. */
  changed?: Code;
}

/** Only the newest code signs in. `match` is the one that was typed, if any was. */
export function judgeTry<Code extends SentCode>(
  codes: Code[],
  match: Code | undefined,
  now: Date,
): Verdict<Code> {
  const [newest] = codes;
  if (match?.used) {
    return { refusal: 'code_used' };
  }
  if (!newest || newest.used || ageOf(newest, now) >= CODE_MINUTES * MINUTE) {
    return { refusal: match ? 'code_expired' : 'code_wrong' };
  }
  const thisHour = codes.filter(code => ageOf(code, now) < HOUR);
  if (newest.wrongTries >= TRIES_PER_CODE || wrongTriesOn(thisHour) >= TRIES_PER_HOUR) {
    return { refusal: 'code_locked' };
  }
  if (!match) {
    return { refusal: 'code_wrong', changed: { ...newest, wrongTries: newest.wrongTries + 1 } };
  }
  return match === newest
    ? { refusal: null, changed: { ...newest, used: true } }
    : { refusal: 'code_expired' };
}
