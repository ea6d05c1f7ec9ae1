import { closeDatabase, migrateDatabase, openDatabase } from '../server/database';
import { registerShutdown } from '../server/shutdown';

import { buildDevServer, parseDevConfig } from './buildDevServer';
import { developmentDatabaseUrl } from './databaseUrl';

async function startDevServer(): Promise<void> {
  const config = parseDevConfig(developmentDatabaseUrl);
  const database = openDatabase(config.databaseUrl);
  try {
    await database.$client.query('select 1');
  } catch (error) {
    const { host } = new URL(config.databaseUrl);
    console.log(
      `No database at ${host} (${(error as Error).message}): the app runs without sharing and live data.`,
    );
    return closeDatabase(database);
  }
  await migrateDatabase(database);

  const server = buildDevServer(config, database);
  registerShutdown(async () => {
    await server.close();
    await closeDatabase(database);
  });
  await server.listen({ port: config.port, host: config.host });
  console.log(`Server with sample live data: ${config.publicUrl}`);
}

void startDevServer();
