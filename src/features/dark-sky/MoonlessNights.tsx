import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  forecastNights,
  getMoonlessShare,
  type NightForecast,
  selectMoonlessRun,
} from '../../astronomy/moonlessNights';
import type { Observer } from '../../astronomy/observer';
import { HOUR_MS } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { Section } from '../../components/Section';
import { LoadingState, StateCard } from '../../components/StateCard';
import { useLanguage } from '../../i18n';
import { useCurrentTime } from '../../state/useCurrentTime';
import { useSlicedTask } from '../../state/useSlicedTask';
import { formatDate } from '../../text/formatDateTime';
import { defineStyles, spacing } from '../../theme';

import { createMoonlessFigure } from './darkSkyFigures';

const CHART_HEIGHT = 56;

interface MoonlessNightsProps {
  observer: Observer;
  timeZone: string;
}

export function MoonlessNights({ observer, timeZone }: MoonlessNightsProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(HOUR_MS);
  const nights = useSlicedTask(
    useCallback(() => forecastNights(nowMs, observer), [nowMs, observer]),
  );
  return (
    <Section title={t('darkSky.nights.title')}>
      {nights ? <Forecast nights={nights} timeZone={timeZone} /> : <LoadingState />}
    </Section>
  );
}

function Forecast({
  nights,
  timeZone,
}: {
  nights: NightForecast[];
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const run = selectMoonlessRun(nights);
  const middleInterval = run[Math.floor(run.length / 2)]?.moonless;
  if (!middleInterval) {
    return (
      <StateCard
        drawing="sunny-outline"
        overline={t('darkSky.nights.none.overline')}
        message={t('darkSky.nights.none.message')}
        testID="no-moonless-nights"
      />
    );
  }

  const formatNight = (night: NightForecast) =>
    formatDate(night.noonMs, timeZone, language, 'dayMonth');
  const runDates = [...new Set([run[0]!, run.at(-1)!])].map(formatNight).join(' – ');
  const axisNights = [nights[0]!, nights[Math.floor(nights.length / 2)]!, nights.at(-1)!];
  return (
    <Card style={styles.card} testID="moonless-nights">
      <AppText variant="subheading">{runDates}</AppText>
      <FigureValue
        variant="label"
        figure={createMoonlessFigure(middleInterval)}
        formatPhrase={(value) => t('darkSky.nights.duration', { value })}
      />
      <View style={styles.chart} aria-hidden>
        {nights.map((night) => (
          <View key={night.noonMs} style={styles.track}>
            <View
              style={[
                styles.bar,
                run.includes(night) && styles.runBar,
                { height: CHART_HEIGHT * getMoonlessShare(night) },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis} aria-hidden>
        {axisNights.map((night) => (
          <AppText key={night.noonMs} variant="micro">
            {formatNight(night)}
          </AppText>
        ))}
      </View>
      <AppText variant="caption" color="textCaption">
        {t('darkSky.nights.chartCaption')}
      </AppText>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: spacing.xs },
  chart: { height: CHART_HEIGHT, flexDirection: 'row', gap: 3, marginTop: spacing.sm },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.fill,
  },
  bar: { borderRadius: 3, backgroundColor: colors.fillStrong },
  runBar: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
}));
