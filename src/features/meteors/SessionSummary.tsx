import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedColumns } from '../../components/DividedColumns';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import type { MeteorLog } from '../../storage/meteorRepository';
import { formatTime } from '../../text/formatDateTime';
import { formatNumber } from '../../text/formatNumber';
import { defineStyles, spacing } from '../../theme';

import { RateChart } from './RateChart';
import { createRateFigure, listHourlyRates } from './meteorRate';
import { computeWatchedMs, formatStopwatch } from './sessionTime';
import { findShower, getMemberName, groupMeteors } from './showers';

export function SessionSummary({ log }: { log: MeteorLog }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const shower = findShower(log.showerCode);
  const { showerMeteors, sporadicMeteors } = groupMeteors(log);
  const rates = listHourlyRates(log);
  const rateFigure = createRateFigure(log);
  const totals = [
    ...(shower ? [{ label: getMemberName(shower, language), value: showerMeteors.length }] : []),
    { label: t('meteors.sporadic'), value: sporadicMeteors.length },
    { label: t('meteors.session.watched'), value: formatStopwatch(computeWatchedMs(log)) },
  ];

  return (
    <Card isLead style={styles.card} testID="meteor-summary">
      {rateFigure && (
        <FigureValue
          figure={rateFigure}
          variant="heading"
          formatPhrase={(rate) => t('meteors.session.rate', { rate })}
          testID="meteor-rate"
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('meteors.session.chart', {
          rates: rates.map((rate) => formatNumber(rate, language)).join('; '),
        })}
      >
        <RateChart rates={rates} height={116} />
        <View style={styles.axis}>
          <AppText variant="micro">{formatTime(log.startedAtMs, log.timeZone)}</AppText>
          <AppText variant="micro">{t('meteors.session.chartCaption')}</AppText>
          <AppText variant="micro">
            {formatTime(log.endedAtMs ?? log.lastActiveAtMs, log.timeZone)}
          </AppText>
        </View>
      </View>
      <DividedColumns>
        {totals.map(({ label, value }) => (
          <View key={label}>
            <AppText variant="valueLarge" isCentered>
              {value}
            </AppText>
            <AppText variant="caption" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </DividedColumns>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: spacing.lg },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
  },
}));
