import multipart from '@fastify/multipart';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import PQueue from 'p-queue';
import { z } from 'zod';

import {
  LINK_LIFETIME_MS,
  MOMENT_MAX_LEAD_MS,
  momentPayloadSchema,
  type RemoteMoment,
  skyPayloadSchema,
} from '../../src/api/sharingSchemas';
import { getMomentPhase } from '../../src/astronomy/momentCountdown';
import type { Clock } from '../clock';
import type { Database } from '../database';
import { HttpError } from '../errors';

import { assertKnownReferences } from './catalogReferences';
import { hashFile, hashText } from './hashes';
import { withdrawLink } from './linkErasure';
import type { LinkStore } from './linkStore';
import { reencodePoster } from './posterImage';
import { MULTIPART_LIMITS, receiveSkyUpload } from './skyUpload';

interface LinkRouteOptions {
  linkStore: LinkStore;
  database: Database;
  clock: Clock;
}

/** The key also authorizes withdrawal, so only random (version 4) UUIDs are accepted. */
const idempotencyKeySchema = z.uuidv4('Expected a version 4 UUID').toLowerCase();

function parseInput<Output>(name: string, schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const causes = result.error.issues.map(
    ({ path, message }) => `${[name, ...path].join('.')}: ${message}`,
  );
  throw new HttpError(400, 'invalid_request', causes.join('; '));
}

function parseIdempotencyKey(request: FastifyRequest): string {
  return parseInput('Idempotency-Key', idempotencyKeySchema, request.headers['idempotency-key']);
}

function assertUpcoming(startsAtMs: number, nowMs: number): void {
  if (getMomentPhase(startsAtMs, nowMs) === 'done') {
    throw new HttpError(400, 'moment_passed', 'body.startsAt: the moment has already ended.');
  }
  if (startsAtMs > nowMs + MOMENT_MAX_LEAD_MS) {
    throw new HttpError(400, 'moment_too_far', 'body.startsAt: expected at most a year ahead.');
  }
}

export async function linkRoutes(
  server: FastifyInstance,
  { linkStore, database, clock }: LinkRouteOptions,
): Promise<void> {
  await server.register(multipart, { limits: MULTIPART_LIMITS });

  // Uploads wait here in their temporary files, so that a burst holds neither decoded images nor
  // the database connections that the pages need.
  const uploadQueue = new PQueue({ concurrency: 2 });

  server.post('/skies', async (request, reply) => {
    const idempotencyKey = parseIdempotencyKey(request);
    const { payload, posterPath } = await receiveSkyUpload(request);
    const content = parseInput('payload', skyPayloadSchema, payload);
    assertKnownReferences([content.townId, content.recipientTownId], content.objectId);

    const requestHash = hashText(JSON.stringify(content) + (await hashFile(posterPath)));
    const link = await uploadQueue.add(() =>
      linkStore.createLink(
        { kind: 'sky', idempotencyKey, requestHash, clientAddress: normalizeIP(request.ip) },
        async () => ({
          content,
          posterJpeg: await reencodePoster(posterPath),
          expiresAtMs: clock.getTimeMs() + LINK_LIFETIME_MS,
        }),
      ),
    );
    return reply.code(201).send(link);
  });

  server.post('/moments', async (request, reply) => {
    const idempotencyKey = parseIdempotencyKey(request);
    const content = parseInput('body', momentPayloadSchema, request.body);
    assertKnownReferences([content.townId, content.personTownId], content.objectId);

    const requestHash = hashText(JSON.stringify(content));
    const link = await linkStore.createLink(
      { kind: 'moment', idempotencyKey, requestHash, clientAddress: normalizeIP(request.ip) },
      async () => {
        const startsAtMs = Date.parse(content.startsAt);
        assertUpcoming(startsAtMs, clock.getTimeMs());
        return { content, expiresAtMs: startsAtMs + LINK_LIFETIME_MS };
      },
    );
    return reply.code(201).send(link);
  });

  server.get<{ Params: { id: string } }>(
    '/moments/:id',
    async (request, reply): Promise<RemoteMoment> => {
      const { content, ...link } = await linkStore.readLink('moment', request.params.id);
      reply.header('cache-control', 'no-store');
      return { ...link, ...content };
    },
  );

  for (const [url, kind] of [
    ['/skies', 'sky'],
    ['/moments', 'moment'],
  ] as const) {
    server.delete(url, async (request, reply) => {
      await withdrawLink(database, kind, parseIdempotencyKey(request), clock.getTimeMs());
      return reply.code(204).send();
    });
  }
}
