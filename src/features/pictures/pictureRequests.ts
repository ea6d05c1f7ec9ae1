import type { BodyId } from '../../astronomy/bodies';
import type { Observer } from '../../astronomy/observer';
import { MINUTE_MS } from '../../astronomy/units';
import { createOrientation, writeUprightOrientation } from '../../orientation/viewOrientation';
import { ALL_SKY_ZOOM } from '../../rendering/projection';
import { createDefaultScene, type SkyScene } from '../../rendering/skyScene';
import type { SkyStyle } from '../../rendering/skyStyle';
import { toSnapshotLength } from '../../services/offscreenGl';

import type { PictureRequest } from './pictureQueue';
import { scaleToLayoutWidth, type SkyFraming } from './skyFraming';

/** A planet turns by at most a few degrees in this time. Eclipses need the exact minute. */
const PLANET_TIME_STEP_MS = 10 * MINUTE_MS;
/** The zenith, seen while facing south: north is up and east is left. */
const CHART_VIEW = { azimuthDeg: 180, altitudeDeg: 90, zoom: ALL_SKY_ZOOM };
/** Below this diameter in points, a chart has smaller stars, and the faintest fade out. */
const FULL_CHART_DIAMETER = 320;
const CHART_STAR_SCALE = 0.8;
const POSTER_STAR_SCALE = 0.8;

interface PictureConditions {
  timeMs: number;
  observer: Observer;
  pixelRatio: number;
  isNightVision: boolean;
}

/** Coordinates are rounded to 0.01°, so that the jitter of a position fix causes no new render. */
export function createKeyPrefix(subject: string, timeMs: number, observer: Observer): string {
  const coordinates = [observer.latitudeDeg.toFixed(2), observer.longitudeDeg.toFixed(2)];
  return `${[subject, timeMs, ...coordinates].join('_')}_`;
}

function createKey(
  subject: string,
  { timeMs, observer, pixelRatio, isNightVision }: PictureConditions,
  parameters: readonly (string | number)[],
): string {
  const palette = isNightVision ? 'red' : 'color';
  return (
    createKeyPrefix(subject, timeMs, observer) + [pixelRatio, palette, ...parameters].join('_')
  );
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

function createScene(
  framing: SkyFraming,
  { timeMs, observer, isNightVision }: PictureConditions,
): SkyScene {
  const { view, height, centerY = height / 2 } = framing;
  const orientation = writeUprightOrientation(
    createOrientation(),
    view.azimuthDeg,
    view.altitudeDeg,
  );
  return {
    ...createDefaultScene(timeMs, observer, orientation),
    zoom: view.zoom,
    centerY,
    isNightVision,
    selectedObjectId: framing.objectId ?? null,
  };
}

/** `widthPx` sets the resolution of `framing`, whose lengths are in points. */
function createStillRequest(
  framing: SkyFraming,
  widthPx: number,
  style: Partial<SkyStyle>,
  conditions: PictureConditions,
): Omit<PictureRequest, 'key' | 'isPersistent'> {
  const pixelsPerPoint = widthPx / framing.width;
  const heightPx = toSnapshotLength(Math.round(framing.height * pixelsPerPoint));
  const size = { width: framing.width, height: heightPx / pixelsPerPoint, pixelsPerPoint };
  return {
    widthPx,
    heightPx,
    // JPEG's subsampled colour would leak green and blue around red stars.
    format: conditions.isNightVision ? 'png' : 'jpeg',
    async draw(renderers) {
      const renderer = await renderers.loadSkyRenderer();
      await renderer.drawStill(createScene(framing, conditions), { ...size, ...style });
    },
  };
}

export function createChartRequest(
  diameter: number,
  conditions: PictureConditions,
  isPersistent: boolean,
): PictureRequest {
  const framing = { view: CHART_VIEW, width: diameter, height: diameter };
  const sizeRatio = Math.min(diameter / FULL_CHART_DIAMETER, 1);
  const style: Partial<SkyStyle> = {
    hiddenLayers: ['constellationLines', 'ground', 'labels'],
    starScale: CHART_STAR_SCALE * sizeRatio ** 0.75,
    forcesNight: true,
  };
  const widthPx = toSnapshotLength(diameter * conditions.pixelRatio);
  return {
    ...createStillRequest(framing, widthPx, style, conditions),
    key: createKey('chart', conditions, [diameter]),
    isPersistent,
  };
}

export function createSkyRequest(
  framing: SkyFraming,
  conditions: PictureConditions,
): PictureRequest {
  const { view, width, height, centerY = 'middle', objectId } = framing;
  const style: Partial<SkyStyle> = {
    hiddenLayers: ['compass', 'labels'],
    starScale: POSTER_STAR_SCALE,
  };
  const widthPx = toSnapshotLength(Math.round(width * conditions.pixelRatio));
  const viewParameters = [view.azimuthDeg, view.altitudeDeg, view.zoom].map((value) =>
    value.toFixed(2),
  );
  return {
    ...createStillRequest(scaleToLayoutWidth(framing), widthPx, style, conditions),
    key: createKey('sky', conditions, [
      ...viewParameters,
      width,
      height,
      centerY,
      objectId ?? 'none',
    ]),
    isPersistent: false,
  };
}
