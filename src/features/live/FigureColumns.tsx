import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '../../catalog/figure';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { spacing } from '../../theme';

interface FigureColumn {
  label: string;
  figure: Figure;
  formatPhrase?: (value: string) => string;
  detail?: string;
}

/** Labelled figures side by side. They wrap when the text is large. */
export function FigureColumns({ columns }: { columns: (FigureColumn | false)[] }): ReactElement {
  return (
    <View style={styles.row}>
      {columns
        .filter((column) => column !== false)
        .map(({ label, detail, ...figureProps }) => (
          <View key={label} style={styles.column}>
            <AppText variant="caption">{label}</AppText>
            <FigureValue {...figureProps} />
            {detail !== undefined && (
              <AppText variant="caption" color="textBody">
                {detail}
              </AppText>
            )}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, alignItems: 'flex-start', gap: 2 },
});
