import type { z } from 'zod';

import type { GroundPosition } from '../astronomy/geodesy';

import { COORDINATE_DECIMALS, roundCoordinate } from './liveCoordinates';
import * as schemas from './liveSchemas';

/** A request to the relay. It never holds an unrounded position. */
export interface LiveRequest<Data> {
  /** The path and query; also the key in the phone's cache. */
  path: string;
  /** How long the phone uses a reply before it asks again. */
  ttlSec: number;
  schema: z.ZodType<Data>;
}

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;
const AIRCRAFT_TTL_SEC = 15;

function buildPositionPath(
  resource: keyof typeof COORDINATE_DECIMALS,
  position: GroundPosition,
): string {
  const latitude = roundCoordinate(position.latitudeDeg, COORDINATE_DECIMALS[resource]);
  const longitude = roundCoordinate(position.longitudeDeg, COORDINATE_DECIMALS[resource]);
  return `/live/${resource}?lat=${latitude}&lon=${longitude}`;
}

export function createWeatherRequest(position: GroundPosition): LiveRequest<schemas.Weather> {
  const path = buildPositionPath('weather', position);
  return { path, ttlSec: 30 * MINUTE_SEC, schema: schemas.weatherSchema };
}

export function createPlanesRequest(position: GroundPosition): LiveRequest<schemas.Planes> {
  const path = buildPositionPath('planes', position);
  return { path, ttlSec: AIRCRAFT_TTL_SEC, schema: schemas.planesSchema };
}

export function createFlightRequest(hex: string): LiveRequest<schemas.Flight> {
  const path = `/live/flights/${encodeURIComponent(hex)}`;
  return { path, ttlSec: AIRCRAFT_TTL_SEC, schema: schemas.flightSchema };
}

export function createRouteRequest(callsign: string): LiveRequest<schemas.Route> {
  const path = `/live/routes/${encodeURIComponent(callsign)}`;
  return { path, ttlSec: 6 * HOUR_SEC, schema: schemas.routeSchema };
}

export const SATELLITES_REQUEST: LiveRequest<schemas.Satellites> = {
  path: '/live/satellites',
  ttlSec: 12 * HOUR_SEC,
  schema: schemas.satellitesSchema,
};

export const KP_REQUEST: LiveRequest<schemas.Kp> = {
  path: '/live/kp',
  ttlSec: 15 * MINUTE_SEC,
  schema: schemas.kpSchema,
};

export const DEEP_SPACE_NETWORK_REQUEST: LiveRequest<schemas.DeepSpaceNetwork> = {
  path: '/live/deep-space-network',
  ttlSec: MINUTE_SEC,
  schema: schemas.deepSpaceNetworkSchema,
};

export const SUN_REQUEST: LiveRequest<schemas.SunImage> = {
  path: '/live/sun',
  ttlSec: 30 * MINUTE_SEC,
  schema: schemas.sunSchema,
};

export const NOVA_REQUEST: LiveRequest<schemas.Nova> = {
  path: '/live/nova',
  ttlSec: HOUR_SEC,
  schema: schemas.novaSchema,
};

export const PLANET_HOSTS_REQUEST: LiveRequest<schemas.PlanetHosts> = {
  path: '/live/planet-hosts',
  ttlSec: 7 * 24 * HOUR_SEC,
  schema: schemas.planetHostsSchema,
};
