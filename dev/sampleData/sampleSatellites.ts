import { Body, Equator } from 'astronomy-engine';

import { normalizeDegrees } from '../../src/astronomy/directions';
import { toEngineObserver, toEngineTime } from '../../src/astronomy/engineInput';
import {
  HUBBLE_NORAD_ID,
  type OrbitalElements,
  SPACE_STATION_NORAD_ID,
  TIANGONG_NORAD_ID,
} from '../../src/astronomy/satellites/orbitalElements';
import { DAY_MS } from '../../src/astronomy/units';

import { getSpreadValue } from './spreadValue';

const OTHER_SATELLITE_COUNT = 157;
const FAMILIES = [
  { name: 'SL-16 R/B', inclinationDeg: 71, meanMotionRevPerDay: 14.15 },
  { name: 'COSMOS', inclinationDeg: 82.5, meanMotionRevPerDay: 14.85 },
  { name: 'CZ-4B R/B', inclinationDeg: 98.4, meanMotionRevPerDay: 14.5 },
  { name: 'SL-8 R/B', inclinationDeg: 74, meanMotionRevPerDay: 14.4 },
  { name: 'ATLAS CENTAUR R/B', inclinationDeg: 35, meanMotionRevPerDay: 14.3 },
];

/** The station's node lies this far east of the Sun, which gives most latitudes visible passes. */
const STATION_NODE_FROM_SUN_DEG = 66;

/** Invented orbits whose epoch is the start of the current UTC day. */
export function createSampleSatellites(nowMs: number): OrbitalElements[] {
  const epochMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  const observer = toEngineObserver({ latitudeDeg: 0, longitudeDeg: 0, elevationM: 0 });
  const sunRightAscensionDeg =
    15 * Equator(Body.Sun, toEngineTime(epochMs), observer, true, false).ra;

  const createElements = (index: number): OrbitalElements => {
    const family = FAMILIES[index % FAMILIES.length]!;
    return {
      ...family,
      noradId: 90_000 + index,
      name: family.name === 'COSMOS' ? `COSMOS ${1400 + 5 * index}` : family.name,
      designator: `${1978 + (index % 40)}-0${10 + (index % 80)}B`,
      epochMs,
      eccentricity: 0.001,
      ascendingNodeDeg: 360 * getSpreadValue(index, Math.SQRT2),
      argumentOfPerigeeDeg: 0,
      meanAnomalyDeg: 360 * getSpreadValue(index, Math.sqrt(3)),
      dragTerm: 0.0001,
    };
  };

  return [
    {
      ...createElements(0),
      noradId: SPACE_STATION_NORAD_ID,
      name: 'ISS (ZARYA)',
      designator: '1998-067A',
      inclinationDeg: 51.63,
      meanMotionRevPerDay: 15.49,
      meanAnomalyDeg: 60,
      ascendingNodeDeg: normalizeDegrees(sunRightAscensionDeg + STATION_NODE_FROM_SUN_DEG),
    },
    {
      ...createElements(1),
      noradId: TIANGONG_NORAD_ID,
      name: 'CSS (TIANHE)',
      designator: '2021-035A',
      inclinationDeg: 41.47,
      meanMotionRevPerDay: 15.6,
    },
    {
      ...createElements(2),
      noradId: HUBBLE_NORAD_ID,
      name: 'HST',
      designator: '1990-037B',
      inclinationDeg: 28.47,
      meanMotionRevPerDay: 15.3,
    },
    ...Array.from({ length: OTHER_SATELLITE_COUNT }, (_, index) => createElements(index + 3)),
  ];
}
