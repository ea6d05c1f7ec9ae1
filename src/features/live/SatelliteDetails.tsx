import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ORBIT_METHOD } from '../../astronomy/figures/positionFigures';
import { computeGroundPoint, computeOrbitalSpeedKmPerSec } from '../../astronomy/satellites/orbit';
import { getSatelliteId } from '../../astronomy/satellites/satelliteNames';
import { createSatelliteViewer } from '../../astronomy/satellites/satelliteView';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { Icon } from '../../components/Icon';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';

import { ElementAgeNote } from './ElementAgeNote';
import { LiveNote } from './LiveNote';
import { PassRow } from './PassRow';
import { useDetailStyles } from './detailStyles';
import { useOrbit, useSatellitePasses } from './useSatellitePasses';

export function SatelliteDetails({ noradId }: { noradId: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useDetailStyles();
  const site = useSite();
  const nowMs = useCurrentTime(1000);
  const live = useOrbit(noradId);
  const passes = useSatellitePasses(noradId).data?.passes;
  const orbit = live.data;
  const viewer = useMemo(() => orbit && createSatelliteViewer(orbit, site), [orbit, site]);

  const view = viewer?.computeView(nowMs);
  const groundPoint = orbit && computeGroundPoint(orbit, nowMs);
  const speedKmPerSec = orbit && computeOrbitalSpeedKmPerSec(orbit, nowMs);
  if (!orbit || !view || !groundPoint || !speedKmPerSec) return null;

  const shared = { method: ORBIT_METHOD, objectId: getSatelliteId(noradId) };
  return (
    <Card style={styles.card} testID="satellite-details">
      <View style={styles.line}>
        <Icon name={view.isSunlit ? 'sunny-outline' : 'moon-outline'} size={18} color="accent" />
        <AppText variant="rowTitle" style={styles.fill}>
          {t(view.isSunlit ? 'live.satellite.sunlit' : 'live.satellite.inShadow')}
        </AppText>
      </View>
      <FigureGrid
        columnWeights={[10, 12, 15]}
        rows={[
          [
            {
              label: t('live.satellite.height'),
              figure: {
                unit: 'kilometers',
                value: groundPoint.heightKm,
                caption: { en: 'above the Earth', tr: 'yerden yüksekte' },
                ...shared,
              },
            },
            {
              label: t('live.satellite.range'),
              figure: {
                unit: 'kilometers',
                value: view.rangeKm,
                caption: {
                  en: 'from you, in a straight line',
                  tr: 'senden doğrusal uzaklık',
                },
                ...shared,
              },
            },
            {
              label: t('live.satellite.speed'),
              figure: {
                unit: 'kilometersPerHour',
                value: speedKmPerSec * 3600,
                caption: { en: 'along its orbit', tr: 'yörüngesi boyunca' },
                ...shared,
              },
            },
          ],
        ]}
      />
      {passes && (
        <>
          <View style={styles.divider} />
          <AppText variant="caption">
            {t(passes[0] ? 'live.satellite.nextPass' : 'live.satellite.noPass')}
          </AppText>
          {passes[0] && <PassRow pass={passes[0]} />}
        </>
      )}
      <ElementAgeNote elements={orbit.elements} />
      <LiveNote live={live} />
    </Card>
  );
}
