import { STATUS_CODES } from 'node:http';

import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An error whose status, code and message are meant for the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Marks a failure to obtain a connection, which drizzle does not wrap in DrizzleQueryError. */
export class DatabaseConnectionError extends Error {}

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof DrizzleQueryError || error instanceof DatabaseConnectionError) {
    return new HttpError(503, 'database_unavailable', 'The database did not answer.');
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 500) {
    return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
  }
  const code = (STATUS_CODES[statusCode] ?? 'Bad Request').toLowerCase().replaceAll(' ', '_');
  return new HttpError(statusCode, code, error.message);
}

/** Converts `error` for the client, and logs it if the server is at fault. */
export function reportError(error: FastifyError, request: FastifyRequest): HttpError {
  const httpError = convertToHttpError(error);
  if (httpError.statusCode >= 500) request.log.error({ err: error }, httpError.code);
  return httpError;
}

/** Sends `{ code, message }`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = reportError(error, request);
  void reply.code(statusCode).send({ code, message });
}
