import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { developmentDatabaseUrl } from '../../dev/databaseUrl';
import { closeDatabase, type Database, migrateDatabase, openDatabase } from '../../server/database';

export interface TemporaryDatabase {
  name: string;
  url: string;
  database: Database;
  drop(): Promise<void>;
}

/** Runs `statement` on the database at DATABASE_URL, outside any temporary database. */
export async function runAdminStatement(statement: string): Promise<void> {
  const client = new Client(developmentDatabaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const name = `starthread_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${name}`);
  const url = new URL(developmentDatabaseUrl);
  url.pathname = name;
  const database = openDatabase(url.href);
  return {
    name,
    url: url.href,
    database,
    async drop() {
      await closeDatabase(database);
      await runAdminStatement(`drop database ${name} with (force)`);
    },
  };
}

/** Creates a migrated database. The caller drops it. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createEmptyDatabase();
  await migrateDatabase(temporaryDatabase.database);
  return temporaryDatabase;
}
