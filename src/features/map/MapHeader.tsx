import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  computeGroundCourse,
  type GroundPosition,
  KM_PER_LATITUDE_DEGREE,
} from '../../astronomy/geodesy';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useSite } from '../../state/siteStore';
import { applyOpacity, spacing, useTheme } from '../../theme';

import { DEFAULT_ZOOM } from './mapCamera';
import type { MapControls } from './useMapCamera';

export const HEADER_HEIGHT = 80;

const SHADE_HEIGHT = 130;

interface MapHeaderProps {
  controls: MapControls;
  subsolarPoint: GroundPosition;
}

/** The title and the camera's buttons, over a shade that keeps them legible. */
export const MapHeader = memo(function MapHeader({
  controls,
  subsolarPoint,
}: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const site = useSite();
  const isDay = computeGroundCourse(site, subsolarPoint).distanceKm < 90 * KM_PER_LATITUDE_DEGREE;
  return (
    <View style={styles.header}>
      <LinearGradient
        colors={[
          colors.background,
          applyOpacity(colors.background, 0.8),
          applyOpacity(colors.background, 0),
        ]}
        style={[styles.shade, { height: top + SHADE_HEIGHT }]}
      />
      <View style={[styles.row, { paddingTop: top + spacing.sm }]}>
        <View style={styles.titles}>
          <AppText variant="overline" maxFontSizeMultiplier={1.2}>
            {t(isDay ? 'explore.daySide' : 'explore.nightSide')}
          </AppText>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2}>
            {t('common.tabs.explore')}
          </AppText>
        </View>
        <IconButton
          icon="remove"
          accessibilityLabel={t('explore.zoomOut')}
          onPress={() => controls.zoomBy(-1)}
          testID="map-zoom-out"
        />
        <IconButton
          icon="add"
          accessibilityLabel={t('explore.zoomIn')}
          onPress={() => controls.zoomBy(1)}
          testID="map-zoom-in"
        />
        <IconButton
          icon="locate-outline"
          accessibilityLabel={t('explore.recenter')}
          onPress={() => controls.flyTo(site, () => DEFAULT_ZOOM)}
          testID="map-recenter"
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen - 3,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
});
