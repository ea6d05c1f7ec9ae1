import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';

import type { PictureRequest } from './pictureQueue';
import { usePicture } from './usePicture';

export interface PictureCallbacks {
  /** Called each time a picture for the current props is on screen, and so can be captured. */
  onReady?: () => void;
  /** Called if it could not be rendered. Mount the component again to retry. */
  onError?: () => void;
}

interface RenderedImageProps extends PictureCallbacks {
  request: PictureRequest;
  placeholder: ReactNode;
  fallback: ReactNode;
  /** Keeps the last picture until the next is ready. It suits a subject that changes little. */
  keepsPrevious?: boolean;
}

/** Fills its parent with a picture from the offscreen renderer. */
export function RenderedImage(props: RenderedImageProps): ReactElement {
  // A new palette starts afresh, so that a coloured picture never lingers in night vision.
  return <PaletteImage key={String(useTheme().isNightVision)} {...props} />;
}

function PaletteImage(props: RenderedImageProps): ReactNode {
  const { request, placeholder, fallback, keepsPrevious, onReady, onError } = props;
  const { uri, hasFailed, reportUnreadable } = usePicture(request);
  const [loadedUri, setLoadedUri] = useState<string>();
  const shownUri = uri ?? (keepsPrevious ? loadedUri : undefined);
  const isReady = uri !== undefined && uri === loadedUri;

  const notifyReady = useEffectEvent(() => onReady?.());
  const notifyError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (isReady) notifyReady();
    if (hasFailed) notifyError();
  }, [isReady, hasFailed, uri]);

  if (hasFailed) return fallback;
  if (!shownUri)
    return (
      <View style={StyleSheet.absoluteFill} testID="picture-loading">
        {placeholder}
      </View>
    );
  return (
    <Image
      testID={isReady ? 'picture-ready' : undefined}
      source={{ uri: shownUri }}
      style={StyleSheet.absoluteFill}
      contentFit="fill"
      // The file is already a cache entry.
      cachePolicy="memory"
      accessible={false}
      accessibilityLabel=""
      onLoad={() => setLoadedUri(shownUri)}
      onError={reportUnreadable}
    />
  );
}
