import type { SkyTarget } from '../../astronomy/objectPosition';
import type { Figure, Method } from '../../catalog/figure';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';

const SEPARATION_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'The angle between its computed position and where your phone points, with the compass turned from magnetic to true north.',
    tr: 'Hesaplanan konumu ile telefonunun baktığı yön arasındaki açı. Pusula, manyetik kuzeyden gerçek kuzeye çevrilir.',
  },
  certainty: { en: 'Within about 5°', tr: 'Hata payı yaklaşık 5°' },
  caveat: {
    en: 'Metal and magnets nearby pull the compass further off.',
    tr: 'Yakındaki metaller ve mıknatıslar pusulayı daha çok saptırır.',
  },
  sources: [
    ASTRONOMY_ENGINE,
    {
      title: 'World Magnetic Model 2025',
      contribution: {
        en: 'The way from magnetic to true north',
        tr: 'Manyetik kuzey ile gerçek kuzey arasındaki fark',
      },
      url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
    },
  ],
};

export function createSeparationFigure(target: SkyTarget, angleDeg: number): Figure {
  return {
    unit: 'degrees',
    value: angleDeg,
    caption: { en: 'still to turn', tr: 'daha dönmen gerekiyor' },
    method: SEPARATION_METHOD,
    objectId: target.id,
  };
}
