import { getTableName, notInArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Files } from '../../services/files';
import { settings } from '../schema/settings';
import type { Settings } from '../settingsRepository';
import type { Queries, Storage } from '../storage';
import { RECORD_TABLES } from '../tables';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  listImagePaths,
  type BackupEntry,
  type Row,
} from './backupFormat';
import { INITIAL_CHECKSUM, updateChecksum } from './checksum';

const PAGE_ROW_COUNT = 500;

/** Consent to live requests, the location and the widgets' state belong to one phone. */
export const DEVICE_SETTING_KEYS: (keyof Settings)[] = [
  'liveOn',
  'manualTownId',
  'lastSite',
  'lastWidgetUpdate',
];

function readPage(queries: Queries, table: SQLiteTable, offset: number): PromiseLike<Row[]> {
  return queries
    .select()
    .from(table)
    .where(table === settings ? notInArray(settings.key, DEVICE_SETTING_KEYS) : undefined)
    .orderBy(sql`rowid`)
    .limit(PAGE_ROW_COUNT)
    .offset(offset);
}

async function writeEntries(storage: Storage, files: Files, cachePath: string): Promise<void> {
  const imagePaths = new Set<string>();
  let checksum = INITIAL_CHECKSUM;

  async function appendEntries(entries: BackupEntry[]): Promise<void> {
    const lines = entries.map((entry) => JSON.stringify(entry));
    checksum = await updateChecksum(checksum, lines.join(''));
    await files.cache.appendToFile(cachePath, `${lines.join('\n')}\n`);
  }

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
  await files.cache.writeFile(cachePath, `${JSON.stringify(header)}\n`);

  // One read for all tables, so that no write lands between two of them.
  await storage.read(async (queries) => {
    for (const table of RECORD_TABLES) {
      for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
        const rows = await readPage(queries, table, offset);
        if (rows.length === 0) break;
        rows.flatMap(listImagePaths).forEach((path) => imagePaths.add(path));
        await appendEntries(
          rows.map((row) => ({ type: 'record', table: getTableName(table), row })),
        );
      }
    }
  });

  for (const path of imagePaths) {
    // An image that was lost must not prevent the backup of everything else.
    if ((await files.documents.findUri(path)) === null) continue;
    await appendEntries([{ type: 'image', path, base64: await files.documents.readBase64(path) }]);
  }
  await appendEntries([{ type: 'end', checksum }]);
}

/**
 * Writes every record and its images to `cachePath`, holding one page or image in memory at a time.
 * A failure deletes the partial file, which would otherwise take the last of a full disk.
 */
export async function writeBackup(
  storage: Storage,
  files: Files,
  cachePath: string,
): Promise<void> {
  try {
    await writeEntries(storage, files, cachePath);
  } catch (error) {
    await files.cache.deleteFile(cachePath);
    throw error;
  }
}
