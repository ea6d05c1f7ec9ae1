import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme';

/** Says what a form uploads and who can see it. */
export function PrivacyNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="eye-outline" size={16} color="textSecondary" />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
