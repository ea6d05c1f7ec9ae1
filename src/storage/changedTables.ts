import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { ALL_TABLES } from './tables';

const WRITE_STATEMENT_PATTERN = /^(insert into|update|delete from) "(\w+)"/;

function listWithDependents(tableName: string): string[] {
  const dependents = ALL_TABLES.map(getTableConfig).filter(({ foreignKeys }) =>
    foreignKeys.some((key) => getTableName(key.reference().foreignTable) === tableName),
  );
  return [tableName, ...dependents.flatMap(({ name }) => listWithDependents(name))];
}

/** The tables that a statement built by drizzle can change, foreign-key actions included. */
export function findChangedTableNames(sql: string): string[] {
  const [, operation, tableName] = WRITE_STATEMENT_PATTERN.exec(sql) ?? [];
  if (tableName === undefined) return [];
  return operation === 'delete from' ? listWithDependents(tableName) : [tableName];
}
