import { getSkyObject } from '../catalog/objects';

import { computeSpacecraftPosition, isSpacecraftShown } from './spacecraft';
import { SPEED_OF_LIGHT_KM_PER_S } from './units';

const voyager = getSkyObject('voyager-1');

test('puts Voyager 1 one light-day away on the date that NASA gives', () => {
  const { distanceKm } = computeSpacecraftPosition(voyager, Date.parse('2026-11-18T10:16:07Z'));
  expect(distanceKm / SPEED_OF_LIGHT_KM_PER_S / 3600).toBeCloseTo(24, 3);
});

test('places Voyager 1 in the direction that JPL Horizons gives', () => {
  expect(computeSpacecraftPosition(voyager, Date.UTC(2027, 0, 1))).toMatchObject({
    rightAscensionDeg: expect.closeTo(259.1, 1),
    declinationDeg: expect.closeTo(12.04, 1),
  });
});

test('hides spacecraft on a historical sky', () => {
  expect([1990, 2027].map((year) => isSpacecraftShown(voyager, Date.UTC(year, 0)))).toEqual([
    false,
    true,
  ]);
});
