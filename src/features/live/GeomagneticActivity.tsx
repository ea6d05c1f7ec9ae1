import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Kp, MAX_KP } from '../../api/liveSchemas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatNumber } from '../../text/formatNumber';
import { defineStyles, spacing } from '../../theme';

import { AuroraReach } from './AuroraReach';
import { LiveNote } from './LiveNote';
import { getAuroraAdviceKey } from './auroraOutlook';
import { describeMissingData } from './describeMissingData';
import { KP_METHOD } from './liveMethods';
import type { LiveQuery } from './useLiveData';

const INTERVALS_PER_DAY = 8;
const CHART_HEIGHT = 72;

/** Kp comes in thirds, and NOAA classifies it by the nearest whole value. */
function classifyKp(kp: number): 'quiet' | 'unsettled' | 'storm' {
  if (Math.round(kp) >= 5) return 'storm';
  return Math.round(kp) >= 3 ? 'unsettled' : 'quiet';
}

interface GeomagneticActivityProps {
  live: LiveQuery<Kp>;
  isAuroraPossible?: boolean;
}

/** The last measured Kp, with the past day and the forecast as bars. */
export function GeomagneticActivity({
  live,
  isAuroraPossible,
}: GeomagneticActivityProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const site = useSite();
  const intervals = live.data?.intervals ?? [];
  const observed = intervals.filter(({ kind }) => kind === 'observed').slice(-INTERVALS_PER_DAY);
  const forecast = intervals
    .filter(({ kind }) => kind !== 'observed')
    .slice(0, 2 * INTERVALS_PER_DAY);
  const latest = observed[observed.length - 1];

  return (
    <Section title={t('live.sun.activity')}>
      {latest ? (
        <Card isLead={isAuroraPossible} style={styles.card} testID="geomagnetic-activity">
          {isAuroraPossible && <AppText variant="overline">{t('alerts.aurora.title')}</AppText>}
          <View style={styles.spread}>
            <AppText variant="subheading">{t(`live.sun.levels.${classifyKp(latest.kp)}`)}</AppText>
            <FigureValue
              figure={{
                unit: 'count',
                value: latest.kp,
                fractionDigits: 1,
                caption: {
                  en: 'on the Kp scale, at the last measurement',
                  tr: 'Kp ölçeğinde son ölçüm',
                },
                method: KP_METHOD,
              }}
              formatPhrase={(value) => `Kp ${value}`}
            />
          </View>
          <KpChart intervals={[...observed, ...forecast]} />
          <View style={styles.spread}>
            <AppText variant="caption">{t('live.sun.past')}</AppText>
            <AppText variant="caption">{t('live.sun.forecast')}</AppText>
          </View>
          <AppText variant="label">
            {t(isAuroraPossible ? getAuroraAdviceKey(site) : 'live.sun.activityHint')}
          </AppText>
          <AuroraReach />
          <LiveNote live={live} />
        </Card>
      ) : (
        <AppText variant="label">
          {describeMissingData(live.status, t) ?? t('live.unavailable.overline')}
        </AppText>
      )}
    </Section>
  );
}

function KpChart({ intervals }: Kp): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const peak = formatNumber(Math.max(...intervals.map(({ kp }) => kp)), useLanguage(), 1);
  return (
    <View style={styles.chart} accessible role="img" aria-label={t('live.sun.chart', { peak })}>
      {intervals.map(({ startMs, kp, kind }) => (
        <View
          key={startMs}
          style={[
            styles.bar,
            kind === 'observed' && styles.observedBar,
            { height: Math.max(2, (CHART_HEIGHT * kp) / MAX_KP) },
          ]}
        />
      ))}
      <View style={styles.stormLine}>
        <AppText variant="micro" allowFontScaling={false}>
          Kp 5
        </AppText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: spacing.sm },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  stormLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: (CHART_HEIGHT * 5) / MAX_KP,
    borderBottomWidth: 1,
    borderColor: colors.fillStrong,
  },
  bar: {
    flex: 1,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    backgroundColor: colors.accentFill,
  },
  observedBar: { backgroundColor: colors.accent },
}));
