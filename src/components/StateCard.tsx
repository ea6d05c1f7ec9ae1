import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { applyOpacity, spacing, useTheme } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface StateCardProps {
  overline: string;
  message: string;
  /** An icon, set in a small dotted sky, or a drawing of the feature's own. */
  drawing: IconName | ReactElement;
  action?: { label: string; onPress: () => void; icon?: IconName; testID?: string };
  isError?: boolean;
  testID?: string;
}

/** An empty, offline, denied or error state: a drawing, one sentence and one action. */
export function StateCard({
  overline,
  message,
  drawing,
  action,
  isError,
  testID,
}: StateCardProps): ReactElement {
  const { colors } = useTheme();
  const color = isError ? 'error' : 'accent';
  return (
    <Card
      style={[styles.card, isError && { borderColor: applyOpacity(colors.error, 0.35) }]}
      testID={testID}
    >
      {typeof drawing === 'string' ? (
        <DottedSky>
          <Icon name={drawing} size={32} color={color} />
        </DottedSky>
      ) : (
        drawing
      )}
      <AppText variant="overline" color={color} isCentered>
        {overline}
      </AppText>
      <AppText color="textPrimary" isCentered role={isError ? 'alert' : undefined}>
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Card>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <DottedSky>
        <ActivityIndicator color={colors.accent} aria-label={message ?? t('common.loading')} />
      </DottedSky>
      {message !== undefined && <AppText isCentered>{message}</AppText>}
    </View>
  );
}

/** The state of a screen whose stored records could not be read. */
export function LoadFailedState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateCard
      isError
      drawing="cloudy-night-outline"
      overline={t('common.loadFailed.overline')}
      message={t('common.loadFailed.message')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

function DottedSky({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.sky}>
      <Svg viewBox="0 0 96 96" style={StyleSheet.absoluteFill} aria-hidden>
        <Circle
          cx={48}
          cy={48}
          r={46}
          fill={colors.surfaceRaised}
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeDasharray="1 5"
          strokeLinecap="round"
        />
        <Circle cx={24} cy={30} r={1.2} fill={colors.textBody} />
        <Circle cx={66} cy={18} r={0.8} fill={colors.textBody} />
        <Circle cx={78} cy={58} r={1.1} fill={colors.textBody} />
        <Circle cx={36} cy={78} r={0.8} fill={colors.textBody} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
  loading: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxxl },
  sky: {
    width: 96,
    height: 96,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
