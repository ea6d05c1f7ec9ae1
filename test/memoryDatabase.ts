import initSqlJs from 'sql.js';

import type { DatabaseConnection, SqlValue } from '../src/services/database';
import { openStorage } from '../src/storage/storage';

export interface MemoryDatabase extends DatabaseConnection {
  /** Returns the content of the equivalent SQLite file. */
  exportFile(): Promise<Uint8Array>;
}

/** Real SQLite in memory: empty, or opened from the content of a database file. */
export function createMemoryDatabase(fileContent?: Uint8Array): MemoryDatabase {
  const opening = initSqlJs().then(({ Database }) => new Database(fileContent));

  return {
    async executeStatement(sql, parameters = []) {
      const [result] = (await opening).exec(sql, parameters);
      return (result?.values ?? []) as SqlValue[][];
    },
    exportFile: async () => (await opening).export(),
  };
}

export function openMemoryStorage() {
  return openStorage(createMemoryDatabase());
}
