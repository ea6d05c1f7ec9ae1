import { ISTANBUL, NORTH_POLE } from '../../test/observers';
import { getSkyObject } from '../catalog/objects';

import { computeObjectPosition } from './objectPosition';
import { findRiseAndSet, findTransitMs } from './riseSet';

const timeMs = Date.parse('2027-01-15T19:00Z');
const sirius = getSkyObject('hip-32349');

test('brackets the present for an object that is up', () => {
  const { riseMs, setMs } = findRiseAndSet(sirius, timeMs, ISTANBUL);
  expect(riseMs).toBeLessThan(timeMs);
  expect(setMs).toBeGreaterThan(timeMs);
});

test('gives the next appearance for an object that is down', () => {
  const { riseMs, setMs } = findRiseAndSet(getSkyObject('venus'), timeMs, ISTANBUL);
  expect(riseMs).toBeGreaterThan(timeMs);
  expect(setMs).toBeGreaterThan(riseMs);
});

test.each(['hip-32349', 'jupiter', 'constellation-Ori', 'dso-M31', 'voyager-1', 'shower-LYR'])(
  'puts %s on the horizon when it rises',
  (objectId) => {
    const object = getSkyObject(objectId);
    const { riseMs } = findRiseAndSet(object, timeMs, ISTANBUL);
    expect(Math.abs(computeObjectPosition(object, riseMs, ISTANBUL).altitudeDeg)).toBeLessThan(
      0.05,
    );
  },
);

test('reports that Polaris never sets in Istanbul', () => {
  expect(findRiseAndSet(getSkyObject('hip-11767'), timeMs, ISTANBUL)).toEqual({
    status: 'alwaysUp',
  });
});

test('reports that Canopus never rises in Istanbul', () => {
  expect(findRiseAndSet(getSkyObject('hip-30438'), timeMs, ISTANBUL)).toEqual({
    status: 'neverRises',
  });
});

test('reports that the Sun does not rise at the North Pole in January', () => {
  expect(findRiseAndSet(getSkyObject('sun'), timeMs, NORTH_POLE)).toEqual({ status: 'neverRises' });
});

test('puts a transit due south', () => {
  const transitMs = findTransitMs(sirius, timeMs, ISTANBUL);
  expect(computeObjectPosition(sirius, transitMs, ISTANBUL).azimuthDeg).toBeCloseTo(180, 1);
});
