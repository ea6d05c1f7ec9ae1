export type BurstFailure = 'aborted' | 'noSpace' | 'tooFewStars' | 'tooFewFrames';

/** A burst that ended for a reason that the screen explains. */
export class BurstError extends Error {
  readonly failure: BurstFailure;

  constructor(failure: BurstFailure) {
    super(`The burst ended with failure "${failure}".`);
    this.failure = failure;
  }
}
