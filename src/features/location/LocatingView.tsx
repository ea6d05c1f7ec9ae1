import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenBackground } from '../../components/ScreenBackground';
import { LoadingState } from '../../components/StateCard';
import { durations, spacing } from '../../theme';

/** A cached position arrives within this time, and the text would only flash. */
const REVEAL_DELAY_MS = 400;

export function LocatingView({ onChooseTown }: { onChooseTown: () => void }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.fill} testID="locating-view">
      <ScreenBackground />
      <Animated.View
        entering={FadeIn.delay(REVEAL_DELAY_MS).duration(durations.fadeMs)}
        style={[styles.content, { paddingTop: top, paddingBottom: Math.max(bottom, spacing.lg) }]}
      >
        <View style={styles.message}>
          <LoadingState />
          <AppText variant="title" role="heading" isCentered>
            {t('location.locating.title')}
          </AppText>
          <AppText isCentered>{t('location.locating.message')}</AppText>
        </View>
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('location.locating.chooseTown')}
          onPress={onChooseTown}
          testID="choose-town-instead"
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, paddingHorizontal: spacing.screen },
  message: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
});
