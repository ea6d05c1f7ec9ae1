import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import blackHoleSound from '../../../assets/sounds/blackHole.wav';
import { createBlackHoleRenderer } from '../../rendering/journeys/blackHoleRenderer';

import { FallControls } from './FallControls';
import { JourneyCanvas } from './JourneyCanvas';
import { JourneyFrame } from './JourneyFrame';
import { createFallController, getFallStage } from './fallController';

/** Every pixel traces a ray, and the picture has no text that needs more. */
const MAX_PIXELS_PER_POINT = 2;
const ORBIT_DEG_PER_POINT = 0.2;

export function BlackHoleJourney(): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(() => createFallController(isMotionReduced));
  const stage = useStore(controller.store, ({ progress }) => getFallStage(progress));
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) =>
          controller.orbit(changeX * ORBIT_DEG_PER_POINT, changeY * ORBIT_DEG_PER_POINT),
        ),
    [controller],
  );

  return (
    <JourneyFrame
      title={t('journeys.blackHole.title')}
      caption={t(`journeys.blackHole.stages.${stage}`)}
      pictureLabel={t('journeys.blackHole.picture')}
      canvas={
        <JourneyCanvas
          loop={controller.loop}
          createRenderer={createBlackHoleRenderer}
          maxPixelsPerPoint={MAX_PIXELS_PER_POINT}
        />
      }
      gesture={gesture}
      sound={blackHoleSound}
      testID="black-hole-journey"
    >
      <FallControls controller={controller} />
    </JourneyFrame>
  );
}
