import fc from 'fast-check';

import { estimateSkyDarkness } from '../catalog/nightLights';

import { estimateVisibleStarCount, findNearestDarkArea, listDarkSitesByDistance } from './darkSky';
import { SKY_DARKNESS_LEVELS } from './skyBrightness';
import { runToCompletion } from './slices';

const findArea = (latitudeDeg, longitudeDeg) =>
  runToCompletion(findNearestDarkArea({ latitudeDeg, longitudeDeg }));

test('lists the nearest site first', () => {
  expect(listDarkSitesByDistance({ latitudeDeg: 36.9, longitudeDeg: 30.7 })[0].name).toBe(
    'Saklıkent',
  );
});

test('measures to a site across the date line', () => {
  const [nearest] = listDarkSitesByDistance({ latitudeDeg: -18.14, longitudeDeg: 178.44 });
  expect(nearest).toMatchObject({
    name: 'Niue',
    distanceKm: expect.closeTo(1230, -2),
    bearingDeg: expect.closeTo(97, -1),
  });
});

test('sends Istanbul to the hills of Thrace, not out to the dark Black Sea', () => {
  expect(findArea(41.01, 28.98)).toMatchObject({
    latitudeDeg: expect.closeTo(41.7, 0),
    longitudeDeg: expect.closeTo(27.9, 0),
  });
});

test('finds the cell of an observer who is already on dark land', () => {
  expect(findArea(23, 10).distanceKm).toBeLessThan(14);
});

test('finds a dark area from anywhere, including the poles and the date line', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -180, max: 180 }),
      (latitudeDeg, longitudeDeg) => {
        const area = findArea(latitudeDeg, longitudeDeg);
        expect(area.distanceKm).toBeLessThan(5000);
        expect(estimateSkyDarkness(area.latitudeDeg, area.longitudeDeg)).toBe('dark');
      },
    ),
    {
      seed: 8,
      numRuns: 40,
      examples: [
        [90, 0],
        [-90, 180],
        [0, -180],
      ],
    },
  );
});

test('counts more stars with each step of darkness', () => {
  const [city, suburb, rural, dark] = SKY_DARKNESS_LEVELS.map(estimateVisibleStarCount);
  expect(city < suburb && suburb < rural && rural < dark).toBe(true);
});

test('counts about 3,000 stars under a dark sky', () => {
  expect(estimateVisibleStarCount('dark')).toBeCloseTo(3000, -3);
});
