import { createOrientation, writeUprightOrientation } from '../../orientation/viewOrientation';

import { judgeSteadiness } from './steadiness';

function judgeChange(azimuthChangeDeg: number, altitudeChangeDeg: number) {
  return judgeSteadiness([
    writeUprightOrientation(createOrientation(), 180, 60),
    writeUprightOrientation(createOrientation(), 180 + azimuthChangeDeg, 60 + altitudeChangeDeg),
  ]);
}

test('takes the jitter of a compass for steady', () => {
  expect(judgeChange(0.8, 0.02)).toBe('steady');
});

test('takes the tremor of a hand for moving', () => {
  expect(judgeChange(0, 0.4)).toBe('moving');
});

test('takes a level turn for moving', () => {
  expect(judgeChange(3, 0)).toBe('moving');
});

test('does not judge a phone without sensors', () => {
  expect(judgeSteadiness([])).toBe('unknown');
});
