import { linkIdSchema } from '../src/api/sharingSchemas';

import { systemClock } from './clock';
import { parseDatabaseUrl } from './config';
import { closeDatabase, openDatabase } from './database';
import { removeLink } from './links/linkErasure';

/** The operator's command for a reported link: takes the link or its id. */
async function runCommand(linkOrId = ''): Promise<void> {
  const id = /\/[sm]\/([^/?#]+)/.exec(linkOrId)?.[1] ?? linkOrId;
  if (!linkIdSchema.safeParse(id).success) {
    throw new Error('Usage: tsx server/removeLink.ts <link or id>');
  }
  const database = openDatabase(parseDatabaseUrl(process.env));
  const wasRemoved = await removeLink(database, id, systemClock.getTimeMs()).finally(() =>
    closeDatabase(database),
  );
  if (!wasRemoved) throw new Error(`No stored content has the id ${id}.`);
  console.log(`Removed ${id}.`);
}

runCommand(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
