const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** False only when the server rejected the request itself, so that repeating it cannot help. */
  get isRetryable(): boolean {
    const { status } = this;
    return status === undefined || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  }
}
