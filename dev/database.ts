import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { openDatabase } from '../server/src/db/database';
import { migrate } from '../server/src/db/migrate';

const DEBIAN_SOCKETS = '/var/run/postgresql';

/** Debian's PostgreSQL lets the OS user in by its socket alone; Homebrew's trusts localhost. */
function localPostgres(): string {
  const url = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  return existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.5432`) ? `${url}?host=${DEBIAN_SOCKETS}` : url;
}

const postgresUrl = () => process.env.DATABASE_URL || localPostgres();

async function onPostgres(statement: string, values?: string[]) {
  const client = new Client({ connectionString: postgresUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL.`);
  });
  return client.query(statement, values).finally(() => client.end());
}

/**
 * Creates the database if it is missing, on the PostgreSQL at DATABASE_URL or else the local one,
 * and migrates it. Resolves with its address.
 */
export async function prepareDatabase(name: string): Promise<string> {
  const { rowCount } = await onPostgres('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await onPostgres(`create database ${escapeIdentifier(name)} template template0 encoding UTF8`);
  }
  const url = new URL(postgresUrl());
  url.pathname = name;
  const database = openDatabase(url.href);
  await migrate(database).finally(() => database.destroy());
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await onPostgres(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
