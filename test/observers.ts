import type { Observer } from '../src/astronomy/observer';

export const ISTANBUL: Observer = { latitudeDeg: 41.01, longitudeDeg: 28.98, elevationM: 40 };
export const LUXOR: Observer = { latitudeDeg: 25.663, longitudeDeg: 32.637, elevationM: 0 };
export const SYDNEY: Observer = { latitudeDeg: -33.87, longitudeDeg: 151.21, elevationM: 0 };
export const IZMIR: Observer = { latitudeDeg: 38.41, longitudeDeg: 27.14, elevationM: 0 };
export const TROMSO: Observer = { latitudeDeg: 69.65, longitudeDeg: 18.96, elevationM: 0 };
export const NORTH_POLE: Observer = { latitudeDeg: 90, longitudeDeg: 0, elevationM: 0 };
export const SOUTH_POLE: Observer = { latitudeDeg: -90, longitudeDeg: 0, elevationM: 2835 };

/** Converts the `observer` of a reference table's case. */
export function toObserver(row: {
  latitude_deg: number;
  longitude_deg: number;
  elevation_m: number;
}): Observer {
  return {
    latitudeDeg: row.latitude_deg,
    longitudeDeg: row.longitude_deg,
    elevationM: row.elevation_m,
  };
}
