import type { ComponentType } from 'react';

export interface CameraPreviewProps {
  onError: () => void;
}

export interface Camera {
  /** Prompts on first use; resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The rear camera, unzoomed, filling and cropped to its parent. Unmount it to stop it. */
  Preview: ComponentType<CameraPreviewProps>;
}
