import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  createMoonCrossingFigure,
  createTwilightFigure,
} from '../../astronomy/figures/tonightFigures';
import { Card } from '../../components/Card';
import { type FigureCell, FigureGrid } from '../../components/FigureGrid';
import { Section } from '../../components/Section';
import { spacing } from '../../theme';

import { MoonSummary } from './MoonSummary';
import type { PlanViewProps } from './planView';

export function NightTimesCard({ plan, site }: PlanViewProps): ReactElement {
  const { t } = useTranslation();

  const createTwilightCell = (event: 'dusk' | 'fullDarkness' | 'dawn'): FigureCell => {
    const label = t(`tonight.times.${event}`);
    const timeMs = plan[`${event}Ms`];
    return timeMs === null
      ? { label, text: t('tonight.times.none') }
      : { label, figure: createTwilightFigure(event, timeMs, site.timeZone) };
  };
  const twilightCells: FigureCell[] =
    plan.duskMs === null && plan.dawnMs === null
      ? [{ label: t('tonight.times.polarNight'), text: t('tonight.times.darkAllDay') }]
      : [
          createTwilightCell('dusk'),
          createTwilightCell('fullDarkness'),
          createTwilightCell('dawn'),
        ];

  const moonCrossingCells = (['moonrise', 'moonset'] as const).flatMap((crossing): FigureCell[] => {
    const timeMs = plan[`${crossing}Ms`];
    return timeMs === null
      ? []
      : [
          {
            label: t(`tonight.times.${crossing}`),
            figure: createMoonCrossingFigure(crossing, timeMs, site.timeZone),
          },
        ];
  });
  const moonCells: FigureCell[] =
    moonCrossingCells.length > 0
      ? moonCrossingCells
      : [
          {
            label: t('tonight.times.moon'),
            text: t(plan.isMoonUp ? 'tonight.times.upAllNight' : 'tonight.times.downAllNight'),
          },
        ];

  return (
    <Section title={t('tonight.times.title')}>
      <Card style={styles.card} testID="tonight-times">
        <MoonSummary timeMs={plan.night.startMs} observer={site} />
        <FigureGrid rows={[twilightCells, moonCells]} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
