import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLanguage } from '../../i18n';
import { useObject } from '../../state/findObject';
import { selectObject, useSkyStore } from '../../state/skyStore';
import { useSkyDescriber } from '../narration';

import type { SkyController } from './skyController';
import { useSkyGestures } from './useSkyGestures';

interface SkyTouchAreaProps {
  controller: SkyController;
  width: number;
  isOverCamera: boolean;
}

/** Takes the gestures on the sky. */
export function SkyTouchArea({ controller, width, isOverCamera }: SkyTouchAreaProps): ReactElement {
  const gesture = useSkyGestures(controller, width, isOverCamera);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} testID="sky-view">
        <CenteredObjectButton />
      </View>
    </GestureDetector>
  );
}

/** To a screen reader the sky is one button, named after the centred object. */
function CenteredObjectButton(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const centeredObjectId = useSkyStore((sky) => sky.centeredObjectId);
  const name = useObject(centeredObjectId)?.name[language];
  const describeSky = useSkyDescriber();

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') selectObject(centeredObjectId);
    else AccessibilityInfo.announceForAccessibility(describeSky() ?? t('common.loading'));
  }

  return (
    <View
      accessible
      role="button"
      aria-label={name ?? t('sky.view')}
      accessibilityHint={t('sky.ring.hint')}
      accessibilityActions={[
        { name: 'activate' },
        { name: 'describe', label: t('guide.speech.describeAction') },
      ]}
      onAccessibilityAction={handleAction}
      style={StyleSheet.absoluteFill}
    />
  );
}
