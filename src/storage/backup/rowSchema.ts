import { getTableColumns, type Column, type Table } from 'drizzle-orm';
import { z } from 'zod';

import { isKnownTimeZone } from '../../astronomy/timeZones';

import { imagePathSchema, type Row } from './backupFormat';

const MAX_DATE_MS = 8.64e15;

/** A column's name gives its unit, and so its valid values. */
const SCHEMAS_BY_COLUMN_NAME: readonly [RegExp, z.ZodType][] = [
  [/Path$/, imagePathSchema],
  [/Ms$/, z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS)],
  [/timeZone$/i, z.string().refine(isKnownTimeZone, 'Expected an IANA time zone')],
  [/latitudeDeg$/i, z.number().min(-90).max(90)],
  [/longitudeDeg$/i, z.number().min(-180).max(180)],
  [/^nightDate$/, z.iso.date()],
];

function createValueSchema(column: Column): z.ZodType {
  const namedSchema = SCHEMAS_BY_COLUMN_NAME.find(([pattern]) => pattern.test(column.name))?.[1];
  if (namedSchema) return namedSchema;
  if (column.enumValues) return z.enum(column.enumValues);
  switch (column.dataType) {
    case 'string':
      return z.string();
    case 'number':
      return z.number();
    case 'boolean':
      return z.boolean();
    case 'json':
      return z.json();
    default:
      throw new TypeError(`Column ${column.name} has unsupported dataType ${column.dataType}`);
  }
}

/** A column that is nullable or has a default may be absent, as it is in an older backup. */
function createColumnSchema(column: Column): z.ZodType {
  const schema = createValueSchema(column);
  if (!column.notNull) return schema.nullish();
  return column.hasDefault ? schema.optional() : schema;
}

export function createRowSchema(table: Table): z.ZodType<Row> {
  const columns = Object.entries(getTableColumns(table));
  return z.object(
    Object.fromEntries(columns.map(([key, column]) => [key, createColumnSchema(column)])),
  );
}
