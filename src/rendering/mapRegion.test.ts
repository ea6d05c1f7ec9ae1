import fc from 'fast-check';

import { createLinePath } from './mapPaths';
import { createMapRegion, findVisibleOffsets, fitMapRegion, projectToMap } from './mapRegion';

const SIZE = { width: 360, height: 200 };
const DATE_LINE_REGION = createMapRegion({ latitudeDeg: 0, longitudeDeg: 180 }, 36, SIZE);

test('projects a position across the date line beside the centre', () => {
  expect(projectToMap(DATE_LINE_REGION, { latitudeDeg: 0, longitudeDeg: -179 })).toEqual({
    x: expect.closeTo(190),
    y: expect.closeTo(100),
  });
});

test('repeats the world on both sides of the date line', () => {
  expect(findVisibleOffsets(DATE_LINE_REGION, [0, 0, 1, 1])).toEqual([0, 1]);
});

test('draws a line across the date line without a jump', () => {
  const positions = [178, -178].map((longitudeDeg) => ({ latitudeDeg: 0, longitudeDeg }));
  expect(createLinePath(DATE_LINE_REGION, positions)).toBe('M160.0 100.0L200.0 100.0');
});

test('fits any two positions inside the padding', () => {
  const positions = fc.record({
    latitudeDeg: fc.integer({ min: -90, max: 90 }),
    longitudeDeg: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(positions, positions, (first, second) => {
      const region = fitMapRegion([first, second], SIZE, 40);
      for (const { x, y } of [first, second].map((position) => projectToMap(region, position))) {
        expect(Math.abs(x - 180)).toBeLessThan(140.001);
        expect(Math.abs(y - 100)).toBeLessThan(60.001);
      }
    }),
    { seed: 8 },
  );
});
