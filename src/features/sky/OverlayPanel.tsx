import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { useBottomInset } from '../../components/useBottomInset';
import { defineStyles, durations, radii, spacing } from '../../theme';

import { closePanel } from './skyViewStore';

/** A panel that drops from the top row over a dimmed sky. */
export function OverlayPanel({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const paddingBottom = useBottomInset() + spacing.md;

  return (
    <Animated.View
      entering={FadeIn.duration(durations.fadeMs)}
      accessibilityViewIsModal
      style={[styles.overlay, { paddingTop, paddingBottom }]}
    >
      <Pressable onPress={closePanel} accessible={false} tabIndex={-1} style={styles.scrim} />
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          accessibilityLabel={t('common.close')}
          onPress={closePanel}
          testID="sky-menu-close"
        />
      </View>
      <ScrollView style={styles.panel} indicatorStyle="black">
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, gap: spacing.xs, paddingHorizontal: spacing.screen - 3 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  closeButton: {
    alignSelf: 'flex-end',
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  panel: { flexGrow: 0, borderRadius: radii.card, backgroundColor: colors.background },
}));
