import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, sizes, spacing } from '../../theme';

import { MapPin, type MapView } from './MapCanvas';
import { MarkerGlyph } from './MarkerGlyph';
import type { MapMarker } from './mapMarker';
import { LABEL_OFFSET, MAX_LABEL_WIDTH, type PlacedMarker } from './markerLayout';

const TARGET_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };

interface MarkerButtonProps extends PlacedMarker {
  view: MapView;
  isSelected: boolean;
  sunImageUri: string | undefined;
  onPress: (marker: MapMarker, isCluster: boolean) => void;
}

export const MarkerButton = memo(function MarkerButton({
  view,
  marker,
  clusterSize,
  labelSide,
  isSelected,
  sunImageUri,
  onPress,
}: MarkerButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCluster = clusterSize > 1;
  const layerName = t(`explore.layer.${marker.layer}`);
  return (
    <MapPin view={view} position={marker.position} size={TARGET_SIZE}>
      <Touchable
        accessibilityLabel={
          isCluster
            ? t('explore.cluster', { layer: layerName, amount: clusterSize })
            : [marker.title, marker.subtitle ?? layerName].join(', ')
        }
        onPress={() => onPress(marker, isCluster)}
        // The label lies outside the target, where the least movement would cancel a press.
        pressRetentionOffset={MAX_LABEL_WIDTH + LABEL_OFFSET}
        style={styles.target}
        testID={`${isCluster ? 'cluster' : 'marker'}-${marker.layer}`}
      >
        {isSelected && <View style={styles.selection} />}
        <MarkerGlyph marker={marker} clusterSize={clusterSize} sunImageUri={sunImageUri} />
        {labelSide && (
          <View style={[styles.labelSlot, styles[labelSide]]}>
            <View style={styles.label}>
              <AppText
                variant="micro"
                color="textPrimary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {marker.title}
              </AppText>
              {marker.subtitle !== undefined && (
                <AppText variant="micro" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {marker.subtitle}
                </AppText>
              )}
            </View>
          </View>
        )}
      </Touchable>
    </MapPin>
  );
});

const labelInset = sizes.touchTarget / 2 + LABEL_OFFSET;

const useStyles = defineStyles((colors) => ({
  target: { ...TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  labelSlot: { position: 'absolute', width: MAX_LABEL_WIDTH, pointerEvents: 'box-none' },
  left: { right: labelInset, alignItems: 'flex-end' },
  right: { left: labelInset, alignItems: 'flex-start' },
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input - 2,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.glass,
  },
}));
