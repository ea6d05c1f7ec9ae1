import { createOrientation, writeUprightOrientation } from '../../orientation/viewOrientation';

import { classifySteadiness } from './steadiness';

function classifyChange(azimuthChangeDeg: number, altitudeChangeDeg: number) {
  return classifySteadiness([
    writeUprightOrientation(createOrientation(), 180, 60),
    writeUprightOrientation(createOrientation(), 180 + azimuthChangeDeg, 60 + altitudeChangeDeg),
  ]);
}

test('classifies compass jitter as steady', () => {
  expect(classifyChange(0.8, 0.02)).toBe('steady');
});

test('classifies hand tremor as moving', () => {
  expect(classifyChange(0, 0.4)).toBe('moving');
});

test('classifies a level turn as moving', () => {
  expect(classifyChange(3, 0)).toBe('moving');
});

test('returns unknown without samples', () => {
  expect(classifySteadiness([])).toBe('unknown');
});
