import { ISTANBUL, NORTH_POLE } from '../../test/observers';

import { findConstellationAt } from './constellationLookup';
import { getAltitudeDeg } from './directions';
import { computeSkyFrame } from './frames';
import { writeFixedDirection } from './starPositions';

const timeMs = Date.parse('2027-01-15T19:00Z');

test('puts the celestial pole at the altitude of the latitude', () => {
  const frame = computeSkyFrame(Date.parse('2000-01-01T12:00Z'), ISTANBUL);
  const direction = writeFixedDirection(
    [0, 0, 0],
    { rightAscensionDeg: 0, declinationDeg: 90 },
    frame,
  );
  expect(getAltitudeDeg(direction)).toBeCloseTo(ISTANBUL.latitudeDeg, 1);
});

test('finds Ursa Minor above the North Pole', () => {
  expect(findConstellationAt([0, 0, 1], computeSkyFrame(timeMs, NORTH_POLE))).toBe('UMi');
});

test('finds Orion in the direction of Betelgeuse', () => {
  const frame = computeSkyFrame(timeMs, ISTANBUL);
  const direction = writeFixedDirection(
    [0, 0, 0],
    { rightAscensionDeg: 88.79, declinationDeg: 7.41 },
    frame,
  );
  expect(findConstellationAt(direction, frame)).toBe('Ori');
});

test('rejects a NaN instant', () => {
  expect(() => computeSkyFrame(NaN, ISTANBUL)).toThrow(/timeMs/);
});

test.each([
  ['latitudeDeg', NaN],
  ['latitudeDeg', 91],
  ['longitudeDeg', NaN],
  ['elevationM', Infinity],
])('rejects %s = %d', (field, value) => {
  expect(() => computeSkyFrame(timeMs, { ...ISTANBUL, [field]: value })).toThrow(field);
});
