import type { MultipartValue } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';

import { POSTER_LIMITS } from '../../src/api/sharingSchemas';
import { HttpError } from '../errors';

export const MULTIPART_LIMITS = {
  fileSize: POSTER_LIMITS.byteCount,
  fieldSize: 64 * 1024,
  files: 1,
  fields: 1,
};

const PARTS_REQUIREMENT =
  'The body must be multipart/form-data with one payload field and one poster file';

interface SkyUpload {
  payload: unknown;
  /** A temporary file, deleted when the response ends. */
  posterPath: string;
}

function convertMultipartError(error: FastifyError & NodeJS.ErrnoException): Error {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new HttpError(
      413,
      'poster_too_large',
      `poster must be at most ${POSTER_LIMITS.byteCount} bytes.`,
    );
  }
  const isFileSystemError = error.syscall !== undefined;
  return isFileSystemError
    ? error
    : new HttpError(400, 'invalid_request', `${PARTS_REQUIREMENT}: ${error.message}.`);
}

function parsePayloadField(value: unknown): unknown {
  try {
    // The multipart parser has already decoded a field whose content type is JSON.
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    throw new HttpError(400, 'invalid_request', 'payload is not valid JSON.');
  }
}

export async function receiveSkyUpload(request: FastifyRequest): Promise<SkyUpload> {
  const { files, values } = await request.saveRequestFiles().catch((error: FastifyError) => {
    throw convertMultipartError(error);
  });
  const [poster] = files;
  const payload = values.payload as MultipartValue | undefined;
  if (poster?.fieldname !== 'poster' || payload?.type !== 'field') {
    throw new HttpError(400, 'invalid_request', `${PARTS_REQUIREMENT}.`);
  }
  return { payload: parsePayloadField(payload.value), posterPath: poster.filepath };
}
