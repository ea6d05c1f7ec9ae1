// Writes assets/map/skyDarkness.json. src/catalog/nightLights.ts describes the format.
import { writeFileSync } from 'node:fs';

import { geoEquirectangular } from 'd3-geo';

import { rasterizeLand, readBlackMarble, readSettlements } from './map/sources';
import { type FloatImage, getPixel } from './sky/floatImage';
import { resolveOutputFile } from './sourcePackages';

/** The least sky glow of a rural, a suburban and a city sky. */
const GLOW_THRESHOLDS = [0.03, 0.15, 0.45];
/** The least population of a settlement that gives its cell a rural, suburban and city sky. */
const POPULATION_THRESHOLDS = [2_000, 15_000, 300_000];
const URBAN_POPULATION_PER_KM2 = 5_000;
const KM_PER_DEGREE = 111.2;
const GLOW_RADIUS_CELLS = 4;
const MIN_LAND_COVERAGE = 200;

/**
 * Weighted mean of the light around a cell. The weight falls with distance to the power 2.5
 * (Walker 1977). Squaring a sample approximately undoes the image's display gamma.
 */
function computeSkyGlow(lights: FloatImage, column: number, row: number): number {
  const cellAspect = Math.sin((Math.PI * (row + 0.5)) / lights.height);
  let weightedSum = 0;
  let totalWeight = 0;
  for (let rowOffset = -GLOW_RADIUS_CELLS; rowOffset <= GLOW_RADIUS_CELLS; rowOffset += 1) {
    for (let offset = -GLOW_RADIUS_CELLS; offset <= GLOW_RADIUS_CELLS; offset += 1) {
      const weight = Math.max(0.35, Math.hypot(offset * cellAspect, rowOffset)) ** -2.5;
      weightedSum += weight * getPixel(lights, column + offset, row + rowOffset) ** 2;
      totalWeight += weight;
    }
  }
  return weightedSum / totalWeight;
}

/** The image underrates compact and coastal towns, so their population sets a lower bound. */
function computePopulationLevels({ width, height }: FloatImage): Uint8Array {
  const levels = new Uint8Array(width * height);
  const toRow = (latitudeDeg: number) => Math.floor(((90 - latitudeDeg) / 180) * height);
  const toColumn = (longitudeDeg: number) => Math.floor(((longitudeDeg + 180) / 360) * width);
  for (const { latitudeDeg, longitudeDeg, population } of readSettlements()) {
    const level = toLevel(population, POPULATION_THRESHOLDS);
    const radiusDeg = Math.sqrt(population / URBAN_POPULATION_PER_KM2 / Math.PI) / KM_PER_DEGREE;
    const [top, bottom] = [toRow(latitudeDeg + radiusDeg), toRow(latitudeDeg - radiusDeg)];
    const [left, right] = [toColumn(longitudeDeg - radiusDeg), toColumn(longitudeDeg + radiusDeg)];
    for (let row = top; row <= bottom; row += 1) {
      for (let index = row * width + left; index <= row * width + right; index += 1) {
        levels[index] = Math.max(levels[index]!, level);
      }
    }
  }
  return levels;
}

function toLevel(value: number, thresholds: number[]): number {
  return thresholds.filter((threshold) => value >= threshold).length;
}

function encodeRuns(cells: string): string {
  return cells.replace(/(.)\1+/g, (run, symbol) => symbol + run.length);
}

async function buildSkyDarkness(): Promise<void> {
  const lights = await readBlackMarble();
  const { width, height } = lights;
  const projection = geoEquirectangular()
    .scale(width / (2 * Math.PI))
    .translate([width / 2, height / 2]);
  const landCoverage = await rasterizeLand(projection, width, height);
  const populationLevels = computePopulationLevels(lights);

  const rows = Array.from({ length: height }, (_, row) => {
    const cells = Array.from({ length: width }, (_, column) => {
      const index = row * width + column;
      const glowLevel = toLevel(computeSkyGlow(lights, column, row), GLOW_THRESHOLDS);
      const level = Math.max(glowLevel, populationLevels[index]!);
      return (landCoverage[index]! >= MIN_LAND_COVERAGE ? 'DRSC' : 'drsc')[level];
    });
    return encodeRuns(cells.join(''));
  });
  writeFileSync(resolveOutputFile('map/skyDarkness.json'), JSON.stringify(rows));
}

void buildSkyDarkness();
