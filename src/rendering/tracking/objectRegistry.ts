import { vec3 } from 'gl-matrix';

import { writeJ2000Vector } from '../../astronomy/frames';
import type { MovingObject } from '../../astronomy/movingObject';
import { CONSTELLATIONS } from '../../catalog/constellations';
import { DEEP_SKY_OBJECTS } from '../../catalog/deepSky';
import { INVISIBLE_OBJECTS, SPACECRAFT } from '../../catalog/invisibleLayer';
import { getSkyObject } from '../../catalog/objects';
import type { Constellation, DeepSkyObject, SkyObject } from '../../catalog/skyObject';
import { GALILEAN_MOONS, SOLAR_SYSTEM_BODIES } from '../../catalog/solarSystem';
import { getStar } from '../../catalog/stars';

import { createTrackedObject, type TrackedObject } from './trackedObject';

/** A catalogue object with the vector by which it is culled. */
export interface CatalogEntry<Source> {
  source: Source;
  object: TrackedObject;
  directionJ2000: vec3;
}

/** Holds one `TrackedObject` per id. A star gets one when it is first needed. */
export interface ObjectRegistry {
  readonly bodies: readonly TrackedObject[];
  readonly galileanMoons: readonly TrackedObject[];
  readonly invisibleObjects: readonly TrackedObject[];
  /** Most prominent first. */
  readonly constellations: readonly CatalogEntry<Constellation>[];
  /** By `markingMagnitude`, brightest first. */
  readonly deepSkyObjects: readonly (CatalogEntry<DeepSkyObject> & { markingMagnitude: number })[];
  readonly movingObjects: readonly TrackedObject[];
  getStarObject(starIndex: number): TrackedObject;
  findObject(id: string): TrackedObject | undefined;
  setMovingObjects(sources: readonly MovingObject[]): void;
}

/** Messier's objects are marked before others of the same brightness. */
function getMarkingMagnitude({ code, magnitude }: DeepSkyObject): number {
  return /^M\d/.test(code) ? magnitude : magnitude + 1.7;
}

export function createObjectRegistry(): ObjectRegistry {
  const objectsById = new Map<string, TrackedObject>();
  const objectsByStarIndex = new Map<number, TrackedObject>();
  let movingObjectsById = new Map<string, TrackedObject>();
  let movingSources: readonly MovingObject[] = [];

  function registerObject(source: SkyObject): TrackedObject {
    const object = objectsById.get(source.id) ?? createTrackedObject(source);
    objectsById.set(source.id, object);
    return object;
  }

  function createEntry<Source extends Constellation | DeepSkyObject>(
    source: Source,
  ): CatalogEntry<Source> {
    return {
      source,
      object: registerObject(source),
      directionJ2000: writeJ2000Vector(vec3.create(), source),
    };
  }

  /** An object keeps its identity across refreshes, so that its label does not fade in again. */
  function trackMovingObject(source: MovingObject): TrackedObject {
    const object = movingObjectsById.get(source.id) ?? createTrackedObject(source);
    object.source = source;
    return object;
  }

  const registry = {
    bodies: SOLAR_SYSTEM_BODIES.map(registerObject),
    galileanMoons: GALILEAN_MOONS.map(registerObject),
    invisibleObjects: [...SPACECRAFT, ...INVISIBLE_OBJECTS].map(registerObject),
    constellations: [...CONSTELLATIONS]
      .sort((first, second) => first.rank - second.rank)
      .map(createEntry),
    deepSkyObjects: DEEP_SKY_OBJECTS.map((source) => ({
      ...createEntry(source),
      markingMagnitude: getMarkingMagnitude(source),
    })).sort((first, second) => first.markingMagnitude - second.markingMagnitude),
    movingObjects: [] as TrackedObject[],

    getStarObject(starIndex: number) {
      let object = objectsByStarIndex.get(starIndex);
      if (!object) {
        object = registerObject(getStar(starIndex));
        objectsByStarIndex.set(starIndex, object);
      }
      return object;
    },

    findObject(id: string) {
      const object = objectsById.get(id) ?? movingObjectsById.get(id);
      if (object) return object;
      const source = getSkyObject(id);
      return source && registerObject(source);
    },

    setMovingObjects(sources: readonly MovingObject[]) {
      if (sources === movingSources) return;
      movingSources = sources;
      registry.movingObjects = sources.map(trackMovingObject);
      movingObjectsById = new Map(
        registry.movingObjects.map((object) => [object.source.id, object]),
      );
    },
  };
  return registry;
}
