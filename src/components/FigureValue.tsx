import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Figure } from '../catalog/figure';
import { useLanguage } from '../i18n';
import { useQuantityFormatter } from '../state/useQuantityFormatter';
import { type ColorName, sizes, spacing, type TextVariant } from '../theme';

import { AppText } from './AppText';
import { ProvenanceMark } from './ProvenanceMark';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.provenanceMark) / 2;

interface FigureValueProps {
  figure: Figure;
  /** Sets the formatted value in a phrase: `(value) => t('highestAt', { value })`. */
  formatPhrase?: (value: string) => string;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
  /** Spells the provenance out after the mark, where there is room. */
  showsProvenanceWord?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Draws a scientific number with its provenance mark. A tap opens How We Know. */
export function FigureValue({
  figure,
  formatPhrase,
  variant = 'value',
  showsProvenanceWord,
  style,
  testID,
  ...textProps
}: FigureValueProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const value = useQuantityFormatter()(figure);
  const text = formatPhrase?.(value) ?? value;
  // A text that adds no words to the value needs the caption to be understood when it is read aloud.
  const spokenText = value.includes(text) ? `${value} ${figure.caption[language]}` : text;
  const { provenance } = figure.method;
  const provenanceWord = t(`common.provenance.${provenance}`);

  return (
    <Touchable
      accessibilityLabel={`${spokenText}, ${provenanceWord}`}
      accessibilityHint={t('common.provenance.hint')}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('HowWeKnow', { figure })}
      style={[styles.row, style]}
      testID={testID}
    >
      {text !== '' && (
        <AppText variant={variant} style={styles.text} {...textProps}>
          {text}
        </AppText>
      )}
      <ProvenanceMark provenance={provenance} />
      {showsProvenanceWord && <AppText variant="caption">{provenanceWord}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
