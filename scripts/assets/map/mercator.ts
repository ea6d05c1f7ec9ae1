import { geoMercator, type GeoProjection } from 'd3-geo';

/** Projects onto the world square of src/rendering/mapRegion.ts, `worldSize` units across. */
export function createMercator(worldSize: number): GeoProjection {
  return geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2]);
}
