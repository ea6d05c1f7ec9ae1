import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  classifyElementAge,
  type OrbitalElements,
} from '../../astronomy/satellites/orbitalElements';
import { AppText } from '../../components/AppText';
import { useCurrentTime } from '../../state/useCurrentTime';

/** Warns once the elements are more than three days old. */
export function ElementAgeNote({ elements }: { elements: OrbitalElements }): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  if (classifyElementAge(elements, nowMs) === 'current') return null;
  return (
    <AppText variant="caption" color="warning" testID="element-age-note">
      {t('live.passes.aging')}
    </AppText>
  );
}
