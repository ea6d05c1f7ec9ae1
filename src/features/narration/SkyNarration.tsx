import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useLanguage } from '../../i18n';
import { findObject } from '../../state/findObject';
import { useServices } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { useSkyStore } from '../../state/skyStore';

import { useSkyDescriber } from './useSkyDescriber';

/** An object is named once it has stayed in the ring this long. */
const DWELL_MS = 1200;
/** About the pace of a synthetic voice. */
const CAPTION_MS_PER_CHARACTER = 75;

/**
 * With Speak sky on, describes the sky aloud with a caption, then names what rests in the ring.
 * With it off, the ring's name still goes to a screen reader.
 */
export function SkyNarration(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { speech } = useServices();
  const isVisible = useIsScreenVisible();
  const isSpeakOn = useSettings((settings) => settings.speak);
  const describeCurrentSky = useSkyDescriber();
  const [caption, setCaption] = useState<string | null>(null);

  async function speakDescription(): Promise<void> {
    const description = describeCurrentSky();
    if (description === null) return;
    setCaption(description);
    if (!(await speech.speak(description, language))) showToast('info', t('guide.speech.noVoice'));
  }

  const handleSwitchedOn = useEffectEvent(() => void speakDescription());
  useEffect(
    () =>
      useSettings.subscribe((settings, previous) => {
        if (settings.speak && !previous.speak) handleSwitchedOn();
      }),
    [],
  );

  const announceObject = useEffectEvent((objectId: string) => {
    const name = findObject(objectId)?.name[language];
    if (name === undefined) return;
    if (!isSpeakOn) AccessibilityInfo.announceForAccessibility(name);
    else if (caption === null) void speech.speak(name, language);
  });
  useEffect(() => {
    if (!isVisible) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useSkyStore.subscribe(({ centeredObjectId: objectId }, previous) => {
      if (objectId === previous.centeredObjectId) return;
      clearTimeout(timer);
      if (objectId !== null) timer = setTimeout(() => announceObject(objectId), DWELL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isVisible]);

  useEffect(() => {
    if (caption === null) return undefined;
    const timer = setTimeout(() => setCaption(null), caption.length * CAPTION_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [caption]);

  useEffect(
    () => (isSpeakOn && isVisible ? speech.stop : undefined),
    [speech, isSpeakOn, isVisible],
  );

  if (!isSpeakOn) return null;
  const describeAction = {
    label: t('guide.speech.describe'),
    onPress: () => void speakDescription(),
    testID: 'describe-sky',
  };
  return (
    <Notice
      drawing="volume-medium-outline"
      message={caption ?? t('guide.speech.on')}
      action={caption === null ? describeAction : undefined}
      testID="sky-narration"
    />
  );
}
