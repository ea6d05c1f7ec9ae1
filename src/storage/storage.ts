import { getTableName, type Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import PQueue from 'p-queue';

import type { DatabaseConnection, SqlValue } from '../services/database';

import { findChangedTableNames } from './changedTables';
import { migrateDatabase } from './migrate';

/** The drizzle query builder that a `read` or `write` callback receives. */
export type Queries = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | '$count'
>;

/**
 * Callbacks run one at a time, because overlapping transactions on one connection roll each other
 * back. A callback that awaits another `read` or `write` therefore deadlocks: pass `queries` on.
 */
export interface Storage {
  read<Result>(run: (queries: Queries) => PromiseLike<Result>): Promise<Result>;
  /** Runs `run` in one transaction, which is rolled back if it throws. */
  write<Result>(run: (queries: Queries) => PromiseLike<Result>): Promise<Result>;
  /** Calls `listener` after each commit that wrote to one of `tables`. Returns the unsubscriber. */
  subscribe(tables: readonly Table[], listener: () => void): () => void;
}

interface Subscription {
  tableNames: string[];
  listener: () => void;
}

/** Migrates `database` to this release's schema. Rejects with `NewerDatabaseError` on a later one. */
export async function openStorage(database: DatabaseConnection): Promise<Storage> {
  await migrateDatabase(database);
  await database.executeStatement('PRAGMA foreign_keys = ON');

  const queue = new PQueue({ concurrency: 1 });
  const subscriptions = new Set<Subscription>();

  function createQueries(onStatement?: (sql: string) => void): SqliteRemoteDatabase {
    return drizzle(async (sql, parameters: SqlValue[], method) => {
      onStatement?.(sql);
      const rows = await database.executeStatement(sql, parameters);
      // For `get`, drizzle expects the first row, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    });
  }

  return {
    read: (run) => queue.add(async () => run(createQueries())),

    async write(run) {
      const changedTableNames = new Set<string>();
      const queries = createQueries((sql) => {
        findChangedTableNames(sql).forEach((name) => changedTableNames.add(name));
      });
      const result = await queue.add(() =>
        queries.transaction(async (transaction) => run(transaction)),
      );
      for (const { tableNames, listener } of [...subscriptions]) {
        if (tableNames.some((name) => changedTableNames.has(name))) listener();
      }
      return result;
    },

    subscribe(tables, listener) {
      const subscription = { tableNames: tables.map(getTableName), listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
  };
}
