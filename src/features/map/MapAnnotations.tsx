import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroundPosition } from '../../astronomy/geodesy';
import { computeHalfDayArcDeg } from '../../astronomy/subsolarPoint';
import { AppText } from '../../components/AppText';
import { useSite } from '../../state/siteStore';
import { applyOpacity, defineStyles, radii, spacing } from '../../theme';

import { MapPin, type MapView } from './MapCanvas';
import { MAX_LABEL_WIDTH } from './markerLayout';

const LABEL_LATITUDE_SHARE = 0.5;
const HALO_SIZE = { width: 28, height: 28 };
const DAY_NIGHT_SIZE = { width: 200, height: 20 };

export function UserPin({ view }: { view: MapView }): ReactElement {
  const styles = useStyles();
  const site = useSite();
  return (
    <MapPin view={view} position={site} size={HALO_SIZE}>
      <View style={styles.halo} testID="map-user">
        <View style={styles.dot} />
        <View style={styles.townSlot}>
          <AppText
            variant="label"
            color="textPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.town}
          >
            {site.townName}
          </AppText>
        </View>
      </View>
    </MapPin>
  );
}

/** "Day" and "Night" beside the terminator, where it crosses a parallel between the user and the equator. */
export function DayNightLabels({
  view,
  subsolarPoint,
}: {
  view: MapView;
  subsolarPoint: GroundPosition;
}): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const latitudeDeg = useSite().latitudeDeg * LABEL_LATITUDE_SHARE;
  const halfDayDeg = computeHalfDayArcDeg(subsolarPoint, latitudeDeg);
  const boundaries = [
    { offsetDeg: -halfDayDeg, west: 'night', east: 'day' },
    { offsetDeg: halfDayDeg, west: 'day', east: 'night' },
  ] as const;
  return boundaries.map(({ offsetDeg, west, east }) => (
    <MapPin
      key={west}
      view={view}
      position={{ latitudeDeg, longitudeDeg: subsolarPoint.longitudeDeg + offsetDeg }}
      size={DAY_NIGHT_SIZE}
    >
      <View style={styles.dayNight} aria-hidden>
        {[west, east].map((side) => (
          <AppText
            key={side}
            variant="overline"
            color={side === 'day' ? 'info' : 'textSecondary'}
            allowFontScaling={false}
            style={[styles.side, side === west && styles.westSide]}
          >
            {t(`explore.${side}`)}
          </AppText>
        ))}
      </View>
    </MapPin>
  ));
}

const useStyles = defineStyles((colors) => ({
  halo: {
    ...HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.info, 0.28),
    pointerEvents: 'none',
  },
  dot: {
    width: 13,
    height: 13,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.textPrimary,
    backgroundColor: colors.info,
  },
  townSlot: {
    position: 'absolute',
    bottom: HALO_SIZE.height - 3,
    width: MAX_LABEL_WIDTH,
    alignItems: 'center',
  },
  town: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xs + 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.scrim,
  },
  dayNight: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xxl, pointerEvents: 'none' },
  side: { flex: 1 },
  westSide: { textAlign: 'right' },
}));
