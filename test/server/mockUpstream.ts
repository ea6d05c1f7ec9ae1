import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createUpstreamClients } from '../../server/relay';

interface MockReply {
  status?: number;
  headers?: Record<string, string>;
  /** Anything but a string or a buffer is sent as JSON. */
  body?: unknown;
  /** The reply is held back until this settles. */
  after?: Promise<unknown>;
}

const BASE_URL_SETTINGS = [
  'WEATHER',
  'AIRCRAFT',
  'ROUTES',
  'SATELLITES',
  'SPACE_WEATHER',
  'DEEP_SPACE_NETWORK',
  'SUN',
  'NOVA',
  'PLANET_HOSTS',
];

/** A loopback server that stands in for every public source. Unknown URLs answer 404. */
export async function startMockUpstream() {
  const replies = new Map<string, MockReply>();
  const requests: { url: string; headers: IncomingHttpHeaders }[] = [];

  const server = createServer(async ({ url = '', headers }, response) => {
    requests.push({ url, headers });
    const reply = [...replies].find(([urlPart]) => url.includes(urlPart))?.[1] ?? { status: 404 };
    const { body = '' } = reply;
    await reply.after;
    response.writeHead(reply.status ?? 200, reply.headers);
    response.end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    requests,
    /** Sets the reply to every URL that contains `urlPart`. */
    setReply: (urlPart: string, reply: MockReply) => void replies.set(urlPart, reply),
    /** The real clients, with every base URL pointing at this server. */
    createClients: (environment = {}) =>
      createUpstreamClients(
        { upstreamContact: 'operator@example.com' },
        {
          ...Object.fromEntries(BASE_URL_SETTINGS.map((name) => [`${name}_BASE_URL`, baseUrl])),
          ...environment,
        },
      ),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
