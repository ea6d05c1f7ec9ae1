import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError } from './apiError';
import { errorBodySchema } from './sharingSchemas';

const REQUEST_TIMEOUT_MS = 15_000;

function convertToApiError(error: AxiosError): ApiError {
  if (!error.response) {
    const code =
      error.code === 'ETIMEDOUT' ? 'timeout' : axios.isCancel(error) ? 'aborted' : 'network_error';
    return new ApiError(code, error.message);
  }
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  return new ApiError(body?.code ?? 'http_error', body?.message ?? `HTTP status ${status}`, status);
}

/** An axios instance for the backend, whose failures reject with ApiError. */
export function createHttpClient(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, (error: AxiosError) =>
    Promise.reject(convertToApiError(error)),
  );
  return client;
}
