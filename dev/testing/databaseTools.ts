import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../server/src/db/database';

/** The rows of every table that has any. The catalog names the tables, so none is forgotten. */
export async function everyRow(db: Database): Promise<Record<string, unknown[]>> {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (rows.length > 0) {
      rowsByTable[name] = rows;
    }
  }
  return rowsByTable;
}

export async function emptyTables(db: Database): Promise<void> {
  for (const { name } of await db.introspection.getTables()) {
    await sql`delete from ${sql.table(name)}`.execute(db);
  }
}

/** Moves every stored instant back by an interval such as '15 minutes'. */
export async function letTimePass(db: Database, interval: string): Promise<void> {
  for (const table of await db.introspection.getTables()) {
    for (const { name } of table.columns.filter(column => column.dataType === 'timestamptz')) {
      const earlier = sql`${sql.ref(name)} - ${interval}::interval`;
      await sql`update ${sql.table(table.name)} set ${sql.ref(name)} = ${earlier}`.execute(db);
    }
  }
}

/** Resolves with the process id of a connection once it is waiting for a lock. */
export async function blockedConnection(db: Database): Promise<number> {
  const { rows } = await sql<{ pid: number }>`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows[0]?.pid ?? setTimeout(10).then(() => blockedConnection(db));
}

/** Holds every user's writes back until the transaction that it resolves with is ended. */
export async function holdWrites(db: Database) {
  const trx = await db.startTransaction().execute();
  await trx.selectFrom('users').select('id').forUpdate().execute();
  return trx;
}
