import { clamp } from 'es-toolkit';

export const MIN_ZOOM = 1;

const ZOOM_STOPS = [1, 1.5, 2, 4, 8, 16];

export function getMaxZoom(isOverCamera: boolean): number {
  return isOverCamera ? 8 : 16;
}

export function clampZoom(zoom: number, isOverCamera: boolean): number {
  return clamp(zoom, MIN_ZOOM, getMaxZoom(isOverCamera));
}

/** The next stop of the zoom pill above or below `zoom`, or `zoom` itself at the end. */
export function findNextZoomStop(zoom: number, direction: 'in' | 'out'): number {
  const stop =
    direction === 'in'
      ? ZOOM_STOPS.find((candidate) => candidate > zoom)
      : ZOOM_STOPS.filter((candidate) => candidate < zoom).pop();
  return stop ?? zoom;
}
