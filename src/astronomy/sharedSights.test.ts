import { ISTANBUL } from '../../test/observers';

import { findSharedSights, findSharedTime } from './sharedSights';
import { runToCompletion } from './slices';
import { computeSunAltitudeDeg } from './twilight';

const LISBON = { latitudeDeg: 38.72, longitudeDeg: -9.13, elevationM: 0 };
const CHICAGO = { latitudeDeg: 41.85, longitudeDeg: -87.65, elevationM: 0 };
const ANTIPODE_OF_ISTANBUL = { latitudeDeg: -41.01, longitudeDeg: -151.05, elevationM: 0 };
const EVENING_MS = Date.parse('2027-01-15T19:00:00Z');
const MORNING_MS = Date.parse('2027-01-15T08:00:00Z');

const findIds = (timeMs, observers) => findSharedSights(timeMs, observers).map(({ id }) => id);

test('suggests the first-quarter Moon for Istanbul and Lisbon', () => {
  expect(findIds(EVENING_MS, [ISTANBUL, LISBON])[0]).toBe('moon');
});

test('leaves out Jupiter, which has risen in Istanbul only', () => {
  expect(findIds(EVENING_MS, [ISTANBUL, ISTANBUL])).toContain('jupiter');
  expect(findIds(EVENING_MS, [ISTANBUL, LISBON])).not.toContain('jupiter');
});

test('offers only the Moon when it is day for one of them', () => {
  expect(findIds(EVENING_MS, [ISTANBUL, CHICAGO])).toEqual(['moon']);
});

test('never offers the Sun', () => {
  expect(findIds(Date.parse('2027-01-08T12:00:00Z'), [ISTANBUL, LISBON])).toEqual([]);
});

test('proposes the first half hour at which it is dark for both', () => {
  const timeMs = runToCompletion(findSharedTime(MORNING_MS, [ISTANBUL, LISBON]));
  expect(new Date(timeMs).toISOString()).toBe('2027-01-15T18:30:00.000Z');
  expect(computeSunAltitudeDeg(timeMs, LISBON)).toBeLessThan(-6);
});

test('proposes no time for antipodes', () => {
  expect(runToCompletion(findSharedTime(MORNING_MS, [ISTANBUL, ANTIPODE_OF_ISTANBUL]))).toBeNull();
});
