import { createFrameLoop, type FrameLoop } from '../../rendering/frameLoop';
import type { JourneyRenderer, JourneyScene } from '../../rendering/journeys/journeyRenderer';

interface JourneySurface<Scene> {
  renderer: JourneyRenderer<Scene>;
  present(): void;
}

/** Draws a journey's scene on demand. React sets inputs on it and is not in a frame's path. */
export interface JourneyLoop<Scene> extends FrameLoop {
  readonly scene: Readonly<Scene>;
  updateScene(inputs: Partial<Scene>): void;
  setSurface(surface: JourneySurface<Scene> | null): void;
}

/** `advanceScene` runs before each frame, and returns whether it needs another. */
export function createJourneyLoop<Scene extends JourneyScene>(
  scene: Scene,
  advanceScene: (elapsedMs: number) => boolean,
): JourneyLoop<Scene> {
  let surface: JourneySurface<Scene> | null = null;
  const loop = createFrameLoop((_, elapsedMs) => {
    if (!surface) return false;
    const isSceneAnimating = advanceScene(elapsedMs);
    const isRendererAnimating = surface.renderer.drawFrame(scene, elapsedMs);
    surface.present();
    return isSceneAnimating || isRendererAnimating;
  });

  return {
    ...loop,
    scene,
    updateScene(inputs) {
      Object.assign(scene, inputs);
      loop.requestFrame();
    },
    setSurface(value) {
      surface = value;
      loop.requestFrame();
    },
  };
}
