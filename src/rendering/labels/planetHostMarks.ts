import { vec2, vec3 } from 'gl-matrix';

import { getStarTable } from '../../catalog/stars';
import { SKY_COLORS } from '../skyColors';
import type { RenderFrame } from '../skyLayer';
import { computeStarRadius, projectStar, readStarVector } from '../starField';

import type { SpriteList } from './spriteList';

const MAGNITUDE_LIMIT_AT_1X = 4.8;
const ORBIT_CLEARANCE = 4;
const PLANET_DIAMETER = 2.6;
/** Stars lower than about 4° are usually behind a ridge. */
const LOWEST_SINE = 0.07;

const starVector = vec3.create();
const screenPoint = vec2.create();

/** Brightest first. */
function findStarIndexes(ids: readonly string[]): number[] {
  if (ids.length === 0) return [];
  const hips = new Set(ids.map((id) => Number(id.replace('hip-', ''))));
  const { hip } = getStarTable();
  return [...hip.keys()].filter((starIndex) => hips.has(hip[starIndex]!));
}

/** Creates a function that adds a small orbit round each star of `scene.planetHostIds`. */
export function createPlanetHostMarks(): (sprites: SpriteList, frame: RenderFrame) => void {
  let hostIds: readonly string[] = [];
  let starIndexes: number[] = [];

  return (sprites, frame) => {
    const { planetHostIds, zoom } = frame.scene;
    if (planetHostIds !== hostIds) {
      hostIds = planetHostIds;
      starIndexes = findStarIndexes(hostIds);
    }
    const limit = Math.min(MAGNITUDE_LIMIT_AT_1X + Math.log2(zoom), frame.faintestStarMagnitude);

    const magnitudes = getStarTable().magnitude;
    sprites.setColor(SKY_COLORS.planetHost, 0.7);
    for (let index = 0; index < starIndexes.length; index++) {
      const starIndex = starIndexes[index]!;
      const magnitude = magnitudes[starIndex]!;
      if (magnitude > limit) return;
      readStarVector(starVector, starIndex);
      if (vec3.dot(starVector, frame.viewAxisJ2000) < frame.viewCosRadius) continue;
      if (projectStar(screenPoint, starIndex, frame) < LOWEST_SINE) continue;
      const radius = computeStarRadius(magnitude, zoom) + ORBIT_CLEARANCE;
      const planetOffset = radius * Math.SQRT1_2;
      sprites.addRing(screenPoint[0], screenPoint[1], radius, 0.6, 0);
      sprites.addRing(
        screenPoint[0] + planetOffset,
        screenPoint[1] - planetOffset,
        0,
        PLANET_DIAMETER,
        0,
      );
    }
  };
}
