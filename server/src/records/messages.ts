import type { ChatMessage } from '@tidewren/core';
import { reopensProposal } from './rules';
import type { Write } from './writeOnce';

/** Resolves with null for a cleared message, which stays cleared. */
export async function putMessage(
  { trx, userId, cursor, isReplay }: Write,
  message: ChatMessage,
): Promise<ChatMessage | null> {
  const stored = await trx
    .selectFrom('messages')
    .select('record')
    .where('user_id', '=', userId)
    .where('id', '=', message.id)
    .executeTakeFirst();
  if (stored && (isReplay || stored.record === null || reopensProposal(stored.record, message))) {
    return stored.record;
  }
  await trx
    .insertInto('messages')
    .values({ user_id: userId, id: message.id, record: message, cursor })
    .onConflict(conflict =>
      conflict.columns(['user_id', 'id']).doUpdateSet({ record: message, cursor }),
    )
    .execute();
  return message;
}

export async function clearMessages({ trx, userId, cursor, isReplay }: Write): Promise<void> {
  if (isReplay) {
    return;
  }
  await trx
    .updateTable('messages')
    .set({ record: null, cursor })
    .where('user_id', '=', userId)
    .where('record', 'is not', null)
    .execute();
}
