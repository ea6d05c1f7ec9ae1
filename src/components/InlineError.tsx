import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ message }: { message: string }): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row} role="alert" aria-live="polite">
      <Icon name="alert-circle-outline" size={18} color="error" />
      <AppText variant="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
