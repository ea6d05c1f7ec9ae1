import { ISTANBUL } from '../../../test/observers';
import { computeObjectPosition } from '../../astronomy/objectPosition';
import { getSkyObject, NON_STELLAR_OBJECTS } from '../../catalog/objects';
import { getStar, getStarTable } from '../../catalog/stars';
import { i18n } from '../../i18n';
import { formatQuantity } from '../../text/formatQuantity';

import { createObjectCells } from './objectCells';
import { createPositionCells } from './positionCells';

const timeMs = Date.parse('2027-01-15T19:00Z');
const site = { ...ISTANBUL, timeZone: 'Europe/Istanbul' };

/** The sheet's grid as label-to-text pairs. */
function readCells(target) {
  const position = computeObjectPosition(target, timeMs, site);
  const view = {
    target,
    position,
    timeMs,
    site,
    isNow: true,
    language: 'en',
    t: i18n.getFixedT('en'),
  };
  const cells = [...createObjectCells(view), ...createPositionCells(view)];
  return Object.fromEntries(
    cells.map(({ label, text, figure, formatPhrase = String }) => [
      label,
      text ?? formatPhrase(formatQuantity(figure, 'en', 'metric')),
    ]),
  );
}

test('gives a star its magnitude, distance and designation', () => {
  expect(readCells(getSkyObject('hip-32349'))).toMatchObject({
    Magnitude: '−1.4',
    'Light-years away': '8.6',
    'Listed as': 'α CMa',
  });
});

test('says that a distance without a usable parallax is unknown', () => {
  const stars = Array.from({ length: getStarTable().count }, (_, starIndex) => getStar(starIndex));
  expect(readCells(stars.find((star) => star.distanceLy === undefined)).Distance).toBe('Unknown');
});

test('gives a constellation its own brightest star, not one that its lines borrow', () => {
  expect(readCells(getSkyObject('constellation-Peg'))['Brightest star']).toBe('Enif');
});

test('says when an object below the horizon rises', () => {
  expect(readCells(getSkyObject('venus'))).toMatchObject({
    Rises: expect.stringMatching(/^0[45]:/),
    Now: expect.stringMatching(/below$/),
  });
});

test.each([
  ['hip-11767', 'Never sets here'],
  ['constellation-Cru', 'Never rises here'],
])('says of %s: %s', (objectId, expected) => {
  expect(readCells(getSkyObject(objectId))['Rise and set']).toBe(expected);
});

test('shows no invalid number for any catalogue object', () => {
  const texts = NON_STELLAR_OBJECTS.flatMap((object) => Object.values(readCells(object)));
  expect(texts.filter((text) => /NaN|undefined|∞/.test(text))).toEqual([]);
});
