import { buildServer } from './buildServer';
import { systemClock } from './clock';
import { parseConfig } from './config';
import { closeDatabase, migrateDatabase, openDatabase } from './database';
import { createUpstreamClients } from './relay';
import { registerShutdown } from './shutdown';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const upstreamClients = createUpstreamClients(config, process.env);
  const database = openDatabase(config.databaseUrl);
  await migrateDatabase(database);

  const server = buildServer({ config, database, clock: systemClock, upstreamClients });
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
