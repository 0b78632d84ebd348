import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

export interface TemporarySchema {
  /** Connections to this URL see only the temporary schema. */
  databaseUrl: string;
  query(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

/** Creates an empty schema, so that tests and benchmarks leave the rest of the database alone. */
export async function createTemporarySchema(databaseUrl: string): Promise<TemporarySchema> {
  const name = `temporary_${randomBytes(8).toString('hex')}`;
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c search_path=${name}`);

  const client = new Client(url.href);
  await client.connect();
  await client.query(`CREATE SCHEMA ${name}`);
  return {
    databaseUrl: url.href,
    query: async (sql, values) => (await client.query(sql, values)).rows,
    async drop() {
      await client.query(`DROP SCHEMA ${name} CASCADE`);
      await client.end();
    },
  };
}
