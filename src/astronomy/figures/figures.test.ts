import { ISTANBUL } from '../../../test/observers';
import { getSkyObject } from '../../catalog/objects';
import { computeObjectPosition } from '../objectPosition';

import { createMagnitudeFigure, createPhotonFigure } from './brightnessFigures';
import { createDistanceFigure } from './distanceFigures';
import { createChanceFigure } from './tonightFigures';

function createFigure(builder, objectId, time = '2027-01-15T19:00Z') {
  const object = getSkyObject(objectId);
  return builder(object, computeObjectPosition(object, Date.parse(time), ISTANBUL));
}

test('marks the photons of Jupiter as estimated', () => {
  expect(createFigure(createPhotonFigure, 'jupiter').method.provenance).toBe('estimated');
});

test('gives no photons below the horizon', () => {
  expect(createFigure(createPhotonFigure, 'venus')).toBeNull();
});

test('gives no photons for the Sun', () => {
  expect(createFigure(createPhotonFigure, 'sun', '2027-01-15T10:00Z')).toBeNull();
});

test.each([
  ['hip-32349', 'measured'],
  ['saturn', 'computed'],
  ['dso-M31', 'estimated'],
])('marks the magnitude of %s as %s', (objectId, expected) => {
  expect(createFigure(createMagnitudeFigure, objectId).method.provenance).toBe(expected);
});

test.each([
  ['Sirius', 'hip-32349', 'measured'],
  ['Alnilam, whose parallax error is over 20%,', 'hip-26311', 'estimated'],
  ['Betelgeuse', 'hip-27989', 'debated'],
  ['the Moon', 'moon', 'computed'],
  ['the Pleiades', 'dso-M45', 'estimated'],
])('marks the distance of %s (%s) as %s', (_, objectId, expected) => {
  expect(createFigure(createDistanceFigure, objectId).method.provenance).toBe(expected);
});

test.each(['constellation-Ori', 'hubble-deep-field', 'shower-PER'])(
  'gives %s no distance',
  (objectId) => {
    expect(createFigure(createDistanceFigure, objectId)).toBeNull();
  },
);

const meteorHour = {
  chance: 0.5654,
  darkSkyChance: 0.9179,
  hourlyRate: 3.33,
  limitingMagnitude: 5.5,
};

test('lists the chance under a fully dark sky beside the local one', () => {
  expect(createChanceFigure(meteorHour).inputs).toContainEqual(
    expect.objectContaining({ unit: 'fraction', value: 0.9179 }),
  );
});

test('never shows a chance as certain', () => {
  expect(createChanceFigure({ ...meteorHour, chance: 0.9999 }).value).toBe(0.99);
});
