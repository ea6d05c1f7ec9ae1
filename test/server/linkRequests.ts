import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { buildSkyForm, createPosterImage, MOMENT_PAYLOAD, SKY_PAYLOAD } from '../sharingSamples';

import type { TemporaryDatabase } from './temporaryDatabase';

interface LinkOptions {
  key?: string;
  /** Merged into the sample payload; undefined removes a field. */
  fields?: Record<string, unknown>;
  poster?: Buffer;
  remoteAddress?: string;
}

export async function postSky(
  server: FastifyInstance,
  { key = randomUUID(), fields, poster, remoteAddress }: LinkOptions = {},
) {
  return server.inject({
    method: 'POST',
    url: '/skies',
    headers: { 'idempotency-key': key },
    payload: buildSkyForm(
      { ...SKY_PAYLOAD, ...fields },
      poster ?? (await createPosterImage().jpeg().toBuffer()),
    ),
    remoteAddress,
  });
}

export function postMoment(
  server: FastifyInstance,
  { key = randomUUID(), fields, remoteAddress }: LinkOptions = {},
) {
  return server.inject({
    method: 'POST',
    url: '/moments',
    headers: { 'idempotency-key': key },
    payload: { ...MOMENT_PAYLOAD, ...fields },
    remoteAddress,
  });
}

export function deleteLink(server: FastifyInstance, url: '/skies' | '/moments', key: string) {
  return server.inject({ method: 'DELETE', url, headers: { 'idempotency-key': key } });
}

export function getOutcome(response: { statusCode: number; json(): { code?: string } }) {
  return [response.statusCode, response.json().code];
}

export async function readRows(
  { database }: TemporaryDatabase,
  table: 'links' | 'posters' | 'upload_counts',
) {
  return (await database.$client.query(`select * from ${table}`)).rows;
}
