import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import {
  type OrbitalElements,
  SPACE_STATION_NORAD_ID,
  TIANGONG_NORAD_ID,
} from '../../../src/astronomy/satellites/orbitalElements';
import { HOUR_MS } from '../../../src/astronomy/units';
import { type UpstreamClients, UpstreamError } from '../upstreamClient';
import { createRowsSchema, parseJson, zonelessUtcSchema } from '../upstreamHttp';

/** The `stations` group also lists modules and docked vehicles, which would repeat each pass. */
const STATION_NORAD_IDS = [SPACE_STATION_NORAD_ID, TIANGONG_NORAD_ID];

const elementsSchema = z
  .object({
    OBJECT_NAME: z.string(),
    OBJECT_ID: z.string(),
    NORAD_CAT_ID: z.number().int(),
    EPOCH: zonelessUtcSchema,
    MEAN_MOTION: z.number().positive(),
    ECCENTRICITY: z.number().min(0).lt(1),
    INCLINATION: z.number(),
    RA_OF_ASC_NODE: z.number(),
    ARG_OF_PERICENTER: z.number(),
    MEAN_ANOMALY: z.number(),
    BSTAR: z.number(),
  })
  .transform((row): OrbitalElements => ({
    noradId: row.NORAD_CAT_ID,
    name: row.OBJECT_NAME,
    designator: row.OBJECT_ID,
    epochMs: row.EPOCH,
    meanMotionRevPerDay: row.MEAN_MOTION,
    eccentricity: row.ECCENTRICITY,
    inclinationDeg: row.INCLINATION,
    ascendingNodeDeg: row.RA_OF_ASC_NODE,
    argumentOfPerigeeDeg: row.ARG_OF_PERICENTER,
    meanAnomalyDeg: row.MEAN_ANOMALY,
    dragTerm: row.BSTAR,
  }));

/** Parses CelesTrak's JSON form of the Orbit Mean-elements Message. */
export function parseOrbitalElements(body: string): OrbitalElements[] {
  return parseJson(createRowsSchema(elementsSchema), body);
}

/**
 * CelesTrak's usage policy allows one download per two-hour update, and requires a client to stop
 * and tell a person after an error status.
 */
export function createSatellitesClient(http: AxiosInstance): UpstreamClients['satellites'] {
  return {
    policy: {
      service: 'satellites',
      ttlMs: 12 * HOUR_MS,
      timeoutMs: 30_000,
      spacingMs: 1000,
      queueLimit: 2,
      retryDelayMs: 2 * HOUR_MS,
    },
    async fetchSnapshot({ nowMs, previous, signal }, group) {
      const { status, data: body } = await http.get<string>('/NORAD/elements/gp.php', {
        params: { GROUP: group, FORMAT: 'JSON' },
        signal,
      });
      if (body.startsWith('GP data has not updated')) {
        if (!previous) throw new UpstreamError('this address already downloaded the current data');
        return previous;
      }
      if (body.startsWith('No GP data found')) throw new UpstreamError(`group ${group} is empty`);
      if (status !== 200) throw new UpstreamError(`status ${status}`, Infinity);
      if (body.startsWith('Invalid query')) throw new UpstreamError('invalid query', Infinity);

      const satellites = parseOrbitalElements(body).filter(
        ({ noradId }) => group !== 'stations' || STATION_NORAD_IDS.includes(noradId),
      );
      if (satellites.length === 0) throw new UpstreamError(`group ${group} has no elements`);
      return { observedAtMs: nowMs, credit: 'CelesTrak, US Space Force', data: { satellites } };
    },
  };
}
