import type { ExpoWebGLRenderingContext } from 'expo-gl';
import type { ReactElement } from 'react';

import { GlSurface, presentFrame } from '../../components/GlSurface';
import type { GlSetup } from '../../rendering/gl/glSetup';
import { createSkyRenderer } from '../../rendering/skyRenderer';
import { useServices } from '../../state/servicesContext';

import type { SkyController } from './skyController';

interface SkyCanvasProps {
  controller: SkyController;
  width: number;
  height: number;
}

export function SkyCanvas({ controller, width, height }: SkyCanvasProps): ReactElement {
  const { assetLoader } = useServices();

  function* setUpRenderer(gl: ExpoWebGLRenderingContext): GlSetup<() => void> {
    const renderer = yield* createSkyRenderer({
      gl,
      width,
      height,
      loadTextureSource: assetLoader.loadTextureSource,
      onNeedsRedraw: controller.requestFrame,
    });
    controller.setSurface({ renderer, present: () => presentFrame(gl) });
    return () => {
      controller.setSurface(null);
      renderer.dispose();
    };
  }

  return <GlSurface width={width} height={height} setUp={setUpRenderer} />;
}
