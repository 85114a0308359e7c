import type { ExportFile } from '@tidewren/core';
import type { Database } from '../db/database';
import { readUser } from './profile';
import { toExportFile } from './rules';

const recordsIn = <Kind>(rows: { record: Kind | null }[]) =>
  rows.map(row => row.record).filter(record => record !== null);

async function readAccount(trx: Database, userId: string) {
  const { profile } = await readUser(trx, userId);
  const periods = trx.selectFrom('periods').select('record').where('user_id', '=', userId);
  const logs = trx.selectFrom('logs').select('record').where('user_id', '=', userId);
  const messages = trx.selectFrom('messages').select('record').where('user_id', '=', userId);
  return toExportFile(profile, {
    periods: recordsIn(await periods.execute()),
    logs: recordsIn(await logs.execute()),
    messages: recordsIn(await messages.execute()),
  });
}

/** The account as it stood at one moment. */
export const exportAccount = (db: Database, userId: string): Promise<ExportFile> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(trx => readAccount(trx, userId));
