import type { Figure, Method, Source } from '../../catalog/figure';
import { computeClockRatio, computeShadowRadiusRad } from '../blackHole';
import { RADIANS_PER_DEGREE } from '../units';

const SCHWARZSCHILD_1916: Source = {
  title: 'Schwarzschild, 1916',
  contribution: {
    en: 'Space and time around a mass that does not spin',
    tr: 'Dönmeyen bir kütlenin çevresindeki uzay ve zaman',
  },
  url: 'https://ui.adsabs.harvard.edu/abs/1916SPAW.......189S',
};

const MODEL = {
  provenance: 'computed',
  certainty: { en: 'Exact for this model', tr: 'Bu model için kesin' },
  caveat: {
    en: 'This black hole does not spin, and you hover at each distance instead of falling freely. The bending of light is computed; the colours of the disc are an artist’s choice.',
    tr: 'Bu kara delik dönmüyor; sen de serbestçe düşmek yerine her uzaklıkta asılı duruyorsun. Işığın bükülmesi hesaplanır; diskin renkleri ise sanatsal bir seçimdir.',
  },
  sources: [SCHWARZSCHILD_1916],
} satisfies Partial<Method>;

const CLOCK_RATIO_METHOD: Method = {
  ...MODEL,
  description: {
    en: 'Gravity slows time. At r horizon radii, your clock runs at √(1 − 1/r) of the pace of a clock far away.',
    tr: 'Kütleçekimi zamanı yavaşlatır. r ufuk yarıçapında saatin, uzaktaki bir saatin √(1 − 1/r) katı hızla işler.',
  },
};

const DISTANCE_METHOD: Method = {
  ...MODEL,
  description: {
    en: 'The length of a circle round the hole through your position, divided by the length of the horizon. At 1 there is no way back.',
    tr: 'Bulunduğun yerden geçerek deliği saran çemberin uzunluğu, ufkun çevresine bölünür. 1’de artık geri dönüş yoktur.',
  },
};

/** `distance` is in Schwarzschild radii. */
export function createHorizonDistanceFigure(distance: number): Figure {
  return {
    unit: 'ratio',
    value: distance,
    fractionDigits: distance < 3 ? 2 : distance < 10 ? 1 : 0,
    caption: { en: 'horizon radii from the black hole', tr: 'ufuk yarıçapı uzaklık' },
    method: DISTANCE_METHOD,
    inputs: [
      {
        unit: 'degrees',
        value: (2 * computeShadowRadiusRad(distance)) / RADIANS_PER_DEGREE,
        caption: { en: 'width of its shadow', tr: 'gölgesinin genişliği' },
      },
    ],
  };
}

export function createClockRatioFigure(distance: number): Figure {
  return {
    unit: 'ratio',
    value: computeClockRatio(distance),
    fractionDigits: 3,
    caption: {
      en: 'seconds for you, for each second at home',
      tr: 'evdeki her saniyeye karşılık senin için geçen saniye',
    },
    method: CLOCK_RATIO_METHOD,
    inputs: [createHorizonDistanceFigure(distance)],
  };
}
