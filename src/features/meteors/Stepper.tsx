import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, sizes, spacing } from '../../theme';

interface StepperProps {
  /** What is stepped, for screen readers. */
  name: string;
  /** The value, between the two buttons. */
  children: ReactNode;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: 1 | -1) => void;
  testID: string;
}

export function Stepper({
  name,
  children,
  canDecrease,
  canIncrease,
  onStep,
  testID,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('meteors.decrease', { name })}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
        style={styles.button}
        testID={`${testID}-decrease`}
      >
        <Icon name="remove" />
      </Touchable>
      <View style={styles.value}>{children}</View>
      <Touchable
        accessibilityLabel={t('meteors.increase', { name })}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
        style={styles.button}
        testID={`${testID}-increase`}
      >
        <Icon name="add" />
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: sizes.touchTarget, alignItems: 'center' },
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.fill,
  },
}));
