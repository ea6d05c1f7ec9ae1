import type { ComponentType } from 'react';

/** An upright photograph without metadata. Its width and height are multiples of 6. */
export interface CameraFrame {
  width: number;
  height: number;
  /** Full-width parts for `texSubImage2D`. expo-gl decodes synchronously, so each one is small. */
  bands: { source: TexImageSource; topRow: number }[];
  /** Deletes the frame's temporary files. */
  release(): void;
}

/** Calls must not overlap. */
export type CaptureFrame = () => Promise<CameraFrame>;

export interface ViewfinderProps {
  /** `captureFrame` works until the viewfinder is unmounted. */
  onReady: (captureFrame: CaptureFrame) => void;
  onError: () => void;
}

/** Needs the permission of the `camera` service. */
export interface BurstCamera {
  /** The rear camera, filling its parent. iOS crops each frame to the parent's aspect ratio. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
