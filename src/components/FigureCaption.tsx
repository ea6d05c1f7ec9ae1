import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '../catalog/figure';
import { useQuantityFormatter } from '../state/useQuantityFormatter';
import { spacing, type TextVariant } from '../theme';

import { AppText } from './AppText';
import { FigureValue } from './FigureValue';

interface FigureCaptionProps {
  figure: Figure;
  formatPhrase?: (value: string) => string;
  variant?: TextVariant;
}

/** A figure on top of a button. Only its mark opens How We Know; its text lets taps through. */
export function FigureCaption({
  figure,
  formatPhrase,
  variant = 'caption',
}: FigureCaptionProps): ReactElement {
  const value = useQuantityFormatter()(figure);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant={variant}>{formatPhrase?.(value) ?? value}</AppText>
      </View>
      <FigureValue figure={figure} formatPhrase={() => ''} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  text: { flexShrink: 1, pointerEvents: 'none' },
});
