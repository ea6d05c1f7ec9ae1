import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createPhotonFigure } from '../../astronomy/figures/brightnessFigures';
import type { ObjectPosition, SkyTarget } from '../../astronomy/objectPosition';
import { showToast } from '../../components/ToastHost';
import { useLanguage } from '../../i18n';
import { useServices, useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { addSighting } from '../../storage/sightingRepository';

/** Returns the function that celebrates a found target and stores it for Year in Light. */
export function useSightingRecorder(): (target: SkyTarget, position: ObjectPosition) => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock, haptics, system } = useServices();
  const storage = useStorage();
  const { townName, timeZone } = useSite();

  return (target, position) => {
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(`${t('guide.found')}: ${target.name[language]}`);
    // A plane is no part of the sky that Year in Light counts.
    if (target.kind === 'aircraft') return;
    addSighting(storage, {
      id: system.createUuid(),
      objectId: target.id,
      timeMs: clock.getTimeMs(),
      photonsPerSecond: createPhotonFigure(target, position)?.value ?? null,
      townName,
      timeZone,
    }).catch(() => showToast('error', t('common.saveFailed')));
  };
}
