import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useServices } from '../../state/servicesContext';
import { spacing } from '../../theme';

import { requestReminderPermission, useReminderPermission } from './useMomentReminders';

export function ReminderNote(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, system } = useServices();
  const { permission } = useReminderPermission();
  if (permission === null) return null;
  const isGranted = permission === 'granted';

  return (
    <View style={styles.row} testID={`reminder-${permission}`}>
      <Icon
        name={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
        size={16}
        color="textSecondary"
      />
      <AppText variant="caption" style={styles.text}>
        {t(isGranted ? 'moments.reminder.set' : 'moments.reminder.off')}
      </AppText>
      {permission === 'undetermined' && (
        <Button
          label={t('moments.reminder.enable')}
          variant="text"
          onPress={() => void requestReminderPermission(notifications)}
        />
      )}
      {permission === 'denied' && (
        <Button
          label={t('common.openSettings')}
          variant="text"
          onPress={() => void system.openSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
  },
  text: { flexShrink: 1 },
});
