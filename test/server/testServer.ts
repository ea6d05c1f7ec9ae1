import { sampleUpstreamClients } from '../../dev/sampleData/sampleUpstreamClients';
import { buildServer } from '../../server/buildServer';
import { type Environment, parseConfig } from '../../server/config';
import type { UpstreamClients } from '../../server/relay';

import { createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase';

const TEST_START_TIME_MS = Date.parse('2027-01-15T19:00:00Z');

const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://sky.example.com',
  UPSTREAM_CONTACT: 'operator@example.com',
};

interface TestServerOptions {
  environment?: Environment;
  upstreamClients?: UpstreamClients;
}

/**
 * Call at the top of a test file. The file gets one temporary database, emptied after each test.
 * `clock.timeMs` is writable and is reset before each test. Servers are closed after each test.
 */
export function setUpTestServers() {
  let temporaryDatabase: TemporaryDatabase;
  const servers: ReturnType<typeof buildServer>[] = [];
  const logLines: string[] = [];
  const clock = { timeMs: TEST_START_TIME_MS, getTimeMs: () => clock.timeMs };

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
  });
  beforeEach(() => {
    clock.timeMs = TEST_START_TIME_MS;
    logLines.length = 0;
  });
  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.close()));
    const pool = temporaryDatabase.database.$client;
    const { rows } = await pool.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    await pool.query(rows.map((row) => `delete from ${row.tablename};`).join(''));
  });
  afterAll(() => temporaryDatabase.drop());

  function createServer({
    environment,
    upstreamClients = sampleUpstreamClients,
  }: TestServerOptions = {}) {
    const server = buildServer({
      config: parseConfig({
        ...TEST_ENVIRONMENT,
        DATABASE_URL: temporaryDatabase.url,
        ...environment,
      }),
      database: temporaryDatabase.database,
      clock,
      upstreamClients,
      logDestination: { write: (line) => logLines.push(line) },
    });
    servers.push(server);
    return server;
  }

  return { clock, logLines, createServer, getTemporaryDatabase: () => temporaryDatabase };
}
