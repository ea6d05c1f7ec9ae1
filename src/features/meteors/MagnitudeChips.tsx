import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// On Android, a sheet's pan gesture would take the drag from React Native's own scroll view.
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useLanguage } from '../../i18n';
import { formatNumber } from '../../text/formatNumber';
import { sizes, spacing } from '../../theme';

import { METEOR_MAGNITUDES } from './imoReport';

const CHIP_STRIDE = sizes.touchTarget + spacing.xs;

interface MagnitudeChipsProps {
  magnitude: number | null;
  isDisabled?: boolean;
  onChange: (magnitude: number | null) => void;
}

/** A meteor's optional magnitude. Pressing the chosen chip clears it. */
export function MagnitudeChips({
  magnitude,
  isDisabled,
  onChange,
}: MagnitudeChipsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const scrollView = useRef<ScrollView>(null);

  // Most meteors are of magnitude 0 to 5. Half a chip shows that brighter ones come before.
  function scrollToCommonMagnitudes(): void {
    const firstIndex = METEOR_MAGNITUDES.indexOf(Math.min(magnitude ?? 0, 0));
    scrollView.current?.scrollTo({ x: (firstIndex - 0.4) * CHIP_STRIDE, animated: false });
  }

  return (
    <View
      style={styles.row}
      role="radiogroup"
      aria-disabled={isDisabled}
      aria-label={t('meteors.magnitude.label')}
    >
      <View>
        <AppText
          variant="label"
          color={isDisabled ? 'textCaption' : 'textPrimary'}
          maxFontSizeMultiplier={1.2}
        >
          {t('meteors.magnitude.title')}
        </AppText>
        <AppText variant="micro" maxFontSizeMultiplier={1.2}>
          {t('meteors.magnitude.optional')}
        </AppText>
      </View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToCommonMagnitudes}
        contentContainerStyle={styles.chips}
      >
        {METEOR_MAGNITUDES.map((value) => (
          <Chip
            key={value}
            label={formatNumber(value, language)}
            isSelected={value === magnitude}
            onPress={() => onChange(value === magnitude ? null : value)}
            style={[styles.chip, isDisabled && styles.disabledChip]}
            testID={`meteor-magnitude-${value}`}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chips: { gap: spacing.xs },
  chip: { width: sizes.touchTarget, paddingHorizontal: 0 },
  disabledChip: { backgroundColor: 'transparent', pointerEvents: 'none' },
});
