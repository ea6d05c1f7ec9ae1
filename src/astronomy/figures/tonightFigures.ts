import { IMO_CALENDAR } from '../../catalog/facts/factSources';
import type { Figure, Method } from '../../catalog/figure';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';
import type { HorizontalCoordinates } from '../directions';
import { computeShootingStarChance } from '../meteors';
import type { MeteorHour } from '../tonight/meteorOutlook';
import type { Sight } from '../tonight/sights';

import {
  createPositionFigure,
  createTimeFigure,
  HORIZON_TIME_METHOD,
  ORBIT_METHOD,
  TWILIGHT_TIME_METHOD,
} from './positionFigures';
import { KRISCIUNAS_1991, PATAT_2006, SCHAEFER_1990 } from './sources';

/** No chance is shown as certain. */
export const MAX_SHOWN_CHANCE = 0.99;

const CHANCE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'Tonight’s showers and the everyday trickle of meteors are added up, then thinned to those bright enough for your sky.',
    tr: 'Bu geceki yağmurlar ile her gece düşen tek tük göktaşları toplanır, sonra senin göğünde seçilecek kadar parlak olanlar sayılır.',
  },
  certainty: {
    en: 'The rate could be half or double',
    tr: 'Sıklık yarısı ya da iki katı olabilir',
  },
  caveat: {
    en: 'It assumes a clear, open sky and eyes used to the dark.',
    tr: 'Bulutsuz, önü açık bir gökyüzü ve karanlığa alışmış gözler varsayılır.',
  },
  sources: [IMO_CALENDAR, SCHAEFER_1990, KRISCIUNAS_1991],
};

const LIMITING_MAGNITUDE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'The glow of town lights, twilight and the Moon is added up, and compared with what an average eye can pick out.',
    tr: 'Şehir ışıklarının, alacakaranlığın ve Ay’ın aydınlığı toplanır, ortalama bir gözün seçebildiğiyle karşılaştırılır.',
  },
  certainty: { en: 'Within about one magnitude', tr: 'Hata payı yaklaşık bir kadir' },
  caveat: {
    en: 'Haze, nearby lamps and your own eyes all matter.',
    tr: 'Pus, yakındaki lambalar ve gözlerin sonucu etkiler.',
  },
  sources: [SCHAEFER_1990, KRISCIUNAS_1991, PATAT_2006],
};

const WINDOW_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Every sight is scored each ten minutes for its brightness, its height and any forecast cloud. These are the times when it scores near its best.',
    tr: 'Her gök cismi on dakikada bir parlaklığına, yüksekliğine ve varsa bulut tahminine göre puanlanır. Bunlar, puanının en iyisine yakın olduğu saatlerdir.',
  },
  certainty: { en: 'To the nearest ten minutes', tr: 'On dakika duyarlılıkla' },
  caveat: {
    en: 'You can often see it before and after, too.',
    tr: 'Çoğu zaman öncesinde ve sonrasında da görebilirsin.',
  },
  sources: [ASTRONOMY_ENGINE],
};

export const SHOWER_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'Taken from what observers around the world have counted in earlier years.',
    tr: 'Dünyanın dört bir yanındaki gözlemcilerin önceki yıllardaki sayımlarına dayanır.',
  },
  certainty: { en: 'It varies from year to year', tr: 'Yıldan yıla değişir' },
  sources: [IMO_CALENDAR],
};

const LIMITING_MAGNITUDE_CAPTION = {
  en: 'the faintest magnitude you can see',
  tr: 'görebileceğin en sönük kadir',
};

function capChance(chance: number): number {
  return Math.min(chance, MAX_SHOWN_CHANCE);
}

