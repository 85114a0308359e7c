import { randomUUID } from 'node:crypto';
import { NO_ENTRIES, type DailyLog, type LogWrite } from '@tidewren/core';
import { sql } from 'kysely';
import { isUniqueViolation, type Database } from '../db/database';
import { addImportedLog, applyLogWrite, blankLog } from './rules';
import { writeOnce, type Write, type Writer } from './writeOnce';

/** Stores each log on its day, merged with what is there. Resolves with those days' logs. */
async function mergeLogs<Sent extends DailyLog>(
  { trx, userId, cursor, isReplay }: Write,
  sent: Sent[],
  merge: (stored: DailyLog, sent: Sent) => DailyLog,
): Promise<DailyLog[]> {
  const days = sent.map(log => log.date);
  const ids = sent.map(log => log.id);
  const rows = await trx
    .selectFrom('logs')
    .select('record')
    .where('user_id', '=', userId)
    .where(eb => eb('day', 'in', days).or('id', 'in', ids))
    .execute();
  const takenIds = new Set(rows.map(row => row.record.id));
  const stored = rows.map(row => row.record).filter(log => days.includes(log.date));
  if (isReplay) {
    return stored;
  }

  const byDay = new Map(stored.map(log => [log.date, log]));
  for (const log of sent) {
    // An id that another day has is replaced, so that no log is ever moved.
    const id = takenIds.has(log.id) ? randomUUID() : log.id;
    byDay.set(log.date, merge(byDay.get(log.date) ?? blankLog({ ...log, id }), log));
    takenIds.add(id);
  }
  const logs = [...byDay.values()];
  await trx
    .insertInto('logs')
    .values(logs.map(log => ({ user_id: userId, day: log.date, id: log.id, record: log, cursor })))
    .onConflict(conflict =>
      conflict
        .columns(['user_id', 'day'])
        .doUpdateSet(eb => ({ record: eb.ref('excluded.record'), cursor })),
    )
    .execute();
  return logs;
}

/**
 * Nearly every save finds its day as the phone last saw it, and then all that `writeOnce` does fits
 * in one statement instead of six. Any other save resolves with null, and stores nothing.
 */
async function saveIfUnchanged(db: Database, { userId, keyHash }: Writer, sent: LogWrite) {
  const expected = { id: sent.id, ...(sent.base ?? NO_ENTRIES) };
  const log = applyLogWrite({ ...sent, ...expected }, sent);
  const statement = sql`
    with writer as (
      update users set cursor = cursor + 1 where id = ${userId} returning id, cursor
    ), saved as (
      insert into logs (user_id, day, id, record, cursor)
      select id, ${log.date}, ${log.id}, ${log}, cursor from writer
      on conflict (user_id, day) do update set record = excluded.record, cursor = excluded.cursor
      where logs.record = logs.record || ${expected} -- each expected field has its expected value
      returning user_id
    ), recorded as (
      insert into applied_writes (user_id, key_hash)
      select user_id, ${keyHash} from saved where ${keyHash !== null}
    )
    select from saved
  `;
  try {
    const { rows } = await statement.execute(db);
    return rows.length > 0 ? log : null;
  } catch (error) {
    // A key that was used before, or an id that another day has.
    if (isUniqueViolation(error)) {
      return null;
    }
    throw error;
  }
}

export async function putLog(db: Database, writer: Writer, sent: LogWrite) {
  const saved = await saveIfUnchanged(db, writer, sent);
  if (saved) {
    return saved;
  }
  const [merged] = await writeOnce(db, writer, write => mergeLogs(write, [sent], applyLogWrite));
  return merged;
}

export const addLogs = async (write: Write, logs: DailyLog[]): Promise<DailyLog[]> =>
  logs.length > 0 ? mergeLogs(write, logs, addImportedLog) : [];
