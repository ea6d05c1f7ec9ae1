import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMomentPhase, splitCountdown } from '../../astronomy/momentCountdown';
import { AppText } from '../../components/AppText';
import { useCurrentTime } from '../../state/useCurrentTime';
import { spacing } from '../../theme';

const SECOND_MS = 1000;

/** Separate from the screen, so that only this renders every second. */
export function Countdown({
  startsAtMs,
  name,
}: {
  startsAtMs: number;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(SECOND_MS);
  const phase = getMomentPhase(startsAtMs, nowMs);

  return (
    <View style={styles.countdown} testID={`moment-${phase}`}>
      {phase !== 'done' && (
        <AppText variant="prose" isCentered aria-live="polite">
          {phase === 'live' ? t('moments.liveLead') : t('moments.scheduled', { name })}
        </AppText>
      )}
      {phase === 'scheduled' ? (
        <View style={styles.counter} role="timer" accessible testID="moment-countdown">
          {splitCountdown(startsAtMs - nowMs).map(({ unit, amount }) => (
            <Fragment key={unit}>
              <AppText variant="counter">{amount}</AppText>
              <AppText variant="cardTitle" color="textSecondary">
                {t(`moments.units.${unit}`)}
              </AppText>
            </Fragment>
          ))}
        </View>
      ) : (
        <AppText variant="heading" isCentered>
          {t(`moments.${phase}`, { name })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: 76, alignItems: 'center', justifyContent: 'center' },
  counter: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs + 1 },
});
