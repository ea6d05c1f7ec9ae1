import { createEarthDistanceFigure } from '../../astronomy/figures/earthDistanceFigure';
import { DAY_MS, KM_PER_LIGHT_YEAR, SPEED_OF_LIGHT_KM_PER_S, YEAR_MS } from '../../astronomy/units';
import type { Figure, Method, Quantity } from '../../catalog/figure';
import { getSkyObject } from '../../catalog/objects';
import type { LocalizedText } from '../../text/language';

export const ANDROMEDA_ID = 'dso-M31';
export const MESSAGE_CHARACTER_LIMIT = 140;

const MILESTONE_OBJECT_IDS = [
  'moon',
  'sun',
  'saturn',
  'neptune',
  'voyager-1',
  'hip-71683',
  'hip-32349',
  'hip-91262',
  'dso-M45',
  'sagittarius-a-star',
  ANDROMEDA_ID,
];

const LIGHT_TRAVEL_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'The time since you sent it, multiplied by the speed of light: 299,792.458 km a second.',
    tr: 'Gönderdiğinden beri geçen süre, ışık hızıyla çarpılır: saniyede 299.792,458 km.',
  },
  certainty: { en: 'As exact as your phone’s clock', tr: 'Telefonunun saati kadar kesin' },
  caveat: {
    en: 'The trip is symbolic. Nothing was transmitted.',
    tr: 'Yolculuk simgeseldir. Gerçekte hiçbir sinyal gönderilmedi.',
  },
  sources: [
    {
      title: 'BIPM, The International System of Units',
      contribution: { en: 'The speed of light', tr: 'Işık hızı' },
      url: 'https://www.bipm.org/en/publications/si-brochure',
    },
  ],
};

/** A distance that the message covers on its way; the object itself lies in another direction. */
export interface Milestone {
  objectId: string;
  name: LocalizedText;
  distance: Figure;
  lightTimeMs: number;
}

/** A clock that was set back before `sentAtMs` gives zero, never a negative distance. */
export function createTravelFigure(sentAtMs: number, nowMs: number): Figure {
  const distanceKm = (Math.max(0, nowMs - sentAtMs) / 1000) * SPEED_OF_LIGHT_KM_PER_S;
  const details = {
    caption: { en: 'covered by your message', tr: 'mesajının aldığı yol' },
    method: LIGHT_TRAVEL_METHOD,
    objectId: ANDROMEDA_ID,
  };
  return distanceKm < KM_PER_LIGHT_YEAR
    ? { ...details, unit: 'kilometers', value: distanceKm }
    : { ...details, unit: 'lightYears', value: distanceKm / KM_PER_LIGHT_YEAR };
}

/** Nearest first, with each object's distance as it was at `sentAtMs`. */
export function listMilestones(sentAtMs: number): Milestone[] {
  return MILESTONE_OBJECT_IDS.flatMap((objectId) => {
    const object = getSkyObject(objectId);
    const distance = object && createEarthDistanceFigure(object, sentAtMs);
    if (!object || !distance) return [];
    const distanceKm = distance.value * (distance.unit === 'lightYears' ? KM_PER_LIGHT_YEAR : 1);
    return [
      {
        objectId,
        name: object.name,
        distance,
        lightTimeMs: (1000 * distanceKm) / SPEED_OF_LIGHT_KM_PER_S,
      },
    ];
  });
}

type DurationUnit = keyof typeof DURATION_CAPTIONS;

const DURATION_CAPTIONS = {
  seconds: { en: 'at the speed of light', tr: 'ışık hızıyla' },
  days: { en: 'days at the speed of light', tr: 'gün, ışık hızıyla' },
  years: { en: 'years at the speed of light', tr: 'yıl, ışık hızıyla' },
};

const TRAVEL_TIME_DESCRIPTION: LocalizedText = {
  en: 'The distance, divided by the speed of light. For a milestone still ahead, the time since you sent the message is taken off.',
  tr: 'Uzaklık, ışık hızına bölünür. Henüz varılmayan bir durak için, mesajı gönderdiğinden beri geçen süre düşülür.',
};

function selectDurationUnit(durationMs: number): [DurationUnit, Quantity] {
  if (durationMs < 2 * DAY_MS)
    return ['seconds', { unit: 'seconds', value: Math.max(1, durationMs / 1000) }];
  return durationMs < 2 * YEAR_MS
    ? ['days', { unit: 'count', value: durationMs / DAY_MS, fractionDigits: 0 }]
    : ['years', { unit: 'count', value: durationMs / YEAR_MS }];
}

interface TravelTime {
  isPassed: boolean;
  unit: DurationUnit;
  /** The time that a passed milestone took, or that remains. It is as uncertain as the distance. */
  figure: Figure;
}

export function computeTravelTime(
  { objectId, distance, lightTimeMs }: Milestone,
  elapsedMs: number,
): TravelTime {
  const isPassed = elapsedMs >= lightTimeMs;
  const [unit, quantity] = selectDurationUnit(
    lightTimeMs - (isPassed ? 0 : Math.max(0, elapsedMs)),
  );
  const { provenance, sources } = distance.method;
  const method: Method = {
    ...distance.method,
    provenance: provenance === 'measured' ? 'computed' : provenance,
    description: TRAVEL_TIME_DESCRIPTION,
    sources: [...sources, ...LIGHT_TRAVEL_METHOD.sources],
  };
  const caption = DURATION_CAPTIONS[unit];
  return { isPassed, unit, figure: { ...quantity, caption, method, inputs: [distance], objectId } };
}
