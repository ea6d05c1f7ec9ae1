import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  computeObjectPosition,
  isMovingObject,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import { MINUTE_MS } from '../../astronomy/units';
import { useLanguage } from '../../i18n';
import { useSkyMoment } from '../../state/useSkyMoment';

import type { ObjectView } from './objectView';

const MOVING_OBJECT_STEP_MS = 1000;

export function useObjectView(target: SkyTarget): ObjectView {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeMs, site, isNow } = useSkyMoment(
    isMovingObject(target) ? MOVING_OBJECT_STEP_MS : MINUTE_MS,
  );
  return useMemo(
    () => ({
      target,
      position: computeObjectPosition(target, timeMs, site),
      timeMs,
      site,
      isNow,
      language,
      t,
    }),
    [target, timeMs, site, isNow, language, t],
  );
}
