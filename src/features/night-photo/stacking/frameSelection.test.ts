import { range } from 'es-toolkit';
import fc from 'fast-check';

import { createRandom } from '../../../../dev/sampleData/starFieldFrames';

import { createFrameSelector } from './frameSelection';
import { IDENTITY, transformPoint } from './registration';

function createStars(seed: number) {
  const random = createRandom(seed);
  return range(30).map((index) => ({
    x: 1440 * random(),
    y: 1920 * random(),
    contrast: 200 - 5 * index,
  }));
}

const STARS = createStars(1);
const SHAKEN_STARS = STARS.map((star) => ({ ...star, contrast: star.contrast / 2 }));

function moveStars(transform) {
  return STARS.map((star) => ({ ...star, ...transformPoint(transform, star) }));
}

function selectFrames(frames) {
  const selector = createFrameSelector();
  return frames.map((stars) => selector.selectFrame(stars));
}

function listStackIndices(frames) {
  return selectFrames(frames).map((selection) => selection?.stackIndex ?? null);
}

test('recovers a small rotation and shift, among false and missing stars', () => {
  const createNumber = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const transforms = fc.record({
    angleRad: createNumber(0.002),
    shiftX: createNumber(20),
    shiftY: createNumber(20),
  });
  fc.assert(
    fc.property(transforms, (expected) => {
      const stars = [...createStars(2).slice(0, 3), ...moveStars(expected).slice(4)];
      const { transform } = selectFrames([STARS, stars])[1];
      expect(transform.angleRad).toBeCloseTo(expected.angleRad, 6);
      expect(transform.shiftX).toBeCloseTo(expected.shiftX, 3);
      expect(transform.shiftY).toBeCloseTo(expected.shiftY, 3);
    }),
    { seed: 1 },
  );
});

test('follows a drift that grows beyond the search radius', () => {
  const frames = range(5).map((index) => moveStars({ ...IDENTITY, shiftX: 30 * index }));
  expect(listStackIndices(frames)).toEqual([0, 1, 2, 3, 4]);
});

test('drops a frame whose stars are smeared', () => {
  expect(listStackIndices([STARS, SHAKEN_STARS, STARS])).toEqual([0, null, 1]);
});

test('drops a frame of other stars', () => {
  expect(listStackIndices([STARS, STARS, createStars(2), STARS])).toEqual([0, 1, null, 2]);
});

test('replaces a shaken first frame as the reference', () => {
  expect(listStackIndices([SHAKEN_STARS, STARS, STARS])).toEqual([0, 0, 1]);
});

test('takes no reference from fewer than four stars', () => {
  expect(listStackIndices([STARS.slice(0, 3), STARS])).toEqual([null, 0]);
});
