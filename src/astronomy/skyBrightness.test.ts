import { computeLimitingMagnitude } from './skyBrightness';

const moonlessSuburb = {
  skyDarkness: 'suburb',
  sunAltitudeDeg: -40,
  moonAltitudeDeg: -10,
  moonPhaseAngleDeg: 0,
};

test.each([
  ['a moonless suburb', {}, 5.49],
  ['a suburb under a full Moon at 45 degrees', { moonAltitudeDeg: 45 }, 4.2],
  ['a suburb with the Sun at -12 degrees', { sunAltitudeDeg: -12 }, 4.9],
  ['a moonless dark site', { skyDarkness: 'dark' }, 6.48],
])('gives the limiting magnitude of %s', (_, conditions, expected) => {
  expect(computeLimitingMagnitude({ ...moonlessSuburb, ...conditions })).toBeCloseTo(expected, 2);
});

test('never falls as the Sun sinks', () => {
  const limits = Array.from({ length: 200 }, (_, index) =>
    computeLimitingMagnitude({ ...moonlessSuburb, sunAltitudeDeg: -6 - index / 10 }),
  );
  const changes = limits.slice(1).map((limit, index) => limit - limits[index]);
  expect(Math.min(...changes)).toBeGreaterThanOrEqual(0);
});
