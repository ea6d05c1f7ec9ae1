import { type ReactElement, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useServices } from '../../state/servicesContext';
import { ThemeProvider } from '../../theme';

import { STORY_PIXEL_SIZE, STORY_WIDTH, type StoryProps } from './storyLayout';

type StoryRenderer = (props: StoryProps) => ReactElement;

interface StoryCapture {
  /** Mount it before the screen, whose opaque background then covers it. */
  captureStage: ReactElement | null;
  /** Draws a story at full resolution and in full colour. Resolves to a temporary JPEG's URI. */
  captureStory: (renderStory: StoryRenderer) => Promise<string>;
}

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

export function useStoryCapture(): StoryCapture {
  const { viewCapture } = useServices();
  const storyView = useRef<View>(null);
  const [story, setStory] = useState<ReactElement | null>(null);

  async function captureStory(renderStory: StoryRenderer): Promise<string> {
    try {
      await new Promise<void>((resolve, reject) => {
        setStory(
          renderStory({
            scale: STORY_PIXEL_SIZE.width / PixelRatio.get() / STORY_WIDTH,
            onReady: resolve,
            onError: () => reject(new Error('A picture in the story could not be rendered')),
          }),
        );
      });
      // An image reports its load one frame before it is composited.
      await waitForFrame();
      await waitForFrame();
      if (!storyView.current) throw new Error('The story was unmounted before its capture');
      return await viewCapture.captureJpeg(storyView.current, STORY_PIXEL_SIZE);
    } finally {
      setStory(null);
    }
  }

  const captureStage = story && (
    <View style={styles.stage} aria-hidden>
      <View ref={storyView} collapsable={false} style={styles.story} testID="captured-story">
        <ThemeProvider isNightVision={false}>{story}</ThemeProvider>
      </View>
    </View>
  );
  return { captureStage, captureStory };
}

const styles = StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  story: { position: 'absolute', top: 0, left: 0 },
});
