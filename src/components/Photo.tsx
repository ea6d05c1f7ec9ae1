import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { NightTint } from './NightTint';

interface PhotoProps extends Omit<ImageProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** An image that follows night vision. Without an `accessibilityLabel` it is decorative. */
export function Photo({ style, accessibilityLabel, ...imageProps }: PhotoProps): ReactElement {
  return (
    <NightTint style={style} aria-hidden={!accessibilityLabel}>
      <Image
        accessible={!!accessibilityLabel}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </NightTint>
  );
}
