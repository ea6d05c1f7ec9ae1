import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createTimeFigure, ORBIT_METHOD } from '../../astronomy/figures/positionFigures';
import type { SatelliteView } from '../../astronomy/satellites/satelliteView';
import type { VisiblePass } from '../../astronomy/satellites/visiblePasses';
import { type CloudHour, getCloudFraction } from '../../astronomy/tonight/nightSample';
import { DAY_MS, MINUTE_MS } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { FigureValue } from '../../components/FigureValue';
import { useOpenSky } from '../../components/useOpenSky';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { setTimeTravel, startGuidance } from '../../state/skyStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { abbreviateAzimuth } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import { formatDuration } from '../../text/formatQuantity';
import { defineStyles, spacing } from '../../theme';

import { SkyPathDiagram } from './SkyPathDiagram';
import {
  createCloudFigure,
  createPassDurationFigure,
  createPassMagnitudeFigure,
  createPeakFigure,
} from './passFigures';
import { useDayFormatter } from './useDayFormatter';

const MAX_DIAGRAM_SIZE = 270;
/** From this long before a pass, the station is worth being guided to. */
const GUIDANCE_LEAD_MS = 10 * MINUTE_MS;

interface PassCardProps {
  pass: VisiblePass;
  cloudForecast: readonly CloudHour[] | null;
}

/** One pass in full: its path among the stars, and when and where to look. */
export function PassCard({ pass, cloudForecast }: PassCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { timeZone } = useSite();
  const { formatDay } = useDayFormatter();
  const { width } = useWindowDimensions();
  const openSky = useOpenSky();
  const waitMs = Math.floor(pass.startMs / MINUTE_MS) * MINUTE_MS - useCurrentTime();
  const cloudFraction = getCloudFraction(cloudForecast, pass.peak.timeMs);

  const createCell = (label: string, { timeMs, azimuthDeg }: SatelliteView) => ({
    label,
    figure: createTimeFigure(
      timeMs,
      timeZone,
      {
        en: 'when the station is at this point of its path',
        tr: 'istasyonun yolunun bu noktasında olduğu an',
      },
      ORBIT_METHOD,
    ),
    formatPhrase: (time: string) => `${time} ${abbreviateAzimuth(azimuthDeg, language)}`,
  });

  function guideToStation(): void {
    setTimeTravel(null);
    startGuidance(pass.objectId);
    openSky();
  }

  return (
    <Card isLead style={styles.card} testID="pass-card">
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="overline">
            {waitMs <= 0 ? t('live.passes.now') : formatDay(pass.startMs)}
            {waitMs > 0 &&
              waitMs < DAY_MS &&
              ` · ${t('live.passes.startsIn', { duration: formatDuration(waitMs / 1000, language) })}`}
          </AppText>
          <AppText variant="title" role="heading">
            {formatTime(pass.startMs, timeZone)}
          </AppText>
        </View>
        <FigureValue
          figure={createPeakFigure(pass)}
          formatPhrase={(value) => t('live.passes.high', { value })}
          style={styles.peak}
        />
      </View>
      <View style={styles.diagram}>
        <SkyPathDiagram
          pass={pass}
          size={Math.min(MAX_DIAGRAM_SIZE, width - 2 * (spacing.screen + spacing.lg))}
        />
      </View>
      <AppText variant="prose" isCentered>
        {t(pass.endsInShadow ? 'live.passes.shadowHint' : 'live.passes.hint')}
      </AppText>
      <View style={styles.divider} />
      <FigureGrid
        rows={[
          [
            createCell(t('live.passes.appears'), pass.start),
            createCell(t('live.passes.highest'), pass.peak),
            createCell(
              t(pass.endsInShadow ? 'live.passes.fades' : 'live.passes.disappears'),
              pass.end,
            ),
          ],
          [
            { label: t('live.passes.duration'), figure: createPassDurationFigure(pass) },
            { label: t('live.passes.magnitude'), figure: createPassMagnitudeFigure(pass) },
            ...(cloudFraction === null
              ? []
              : [
                  {
                    label: t('live.passes.cloud'),
                    figure: createCloudFigure(cloudFraction),
                  },
                ]),
          ],
        ]}
      />
      {waitMs <= GUIDANCE_LEAD_MS && (
        <Button
          label={t('live.passes.guide')}
          icon="navigate-outline"
          onPress={guideToStation}
          testID="pass-guide"
        />
      )}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  peak: { marginBottom: spacing.sm },
  diagram: { alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.borderSubtle },
}));
