import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera } from '../../src/services/camera';
import { usePreviewState } from '../previewState';

/** A phone camera shows a night sky as little more than the town's glow. */
function Preview(): ReactElement {
  return (
    <LinearGradient
      colors={['#0B0D12', '#1D1C20', '#3A3029']}
      style={StyleSheet.absoluteFill}
      testID="camera-preview"
    />
  );
}

export function createFakeCamera(): Camera {
  return {
    requestPermission: async () => usePreviewState.getState().camera === 'granted',
    Preview,
  };
}
