import { getConstellation } from '../../../src/catalog/constellations';
import { NON_STELLAR_OBJECTS } from '../../../src/catalog/objects';
import type { SkyObject, Star } from '../../../src/catalog/skyObject';
import { getStar, getStarTable, T_CORONAE_BOREALIS } from '../../../src/catalog/stars';

import { readStarNames } from './stars';

const ALIASES: Record<string, string[]> = {
  venus: ['Morning Star', 'Evening Star', 'Çoban Yıldızı', 'Zühre', 'Çolpan'],
  mars: ['Red Planet', 'Kızıl Gezegen', 'Merih'],
  ganymede: ['Ganimet'],
  'hip-11767': ['North Star', 'Pole Star', 'Demirkazık'],
  'hip-32349': ['Dog Star'],
  'hip-78322': ['T CrB', 'Blaze Star', 'Nova', 'HIP 78322'],
  'constellation-Cas': ['Koltuk'],
  'constellation-Psc': ['Balık'],
  'constellation-Tel': ['Teleskop'],
  'constellation-Pyx': ['Kumpas'],
  'constellation-Lyr': ['Lir'],
  'constellation-Sco': ['Scorpio'],
  'constellation-Cap': ['Capricorn'],
  'asterism-BigDipper': ['Plough', 'Büyük Cezve'],
  'asterism-LittleDipper': ['Küçük Cezve'],
  'asterism-Belt': ['Orion Kuşağı', 'Orion Belt'],
  'dso-M31': ['Andromeda Galaksisi'],
  'dso-M42': ['Orion Bulutsusu'],
  'dso-M44': ['Praesepe'],
  'dso-M45': ['Seven Sisters', 'Süreyya', 'Yedi Kız Kardeş', 'Yedi Kandilli Süreyya', 'Subaru'],
  'dso-NGC104': ['47 Tuc'],
  'dso-NGC869': ['NGC 884'],
  'dso-NGC5139': ['Omega Cen'],
  'sagittarius-a-star': [
    'Sgr A*',
    'Sagittarius A star',
    'Black hole',
    'Kara delik',
    'Galactic centre',
    'Galactic center',
    'Milky Way centre',
    'Samanyolu merkezi',
    'Gökada merkezi',
  ],
  'hubble-deep-field': ['Hubble Deep Field', 'HUDF'],
};

/** Where an object without a comparable magnitude ranks among the stars. */
const RANK_MAGNITUDES = {
  body: -30,
  asterism: 1.5,
  invisible: 2,
  shower: 2.5,
  namedDeepSky: 2,
  galileanMoon: 2,
};

const starNames = readStarNames();

function listStarNames({ hip, constellationCode, designation }: Star): string[] {
  const { bayer = '', flam = '', hd = '', tr = '' } = starNames[hip] ?? {};
  const isHipOnly = designation.startsWith('HIP');
  const { code, genitive } = getConstellation(
    isHipOnly ? constellationCode : designation.slice(-3),
  );
  const letter = bayer.startsWith('undefined') ? '' : bayer.replace(/\d/, '');
  const prefixes = [
    isHipOnly ? '' : designation.slice(0, -4),
    letter,
    letter.replace('α', 'alfa').replace('γ', 'gama'),
    flam,
  ].filter(Boolean);
  return [
    tr,
    `HIP ${hip}`,
    hd,
    ...prefixes.flatMap((prefix) => [`${prefix} ${code}`, `${prefix} ${genitive}`]),
  ];
}

function listOtherNames(object: SkyObject): string[] {
  switch (object.kind) {
    case 'star':
      return listStarNames(object);
    case 'planet':
      return ['Planets', 'Gezegenler'];
    case 'galileanMoon':
      return ['Galilean moons', 'Jupiter’s moons', 'Galilei uyduları', 'Jüpiter’in uyduları'];
    case 'constellation':
      return [object.meaning, object.code, `${object.name.tr} takımyıldızı`];
    case 'deepSky':
      return [
        object.designation,
        object.designation.replace(/^M(?=\d)/, 'Messier '),
        object.otherDesignation,
      ];
    case 'shower':
      return [
        `${object.name.en.slice(0, -1)} meteor shower`,
        `${object.name.tr.replace(/leri?$/, '')} göktaşı yağmuru`,
      ];
    default:
      return [];
  }
}

function getRankMagnitude(object: SkyObject): number {
  switch (object.kind) {
    case 'star':
      return object.magnitude + (object.hasProperName ? 0 : 2);
    case 'deepSky':
      return object.hasProperName
        ? RANK_MAGNITUDES.namedDeepSky + object.magnitude / 10
        : object.magnitude;
    case 'constellation':
      return object.rank;
    case 'asterism':
      return RANK_MAGNITUDES.asterism;
    case 'shower':
      return RANK_MAGNITUDES.shower + 10 / object.peakZhr;
    case 'galileanMoon':
      return RANK_MAGNITUDES.galileanMoon;
    case 'spacecraft':
    case 'invisible':
      return RANK_MAGNITUDES.invisible;
    default:
      return RANK_MAGNITUDES.body;
  }
}

/** Every object with the names that find it, most prominent first. */
export function listObjectEntries(): { object: SkyObject; names: string[] }[] {
  const stars = Array.from({ length: getStarTable().count }, (_, starIndex) => getStar(starIndex));
  return [...NON_STELLAR_OBJECTS, ...stars, T_CORONAE_BOREALIS]
    .sort((a, b) => getRankMagnitude(a) - getRankMagnitude(b))
    .map((object) => ({
      object,
      names: [
        object.name.en,
        object.name.tr,
        ...(ALIASES[object.id] ?? []),
        ...listOtherNames(object),
      ],
    }));
}
