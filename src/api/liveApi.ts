import type { AxiosInstance } from 'axios';

import type { LiveRequest } from './liveRequests';
import { createReplySchema, type LiveReply } from './liveSchemas';

export interface LiveApi {
  /**
   * Rejects on a network error, a timeout, an error status or an invalid body. Only the live guard
   * calls it, because it does not check the live setting.
   */
  fetchLive<Data>(request: LiveRequest<Data>, signal: AbortSignal): Promise<LiveReply<Data>>;
}

/** `httpClient` supplies the server's base URL and the timeout. */
export function createLiveApi(httpClient: AxiosInstance): LiveApi {
  return {
    async fetchLive(request, signal) {
      const response = await httpClient.get<unknown>(request.path, { signal });
      return createReplySchema(request.schema).parse(response.data);
    },
  };
}
