// Writes a database and a backup of the present schema version, with every table filled.
// It fails if they exist: later releases are tested against the fixtures of a released version.
import { mkdirSync, writeFileSync } from 'node:fs';

import { writeBackup } from '../../src/storage/backup/writeBackup';
import { SCHEMA_VERSION } from '../../src/storage/migrate';
import { openStorage } from '../../src/storage/storage';
import { createMemoryDatabase } from '../../test/memoryDatabase';
import { createMemoryFiles } from '../../test/memoryFiles';
import { storeSampleRecords } from '../../test/sampleRecords';

const OUTPUT_DIRECTORY = `test/fixtures/format-${SCHEMA_VERSION}`;

async function writeFormatFixtures(): Promise<void> {
  const database = createMemoryDatabase();
  await database.executeStatement('PRAGMA page_size = 1024');
  const storage = await openStorage(database);
  const files = createMemoryFiles();
  await storeSampleRecords(storage, files);
  await writeBackup(storage, files, 'backup.txt');

  mkdirSync(OUTPUT_DIRECTORY);
  writeFileSync(`${OUTPUT_DIRECTORY}/backup.txt`, await files.cache.readBytes('backup.txt'));
  writeFileSync(`${OUTPUT_DIRECTORY}/starthread.db`, await database.exportFile());
}

void writeFormatFixtures();
