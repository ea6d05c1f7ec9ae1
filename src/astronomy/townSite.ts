import type { Town } from '../catalog/towns';

import type { Site } from './observer';

/** The site at the centre of `town`. */
export function createSiteFromTown({
  id,
  name,
  latitudeDeg,
  longitudeDeg,
  elevationM,
  timeZone,
}: Town): Site {
  return { latitudeDeg, longitudeDeg, elevationM, townId: id, townName: name, timeZone };
}
