import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShowerEvent } from '../../astronomy/events/skyEvent';
import { createIlluminationFigure } from '../../astronomy/figures/positionFigures';
import { getLocalParts } from '../../astronomy/timeZones';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate, padTwoDigits } from '../../text/formatDateTime';
import { defineStyles, spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import { FigureRow } from './FigureRow';
import { ViewingCard } from './ViewingCard';
import { createRateFigure } from './eventFigures';

const CHART_HEIGHT = 72;

export function ShowerDetails({ event }: { event: ShowerEvent }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const site = useSite();
  const [evening, morning] = [event.hours[0]!, event.hours.at(-1)!].map(({ timeMs }) =>
    formatDate(timeMs, site.timeZone, language, 'dayMonth'),
  );
  return (
    <>
      <ViewingCard event={event} />
      <Section
        title={t('events.shower.night', {
          dates: evening === morning ? evening : `${evening} – ${morning}`,
        })}
      >
        <HourlyChart event={event} />
        <RowGroup>
          <FigureRow
            title={t('events.shower.ownSky')}
            detail={t('events.shower.perHour')}
            figure={createRateFigure(event, 'own')}
          />
          <FigureRow
            title={t('events.shower.darkSite')}
            detail={t('events.shower.perHour')}
            figure={createRateFigure(event, 'dark')}
          />
        </RowGroup>
      </Section>
      <Card style={styles.moon} testID="moon-interference">
        <ObjectPicture objectId="moon" size={52} timeMs={event.viewing.timeMs} observer={site} />
        <View style={styles.moonText}>
          <AppText variant="rowTitle">{t(`events.shower.moon.${event.moonInterference}`)}</AppText>
          <FigureValue
            variant="caption"
            figure={{
              ...createIlluminationFigure('moon', event.moonIlluminatedFraction),
              pictureTimeMs: event.viewing.timeMs,
            }}
            formatPhrase={(value) => t('events.shower.moonLit', { value })}
          />
        </View>
      </Card>
      <AppText>{t('events.about.shower')}</AppText>
    </>
  );
}

/** The rate through the night. The pale part of a bar is what the Moon hides. */
function HourlyChart({ event }: { event: ShowerEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useSite();
  const pointsPerMeteor =
    CHART_HEIGHT / Math.max(...event.hours.map(({ moonlessRate }) => moonlessRate));
  return (
    <Card style={styles.chartCard}>
      <View style={styles.chart} aria-hidden>
        {event.hours.map(({ timeMs, rate, moonlessRate }) => {
          const isBest = timeMs === event.viewing.timeMs;
          return (
            <View key={timeMs} style={styles.column}>
              <View style={[styles.bar, { height: Math.max(2, moonlessRate * pointsPerMeteor) }]}>
                <View
                  style={[styles.seen, isBest && styles.best, { height: rate * pointsPerMeteor }]}
                />
              </View>
              <AppText
                variant="micro"
                allowFontScaling={false}
                color={isBest ? 'accentHighlight' : 'textCaption'}
              >
                {padTwoDigits(getLocalParts(timeMs, timeZone).hour)}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption">{t('events.shower.chartCaption')}</AppText>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  moon: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  moonText: { flex: 1, gap: spacing.xs },
  chartCard: { gap: spacing.md },
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 3 },
  column: { flex: 1, maxWidth: 36, alignItems: 'center', gap: spacing.xs },
  bar: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.fillStrong,
  },
  seen: { backgroundColor: colors.accent, opacity: 0.55 },
  best: { opacity: 1 },
}));
