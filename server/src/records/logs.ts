import { randomUUID } from 'node:crypto';
import { dailyLogSchema, type DailyLog, type LogWrite } from '@tidewren/core';
import { addImportedLog, applyLogWrite } from './rules';
import type { Write } from './writeOnce';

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
    const before = byDay.get(log.date);
    const id = takenIds.has(log.id) ? randomUUID() : log.id;
    byDay.set(log.date, before ? merge(before, log) : dailyLogSchema.parse({ ...log, id }));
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

export const putLog = async (write: Write, log: LogWrite) =>
  (await mergeLogs(write, [log], applyLogWrite))[0];

export const addLogs = async (write: Write, logs: DailyLog[]): Promise<DailyLog[]> =>
  logs.length > 0 ? mergeLogs(write, logs, addImportedLog) : [];
