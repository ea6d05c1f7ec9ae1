import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import sharp from 'sharp';

import type { Files } from '../src/services/files';
import type { Storage } from '../src/storage/storage';
import { ALL_TABLES, RECORD_TABLES } from '../src/storage/tables';

export const SAMPLE_IMAGE_PATH = 'posters/sample.jpg';
const SAMPLE_TITLE = 'Deniz’in doğduğu gece 🌙 "İzmir"';
const SAMPLE_TIME_MS = Date.UTC(1990, 7, 29, 18, 40);

const SAMPLE_VALUES: readonly [RegExp, unknown][] = [
  [/^key$/, 'units'],
  [/^value$/, 'imperial'],
  [/^(title|text|message)$/, SAMPLE_TITLE],
  [/^deliveryState$/, 'sent'],
  [/^objectId$/, 'saturn'],
  [/^showerCode$/, 'PER'],
  [/nightDate$/i, '1990-08-29'],
  [/^year$/, 1990],
  [/^nightCount$/, 1],
  [/^link$/, 'https://starthread.example/s/sample'],
  [/Path$/, SAMPLE_IMAGE_PATH],
  [/Ms$/, SAMPLE_TIME_MS],
  [/timeZone$/i, 'Europe/Istanbul'],
  [/townId$/i, 311046],
  [/townName$/i, 'İzmir'],
  [/latitudeDeg$/i, 38.41273],
  [/longitudeDeg$/i, 27.13838],
  [/Fraction$/, 0.25],
];

function getSampleValue(table: SQLiteTable, column: Column): unknown {
  const foreignKey = getTableConfig(table)
    .foreignKeys.map((key) => key.reference())
    .find(({ columns }) => columns[0]?.name === column.name);
  if (foreignKey) return `${getTableName(foreignKey.foreignTable)}-1`;
  if (column.name === 'id') return `${getTableName(table)}-1`;

  const namedValue = SAMPLE_VALUES.find(([pattern]) => pattern.test(column.name));
  if (namedValue) return namedValue[1];
  if (column.dataType === 'boolean') return true;
  if (column.dataType === 'number') return 5;
  return column.enumValues?.[0] ?? `sample ${column.name}`;
}

/** A row with every column of `table` set, whose foreign keys refer to the other sample rows. */
export function createSampleRow<Table extends SQLiteTable>(table: Table) {
  const entries = Object.entries(getTableColumns(table)).map(([key, column]) => [
    key,
    getSampleValue(table, column),
  ]);
  return Object.fromEntries(entries) as Table['$inferSelect'];
}

/** Stores one sample row in every table, and the image that they refer to. */
export async function storeSampleRecords(storage: Storage, files: Files) {
  const image = sharp({ create: { width: 9, height: 16, channels: 3, background: '#071225' } });
  await files.documents.writeFile(SAMPLE_IMAGE_PATH, await image.jpeg().toBuffer());
  await storage.write(async (queries) => {
    for (const table of ALL_TABLES) await queries.insert(table).values(createSampleRow(table));
  });
}

/** The rows of every table that a backup holds, by table name. */
export function readAllRecords(storage: Storage) {
  return storage.read(async (queries) => {
    const records: Record<string, unknown[]> = {};
    for (const table of RECORD_TABLES)
      records[getTableName(table)] = await queries.select().from(table);
    return records;
  });
}
