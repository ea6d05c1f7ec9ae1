import { toDirection } from '../../astronomy/directions';

import { describeSky } from './describeSky';

const winterEvening = {
  timeMs: Date.parse('2027-01-15T19:00Z'),
  observer: { latitudeDeg: 41.01, longitudeDeg: 28.98, elevationM: 0 },
  direction: toDirection({ azimuthDeg: 160, altitudeDeg: 50 }),
};

test('says which way the phone faces', () => {
  expect(describeSky(winterEvening, 'en')).toMatch(
    /^You are facing south, halfway up, toward Orion\./,
  );
});

test('names the brightest objects ahead', () => {
  expect(describeSky(winterEvening, 'en')).toMatch(/Ahead of you: .*Rigel.*Betelgeuse/);
});

test('says where the other bright objects are', () => {
  expect(describeSky(winterEvening, 'en')).toContain('Jupiter in the east, low');
});

test('speaks Turkish', () => {
  expect(describeSky(winterEvening, 'tr')).toContain('Jüpiter doğu yönünde, alçakta');
});

test('names no star by day', () => {
  const noon = { ...winterEvening, timeMs: Date.parse('2027-07-15T08:00Z') };
  expect(describeSky(noon, 'en')).not.toMatch(/Rigel|Betelgeuse|Sirius/);
});
