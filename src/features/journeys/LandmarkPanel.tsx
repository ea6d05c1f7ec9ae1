import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LANDMARKS } from '../../catalog/landmarks';
import { AppText } from '../../components/AppText';
import { GlassPanel } from '../../components/GlassPanel';
import { IconButton } from '../../components/IconButton';
import { useLanguage } from '../../i18n';
import { radii, spacing } from '../../theme';

import type { GalaxyController } from './galaxyController';

/** Describes the centred landmark, and steps through them all. */
export function LandmarkPanel({ controller }: { controller: GalaxyController }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const centeredIndex = useStore(controller.store, (state) => state.centeredIndex);
  const text =
    centeredIndex === null
      ? {
          overline: t('journeys.galaxy.open.overline'),
          name: t('journeys.galaxy.open.name'),
          caption: t('journeys.galaxy.open.caption'),
        }
      : {
          overline: t('journeys.galaxy.position', {
            position: centeredIndex + 1,
            landmarkCount: LANDMARKS.length,
          }),
          name: LANDMARKS[centeredIndex]!.name[language],
          caption: LANDMARKS[centeredIndex]!.caption[language],
        };

  return (
    <GlassPanel style={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.titles} aria-live="polite">
          <AppText variant="overline">{text.overline}</AppText>
          <AppText variant="subheading" testID="landmark-name">
            {text.name}
          </AppText>
        </View>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('journeys.galaxy.previous')}
          onPress={() => controller.stepLandmark(-1)}
          testID="landmark-previous"
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('journeys.galaxy.next')}
          onPress={() => controller.stepLandmark(1)}
          testID="landmark-next"
        />
      </View>
      <AppText variant="label" style={styles.caption}>
        {text.caption}
      </AppText>
      <AppText variant="micro" color="textCaption">
        {t('journeys.galaxy.credit')}
      </AppText>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.screen, borderRadius: radii.sheet },
  heading: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  // Two lines, so that the buttons stay put from one landmark to the next.
  caption: { minHeight: 36 },
});
