import { computeDestination } from '../earthFixedFrame';
import { computeGroundCourse, type GroundPosition } from '../geodesy';

import type { AircraftReport } from './aircraftReport';

/** Departure and arrival procedures add this much to a leg, and may point the aircraft any way. */
const TERMINAL_AREA_KM = 150;
const MAX_DETOUR_RATIO = 0.15;

export interface FlightLeg<Airport> {
  origin: Airport;
  destination: Airport;
  /** The part of the leg that lies behind the aircraft, from 0 to 1. */
  progress: number;
}

/**
 * The leg of a published route that the aircraft is flying. Routes can be out of date, so the
 * result is null unless the aircraft is near a leg and, away from its airports, heading along it.
 */
export function findFlightLeg<Airport extends GroundPosition>(
  airports: readonly Airport[],
  report: AircraftReport,
): FlightLeg<Airport> | null {
  const ahead = report.trackDeg === null ? report : computeDestination(report, report.trackDeg, 1);

  const candidates = airports.flatMap((origin, index) => {
    const destination = airports[index + 1];
    if (!destination) return [];

    const legKm = computeGroundCourse(origin, destination).distanceKm;
    const flownKm = computeGroundCourse(origin, report).distanceKm;
    const remainingKm = computeGroundCourse(report, destination).distanceKm;
    const isNearLeg =
      flownKm + remainingKm - legKm <= Math.max(TERMINAL_AREA_KM, legKm * MAX_DETOUR_RATIO);
    const isNearAirport = Math.min(flownKm, remainingKm) <= TERMINAL_AREA_KM;
    const isApproaching = computeGroundCourse(ahead, destination).distanceKm <= remainingKm;
    if (!isNearLeg || !(isApproaching || isNearAirport)) return [];

    return {
      isApproaching,
      leg: { origin, destination, progress: flownKm / (flownKm + remainingKm) || 0 },
    };
  });
  return (candidates.find(({ isApproaching }) => isApproaching) ?? candidates[0])?.leg ?? null;
}
