import { randomBytes } from 'node:crypto';
import type { SignInReply } from '@tidewren/core';
import { ApiError } from '../apiError';
import type { Database } from '../db/database';
import type { Api } from '../http/api';
import { sha256 } from '../sha256';
import { ago, DAY, HOUR } from '../time';

export const TOKEN_LIFETIME = 90 * DAY;
const RENEW_EVERY = HOUR;

interface Session {
  tokenHash: string;
  userId: string;
  hasProfile: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    session: Session;
  }
}

/** Signs in the user with this address, who is created if need be. */
export async function signInByEmail(db: Database, email: string): Promise<SignInReply> {
  return startSession(db, await findOrCreateUser(db, email));
}

/** With no address, the user is always a new one. */
export async function findOrCreateUser(db: Database, email: string | null): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ signed_in_at: new Date() }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function startSession(db: Database, userId: string): Promise<SignInReply> {
  const { profile, email } = await db
    .updateTable('users')
    .set({ signed_in_at: new Date() })
    .where('id', '=', userId)
    .returning(['profile', 'email'])
    .executeTakeFirstOrThrow();
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: userId })
    .execute();
  return { token, profile, email };
}

export async function endSession(db: Database, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

async function resumeSession(db: Database, token: string): Promise<Session> {
  const tokenHash = sha256(token);
  const found = await db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'user_id')
    .select(eb => ['user_id', 'used_at', eb('profile', 'is not', null).as('has_profile')])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();

  if (found?.user_id === null) {
    throw new ApiError('account_erased');
  }
  if (!found || found.used_at < ago(TOKEN_LIFETIME)) {
    throw new ApiError('unauthorized');
  }
  if (found.used_at < ago(RENEW_EVERY)) {
    await db
      .updateTable('sessions')
      .set({ used_at: new Date() })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { tokenHash, userId: found.user_id, hasProfile: Boolean(found.has_profile) };
}

/** Makes every route of this scope need a bearer token, before its body is read. */
export function requireSession(scope: Api, db: Database): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
      throw new ApiError('unauthorized');
    }
    request.session = await resumeSession(db, token);
  });
}
