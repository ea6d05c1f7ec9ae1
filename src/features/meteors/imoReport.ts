// The package's default build needs Node's Buffer, which Hermes lacks.
import { stringify } from 'csv-stringify/browser/esm/sync';
import { clamp, range } from 'es-toolkit';

import { toDirection } from '../../astronomy/directions';
import {
  computeSkyFrame,
  type EquatorialCoordinates,
  rotateEnuToJ2000,
  toEquatorial,
} from '../../astronomy/frames';
import { HOUR_MS } from '../../astronomy/units';
import type { MeteorLog } from '../../storage/meteorRepository';
import type { Meteor } from '../../storage/schema/meteors';
import { formatTime, padTwoDigits } from '../../text/formatDateTime';

import { listReportPeriods, type ReportPeriod } from './reportPeriods';
import { groupMeteors } from './showers';

export const IMO_UPLOAD_URL = 'https://www.imo.net/members/imo_observation/upload_observation';

/** The magnitude classes of the IMO's report. */
export const METEOR_MAGNITUDES = range(-6, 8);

const SPORADIC_CODE = 'SPO';
const COUNTING_METHOD = 'C';
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export interface ReportFile {
  name: string;
  content: string;
}

export interface ImoReport {
  countFile: ReportFile;
  /** Null unless some period has a magnitude for every meteor of a shower, or every sporadic. */
  magnitudeFile: ReportFile | null;
}

/** The cells `DATE UT`, `START` and `END`, which are the same in every language. */
function formatPeriod({ startMs, endMs }: ReportPeriod): string[] {
  const start = new Date(startMs);
  return [
    `${MONTH_NAMES[start.getUTCMonth()]} ${padTwoDigits(start.getUTCDate())} ${start.getUTCFullYear()}`,
    ...[startMs, endMs].map((timeMs) => formatTime(timeMs, 'UTC').replace(':', '')),
  ];
}

/** Rounding must leave Teff above zero and no longer than its period. */
function formatEffectiveHours({ startMs, endMs, watchedMs }: ReportPeriod): string {
  const stepMs = HOUR_MS / 100;
  const stepCount = clamp(
    Math.round(watchedMs / stepMs),
    1,
    Math.floor((endMs - startMs) / stepMs),
  );
  return (stepCount / 100).toFixed(2);
}

function computeFieldCenter(
  log: MeteorLog,
  { startMs, endMs }: ReportPeriod,
): EquatorialCoordinates {
  const direction = toDirection({
    azimuthDeg: log.fieldAzimuthDeg,
    altitudeDeg: log.fieldAltitudeDeg,
  });
  const frame = computeSkyFrame((startMs + endMs) / 2, log);
  return toEquatorial(rotateEnuToJ2000([0, 0, 0], direction, frame));
}

/** The meteors under each code of the report, sporadics last. */
function groupByCode(showerCode: string | null, meteors: Meteor[]): Map<string, Meteor[]> {
  const { showerMeteors, sporadicMeteors } = groupMeteors({ showerCode, meteors });
  const groups = new Map<string, Meteor[]>();
  if (showerCode !== null) groups.set(showerCode, showerMeteors);
  return groups.set(SPORADIC_CODE, sporadicMeteors);
}

function createCountRow(
  log: MeteorLog,
  period: ReportPeriod,
  limitingMagnitude: number,
): (string | number)[] {
  const { rightAscensionDeg, declinationDeg } = computeFieldCenter(log, period);
  const groups = [...groupByCode(log.showerCode, period.meteors).values()];
  return [
    ...formatPeriod(period),
    formatEffectiveHours(period),
    Math.round(rightAscensionDeg) % 360,
    Math.round(declinationDeg),
    (1 / (1 - log.obstructionFraction)).toFixed(2),
    limitingMagnitude.toFixed(1),
    ...groups.flatMap((meteors) => [COUNTING_METHOD, meteors.length]),
  ];
}

/** A row must add up to its period's count, so a group with a missing magnitude has none. */
function createMagnitudeRows(log: MeteorLog, period: ReportPeriod): (string | number)[][] {
  return [...groupByCode(log.showerCode, period.meteors)]
    .filter(
      ([, meteors]) => meteors.length > 0 && meteors.every(({ magnitude }) => magnitude !== null),
    )
    .map(([code, meteors]) => [
      ...formatPeriod(period),
      code,
      ...METEOR_MAGNITUDES.map(
        (magnitude) => meteors.filter((meteor) => meteor.magnitude === magnitude).length || '',
      ),
    ]);
}

/** The files of the International Meteor Organization's upload form. */
export function createImoReport(log: MeteorLog): ImoReport {
  const { limitingMagnitude } = log;
  if (limitingMagnitude === null)
    throw new Error(`limitingMagnitude of session ${log.id} is null.`);

  const periods = listReportPeriods(log);
  const periodHeader = ['DATE UT', 'START', 'END'];
  const codeHeader = [...groupByCode(log.showerCode, []).keys()].flatMap((code) => [code, '']);
  const magnitudeRows = periods.flatMap((period) => createMagnitudeRows(log, period));
  const namePrefix = `meteors-${new Date(log.startedAtMs).toISOString().slice(0, 16).replace(':', '')}`;

  return {
    countFile: {
      name: `${namePrefix}-counts.csv`,
      content: stringify([
        [...periodHeader, 'Teff', 'RA', 'Dec', 'F', 'Lm', ...codeHeader],
        ...periods.map((period) => createCountRow(log, period, limitingMagnitude)),
      ]),
    },
    magnitudeFile:
      magnitudeRows.length === 0
        ? null
        : {
            name: `${namePrefix}-magnitudes.csv`,
            content: stringify([
              [...periodHeader, 'SHOWER', ...METEOR_MAGNITUDES],
              ...magnitudeRows,
            ]),
          },
  };
}
