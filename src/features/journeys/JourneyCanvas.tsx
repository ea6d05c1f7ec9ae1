import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type LayoutRectangle,
  PixelRatio,
  StyleSheet,
  View,
} from 'react-native';

import { GlSurface, presentFrame } from '../../components/GlSurface';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import type { GlSetup } from '../../rendering/gl/glSetup';
import type { JourneyRenderer, JourneyScene } from '../../rendering/journeys/journeyRenderer';
import type { SkyRendererOptions } from '../../rendering/skyRenderer';
import { useServices } from '../../state/servicesContext';
import { useTheme } from '../../theme';

import type { JourneyLoop } from './journeyLoop';

interface JourneyCanvasProps<Scene> {
  loop: JourneyLoop<Scene>;
  createRenderer: (options: SkyRendererOptions) => GlSetup<JourneyRenderer<Scene>>;
  /** On a denser screen the surface is smaller than the view, and scaled up to it. */
  maxPixelsPerPoint?: number;
}

/** Fills its parent with a journey's picture, and runs `loop` while the screen is in front. */
export function JourneyCanvas<Scene extends JourneyScene>({
  loop,
  createRenderer,
  maxPixelsPerPoint = Infinity,
}: JourneyCanvasProps<Scene>): ReactElement {
  const { t } = useTranslation();
  const { assetLoader } = useServices();
  const { colors, isNightVision } = useTheme();
  const isVisible = useIsScreenVisible();
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const scale = Math.max(1, PixelRatio.get() / maxPixelsPerPoint);

  useEffect(() => loop.updateScene({ isNightVision } as Partial<Scene>), [loop, isNightVision]);

  useEffect(() => {
    loop.setIsRunning(isVisible);
    return () => loop.setIsRunning(false);
  }, [loop, isVisible]);

  function* setUpRenderer(
    gl: ExpoWebGLRenderingContext,
    { width, height }: LayoutRectangle,
  ): GlSetup<() => void> {
    const { loadTextureSource } = assetLoader;
    const renderer = yield* createRenderer({
      gl,
      width,
      height,
      loadTextureSource,
      onNeedsRedraw: loop.requestFrame,
    });
    let wasLoaded = false;
    loop.setSurface({
      renderer,
      present() {
        presentFrame(gl);
        if (!wasLoaded && renderer.isLoaded()) setIsLoaded(true);
        wasLoaded = renderer.isLoaded();
      },
    });
    return () => {
      loop.setSurface(null);
      renderer.dispose();
    };
  }

  return (
    <View
      style={styles.canvas}
      // A covered screen can report an empty layout, which must not rebuild the GL context.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      testID="journey-canvas"
    >
      {size && (
        <View
          style={{ width: size.width / scale, height: size.height / scale, transform: [{ scale }] }}
        >
          <GlSurface
            width={size.width}
            height={size.height}
            setUp={(gl) => setUpRenderer(gl, size)}
          />
        </View>
      )}
      {!isLoaded && (
        <ActivityIndicator
          color={colors.accent}
          aria-label={t('common.loading')}
          style={styles.spinner}
          testID="journey-loading"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute', top: '24%' },
});
