import { HIPPARCOS } from '../../catalog/facts/factSources';
import type { Figure, Method } from '../../catalog/figure';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';
import type { ObjectPosition, SkyTarget } from '../objectPosition';
import { computePhotonsPerSecond, PUPIL_AREA_CM2 } from '../photons';

import { getSentenceName } from './sentenceName';
import {
  BESSELL_1998,
  DEEP_SKY_CATALOGS,
  JOVIAN_SATELLITE_FACT_SHEET,
  ORBITAL_ELEMENTS,
} from './sources';

const BODY_MAGNITUDE_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Worked out from its distances to the Sun and to you, and from how much of its lit side faces you.',
    tr: 'Güneş’e ve sana olan uzaklığından ve aydınlık yüzünün ne kadarının sana dönük olduğundan hesaplanır.',
  },
  certainty: { en: 'Within 0.3 magnitudes', tr: 'Hata payı 0,3 kadir' },
  caveat: {
    en: 'The air dims it further when it is low.',
    tr: 'Ufka yakınken hava onu biraz daha soldurur.',
  },
  sources: [ASTRONOMY_ENGINE],
};

const GALILEAN_MOON_MAGNITUDE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'Jupiter’s brightness, scaled by the moon’s size and by how much light its surface reflects.',
    tr: 'Jüpiter’in parlaklığı, uydunun boyutuna ve yüzeyinin ne kadar ışık yansıttığına göre ölçeklenir.',
  },
  certainty: { en: 'Within about one magnitude', tr: 'Hata payı yaklaşık bir kadir' },
  caveat: {
    en: 'Jupiter’s glare hides it from the bare eye.',
    tr: 'Jüpiter’in parıltısı onu çıplak gözden gizler.',
  },
  sources: [JOVIAN_SATELLITE_FACT_SHEET, ASTRONOMY_ENGINE],
};

const STAR_MAGNITUDE_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'Measured in visible light, and listed in the catalogue of the Hipparcos satellite.',
    tr: 'Görünür ışıkta ölçülmüş ve Hipparcos uydusunun kataloğuna işlenmiştir.',
  },
  certainty: { en: 'Within 0.1 for a steady star', tr: 'Değişmeyen yıldızda hata payı 0,1' },
  caveat: {
    en: 'Some stars brighten and fade around this value.',
    tr: 'Bazı yıldızlar bu değerin çevresinde parlayıp söner.',
  },
  sources: [HIPPARCOS],
};

const DEEP_SKY_MAGNITUDE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'All of its light, added up as if it came from one point.',
    tr: 'Bütün ışığı, tek bir noktadan geliyormuş gibi toplanır.',
  },
  certainty: { en: 'Within about one magnitude', tr: 'Hata payı yaklaşık bir kadir' },
  caveat: {
    en: 'Its light is spread out, so it looks fainter than a star of the same magnitude.',
    tr: 'Işığı geniş bir alana yayıldığı için aynı kadirdeki bir yıldızdan daha sönük görünür.',
  },
  sources: [DEEP_SKY_CATALOGS],
};

export const SATELLITE_MAGNITUDE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'A typical brightness, scaled by its distance and by the angle at which the Sun lights it.',
    tr: 'Tipik bir parlaklık, uzaklığına ve Güneş’in onu aydınlattığı açıya göre ölçeklenir.',
  },
  certainty: { en: 'Within a magnitude or two', tr: 'Hata payı bir iki kadir' },
  caveat: {
    en: 'Its panels can glint or turn edge-on.',
    tr: 'Panelleri parlayabilir ya da yan dönebilir.',
  },
  sources: [ORBITAL_ELEMENTS],
};

const PHOTON_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'Its brightness gives the photons that land on each square centimetre. Your pupil catches its share of them.',
    tr: 'Parlaklığı, her santimetrekareye düşen foton sayısını verir. Göz bebeğin bunlardan kendi payını yakalar.',
  },
  certainty: { en: 'Within a factor of two', tr: 'Yarısı ile iki katı arasında' },
  caveat: {
    en: 'Haze and the width of your pupil change it most.',
    tr: 'Sonucu en çok pus ve göz bebeğinin genişliği değiştirir.',
  },
  sources: [BESSELL_1998],
};

const MAGNITUDE_METHODS: Partial<Record<SkyTarget['kind'], Method>> = {
  galileanMoon: GALILEAN_MOON_MAGNITUDE_METHOD,
  star: STAR_MAGNITUDE_METHOD,
  deepSky: DEEP_SKY_MAGNITUDE_METHOD,
  satellite: SATELLITE_MAGNITUDE_METHOD,
};

function getMagnitudeMethod(target: SkyTarget): Method {
  return MAGNITUDE_METHODS[target.kind] ?? BODY_MAGNITUDE_METHOD;
}

/** Null for an object that has no magnitude. */
export function createMagnitudeFigure(
  target: SkyTarget,
  { magnitude }: ObjectPosition,
): Figure | null {
  if (magnitude === null) return null;
  return {
    unit: 'magnitude',
    value: magnitude,
    caption: {
      en: `the magnitude of ${getSentenceName(target)}: the lower, the brighter`,
      tr: `kadir, ${target.name.tr} için: sayı küçüldükçe parlaklık artar`,
    },
    method: getMagnitudeMethod(target),
    objectId: target.id,
  };
}

/** Null below the horizon, for the Sun, and for an object that has no magnitude. */
export function createPhotonFigure(
  target: SkyTarget,
  { magnitude, isUp }: ObjectPosition,
): Figure | null {
  if (magnitude === null || !isUp || target.kind === 'sun') return null;
  const photonsPerSecond = computePhotonsPerSecond(magnitude);
  return {
    unit: 'count',
    value: photonsPerSecond,
    range: [photonsPerSecond / 2, photonsPerSecond * 2],
    caption: {
      en: `photons a second, from ${getSentenceName(target)} to your eye`,
      tr: `foton her saniye gözüne ulaşıyor; kaynağı ${target.name.tr}`,
    },
    method: {
      ...PHOTON_METHOD,
      sources: [...getMagnitudeMethod(target).sources, ...PHOTON_METHOD.sources],
    },
    inputs: [
      {
        unit: 'magnitude',
        value: magnitude,
        caption: { en: 'its magnitude', tr: 'kadir parlaklık' },
      },
      {
        unit: 'count',
        value: photonsPerSecond / PUPIL_AREA_CM2,
        caption: { en: 'per second on each cm²', tr: 'her cm²’ye, saniyede' },
      },
      {
        unit: 'squareCentimeters',
        value: PUPIL_AREA_CM2,
        caption: { en: 'a 7 mm pupil, dark-adapted', tr: 'karanlığa alışmış 7 mm’lik göz bebeği' },
      },
    ],
    objectId: target.id,
  };
}
