import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { formatNumber } from '../../text/formatNumber';
import { sizes, spacing } from '../../theme';

import { Stepper } from './Stepper';
import {
  MAX_LIMITING_MAGNITUDE,
  MIN_LIMITING_MAGNITUDE,
  stepLimitingMagnitude,
} from './limitingMagnitude';

interface LimitingMagnitudeStepperProps {
  value: number | null;
  onChange: (value: number) => void;
  onOpenGuide: () => void;
}

export function LimitingMagnitudeStepper({
  value,
  onChange,
  onOpenGuide,
}: LimitingMagnitudeStepperProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('meteors.limitingMagnitude.title');
  const valueText = value === null ? null : formatNumber(value, language, 1);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('meteors.limitingMagnitude.openGuide')}
        onPress={onOpenGuide}
        style={styles.titles}
        testID="limiting-magnitude-guide"
      >
        <View style={styles.title}>
          <AppText variant="rowTitle" style={styles.titleText}>
            {title}
          </AppText>
          <Icon name="help-circle-outline" size={16} color="accent" />
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {t('meteors.limitingMagnitude.caption')}
        </AppText>
      </Touchable>
      <Stepper
        name={title}
        canDecrease={value !== MIN_LIMITING_MAGNITUDE}
        canIncrease={value !== MAX_LIMITING_MAGNITUDE}
        onStep={(direction) => onChange(stepLimitingMagnitude(value, direction))}
        testID="limiting-magnitude"
      >
        <Touchable
          accessibilityLabel={`${title}, ${valueText ?? t('meteors.limitingMagnitude.notSet')}`}
          onPress={onOpenGuide}
          style={styles.value}
          testID="limiting-magnitude-value"
        >
          <AppText variant="valueLarge">{valueText ?? '?'}</AppText>
        </Touchable>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
  value: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
