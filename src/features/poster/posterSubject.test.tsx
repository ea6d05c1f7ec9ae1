import { findNearestTown } from '../../catalog/towns';

import { createPosterSubject } from './posterSubject';

const TIME_MS = Date.parse('2027-01-15T19:00Z');
const ISTANBUL = findNearestTown(41.01, 28.95);

function createSubject(overrides) {
  const moment = {
    objectId: null,
    savedNightId: null,
    timeMs: TIME_MS,
    isTimeKnown: true,
    timeZone: 'Europe/Istanbul',
    townId: ISTANBUL.id,
  };
  return createPosterSubject({ ...moment, ...overrides }, TIME_MS);
}

test('the exact position of the moment changes nothing in a poster', () => {
  const exactPosition = { latitudeDeg: 41.2, longitudeDeg: 29.3 };
  expect(createSubject({ objectId: 'hip-32349', ...exactPosition })).toEqual(
    createSubject({ objectId: 'hip-32349' }),
  );
});

test('an object above the horizon is the centre of the view', () => {
  expect(createSubject({ objectId: 'hip-11767' }).view.altitudeDeg).toBeCloseTo(41.5, 0);
});

test('an object below the horizon gets the all-sky chart', () => {
  expect(createSubject({ objectId: 'hip-80763' })).toMatchObject({
    view: null,
    isObjectBelowHorizon: true,
  });
});

test('a plane gets a fact and no direction', () => {
  expect(createSubject({ objectId: 'aircraft-4baa01' })).toMatchObject({
    view: null,
    facts: [{ id: 'aircraft.lights' }],
  });
});

test('a town that is not bundled gives no subject', () => {
  expect(createSubject({ townId: 1 })).toBeNull();
});
