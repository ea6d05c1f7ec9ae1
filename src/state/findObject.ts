import type { MovingObject } from '../astronomy/movingObject';
import { getSkyObject } from '../catalog/objects';
import type { SkyObject } from '../catalog/skyObject';

import { useLiveObjectsStore } from './liveObjectsStore';

/** Looks an id up in the catalogue, then among the live objects. */
export function findObject(objectId: string): SkyObject | MovingObject | undefined {
  return getSkyObject(objectId) ?? findMovingObject(useLiveObjectsStore.getState(), objectId);
}

/** Like `findObject`, and renders again when a live object is replaced or disappears. */
export function useObject(objectId: string | null): SkyObject | MovingObject | undefined {
  const movingObject = useLiveObjectsStore((state) => findMovingObject(state, objectId));
  return movingObject ?? (objectId === null ? undefined : getSkyObject(objectId));
}

function findMovingObject(
  { movingObjects }: { movingObjects: readonly MovingObject[] },
  objectId: string | null,
): MovingObject | undefined {
  return movingObjects.find(({ id }) => id === objectId);
}
