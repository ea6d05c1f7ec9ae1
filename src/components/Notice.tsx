import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { GlassPanel } from './GlassPanel';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  drawing: IconName | ReactElement;
  message: string;
  action?: { label: string; onPress: () => void; testID?: string };
  testID?: string;
}

/** One line on glass, over the sky or the map. */
export function Notice({ drawing, message, action, testID }: NoticeProps): ReactElement {
  return (
    <GlassPanel style={styles.notice} aria-live="polite" testID={testID}>
      {typeof drawing === 'string' ? (
        <Icon name={drawing} size={18} color="accent" />
      ) : (
        <View>{drawing}</View>
      )}
      <AppText variant="label" color="textPrimary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.roundButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
