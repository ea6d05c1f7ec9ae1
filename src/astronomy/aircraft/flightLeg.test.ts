import { OVERHEAD_AIRCRAFT } from '../../../test/liveSamples';

import { findFlightLeg } from './flightLeg';

const WEST = { latitudeDeg: 41, longitudeDeg: 19 };
const EAST = { latitudeDeg: 41, longitudeDeg: 39 };
const FAR_NORTH = { latitudeDeg: 60, longitudeDeg: 25 };

test('an aircraft between two airports is halfway along their leg', () => {
  expect(findFlightLeg([WEST, EAST], OVERHEAD_AIRCRAFT)).toEqual({
    origin: WEST,
    destination: EAST,
    progress: expect.closeTo(0.5, 1),
  });
});

test('takes the leg of a round trip that matches the track', () => {
  expect(findFlightLeg([EAST, WEST, EAST], OVERHEAD_AIRCRAFT).destination).toBe(EAST);
});

test('accepts any track just after take-off', () => {
  const origin = { latitudeDeg: 41, longitudeDeg: 28.9 };

  expect(findFlightLeg([origin, WEST], OVERHEAD_AIRCRAFT).origin).toBe(origin);
});

test.each([
  ['that the aircraft is far from', [WEST, FAR_NORTH]],
  ['that runs the other way', [EAST, WEST]],
  ['with one airport', [WEST]],
])('rejects a route %s', (_name, airports) => {
  expect(findFlightLeg(airports, OVERHEAD_AIRCRAFT)).toBeNull();
});
