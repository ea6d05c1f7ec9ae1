// Generates a migration from src/storage/schema and bundles all migrations as JSON, which Metro
// imports with no plugin. `--reset`, for unreleased work only, replaces them with one initial
// migration and rewrites the format fixtures.
import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
if (options.reset) rmSync(MIGRATIONS_DIRECTORY, { recursive: true, force: true });

execFileSync(
  'npx',
  [
    'drizzle-kit',
    'generate',
    '--dialect=sqlite',
    '--schema=src/storage/schema',
    `--out=${MIGRATIONS_DIRECTORY}`,
    ...(options.reset ? ['--name=initial'] : []),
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

if (options.reset) {
  execFileSync('npx', ['tsx', 'scripts/storage/writeFormatFixtures.ts'], { stdio: 'inherit' });
}
