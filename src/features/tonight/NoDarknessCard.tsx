import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createNextDuskFigure } from '../../astronomy/figures/tonightFigures';
import type { Site } from '../../astronomy/observer';
import type { NoDarknessPlan } from '../../astronomy/tonight/tonightPlan';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { StateCard } from '../../components/StateCard';
import { setTimeTravel } from '../../state/skyStore';
import { spacing } from '../../theme';

import { MoonSummary } from './MoonSummary';

interface NoDarknessCardProps {
  plan: NoDarknessPlan;
  nowMs: number;
  site: Site;
}

export function NoDarknessCard({
  plan: { nextDuskMs },
  nowMs,
  site,
}: NoDarknessCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StateCard
        drawing="sunny-outline"
        overline={t('tonight.noDarkness.title')}
        message={t('tonight.noDarkness.message', { town: site.townName })}
        action={
          nextDuskMs === null
            ? undefined
            : {
                label: t('tonight.noDarkness.preview'),
                icon: 'time-outline',
                onPress: () => setTimeTravel({ timeMs: nextDuskMs }),
              }
        }
        testID="tonight-no-darkness"
      />
      <Card style={styles.card}>
        <MoonSummary timeMs={nowMs} observer={site} />
        {nextDuskMs !== null && (
          <FigureGrid
            rows={[
              [
                {
                  label: t('tonight.noDarkness.returns'),
                  figure: createNextDuskFigure(nextDuskMs, site.timeZone),
                },
              ],
            ]}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
