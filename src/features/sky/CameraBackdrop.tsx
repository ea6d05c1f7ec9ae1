import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { showToast } from '../../components/ToastHost';
import { useServices } from '../../state/servicesContext';
import { subscribeToSkyFrames } from '../../state/skyFrames';

import { useSkyViewStore } from './skyViewStore';

/** The live camera, scaled by the sky's zoom so that the labels stay on their stars. */
export function CameraBackdrop(): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => subscribeToSkyFrames((scene) => scale.set(scene.zoom)), [scale]);

  function handleError(): void {
    useSkyViewStore.setState({ isCameraOn: false });
    showToast('error', t('sky.camera.failed'));
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <camera.Preview onError={handleError} />
    </Animated.View>
  );
}
