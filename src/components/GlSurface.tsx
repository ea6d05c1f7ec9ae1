import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { GlSetup } from '../rendering/gl/glSetup';
import { runGlSetup } from '../services/runGlSetup';
import { useServices } from '../state/servicesContext';

interface GlSurfaceProps {
  /** In points. */
  width: number;
  height: number;
  /** Builds every GL resource and returns their disposer. Runs again for each new context. */
  setUp: (gl: ExpoWebGLRenderingContext) => GlSetup<() => void>;
}

/**
 * expo-gl queues frames without limit and draws them all before it shows one, so a GPU slower than
 * the display falls ever further behind. `flushEXP` waits for the previous frame. On iOS it could
 * block for as long as the app is inactive.
 */
export function presentFrame(gl: ExpoWebGLRenderingContext): void {
  if (Platform.OS === 'android') gl.flushEXP();
  gl.endFrameEXP();
}

/** A GL view that follows expo-gl's rules on context lifetime. */
export function GlSurface(props: GlSurfaceProps): ReactElement {
  // The drawing buffer's size is fixed when the context is created.
  return <SizedGlSurface key={`${props.width}×${props.height}`} {...props} />;
}

function SizedGlSurface({ setUp }: GlSurfaceProps): ReactElement {
  const { appState } = useServices();
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const setUpContext = useEffectEvent(setUp);

  useEffect(() => {
    if (!gl) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;
    // The resources of an unfinished set-up are freed with the context.
    runGlSetup(setUpContext(gl), appState, signal).then(
      (dispose) => (signal.aborted ? dispose() : signal.addEventListener('abort', dispose)),
      (error: unknown) => {
        if (!signal.aborted) setFailure({ error });
      },
    );
    return () => abortController.abort();
  }, [gl, appState]);

  // An error boundary catches only what a render throws.
  if (failure) throw failure.error;

  return (
    <GLView
      // View flattening would re-parent the native view, which destroys its context on iOS.
      collapsable={false}
      msaaSamples={0}
      onContextCreate={setGl}
      style={StyleSheet.absoluteFill}
    />
  );
}
