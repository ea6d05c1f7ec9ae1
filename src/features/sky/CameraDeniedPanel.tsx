import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateCard } from '../../components/StateCard';
import { useServices } from '../../state/servicesContext';

import { OverlayPanel } from './OverlayPanel';
import { closePanel } from './skyViewStore';

export function CameraDeniedPanel(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();

  function openSettings(): void {
    closePanel();
    void system.openSettings();
  }

  return (
    <OverlayPanel>
      <StateCard
        drawing="camera-outline"
        overline={t('sky.camera.deniedOverline')}
        message={t('sky.camera.denied')}
        action={{
          label: t('common.openSettings'),
          icon: 'settings-outline',
          onPress: openSettings,
        }}
        testID="camera-denied"
      />
    </OverlayPanel>
  );
}
