import { estimateAuroraKp } from './aurora';

test.each([
  ['Tromsø', 69.65, 18.96, 0],
  ['Edinburgh', 55.95, -3.19, 4.1],
  ['Hobart', -42.88, 147.33, 8.3],
])('the aurora reaches %s (%d, %d) at Kp %d', (_town, latitudeDeg, longitudeDeg, expectedKp) => {
  expect(estimateAuroraKp({ latitudeDeg, longitudeDeg })).toBeCloseTo(expectedKp, 1);
});

test('no Kp brings the aurora over Istanbul', () => {
  expect(estimateAuroraKp({ latitudeDeg: 41.01, longitudeDeg: 28.98 })).toBeGreaterThan(9);
});
