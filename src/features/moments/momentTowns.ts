import type { Site } from '../../astronomy/observer';
import { findNearestTown, getTown, type Town } from '../../catalog/towns';

/** The bundled town of a site, also when a catalogue update has dropped the one that it names. */
export function getSiteTown({ townId, latitudeDeg, longitudeDeg }: Site): Town {
  return getTown(townId) ?? findNearestTown(latitudeDeg, longitudeDeg);
}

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
