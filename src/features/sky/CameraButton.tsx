import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { setTimeTravel, useSkyStore } from '../../state/skyStore';

import { openPanel, useSkyViewStore } from './skyViewStore';
import { followSensors } from './usePointingMode';

/** The camera gives way to the rendered sky in night vision, and for any sky but the present one. */
export function useIsOverCamera(): boolean {
  const isCameraOn = useSkyViewStore((view) => view.isCameraOn);
  const isNightVision = useSettings((settings) => settings.nightVision);
  const isNow = useSkyStore((sky) => sky.timeTravel === null);
  return isCameraOn && !isNightVision && isNow;
}

export function CameraButton(): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const isOverCamera = useIsOverCamera();

  async function toggleCamera(): Promise<void> {
    if (isOverCamera) {
      useSkyViewStore.setState({ isCameraOn: false });
    } else if (useSettings.getState().nightVision) {
      showToast('info', t('sky.camera.notInNightVision'));
    } else if (useSkyViewStore.getState().sensorStatus === 'unavailable') {
      showToast('info', t('sky.camera.needsSensors'));
    } else if (await camera.requestPermission()) {
      setTimeTravel(null);
      followSensors();
      useSkyViewStore.setState({ isCameraOn: true, openPanel: null });
    } else {
      openPanel('cameraDenied');
    }
  }

  return (
    <IconButton
      icon={isOverCamera ? 'camera' : 'camera-outline'}
      accessibilityLabel={t(isOverCamera ? 'sky.camera.turnOff' : 'sky.camera.turnOn')}
      isActive={isOverCamera}
      onPress={() => void toggleCamera()}
      testID="camera-button"
    />
  );
}
