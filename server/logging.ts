import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

import type { ServerConfig } from './config';

export interface LogDestination {
  write(line: string): void;
}

/** Error messages are left out: those of the database and HTTP clients quote parameters and URLs. */
function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
  const cause = error.cause as { code?: string } | undefined;
  const headerLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    message: error.code ?? cause?.code ?? '',
    stack: (error.stack ?? '').split('\n').slice(headerLineCount).join('\n'),
  };
}

/** Logs name the route pattern, never the URL, so they hold no ids, coordinates or addresses. */
export function createLoggerOptions(
  config: ServerConfig,
  destination?: LogDestination,
): FastifyServerOptions['logger'] {
  return {
    level: config.logLevel,
    stream: destination,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: serializeError,
    },
  };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
    'response',
  );
}
