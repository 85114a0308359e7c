import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import { accounts } from './migrations/001-accounts';
import { records } from './migrations/002-records';

/** They run in the order of their names. Never change one that has shipped: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-records': records,
};

/** Safe to run from several server copies at once: Kysely takes a lock. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
