import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles, spacing } from '../theme';

/** Equal, centred columns with hairlines between them. */
export function DividedColumns({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.column, index > 0 && styles.divided]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.borderSubtle },
}));
