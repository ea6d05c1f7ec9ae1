import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KP_REQUEST } from '../../api/liveRequests';
import type { SunImage } from '../../api/liveSchemas';
import { computeBodyState } from '../../astronomy/bodies';
import { createTimeFigure, GEOMETRY_METHOD } from '../../astronomy/figures/positionFigures';
import { computeSkyFrame } from '../../astronomy/frames';
import { SPEED_OF_LIGHT_KM_PER_S } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import type { AvailableLiveData } from '../../state/liveGuard';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { spacing } from '../../theme';
import { LIVE_COLORS } from '../../theme/liveColors';

import { GeomagneticActivity } from './GeomagneticActivity';
import { LiveContent } from './LiveContent';
import { LiveNote } from './LiveNote';
import { isAuroraPossible } from './auroraOutlook';
import { useSunImage } from './liveHooks';
import { SUN_CAMERA_METHOD } from './liveMethods';
import { useDayFormatter } from './useDayFormatter';
import { useLiveData } from './useLiveData';

/** The content of the Sun screen. The aurora alert opens it, so during an aurora Kp comes first. */
export function RecentSun(): ReactElement {
  const site = useSite();
  const nowMs = useCurrentTime();
  const sun = useSunImage();
  const kp = useLiveData(KP_REQUEST);
  const isAuroraFirst = kp.data !== undefined && isAuroraPossible(kp.data, site, nowMs);
  return (
    <>
      {isAuroraFirst && <GeomagneticActivity live={kp} isAuroraPossible />}
      <LiveContent live={sun} subject="sun" renderData={(live) => <SunDetails live={live} />} />
      {!isAuroraFirst && (sun.data ?? kp.data) && <GeomagneticActivity live={kp} />}
    </>
  );
}

function SunDetails({
  live,
}: {
  live: AvailableLiveData<SunImage & { uri: string }>;
}): ReactElement {
  const { t } = useTranslation();
  const site = useSite();
  const { formatPastTime } = useDayFormatter();
  const { observedAtMs, data } = live;
  const { distanceKm } = computeBodyState('sun', computeSkyFrame(observedAtMs, site));

  return (
    <>
      <Card style={styles.hero}>
        <Photo
          source={{ uri: data.uri }}
          accessibilityLabel={t('live.sun.picture')}
          cachePolicy="memory"
          style={styles.picture}
          testID="sun-picture"
        />
        <View style={styles.caption}>
          <AppText variant="prose">{t('live.sun.description')}</AppText>
          <LiveNote live={live} />
        </View>
      </Card>
      <Card>
        <FigureGrid
          columnWeights={[4, 5, 6]}
          rows={[
            [
              {
                label: t('live.sun.taken'),
                figure: createTimeFigure(
                  observedAtMs,
                  site.timeZone,
                  {
                    en: `when ${data.instrument} took this picture`,
                    tr: `${data.instrument} bu görüntüyü o anda çekti`,
                  },
                  SUN_CAMERA_METHOD,
                ),
                formatPhrase: () => formatPastTime(observedAtMs),
              },
              {
                label: t('live.sun.wavelength'),
                figure: {
                  unit: 'count',
                  value: data.wavelengthNm,
                  fractionDigits: 1,
                  caption: {
                    en: 'nanometres, the wavelength of this light',
                    tr: 'nanometre, bu ışığın dalga boyu',
                  },
                  method: SUN_CAMERA_METHOD,
                },
                formatPhrase: (value) => `${value} nm`,
              },
              {
                label: t('live.sun.lightTime'),
                figure: {
                  unit: 'seconds',
                  value: distanceKm / SPEED_OF_LIGHT_KM_PER_S,
                  caption: {
                    en: 'for sunlight to reach Earth',
                    tr: 'güneş ışığının Dünya’ya ulaşma süresi',
                  },
                  method: GEOMETRY_METHOD,
                  objectId: 'sun',
                },
              },
            ],
          ]}
        />
      </Card>
      <View style={styles.safety}>
        <Icon name="glasses-outline" color="warning" />
        <AppText variant="label" style={styles.safetyText}>
          {t('live.sun.safety')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 0, backgroundColor: LIVE_COLORS.space },
  picture: { aspectRatio: 1 },
  caption: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  safety: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  safetyText: { flex: 1 },
});
