import { buildDevServer, parseDevConfig } from '../../dev/buildDevServer';
import { registerShutdown } from '../../server/shutdown';
import { createTemporaryDatabase } from '../../test/server/temporaryDatabase';

/** Serves on PORT from a temporary database, which SIGINT or SIGTERM drops. */
async function startServer() {
  const { url, database, drop } = await createTemporaryDatabase();
  const config = parseDevConfig(url);
  const server = buildDevServer(config, database);
  registerShutdown(async () => {
    await server.close();
    await drop();
  });
  await server.listen({ port: config.port, host: config.host });
}

void startServer();
