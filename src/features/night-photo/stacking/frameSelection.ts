import { IDENTITY, MIN_STAR_COUNT, registerStars, type RigidTransform } from './registration';
import type { DetectedStar } from './starExtraction';

/** A frame whose stars have less than this share of the reference's contrast was shaken. */
const MIN_SHARPNESS = 0.65;

interface FrameSelection {
  /** The frame's index in the stack. The reference has index 0. */
  stackIndex: number;
  transform: RigidTransform;
}

interface FrameSelector {
  /** Returns null for a frame that is dropped. */
  selectFrame(stars: DetectedStar[]): FrameSelection | null;
  getStackedCount(): number;
}

/**
 * Decides which frames are stacked. The first frame is the likeliest to be shaken, so the reference
 * can be replaced until a second frame has matched it.
 */
export function createFrameSelector(): FrameSelector {
  let referenceStars: DetectedStar[] = [];
  let latestTransform = IDENTITY;
  let stackedCount = 0;

  return {
    selectFrame(stars) {
      if (stars.length < MIN_STAR_COUNT) return null;
      const registration = registerStars(referenceStars, stars, latestTransform);
      const isBetterReference = !registration || registration.sharpness > 1 / MIN_SHARPNESS;
      if (stackedCount <= 1 && isBetterReference) {
        referenceStars = stars;
        stackedCount = 1;
        return { stackIndex: 0, transform: IDENTITY };
      }
      if (!registration || registration.sharpness < MIN_SHARPNESS) return null;
      latestTransform = registration.transform;
      return { stackIndex: stackedCount++, transform: latestTransform };
    },
    getStackedCount: () => stackedCount,
  };
}
