import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_KP } from '../../api/liveSchemas';
import { estimateAuroraKp } from '../../astronomy/aurora';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { useSite } from '../../state/siteStore';

import { createAuroraKpFigure } from './auroraFigure';
import { MIN_AURORA_KP } from './auroraOutlook';

/** One line with the Kp that brings the aurora to the user. */
export function AuroraReach(): ReactElement {
  const { t } = useTranslation();
  const kp = estimateAuroraKp(useSite());
  if (kp > MAX_KP) return <AppText variant="caption">{t('live.aurora.outOfReach')}</AppText>;
  if (kp < MIN_AURORA_KP)
    return <AppText variant="caption">{t('live.aurora.frequent', { kp: MIN_AURORA_KP })}</AppText>;
  return (
    <FigureValue
      figure={createAuroraKpFigure(kp)}
      formatPhrase={(value) => t('live.aurora.reach', { value })}
      variant="caption"
    />
  );
}
