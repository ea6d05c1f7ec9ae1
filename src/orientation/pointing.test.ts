import { createPointing } from './pointing';
import {
  createOrientation,
  findUprightCoordinates,
  writeUprightOrientation,
} from './viewOrientation';

function createFollowingPointing(isMotionReduced = false) {
  const sensorOrientation = writeUprightOrientation(createOrientation(), 90, 0);
  const pointing = createPointing(sensorOrientation, isMotionReduced);
  pointing.followSensors();
  return { pointing, sensorOrientation, ...settle(pointing) };
}

function settle(pointing) {
  let frameCount = 1;
  while (pointing.advance(16)) frameCount += 1;
  return { frameCount, ...findUprightCoordinates(pointing.orientation) };
}

test('dragging continues from where the sensors pointed', () => {
  const { pointing } = createFollowingPointing();
  pointing.drag(10, 5);
  expect(settle(pointing)).toMatchObject({
    azimuthDeg: expect.closeTo(80),
    altitudeDeg: expect.closeTo(5),
  });
});

test('ignores the sensors after a drag', () => {
  const { pointing, sensorOrientation } = createFollowingPointing();
  pointing.drag(0, 0);
  writeUprightOrientation(sensorOrientation, 200, 50);
  expect(settle(pointing).azimuthDeg).toBeCloseTo(90);
});

test('returns to the sensors on request', () => {
  const { pointing } = createFollowingPointing();
  pointing.drag(40, 0);
  pointing.followSensors();
  expect(settle(pointing).azimuthDeg).toBeCloseTo(90);
});

test('stops a drag at the zenith', () => {
  const { pointing } = createFollowingPointing();
  pointing.drag(0, 200);
  expect(settle(pointing).altitudeDeg).toBeCloseTo(90);
});

test('a fling carries on and comes to rest', () => {
  const { pointing } = createFollowingPointing();
  pointing.drag(0, 0);
  pointing.fling(0.1, 0);
  expect(settle(pointing).azimuthDeg).toBeCloseTo(64, 0);
});

test('jumps in one frame when motion is reduced', () => {
  expect(createFollowingPointing(true).frameCount).toBe(1);
});
