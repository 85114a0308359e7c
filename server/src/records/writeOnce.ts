import type { FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import type { Database } from '../db/database';
import { sha256 } from '../sha256';

/** Who is writing, and the hash of the request's Idempotency-Key if it has one. */
export interface Writer {
  userId: string;
  keyHash: string | null;
}

export interface Write {
  trx: Database;
  userId: string;
  /** Goes on every row that this write changes. */
  cursor: number;
  /** The request was applied before: change nothing, and answer with what is stored now. */
  isReplay: boolean;
}

export function writerOf({ session, headers, method, url }: FastifyRequest): Writer {
  const key = headers['idempotency-key'];
  // With the route in the hash, a key sent again for another record cannot swallow that write.
  return { userId: session.userId, keyHash: key ? sha256(`${method} ${url} ${key}`) : null };
}

async function isFirstUse(trx: Database, userId: string, keyHash: string) {
  const recorded = await trx
    .insertInto('applied_writes')
    .values({ user_id: userId, key_hash: keyHash })
    .onConflict(conflict => conflict.doNothing())
    .returning('key_hash')
    .executeTakeFirst();
  return recorded !== undefined;
}

/**
 * Runs `apply` in a transaction that first raises the user's cursor. That locks the user's row, so
 * their writes run one at a time and commit in cursor order, and none can outlive an erase.
 */
export function writeOnce<Result>(
  db: Database,
  { userId, keyHash }: Writer,
  apply: (write: Write) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    const { cursor } = await trx
      .updateTable('users')
      .set(eb => ({ cursor: eb('cursor', '+', 1) }))
      .where('id', '=', userId)
      .returning('cursor')
      .executeTakeFirstOrThrow(() => new ApiError('account_erased'));
    const isReplay = keyHash !== null && !(await isFirstUse(trx, userId, keyHash));
    return apply({ trx, userId, cursor, isReplay });
  });
}
