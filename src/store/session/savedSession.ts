import { profileSchema } from '@tidewren/core';
import { z } from 'zod';

const sessionSchema = z.object({
  /** Whose the keychain's token is. The profile is as it was at sign-in, or null until made. */
  user: z.object({ email: z.string().nullable(), profile: profileSchema.nullable() }).nullable(),
  awaitedEmail: z.string().nullable(),
  signedOutBecause: z.enum(['expired', 'erased']).nullable(),
  /** Set until that account's rows are gone, so that a wipe survives the app being killed. */
  uidToWipe: z.string().nullable(),
});
export type SavedSession = z.infer<typeof sessionSchema>;
export type User = NonNullable<SavedSession['user']>;

export const NO_SESSION: SavedSession = {
  user: null,
  awaitedEmail: null,
  signedOutBecause: null,
  uidToWipe: null,
};

/** An unreadable session counts as expired: signing in again brings the account's rows back. */
export const savedSessionSchema = sessionSchema.catch({
  ...NO_SESSION,
  signedOutBecause: 'expired',
});
