import { getTableName } from 'drizzle-orm';
import type { z } from 'zod';

import { RECORD_TABLES } from '../tables';

import {
  BACKUP_VERSION,
  entrySchema,
  headerSchema,
  InvalidBackupError,
  type Row,
} from './backupFormat';
import { INITIAL_CHECKSUM, updateChecksum } from './checksum';
import type { LineReader } from './lineReader';
import { createRowSchema } from './rowSchema';

const MAX_HEADER_LENGTH = 1024;
/** Above the base64 length of the largest poster, 8 MB. */
const MAX_ENTRY_LENGTH = 12_000_000;

export type RowsByTableName = Map<string, Row[]>;

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function parseEntryValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  entryNumber: number,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new InvalidBackupError(
    'damaged',
    `Entry ${entryNumber} is invalid: ${result.error.message}`,
  );
}

async function checkHeader(reader: LineReader): Promise<void> {
  const header = headerSchema.safeParse(
    parseJson((await reader.readLine(MAX_HEADER_LENGTH)) ?? ''),
  );
  if (!header.success) throw new InvalidBackupError('foreign', 'Line 1 is not a backup header');
  if (header.data.version > BACKUP_VERSION) {
    throw new InvalidBackupError(
      'newerVersion',
      `Backup version ${header.data.version} exceeds supported version ${BACKUP_VERSION}`,
    );
  }
}

/**
 * Validates a whole backup and returns its rows, or rejects with `InvalidBackupError`. Images go to
 * `stageImage` as they are read, before the checksum has been verified.
 */
export async function readBackup(
  reader: LineReader,
  stageImage: (path: string, base64: string) => Promise<void>,
): Promise<RowsByTableName> {
  await checkHeader(reader);

  const rowSchemas = new Map(
    RECORD_TABLES.map((table) => [getTableName(table), createRowSchema(table)]),
  );
  const rowsByTableName: RowsByTableName = new Map(
    [...rowSchemas.keys()].map((name) => [name, []]),
  );
  let checksum = INITIAL_CHECKSUM;
  let line = await reader.readLine(MAX_ENTRY_LENGTH);

  for (let entryNumber = 1; line !== null; entryNumber++) {
    const value = parseJson(line);
    line = await reader.readLine(MAX_ENTRY_LENGTH);
    const isLastLine = line === null;
    if (value === undefined && isLastLine) break;

    const entry = parseEntryValue(entrySchema, value, entryNumber);
    if (entry.type === 'end') {
      if (entry.checksum === checksum && isLastLine) return rowsByTableName;
      throw new InvalidBackupError(
        'damaged',
        `End entry ${entryNumber} does not match the content`,
      );
    }
    // Hashing the parsed value makes the checksum independent of spacing and escapes.
    checksum = await updateChecksum(checksum, JSON.stringify(value));

    if (entry.type === 'image') {
      if (/[^A-Za-z0-9+/=]/.test(entry.base64) || entry.base64.length % 4 !== 0) {
        throw new InvalidBackupError('damaged', `Image ${entry.path} is not base64`);
      }
      await stageImage(entry.path, entry.base64);
    } else {
      const rowSchema = rowSchemas.get(entry.table);
      if (!rowSchema) throw new InvalidBackupError('damaged', `Unknown table ${entry.table}`);
      rowsByTableName.get(entry.table)?.push(parseEntryValue(rowSchema, entry.row, entryNumber));
    }
  }
  throw new InvalidBackupError('truncated', 'The file has no end entry');
}
