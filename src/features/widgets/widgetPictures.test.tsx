import { createBodyPicture } from './widgetPictures';

const ISTANBUL = { latitudeDeg: 41.01, longitudeDeg: 28.95, elevationM: 0 };
const CAPE_TOWN = { latitudeDeg: -33.93, longitudeDeg: 18.42, elevationM: 0 };
/** A first-quarter Moon, near the meridian of both towns. */
const FIRST_QUARTER_MS = Date.parse('2027-01-15T16:30Z');

test.each([
  ['right', 'Istanbul', ISTANBUL, 1],
  ['left', 'Cape Town', CAPE_TOWN, -1],
])('the first-quarter Moon is lit from the %s in %s', (_side, _town, observer, expectedSign) => {
  const [, shadow] = createBodyPicture('moon', FIRST_QUARTER_MS, observer);
  expect(Math.abs(shadow.rotationDeg - 90 * expectedSign)).toBeLessThan(45);
});

test.each([
  ['the new Moon', 'moon', '2027-01-07T20:00Z', ['moon', 'shadow0']],
  ['the first-quarter Moon', 'moon', '2027-01-15T20:00Z', ['moon', 'shadow10']],
  ['the full Moon', 'moon', '2027-01-22T12:00Z', ['moon']],
  ['Venus at its greatest elongation', 'venus', '2027-01-03T04:00Z', ['venus', 'shadow10']],
])('%s has the layers of its phase', (_name, bodyId, time, expectedNames) => {
  const layers = createBodyPicture(bodyId, Date.parse(time), ISTANBUL);
  expect(layers.map(({ name }) => name)).toEqual(expectedNames);
});
