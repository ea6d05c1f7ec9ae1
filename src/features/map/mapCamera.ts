import type { MapRegion, MapSize } from '../../rendering/mapRegion';

/** The world point at the centre of the viewport. The world square is `2 ** zoom` points across. */
export interface MapCamera {
  x: number;
  y: number;
  zoom: number;
}

export const MIN_ZOOM = 10;
export const DEFAULT_ZOOM = 11;
export const MAX_ZOOM = 16;

/** The drawn frame changes when the camera moves this many points, or zooms by this step. */
const FRAME_STEP = 120;
const FRAME_ZOOM_STEP = 0.5;
/** How far the world's edges may come into the viewport, where the header and the sheet hide them. */
const TOP_OVERSCROLL = 170;
const BOTTOM_OVERSCROLL = 260;

export function constrainCamera({ x, y, zoom }: MapCamera, viewport: MapSize): MapCamera {
  'worklet';
  const constrainedZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
  const worldSize = 2 ** constrainedZoom;
  const minY = (viewport.height / 2 - TOP_OVERSCROLL) / worldSize;
  const maxY = 1 - (viewport.height / 2 - BOTTOM_OVERSCROLL) / worldSize;
  return { x, y: Math.min(maxY, Math.max(minY, y)), zoom: constrainedZoom };
}

/** Zooms so that the place under the viewport point `focus` stays there. */
export function zoomCamera(
  camera: MapCamera,
  zoomChange: number,
  focus: { x: number; y: number },
  viewport: MapSize,
): MapCamera {
  'worklet';
  const { zoom } = constrainCamera({ ...camera, zoom: camera.zoom + zoomChange }, viewport);
  const shiftPerPoint = 2 ** -camera.zoom - 2 ** -zoom;
  return constrainCamera(
    {
      x: camera.x + (focus.x - viewport.width / 2) * shiftPerPoint,
      y: camera.y + (focus.y - viewport.height / 2) * shiftPerPoint,
      zoom,
    },
    viewport,
  );
}

/**
 * The region that React draws for a camera: its view, rounded to coarse steps and with a margin.
 * Between steps a transform on the UI thread moves that drawing, and nothing renders.
 */
export function computeFrame(camera: MapCamera, viewport: MapSize): MapRegion {
  'worklet';
  const worldSize = 2 ** (Math.floor(camera.zoom / FRAME_ZOOM_STEP) * FRAME_ZOOM_STEP);
  const step = FRAME_STEP / worldSize;
  return {
    centerX: Math.round(camera.x / step) * step,
    centerY: Math.round(camera.y / step) * step,
    worldSize,
    width: viewport.width + 2 * FRAME_STEP,
    height: viewport.height + 2 * FRAME_STEP,
  };
}
