import { mat3, type ReadonlyVec3, vec3 } from 'gl-matrix';

import { findConstellationAt } from '../../astronomy/constellationLookup';
import { isMovingObject } from '../../astronomy/objectPosition';
import { removeRefraction } from '../../astronomy/refraction';
import { getConstellation } from '../../catalog/constellations';
import type { Asterism, Constellation } from '../../catalog/skyObject';
import type { RenderFrame } from '../skyLayer';

import { isFigure, type TrackedObject } from './trackedObject';

/** About 0.1°. The boundary search is too slow to repeat for a direction that has barely moved. */
const SAME_DIRECTION_DISTANCE = 0.002;

const airlessDirection = vec3.create();

/** Creates a function that finds the constellation in a refracted direction, and remembers it. */
export function createConstellationFinder(): (
  direction: ReadonlyVec3,
  frame: RenderFrame,
) => Constellation {
  const directionJ2000 = vec3.create();
  const previousDirectionJ2000 = vec3.create();
  const enuToJ2000 = mat3.create();
  let constellation: Constellation | undefined;
  return (direction, { skyFrame }) => {
    vec3.transformMat3(directionJ2000, direction, mat3.transpose(enuToJ2000, skyFrame.j2000ToEnu));
    if (
      !constellation ||
      vec3.distance(directionJ2000, previousDirectionJ2000) > SAME_DIRECTION_DISTANCE
    ) {
      vec3.copy(previousDirectionJ2000, directionJ2000);
      removeRefraction(airlessDirection, direction);
      constellation = getConstellation(findConstellationAt(airlessDirection, skyFrame));
    }
    return constellation;
  };
}

const findObjectConstellation = createConstellationFinder();

/** The figure to draw in gold: the object itself, or the constellation in which it stands. */
export function findHighlightedFigure(
  object: TrackedObject | undefined,
  frame: RenderFrame,
): Constellation | Asterism | undefined {
  if (!object) return undefined;
  const { source } = object;
  if (isFigure(source)) return source;
  if (isMovingObject(source)) return undefined;
  return findObjectConstellation(object.direction, frame);
}
