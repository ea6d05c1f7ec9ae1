import { getSkyObject } from '../../catalog/objects';

import { describeCenteredObject } from './ringCaption';

const observer = { latitudeDeg: 41.01, longitudeDeg: 28.98, elevationM: 0 };
const night = {
  observer,
  language: 'en',
  timeMs: Date.parse('2027-01-15T19:00Z'),
  isDaylight: false,
};
const day = { observer, language: 'en', timeMs: Date.parse('2027-05-09T15:30Z'), isDaylight: true };

test('gives the type and constellation of a star at night', () => {
  expect(describeCenteredObject(getSkyObject('hip-27989'), night)).toBe('Red supergiant in Orion');
});

test('says that a star is hidden by daylight', () => {
  expect(describeCenteredObject(getSkyObject('hip-21421'), day)).toBe(
    'In Taurus, hidden by daylight',
  );
});

test('says that an object is below the horizon', () => {
  expect(describeCenteredObject(getSkyObject('hip-80763'), night)).toMatch(/below the horizon$/);
});

test('warns against looking at the Sun', () => {
  expect(describeCenteredObject(getSkyObject('sun'), day)).toBe('Never look straight at it');
});
