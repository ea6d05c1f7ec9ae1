import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/astronomy/units';
import type { UpstreamClients } from '../upstreamClient';
import { parseJson, readSuccessBody } from '../upstreamHttp';

const CREDIT = 'Virtual Radar Server standing data, CC0';
const UNKNOWN_ROUTE_TTL_MS = 6 * HOUR_MS;

const routeFileSchema = z.object({
  _airports: z.array(
    z.object({
      name: z.string(),
      icao: z.string(),
      iata: z.string().nullish(),
      location: z.string().nullish(),
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
    }),
  ),
});

/** Removes the flight number's leading zeros, keeping one if no digit would remain. */
function normalizeCallsign(callsign: string): string {
  return callsign.replace(/^([A-Z]+)0+(?=\d)/, '$1');
}

/** Virtual Radar Server's standing data, as static files. */
export function createRouteClient(http: AxiosInstance): UpstreamClients['route'] {
  return {
    policy: {
      service: 'routes',
      ttlMs: DAY_MS,
      timeoutMs: 8000,
      spacingMs: 1000,
      queueLimit: 6,
      retryDelayMs: 5 * MINUTE_MS,
    },
    async fetchSnapshot({ nowMs, signal }, callsign) {
      const name = normalizeCallsign(callsign);
      const response = await http.get<string>(`/routes/${name.slice(0, 2)}/${name}.json`, {
        signal,
      });
      if (response.status === 404) {
        const data = { airports: [] };
        return { observedAtMs: nowMs, credit: CREDIT, data, ttlMs: UNKNOWN_ROUTE_TTL_MS };
      }

      const { _airports } = parseJson(routeFileSchema, readSuccessBody(response, nowMs));
      const airports = _airports.map((airport) => ({
        code: airport.iata || airport.icao,
        city: airport.location || airport.name,
        latitudeDeg: airport.lat,
        longitudeDeg: airport.lon,
      }));
      return { observedAtMs: nowMs, credit: CREDIT, data: { airports } };
    },
  };
}
