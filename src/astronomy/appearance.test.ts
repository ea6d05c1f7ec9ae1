import fc from 'fast-check';
import { vec3 } from 'gl-matrix';

import { LUXOR } from '../../test/observers';

import { computeBodyAppearance } from './appearance';
import { BODY_IDS } from './bodies';
import { HOUR_MS, MINUTE_MS } from './units';

const START_MS = Date.parse('2027-01-15T00:00Z');

function findJovianMoon(id, timeMs) {
  return computeBodyAppearance('jupiter', timeMs, LUXOR).galileanMoons.find(
    (moon) => moon.id === id,
  );
}

test('gives an orthonormal body frame for any body, time and place', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...BODY_IDS),
      fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) }),
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -180, max: 180 }),
      (id, timeMs, latitudeDeg, longitudeDeg) => {
        const observer = { latitudeDeg, longitudeDeg, elevationM: 0 };
        const { northPole, primeMeridian } = computeBodyAppearance(id, timeMs, observer);
        expect(vec3.length(northPole)).toBeCloseTo(1, 5);
        expect(vec3.length(primeMeridian)).toBeCloseTo(1, 5);
        expect(vec3.dot(northPole, primeMeridian)).toBeCloseTo(0, 5);
      },
    ),
    { seed: 3 },
  );
});

test('covers the whole Sun during totality in Luxor', () => {
  const { eclipsingMoon } = computeBodyAppearance('sun', Date.parse('2027-08-02T10:05:21Z'), LUXOR);
  const { center, radius } = eclipsingMoon;
  expect(radius - Math.hypot(center[0], center[1])).toBeGreaterThan(1);
});

test('has no eclipsing Moon before first contact', () => {
  const timeMs = Date.parse('2027-08-02T08:38Z');
  expect(computeBodyAppearance('sun', timeMs, LUXOR).eclipsingMoon).toBeUndefined();
});

test('has no Earth shadow at an ordinary full Moon', () => {
  const timeMs = Date.parse('2027-04-20T22:27Z');
  expect(computeBodyAppearance('moon', timeMs, LUXOR).earthShadow).toBeUndefined();
});

test.each([
  ['io', 5.9],
  ['europa', 9.4],
  ['ganymede', 15],
  ['callisto', 26.3],
])('places %s about %d radii from Jupiter', (id, orbitRadius) => {
  expect(vec3.length(findJovianMoon(id, START_MS).position) / orbitRadius).toBeCloseTo(1, 1);
});

test('hides Io for two to four hours of each orbit', () => {
  const stepMs = 10 * MINUTE_MS;
  const samples = Array.from({ length: 255 }, (_, index) =>
    findJovianMoon('io', START_MS + index * stepMs),
  );
  const hiddenHours = (samples.filter(({ isVisible }) => !isVisible).length * stepMs) / HOUR_MS;
  expect(hiddenHours).toBeGreaterThan(2);
  expect(hiddenHours).toBeLessThan(4);
});
