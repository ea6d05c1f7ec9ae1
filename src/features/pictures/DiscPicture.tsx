import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import type { BodyId } from '../../astronomy/bodies';
import type { Observer } from '../../astronomy/observer';
import { useTheme } from '../../theme';

import { RenderedImage } from './RenderedImage';
import { GlobeDrawing } from './drawings/GlobeDrawing';
import { createDiscRequest } from './pictureRequests';

interface DiscPictureProps {
  bodyId: BodyId;
  size: number;
  timeMs: number;
  observer: Observer;
}

/** The Sun, the Moon or a planet, lit and oriented as `observer` sees it at `timeMs`. */
export function DiscPicture({ bodyId, size, timeMs, observer }: DiscPictureProps): ReactElement {
  const { isNightVision } = useTheme();
  const conditions = { timeMs, observer, isNightVision, pixelRatio: PixelRatio.get() };
  return (
    <RenderedImage
      key={bodyId}
      request={createDiscRequest(bodyId, size, conditions)}
      placeholder={<GlobeDrawing bodyId={bodyId} opacity={0.16} />}
      fallback={<GlobeDrawing bodyId={bodyId} opacity={1} />}
      keepsPrevious
    />
  );
}
