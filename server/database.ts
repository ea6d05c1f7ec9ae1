import path from 'node:path';

import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

import { DatabaseConnectionError } from './errors';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/** Keys of PostgreSQL advisory locks, which serialize work across server instances. */
export const ADVISORY_LOCKS = { migration: 1, linkCreation: 2 } as const;

export type Database = NodePgDatabase & { $client: Pool };

export type Queries = Pick<NodePgDatabase, 'select' | 'insert' | 'update' | 'delete' | 'execute'>;

export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection also rejects its next query, which reports it. Without these listeners the
  // error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle(pool);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Applies pending migrations. Instances that start together are serialized by a lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCKS.migration]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    // Destroying the session releases the lock.
    client.release(true);
  }
}

/** Runs `run` in a transaction. A connection on which a query failed or timed out is not reused. */
export async function runTransaction<Result>(
  database: Database,
  run: (queries: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new DatabaseConnectionError('Could not obtain a database connection', { cause });
  });
  try {
    const result = await drizzle(client).transaction(run);
    client.release();
    return result;
  } catch (error) {
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}
