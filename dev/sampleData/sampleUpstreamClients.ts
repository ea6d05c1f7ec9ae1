import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { UpstreamClient, UpstreamClients } from '../../server/relay/upstreamClient';
import { MINUTE_MS } from '../../src/astronomy/units';

import { createSampleFlight, createSamplePlanes, createSampleRoute } from './sampleAircraft';
import {
  createSampleKp,
  createSampleWeather,
  SAMPLE_DEEP_SPACE_LINKS,
  SAMPLE_PLANET_HOSTS,
} from './sampleReports';
import { createSampleSatellites } from './sampleSatellites';

/** The app shows the credit wherever it shows live data, so this labels all of it. */
const SAMPLE_CREDIT = 'Sample data';

function createSampleClient<Data, Parameter = null>(
  createData: (nowMs: number, parameter: Parameter) => Data,
  ageMs = 0,
): UpstreamClient<Data, Parameter> {
  return {
    policy: {
      service: 'sample',
      ttlMs: 5000,
      timeoutMs: 1000,
      spacingMs: 1,
      queueLimit: 1000,
      retryDelayMs: 0,
    },
    fetchSnapshot: async ({ nowMs }, parameter) => ({
      observedAtMs: nowMs - ageMs,
      credit: SAMPLE_CREDIT,
      data: createData(nowMs, parameter),
    }),
  };
}

/** Invented data for every source, timed from the server's clock. Nothing is downloaded. */
export const sampleUpstreamClients: UpstreamClients = {
  weather: createSampleClient(createSampleWeather),
  planes: createSampleClient((nowMs, cell) => ({ aircraft: createSamplePlanes(cell, nowMs) })),
  flight: createSampleClient((nowMs, hex) => ({ aircraft: createSampleFlight(hex, nowMs) })),
  route: createSampleClient((_nowMs, callsign) => ({ airports: createSampleRoute(callsign) })),
  satellites: createSampleClient((nowMs) => ({ satellites: createSampleSatellites(nowMs) })),
  kp: createSampleClient(createSampleKp),
  deepSpaceNetwork: createSampleClient(() => ({ links: SAMPLE_DEEP_SPACE_LINKS })),
  craftNames: createSampleClient(() => ({})),
  sun: createSampleClient(
    () => ({
      instrument: 'SDO AIA',
      wavelengthNm: 19.3,
      jpegBase64: readFileSync(path.join(__dirname, '../../assets/live/sun.jpg'), 'base64'),
    }),
    24 * MINUTE_MS,
  ),
  nova: createSampleClient(() => ({ state: 'quiet', magnitude: 10.1, observerCount: 14 })),
  planetHosts: createSampleClient(() => ({ hosts: SAMPLE_PLANET_HOSTS })),
};
