import { delay, range } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { getStarTable } from '../../src/catalog/stars';
import type { BurstCamera, CameraFrame, ViewfinderProps } from '../../src/services/burstCamera';
import { usePreviewState } from '../previewState';
import { drawExposure, type FieldStar } from '../sampleData/starFieldFrames';

// A sixteenth of a phone's pixels, which keeps a software GPU quick.
const WIDTH = 360;
const HEIGHT = 480;
const PIXELS_PER_DEGREE = 11;
const FRAME_INTERVAL_MS = 100;
const CLOUDING_FRAME_INDEX = 5;
const SHAKEN_FRAME_INDEX = 12;
const PLANE_FRAME_INDEX = 25;

function listOrionStars(): FieldStar[] {
  const { count, rightAscensionDeg, declinationDeg, magnitude } = getStarTable();
  return range(count)
    .map((index) => ({
      x: WIDTH / 2 - (rightAscensionDeg[index]! - 87) * PIXELS_PER_DEGREE,
      y: HEIGHT / 2 - declinationDeg[index]! * PIXELS_PER_DEGREE,
      peak: 300 * 10 ** (-0.32 * (magnitude[index]! - 2)),
    }))
    .filter(({ x, y }) => x > 0 && x < WIDTH && y > 0 && y < HEIGHT);
}

function drawFrame(stars: FieldStar[], frameIndex: number): ImageData {
  const { burst } = usePreviewState.getState();
  const isCloudy =
    burst === 'cloudy' || (burst === 'clouding' && frameIndex >= CLOUDING_FRAME_INDEX);
  return drawExposure({
    width: WIDTH,
    height: HEIGHT,
    stars: isCloudy ? [] : stars,
    skyColors: [
      [11, 16, 32],
      [44, 38, 46],
    ],
    noiseSigma: 11,
    seed: frameIndex,
    rotationDeg: frameIndex * 0.005,
    driftPx: [frameIndex * 0.1, frameIndex * 0.03],
    smearPx: frameIndex === SHAKEN_FRAME_INDEX ? 12 : undefined,
    trailRow: frameIndex === PLANE_FRAME_INDEX ? 140 : undefined,
  });
}

function toDataUrl(image: ImageData): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  canvas.getContext('2d')!.putImageData(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

function Viewfinder({ onReady }: ViewfinderProps): ReactElement {
  const [stars] = useState(listOrionStars);
  const [uri] = useState(() => toDataUrl(drawFrame(stars, 0)));

  const reportReady = useEffectEvent(() => {
    let frameIndex = 0;
    onReady(async (): Promise<CameraFrame> => {
      await delay(FRAME_INTERVAL_MS);
      if (usePreviewState.getState().burst === 'failing') throw new Error('The capture failed.');
      const source = drawFrame(stars, frameIndex++);
      return {
        width: WIDTH,
        height: HEIGHT,
        bands: [{ source, topRow: 0 }],
        release: () => undefined,
      };
    });
  });
  useEffect(() => reportReady(), []);

  return <Image source={{ uri }} style={StyleSheet.absoluteFill} aria-hidden />;
}

/** Photographs a noisy Orion that slowly turns, with one shaken frame and one plane. */
export function createFakeBurstCamera(): BurstCamera {
  return { Viewfinder };
}
