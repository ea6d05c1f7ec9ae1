import type { DatabaseConnection } from '../services/database';

import migrations from './migrations/statements.json';

/** The count of migrations applied, which SQLite keeps in `user_version`. */
export const SCHEMA_VERSION = migrations.length;

export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number) {
    super(`Database schema version ${databaseVersion} exceeds supported version ${SCHEMA_VERSION}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the pending migrations in one transaction, so a failure leaves the database as it was. */
export async function migrateDatabase(database: DatabaseConnection): Promise<void> {
  const [versionRow] = await database.executeStatement('PRAGMA user_version');
  const databaseVersion = Number(versionRow?.[0]);
  if (databaseVersion > SCHEMA_VERSION) throw new NewerDatabaseError(databaseVersion);
  if (databaseVersion === SCHEMA_VERSION) return;

  await database.executeStatement('BEGIN');
  try {
    for (const statement of migrations.slice(databaseVersion).flat()) {
      await database.executeStatement(statement);
    }
    await database.executeStatement(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    await database.executeStatement('COMMIT');
  } catch (error) {
    await database.executeStatement('ROLLBACK');
    throw error;
  }
}
