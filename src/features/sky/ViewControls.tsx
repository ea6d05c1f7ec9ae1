import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GlassPanel } from '../../components/GlassPanel';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSkyStore } from '../../state/skyStore';
import { radii, sizes, spacing } from '../../theme';

import { ZoomPill } from './ZoomPill';
import type { SkyController } from './skyController';
import { useSkyViewStore } from './skyViewStore';
import { followSensors } from './usePointingMode';

interface ViewControlsProps {
  controller: SkyController;
  isOverCamera: boolean;
}

/** The row above the bottom card: the way back to the sensors, and the zoom pill. */
export function ViewControls({ controller, isOverCamera }: ViewControlsProps): ReactElement {
  const { t } = useTranslation();
  const hasSelection = useSkyStore((sky) => sky.selectedObjectId !== null);
  const isFollowingSensors = useSkyStore((sky) => sky.isFollowingSensors);
  const hasSensors = useSkyViewStore((view) => view.sensorStatus === 'available');
  const isSelectionEnlarged = useSkyViewStore((view) => hasSelection && view.isDiscEnlarged);

  return (
    <View style={styles.row}>
      <ZoomPill controller={controller} isOverCamera={isOverCamera} />
      {isSelectionEnlarged && (
        <GlassPanel style={styles.pill}>
          <AppText variant="caption">{t('sky.enlarged')}</AppText>
        </GlassPanel>
      )}
      {hasSensors && !isFollowingSensors && !hasSelection && (
        <Touchable
          accessibilityLabel={t('sky.followSensors')}
          onPress={followSensors}
          style={styles.target}
          testID="follow-sensors"
        >
          <GlassPanel style={styles.pill}>
            <Icon name="navigate-outline" size={14} color="accent" />
            <AppText variant="label" color="accentHighlight">
              {t('sky.followSensors')}
            </AppText>
          </GlassPanel>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: 3 },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
});
