import { createDistanceFigure } from '../../astronomy/figures/distanceFigures';
import { computeObjectPosition } from '../../astronomy/objectPosition';
import type { Figure } from '../../catalog/figure';
import type { GalleryImage } from '../../catalog/galleryImages';
import { getSkyObject } from '../../catalog/objects';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';

/** The present distance to the subject of `image`. Null for the deep field, which has many. */
export function useSubjectDistance(image: GalleryImage): Figure | null {
  const site = useSite();
  const timeMs = useCurrentTime();
  const subject = getSkyObject(image.objectId)!;
  return createDistanceFigure(subject, computeObjectPosition(subject, timeMs, site));
}
