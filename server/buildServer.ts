import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance, type FastifyRequest, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { appLinkRoutes } from './appLinkRoutes';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import type { Database } from './database';
import { HttpError, sendError } from './errors';
import { scheduleExpirySweep } from './links/expirySweep';
import { linkRoutes } from './links/linkRoutes';
import { createLinkStore } from './links/linkStore';
import { createLoggerOptions, type LogDestination, logResponse } from './logging';
import { pageRoutes } from './pages/pageRoutes';
import { staticRoutes } from './pages/staticRoutes';
import { relayRoutes, type UpstreamClients } from './relay';

const REQUEST_TIMEOUT_MS = 60_000;
const MAX_JSON_BODY_BYTES = 64 * 1024;

export interface ServerDependencies {
  config: ServerConfig;
  database: Database;
  clock: Clock;
  upstreamClients: UpstreamClients;
  /** Defaults to standard output. */
  logDestination?: LogDestination;
}

/** Static files are counted apart, so that the page for status 429 still gets its stylesheets. */
function buildRateLimitKey({ ip, routeOptions }: FastifyRequest): string {
  return `${normalizeIP(ip)} ${routeOptions.url?.startsWith('/static/') ? 'static' : 'dynamic'}`;
}

/** Returns a server that is not yet listening. The caller migrates and closes the database. */
export function buildServer(dependencies: ServerDependencies): FastifyInstance {
  const { config, database, clock, upstreamClients } = dependencies;
  const server = Fastify({
    logger: createLoggerOptions(config, dependencies.logDestination),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No such route.');
  });
  server.addHook('onResponse', logResponse);

  server.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    keyGenerator: buildRateLimitKey,
  });
  server.get('/health', { config: { rateLimit: false } }, async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });

  const linkStore = createLinkStore(config, database, clock);
  server.register(linkRoutes, { linkStore, database, clock });
  server.register(relayRoutes, { database, clock, upstreamClients });
  server.register(pageRoutes, { config, linkStore, clock });
  server.register(staticRoutes);
  server.register(appLinkRoutes, { config });
  scheduleExpirySweep(server, database, clock);
  return server;
}
