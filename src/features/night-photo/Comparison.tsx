import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, sizes, spacing } from '../../theme';

import type { NightPhoto } from './stacking/takeNightPhoto';

const HANDLE_SIZE = 36;

/** One frame on the left of a draggable divider, and the stack on its right. */
export function Comparison({ photo, width }: { photo: NightPhoto; width: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dividerFraction = useSharedValue(0.5);
  const singleFrameStyle = useAnimatedStyle(() => ({
    width: Math.round(dividerFraction.get() * width),
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(dividerFraction.get() * width) }],
  }));
  const drag = Gesture.Pan().onUpdate(({ x }) => dividerFraction.set(clamp(x / width, 0, 1)));

  function renderTag(side: 'before' | 'after'): ReactElement {
    return (
      <Touchable
        accessibilityLabel={t(`nightPhoto.result.${side}`)}
        onPress={() => dividerFraction.set(withTiming(side === 'before' ? 1 : 0))}
        style={styles.tagTarget}
        testID={`night-photo-${side}`}
      >
        <AppText variant="overline" color="accentHighlight" style={styles.tag}>
          {t(`nightPhoto.result.${side}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={drag}>
        <View style={StyleSheet.absoluteFill} collapsable={false}>
          <Photo
            source={photo.stackedUri}
            cachePolicy="none"
            accessibilityLabel={t('nightPhoto.result.stackedLabel')}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View style={[styles.singleFrame, singleFrameStyle]}>
            <Photo
              source={photo.singleFrameUri}
              cachePolicy="none"
              accessibilityLabel={t('nightPhoto.result.singleFrameLabel')}
              style={{ flex: 1, width }}
            />
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View style={styles.handle}>
              <Icon name="swap-horizontal" size={18} color="accentHighlight" />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.tags}>
        {renderTag('before')}
        {renderTag('after')}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  singleFrame: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.glass,
  },
  tags: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
    pointerEvents: 'box-none',
  },
  tagTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  tag: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.glass,
  },
}));
