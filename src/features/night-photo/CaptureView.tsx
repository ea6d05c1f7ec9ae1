import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import type { CaptureFrame } from '../../services/burstCamera';
import { useKeepAwake } from '../../state/useKeepAwake';
import { sizes, spacing } from '../../theme';

import { Countdown } from './Countdown';
import { FittedBox } from './FittedBox';
import { FramedViewfinder } from './FramedViewfinder';
import { Shutter } from './Shutter';
import { FRAME_COUNT } from './stacking/frameStack';
import type { BurstProgress } from './stacking/takeNightPhoto';
import type { NightPhotoControls } from './useNightPhoto';
import { useSteadiness } from './useSteadiness';

const SENSOR_ASPECT_RATIO = 3 / 4;

/** Mounted only while the screen is visible, so that the camera and a countdown stop with it. */
export function CaptureView({ controls }: { controls: NightPhotoControls }): ReactElement | null {
  return useIsScreenVisible() ? <ActiveCaptureView controls={controls} /> : null;
}

function ActiveCaptureView({ controls }: { controls: NightPhotoControls }): ReactElement {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<{ captureFrame: CaptureFrame } | null>(null);
  const [isCountingDown, setIsCountingDown] = useState(false);
  const progress = controls.state.status === 'working' ? controls.state.progress : null;
  const steadiness = useSteadiness(progress === null);
  const isMoving = steadiness === 'moving';
  const isBusy = isCountingDown || progress !== null;
  useKeepAwake(true);

  function startBurst(): void {
    setIsCountingDown(false);
    if (camera) controls.startBurst(camera.captureFrame);
  }

  function cancel(): void {
    setIsCountingDown(false);
    controls.reset();
  }

  function renderNotice(): ReactElement | null {
    if (progress) {
      const count = progress.droppedCount;
      return count > 0 ? (
        <Notice
          drawing="pulse-outline"
          message={t('nightPhoto.dropped', { count })}
          testID="night-photo-dropped"
        />
      ) : null;
    }
    if (steadiness === 'unknown') return null;
    return (
      <Notice
        drawing={isMoving ? 'pulse-outline' : 'checkmark-circle-outline'}
        message={t(`nightPhoto.${steadiness}`)}
        testID={`night-photo-${steadiness}`}
      />
    );
  }

  return (
    <>
      <FittedBox
        aspectRatio={SENSOR_ASPECT_RATIO}
        renderContent={() => (
          <FramedViewfinder
            onReady={(captureFrame) => setCamera({ captureFrame })}
            onError={controls.reportCameraFailure}
            notice={renderNotice()}
          >
            {isCountingDown && <Countdown isHeld={isMoving} onFinish={startBurst} />}
          </FramedViewfinder>
        )}
      />
      <Instructions progress={progress} isCountingDown={isCountingDown} />
      <View style={styles.controls}>
        <View style={styles.side} />
        <Shutter
          fraction={computeFraction(progress)}
          isBusy={isBusy}
          isDisabled={camera === null}
          onPress={isBusy ? cancel : () => setIsCountingDown(true)}
        />
        <View style={styles.side}>
          {isCountingDown && isMoving && (
            <Button
              variant="text"
              label={t('nightPhoto.startAnyway')}
              onPress={startBurst}
              testID="night-photo-start-anyway"
            />
          )}
        </View>
      </View>
    </>
  );
}

function computeFraction(progress: BurstProgress | null): number {
  if (!progress) return 0;
  return progress.stage === 'capturing' ? progress.capturedCount / FRAME_COUNT : progress.fraction;
}

function Instructions({
  progress,
  isCountingDown,
}: {
  progress: BurstProgress | null;
  isCountingDown: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const stage = progress?.stage ?? (isCountingDown ? 'countdown' : 'aiming');
  const values = {
    frameCount: FRAME_COUNT,
    capturedCount: progress?.stage === 'capturing' ? progress.capturedCount : 0,
  };
  return (
    <View style={styles.instructions} testID={`night-photo-${stage}`}>
      <AppText
        variant="heading"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        role="heading"
      >
        {t(`nightPhoto.stages.${stage}.title`, values)}
      </AppText>
      <AppText
        variant="label"
        color="textSecondary"
        isCentered
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
      >
        {t(`nightPhoto.stages.${stage}.message`, values)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the viewfinder, and with it the frames, the same size throughout.
  instructions: { height: 118, justifyContent: 'center', gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  side: { flex: 1, minHeight: sizes.touchTarget },
});
