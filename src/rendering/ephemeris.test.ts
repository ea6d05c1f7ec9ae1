import { vec3 } from 'gl-matrix';

import { ISTANBUL, SYDNEY } from '../../test/observers';
import { computeBodyState } from '../astronomy/bodies';
import { computeSeparationDeg } from '../astronomy/directions';
import { computeSkyFrame } from '../astronomy/frames';
import { HOUR_MS, YEAR_MS } from '../astronomy/units';

import { createEphemeris, updateEphemeris } from './ephemeris';

const START_MS = Date.UTC(2027, 0, 15, 19);

function measureWorstErrorArcsec(ephemeris, timeMs, observer) {
  const skyFrame = computeSkyFrame(timeMs, observer);
  const errorsDeg = ephemeris.bodies.map(({ id, directionJ2000 }) =>
    computeSeparationDeg(
      vec3.transformMat3(vec3.create(), directionJ2000, ephemeris.skyFrame.j2000ToEnu),
      computeBodyState(id, skyFrame).direction,
    ),
  );
  return 3600 * Math.max(...errorsDeg);
}

test('recomputes nothing within a second', () => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  const { skyFrame } = ephemeris;
  updateEphemeris(ephemeris, START_MS + 999, ISTANBUL);
  expect(ephemeris.skyFrame).toBe(skyFrame);
});

test('asks for frames until every body has caught up with scrubbed time', () => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  let frameCount = 1;
  while (updateEphemeris(ephemeris, START_MS + 5 * HOUR_MS, ISTANBUL)) frameCount++;
  expect(frameCount).toBe(8);
  expect(measureWorstErrorArcsec(ephemeris, START_MS + 5 * HOUR_MS, ISTANBUL)).toBeLessThan(1);
});

test('places every body in the first frame after a jump of years', () => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  updateEphemeris(ephemeris, START_MS - 120 * YEAR_MS, ISTANBUL);
  expect(measureWorstErrorArcsec(ephemeris, START_MS - 120 * YEAR_MS, ISTANBUL)).toBeLessThan(1);
});

test('places every body in the first frame after a change of observer', () => {
  const ephemeris = createEphemeris(START_MS, ISTANBUL);
  updateEphemeris(ephemeris, START_MS, SYDNEY);
  expect(measureWorstErrorArcsec(ephemeris, START_MS, SYDNEY)).toBeLessThan(1);
});
