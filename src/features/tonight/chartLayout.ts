import { getUtcOffsetMs } from '../../astronomy/timeZones';
import type { SkyPoint } from '../../astronomy/tonight/candidates';
import { listSampleTimes } from '../../astronomy/tonight/nightSample';
import { HOUR_MS } from '../../astronomy/units';

export const PLOT_LEFT = 26;
export const PLOT_TOP = 8;
export const PLOT_BOTTOM = 80;
export const TICK_LABEL_WIDTH = 44;

const MIN_LABEL_SPACING = 40;
const GRID_ALTITUDES_DEG = [30, 60];
const MIN_TOP_ALTITUDE_DEG = 35;
const TICK_STEPS_HOURS = [1, 2, 3, 4, 6];
const LONGEST_TICK_STEP_HOURS = 12;

/** Maps a track's times and altitudes to points in a chart of a given width. */
export interface ChartLayout {
  getX(timeMs: number): number;
  getY(altitudeDeg: number): number;
  /** An SVG path of the track. Altitudes below the horizon fall outside the plot. */
  path: string;
  gridAltitudesDeg: number[];
  /** Whole local hours whose labels overlap neither each other nor the label of `nowMs`. */
  tickTimesMs: number[];
}

export function computeChartLayout(
  track: readonly SkyPoint[],
  nowMs: number,
  timeZone: string,
  width: number,
): ChartLayout {
  const timesMs = track.map((point) => point.timeMs);
  const startMs = Math.min(...timesMs);
  const endMs = Math.max(...timesMs);
  const topAltitudeDeg = Math.max(MIN_TOP_ALTITUDE_DEG, ...track.map((point) => point.altitudeDeg));
  const pointsPerMs = (width - PLOT_LEFT) / (endMs - startMs);
  const getX = (timeMs: number): number => PLOT_LEFT + (timeMs - startMs) * pointsPerMs;
  const getY = (altitudeDeg: number): number =>
    PLOT_BOTTOM - (altitudeDeg / topAltitudeDeg) * (PLOT_BOTTOM - PLOT_TOP);

  const stepHours =
    TICK_STEPS_HOURS.find((hours) => hours * HOUR_MS * pointsPerMs >= MIN_LABEL_SPACING) ??
    LONGEST_TICK_STEP_HOURS;
  const [, ...hourTimesMs] = listSampleTimes(
    startMs,
    endMs,
    stepHours * HOUR_MS,
    getUtcOffsetMs(startMs, timeZone),
  );
  const overlapsNow = (timeMs: number): boolean =>
    nowMs >= startMs && Math.abs(getX(timeMs) - getX(nowMs)) < MIN_LABEL_SPACING;

  return {
    getX,
    getY,
    path: `M${track.map((point) => `${getX(point.timeMs).toFixed(1)} ${getY(point.altitudeDeg).toFixed(1)}`).join('L')}`,
    gridAltitudesDeg: GRID_ALTITUDES_DEG.filter((altitudeDeg) => altitudeDeg <= topAltitudeDeg),
    tickTimesMs: hourTimesMs.filter((timeMs) => !overlapsNow(timeMs)),
  };
}
