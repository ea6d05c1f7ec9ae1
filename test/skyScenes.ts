import { createOrientation, writeUprightOrientation } from '../src/orientation/viewOrientation';

export const PHONE_SIZE = { width: 390, height: 844, pixelsPerPoint: 1 };

/** By default, Orion from Istanbul on a January evening. */
export function createScene({
  time = '2027-01-15T19:00:00Z',
  azimuthDeg = 160,
  altitudeDeg = 50,
  ...overrides
} = {}) {
  return {
    timeMs: Date.parse(time),
    observer: { latitudeDeg: 41.01, longitudeDeg: 28.98, elevationM: 0 },
    orientation: writeUprightOrientation(createOrientation(), azimuthDeg, altitudeDeg),
    zoom: 1,
    centerY: 390,
    isOverCamera: false,
    isNightVision: false,
    language: 'en',
    showsInvisibleLayer: false,
    centeredObjectId: null,
    selectedObjectId: null,
    guideTargetId: null,
    reservedRects: [],
    movingObjects: [],
    planetHostIds: [],
    ...overrides,
  };
}
