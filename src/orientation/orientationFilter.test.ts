import fc from 'fast-check';
import { quat } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../astronomy/units';

import { createOrientationFilter } from './orientationFilter';
import {
  computeRotationAngle,
  createOrientation,
  writeUprightOrientation,
} from './viewOrientation';

const FRAME_MS = 1000 / 60;

const createPose = (azimuthDeg, altitudeDeg) =>
  writeUprightOrientation(createOrientation(), azimuthDeg, altitudeDeg);

const computeAngleDeg = (first, second) => computeRotationAngle(first, second) / RADIANS_PER_DEGREE;

const computeRms = (values) => Math.hypot(...values) / Math.sqrt(values.length);

/** Feeds `samples` at 60 Hz and returns the output after each. */
function runFilter(samples) {
  const filter = createOrientationFilter();
  return samples.map((sample, index) => {
    filter.addSample(sample, index * FRAME_MS);
    return [...filter.orientation];
  });
}

/** Rotates `pose` about each axis by seeded uniform noise, with an RMS total angle of 0.5°. */
function createNoisySamples(pose, count) {
  const angle = fc.noBias(fc.integer({ min: -500, max: 500 })).map((value) => value / 1000);
  return fc
    .sample(fc.tuple(angle, angle, angle), { seed: 1, numRuns: count })
    .map(([x, y, z]) => quat.multiply([], pose, quat.fromEuler([], x, y, z)));
}

test('reduces 0.5° of noise to under 0.1° at rest', () => {
  const pose = createPose(120, 40);
  const samples = createNoisySamples(pose, 1500);
  const errorsDeg = runFilter(samples).map((output) => computeAngleDeg(output, pose));

  expect(computeRms(samples.map((sample) => computeAngleDeg(sample, pose)))).toBeCloseTo(0.5, 1);
  expect(computeRms(errorsDeg.slice(300))).toBeLessThan(0.1);
});

test('lags under 100 ms in a steady turn of 60° a second', () => {
  const samples = Array.from({ length: 180 }, (_, index) => createPose(index, 0));
  const lagDeg = computeAngleDeg(runFilter(samples).at(-1), samples.at(-1));
  expect((lagDeg / 60) * 1000).toBeLessThan(100);
});

test('does not spin when the quaternion changes sign', () => {
  const pose = createPose(200, 10);
  const samples = Array.from({ length: 20 }, (_, index) => quat.scale([], pose, (-1) ** index));
  const errorsDeg = runFilter(samples).map((output) => computeAngleDeg(output, pose));
  expect(Math.max(...errorsDeg)).toBeLessThan(0.001);
});

test('keeps following after a NaN sample', () => {
  const target = createPose(5, 0);
  const outputs = runFilter([createPose(0, 0), [NaN, NaN, NaN, NaN], ...Array(240).fill(target)]);
  expect(computeAngleDeg(outputs.at(-1), target)).toBeLessThan(0.01);
});

test('ignores an isolated jump', () => {
  const pose = createPose(0, 0);
  const outputs = runFilter([pose, pose, createPose(140, 0), pose, pose]);
  expect(Math.max(...outputs.map((output) => computeAngleDeg(output, pose)))).toBeLessThan(0.001);
});

test('follows a jump that persists', () => {
  const target = createPose(140, 0);
  const outputs = runFilter([createPose(0, 0), ...Array(30).fill(target)]);
  expect(computeAngleDeg(outputs.at(-1), target)).toBeLessThan(0.01);
});

test('moves without a jump through the zenith', () => {
  const outputs = runFilter(
    Array.from({ length: 120 }, (_, index) => createPose(30, 60 + index / 2)),
  );
  const stepsDeg = outputs.slice(1).map((output, index) => computeAngleDeg(output, outputs[index]));
  expect(Math.max(...stepsDeg)).toBeLessThan(1);
});
