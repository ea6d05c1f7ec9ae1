import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  createChanceFigure,
  createMoonCrossingFigure,
} from '../../astronomy/figures/tonightFigures';
import { METEOR_SHOWERS } from '../../catalog/showers';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { useSkyDarkness } from '../../state/useSkyDarkness';
import { spacing } from '../../theme';

import { MeteorBars } from './MeteorBars';
import type { PlanViewProps } from './planView';
import { useWordingContext } from './useWordingContext';

/** The Moon is mentioned only if it changes the chance by this much. */
const NOTABLE_CHANCE_DIFFERENCE = 0.03;

export function MeteorCard(props: PlanViewProps): ReactElement {
  const { plan, nowMs, site } = props;
  const { t, language } = useWordingContext(props);
  const skyDarkness = useSkyDarkness(site);
  const [firstHour] = plan.meteorHours;
  const showerNames = METEOR_SHOWERS.filter(({ id }) =>
    plan.meteorHours.some((hour) => hour.showerIds.includes(id)),
  ).map(({ name }) => name[language]);

  return (
    <Card style={styles.card} testID="tonight-meteors">
      <View>
        <View style={styles.header}>
          <AppText variant="cardTitle" role="heading">
            {t('tonight.meteors.title')}
          </AppText>
          {firstHour && (
            <FigureValue
              figure={createChanceFigure(firstHour)}
              formatPhrase={() => ''}
              showsProvenanceWord
              testID="tonight-meteors-mark"
            />
          )}
        </View>
        <AppText variant="caption" style={styles.subtitle}>
          {firstHour
            ? t('tonight.meteors.subtitle', { sky: t(`tonight.meteors.sky.${skyDarkness}`) })
            : t('tonight.meteors.tooBright')}
        </AppText>
      </View>
      {firstHour && <MeteorBars hours={plan.meteorHours} nowMs={nowMs} timeZone={site.timeZone} />}
      {showerNames.length > 0 && (
        <AppText variant="caption">
          {t('tonight.meteors.showers', { names: showerNames.join(', ') })}
        </AppText>
      )}
      <MoonlightNote {...props} />
    </Card>
  );
}

function MoonlightNote(props: PlanViewProps): ReactElement | null {
  const { plan, nowMs, site } = props;
  const { t } = useWordingContext(props);
  const moonlitHours = plan.meteorHours.filter((hour) => hour.isMoonUp);
  const moonlessHours = plan.meteorHours.filter((hour) => !hour.isMoonUp);
  const crossing = plan.meteorHours[0]?.isMoonUp ? 'moonset' : 'moonrise';
  const crossingMs = crossing === 'moonset' ? plan.moonsetMs : plan.moonriseMs;
  const chanceDifference =
    Math.max(...moonlessHours.map((hour) => hour.chance)) -
    Math.min(...moonlitHours.map((hour) => hour.chance));
  const isBetterWithoutMoon = moonlitHours.every((moonlit) =>
    moonlessHours.some((moonless) => moonless.chance > moonlit.chance),
  );
  if (
    crossingMs === null ||
    crossingMs < nowMs ||
    !isBetterWithoutMoon ||
    chanceDifference < NOTABLE_CHANCE_DIFFERENCE
  )
    return null;

  return (
    <FigureValue
      variant="caption"
      figure={createMoonCrossingFigure(crossing, crossingMs, site.timeZone)}
      formatPhrase={(time) => t(`tonight.meteors.${crossing}`, { time })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  subtitle: { marginTop: 2 },
});
