import { isEqual } from 'es-toolkit';

import { type LocalDateTime, resolveLocalTime } from '../../astronomy/timeZones';
import type { Sighting } from '../../storage/schema/sightings';
import { countCharacters } from '../../text/graphemes';
import { getWallClock } from '../nights';

export const PLACE_CHARACTER_LIMIT = 60;

/** The Sighting Editor's fields. */
export interface SightingDraft {
  localTime: LocalDateTime;
  townName: string;
}

export function createSightingDraft({ timeMs, timeZone, townName }: Sighting): SightingDraft {
  return { localTime: getWallClock(timeMs, timeZone), townName };
}

/** An unchanged clock reading keeps the stored instant, with its seconds and its UTC offset. */
export function resolveDraftTimeMs({ localTime }: SightingDraft, sighting: Sighting): number {
  const { timeMs, timeZone } = sighting;
  const isUnchanged = isEqual(localTime, getWallClock(timeMs, timeZone));
  return isUnchanged ? timeMs : resolveLocalTime(localTime, timeZone).timeMs;
}

export function isPlaceValid({ townName }: SightingDraft): boolean {
  const characterCount = countCharacters(townName);
  return characterCount > 0 && characterCount <= PLACE_CHARACTER_LIMIT;
}
