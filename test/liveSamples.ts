import type { AircraftReport } from '../src/astronomy/aircraft/aircraftReport';
import type { OrbitalElements } from '../src/astronomy/satellites/orbitalElements';

export const SAMPLE_TIME_MS = Date.parse('2027-01-10T03:00:00Z');

export const STATION_ELEMENTS: OrbitalElements = {
  noradId: 25544,
  name: 'ISS (ZARYA)',
  designator: '1998-067A',
  epochMs: SAMPLE_TIME_MS,
  meanMotionRevPerDay: 15.493,
  eccentricity: 0.0007,
  inclinationDeg: 51.633,
  ascendingNodeDeg: 356.5,
  argumentOfPerigeeDeg: 212,
  meanAnomalyDeg: 147.5,
  dragTerm: 0.00017,
};

/** 10 km above the Istanbul test observer, flying east. */
export const OVERHEAD_AIRCRAFT: AircraftReport = {
  hex: '4bb1c7',
  callsign: 'THY7QX',
  model: 'A21N',
  timeMs: SAMPLE_TIME_MS,
  latitudeDeg: 41.01,
  longitudeDeg: 28.98,
  altitudeM: 10_040,
  groundSpeedMPerSec: 250,
  trackDeg: 90,
  climbRateMPerSec: 0,
};
