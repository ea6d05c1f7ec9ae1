import fc from 'fast-check';

import { computeClockRatio, computeShadowRadiusRad, traceRay } from './blackHole';
import { RADIANS_PER_DEGREE } from './units';

const FINE_STEP_RAD = Math.PI / 128;
const SHADOW_RADII = [
  { distance: 3, expectedDeg: 45 },
  { distance: 5, expectedDeg: 27.695 },
  { distance: 10, expectedDeg: 14.269 },
];
const distances = fc.double({ min: 1.01, max: 60, noNaN: true });

/** The view angle that separates captured rays from escaping ones, by bisection. */
function findCaptureAngleDeg(distance, maxStepRad) {
  let [capturedRad, escapingRad] = [0, Math.PI];
  while (escapingRad - capturedRad > 1e-8) {
    const middleRad = (capturedRad + escapingRad) / 2;
    if (traceRay(distance, middleRad, maxStepRad) === null) capturedRad = middleRad;
    else escapingRad = middleRad;
  }
  return capturedRad / RADIANS_PER_DEGREE;
}

function computeDeflectionDeg(impactParameter, maxStepRad) {
  const distance = 1e7;
  const viewAngleRad = Math.asin((impactParameter * computeClockRatio(distance)) / distance);
  const straightSweepRad = Math.PI - viewAngleRad;
  return (traceRay(distance, viewAngleRad, maxStepRad) - straightSweepRad) / RADIANS_PER_DEGREE;
}

describe('computeClockRatio', () => {
  it('is 0.70711 at two Schwarzschild radii', () => {
    expect(computeClockRatio(2)).toBeCloseTo(0.70711, 5);
  });

  it.each([1, 0.5, NaN])('rejects the distance %d', (distance) => {
    expect(() => computeClockRatio(distance)).toThrow('distance must exceed 1');
  });
});

describe('computeShadowRadiusRad', () => {
  it.each(SHADOW_RADII)('is $expectedDeg° at r = $distance', ({ distance, expectedDeg }) => {
    expect(computeShadowRadiusRad(distance) / RADIANS_PER_DEGREE).toBeCloseTo(expectedDeg, 3);
  });

  it('covers half of the sky on the photon sphere', () => {
    expect(computeShadowRadiusRad(1.5)).toBeCloseTo(Math.PI / 2, 6);
  });
});

describe('traceRay', () => {
  it.each(SHADOW_RADII)(
    'captures the rays within $expectedDeg° at r = $distance',
    ({ distance, expectedDeg }) => {
      expect(findCaptureAngleDeg(distance, FINE_STEP_RAD)).toBeCloseTo(expectedDeg, 3);
    },
  );

  it('deflects a ray with impact parameter 10 by 13.530°', () => {
    expect(computeDeflectionDeg(10, FINE_STEP_RAD)).toBeCloseTo(13.53, 3);
  });

  it('keeps the deflection within 0.02° at the step that frames use', () => {
    expect(Math.abs(computeDeflectionDeg(10) - 13.53)).toBeLessThan(0.02);
  });

  it('finds the shadow of the formula within 0.05° at every distance of the journey', () => {
    fc.assert(
      fc.property(distances, (distance) => {
        const expectedDeg = computeShadowRadiusRad(distance) / RADIANS_PER_DEGREE;
        expect(Math.abs(findCaptureAngleDeg(distance) - expectedDeg)).toBeLessThan(0.05);
      }),
      { seed: 1 },
    );
  });

  it('does not bend a ray that points straight away from the hole', () => {
    expect(traceRay(1.2, Math.PI)).toBeCloseTo(0, 9);
  });

  it('captures a ray that points straight at the hole', () => {
    expect(traceRay(20, 0)).toBeNull();
  });
});
