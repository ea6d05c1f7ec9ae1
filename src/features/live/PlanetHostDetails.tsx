import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { PLANET_HOSTS_REQUEST } from '../../api/liveRequests';
import type { PlanetHost } from '../../api/liveSchemas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { useTheme } from '../../theme';
import { DRAWING_COLORS } from '../../theme/pictureColors';
import { Glow } from '../pictures';

import { LiveNote } from './LiveNote';
import { useDetailStyles } from './detailStyles';
import { DEBATED_EXOPLANET_METHOD, EXOPLANET_METHOD } from './liveMethods';
import { useLiveData } from './useLiveData';

type Planet = PlanetHost['planets'][number];

/** The known planets of a star, innermost first. Nothing for a star that has none. */
export function PlanetHostDetails({ starId }: { starId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useDetailStyles();
  const live = useLiveData(PLANET_HOSTS_REQUEST);
  const host = live.data?.hosts.find((candidate) => candidate.starId === starId);
  if (!host) return null;

  const getSortKey = ({ periodDays }: Planet) => periodDays ?? Number.MAX_VALUE;
  const planets = [...host.planets].sort((first, second) => getSortKey(first) - getSortKey(second));
  const countKey = planets.every(({ isDebated }) => isDebated) ? 'debatedCount' : 'count';
  return (
    <Card style={styles.card} testID="planet-host-details">
      <View style={styles.line}>
        <View style={styles.fill}>
          <AppText variant="overline">{t('live.planetHost.overline')}</AppText>
          <AppText variant="subheading">
            {t(`live.planetHost.${countKey}`, { count: planets.length })}
          </AppText>
        </View>
        <OrbitsDrawing planets={planets} />
      </View>
      {planets.map((planet) => (
        <PlanetRow key={planet.name} planet={planet} starId={starId} />
      ))}
      <LiveNote live={live} />
    </Card>
  );
}

function PlanetRow({ planet, starId }: { planet: Planet; starId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useDetailStyles();
  const { name, discoveryYear, periodDays, isDebated } = planet;
  const notes = [
    discoveryYear !== null && t('live.planetHost.found', { year: discoveryYear }),
    isDebated && t('common.provenance.debated'),
  ];
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="caption">{notes.filter(Boolean).join(' · ')}</AppText>
      </View>
      {periodDays !== null && (
        <FigureValue
          variant="label"
          figure={{
            unit: 'count',
            value: periodDays,
            caption: { en: `days make a year on ${name}`, tr: `gün, ${name} için bir yıl` },
            method: isDebated ? DEBATED_EXOPLANET_METHOD : EXOPLANET_METHOD,
            objectId: starId,
          }}
          formatPhrase={(value) => t('live.planetHost.year', { value })}
        />
      )}
    </View>
  );
}

/** One evenly spaced orbit for each planet, dashed where it is debated. Not to scale. */
function OrbitsDrawing({ planets }: { planets: Planet[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={104} height={48} viewBox="-52 -24 104 48" aria-hidden>
      <Glow color={DRAWING_COLORS.oldStar} radius={16} opacity={0.9} />
      <Circle r={3.5} fill={colors.accentHighlight} />
      {planets.map(({ name, isDebated }, index) => {
        const radius = 14 + (34 * (index + 1)) / planets.length;
        const angle = 0.7 + 2.4 * index;
        return (
          <G key={name}>
            <Ellipse
              rx={radius}
              ry={0.42 * radius}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.45}
              strokeDasharray={isDebated ? '2 3' : undefined}
            />
            <Circle
              cx={radius * Math.cos(angle)}
              cy={0.42 * radius * Math.sin(angle)}
              r={2.4}
              fill={colors.info}
            />
          </G>
        );
      })}
    </Svg>
  );
}
