import fc from 'fast-check';

import { ISTANBUL, NORTH_POLE, SYDNEY, TROMSO } from '../../../test/observers';
import { computeGroundCourse, KM_PER_LATITUDE_DEGREE } from '../../astronomy/geodesy';
import { toWorldPoint } from '../../rendering/mapRegion';

import { DEFAULT_ZOOM } from './mapCamera';
import { listTerminatorLabels } from './terminatorLabels';

const SMALL_VIEWPORT = { width: 360, height: 580 };
const JUNE_SUN = { latitudeDeg: 23.44, longitudeDeg: 0 };

test('places every label 90° from the subsolar point', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const sun = fc.record({ latitudeDeg: between(-23.44, 23.44), longitudeDeg: between(-180, 180) });
  fc.assert(
    fc.property(sun, between(-90, 90), (subsolarPoint, latitudeDeg) => {
      const user = { latitudeDeg, longitudeDeg: 0 };
      for (const { position } of listTerminatorLabels(subsolarPoint, user, SMALL_VIEWPORT)) {
        const { distanceKm } = computeGroundCourse(subsolarPoint, position);
        expect(distanceKm / KM_PER_LATITUDE_DEGREE).toBeCloseTo(90, 0);
      }
    }),
    { seed: 8 },
  );
});

test.each([ISTANBUL, SYDNEY, TROMSO])(
  'prefers a label 75 to 105 points below a user at $latitudeDeg° on a small phone',
  (user) => {
    const [{ position }] = listTerminatorLabels(JUNE_SUN, user, SMALL_VIEWPORT);
    const offset = (toWorldPoint(position).y - toWorldPoint(user).y) * 2 ** DEFAULT_ZOOM;
    expect(offset).toBeGreaterThan(75);
    expect(offset).toBeLessThan(105);
  },
);

test('has no labels at the pole', () => {
  expect(listTerminatorLabels(JUNE_SUN, NORTH_POLE, SMALL_VIEWPORT)).toEqual([]);
});
