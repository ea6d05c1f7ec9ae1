import { useEffect, useRef } from 'react';

import { useLanguage } from '../../i18n';
import { writePointingAxis } from '../../orientation/viewOrientation';
import type { SkyScene } from '../../rendering/skyScene';
import { subscribeToSkyFrames } from '../../state/skyFrames';

import { describeSky } from './describeSky';

/** Returns a function that describes the sky as it was last drawn, or gives null before a frame. */
export function useSkyDescriber(): () => string | null {
  const language = useLanguage();
  const sceneRef = useRef<Readonly<SkyScene> | null>(null);

  useEffect(
    () =>
      subscribeToSkyFrames((scene) => {
        sceneRef.current = scene;
      }),
    [],
  );

  return () => {
    if (!sceneRef.current) return null;
    const { timeMs, observer, orientation } = sceneRef.current;
    return describeSky(
      { timeMs, observer, direction: writePointingAxis([0, 0, 0], orientation) },
      language,
    );
  };
}
