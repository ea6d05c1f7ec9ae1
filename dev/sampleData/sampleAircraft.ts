import type { Airport } from '../../src/api/liveSchemas';
import type { AircraftReport } from '../../src/astronomy/aircraft/aircraftReport';
import { computeDestination } from '../../src/astronomy/earthFixedFrame';
import { computeGroundCourse, type GroundPosition } from '../../src/astronomy/geodesy';
import { RADIANS_PER_DEGREE } from '../../src/astronomy/units';

import { getSpreadValue } from './spreadValue';

// Each one-degree cell has the same flights, which cross it on straight lines and then start again.
// An address encodes its cell and flight, so a followed flight is found from its address alone.

const FLIGHT_COUNT = 36;
const PATH_LENGTH_KM = 320;
const MAX_SIDE_OFFSET_KM = 60;
const AIRLINE_CODES = ['THY', 'DLH', 'BAW', 'UAE', 'KLM', 'QTR', 'SIA', 'AFR'];
const MODELS = ['A21N', 'B738', 'A359', 'B77W', 'A320', 'B789'];

const AIRPORTS: Airport[] = (
  [
    ['LHR', 'London', 51.47, -0.46],
    ['FRA', 'Frankfurt', 50.03, 8.57],
    ['MAD', 'Madrid', 40.47, -3.56],
    ['FCO', 'Rome', 41.8, 12.25],
    ['HEL', 'Helsinki', 60.32, 24.96],
    ['KEF', 'Reykjavík', 63.99, -22.61],
    ['CAI', 'Cairo', 30.12, 31.41],
    ['DXB', 'Dubai', 25.25, 55.36],
    ['TBS', 'Tbilisi', 41.67, 44.95],
    ['TUN', 'Tunis', 36.85, 10.23],
    ['DEL', 'Delhi', 28.57, 77.1],
    ['ALA', 'Almaty', 43.35, 77.04],
    ['SIN', 'Singapore', 1.35, 103.99],
    ['HND', 'Tokyo', 35.55, 139.78],
    ['SYD', 'Sydney', -33.95, 151.18],
    ['AKL', 'Auckland', -37.01, 174.79],
    ['JNB', 'Johannesburg', -26.14, 28.25],
    ['LOS', 'Lagos', 6.58, 3.32],
    ['JFK', 'New York', 40.64, -73.78],
    ['LAX', 'Los Angeles', 33.94, -118.41],
    ['YVR', 'Vancouver', 49.19, -123.18],
    ['MEX', 'Mexico City', 19.44, -99.07],
    ['GRU', 'São Paulo', -23.43, -46.47],
    ['SCL', 'Santiago', -33.39, -70.79],
  ] as const
).map(([code, city, latitudeDeg, longitudeDeg]) => ({ code, city, latitudeDeg, longitudeDeg }));

function encodeAddress(cell: GroundPosition, flightIndex: number): number {
  return ((cell.latitudeDeg + 90) * 361 + cell.longitudeDeg + 180) * FLIGHT_COUNT + flightIndex;
}

function decodeAddress(address: number): { cell: GroundPosition; flightIndex: number } {
  const cellIndex = Math.floor(address / FLIGHT_COUNT);
  return {
    cell: { latitudeDeg: Math.floor(cellIndex / 361) - 90, longitudeDeg: (cellIndex % 361) - 180 },
    flightIndex: address % FLIGHT_COUNT,
  };
}

function getTrackDeg(flightIndex: number): number {
  return Math.round(360 * getSpreadValue(flightIndex, 0.618034));
}

function createCallsign(address: number): string {
  return `${AIRLINE_CODES[address % AIRLINE_CODES.length]}${100 + (address % 899)}`;
}

/** Routes are requested by callsign, which is too short to encode a cell. */
const addressesByCallsign = new Map<string, number>();

function createReport(address: number, timeMs: number): AircraftReport {
  const { cell, flightIndex } = decodeAddress(address);
  const trackDeg = getTrackDeg(flightIndex);
  const groundSpeedMPerSec = 215 + (flightIndex % 7) * 7;
  const startKm = PATH_LENGTH_KM * getSpreadValue(flightIndex, Math.SQRT2);
  const alongKm =
    ((startKm + (groundSpeedMPerSec * timeMs) / 1e6) % PATH_LENGTH_KM) - PATH_LENGTH_KM / 2;
  const sideKm = MAX_SIDE_OFFSET_KM * (2 * getSpreadValue(flightIndex, Math.sqrt(3)) - 1) ** 3;
  const bearingDeg = trackDeg + Math.atan2(sideKm, alongKm) / RADIANS_PER_DEGREE;

  const callsign = createCallsign(address);
  addressesByCallsign.set(callsign, address);
  return {
    hex: address.toString(16).padStart(6, '0'),
    callsign,
    model: MODELS[flightIndex % MODELS.length]!,
    timeMs,
    ...computeDestination(cell, bearingDeg, Math.hypot(alongKm, sideKm)),
    altitudeM: 9150 + (flightIndex % 11) * 305,
    groundSpeedMPerSec,
    trackDeg,
    climbRateMPerSec: 0,
  };
}

export function createSamplePlanes(cell: GroundPosition, nowMs: number): AircraftReport[] {
  return Array.from({ length: FLIGHT_COUNT }, (_, index) =>
    createReport(encodeAddress(cell, index), nowMs),
  );
}

export function createSampleFlight(hex: string, nowMs: number): AircraftReport | null {
  const address = parseInt(hex, 16);
  return decodeAddress(address).cell.latitudeDeg <= 90 ? createReport(address, nowMs) : null;
}

/** The two airports that lie best behind and ahead of the flight. */
export function createSampleRoute(callsign: string): Airport[] {
  const address = addressesByCallsign.get(callsign);
  if (address === undefined) return [];

  const { cell, flightIndex } = decodeAddress(address);
  return [-1, 1].map((stepKm) => {
    const step = computeDestination(cell, getTrackDeg(flightIndex), stepKm);
    const computeGainKm = (airport: Airport) =>
      computeGroundCourse(cell, airport).distanceKm - computeGroundCourse(step, airport).distanceKm;
    return AIRPORTS.reduce((best, airport) =>
      computeGainKm(airport) > computeGainKm(best) ? airport : best,
    );
  });
}
