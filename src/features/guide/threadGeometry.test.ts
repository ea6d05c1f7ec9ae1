import { measureDistanceToEdge } from './threadGeometry';

const BOUNDS = { x: 20, y: 100, width: 350, height: 500 };

test.each([
  ['right', 0, 175],
  ['bottom', Math.PI / 2, 210],
  ['top', -Math.PI / 2, 290],
  ['left, diagonally', (3 * Math.PI) / 4, 175 * Math.SQRT2],
])('reaches the edge at the %s', (_edge, angleRad, expected) => {
  expect(measureDistanceToEdge(BOUNDS, 195, 390, angleRad)).toBeCloseTo(expected);
});
