import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroundPosition } from '../../astronomy/geodesy';
import { AppText } from '../../components/AppText';
import { useSite } from '../../state/siteStore';
import { applyOpacity, defineStyles, radii, spacing } from '../../theme';

import { MapPin, type MapView } from './MapCanvas';
import { type MarkerLayout, MAX_LABEL_WIDTH } from './markerLayout';
import { listTerminatorLabels } from './terminatorLabels';

const HALO_SIZE = { width: 28, height: 28 };
const DAY_NIGHT_SIZE = { width: 170, height: 20 };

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

/** "Day" and "Night" on either side of the terminator, at dawn and at dusk, clear of the markers. */
export function DayNightLabels({
  view,
  subsolarPoint,
  isAreaFree,
}: {
  view: MapView;
  subsolarPoint: GroundPosition;
  isAreaFree: MarkerLayout['isAreaFree'];
}): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const freeLabels = listTerminatorLabels(subsolarPoint, useSite(), view.viewport).filter(
    ({ position }) => isAreaFree(position, DAY_NIGHT_SIZE),
  );
  return uniqBy(freeLabels, ({ west }) => west).map(({ position, west, east }) => (
    <MapPin key={west} view={view} position={position} size={DAY_NIGHT_SIZE}>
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
