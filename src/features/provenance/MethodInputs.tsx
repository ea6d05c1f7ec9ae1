import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '../../catalog/figure';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../i18n';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { spacing } from '../../theme';

import { UnitDrawing } from './UnitDrawing';

/** The values that a figure is made from, each under a small drawing. */
export function MethodInputs({ figure }: { figure: Figure }): ReactElement | null {
  const language = useLanguage();
  const formatQuantity = useQuantityFormatter();
  if (!figure.inputs) return null;

  return (
    <View style={styles.inputs}>
      {figure.inputs.map((input, index) => (
        <View key={index} style={styles.input} accessible>
          <UnitDrawing unit={input.unit} />
          <AppText variant="value" isCentered>
            {formatQuantity(input)}
          </AppText>
          <AppText variant="caption" isCentered>
            {input.caption[language]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingVertical: spacing.xs },
  input: { flexGrow: 1, flexBasis: 92, alignItems: 'center', gap: 2 },
});
