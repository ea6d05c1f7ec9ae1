import { clamp } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

import { createLocalFrame, type LocalFrame, writeLocalOffset } from '../earthFixedFrame';
import type { MovingObject } from '../movingObject';
import type { Observer } from '../observer';
import type { SlicedTask } from '../slices';

import type { AircraftReport } from './aircraftReport';
import { estimateAircraftPosition, isReportUsable, MAX_REPORT_AGE_MS } from './deadReckoning';

/** Sets the drawn size only: the brightness of an aircraft's lights is unknown. */
const DRAWN_MAGNITUDE = 1;
/** The motion is linearised over the interval at which reports arrive. */
const VELOCITY_BASELINE_MS = 15_000;
/** A new report moves the aircraft onto its corrected path over this time, not in one jump. */
const CORRECTION_DURATION_MS = 2000;
/** Lower aircraft crowd the horizon, and are named only when centred. */
const MIN_LABELLED_SLOPE = Math.sin(Math.PI / 12);
const AIRCRAFT_PER_YIELD = 10;

export function getAircraftId(hex: string): string {
  return `aircraft-${hex}`;
}

export function getFlightName({ callsign, hex }: AircraftReport): string {
  return callsign ?? hex.toUpperCase();
}

/** The East-North-Up vector from the frame's origin to the aircraft's estimated position. */
export function computeAircraftOffsetKm(
  report: AircraftReport,
  frame: LocalFrame,
  timeMs: number,
): vec3 {
  const { originKm } = createLocalFrame(estimateAircraftPosition(report, timeMs));
  return writeLocalOffset(originKm, originKm, frame);
}

function createAircraftObject(
  report: AircraftReport,
  frame: LocalFrame,
  nowMs: number,
  previous: MovingObject | undefined,
): MovingObject {
  const offsetKm = computeAircraftOffsetKm(report, frame, nowMs);
  const velocityKmPerMs = computeAircraftOffsetKm(report, frame, nowMs + VELOCITY_BASELINE_MS);
  vec3.subtract(velocityKmPerMs, velocityKmPerMs, offsetKm);
  vec3.scale(velocityKmPerMs, velocityKmPerMs, 1 / VELOCITY_BASELINE_MS);

  const rangeKm = vec3.length(offsetKm);
  const correctionKm: vec3 = [0, 0, 0];
  if (previous) {
    previous.writeDirection(correctionKm, nowMs);
    vec3.subtract(correctionKm, vec3.scale(correctionKm, correctionKm, rangeKm), offsetKm);
  }

  const { callsign } = report;
  return {
    id: getAircraftId(report.hex),
    kind: 'aircraft',
    name: { en: callsign ?? 'Plane', tr: callsign ?? 'Uçak' },
    isLabelled: callsign !== null && offsetKm[2] / rangeKm > MIN_LABELLED_SLOPE,
    writeDirection(out, timeMs) {
      const elapsedMs = clamp(timeMs - nowMs, -MAX_REPORT_AGE_MS, MAX_REPORT_AGE_MS);
      vec3.scaleAndAdd(out, offsetKm, velocityKmPerMs, elapsedMs);
      if (elapsedMs < CORRECTION_DURATION_MS) {
        vec3.scaleAndAdd(
          out,
          out,
          correctionKm,
          Math.min(1, 1 - elapsedMs / CORRECTION_DURATION_MS),
        );
      }
      vec3.normalize(out, out);
      return DRAWN_MAGNITUDE;
    },
  };
}

/** Builds the sky's aircraft from the usable reports. Each continues from its previous object. */
export function* createAircraftObjects(
  reports: readonly AircraftReport[],
  observer: Observer,
  nowMs: number,
  previousObjects: readonly MovingObject[],
): SlicedTask<MovingObject[]> {
  const frame = createLocalFrame(observer);
  const previousById = new Map(previousObjects.map((object) => [object.id, object]));
  const objects: MovingObject[] = [];
  for (const report of reports) {
    if (!isReportUsable(report, nowMs)) continue;
    objects.push(
      createAircraftObject(report, frame, nowMs, previousById.get(getAircraftId(report.hex))),
    );
    if (objects.length % AIRCRAFT_PER_YIELD === 0) yield;
  }
  return objects;
}
