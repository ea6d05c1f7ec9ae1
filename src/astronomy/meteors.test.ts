import { getSkyObject } from '../catalog/objects';

import {
  computeMeteorRate,
  computeRadiant,
  computeShootingStarChance,
  computeZhr,
  findNextShowerPeakMs,
} from './meteors';
import { DAY_MS, HOUR_MS } from './units';

const perseids = getSkyObject('shower-PER');
const perseidPeakMs = Date.parse('2027-08-13T08:00Z');

test.each([
  [6.5, 0.9179],
  [5.5, 0.5654],
  [4, 0.1482],
])(
  'with no shower at limiting magnitude %d gives a chance of %d',
  (limitingMagnitude, expected) => {
    expect(computeShootingStarChance(computeMeteorRate([], limitingMagnitude))).toBeCloseTo(
      expected,
      4,
    );
  },
);

test('gives a chance of 0.9804 for ZHR 100, r 2.2 and a radiant at 45 degrees at limiting magnitude 4.5', () => {
  const activity = { shower: { populationIndex: 2.2 }, zhr: 100, altitudeDeg: 45 };
  expect(computeShootingStarChance(computeMeteorRate([activity], 4.5))).toBeCloseTo(0.9804, 4);
});

test('counts nothing from a radiant below the horizon', () => {
  expect(computeMeteorRate([{ shower: perseids, zhr: 100, altitudeDeg: -20 }], 6.5)).toBe(10);
});

test('keeps the Quadrantids continuous across New Year', () => {
  const quadrantids = getSkyObject('shower-QUA');
  const newYearMs = Date.UTC(2028, 0, 1);
  expect(
    computeZhr(quadrantids, newYearMs + 1000) / computeZhr(quadrantids, newYearMs - 1000),
  ).toBeCloseTo(1, 3);
});

test('finds the 2027 Perseid peak by the J2000 solar longitude', () => {
  expect(
    Math.abs(findNextShowerPeakMs(perseids, Date.UTC(2027, 0, 15)) - perseidPeakMs),
  ).toBeLessThan(HOUR_MS);
});

test('finds next year’s peak once this year’s has passed', () => {
  expect(new Date(findNextShowerPeakMs(perseids, perseidPeakMs + DAY_MS)).getUTCFullYear()).toBe(
    2028,
  );
});

test('gives no activity outside the active period', () => {
  expect(computeZhr(perseids, Date.UTC(2027, 8, 15))).toBe(0);
});

test('drifts the radiant eastward', () => {
  expect(computeRadiant(perseids, perseidPeakMs + 10 * DAY_MS).rightAscensionDeg).toBeCloseTo(
    62,
    0,
  );
});
