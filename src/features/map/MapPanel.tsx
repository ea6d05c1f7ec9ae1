import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, sizes, spacing } from '../../theme';

interface MapPanelProps {
  children: ReactNode;
  /** For a child that is a card itself. */
  isBare?: boolean;
  onClose: () => void;
}

/** A dismissible card over the map. It scrolls where the screen is too short for it. */
export function MapPanel({ children, isBare, onClose }: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.panel, !isBare && styles.framed]} testID="map-panel">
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
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  framed: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surface,
  },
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
}));
