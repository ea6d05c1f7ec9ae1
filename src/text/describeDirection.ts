import {
  type CompassPoint,
  getCompassPoint,
  type HorizontalCoordinates,
} from '../astronomy/directions';

import type { Language, LocalizedText } from './language';

interface CompassWords {
  name: LocalizedText;
  abbreviation: LocalizedText;
  /** The Turkish dative, "toward". */
  toward: string;
}

function defineWords(
  name: [string, string],
  abbreviation: [string, string],
  toward: string,
): CompassWords {
  return {
    name: { en: name[0], tr: name[1] },
    abbreviation: { en: abbreviation[0], tr: abbreviation[1] },
    toward,
  };
}

const COMPASS_WORDS: Record<CompassPoint, CompassWords> = {
  N: defineWords(['north', 'kuzey'], ['N', 'K'], 'Kuzeye'),
  NE: defineWords(['north-east', 'kuzeydoğu'], ['NE', 'KD'], 'Kuzeydoğuya'),
  E: defineWords(['east', 'doğu'], ['E', 'D'], 'Doğuya'),
  SE: defineWords(['south-east', 'güneydoğu'], ['SE', 'GD'], 'Güneydoğuya'),
  S: defineWords(['south', 'güney'], ['S', 'G'], 'Güneye'),
  SW: defineWords(['south-west', 'güneybatı'], ['SW', 'GB'], 'Güneybatıya'),
  W: defineWords(['west', 'batı'], ['W', 'B'], 'Batıya'),
  NW: defineWords(['north-west', 'kuzeybatı'], ['NW', 'KB'], 'Kuzeybatıya'),
};

export const OVERHEAD_ALTITUDE_DEG = 78;

const ALTITUDE_BANDS: readonly { belowDeg: number; words: LocalizedText }[] = [
  { belowDeg: 0, words: { en: 'below the horizon', tr: 'ufkun altında' } },
  { belowDeg: 8, words: { en: 'just above the horizon', tr: 'ufkun hemen üstünde' } },
  { belowDeg: 24, words: { en: 'low', tr: 'alçakta' } },
  { belowDeg: 37, words: { en: 'a third of the way up', tr: 'üçte bir yükseklikte' } },
  { belowDeg: 55, words: { en: 'halfway up', tr: 'yarı yükseklikte' } },
  { belowDeg: OVERHEAD_ALTITUDE_DEG, words: { en: 'high up', tr: 'yüksekte' } },
];

/** "south-east", in lower case. */
export function describeAzimuth(azimuthDeg: number, language: Language): string {
  return COMPASS_WORDS[getCompassPoint(azimuthDeg)].name[language];
}

/** "SE". */
export function abbreviateAzimuth(azimuthDeg: number, language: Language): string {
  return COMPASS_WORDS[getCompassPoint(azimuthDeg)].abbreviation[language];
}

/** "halfway up", in lower case. */
export function describeAltitude(altitudeDeg: number, language: Language): string {
  const band = ALTITUDE_BANDS.find(({ belowDeg }) => altitudeDeg < belowDeg);
  return (band?.words ?? { en: 'overhead', tr: 'tam tepede' })[language];
}

/** "Look south-east, halfway up". */
export function describeWhereToLook(
  { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
  language: Language,
): string {
  if (altitudeDeg >= OVERHEAD_ALTITUDE_DEG) {
    return { en: 'Look straight up', tr: 'Tam tepeye bak' }[language];
  }
  const { name, toward } = COMPASS_WORDS[getCompassPoint(azimuthDeg)];
  const altitude = describeAltitude(altitudeDeg, language);
  return { en: `Look ${name.en}, ${altitude}`, tr: `${toward} bak, ${altitude}` }[language];
}
