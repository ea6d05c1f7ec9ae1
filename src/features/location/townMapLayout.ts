import type { Town } from '../../catalog/towns';
import {
  createMapRegion,
  type MapPoint,
  type MapRegion,
  type MapSize,
  projectToMap,
} from '../../rendering/mapRegion';

const TOWN_SPAN_DEG = 22;
const WORLD_SPAN_DEG = 170;
const WORLD_CENTER = { latitudeDeg: 25, longitudeDeg: 20 };
const MAX_MARKER_COUNT = 4;
/** The room that a marker and its label take, in points. */
const MARKER_SIZE = { width: 90, height: 18 };
const RING_CLEARANCE = 32;

/** The region that draws `town` at `anchor`, or a view of the world when there is no town. */
export function createAnchoredRegion(
  town: Town | undefined,
  anchor: MapPoint,
  size: MapSize,
): MapRegion {
  if (!town) return createMapRegion(WORLD_CENTER, WORLD_SPAN_DEG, size);
  const region = createMapRegion(town, TOWN_SPAN_DEG, size);
  return {
    ...region,
    centerX: region.centerX + (size.width / 2 - anchor.x) / region.worldSize,
    centerY: region.centerY + (size.height / 2 - anchor.y) / region.worldSize,
  };
}

/** The first of `towns` that fit between `top` and `bottom`, clear of the ring and of each other. */
export function placeMarkers(
  towns: readonly Town[],
  region: MapRegion,
  { top, bottom, ring }: { top: number; bottom: number; ring: MapPoint | undefined },
): (MapPoint & { town: Town })[] {
  const markers: (MapPoint & { town: Town })[] = [];
  for (const town of towns) {
    const { x, y } = projectToMap(region, town);
    const isInside =
      x > MARKER_SIZE.width * 0.8 && x < region.width - MARKER_SIZE.width && y > top && y < bottom;
    const isClearOfRing = !ring || Math.abs(y - ring.y) > RING_CLEARANCE;
    const isClearOfMarkers = markers.every(
      (marker) =>
        Math.abs(marker.x - x) > MARKER_SIZE.width || Math.abs(marker.y - y) > MARKER_SIZE.height,
    );
    if (isInside && isClearOfRing && isClearOfMarkers) markers.push({ town, x, y });
  }
  return markers.slice(0, MAX_MARKER_COUNT);
}
