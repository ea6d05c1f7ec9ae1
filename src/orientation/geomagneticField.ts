import { magneticField } from 'magvar';

import type { Observer } from '../astronomy/observer';

export interface GeomagneticField {
  /** East of true north is positive. */
  declinationDeg: number;
  /** Below the horizontal is positive. */
  inclinationDeg: number;
  intensityMicrotesla: number;
}

/** WMM2025, extrapolated after 2030. Pass the present time and place, not those of a saved sky. */
export function computeGeomagneticField(observer: Observer, timeMs: number): GeomagneticField {
  const { latitudeDeg, longitudeDeg, elevationM } = observer;
  const field = magneticField(latitudeDeg, longitudeDeg, elevationM / 1000, new Date(timeMs));
  return {
    declinationDeg: field.declination,
    inclinationDeg: field.inclination,
    intensityMicrotesla: field.f / 1000,
  };
}
