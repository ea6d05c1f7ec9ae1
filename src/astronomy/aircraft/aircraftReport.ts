/** The last position that an airborne aircraft broadcast. Unknown values are `null`. */
export interface AircraftReport {
  /** The 24-bit ICAO address, as six lower-case hexadecimal digits. */
  hex: string;
  callsign: string | null;
  /** ICAO type designator, such as `A21N`. */
  model: string | null;
  timeMs: number;
  latitudeDeg: number;
  longitudeDeg: number;
  altitudeM: number;
  groundSpeedMPerSec: number | null;
  /** Clockwise from true north. */
  trackDeg: number | null;
  climbRateMPerSec: number | null;
}
