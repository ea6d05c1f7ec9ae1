import type { Figure, Method } from '../../catalog/figure';

const AURORA_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'Your distance from the magnetic pole, set against how far the aurora spreads at each level of geomagnetic activity.',
    tr: 'Manyetik kutba uzaklığın, kutup ışıklarının her jeomanyetik etkinlik düzeyinde ne kadar yayıldığıyla karşılaştırılır.',
  },
  certainty: { en: 'Within two or three steps of Kp', tr: 'Hata payı iki üç Kp basamağı' },
  caveat: {
    en: 'The Earth is treated as a simple bar magnet.',
    tr: 'Dünya basit bir çubuk mıknatıs gibi ele alınır.',
  },
  sources: [
    {
      title: 'NOAA Space Weather Prediction Center',
      contribution: {
        en: 'The aurora’s edge at each Kp',
        tr: 'Her Kp değerinde kutup ışıklarının sınırı',
      },
      url: 'https://www.swpc.noaa.gov/content/tips-viewing-aurora',
    },
  ],
};

export function createAuroraKpFigure(kp: number): Figure {
  return {
    unit: 'count',
    value: kp,
    fractionDigits: 1,
    caption: {
      en: 'on the Kp scale brings the aurora over you',
      tr: 'Kp değerinde kutup ışıkları üstüne ulaşır',
    },
    method: AURORA_METHOD,
  };
}
