import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { buildServer } from '../server/buildServer';
import type { Clock } from '../server/clock';
import { parseConfig, type ServerConfig } from '../server/config';
import type { Database } from '../server/database';
import { relayEntries, relayQueues } from '../server/schema/relay';

import { sampleUpstreamClients } from './sampleData/sampleUpstreamClients';

const DEFAULT_PORT = '8787';

const clockRequestSchema = z.object({ time: z.iso.datetime({ offset: true }) });

/** The production settings with defaults for a developer's machine. */
export function parseDevConfig(databaseUrl: string): ServerConfig {
  return parseConfig({
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? DEFAULT_PORT}`,
    UPSTREAM_CONTACT: 'developer@example.com',
    RATE_LIMIT_PER_MINUTE: '100000',
    DAILY_UPLOAD_QUOTA: '100000',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
}

/**
 * The real server with sample upstream data, CORS for the preview, and `PUT /dev/clock`, which
 * restarts the server's clock at `{ time }` to match the preview's `time` parameter.
 */
export function buildDevServer(config: ServerConfig, database: Database): FastifyInstance {
  let clockOffsetMs = 0;
  const clock: Clock = { getTimeMs: () => Date.now() + clockOffsetMs };

  // Cached samples were timed by an earlier clock.
  async function clearRelayCache(): Promise<void> {
    await database.delete(relayEntries);
    await database.delete(relayQueues);
  }

  const server = buildServer({ config, database, clock, upstreamClients: sampleUpstreamClients });
  server.addHook('onReady', clearRelayCache);
  server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  server.put('/dev/clock', { schema: { body: clockRequestSchema } }, async (request, reply) => {
    clockOffsetMs = Date.parse(clockRequestSchema.parse(request.body).time) - Date.now();
    await clearRelayCache();
    return reply.code(204).send();
  });
  return server;
}
