import { clamp } from 'es-toolkit';
import { type ReadonlyVec3, type vec2, vec3 } from 'gl-matrix';

import { writeJ2000Vector } from '../astronomy/frames';
import { applyRefraction } from '../astronomy/refraction';
import { type FixedPosition, writeFixedDirection } from '../astronomy/starPositions';
import { CONSTELLATIONS } from '../catalog/constellations';
import { createLazyGetter } from '../catalog/lookup';
import { getStarTable } from '../catalog/stars';

import { projectDirection } from './projection';
import type { RenderFrame } from './skyLayer';

const position = {
  rightAscensionDeg: 0,
  declinationDeg: 0,
  properMotionRaMasPerYear: 0,
  properMotionDecMasPerYear: 0,
};
const direction = vec3.create();

/** A row of the star table. The next call overwrites the result. */
export function readStarPosition(starIndex: number): FixedPosition {
  const table = getStarTable();
  position.rightAscensionDeg = table.rightAscensionDeg[starIndex]!;
  position.declinationDeg = table.declinationDeg[starIndex]!;
  position.properMotionRaMasPerYear = table.properMotionRaMasPerYear[starIndex]!;
  position.properMotionDecMasPerYear = table.properMotionDecMasPerYear[starIndex]!;
  return position;
}

/** The J2000 unit vector of every star, three components each. */
export const getStarVectors = createLazyGetter(() => {
  const { count } = getStarTable();
  const vectors = new Float32Array(3 * count);
  for (let starIndex = 0; starIndex < count; starIndex++) {
    vectors.set(writeJ2000Vector(direction, readStarPosition(starIndex)), 3 * starIndex);
  }
  return vectors;
});

export function readStarVector(out: vec3, starIndex: number): vec3 {
  const vectors = getStarVectors();
  const offset = 3 * starIndex;
  return vec3.set(out, vectors[offset]!, vectors[offset + 1]!, vectors[offset + 2]!);
}

/** The stars that constellation lines join. They stay marked by day. */
export const getFigureStarIndexes = createLazyGetter(
  () => new Set(CONSTELLATIONS.flatMap((constellation) => constellation.segmentStarIndexes)),
);

function countStarsUpTo(maxMagnitude: number): number {
  const { count, magnitude } = getStarTable();
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (magnitude[middle]! <= maxMagnitude) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Writes into `out` the rows of the stars up to `maxMagnitude` whose dot product with `axisJ2000`
 * exceeds `minCosine`, brightest first, and returns their count.
 */
export function findStarsInCone(
  out: Uint16Array,
  axisJ2000: ReadonlyVec3,
  minCosine: number,
  maxMagnitude: number,
): number {
  const vectors = getStarVectors();
  const x = axisJ2000[0];
  const y = axisJ2000[1];
  const z = axisJ2000[2];
  // Testing one component first rejects most stars at a third of the cost.
  const chord = Math.sqrt(2 - 2 * minCosine);
  const minZ = z - chord;
  const maxZ = z + chord;
  const end = 3 * countStarsUpTo(maxMagnitude);
  let foundCount = 0;
  for (let offset = 2; offset < end; offset += 3) {
    const starZ = vectors[offset]!;
    if (starZ < minZ || starZ > maxZ) continue;
    if (vectors[offset - 2]! * x + vectors[offset - 1]! * y + starZ * z > minCosine) {
      out[foundCount++] = (offset - 2) / 3;
      if (foundCount === out.length) break;
    }
  }
  return foundCount;
}

/** Writes where the star shader draws a star into `screenPoint`, and returns the sine of its altitude. */
export function projectStar(screenPoint: vec2, starIndex: number, frame: RenderFrame): number {
  writeFixedDirection(direction, readStarPosition(starIndex), frame.skyFrame);
  projectDirection(screenPoint, frame.projection, applyRefraction(direction, direction));
  return direction[2];
}

/** The radius in points of a star's core and the bright part of its halo in starShader.ts. */
export function computeStarRadius(magnitude: number, zoom: number): number {
  const coreRadius = (0.54 + 0.5 * (Math.max(0, 6.5 - magnitude) / 2.6) ** 1.66) * zoom ** 0.16;
  return Math.min(coreRadius, 4.6) * (1 + clamp((5 - magnitude) / 5.2, 0, 1));
}
