// Generates a migration from src/storage/schema and bundles all migrations as JSON, which Metro
// imports with no plugin.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

execFileSync(
  'npx',
  [
    'drizzle-kit',
    'generate',
    '--dialect=sqlite',
    '--schema=src/storage/schema',
    `--out=${MIGRATIONS_DIRECTORY}`,
  ],
  { stdio: 'inherit' },
);

const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
