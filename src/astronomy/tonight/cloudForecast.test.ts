import { HOUR_MS } from '../units';

import { interpolateCloudHours } from './cloudForecast';

test('fills the hours between two distant samples', () => {
  const hours = interpolateCloudHours([
    { timeMs: 0, cloudFraction: 0 },
    { timeMs: HOUR_MS, cloudFraction: 0.25 },
    { timeMs: 4 * HOUR_MS, cloudFraction: 1 },
  ]);

  expect(hours).toEqual(
    [0, 1, 2, 3, 4].map((hour) => ({ timeMs: hour * HOUR_MS, cloudFraction: hour / 4 })),
  );
});
