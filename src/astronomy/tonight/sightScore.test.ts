import { computeShowerRate } from '../meteors';

import { isConspicuous, scorePointSource, scoreShower } from './sightScore';

test.each([
  ['Jupiter', -2.5, 55, 0.818],
  ['Venus', -4.3, 20, 0.672],
  ['the station', -3.5, 70, 0.909],
])('scores %s at magnitude %d and altitude %d as %d', (_, magnitude, altitudeDeg, expected) => {
  expect(scorePointSource(magnitude, altitudeDeg)).toBeCloseTo(expected, 3);
});

test('scores a shower of ZHR 100 and r 2.2 at 55 degrees and limiting magnitude 5.5 as 0.916', () => {
  const activity = { shower: { populationIndex: 2.2 }, zhr: 100, altitudeDeg: 55 };
  expect(scoreShower(computeShowerRate(activity, 5.5))).toBeCloseTo(0.916, 3);
});

test('loses a marginal object to extinction near the horizon', () => {
  expect([90, 5].map((altitudeDeg) => isConspicuous(2.5, altitudeDeg, 4))).toEqual([true, false]);
});
