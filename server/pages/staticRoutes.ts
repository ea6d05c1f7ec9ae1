import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { defaultPalette } from '../../src/theme/palettes';

const MAX_AGE_SECONDS = 3600;

const resolveFromRoot = (directory: string): string => path.join(__dirname, '../..', directory);

export const NIGHT_LIGHTS_DIRECTORY = resolveFromRoot('assets/map/lights');

const DIRECTORIES_BY_PREFIX = {
  '/static/': resolveFromRoot('server/public'),
  '/static/brand/': resolveFromRoot('assets/brand'),
  '/static/fonts/': resolveFromRoot('assets/pages/fonts'),
  '/static/lights/': NIGHT_LIGHTS_DIRECTORY,
  '/static/pictures/': resolveFromRoot('assets/pages'),
};

const PALETTE_CSS = `:root{${Object.entries(defaultPalette)
  .map(([name, color]) => `--${name}:${color}`)
  .join(';')}}`;

export async function staticRoutes(server: FastifyInstance): Promise<void> {
  for (const [prefix, root] of Object.entries(DIRECTORIES_BY_PREFIX)) {
    await server.register(fastifyStatic, {
      prefix,
      root,
      index: false,
      maxAge: MAX_AGE_SECONDS * 1000,
      decorateReply: false,
    });
  }
  server.get('/static/palette.css', async (_request, reply) =>
    reply
      .type('text/css')
      .header('cache-control', `public, max-age=${MAX_AGE_SECONDS}`)
      .send(PALETTE_CSS),
  );
}
