// Writes assets/map/land.json: SVG paths of the land in the Mercator world square, with bounds.
import { writeFileSync } from 'node:fs';

import { geoPath } from 'd3-geo';

import { createMercator } from './map/mercator';
import { readLand } from './map/sources';
import { resolveOutputFile } from './sourcePackages';

const UNITS_PER_WORLD = 32_768;
/** Polygons whose centres share a cell of this grid share a path. */
const GROUP_GRID_SIZE = 8;

type Point = [x: number, y: number];

function projectRings(coordinates: GeoJSON.Position[][]): Point[][] {
  const rings: Point[][] = [];
  const addPoint = (x: number, y: number) => rings.at(-1)!.push([Math.round(x), Math.round(y)]);
  geoPath(createMercator(UNITS_PER_WORLD).precision(0), {
    moveTo(x, y) {
      rings.push([]);
      addPoint(x, y);
    },
    lineTo: addPoint,
    beginPath() {},
    closePath() {},
    arc() {},
  })({ type: 'Polygon', coordinates });
  return rings;
}

function computeBounds(rings: Point[][]): [number, number, number, number] {
  const xs = rings.flat().map(([x]) => x / UNITS_PER_WORLD);
  const ys = rings.flat().map(([, y]) => y / UNITS_PER_WORLD);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

function formatRing(ring: Point[]): string {
  const steps = ring.slice(1).map(([x, y], index) => [x - ring[index]![0], y - ring[index]![1]]);
  return `M${ring[0]!.join(' ')}l${steps.flat().join(' ')}z`.replaceAll(' -', '-');
}

function buildOutlines(scale: '110m' | '50m'): { bounds: number[]; pathData: string }[] {
  const ringsByCell = new Map<string, Point[][]>();
  for (const polygon of readLand(scale).coordinates) {
    const rings = projectRings(polygon);
    if (rings.length === 0) continue;
    const [left, top, right, bottom] = computeBounds(rings);
    const cell = [left + right, top + bottom].map((sum) => Math.floor((sum / 2) * GROUP_GRID_SIZE));
    ringsByCell.set(cell.join(), [...(ringsByCell.get(cell.join()) ?? []), ...rings]);
  }
  return [...ringsByCell.values()].map((rings) => ({
    bounds: computeBounds(rings).map((edge) => Number(edge.toFixed(5))),
    pathData: rings.map(formatRing).join(''),
  }));
}

writeFileSync(
  resolveOutputFile('map/land.json'),
  JSON.stringify({
    unitsPerWorld: UNITS_PER_WORLD,
    coarse: buildOutlines('110m'),
    fine: buildOutlines('50m'),
  }),
);
