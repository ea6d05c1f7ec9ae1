import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNameInSentence } from '../../astronomy/figures/sentenceName';
import { computeObjectPosition, type SkyTarget } from '../../astronomy/objectPosition';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GlassPanel } from '../../components/GlassPanel';
import { showToast } from '../../components/ToastHost';
import { useBackButton } from '../../components/useBackButton';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useLanguage } from '../../i18n';
import { useServices } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { spacing } from '../../theme';

import type { SkyController } from './skyController';
import { useSkyViewStore } from './skyViewStore';
import { followSensors } from './usePointingMode';

interface AlignmentPromptProps {
  controller: SkyController;
  object: SkyTarget;
}

function cancelAlignment(): void {
  useSkyViewStore.setState({ aligningObjectId: null });
}

/** Asks the user to aim at the real object, then corrects the compass by the difference. */
export function AlignmentPrompt({ controller, object }: AlignmentPromptProps): ReactElement {
  const { t } = useTranslation();
  const name = getNameInSentence(object, useLanguage());
  const { clock, haptics } = useServices();
  const site = useSite();
  useBackButton(useIsScreenVisible(), cancelAlignment);

  function alignHeading(): void {
    const { direction } = computeObjectPosition(object, clock.getTimeMs(), site);
    cancelAlignment();
    controller.pointing.startGlide();
    if (controller.tracker.alignHeading(direction)) {
      useSkyViewStore.setState({ isHeadingAligned: true });
      followSensors();
      haptics.play('success');
      showToast('success', t('sky.align.done', { name }));
    } else {
      showToast('info', t('sky.align.tooHigh'));
    }
    controller.requestFrame();
  }

  return (
    <GlassPanel style={styles.panel} testID="alignment-prompt">
      <AppText variant="overline">{t('sky.align.overline')}</AppText>
      <AppText color="textPrimary">{t('sky.align.instruction', { name })}</AppText>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={cancelAlignment}
          style={styles.button}
        />
        <Button
          label={t('sky.align.confirm')}
          onPress={alignHeading}
          style={styles.button}
          testID="confirm-alignment"
        />
      </View>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
});
