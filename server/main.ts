import { buildServer } from './buildServer';
import { systemClock } from './clock';
import { parseConfig } from './config';
import { closeDatabase, migrateDatabase, openDatabase } from './database';
import { registerShutdown } from './shutdown';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const database = openDatabase(config.databaseUrl);
  await migrateDatabase(database);

  const server = buildServer({ config, database, clock: systemClock });
  registerShutdown(async () => {
    await server.close();
    await closeDatabase(database);
  });
  await server.listen({ port: config.port, host: config.host });
}

startServer().catch((error: Error) => {
  console.error(`The server did not start. ${error.message || String(error.stack)}`);
  process.exit(1);
});
