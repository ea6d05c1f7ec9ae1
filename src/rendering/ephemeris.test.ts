import fc from 'fast-check';

import { ISTANBUL, SYDNEY } from '../../test/observers';
import { computeBodyState } from '../astronomy/bodies';
import { computeSeparationDeg } from '../astronomy/directions';
import { computeSkyFrame } from '../astronomy/frames';
import { MINUTE_MS, YEAR_MS } from '../astronomy/units';

import { createEphemeris, updateEphemeris } from './ephemeris';

const START_MS = Date.UTC(2027, 0, 15, 19);
const MAX_ERROR_ARCSEC = 2;

function measureWorstErrorArcsec(ephemeris, timeMs, observer) {
  const skyFrame = computeSkyFrame(timeMs, observer);
  const errorsDeg = ephemeris.bodies.map(({ id, direction }) =>
    computeSeparationDeg(direction, computeBodyState(id, skyFrame).direction),
  );
  return 3600 * Math.max(...errorsDeg);
}

test('recomputes nothing within a second', () => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  const { skyFrame } = ephemeris;
  updateEphemeris(ephemeris, START_MS + 999, ISTANBUL);
  expect(ephemeris.skyFrame).toBe(skyFrame);
});

test('interpolates every body to within 2 arcseconds from 1900 to 2100', () => {
  const instants = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) });
  fc.assert(
    fc.property(fc.noBias(instants), (timeMs) => {
      const ephemeris = createEphemeris(timeMs, SYDNEY);
      expect(measureWorstErrorArcsec(ephemeris, timeMs, SYDNEY)).toBeLessThan(MAX_ERROR_ARCSEC);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['forward', 25 * MINUTE_MS],
  ['backward', -25 * MINUTE_MS],
])('places every body in each frame while time is scrubbed %s', (_, stepMs) => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  for (let frameIndex = 1; frameIndex <= 30; frameIndex++) {
    const timeMs = START_MS + frameIndex * stepMs;
    updateEphemeris(ephemeris, timeMs, ISTANBUL);
    expect(measureWorstErrorArcsec(ephemeris, timeMs, ISTANBUL)).toBeLessThan(MAX_ERROR_ARCSEC);
  }
});

test('places every body in the first frame after a jump of years', () => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  updateEphemeris(ephemeris, START_MS - 120 * YEAR_MS, ISTANBUL);
  expect(measureWorstErrorArcsec(ephemeris, START_MS - 120 * YEAR_MS, ISTANBUL)).toBeLessThan(
    MAX_ERROR_ARCSEC,
  );
});

test('places every body in the first frame after a change of observer', () => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  updateEphemeris(ephemeris, START_MS, SYDNEY);
  expect(measureWorstErrorArcsec(ephemeris, START_MS, SYDNEY)).toBeLessThan(MAX_ERROR_ARCSEC);
});
