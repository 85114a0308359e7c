import { Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool } from 'pg';
import type { Tables } from './tables';

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 5000;

export function openDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection fails its own query, and the pool replaces it. It also emits an error event,
  // which would end the process if nothing listened.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export const isUniqueViolation = (error: unknown): boolean =>
  error instanceof DatabaseError && error.code === '23505';

// Node's socket errors, then PostgreSQL's: connection exception, too many clients, shutting down.
const OUTAGE_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|53300|57P)/;
// pg gives these no code.
const OUTAGE_MESSAGES = /Connection terminated|connection error|when trying to connect/;

/** Tells a database that is away from a query that is wrong. */
export const isDatabaseOutage = (error: { code?: string; message: string }): boolean =>
  OUTAGE_CODES.test(error.code ?? '') || OUTAGE_MESSAGES.test(error.message);
