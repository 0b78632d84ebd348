import { join } from 'node:path';

import { runner as runMigrations } from 'node-pg-migrate';
import { Client, Pool, type QueryResultRow } from 'pg';

import { HttpError } from './errors';

const TIMEOUT_MS = 2000;
const MIGRATIONS_DIRECTORY = join(__dirname, 'migrations');

export interface Database {
  /** Rejects with a 503 HttpError when the query fails or times out. */
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The pool discards a connection that fails and opens another on demand, so an outage needs no restart. */
export function connectDatabase(databaseUrl: string, onIdleConnectionError: (error: Error) => void): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    // The first ends our wait on an unresponsive network; the second ends the work in PostgreSQL.
    query_timeout: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
  });
  pool.on('error', onIdleConnectionError);

  return {
    async query<Row extends QueryResultRow>(sql: string, values?: unknown[]) {
      try {
        return (await pool.query<Row>(sql, values)).rows;
      } catch (cause) {
        throw new HttpError(503, 'The database is unavailable', { cause });
      }
    },
    close: () => pool.end(),
  };
}

/** Migrates the connection's current schema. Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS });
  try {
    await client.connect();
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    await runMigrations({
      dbClient: client,
      schema: rows[0]?.schema,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } catch (cause) {
    throw new Error('Could not migrate the database at DATABASE_URL', { cause });
  } finally {
    await client.end();
  }
}
