import starData from '../../assets/catalog/stars.json';
import type { LocalizedText } from '../text/language';
import { getGreekLetterName } from '../text/searchKey';

import { getConstellation } from './constellations';
import type { Provenance } from './figure';
import { createLazyGetter, getElement } from './lookup';
import type { Star } from './skyObject';

const LIGHT_YEARS_AT_ONE_MAS = 3261.56;
const MAX_MEASURED_PARALLAX_ERROR = 0.2;
/** Betelgeuse, Hadar and Deneb: published distances disagree by more than their stated errors. */
const DEBATED_DISTANCE_HIPS = [27989, 68702, 102098];
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** One row per star to magnitude 6.5, brightest first. Equator, equinox and epoch are J2000. */
export interface StarTable {
  count: number;
  hip: Uint32Array;
  rightAscensionDeg: Float32Array;
  declinationDeg: Float32Array;
  /** Multiplied by cos(declination). */
  properMotionRaMasPerYear: Float32Array;
  properMotionDecMasPerYear: Float32Array;
  magnitude: Float32Array;
  /** B-V. */
  colorIndex: Float32Array;
}

export const getStarTable = createLazyGetter<StarTable>(() => ({
  count: starData.hip.length,
  hip: new Uint32Array(starData.hip),
  rightAscensionDeg: new Float32Array(starData.rightAscensionDeg),
  declinationDeg: new Float32Array(starData.declinationDeg),
  properMotionRaMasPerYear: new Float32Array(starData.properMotionRaMasPerYear),
  properMotionDecMasPerYear: new Float32Array(starData.properMotionDecMasPerYear),
  magnitude: new Float32Array(starData.magnitude),
  colorIndex: new Float32Array(starData.colorIndex),
}));

/** The stars that have a proper name, brightest first. */
export const NAMED_STARS: readonly { starIndex: number; name: LocalizedText }[] =
  starData.properNames;

/** The recurrent nova, at its brightness between eruptions. */
export const T_CORONAE_BOREALIS: Star = {
  kind: 'star',
  id: 'hip-78322',
  hip: 78322,
  name: { en: 'T Coronae Borealis', tr: 'T Coronae Borealis' },
  hasProperName: true,
  designation: 'T CrB',
  constellationCode: 'CrB',
  rightAscensionDeg: 239.8757,
  declinationDeg: 25.9202,
  properMotionRaMasPerYear: -4,
  properMotionDecMasPerYear: 12,
  magnitude: 10.08,
  colorIndex: 1.34,
  spectralType: 'M3III+p',
  distanceLy: 3000,
  distanceProvenance: 'estimated',
};

const getProperNames = createLazyGetter(
  () => new Map(NAMED_STARS.map(({ starIndex, name }) => [starIndex, name])),
);
const getDetailRows = createLazyGetter(() => starData.detailRows.split('\n'));

/** `α1` gives `Alpha¹`; Flamsteed numbers and Latin letters are unchanged. */
function spellPrefix(prefix: string): string {
  const letterName = getGreekLetterName(prefix);
  return letterName
    ? letterName.charAt(0).toUpperCase() + letterName.slice(1) + prefix.slice(1)
    : prefix;
}

function raiseDigits(bayerLetter: string): string {
  return bayerLetter.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

function getDistanceProvenance(hip: number, parallaxMas: number, errorMas: number): Provenance {
  if (DEBATED_DISTANCE_HIPS.includes(hip)) return 'debated';
  return errorMas > 0 && errorMas <= parallaxMas * MAX_MEASURED_PARALLAX_ERROR
    ? 'measured'
    : 'estimated';
}

/** The star in row `starIndex` of the star table, with its details. */
export function getStar(starIndex: number): Star {
  const hip = getElement(starData.hip, starIndex);
  const [
    constellationCode = '',
    designationCode,
    bayer = '',
    flamsteed,
    variable,
    spectralType,
    parallax,
    parallaxError,
  ] = getElement(getDetailRows(), starIndex).split('\t');
  const parallaxMas = Number(parallax);
  const parallaxErrorMas = Number(parallaxError);
  const hasDistance = parallaxMas > parallaxErrorMas;

  const prefix = getGreekLetterName(bayer)
    ? raiseDigits(bayer)
    : flamsteed || raiseDigits(bayer) || variable;
  const { code, genitive } = getConstellation(designationCode || constellationCode);
  const designation = prefix ? `${prefix} ${code}` : `HIP ${hip}`;
  const catalogName = prefix ? `${spellPrefix(prefix)} ${genitive}` : designation;
  const properName = getProperNames().get(starIndex);

  return {
    kind: 'star',
    id: `hip-${hip}`,
    hip,
    starIndex,
    name: properName ?? { en: catalogName, tr: catalogName },
    hasProperName: properName !== undefined,
    designation,
    constellationCode,
    rightAscensionDeg: getElement(starData.rightAscensionDeg, starIndex),
    declinationDeg: getElement(starData.declinationDeg, starIndex),
    properMotionRaMasPerYear: getElement(starData.properMotionRaMasPerYear, starIndex),
    properMotionDecMasPerYear: getElement(starData.properMotionDecMasPerYear, starIndex),
    magnitude: getElement(starData.magnitude, starIndex),
    colorIndex: getElement(starData.colorIndex, starIndex),
    spectralType: spectralType || undefined,
    parallaxMas: hasDistance ? parallaxMas : undefined,
    parallaxErrorMas: parallaxErrorMas || undefined,
    distanceLy: hasDistance ? LIGHT_YEARS_AT_ONE_MAS / parallaxMas : undefined,
    distanceProvenance: getDistanceProvenance(hip, parallaxMas, parallaxErrorMas),
  };
}

export function getStarByHip(hip: number): Star | undefined {
  if (hip === T_CORONAE_BOREALIS.hip) return T_CORONAE_BOREALIS;
  const starIndex = starData.hip.indexOf(hip);
  return starIndex < 0 ? undefined : getStar(starIndex);
}
