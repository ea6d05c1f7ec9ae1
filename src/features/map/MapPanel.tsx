import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GlassPanel } from '../../components/GlassPanel';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

interface MapPanelProps {
  children: ReactNode;
  /** For a child that is a card itself. */
  isBare?: boolean;
  onClose: () => void;
}

/** A dismissible card over the map. It scrolls where the screen is too short for it. */
export function MapPanel({ children, isBare, onClose }: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const Frame = isBare ? View : GlassPanel;
  return (
    <Frame style={styles.panel} testID="map-panel">
      <ScrollView indicatorStyle="black" contentContainerStyle={!isBare && styles.content}>
        {children}
      </ScrollView>
      <Touchable
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={styles.close}
        testID="map-panel-close"
      >
        <Icon name="close" color="textSecondary" />
      </Touchable>
    </Frame>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, marginHorizontal: spacing.screen },
  content: { padding: spacing.lg },
  close: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
