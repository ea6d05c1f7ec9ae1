import { computeSeparationDeg, type HorizontalCoordinates } from '../../astronomy/directions';
import { ASTRONOMICAL_TWILIGHT_DEG, CIVIL_TWILIGHT_DEG } from '../../astronomy/twilight';
import { SPEED_OF_LIGHT_KM_PER_S } from '../../astronomy/units';
import type { Fact } from '../../catalog/facts/fact';
import { HIPPARCOS } from '../../catalog/facts/factSources';
import type { Provenance } from '../../catalog/figure';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';
import { i18n } from '../../i18n';
import {
  describeAltitude,
  describeAzimuth,
  OVERHEAD_ALTITUDE_DEG,
} from '../../text/describeDirection';
import { formatSignificant } from '../../text/formatNumber';
import { formatQuantity } from '../../text/formatQuantity';
import { capitalize, type Language, type LocalizedText } from '../../text/language';

import type { NightSky } from './nightSky';

const COMPANION_SEPARATION_DEG = 20;

type Tense = 'past' | 'future';

/** A sentence about one object on one night, with the provenance of the number in it. */
interface NightFact extends Fact {
  label: LocalizedText;
  provenance: Provenance;
}

/** "low in the east". A direction says little about something overhead. */
function describePosition(
  { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
  lng: Language,
): string {
  if (altitudeDeg >= OVERHEAD_ALTITUDE_DEG) return i18n.t('nights.story.overhead', { lng });
  return i18n.t('nights.story.position', {
    lng,
    altitude: describeAltitude(altitudeDeg, lng),
    direction: describeAzimuth(azimuthDeg, lng),
  });
}

function describeLight(
  { sun, moon, milkyWayAltitudeDeg }: NightSky,
  tense: Tense,
  lng: Language,
): string | null {
  const { isUp, altitudeDeg, azimuthDeg } = sun.position;
  if (isUp) return i18n.t(`nights.story.${tense}.daylight`, { lng });
  if (altitudeDeg > CIVIL_TWILIGHT_DEG) {
    return capitalize(
      i18n.t(`nights.story.${tense}.twilight`, {
        lng,
        direction: describeAzimuth(azimuthDeg, lng),
      }),
      lng,
    );
  }
  const isMoonlit = moon.position.isUp && moon.illuminatedFraction > 0.75;
  const isMilkyWayShown =
    altitudeDeg < ASTRONOMICAL_TWILIGHT_DEG && !isMoonlit && milkyWayAltitudeDeg > 70;
  return isMilkyWayShown ? i18n.t(`nights.story.${tense}.milkyWay`, { lng }) : null;
}

function describeMoonAndPlanet({ moon, planet }: NightSky, tense: Tense, lng: Language): string {
  const moonName = i18n.t(`nights.story.moons.${moon.phase}`, { lng });
  const isMoonShown = moon.position.isUp && moon.phase !== 'new';
  if (
    planet &&
    isMoonShown &&
    computeSeparationDeg(planet.position.direction, moon.position.direction) <
      COMPANION_SEPARATION_DEG
  ) {
    return i18n.t(`nights.story.${tense}.companions`, {
      lng,
      planet: planet.object.name[lng],
      moon: moonName,
    });
  }

  const hiddenMoonKey = moon.phase === 'new' ? 'moonNew' : 'moonDown';
  const moonClause = i18n.t(`nights.story.${tense}.${isMoonShown ? 'moonUp' : hiddenMoonKey}`, {
    lng,
    moon: moonName,
    position: describePosition(moon.position, lng),
  });
  const sentence = planet
    ? i18n.t(`nights.story.${tense}.withPlanet`, {
        lng,
        moonClause,
        planet: planet.object.name[lng],
        position: describePosition(planet.position, lng),
      })
    : `${moonClause}.`;
  return capitalize(sentence, lng);
}

/** Two or three sentences, each of which follows from the computed positions in `sky`. */
export function describeNight(sky: NightSky, tense: Tense, language: Language): string {
  const starSentence = i18n.t(`nights.story.${tense}.star`, {
    lng: language,
    name: sky.star.object.name[language],
    position: describePosition(sky.star.position, language),
  });
  return [
    describeLight(sky, tense, language),
    starSentence,
    describeMoonAndPlanet(sky, tense, language),
  ]
    .filter((sentence) => sentence !== null)
    .join(' ');
}

/** `getValues` supplies the placeholders of the fact's translation, besides name and position. */
function createFact(
  kind: 'moon' | 'star' | 'planet',
  tense: Tense,
  { object, position }: NightSky['sun' | 'star'],
  getValues: (language: Language) => Record<string, string | number>,
): NightFact {
  const translate = (lng: Language) =>
    i18n.t(`nights.story.${tense}.${kind}Fact`, {
      lng,
      name: object.name[lng],
      position: describePosition(position, lng),
      ...getValues(lng),
    });
  return {
    id: `night.${kind}`,
    label: object.name,
    text: { en: translate('en'), tr: translate('tr') },
    provenance: object.kind === 'star' ? object.distanceProvenance : 'computed',
    source: object.kind === 'star' ? HIPPARCOS : ASTRONOMY_ENGINE,
  };
}

/** The facts that a night's poster can carry. */
export function listNightFacts(
  { moon, planet, star }: NightSky,
  tense: Tense,
): [NightFact, ...NightFact[]] {
  const moonFact = createFact('moon', tense, moon, (lng) => ({
    moon: i18n.t(`nights.story.moons.${moon.phase}`, { lng }),
    share: formatQuantity({ unit: 'fraction', value: moon.illuminatedFraction }, lng, 'metric'),
  }));
  const starFact = createFact('star', tense, star, (lng) => ({
    years: formatSignificant(Number(star.object.distanceLy), lng, 2),
  }));
  if (!planet) return [starFact, moonFact];

  const planetFact = createFact('planet', tense, planet, () => ({
    minutes: Math.round(Number(planet.position.distanceKm) / SPEED_OF_LIGHT_KM_PER_S / 60),
  }));
  return [planetFact, moonFact, starFact];
}
