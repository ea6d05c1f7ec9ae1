import { createPositionFigure } from '../../astronomy/figures/positionFigures';
import { getSentenceName } from '../../astronomy/figures/sentenceName';
import type { Figure, Method } from '../../catalog/figure';
import type { SavedNight } from '../../storage/schema/savedNights';

import type { NightSky } from './nightSky';

const STORY_METHOD: Pick<Method, 'description' | 'caveat'> = {
  description: {
    en: 'Every sentence of the story is worked out from where the Sun, the Moon, the planets and the stars stand over that town in that minute.',
    tr: 'Öykünün her cümlesi, Güneş’in, Ay’ın, gezegenlerin ve yıldızların o dakikada o şehrin göğündeki yerlerinden hesaplanır.',
  },
  caveat: {
    en: 'The weather is not known. Clouds may hide all of it.',
    tr: 'Hava durumu bilinmiyor. Bulutlar hepsini örtebilir.',
  },
};

const UNKNOWN_TIME_METHOD: Pick<Method, 'certainty' | 'caveat'> = {
  certainty: { en: 'True for 22:00', tr: 'Saat 22:00 için geçerli' },
  caveat: {
    en: 'The time is unknown, and the sky turns 15° every hour.',
    tr: 'Saat bilinmiyor; gökyüzü ise her saat 15° döner.',
  },
};

/** The altitude of the story's star, with the other altitudes that the story puts into words. */
export function createStoryFigure(
  { sun, moon, planet, star }: NightSky,
  { timeMs, isTimeKnown }: Pick<SavedNight, 'timeMs' | 'isTimeKnown'>,
): Figure {
  const createAltitudeValue = ({ object, position }: NightSky['sun' | 'star']) => ({
    unit: 'degrees' as const,
    value: position.altitudeDeg,
    caption: {
      en: `the altitude of ${getSentenceName(object)}`,
      tr: `${object.name.tr} için ufuktan yükseklik`,
    },
  });
  const { method, objectId } = createPositionFigure(star.object.id, star.position);

  return {
    ...createAltitudeValue(star),
    method: { ...method, ...STORY_METHOD, ...(!isTimeKnown && UNKNOWN_TIME_METHOD) },
    inputs: (planet ? [sun, moon, planet] : [sun, moon]).map(createAltitudeValue),
    objectId,
    pictureTimeMs: timeMs,
  };
}
