import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type ComposedGesture,
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import type { BundledSound } from '../../services/audio';
import { useKeepAwake } from '../../state/useKeepAwake';
import { applyOpacity, defineStyles, sizes, spacing, useTheme } from '../../theme';

import { useSoundscape } from './useSoundscape';

interface JourneyFrameProps {
  title: string;
  /** Explains what is in view, under the title. */
  caption?: string;
  canvas: ReactElement;
  /** Says what the picture shows, to a screen reader. */
  pictureLabel: string;
  gesture: ComposedGesture | GestureType;
  sound: BundledSound;
  /** The controls at the foot of the screen. */
  children: ReactNode;
  testID: string;
}

/** A full-screen picture that takes gestures, under a title, a sound button and controls. */
export function JourneyFrame(props: JourneyFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background } = useTheme().colors;
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const soundscape = useSoundscape(props.sound);
  useKeepAwake(useIsScreenVisible());

  return (
    <View style={styles.screen} testID={props.testID}>
      {props.canvas}
      <GestureDetector gesture={props.gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View
            accessible
            role="img"
            aria-label={props.pictureLabel}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>

      <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
        <LinearGradient
          colors={[
            applyOpacity(background, 0.85),
            applyOpacity(background, 0.6),
            applyOpacity(background, 0),
          ]}
          locations={[0, 0.58, 1]}
          style={styles.shade}
        />
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common.back')}
          onPress={() => navigation.goBack()}
          testID="screen-back"
        />
        <View style={styles.titles}>
          <AppText variant="overline" isCentered>
            {t('journeys.overline')}
          </AppText>
          <AppText variant="heading" role="heading" isCentered maxFontSizeMultiplier={1}>
            {props.title}
          </AppText>
          {props.caption !== undefined && (
            <AppText
              variant="label"
              color="textPrimary"
              isCentered
              aria-live="polite"
              style={styles.caption}
            >
              {props.caption}
            </AppText>
          )}
          {soundscape.isOn && (
            <AppText variant="caption" color="textBody" isCentered testID="journey-sound-note">
              {t('journeys.sound.note')}
            </AppText>
          )}
        </View>
        <IconButton
          icon={soundscape.isOn ? 'volume-medium-outline' : 'volume-mute-outline'}
          accessibilityLabel={t(
            soundscape.isOn ? 'journeys.sound.turnOff' : 'journeys.sound.turnOn',
          )}
          isActive={soundscape.isOn}
          onPress={soundscape.toggle}
          testID="journey-sound"
        />
      </View>

      <View style={[styles.controls, { paddingBottom: Math.max(bottom, spacing.md) }]}>
        {props.children}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.shadow,
  },
  header: { flexDirection: 'row', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  shade: { ...StyleSheet.absoluteFill, bottom: -2 * spacing.xxxl, pointerEvents: 'none' },
  titles: { flex: 1, gap: 2, pointerEvents: 'none' },
  // It lies below the two buttons, so it can take their width too.
  caption: { marginHorizontal: -sizes.touchTarget },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
}));
