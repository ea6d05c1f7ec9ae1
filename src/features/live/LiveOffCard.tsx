import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { updateSettings } from '../../state/settingsStore';
import { spacing } from '../../theme';

import { LiveOffDrawing } from './LiveOffDrawing';

const SUBJECT_ICONS = {
  sky: 'airplane-outline',
  planes: 'airplane-outline',
  station: 'sparkles-outline',
  deepSpace: 'radio-outline',
  sun: 'sunny-outline',
  weather: 'cloud-outline',
  alerts: 'notifications-outline',
} satisfies Record<string, IconName>;

export type LiveSubject = keyof typeof SUBJECT_ICONS;

interface LiveOffCardProps {
  subject: LiveSubject;
  /** Leaves the drawing out, where height is short. */
  isCompact?: boolean;
}

/** Says that live is required, offers the switch, and explains what then leaves the phone. */
export function LiveOffCard({ subject, isCompact }: LiveOffCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isLead style={styles.card} testID="live-off-card">
      {!isCompact && <LiveOffDrawing icon={SUBJECT_ICONS[subject]} />}
      <AppText variant="overline" isCentered>
        {t('live.off.overline')}
      </AppText>
      <AppText color="textPrimary" isCentered>
        {t(`live.off.${subject}`)}
      </AppText>
      <Button
        label={t('live.off.turnOn')}
        onPress={() => updateSettings({ liveOn: true })}
        style={styles.button}
        testID="live-turn-on"
      />
      <AppText variant="caption" isCentered>
        {t('live.privacy')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  button: { alignSelf: 'stretch', marginVertical: spacing.xs },
});
