import type { ScreenRect } from '../../rendering/skyScene';

/** The distance from (`x`, `y`), inside `bounds`, to their edge in the direction `angleRad`. */
export function measureDistanceToEdge(
  bounds: ScreenRect,
  x: number,
  y: number,
  angleRad: number,
): number {
  const stepX = Math.cos(angleRad);
  const stepY = Math.sin(angleRad);
  const horizontalRoom = stepX > 0 ? bounds.x + bounds.width - x : x - bounds.x;
  const verticalRoom = stepY > 0 ? bounds.y + bounds.height - y : y - bounds.y;
  return Math.min(horizontalRoom / Math.abs(stepX), verticalRoom / Math.abs(stepY));
}