export function createChanceFigure(hour: MeteorHour): Figure {
  const { chance, hourlyRate, limitingMagnitude, darkSkyChance } = hour;
  return {
    unit: 'fraction',
    value: capChance(chance),
    range: [
      capChance(computeShootingStarChance(hourlyRate / 2)),
      capChance(computeShootingStarChance(hourlyRate * 2)),
    ],
    caption:
      chance > MAX_SHOWN_CHANCE
        ? {
            en: 'or better: the chance of a shooting star in 15 minutes',
            tr: 've üzeri: 15 dakika içinde kayan yıldız görme olasılığı',
          }
        : {
            en: 'chance of a shooting star in 15 minutes',
            tr: '15 dakika içinde kayan yıldız görme olasılığı',
          },
    method: CHANCE_METHOD,
    inputs: [
      { unit: 'magnitude', value: limitingMagnitude, caption: LIMITING_MAGNITUDE_CAPTION },
      {
        unit: 'count',
        value: hourlyRate,
        caption: { en: 'meteors an hour in your sky', tr: 'senin göğünde saatlik göktaşı sayısı' },
      },
      {
        unit: 'fraction',
        value: capChance(darkSkyChance),
        caption: { en: 'under a fully dark sky', tr: 'tam karanlık bir gökte' },
      },
    ],
  };
}

export function createLimitingMagnitudeFigure(limitingMagnitude: number): Figure {
  return {
    unit: 'magnitude',
    value: limitingMagnitude,
    range: [limitingMagnitude - 1, limitingMagnitude + 1],
    caption: LIMITING_MAGNITUDE_CAPTION,
    method: LIMITING_MAGNITUDE_METHOD,
  };
}

export function createSightPositionFigure(
  { kind, objectId }: Sight,
  point: HorizontalCoordinates,
): Figure {
  return createPositionFigure(objectId, point, kind === 'station' ? ORBIT_METHOD : undefined);
}

/** The best moment, with the ends of the window as related values. */
export function createWindowFigure(
  { kind, objectId, peak, window }: Sight,
  timeZone: string,
): Figure {
  return {
    unit: 'time',
    value: peak.timeMs,
    timeZone,
    caption: { en: 'the best moment to look tonight', tr: 'bu gece bakmak için en iyi an' },
    method: kind === 'station' ? ORBIT_METHOD : WINDOW_METHOD,
    inputs: [
      {
        unit: 'time',
        value: window.startMs,
        timeZone,
        caption: { en: 'good from', tr: 'başlangıç' },
      },
      { unit: 'time', value: window.endMs, timeZone, caption: { en: 'good until', tr: 'bitiş' } },
      {
        unit: 'degrees',
        value: peak.altitudeDeg,
        caption: { en: 'up at its best', tr: 'en iyi andaki yüksekliği' },
      },
    ],
    objectId,
  };
}

const MOON_CROSSING_CAPTIONS = {
  moonrise: { en: 'when the Moon rises', tr: 'Ay’ın doğduğu an' },
  moonset: { en: 'when the Moon sets', tr: 'Ay’ın battığı an' },
};

export function createMoonCrossingFigure(
  crossing: 'moonrise' | 'moonset',
  timeMs: number,
  timeZone: string,
): Figure {
  return {
    ...createTimeFigure(timeMs, timeZone, MOON_CROSSING_CAPTIONS[crossing], HORIZON_TIME_METHOD),
    objectId: 'moon',
  };
}

const TWILIGHT_CAPTIONS = {
  dusk: { en: 'when the first stars come out', tr: 'ilk yıldızların belirdiği an' },
  fullDarkness: {
    en: 'when the last of the twilight is gone',
    tr: 'alacakaranlığın tümüyle bittiği an',
  },
  dawn: { en: 'when the last stars fade', tr: 'son yıldızların silindiği an' },
};

export function createTwilightFigure(
  event: keyof typeof TWILIGHT_CAPTIONS,
  timeMs: number,
  timeZone: string,
): Figure {
  return createTimeFigure(timeMs, timeZone, TWILIGHT_CAPTIONS[event], TWILIGHT_TIME_METHOD);
}

/** The date on which a polar day or a run of white nights ends. */
export function createNextDuskFigure(timeMs: number, timeZone: string): Figure {
  return {
    unit: 'date',
    value: timeMs,
    timeZone,
    caption: TWILIGHT_CAPTIONS.dusk,
    method: { ...TWILIGHT_TIME_METHOD, certainty: { en: 'Within a day', tr: 'Hata payı bir gün' } },
  };
}
