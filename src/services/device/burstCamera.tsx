import { range, withTimeout } from 'es-toolkit';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { BurstCamera, CameraFrame, ViewfinderProps } from '../burstCamera';
import { toSnapshotLength } from '../offscreenGl';

const LONG_SIDE_PX = 1920;
const BAND_ROW_COUNT = 480;
const BAND_JPEG_QUALITY = 0.98;

/** Android never settles a capture if the camera has been unbound. */
const CAPTURE_TIMEOUT_MS = 15_000;

/** Releases each native image at once, because a full-size one takes about 50 MB. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  task: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return task(image).finally(() => image.release());
}

function resizeToFrame(image: ImageRef): ImageManipulatorContext {
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(image.width, image.height));
  return ImageManipulator.manipulate(image).resize({
    width: toSnapshotLength(Math.round(image.width * scale)),
    height: toSnapshotLength(Math.round(image.height * scale)),
  });
}

async function saveBands(image: ImageRef): Promise<CameraFrame> {
  const { width, height } = image;
  const uris: string[] = [];
  const frame: CameraFrame = {
    width,
    height,
    bands: [],
    release: () => uris.forEach((uri) => new File(uri).delete()),
  };
  try {
    for (const topRow of range(0, height, BAND_ROW_COUNT)) {
      const area = {
        originX: 0,
        originY: topRow,
        width,
        height: Math.min(BAND_ROW_COUNT, height - topRow),
      };
      const { uri } = await withRenderedImage(
        ImageManipulator.manipulate(image).crop(area),
        (band) => band.saveAsync({ compress: BAND_JPEG_QUALITY }),
      );
      uris.push(uri);
      // expo-gl decodes `{ localUri }`, which the DOM typings do not know.
      frame.bands.push({ source: { localUri: uri } as unknown as TexImageSource, topRow });
    }
    return frame;
  } catch (error) {
    frame.release();
    throw error;
  }
}

async function captureFrame(camera: CameraView): Promise<CameraFrame> {
  const picture = await withTimeout(
    () => camera.takePictureAsync({ pictureRef: true, shutterSound: false }),
    CAPTURE_TIMEOUT_MS,
  );
  try {
    // The first rendering applies the picture's orientation, which decides its width and height.
    return await withRenderedImage(ImageManipulator.manipulate(picture), (upright) =>
      withRenderedImage(resizeToFrame(upright), saveBands),
    );
  } finally {
    picture.release();
  }
}

function Viewfinder({ onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  function handleReady(): void {
    const camera = cameraRef.current;
    if (camera) onReady(() => captureFrame(camera));
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash="off"
      // Android's shutter animation flashes the whole window white.
      animateShutter={false}
      onCameraReady={handleReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceBurstCamera(): BurstCamera {
  return { Viewfinder };
}
