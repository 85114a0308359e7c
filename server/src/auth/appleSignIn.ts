import type { AppleRequest, SignInReply } from '@tidewren/core';
import { ApiError } from '../apiError';
import type { Database } from '../db/database';
import { sha256 } from '../sha256';
import type { AppleVerifier } from './appleVerifier';
import { findOrCreateUser, startSession } from './sessions';

/** Each identity token has a nonce of its own, so this makes a token work once. */
async function spendNonce(db: Database, nonce: string, expiresAt: Date) {
  await db
    .insertInto('used_apple_nonces')
    .values({ nonce_hash: sha256(nonce), expires_at: expiresAt })
    .onConflict(conflict => conflict.doNothing())
    .returning('nonce_hash')
    .executeTakeFirstOrThrow(() => new ApiError('apple_refused'));
}

export async function signInWithApple(
  db: Database,
  apple: AppleVerifier,
  { identityToken, nonce, authorizationCode }: AppleRequest,
): Promise<SignInReply> {
  const { subject, email, expiresAt } = await apple.verify(identityToken, nonce);
  await spendNonce(db, nonce, expiresAt);
  const refreshToken = await apple.exchange(authorizationCode);

  const known = await db
    .selectFrom('apple_identities')
    .select('user_id')
    .where('subject', '=', subject)
    .executeTakeFirst();
  const userId = known?.user_id ?? (await findOrCreateUser(db, email));
  const linked = await db
    .insertInto('apple_identities')
    .values({ subject, user_id: userId, refresh_token: refreshToken })
    .onConflict(conflict => conflict.column('subject').doUpdateSet({ refresh_token: refreshToken }))
    .returning('user_id')
    .executeTakeFirstOrThrow();
  return startSession(db, linked.user_id);
}

/** Resolves with the refresh tokens that are now to be revoked. */
export async function forgetAppleIdentities(db: Database, userId: string): Promise<string[]> {
  const identities = await db
    .deleteFrom('apple_identities')
    .where('user_id', '=', userId)
    .returning('refresh_token')
    .execute();
  return identities.map(identity => identity.refresh_token);
}
