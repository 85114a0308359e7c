import type { SyncReply } from '@tidewren/core';
import { sql } from 'kysely';
import { readUser } from '../account/profile';
import type { Database } from '../db/database';
import { PAGE_SIZE, toSyncPage, type Change } from './syncPage';

export async function readChanges(db: Database, userId: string, since: number): Promise<SyncReply> {
  const user = await readUser(db, userId);
  // A phone can only be ahead of a database that was restored from a backup. It starts over.
  const after = since > user.cursor ? 0 : since;

  // One statement sees all three tables at one moment. "With ties" keeps the rows of one write on
  // one page, so the next page can start after its cursor. With the size in a subquery, PostgreSQL
  // plans to stop early. Otherwise it sorts a whole account for each page, if it took it for small.
  const { rows } = await sql<Change>`
    select type, id, record, cursor from (
      select 'log' as type, id, record, cursor, user_id from logs
      union all select 'period', id, record, cursor, user_id from periods
      union all select 'message', id, record, cursor, user_id from messages
    ) as changes
    where user_id = ${userId} and cursor > ${after}
    order by cursor
    fetch first (select ${sql.lit(PAGE_SIZE)}) rows with ties
  `.execute(db);

  return { profile: user.profile, ...toSyncPage(rows, after) };
}
