import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '../catalog/figure';
import { defineStyles, spacing } from '../theme';

import { AppText } from './AppText';
import { FigureValue } from './FigureValue';

/** A labelled figure, or plain text where there is no number to give. */
export type FigureCell = { label: string; testID?: string } & (
  { figure: Figure; formatPhrase?: (value: string) => string } | { text: string }
);

const EQUAL_COLUMNS = [1, 1, 1];

interface FigureGridProps {
  /** Up to three cells each. An empty row is left out. */
  rows: readonly (readonly FigureCell[])[];
  /** The relative widths of the columns of a full row. */
  columnWeights?: readonly number[];
}

export function FigureGrid({ rows, columnWeights = EQUAL_COLUMNS }: FigureGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {rows
        .filter((cells) => cells.length > 0)
        .map((cells, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex > 0 && styles.dividedRow]}>
            {cells.map((cell, columnIndex) => (
              <View
                key={cell.label}
                style={[
                  styles.cell,
                  { flex: cells.length === columnWeights.length ? columnWeights[columnIndex] : 1 },
                ]}
              >
                <AppText variant="caption" color="textCaption">
                  {cell.label}
                </AppText>
                {'figure' in cell ? (
                  <FigureValue
                    figure={cell.figure}
                    formatPhrase={cell.formatPhrase}
                    testID={cell.testID}
                  />
                ) : (
                  <AppText variant="value" testID={cell.testID}>
                    {cell.text}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', gap: spacing.sm },
  dividedRow: {
    paddingTop: spacing.sm + 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.borderSubtle,
  },
  cell: { alignItems: 'flex-start', gap: 2 },
}));
