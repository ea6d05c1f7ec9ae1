import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '../database';

const DATABASE_NAME = 'starthread.db';

export function createDeviceDatabase(): DatabaseConnection {
  let database: SQLiteDatabase | undefined;

  return {
    async executeStatement(sql, parameters = []) {
      database ??= await openDatabaseAsync(DATABASE_NAME);
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
