import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import galaxySound from '../../../assets/sounds/galaxy.wav';
import { createGalaxyRenderer } from '../../rendering/journeys/galaxyRenderer';

import { JourneyAction } from './JourneyAction';
import { JourneyCanvas } from './JourneyCanvas';
import { JourneyFrame } from './JourneyFrame';
import { LandmarkPanel } from './LandmarkPanel';
import { useGalaxyController } from './useGalaxyController';

export function GalaxyJourney(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { controller, hasSensors } = useGalaxyController();
  const isFollowingSensors = useStore(controller.store, (state) => state.isFollowingSensors);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => controller.drag(changeX / width, changeY / width))
      .onEnd(({ velocityX, velocityY }, isCompleted) => {
        if (isCompleted) controller.fling(velocityX / width / 1000, velocityY / width / 1000);
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => controller.multiplyZoom(scaleChange));
    // In a race, a first finger that moves before the second lands would rule the pinch out.
    return Gesture.Simultaneous(pinch, pan);
  }, [controller, width]);

  return (
    <JourneyFrame
      title={t('journeys.galaxy.title')}
      pictureLabel={t('journeys.galaxy.picture')}
      canvas={<JourneyCanvas loop={controller.loop} createRenderer={createGalaxyRenderer} />}
      gesture={gesture}
      sound={galaxySound}
      testID="galaxy-journey"
    >
      {hasSensors && (
        <JourneyAction
          icon={isFollowingSensors ? 'hand-left-outline' : 'navigate-outline'}
          label={t(isFollowingSensors ? 'journeys.galaxy.holdView' : 'journeys.galaxy.followPhone')}
          onPress={() => controller.setIsFollowingSensors(!isFollowingSensors)}
          testID="galaxy-sensors"
        />
      )}
      <LandmarkPanel controller={controller} />
    </JourneyFrame>
  );
}
