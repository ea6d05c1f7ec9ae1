import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import { getFileUri, type Files } from '../../services/files';
import { settings } from '../schema/settings';
import { summarizeAllSightings } from '../sightingRepository';
import type { Queries, Storage } from '../storage';
import { RECORD_TABLES } from '../tables';

import type { Row } from './backupFormat';
import { createLineReader } from './lineReader';
import { readBackup, type RowsByTableName } from './readBackup';
import { DEVICE_SETTING_KEYS } from './writeBackup';

const STAGING_DIRECTORY = 'restore';
const STAGED_BACKUP_PATH = `${STAGING_DIRECTORY}/backup.txt`;
const INSERT_BATCH_ROW_COUNT = 100;

/** The count of rows that were added to each table. */
export type RestoreSummary = Map<SQLiteTable, number>;

/** Restoring must start no request: uploads become drafts, and live data is not switched on. */
function prepareRows(table: SQLiteTable, rows: Row[]): Row[] {
  if (table === settings)
    return rows.filter((row) => !DEVICE_SETTING_KEYS.some((key) => key === row.key));
  return rows.map((row) =>
    row.deliveryState === 'pending' ? { ...row, deliveryState: 'draft' } : row,
  );
}

async function insertMissingRows(
  queries: Queries,
  rowsByTableName: RowsByTableName,
): Promise<RestoreSummary> {
  const summary: RestoreSummary = new Map();
  for (const table of RECORD_TABLES) {
    const rows = prepareRows(table, rowsByTableName.get(getTableName(table)) ?? []);
    const previousRowCount = await queries.$count(table);
    for (const batch of chunk(rows, INSERT_BATCH_ROW_COUNT)) {
      await queries.insert(table).values(batch).onConflictDoNothing();
    }
    summary.set(table, (await queries.$count(table)) - previousRowCount);
  }
  await summarizeAllSightings(queries);
  return summary;
}

/**
 * Adds the records and images of the backup at `sourceUri` that the phone lacks, and overwrites
 * none. A failure changes nothing; a bad file rejects with `InvalidBackupError`. Calls share one
 * staging directory, so they must not overlap.
 */
export async function restoreBackup(
  storage: Storage,
  files: Files,
  sourceUri: string,
): Promise<RestoreSummary> {
  const { cache, documents } = files;
  const newImagePaths = new Set<string>();

  async function stageImage(path: string, base64: string): Promise<void> {
    if ((await documents.findUri(path)) !== null) return;
    newImagePaths.add(path);
    await cache.writeBase64(`${STAGING_DIRECTORY}/${path}`, base64);
  }

  try {
    await cache.copyFrom(sourceUri, STAGED_BACKUP_PATH);
    const rowsByTableName = await readBackup(
      createLineReader(cache, STAGED_BACKUP_PATH),
      stageImage,
    );
    // Frees the space that the rows need.
    await cache.deleteFile(STAGED_BACKUP_PATH);
    for (const path of newImagePaths) {
      await documents.moveFrom(await getFileUri(cache, `${STAGING_DIRECTORY}/${path}`), path);
    }
    return await storage.write((queries) => insertMissingRows(queries, rowsByTableName));
  } catch (error) {
    for (const path of newImagePaths) await documents.deleteFile(path);
    throw error;
  } finally {
    await cache.deleteDirectory(STAGING_DIRECTORY);
  }
}
