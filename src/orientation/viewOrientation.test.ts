import {
  createOrientation,
  findUprightCoordinates,
  writeUprightOrientation,
} from './viewOrientation';

test.each([
  [250, 20],
  [40, 90],
  [310, -88],
])('recovers azimuth %d° and altitude %d° from an upright pose', (azimuthDeg, altitudeDeg) => {
  const pose = writeUprightOrientation(createOrientation(), azimuthDeg, altitudeDeg);
  expect(findUprightCoordinates(pose)).toEqual({
    azimuthDeg: expect.closeTo(azimuthDeg),
    altitudeDeg: expect.closeTo(altitudeDeg),
  });
});
