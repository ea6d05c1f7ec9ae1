import {
  computeObjectPosition,
  isMovingObject,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import type { Observer } from '../../astronomy/observer';
import { getConstellation } from '../../catalog/constellations';
import { describeObjectCaption } from '../../catalog/objectType';
import { i18n } from '../../i18n';
import type { Language } from '../../text/language';

interface RingContext {
  timeMs: number;
  observer: Observer;
  isDaylight: boolean;
  language: Language;
}

/** The line under the ring's name: what the object is, or why it cannot be seen. */
export function describeCenteredObject(object: SkyTarget, context: RingContext): string {
  const { timeMs, observer, isDaylight, language } = context;
  const t = i18n.getFixedT(language);
  if (isMovingObject(object)) return t(`sky.ring.${object.kind}`);
  if (object.kind === 'constellation') return describeObjectCaption(object, language);

  const { isUp, constellation } = computeObjectPosition(object, timeMs, observer);
  const caption = describeObjectCaption(object, language, constellation);
  if (!isUp) return t('sky.ring.belowHorizon', { caption });
  if (object.kind === 'sun') return t('sky.ring.sunWarning');
  if (isDaylight && (object.kind === 'star' || object.kind === 'deepSky')) {
    return t('sky.ring.hiddenByDaylight', {
      constellation: getConstellation(constellation).name[language],
    });
  }
  return caption;
}
