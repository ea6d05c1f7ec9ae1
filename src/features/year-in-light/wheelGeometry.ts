import { DAY_MS, HOUR_MS } from '../../astronomy/units';

import type { ObservedNight } from './yearSummary';

/** Radii in a 200-unit square centred on the origin. The year runs clockwise from the top. */
export const WHEEL_RADII = { hub: 44, moonlight: 73, longestNight: 79, rim: 82, monthLabel: 92 };

const SHORTEST_NIGHT_RADIUS = 58;
export const MOONLIGHT_LEVEL_COUNT = 6;

const MEAN_NEW_MOON_MS = Date.UTC(2000, 0, 6, 14, 21);
const SYNODIC_MONTH_MS = 29.530589 * DAY_MS;

interface WheelPoint {
  x: number;
  y: number;
}

export function getYearAngleRad(year: number, timeMs: number): number {
  const startMs = Date.UTC(year, 0);
  return (2 * Math.PI * (timeMs - startMs)) / (Date.UTC(year + 1, 0) - startMs);
}

export function toWheelPoint(angleRad: number, radius: number): WheelPoint {
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

export function createSpokePath(
  angleRad: number,
  innerRadius: number,
  outerRadius: number,
): string {
  const start = toWheelPoint(angleRad, innerRadius);
  const end = toWheelPoint(angleRad, outerRadius);
  return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
}

/** The mean phase is within a day of the true one, which is the width of a spoke. */
function estimateMoonIllumination(timeMs: number): number {
  return (1 - Math.cos((2 * Math.PI * (timeMs - MEAN_NEW_MOON_MS)) / SYNODIC_MONTH_MS)) / 2;
}

/** One spoke per night of `year`, joined into one path per level of moonlight, darkest first. */
export function createMoonlightPaths(year: number): string[] {
  const paths = Array.from({ length: MOONLIGHT_LEVEL_COUNT }, () => '');
  for (let dateMs = Date.UTC(year, 0); dateMs < Date.UTC(year + 1, 0); dateMs += DAY_MS) {
    const level = Math.round(
      estimateMoonIllumination(dateMs + DAY_MS) * (MOONLIGHT_LEVEL_COUNT - 1),
    );
    paths[level] += createSpokePath(
      getYearAngleRad(year, dateMs + DAY_MS / 2),
      WHEEL_RADII.hub,
      WHEEL_RADII.moonlight,
    );
  }
  return paths;
}

/** A spoke per night, longer for a longer night, and a segment at each tip that a round cap makes a dot. */
export function createNightPaths(
  year: number,
  nights: ObservedNight[],
): { spokes: string; tips: string } {
  const longestMs = Math.max(HOUR_MS, ...nights.map(({ durationMs }) => durationMs));
  const rays = nights.map(({ nightDate, durationMs }) => ({
    angleRad: getYearAngleRad(year, Date.parse(nightDate) + DAY_MS / 2),
    radius:
      SHORTEST_NIGHT_RADIUS +
      (WHEEL_RADII.longestNight - SHORTEST_NIGHT_RADIUS) * Math.sqrt(durationMs / longestMs),
  }));
  return {
    spokes: rays
      .map(({ angleRad, radius }) => createSpokePath(angleRad, WHEEL_RADII.hub, radius))
      .join(''),
    tips: rays
      .map(({ angleRad, radius }) => createSpokePath(angleRad, radius - 0.05, radius))
      .join(''),
  };
}
