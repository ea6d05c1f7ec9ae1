import { HIPPARCOS } from '../../catalog/facts/factSources';
import type { Figure, Method, Provenance } from '../../catalog/figure';
import type { Star } from '../../catalog/skyObject';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';
import type { ObjectPosition, SkyTarget } from '../objectPosition';
import { SPEED_OF_LIGHT_KM_PER_S } from '../units';

import { getSentenceName } from './sentenceName';
import { DEEP_SKY_CATALOGS, GRAVITY_2022, JPL_HORIZONS } from './sources';

const BODY_DISTANCE_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Worked out from its orbit and Earth’s, for this moment and the spot where you stand.',
    tr: 'Yörüngelerden, tam bu an ve durduğun yer için hesaplanır.',
  },
  certainty: { en: 'Within 0.2%', tr: 'Hata payı %0,2' },
  sources: [ASTRONOMY_ENGINE],
};

const SPACECRAFT_DISTANCE_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'It is coasting, so its position at the start of 2027 is carried on in a straight line.',
    tr: 'Motorsuz süzüldüğü için 2027 başındaki konumu düz bir çizgi boyunca ilerletilir.',
  },
  certainty: { en: 'Within 0.5% until 2035', tr: '2035’e kadar hata payı %0,5' },
  caveat: {
    en: 'The Sun’s pull still slows it very slightly.',
    tr: 'Güneş’in çekimi onu hâlâ çok az yavaşlatıyor.',
  },
  sources: [JPL_HORIZONS, ASTRONOMY_ENGINE],
};

const PARALLAX_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'As Earth circles the Sun, the star shifts a little against those behind it. The smaller the shift, the farther the star.',
    tr: 'Dünya Güneş’in çevresinde dolanırken yıldız, arkasındakilere göre biraz kayar. Kayma ne kadar küçükse yıldız o kadar uzaktır.',
  },
  certainty: { en: 'Within 20%, often far better', tr: 'Hata payı %20, çoğu kez çok daha az' },
  sources: [HIPPARCOS],
};

const STAR_DISTANCE_DOUBTS: Partial<Record<Provenance, Pick<Method, 'certainty' | 'caveat'>>> = {
  estimated: {
    certainty: { en: 'A rough value', tr: 'Kaba bir değer' },
    caveat: {
      en: 'It is so far away that its shift can barely be measured.',
      tr: 'O kadar uzak ki kayması güçlükle ölçülebiliyor.',
    },
  },
  debated: {
    certainty: { en: 'Astronomers disagree', tr: 'Gökbilimciler hemfikir değil' },
    caveat: {
      en: 'Other studies give distances that differ from this one by more than their stated errors.',
      tr: 'Başka çalışmaların bulduğu uzaklıklar, belirtilen hata paylarını aşacak kadar farklı.',
    },
  },
};

const DEEP_SKY_DISTANCE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'Found mostly by comparing how bright its stars look with how bright such stars really are.',
    tr: 'Çoğunlukla, yıldızlarının görünen parlaklığı bu tür yıldızların gerçek parlaklığıyla karşılaştırılarak bulunur.',
  },
  certainty: { en: 'A rough value', tr: 'Kaba bir değer' },
  caveat: {
    en: 'Published distances often differ by a fifth or more.',
    tr: 'Yayımlanan uzaklıklar arasındaki fark çoğu kez beşte biri bulur, hatta aşar.',
  },
  sources: [DEEP_SKY_CATALOGS],
};

const GALACTIC_CENTER_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'Stars orbit the black hole. Their true speed, compared with their motion across the sky, gives the distance.',
    tr: 'Yıldızlar kara deliğin çevresinde dolanır. Gerçek hızları gökyüzündeki hareketleriyle karşılaştırılınca uzaklık bulunur.',
  },
  certainty: { en: 'Within 1%', tr: 'Hata payı %1' },
  sources: [GRAVITY_2022],
};

function getStarDistanceMethod({ distanceProvenance }: Star): Method {
  return {
    ...PARALLAX_METHOD,
    ...STAR_DISTANCE_DOUBTS[distanceProvenance],
    provenance: distanceProvenance,
  };
}

/** One standard error of the parallax to either side. A debated distance can lie outside it. */
function getStarDistanceRange(star: Star, distanceLy: number): Figure['range'] {
  if (!star.parallaxMas || !star.parallaxErrorMas || star.distanceProvenance === 'debated')
    return undefined;
  const relativeError = star.parallaxErrorMas / star.parallaxMas;
  return [distanceLy / (1 + relativeError), distanceLy / (1 - relativeError)];
}

/** Null when the distance is unknown, and for a pattern or radiant, which has none. */
export function createDistanceFigure(
  target: SkyTarget,
  { distanceKm }: ObjectPosition,
): Figure | null {
  const subject = {
    caption: {
      en: `from you to ${getSentenceName(target)}`,
      tr: `${target.name.tr} ile arandaki uzaklık`,
    },
    objectId: target.id,
  };
  if (distanceKm !== null) {
    return {
      ...subject,
      unit: 'kilometers',
      value: distanceKm,
      method: target.kind === 'spacecraft' ? SPACECRAFT_DISTANCE_METHOD : BODY_DISTANCE_METHOD,
      inputs: [
        {
          unit: 'seconds',
          value: distanceKm / SPEED_OF_LIGHT_KM_PER_S,
          caption: { en: 'for light to cross it', tr: 'ışığın yolculuk süresi' },
        },
      ],
    };
  }
  if (!('distanceLy' in target) || target.distanceLy === undefined) return null;
  const distance = { ...subject, unit: 'lightYears', value: target.distanceLy } as const;
  if (target.kind === 'star') {
    return {
      ...distance,
      method: getStarDistanceMethod(target),
      range: getStarDistanceRange(target, target.distanceLy),
    };
  }
  return {
    ...distance,
    method: target.kind === 'deepSky' ? DEEP_SKY_DISTANCE_METHOD : GALACTIC_CENTER_METHOD,
  };
}
