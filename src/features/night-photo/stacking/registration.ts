import { maxBy, meanBy, medianBy, sumBy } from 'es-toolkit';

import type { DetectedStar } from './starExtraction';

export const MIN_STAR_COUNT = 4;

/** The share of the smaller star list that must match. */
const MIN_MATCH_FRACTION = 0.3;

/** A frame that has moved further than this since the previous one is not searched for. */
const MAX_JUMP_PX = 40;

/** The count of the brightest stars that propose a shift, and the most proposals that are tried. */
const ANCHOR_COUNT = 10;
const MAX_PROPOSAL_COUNT = 16;

const COARSE_TOLERANCE_PX = 3;
const FINE_TOLERANCE_PX = 1.5;

/** A rotation about the origin and then a shift, from the reference's pixels to a frame's. */
export interface RigidTransform {
  angleRad: number;
  shiftX: number;
  shiftY: number;
}

export const IDENTITY: RigidTransform = { angleRad: 0, shiftX: 0, shiftY: 0 };

export interface Registration {
  transform: RigidTransform;
  /** The stars' contrast relative to the reference. A shake smears them and lowers it. */
  sharpness: number;
}

interface StarPair {
  reference: DetectedStar;
  star: DetectedStar;
}

export function transformPoint(
  { angleRad, shiftX, shiftY }: RigidTransform,
  { x, y }: { x: number; y: number },
): { x: number; y: number } {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: cosine * x - sine * y + shiftX, y: sine * x + cosine * y + shiftY };
}

/** Pairs each reference star with the brightest star near its transformed position. */
function pairStars(
  references: readonly DetectedStar[],
  stars: readonly DetectedStar[],
  transform: RigidTransform,
  tolerancePx: number,
): StarPair[] {
  return references.flatMap((reference) => {
    const { x, y } = transformPoint(transform, reference);
    const star = stars.find(
      (candidate) =>
        Math.abs(candidate.x - x) <= tolerancePx && Math.abs(candidate.y - y) <= tolerancePx,
    );
    return star ? [{ reference, star }] : [];
  });
}

/** The least-squares rotation and shift. */
function fitTransform(pairs: readonly StarPair[]): RigidTransform {
  const from = {
    x: meanBy(pairs, ({ reference }) => reference.x),
    y: meanBy(pairs, ({ reference }) => reference.y),
  };
  const to = { x: meanBy(pairs, ({ star }) => star.x), y: meanBy(pairs, ({ star }) => star.y) };
  const angleRad = Math.atan2(
    sumBy(
      pairs,
      ({ reference, star }) =>
        (reference.x - from.x) * (star.y - to.y) - (reference.y - from.y) * (star.x - to.x),
    ),
    sumBy(
      pairs,
      ({ reference, star }) =>
        (reference.x - from.x) * (star.x - to.x) + (reference.y - from.y) * (star.y - to.y),
    ),
  );
  const rotated = transformPoint({ ...IDENTITY, angleRad }, from);
  return { angleRad, shiftX: to.x - rotated.x, shiftY: to.y - rotated.y };
}

/** `previous`, and its shifts that put a bright reference star on a bright star of the frame. */
function proposeTransforms(
  references: readonly DetectedStar[],
  stars: readonly DetectedStar[],
  previous: RigidTransform,
): RigidTransform[] {
  const proposals = [previous];
  for (const reference of references.slice(0, ANCHOR_COUNT)) {
    const expected = transformPoint(previous, reference);
    for (const star of stars.slice(0, ANCHOR_COUNT)) {
      const [jumpX, jumpY] = [star.x - expected.x, star.y - expected.y];
      if (Math.hypot(jumpX, jumpY) > MAX_JUMP_PX) continue;
      proposals.push({
        ...previous,
        shiftX: previous.shiftX + jumpX,
        shiftY: previous.shiftY + jumpY,
      });
    }
  }
  return proposals.slice(0, MAX_PROPOSAL_COUNT);
}

/**
 * Finds how a frame lies against the reference, starting from the `previous` frame's transform.
 * Both lists are brightest first. Returns null if too few stars agree.
 */
export function registerStars(
  references: readonly DetectedStar[],
  stars: readonly DetectedStar[],
  previous: RigidTransform,
): Registration | null {
  const minPairCount = Math.max(
    MIN_STAR_COUNT,
    MIN_MATCH_FRACTION * Math.min(references.length, stars.length),
  );
  const pairings = proposeTransforms(references, stars, previous).map((proposal) =>
    pairStars(references, stars, proposal, COARSE_TOLERANCE_PX),
  );
  const coarsePairs = maxBy(pairings, (pairing) => pairing.length) ?? [];
  if (coarsePairs.length < MIN_STAR_COUNT) return null;

  const pairs = pairStars(references, stars, fitTransform(coarsePairs), FINE_TOLERANCE_PX);
  if (pairs.length < minPairCount) return null;
  return {
    transform: fitTransform(pairs),
    sharpness: medianBy(pairs, ({ reference, star }) => star.contrast / reference.contrast),
  };
}
