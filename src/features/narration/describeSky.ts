import type { ReadonlyVec3 } from 'gl-matrix';

import { findConstellationAt } from '../../astronomy/constellationLookup';
import { computeSeparationDeg, toHorizontal } from '../../astronomy/directions';
import { getNameInSentence } from '../../astronomy/figures/sentenceName';
import { computeSkyFrame } from '../../astronomy/frames';
import { computePositionInFrame } from '../../astronomy/objectPosition';
import type { Observer } from '../../astronomy/observer';
import { CIVIL_TWILIGHT_DEG, computeSunAltitudeDeg } from '../../astronomy/twilight';
import { getConstellation } from '../../catalog/constellations';
import { SOLAR_SYSTEM_BODIES } from '../../catalog/solarSystem';
import { getStar } from '../../catalog/stars';
import { i18n } from '../../i18n';
import { describeAltitude, describeAzimuth } from '../../text/describeDirection';
import type { Language } from '../../text/language';

const AHEAD_ANGLE_DEG = 25;
const BRIGHT_STAR_COUNT = 50;
const MAX_NAME_COUNT = 3;
const FAINTEST_MAGNITUDE = 2.5;

interface SkyView {
  timeMs: number;
  observer: Observer;
  /** The pointing axis, East-North-Up. */
  direction: ReadonlyVec3;
}

/** A few spoken sentences: which way the phone faces, what is ahead and what else is up. */
export function describeSky({ timeMs, observer, direction }: SkyView, language: Language): string {
  const t = i18n.getFixedT(language, undefined, 'guide.speech');
  const frame = computeSkyFrame(timeMs, observer);
  const isDaylight = computeSunAltitudeDeg(timeMs, observer) > CIVIL_TWILIGHT_DEG;
  const brightStars = Array.from({ length: BRIGHT_STAR_COUNT }, (_, index) => getStar(index));
  const visibleObjects = [...SOLAR_SYSTEM_BODIES, ...brightStars]
    .filter(({ kind }) => !isDaylight || kind === 'sun' || kind === 'moon')
    .map((object) => ({
      name: getNameInSentence(object, language),
      ...computePositionInFrame(object, frame),
    }))
    .filter(({ isUp, magnitude }) => isUp && magnitude !== null && magnitude < FAINTEST_MAGNITUDE)
    .sort((first, second) => Number(first.magnitude) - Number(second.magnitude));
  const isAhead = (object: { direction: ReadonlyVec3 }) =>
    computeSeparationDeg(object.direction, direction) <= AHEAD_ANGLE_DEG;
  const ahead = visibleObjects.filter(isAhead).slice(0, MAX_NAME_COUNT);
  const elsewhere = visibleObjects.filter((object) => !isAhead(object)).slice(0, MAX_NAME_COUNT);

  const describePosition = ({ azimuthDeg, altitudeDeg }: ReturnType<typeof toHorizontal>) => ({
    azimuth: describeAzimuth(azimuthDeg, language),
    altitude: describeAltitude(altitudeDeg, language),
  });
  const constellation = getConstellation(findConstellationAt(direction, frame)).name[language];

  return [
    t('facing', { ...describePosition(toHorizontal(direction)), constellation }),
    isDaylight && t('daylight'),
    ahead.length > 0 && t('ahead', { names: ahead.map(({ name }) => name).join(', ') }),
    elsewhere.length > 0 &&
      t('elsewhere', {
        places: elsewhere
          .map((object) => t('place', { name: object.name, ...describePosition(object) }))
          .join('; '),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}
