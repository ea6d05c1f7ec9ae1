import type { Site } from '../../astronomy/observer';
import { getSiteTown, getTown, type Town } from '../../catalog/towns';

/** The two towns of a moment: the user's own, then the other person's. */
export function getMomentTowns(
  moment: { townId: number; personTownId: number; person: Site },
  site: Site,
): [Town, Town] {
  return [
    getTown(moment.townId) ?? getSiteTown(site),
    getTown(moment.personTownId) ?? getSiteTown(moment.person),
  ];
}
