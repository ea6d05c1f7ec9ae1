import { computePhotonsPerSecond } from './photons';

test('gives 384,845 photons a second at magnitude 0', () => {
  expect(Math.abs(computePhotonsPerSecond(0) - 384_845)).toBeLessThan(1);
});

test('gives a hundred times fewer photons five magnitudes fainter', () => {
  expect(computePhotonsPerSecond(1) / computePhotonsPerSecond(6)).toBeCloseTo(100);
});
