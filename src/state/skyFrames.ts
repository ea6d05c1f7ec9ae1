import type { SkyRenderer } from '../rendering/skyRenderer';
import type { SkyScene } from '../rendering/skyScene';

/** Runs after each drawn frame, outside React. It must be quick and allocate nothing. */
export type SkyFrameListener = (scene: Readonly<SkyScene>, renderer: SkyRenderer) => void;

let listeners: readonly SkyFrameListener[] = [];

/** Lets overlays follow the sky without a React render. Returns the unsubscriber. */
export function subscribeToSkyFrames(listener: SkyFrameListener): () => void {
  listeners = [...listeners, listener];
  return () => {
    listeners = listeners.filter((other) => other !== listener);
  };
}

export function publishSkyFrame(scene: SkyScene, renderer: SkyRenderer): void {
  for (let index = 0; index < listeners.length; index += 1) listeners[index]?.(scene, renderer);
}
