import type { GroundPosition } from '../../astronomy/geodesy';
import {
  type MapPoint,
  type MapRegion,
  type MapSize,
  projectToMap,
} from '../../rendering/mapRegion';

import { MAX_ZOOM } from './mapCamera';
import type { MapMarker } from './mapMarker';

type LabelSide = 'left' | 'right';

type Cluster = MapPoint & Omit<PlacedMarker, 'labelSide'>;

export interface PlacedMarker {
  /** The first marker of its cluster. */
  marker: MapMarker;
  clusterSize: number;
  labelSide: LabelSide | null;
}

export interface MarkerLayout {
  placedMarkers: PlacedMarker[];
  /** Whether a box of `size` centred on `position` would be clear of the markers and their labels. */
  isAreaFree(position: GroundPosition, size: MapSize): boolean;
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

function createLabelBox(anchor: MapPoint, lines: string[], side: LabelSide): Box {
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

/** An eclipse has many markers along its path, so an unnamed one gives way to anything else. */
function isExpendable(marker: MapMarker): boolean {
  return marker.layer === 'events' && !marker.isProminent;
}

function clusterMarkers(markers: readonly MapMarker[], frame: MapRegion): Cluster[] {
  // At the closest zoom a cluster could never be opened, so there are none.
  const clusterDistance = frame.worldSize >= 2 ** MAX_ZOOM ? 0 : CLUSTER_DISTANCE;
  const clusters: Cluster[] = [];
  for (const marker of markers) {
    const point = projectToMap(frame, marker.position);
    const neighbors = clusters.filter(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) < clusterDistance,
    );
    if (isExpendable(marker) && neighbors.length > 0) continue;
    const cluster = neighbors.find((neighbor) => neighbor.marker.layer === marker.layer);
    if (cluster) cluster.clusterSize += 1;
    else clusters.push({ ...point, marker, clusterSize: 1 });
  }
  return clusters;
}

/**
 * Clusters the markers of each layer, places the labels that fit, and drops what is outside the
 * frame. Earlier markers take precedence.
 */
export function layOutMarkers(
  markers: readonly MapMarker[],
  frame: MapRegion,
  user: GroundPosition & { townName: string },
): MarkerLayout {
  const clusters = clusterMarkers(markers, frame).filter(
    ({ x, y }) => x >= 0 && x <= frame.width && y >= 0 && y <= frame.height,
  );
  const userPoint = projectToMap(frame, user);
  const occupied = [
    createGlyphBox(userPoint),
    createTownLabelBox(userPoint, user.townName),
    ...clusters.filter(({ marker }) => !isExpendable(marker)).map(createGlyphBox),
  ];
  const isFree = (box: Box) => !occupied.some((other) => isOverlapping(box, other));

  const placedMarkers = clusters.flatMap(({ marker, clusterSize, ...point }) => {
    if (isExpendable(marker)) {
      if (!isFree(createGlyphBox(point))) return [];
      occupied.push(createGlyphBox(point));
    }
    const isNamed =
      clusterSize === 1 && (marker.isProminent || frame.worldSize >= DETAILED_WORLD_SIZE);
    const lines = [marker.title, marker.subtitle].filter((line) => line !== undefined);
    const sides: LabelSide[] = point.x < frame.width / 2 ? ['right', 'left'] : ['left', 'right'];
    const labelSide = isNamed
      ? sides.find((side) => isFree(createLabelBox(point, lines, side)))
      : undefined;
    if (labelSide) occupied.push(createLabelBox(point, lines, labelSide));
    return { marker, clusterSize, labelSide: labelSide ?? null };
  });
  return {
    placedMarkers,
    isAreaFree: (position, { width, height }) =>
      isFree({ ...projectToMap(frame, position), halfWidth: width / 2, halfHeight: height / 2 }),
  };
}
