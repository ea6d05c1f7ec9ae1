import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { aircraftHexSchema, callsignSchema, type Planes } from '../../../src/api/liveSchemas';
import type { AircraftReport } from '../../../src/astronomy/aircraft/aircraftReport';
import { METERS_PER_FOOT } from '../../../src/astronomy/units';
import type { FetchContext, Snapshot, UpstreamClients, UpstreamPolicy } from '../upstreamClient';
import { createRowsSchema, epochMsSchema, parseJson, readSuccessBody } from '../upstreamHttp';

const METERS_PER_SEC_PER_KNOT = 1852 / 3600;
/** Covers the airliners above about 5 degrees of altitude from anywhere in a one-degree cell. */
const CELL_RADIUS_NAUTICAL_MILES = 110;
/** The `dbFlags` bits of the two programmes through which owners ask not to be identified. */
const PRIVACY_FLAGS = 4 | 8;
const MAX_POSITION_AGE_SEC = 3600;

const POLICY: UpstreamPolicy = {
  service: 'aircraft',
  ttlMs: 15_000,
  timeoutMs: 8000,
  spacingMs: 5000,
  queueLimit: 3,
  retryDelayMs: 15_000,
};

/** Rejects aircraft on the ground (`alt_baro` is "ground"), without a fix or an ICAO address. */
const airborneSchema = z.object({
  hex: aircraftHexSchema,
  type: z.string().refine((signalType) => signalType !== 'adsb_icao_nt'),
  flight: z.string().optional(),
  t: z.string().optional(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  seen_pos: z.number().min(0).max(MAX_POSITION_AGE_SEC).default(0),
  alt_baro: z.number().optional(),
  alt_geom: z.number().optional(),
  gs: z.number().optional(),
  track: z.number().optional(),
  calc_track: z.number().optional(),
  baro_rate: z.number().optional(),
  geom_rate: z.number().optional(),
  dbFlags: z.number().default(0),
});

const replySchema = z.object({ now: epochMsSchema, ac: createRowsSchema(airborneSchema) });

function convertToReport(
  row: z.infer<typeof airborneSchema>,
  nowMs: number,
): AircraftReport | null {
  const altitudeFeet = row.alt_geom ?? row.alt_baro;
  if (altitudeFeet === undefined) return null;

  const climbFeetPerMinute = row.geom_rate ?? row.baro_rate;
  const callsign = callsignSchema.safeParse(row.flight?.replace(/[ @]/g, '')).data ?? null;
  return {
    hex: row.hex,
    callsign: row.dbFlags & PRIVACY_FLAGS ? null : callsign,
    model: row.t ?? null,
    timeMs: Math.round(nowMs - row.seen_pos * 1000),
    latitudeDeg: row.lat,
    longitudeDeg: row.lon,
    altitudeM: Math.round(altitudeFeet * METERS_PER_FOOT),
    groundSpeedMPerSec: row.gs === undefined ? null : Math.round(row.gs * METERS_PER_SEC_PER_KNOT),
    trackDeg: row.track ?? row.calc_track ?? null,
    climbRateMPerSec:
      climbFeetPerMinute === undefined
        ? null
        : Number(((climbFeetPerMinute * METERS_PER_FOOT) / 60).toFixed(1)),
  };
}

async function fetchAircraft(
  http: AxiosInstance,
  path: string,
  { nowMs, signal }: FetchContext<unknown>,
): Promise<Snapshot<Planes>> {
  const response = await http.get<string>(path, { signal });
  const { now, ac } = parseJson(replySchema, readSuccessBody(response, nowMs));
  const aircraft = ac.flatMap((row) => convertToReport(row, now) ?? []);
  return { observedAtMs: now, credit: 'adsb.lol, ODbL 1.0', data: { aircraft } };
}

export function createPlanesClient(http: AxiosInstance): UpstreamClients['planes'] {
  return {
    policy: POLICY,
    fetchSnapshot(context, { latitudeDeg, longitudeDeg }) {
      const path = `/v2/point/${latitudeDeg}/${longitudeDeg}/${CELL_RADIUS_NAUTICAL_MILES}`;
      return fetchAircraft(http, path, context);
    },
  };
}

export function createFlightClient(http: AxiosInstance): UpstreamClients['flight'] {
  return {
    policy: POLICY,
    async fetchSnapshot(context, hex) {
      const snapshot = await fetchAircraft(http, `/v2/hex/${hex}`, context);
      return { ...snapshot, data: { aircraft: snapshot.data.aircraft[0] ?? null } };
    },
  };
}
