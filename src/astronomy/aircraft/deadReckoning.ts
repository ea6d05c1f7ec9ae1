import { clamp } from 'es-toolkit';

import { computeDestination } from '../earthFixedFrame';
import type { Observer } from '../observer';
import { MINUTE_MS } from '../units';

import type { AircraftReport } from './aircraftReport';

/** After this time an aircraft may be anywhere in the sky, so its report is not drawn. */
export const MAX_REPORT_AGE_MS = 5 * MINUTE_MS;
/** Climbs and descents level off sooner than a track changes. */
const MAX_CLIMB_DURATION_SEC = 60;

export function isReportUsable(report: AircraftReport, nowMs: number): boolean {
  return nowMs - report.timeMs <= MAX_REPORT_AGE_MS;
}

/** Where the aircraft is at `timeMs` if it has held its track, speed and climb since the report. */
export function estimateAircraftPosition(report: AircraftReport, timeMs: number): Observer {
  const elapsedSec = clamp(timeMs - report.timeMs, -MAX_REPORT_AGE_MS, MAX_REPORT_AGE_MS) / 1000;
  const climbSec = clamp(elapsedSec, -MAX_CLIMB_DURATION_SEC, MAX_CLIMB_DURATION_SEC);
  const speedMPerSec = report.trackDeg === null ? 0 : (report.groundSpeedMPerSec ?? 0);
  return {
    ...computeDestination(report, report.trackDeg ?? 0, (speedMPerSec * elapsedSec) / 1000),
    elevationM: report.altitudeM + (report.climbRateMPerSec ?? 0) * climbSec,
  };
}
