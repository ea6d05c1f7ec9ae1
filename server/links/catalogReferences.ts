import { getSkyObject } from '../../src/catalog/objects';
import { getTown, type Town } from '../../src/catalog/towns';
import { HttpError } from '../errors';

/** Satellites and aircraft come from live data, so only the form of their ids is known. */
const LIVE_OBJECT_ID = /^(satellite|aircraft)-./;

export function requireTown(townId: number): Town {
  const town = getTown(townId);
  if (!town)
    throw new HttpError(400, 'unknown_town', `No bundled town has the GeoNames id ${townId}.`);
  return town;
}

export function assertKnownReferences(
  townIds: (number | undefined)[],
  objectId: string | undefined,
): void {
  townIds.filter((townId) => townId !== undefined).forEach(requireTown);
  if (objectId !== undefined && !getSkyObject(objectId) && !LIVE_OBJECT_ID.test(objectId)) {
    throw new HttpError(400, 'unknown_object', `No object has the id ${objectId}.`);
  }
}
