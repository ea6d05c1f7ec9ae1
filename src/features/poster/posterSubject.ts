import type { HorizontalCoordinates } from '../../astronomy/directions';
import { computeObjectPosition } from '../../astronomy/objectPosition';
import type { Fact } from '../../catalog/facts/fact';
import { getObjectFacts } from '../../catalog/facts/objectFacts';
import type { Provenance } from '../../catalog/figure';
import { getSkyObject } from '../../catalog/objects';
import { getTown, type Town } from '../../catalog/towns';
import type { Poster } from '../../storage/schema/posters';
import type { LocalizedText } from '../../text/language';
import { listNightFacts, computeNightSky } from '../nights';

import type { PosterDraft } from './posterDraft';

/** What a poster is of. It names a town and no position, so that none can reach the picture. */
export type PosterMoment = Pick<
  Poster,
  'objectId' | 'savedNightId' | 'timeMs' | 'isTimeKnown' | 'timeZone' | 'townId'
>;

export interface PosterFact extends Fact {
  /** Names the object that a night's fact is about. */
  label?: LocalizedText;
  provenance?: Provenance;
}

export interface PosterSubject extends PosterMoment {
  town: Town;
  /** Where the object stands, or null for the all-sky chart. */
  view: HorizontalCoordinates | null;
  isObjectBelowHorizon: boolean;
  facts: readonly [PosterFact, ...PosterFact[]];
}

/** Computes the sky from the centre of the town. Returns null if the town is not a bundled one. */
export function createPosterSubject(moment: PosterMoment, nowMs: number): PosterSubject | null {
  const { objectId, savedNightId, timeMs, isTimeKnown, timeZone, townId } = moment;
  const town = getTown(townId);
  if (!town) return null;
  const allSkySubject = {
    objectId,
    savedNightId,
    timeMs,
    isTimeKnown,
    timeZone,
    townId,
    town,
    view: null,
    isObjectBelowHorizon: false,
  };

  if (objectId === null) {
    const facts = listNightFacts(computeNightSky(timeMs, town), timeMs > nowMs ? 'future' : 'past');
    return { ...allSkySubject, facts };
  }

  const object = getSkyObject(objectId);
  if (!object) {
    // The direction to a satellite or plane would give away the exact position.
    const kind = objectId.startsWith('aircraft-') ? 'aircraft' : 'satellite';
    return { ...allSkySubject, facts: getObjectFacts({ id: objectId, kind }, timeMs) };
  }

  const { azimuthDeg, altitudeDeg, isUp } = computeObjectPosition(object, timeMs, town);
  return {
    ...allSkySubject,
    view: isUp ? { azimuthDeg, altitudeDeg } : null,
    isObjectBelowHorizon: !isUp,
    facts: getObjectFacts(object, timeMs),
  };
}

export function getSelectedFact({ facts }: PosterSubject, { factId }: PosterDraft): PosterFact {
  return facts.find(({ id }) => id === factId) ?? facts[0];
}
