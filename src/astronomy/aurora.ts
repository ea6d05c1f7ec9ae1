import { clamp } from 'es-toolkit';

import type { GroundPosition } from './geodesy';
import { RADIANS_PER_DEGREE } from './units';

/** The north pole of the IGRF-14 centred dipole. */
const DIPOLE_POLE = { latitudeRad: 80.8 * RADIANS_PER_DEGREE, longitudeDeg: -72.8 };

/** A line through NOAA's table of the aurora's equatorward edge at midnight, within 0.1°. */
const EDGE_LATITUDE_AT_KP_0_DEG = 66.5;
const EDGE_SHIFT_PER_KP_DEG = 2.045;

function computeGeomagneticLatitudeDeg({ latitudeDeg, longitudeDeg }: GroundPosition): number {
  const latitudeRad = latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeRad = (longitudeDeg - DIPOLE_POLE.longitudeDeg) * RADIANS_PER_DEGREE;
  const sine =
    Math.sin(latitudeRad) * Math.sin(DIPOLE_POLE.latitudeRad) +
    Math.cos(latitudeRad) * Math.cos(DIPOLE_POLE.latitudeRad) * Math.cos(longitudeRad);
  return Math.asin(clamp(sine, -1, 1)) / RADIANS_PER_DEGREE;
}

/**
 * The Kp at which the aurora reaches `position`; above 9 it does not. NOAA's margin for a glow on
 * the horizon is left out, because the dipole already puts Europe about 5° too far north.
 */
export function estimateAuroraKp(position: GroundPosition): number {
  const latitudeDeg = Math.abs(computeGeomagneticLatitudeDeg(position));
  return Math.max(0, (EDGE_LATITUDE_AT_KP_0_DEG - latitudeDeg) / EDGE_SHIFT_PER_KP_DEG);
}
