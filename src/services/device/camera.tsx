import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../camera';

// The `zoom` prop maps to a different magnification on each phone, so callers scale the view.
function Preview({ onError }: CameraPreviewProps): ReactElement {
  return (
    <CameraView facing="back" zoom={0} onMountError={onError} style={StyleSheet.absoluteFill} />
  );
}

export function createDeviceCamera(): Camera {
  return {
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Preview,
  };
}
