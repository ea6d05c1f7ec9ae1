import type { Language, LocalizedText } from '../text/language';

import { getConstellation } from './constellations';
import type { DeepSkyType, InvisibleObject, SkyObject } from './skyObject';
import { getStarTypeName } from './starType';

type TypeKey =
  | Exclude<SkyObject['kind'], 'star' | 'deepSky' | 'invisible'>
  | DeepSkyType
  | InvisibleObject['type'];

const TYPE_NAMES: Record<TypeKey, LocalizedText> = {
  sun: { en: 'Our star', tr: 'Yıldızımız' },
  moon: { en: 'Earth’s moon', tr: 'Dünya’nın uydusu' },
  planet: { en: 'Planet', tr: 'Gezegen' },
  galileanMoon: { en: 'Moon of Jupiter', tr: 'Jüpiter’in uydusu' },
  constellation: { en: 'Constellation', tr: 'Takımyıldız' },
  asterism: { en: 'Star pattern', tr: 'Yıldız deseni' },
  spacecraft: { en: 'Spacecraft', tr: 'Uzay aracı' },
  shower: { en: 'Meteor shower', tr: 'Göktaşı yağmuru' },
  blackHole: { en: 'Black hole', tr: 'Kara delik' },
  deepField: { en: 'Field of galaxies', tr: 'Gökada alanı' },
  spiralGalaxy: { en: 'Spiral galaxy', tr: 'Sarmal gökada' },
  lenticularGalaxy: { en: 'Lenticular galaxy', tr: 'Merceksi gökada' },
  ellipticalGalaxy: { en: 'Elliptical galaxy', tr: 'Eliptik gökada' },
  irregularGalaxy: { en: 'Dwarf galaxy', tr: 'Cüce gökada' },
  starburstGalaxy: { en: 'Starburst galaxy', tr: 'Yıldız patlaması gökadası' },
  globularCluster: { en: 'Globular cluster', tr: 'Küresel yıldız kümesi' },
  openCluster: { en: 'Open cluster', tr: 'Açık yıldız kümesi' },
  nebula: { en: 'Nebula', tr: 'Bulutsu' },
  planetaryNebula: { en: 'Planetary nebula', tr: 'Gezegenimsi bulutsu' },
  supernovaRemnant: { en: 'Supernova remnant', tr: 'Süpernova kalıntısı' },
  starCloud: { en: 'Star cloud', tr: 'Yıldız bulutu' },
  starGroup: { en: 'Group of stars', tr: 'Yıldız grubu' },
};

/** Such as "Red supergiant" or "Planet". */
export function describeObjectType(object: SkyObject, language: Language): string {
  if (object.kind === 'star') return getStarTypeName(object)[language];
  return TYPE_NAMES['type' in object ? object.type : object.kind][language];
}

/**
 * Such as "Red supergiant in Orion". A solar-system body has no fixed constellation, so the
 * caller passes its present `constellationCode`; without one the caption is the type alone.
 */
export function describeObjectCaption(
  object: SkyObject,
  language: Language,
  constellationCode: string | undefined = 'constellationCode' in object
    ? object.constellationCode
    : undefined,
): string {
  if (object.kind === 'constellation' && language === 'en' && object.meaning !== object.name.en)
    return `Constellation · the ${object.meaning}`;
  const typeName = describeObjectType(object, language);
  if (!constellationCode || object.kind === 'constellation') return typeName;
  const { name } = getConstellation(constellationCode);
  if (language === 'en') return `${typeName} in ${name.en}`;
  // The Turkish type names of the Sun and the moons are definite, so they cannot follow the locative.
  return ['sun', 'moon', 'galileanMoon'].includes(object.kind)
    ? `${typeName}, ${name.tr} takımyıldızında`
    : `${name.tr} takımyıldızında ${typeName.toLowerCase()}`;
}
