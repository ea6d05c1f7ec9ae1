import { toHorizontal } from '../src/astronomy/directions';
import { createOrientation, writeUprightOrientation } from '../src/orientation/viewOrientation';
import { STILL_FADE_STEP } from '../src/rendering/fade';
import { createSkyModel } from '../src/rendering/skyModel';
import { createDefaultScene } from '../src/rendering/skyScene';
import { LIVE_SKY_STYLE } from '../src/rendering/skyStyle';
import { createObjectLocation } from '../src/rendering/tracking/trackedObject';

import { ISTANBUL } from './observers';

export const PHONE_SIZE = { width: 390, height: 844, pixelsPerPoint: 1 };

/** By default, Orion from Istanbul on a January evening. */
export function createScene({
  time = '2027-01-15T19:00:00Z',
  azimuthDeg = 160,
  altitudeDeg = 50,
  ...overrides
} = {}) {
  const orientation = writeUprightOrientation(createOrientation(), azimuthDeg, altitudeDeg);
  return {
    ...createDefaultScene(Date.parse(time), { ...ISTANBUL, elevationM: 0 }, orientation),
    centerY: 390,
    ...overrides,
  };
}

/** A sky model after one finished frame of `scene`. */
export function showScene(scene, style = LIVE_SKY_STYLE) {
  const model = createSkyModel();
  const frame = model.update(scene, PHONE_SIZE, style, STILL_FADE_STEP);
  const locate = (id: string) => {
    const location = createObjectLocation();
    return model.locateObject(id, location) ? location : null;
  };
  return { model, frame, locate };
}

/** A scene that points `offsetDeg` above the object `id`. */
export function createSceneAt(id: string, { offsetDeg = 0, ...overrides } = {}) {
  const { azimuthDeg, altitudeDeg } = toHorizontal(
    showScene(createScene(overrides)).locate(id).direction,
  );
  return createScene({ ...overrides, azimuthDeg, altitudeDeg: altitudeDeg + offsetDeg });
}
