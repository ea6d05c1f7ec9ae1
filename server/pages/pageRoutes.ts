import helmet from '@fastify/helmet';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

import type { Language } from '../../src/text/language';
import type { Clock } from '../clock';
import type { ServerConfig } from '../config';
import { HttpError, reportError } from '../errors';
import type { LinkStore } from '../links/linkStore';

import { renderCalendarFile } from './calendarFile';
import { renderErrorPage } from './errorPage';
import { renderMomentPage } from './momentPage';
import { selectPageLanguage } from './pageLanguage';
import type { PageContext } from './pageLayout';
import { renderSkyPage } from './skyPage';
import { townQuerySchema } from './townForm';

const HTML_TYPE = 'text/html; charset=utf-8';

const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: ["'none'"],
  imgSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  scriptSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

interface PageRouteOptions {
  config: ServerConfig;
  linkStore: LinkStore;
  clock: Clock;
}

interface LinkRoute {
  Params: { id: string };
}

export async function pageRoutes(
  server: FastifyInstance,
  { config, linkStore, clock }: PageRouteOptions,
): Promise<void> {
  function createContext(request: FastifyRequest, senderLanguage?: Language): PageContext {
    return {
      config,
      language: selectPageLanguage(request.headers['accept-language'], senderLanguage),
      nowMs: clock.getTimeMs(),
    };
  }

  await server.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES },
    // Web chat clients embed the link preview image.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // The proxy that terminates TLS decides this for the whole host.
    strictTransportSecurity: false,
  });

  // A cached copy would outlive a withdrawal.
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  });

  server.setErrorHandler((error: FastifyError, request, reply) => {
    const httpError = reportError(error, request);
    return reply
      .code(httpError.statusCode)
      .type(HTML_TYPE)
      .send(renderErrorPage(createContext(request), httpError));
  });

  server.get<LinkRoute>('/s/:id', async (request, reply) => {
    const sky = await linkStore.readLink('sky', request.params.id);
    const context = createContext(request, sky.content.language);
    return reply
      .type(HTML_TYPE)
      .send(renderSkyPage(context, sky, townQuerySchema.parse(request.query)));
  });

  server.get<LinkRoute>('/s/:id/poster.jpg', async (request, reply) => {
    const poster = await linkStore.readPoster(request.params.id);
    return reply.type('image/jpeg').send(poster);
  });

  server.get<LinkRoute>('/m/:id', async (request, reply) => {
    const moment = await linkStore.readLink('moment', request.params.id);
    const context = createContext(request, moment.content.language);
    return reply
      .type(HTML_TYPE)
      .send(renderMomentPage(context, moment, townQuerySchema.parse(request.query)));
  });

  server.get<LinkRoute>('/m/:id/calendar.ics', async (request, reply) => {
    const moment = await linkStore.readLink('moment', request.params.id);
    const { language } = createContext(request, moment.content.language);
    return reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', 'attachment; filename="starthread-moment.ics"')
      .send(renderCalendarFile(moment, language));
  });

  // The root, and links that were cut or extended in a message.
  for (const url of ['/', '/s/*', '/m/*']) {
    server.get(url, () => {
      throw new HttpError(404, 'not_found', 'No such link.');
    });
  }
}
