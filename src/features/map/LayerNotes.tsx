import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, spacing } from '../../theme';
import { LiveNote } from '../live';

import { LAYER_ICONS } from './LayerChips';
import { isLiveLayer, type LiveLayer, MAP_LAYERS } from './mapMarker';
import type { LiveLayers } from './useLiveLayers';

const RETRY_HIT_SLOP = 14;

/** One line for each live layer that is on: its credit and age, or why it shows nothing. */
export function LayerNotes({ live }: { live: LiveLayers }): ReactElement | null {
  const styles = useStyles();
  const layers = MAP_LAYERS.filter(isLiveLayer).filter(
    (layer) => live.queries[layer].status !== 'off',
  );
  if (layers.length === 0) return null;
  return (
    <View style={styles.notes}>
      {layers.map((layer) => (
        <View key={layer} style={styles.note} testID={`layer-note-${layer}`}>
          <Icon name={LAYER_ICONS[layer]} size={12} color="textCaption" />
          <LayerStatus layer={layer} live={live} />
        </View>
      ))}
    </View>
  );
}

function LayerStatus({ layer, live }: { layer: LiveLayer; live: LiveLayers }): ReactElement {
  const { t } = useTranslation();
  const query = live.queries[layer];
  if (query.status === 'loading')
    return <AppText variant="caption">{t('explore.note.loading')}</AppText>;
  if (query.status === 'unavailable') {
    const message = t('explore.note.unavailable', { layer: t(`explore.layer.${layer}`) });
    return (
      <Touchable
        accessibilityLabel={message}
        hitSlop={RETRY_HIT_SLOP}
        onPress={query.retry}
        testID="layer-retry"
      >
        <AppText variant="caption" color="warning">
          {message}
        </AppText>
      </Touchable>
    );
  }
  const isEmpty = !live.markers.some((marker) => marker.layer === layer);
  // Stale reports expire, which says nothing about the sky: they keep their "as of" note.
  if (layer === 'planes' && isEmpty && query.status === 'fresh') {
    return <AppText variant="caption">{t('explore.note.noPlanes')}</AppText>;
  }
  return <LiveNote live={query} />;
}

const useStyles = defineStyles((colors) => ({
  notes: {
    alignSelf: 'flex-start',
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.input - 2,
    backgroundColor: colors.background,
    pointerEvents: 'box-none',
  },
  note: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
