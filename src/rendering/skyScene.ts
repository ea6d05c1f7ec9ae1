import type { quat } from 'gl-matrix';

import type { MovingObject } from '../astronomy/movingObject';
import type { Observer } from '../astronomy/observer';
import type { Language } from '../text/language';

/** A rectangle in points, from the top left of the view. */
export interface ScreenRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Everything that a frame depends on. The frame loop mutates one instance; the renderer reads it. */
export interface SkyScene {
  timeMs: number;
  observer: Observer;
  /** Rotates device axes (x right, y up, z out of the screen) to true-north East-North-Up. */
  orientation: quat;
  zoom: number;
  /** Where the pointing axis lands, in points from the top of the view. */
  centerY: number;
  /** Perspective projection on a transparent background, registered to the camera preview. */
  isOverCamera: boolean;
  isNightVision: boolean;
  language: Language;
  /** Multiplies the size of every label. */
  textScale: number;
  /** Completes every fade in one frame. */
  isMotionReduced: boolean;
  showsInvisibleLayer: boolean;
  /** The object or constellation that the centre ring names; the renderer omits its label. */
  centeredObjectId: string | null;
  selectedObjectId: string | null;
  guideTargetId: string | null;
  /** Areas that labels avoid. Replaced, never mutated, when the chrome changes. */
  reservedRects: readonly ScreenRect[];
  movingObjects: readonly MovingObject[];
  /** Ids of stars to mark as having known planets. */
  planetHostIds: readonly string[];
}

/** A scene at the default zoom, with nothing selected and no optional layer. */
export function createDefaultScene(
  timeMs: number,
  observer: Observer,
  orientation: quat,
): SkyScene {
  return {
    timeMs,
    observer,
    orientation,
    zoom: 1,
    centerY: 0,
    isOverCamera: false,
    isNightVision: false,
    language: 'en',
    textScale: 1,
    isMotionReduced: false,
    showsInvisibleLayer: false,
    centeredObjectId: null,
    selectedObjectId: null,
    guideTargetId: null,
    reservedRects: [],
    movingObjects: [],
    planetHostIds: [],
  };
}
