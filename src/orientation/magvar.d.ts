declare module 'magvar' {
  /** Angles are in degrees and the intensity in nanotesla. */
  export function magneticField(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): { declination: number; inclination: number; f: number };
}
