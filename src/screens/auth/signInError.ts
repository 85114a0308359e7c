import type { TFunction } from 'i18next';
import { ApiError } from '../../api';
import { auth } from '../../i18n/en/auth';

const hasMessage = (code: string): code is keyof typeof auth.errors => code in auth.errors;

/** What went wrong on the way in, and which step to take next. */
export function describeSignInError(error: Error, t: TFunction): string {
  const code: string = error instanceof ApiError ? error.code : 'other';
  return t(`auth.errors.${hasMessage(code) ? code : 'other'}`);
}
