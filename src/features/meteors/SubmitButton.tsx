import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../theme';

import { computeMissingSeconds, formatStopwatch } from './sessionTime';

interface SubmitButtonProps {
  watchedMs: number;
  limitingMagnitude: number | null;
  /** Whether the session is open, so that its time can still grow. */
  isCounting: boolean;
  onPress: () => void;
}

/** Disabled, with its reason, until the count is long enough and has a limiting magnitude. */
export function SubmitButton({
  watchedMs,
  limitingMagnitude,
  isCounting,
  onPress,
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const missingSeconds = computeMissingSeconds(watchedMs);

  function findDisabledReason(): string | null {
    if (missingSeconds > 0) {
      const remaining = formatStopwatch(missingSeconds * 1000);
      return isCounting
        ? t('meteors.submit.timeToGo', { remaining })
        : t('meteors.submit.tooShort');
    }
    return limitingMagnitude === null ? t('meteors.submit.noLimitingMagnitude') : null;
  }
  const disabledReason = findDisabledReason();

  return (
    <View style={styles.column}>
      <Button
        variant={isCounting || disabledReason !== null ? 'secondary' : 'primary'}
        icon={disabledReason === null ? 'paper-plane-outline' : 'lock-closed-outline'}
        label={t('meteors.submit.label')}
        isDisabled={disabledReason !== null}
        onPress={onPress}
        style={disabledReason !== null && styles.locked}
        testID="meteor-submit"
      />
      <AppText variant="caption" isCentered testID="meteor-submit-note">
        {disabledReason ?? t('meteors.submit.ready')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs + 2 },
  locked: { borderStyle: 'dashed' },
});
