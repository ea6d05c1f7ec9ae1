import { z } from 'zod';

import type { AircraftReport } from '../astronomy/aircraft/aircraftReport';
import type { OrbitalElements } from '../astronomy/satellites/orbitalElements';
import { HOUR_MS } from '../astronomy/units';

/** The envelope of every JSON reply under `/live`. */
export interface LiveReply<Data> {
  /** ISO instant that the data describes; the "as of" time. */
  observedAt: string;
  /** Whether the relay could not refresh the data and sent its last valid copy. */
  isStale: boolean;
  /** The attribution that the source requires. It holds no address. */
  credit: string;
  data: Data;
}

export function createReplySchema<Data>(data: z.ZodType<Data>): z.ZodType<LiveReply<Data>> {
  return z.object({ observedAt: z.iso.datetime(), isStale: z.boolean(), credit: z.string(), data });
}

export const aircraftHexSchema = z.string().regex(/^[0-9a-f]{6}$/);
export const callsignSchema = z.string().regex(/^[A-Z0-9]{2,8}$/);

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const weatherSchema = z.object({
  /** In time order: hourly at first, then six-hourly. */
  samples: z.array(z.object({ timeMs: z.number(), cloudFraction: z.number().min(0).max(1) })),
});
export type Weather = z.infer<typeof weatherSchema>;

const aircraftReportSchema: z.ZodType<AircraftReport> = z.object({
  hex: aircraftHexSchema,
  callsign: callsignSchema.nullable(),
  model: z.string().nullable(),
  timeMs: z.number(),
  latitudeDeg: latitudeSchema,
  longitudeDeg: longitudeSchema,
  altitudeM: z.number(),
  groundSpeedMPerSec: z.number().nullable(),
  trackDeg: z.number().nullable(),
  climbRateMPerSec: z.number().nullable(),
});

export const planesSchema = z.object({ aircraft: z.array(aircraftReportSchema) });
export type Planes = z.infer<typeof planesSchema>;

/** `aircraft` is null once the flight has landed or is no longer received. */
export const flightSchema = z.object({ aircraft: aircraftReportSchema.nullable() });
export type Flight = z.infer<typeof flightSchema>;

const airportSchema = z.object({
  code: z.string(),
  city: z.string(),
  latitudeDeg: latitudeSchema,
  longitudeDeg: longitudeSchema,
});
export type Airport = z.infer<typeof airportSchema>;

/** `airports` is in flight order, and empty for an unknown callsign. */
export const routeSchema = z.object({ airports: z.array(airportSchema) });
export type Route = z.infer<typeof routeSchema>;

const orbitalElementsSchema: z.ZodType<OrbitalElements> = z.object({
  noradId: z.number().int(),
  name: z.string(),
  designator: z.string(),
  epochMs: z.number(),
  meanMotionRevPerDay: z.number().positive(),
  eccentricity: z.number(),
  inclinationDeg: z.number(),
  ascendingNodeDeg: z.number(),
  argumentOfPerigeeDeg: z.number(),
  meanAnomalyDeg: z.number(),
  dragTerm: z.number(),
});

export const satellitesSchema = z.object({ satellites: z.array(orbitalElementsSchema) });
export type Satellites = z.infer<typeof satellitesSchema>;

export const MAX_KP = 9;
export const KP_INTERVAL_MS = 3 * HOUR_MS;

export const kpSchema = z.object({
  /** Three-hour intervals in time order. Only `observed` values are measurements. */
  intervals: z.array(
    z.object({
      startMs: z.number(),
      kp: z.number().min(0).max(MAX_KP),
      kind: z.enum(['observed', 'estimated', 'predicted']),
    }),
  ),
});
export type Kp = z.infer<typeof kpSchema>;

const deepSpaceLinkSchema = z.object({
  craftCode: z.string(),
  craftName: z.string(),
  stationId: z.enum(['goldstone', 'madrid', 'canberra']),
  isSending: z.boolean(),
  isReceiving: z.boolean(),
  downlinkBitsPerSec: z.number().positive().nullable(),
  distanceKm: z.number().positive().nullable(),
});
export type DeepSpaceLink = z.infer<typeof deepSpaceLinkSchema>;

/** One link for each craft in contact. An empty list is a valid state of the network. */
export const deepSpaceNetworkSchema = z.object({ links: z.array(deepSpaceLinkSchema) });
export type DeepSpaceNetwork = z.infer<typeof deepSpaceNetworkSchema>;

/** The picture travels with its time, so that a cached copy can never show another's time. */
export const sunSchema = z.object({
  instrument: z.string(),
  wavelengthNm: z.number(),
  jpegBase64: z.string(),
});
export type SunImage = z.infer<typeof sunSchema>;

export const novaSchema = z.object({
  /** `erupting` needs three observers at magnitude 6 or brighter; `unknown` means no reports. */
  state: z.enum(['quiet', 'erupting', 'unknown']),
  /** The median of each observer's latest report. */
  magnitude: z.number().nullable(),
  observerCount: z.number().int(),
});
export type Nova = z.infer<typeof novaSchema>;

const planetHostSchema = z.object({
  /** The id of the star in the bundled catalogue. */
  starId: z.string(),
  planets: z.array(
    z.object({
      name: z.string(),
      discoveryYear: z.number().int().nullable(),
      periodDays: z.number().nullable(),
      isDebated: z.boolean(),
    }),
  ),
});
export type PlanetHost = z.infer<typeof planetHostSchema>;

export const planetHostsSchema = z.object({ hosts: z.array(planetHostSchema) });
export type PlanetHosts = z.infer<typeof planetHostsSchema>;
