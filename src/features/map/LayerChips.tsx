import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, sizes, spacing } from '../../theme';

import { MAP_LAYERS, type MapLayer } from './mapMarker';

export const LAYER_ICONS: Record<MapLayer, IconName> = {
  darkSites: 'sparkles-outline',
  events: 'calendar-outline',
  station: 'navigate-outline',
  planes: 'airplane-outline',
  deepSpace: 'radio-outline',
  sun: 'sunny-outline',
};

interface LayerChipsProps {
  selectedLayers: readonly MapLayer[];
  onToggle: (layer: MapLayer) => void;
}

export function LayerChips({ selectedLayers, onToggle }: LayerChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {MAP_LAYERS.map((layer) => {
        const isSelected = selectedLayers.includes(layer);
        const color = isSelected ? 'accentHighlight' : 'textSecondary';
        const label = t(`explore.layer.${layer}`);
        return (
          <Touchable
            key={layer}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onToggle(layer)}
            style={[styles.chip, isSelected && styles.selected]}
            testID={`layer-${layer}`}
          >
            <Icon name={LAYER_ICONS[layer]} size={19} color={color} />
            <AppText variant="micro" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.screen },
  chip: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.leadCard },
}));
