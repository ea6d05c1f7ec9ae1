import type { TFunction } from 'i18next';

import type { ObjectPosition, SkyTarget } from '../../astronomy/objectPosition';
import type { Site } from '../../astronomy/observer';
import type { Language } from '../../text/language';

/** An object at the instant and place that the sky shows, with what is needed to word it. */
export interface ObjectView {
  target: SkyTarget;
  position: ObjectPosition;
  timeMs: number;
  site: Site;
  /** False on a historical or future sky. */
  isNow: boolean;
  language: Language;
  t: TFunction;
}
