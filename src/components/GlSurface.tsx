import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '../state/servicesContext';

interface GlSurfaceProps {
  /** In points. */
  width: number;
  height: number;
  /** Builds every GL resource and returns their disposer. Runs again for each new context. */
  setUp: (gl: ExpoWebGLRenderingContext) => () => void;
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
  const setUpContext = useEffectEvent(setUp);

  useEffect(() => {
    if (!gl) return undefined;
    let dispose: (() => void) | undefined;
    // Set-up makes blocking calls, and iOS stalls those while a permission prompt covers the app.
    function setUpIfActive(): void {
      if (gl && appState.isActive()) dispose ??= setUpContext(gl);
    }
    setUpIfActive();
    const unsubscribe = appState.subscribe(setUpIfActive);
    return () => {
      unsubscribe();
      dispose?.();
    };
  }, [gl, appState]);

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
