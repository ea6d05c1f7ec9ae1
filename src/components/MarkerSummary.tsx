import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface MarkerSummaryProps {
  overline: string;
  title: string;
  picture?: ReactNode;
  children?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** The content of the card that a map marker opens. The top right corner stays free for its close button. */
export function MarkerSummary({
  overline,
  title,
  picture,
  children,
  action,
}: MarkerSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        {picture}
        <View style={styles.titles}>
          <AppText variant="overline">{overline}</AppText>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
        </View>
      </View>
      {children}
      {action && (
        <Button variant="secondary" style={styles.action} testID="marker-action" {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xxl,
  },
  titles: { flex: 1 },
  action: { marginTop: spacing.xs },
});
