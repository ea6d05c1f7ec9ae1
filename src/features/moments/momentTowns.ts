import type { MomentPhase } from '../../astronomy/momentCountdown';
import type { Site } from '../../astronomy/observer';
import { getSiteTown, getTown, type Town } from '../../catalog/towns';

/**
 * The user's town, then the other person's. Until the moment ends the user's town follows `site`:
 * the stored one is the sender's guess, or the place where the moment was planned.
 */
export function getMomentTowns(
  moment: { townId: number; personTownId: number; person: Site },
  site: Site,
  phase: MomentPhase,
): [Town, Town] {
  const storedTown = phase === 'done' ? getTown(moment.townId) : undefined;
  return [
    storedTown ?? getSiteTown(site),
    getTown(moment.personTownId) ?? getSiteTown(moment.person),
  ];
}
