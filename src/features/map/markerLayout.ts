import type { GroundPosition } from '../../astronomy/geodesy';
import { type MapPoint, type MapRegion, projectToMap } from '../../rendering/mapRegion';

import { MAX_ZOOM } from './mapCamera';
import type { MapMarker } from './mapMarker';

export interface PlacedMarker {
  /** The first marker of its cluster. */
  marker: MapMarker;
  clusterSize: number;
  labelSide: 'left' | 'right' | null;
}

interface Box extends MapPoint {
  halfWidth: number;
  halfHeight: number;
}

const CLUSTER_DISTANCE = 48;
const GLYPH_RADIUS = 14;
/** From this world size in points, every marker whose label fits is named. */
const DETAILED_WORLD_SIZE = 5000;
/** Labels are laid out before they are measured, so their size is estimated. */
const CHARACTER_WIDTH = 6.8;
const LABEL_PADDING = 18;

export const LABEL_OFFSET = 18;
export const MAX_LABEL_WIDTH = 160;

function createLabelBox(anchor: MapPoint, lines: string[], side: 'left' | 'right'): Box {
  const characterCount = Math.max(...lines.map((line) => line.length));
  const halfWidth = Math.min(MAX_LABEL_WIDTH, characterCount * CHARACTER_WIDTH + LABEL_PADDING) / 2;
  const x = anchor.x + (side === 'right' ? 1 : -1) * (LABEL_OFFSET + halfWidth);
  return { x, y: anchor.y, halfWidth, halfHeight: 4 + 8 * lines.length };
}

/** The town's name stands above the user's dot. */
function createTownLabelBox({ x, y }: MapPoint, townName: string): Box {
  return {
    x,
    y: y - LABEL_OFFSET,
    halfWidth: (townName.length * CHARACTER_WIDTH + LABEL_PADDING) / 2,
    halfHeight: 10,
  };
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight
  );
}

function createGlyphBox({ x, y }: MapPoint): Box {
  return { x, y, halfWidth: GLYPH_RADIUS, halfHeight: GLYPH_RADIUS };
}

/**
 * Clusters the markers of each layer, places the labels that fit, and drops what is outside the
 * frame. Earlier markers take precedence. An eclipse has several markers along its path, so those
 * that would touch another marker are left out.
 */
export function layOutMarkers(
  markers: readonly MapMarker[],
  frame: MapRegion,
  user: GroundPosition & { townName: string },
): PlacedMarker[] {
  const userPoint = projectToMap(frame, user);
  const userBoxes = [createGlyphBox(userPoint), createTownLabelBox(userPoint, user.townName)];
  // At the closest zoom a cluster could never be opened, so there are none.
  const clusterDistance = frame.worldSize >= 2 ** MAX_ZOOM ? 0 : CLUSTER_DISTANCE;
  const clusters: (MapPoint & { marker: MapMarker; clusterSize: number })[] = [];
  for (const marker of markers) {
    const point = projectToMap(frame, marker.position);
    const neighbors = clusters.filter(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) < clusterDistance,
    );
    const touchesUser = userBoxes.some((box) => isOverlapping(box, createGlyphBox(point)));
    if (marker.layer === 'events' && (neighbors.length > 0 || touchesUser)) continue;
    const cluster = neighbors.find((neighbor) => neighbor.marker.layer === marker.layer);
    if (cluster) cluster.clusterSize += 1;
    else clusters.push({ ...point, marker, clusterSize: 1 });
  }

  const shown = clusters.filter(
    ({ x, y }) => x >= 0 && x <= frame.width && y >= 0 && y <= frame.height,
  );
  const occupied = [...userBoxes, ...shown.map(createGlyphBox)];
  return shown.map(({ marker, clusterSize, ...point }) => {
    const isNamed =
      clusterSize === 1 && (marker.isProminent || frame.worldSize >= DETAILED_WORLD_SIZE);
    const lines = [marker.title, marker.subtitle].filter((line) => line !== undefined);
    const sides =
      point.x < frame.width / 2 ? (['right', 'left'] as const) : (['left', 'right'] as const);
    const labelSide = isNamed
      ? sides.find(
          (side) => !occupied.some((box) => isOverlapping(box, createLabelBox(point, lines, side))),
        )
      : undefined;
    if (labelSide) occupied.push(createLabelBox(point, lines, labelSide));
    return { marker, clusterSize, labelSide: labelSide ?? null };
  });
}
