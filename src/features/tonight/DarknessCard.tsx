import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createLimitingMagnitudeFigure } from '../../astronomy/figures/tonightFigures';
import { FigureValue } from '../../components/FigureValue';
import { RowGroup } from '../../components/Row';
import { spacing } from '../../theme';
import { SkyDarknessPicker } from '../settings';

import type { PlanViewProps } from './planView';

export function DarknessCard({ plan }: PlanViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SkyDarknessPicker />
      <FigureValue
        variant="label"
        figure={createLimitingMagnitudeFigure(plan.limitingMagnitude)}
        formatPhrase={(value) => t('tonight.limitingMagnitude', { value })}
        style={styles.limit}
        testID="tonight-limiting-magnitude"
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  limit: { padding: spacing.lg },
});
