import { startMockUpstream } from './mockUpstream';
import { setUpTestServers } from './testServer';

/** Call at the top of a test file. Each test gets a server whose real clients talk to a new mock. */
export function setUpRelayTests() {
  const servers = setUpTestServers();
  let upstream: Awaited<ReturnType<typeof startMockUpstream>>;
  let server: ReturnType<typeof servers.createServer>;

  const createInstance = (environment = {}) =>
    servers.createServer({ upstreamClients: upstream.createClients(environment) });

  beforeEach(async () => {
    upstream = await startMockUpstream();
    server = createInstance();
  });
  afterEach(() => upstream.close());

  return {
    ...servers,
    createInstance,
    getUpstream: () => upstream,
    setReply: (...parameters: Parameters<typeof upstream.setReply>) =>
      upstream.setReply(...parameters),
    getUpstreamUrls: () => upstream.requests.map(({ url }) => url),
    requestLive: (path: string) => server.inject(`/live/${path}`),
    readLive: async (path: string) => (await server.inject(`/live/${path}`)).json(),
  };
}
