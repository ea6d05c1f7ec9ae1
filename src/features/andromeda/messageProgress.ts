import { createEarthDistanceFigure } from '../../astronomy/figures/earthDistanceFigure';
import { KM_PER_LIGHT_YEAR, SPEED_OF_LIGHT_KM_PER_S } from '../../astronomy/units';
import type { Figure, Method } from '../../catalog/figure';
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
  reachedAtMs: number;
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
        reachedAtMs: sentAtMs + (1000 * distanceKm) / SPEED_OF_LIGHT_KM_PER_S,
      },
    ];
  });
}
