import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { NightTint } from './NightTint';

interface PhotoProps extends Omit<ImageProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** An image that follows night vision. Without an `accessibilityLabel` it is decorative. */
export function Photo({ style, accessibilityLabel, ...imageProps }: PhotoProps): ReactElement {
  return (
    // Clipping inside the tint would leave an untinted fringe on rounded corners.
    <View style={[styles.clip, style]} aria-hidden={!accessibilityLabel}>
      <NightTint style={StyleSheet.absoluteFill}>
        <Image
          accessible={!!accessibilityLabel}
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      </NightTint>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
