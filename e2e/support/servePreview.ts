import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { PREVIEW_PORT } from './addresses';

void Fastify()
  .register(fastifyStatic, { root: path.join(__dirname, '../../dev/dist') })
  .listen({ host: '127.0.0.1', port: PREVIEW_PORT });
