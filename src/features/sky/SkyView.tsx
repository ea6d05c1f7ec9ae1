import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useKeepAwake } from '../../state/useKeepAwake';
import { useTheme } from '../../theme';

import { CameraBackdrop } from './CameraBackdrop';
import { useIsOverCamera } from './CameraButton';
import { SkyCanvas } from './SkyCanvas';
import { SkyChrome } from './SkyChrome';
import { SkyTouchArea } from './SkyTouchArea';
import { usePointingMode } from './usePointingMode';
import { useSkyController } from './useSkyController';

export function SkyView(): ReactElement {
  const { colors } = useTheme();
  const isVisible = useIsScreenVisible();
  const isOverCamera = useIsOverCamera();
  const controller = useSkyController(isVisible, isOverCamera);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  usePointingMode(controller, isVisible, isOverCamera);
  useKeepAwake(isVisible);

  return (
    <View
      style={[styles.sky, { backgroundColor: colors.background }]}
      // A covered screen can report an empty layout, which must not rebuild the GL context.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {isOverCamera && isVisible && <CameraBackdrop />}
      {size && (
        <>
          <SkyCanvas controller={controller} width={size.width} height={size.height} />
          <SkyTouchArea controller={controller} width={size.width} isOverCamera={isOverCamera} />
          <SkyChrome
            controller={controller}
            width={size.width}
            height={size.height}
            isOverCamera={isOverCamera}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sky: { flex: 1, overflow: 'hidden' } });
