import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { COORDINATE_DECIMALS } from '../../src/api/liveCoordinates';
import { aircraftHexSchema, callsignSchema, type LiveReply } from '../../src/api/liveSchemas';
import { MINUTE_MS } from '../../src/astronomy/units';
import type { Clock } from '../clock';
import type { Database } from '../database';
import { HttpError } from '../errors';

import { createLiveResources } from './liveResources';
import { Relay, type RelayResult } from './relay';
import { deleteDueEntries } from './relayStore';
import type { UpstreamClients } from './upstreamClient';

const DELETION_INTERVAL_MS = 10 * MINUTE_MS;

interface RelayOptions {
  database: Database;
  clock: Clock;
  upstreamClients: UpstreamClients;
}

function createPositionSchema(decimalCount: number) {
  const createCoordinateSchema = (limitDeg: number) =>
    z
      .string()
      .regex(
        new RegExp(`^-?\\d{1,3}(\\.\\d{1,${decimalCount}})?$`),
        `Expected degrees with at most ${decimalCount} decimals`,
      )
      .transform(Number)
      .pipe(z.number().min(-limitDeg).max(limitDeg));

  return z
    .strictObject({ lat: createCoordinateSchema(90), lon: createCoordinateSchema(180) })
    .transform(({ lat, lon }) => ({ latitudeDeg: lat, longitudeDeg: lon }));
}

async function buildReply<Data>(read: Promise<RelayResult<Data> | null>): Promise<LiveReply<Data>> {
  const result = await read;
  if (!result) {
    throw new HttpError(503, 'source_unavailable', 'The source has not supplied this data yet.');
  }
  const { observedAtMs, isStale, credit, data } = result;
  return { observedAt: new Date(observedAtMs).toISOString(), isStale, credit, data };
}

/** The Fastify plugin for everything under `/live`. */
export async function relayRoutes(
  instance: FastifyInstance,
  { database, clock, upstreamClients }: RelayOptions,
): Promise<void> {
  const server = instance.withTypeProvider<ZodTypeProvider>();
  const relay = new Relay({ database, clock, log: server.log });
  const resources = createLiveResources(relay, upstreamClients);

  const deleteEntries = () =>
    deleteDueEntries(database, clock.getTimeMs()).catch((error: unknown) =>
      server.log.error({ err: error }, 'relay entry deletion failed'),
    );
  const deletionTimer = setInterval(deleteEntries, DELETION_INTERVAL_MS).unref();
  server.addHook('onReady', deleteEntries);
  server.addHook('onClose', () => {
    clearInterval(deletionTimer);
    return relay.close();
  });
  // The phone has its own cache, and no cache in between should keep a URL with a position.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });

  server.get(
    '/live/weather',
    { schema: { querystring: createPositionSchema(COORDINATE_DECIMALS.weather) } },
    ({ query }) => buildReply(resources.readWeather(query)),
  );
  server.get(
    '/live/planes',
    { schema: { querystring: createPositionSchema(COORDINATE_DECIMALS.planes) } },
    ({ query }) => buildReply(resources.readPlanes(query)),
  );
  server.get(
    '/live/flights/:hex',
    { schema: { params: z.object({ hex: aircraftHexSchema }) } },
    ({ params }) => buildReply(resources.readFlight(params.hex)),
  );
  server.get(
    '/live/routes/:callsign',
    { schema: { params: z.object({ callsign: callsignSchema }) } },
    ({ params }) => buildReply(resources.readRoute(params.callsign)),
  );
  server.get('/live/satellites', () => buildReply(resources.readSatellites()));
  server.get('/live/kp', () => buildReply(resources.readKp()));
  server.get('/live/deep-space-network', () => buildReply(resources.readDeepSpaceNetwork()));
  server.get('/live/nova', () => buildReply(resources.readNova()));
  server.get('/live/planet-hosts', () => buildReply(resources.readPlanetHosts()));
  server.get('/live/sun', () => buildReply(resources.readSun()));
  server.get('/live/sun/image', async (_request, reply) => {
    const { data } = await buildReply(resources.readSun());
    return reply.type('image/jpeg').send(Buffer.from(data.jpegBase64, 'base64'));
  });
}
