import type { Figure, Method } from '../../catalog/figure';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';
import type { LocalizedText } from '../../text/language';
import type { HorizontalCoordinates } from '../directions';

import { ORBITAL_ELEMENTS } from './sources';

const POSITION_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Worked out from its place in space, the turning of the Earth and where you stand, allowing for the way air bends light.',
    tr: 'Uzaydaki yerinden, Dünya’nın dönüşünden ve durduğun yerden hesaplanır; havanın ışığı kırması da hesaba katılır.',
  },
  certainty: { en: 'Within a tenth of a degree', tr: 'Hata payı onda bir derece' },
  caveat: {
    en: 'A fist at arm’s length covers about 10°. Your phone’s compass can be several degrees off.',
    tr: 'Kolunu uzattığında yumruğun yaklaşık 10° kaplar. Telefonunun pusulası birkaç derece şaşabilir.',
  },
  sources: [ASTRONOMY_ENGINE],
};

/** For where and when a satellite is seen. */
export const ORBIT_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Its latest published orbit is carried forward on your phone.',
    tr: 'Yayımlanan son yörüngesi telefonunda ileriye doğru hesaplanır.',
  },
  certainty: { en: 'Within a minute along its path', tr: 'Yolu boyunca hata payı bir dakika' },
  caveat: {
    en: 'An engine burn can change the orbit.',
    tr: 'Bir motor ateşlemesi yörüngeyi değiştirebilir.',
  },
  sources: [ORBITAL_ELEMENTS],
};

export const HORIZON_TIME_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'The moment its upper edge meets a flat horizon, allowing for the way air bends light.',
    tr: 'Üst kenarının düz bir ufka değdiği an; havanın ışığı kırması da hesaba katılır.',
  },
  certainty: { en: 'Within a few minutes', tr: 'Hata payı birkaç dakika' },
  caveat: {
    en: 'Hills and buildings can hide it for longer.',
    tr: 'Tepeler ve binalar onu daha uzun süre gizleyebilir.',
  },
  sources: [ASTRONOMY_ENGINE],
};

export const TWILIGHT_TIME_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Dusk and dawn are when the Sun is 6° below the horizon. At 18° below, the last of its glow is gone.',
    tr: 'Akşam ve şafak, Güneş’in ufkun 6° altında olduğu anlardır. 18° altına indiğinde son aydınlığı da kaybolur.',
  },
  certainty: { en: 'Within a minute', tr: 'Hata payı bir dakika' },
  sources: [ASTRONOMY_ENGINE],
};

/** For a quantity that follows from orbits alone, such as a phase or the tilt of Saturn's rings. */
export const GEOMETRY_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Worked out from where it, the Sun and the Earth are at this moment.',
    tr: 'Kendisinin, Güneş’in ve Dünya’nın bu andaki konumlarından hesaplanır.',
  },
  certainty: { en: 'To the last digit, give or take one', tr: 'Son basamakta en çok bir fark' },
  sources: [ASTRONOMY_ENGINE],
};

/** The altitude, with the azimuth as a related value. */
export function createPositionFigure(
  objectId: string,
  { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
  method = POSITION_METHOD,
): Figure {
  return {
    unit: 'degrees',
    value: Math.abs(altitudeDeg),
    caption:
      altitudeDeg < 0
        ? { en: 'below the horizon', tr: 'ufkun altında' }
        : { en: 'above the horizon', tr: 'ufkun üzerinde' },
    method,
    inputs: [
      {
        unit: 'degrees',
        value: azimuthDeg,
        fractionDigits: 1,
        caption: {
          en: 'azimuth, clockwise from true north',
          tr: 'azimut, gerçek kuzeyden saat yönünde',
        },
      },
      {
        unit: 'degrees',
        value: altitudeDeg,
        fractionDigits: 1,
        caption: { en: 'altitude, from the horizon', tr: 'ufuktan yükseklik' },
      },
    ],
    objectId,
  };
}

export function createTimeFigure(
  timeMs: number,
  timeZone: string,
  caption: LocalizedText,
  method: Method,
): Figure {
  return { unit: 'time', value: timeMs, timeZone, caption, method };
}

export function createIlluminationFigure(objectId: string, illuminatedFraction: number): Figure {
  return {
    unit: 'fraction',
    value: illuminatedFraction,
    caption: { en: 'of its disc is lit by the Sun', tr: 'diskinin Güneş’le aydınlanan bölümü' },
    method: GEOMETRY_METHOD,
    objectId,
  };
}
