import type { BodyId } from '../../astronomy/bodies';
import type { Observer } from '../../astronomy/observer';
import { MINUTE_MS } from '../../astronomy/units';
import { toSnapshotLength } from '../../services/offscreenGl';

import type { PictureRequest } from './pictureQueue';

/** A planet turns by at most a few degrees in this time. Eclipses need the exact minute. */
const PLANET_TIME_STEP_MS = 10 * MINUTE_MS;

export interface PictureConditions {
  timeMs: number;
  observer: Observer;
  pixelRatio: number;
  isNightVision: boolean;
}

/** Coordinates are rounded to 0.01°, so that the jitter of a position fix causes no new render. */
function createKey(
  subject: string,
  { timeMs, observer, pixelRatio, isNightVision }: PictureConditions,
  parameters: readonly (string | number)[],
): string {
  const coordinates = [observer.latitudeDeg.toFixed(2), observer.longitudeDeg.toFixed(2)];
  const palette = isNightVision ? 'red' : 'color';
  return [subject, timeMs, ...coordinates, pixelRatio, palette, ...parameters].join('_');
}

export function createDiscRequest(
  bodyId: BodyId,
  size: number,
  conditions: PictureConditions,
): PictureRequest {
  const stepMs = bodyId === 'sun' || bodyId === 'moon' ? MINUTE_MS : PLANET_TIME_STEP_MS;
  const rounded = { ...conditions, timeMs: Math.round(conditions.timeMs / stepMs) * stepMs };
  const sizePx = toSnapshotLength(size * conditions.pixelRatio);
  return {
    key: createKey(bodyId, rounded, [size]),
    widthPx: sizePx,
    heightPx: sizePx,
    format: 'png',
    isPersistent: false,
    draw: (renderers) =>
      renderers
        .getDiscRenderer()
        .drawPicture({ ...rounded, bodyId, size, pixelsPerPoint: sizePx / size }),
  };
}
