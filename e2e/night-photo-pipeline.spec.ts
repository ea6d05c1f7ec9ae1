import { expect, type Page, test } from '@playwright/test';

import { openHarness } from './harness/openHarness';

/** The height spans two bands, and ends in a partial strip and partial cells. */
const FRAME_SIZE = { width: 330, height: 498 };

async function stackSeededFrames(page: Page, options = {}) {
  const call = await openHarness(page, require.resolve('./harness/nightPhotoHarness.ts'));
  return call('stackSeededFrames', { ...FRAME_SIZE, ...options });
}

test.describe('40 seeded frames with noise, rotation, drift, a plane and a shake', () => {
  let result;

  test.beforeAll(async ({ browser }) => {
    const page = await browser.newPage();
    result = await stackSeededFrames(page);
    await page.close();
    expect(result.failure).toBeUndefined();
  });

  test('have at least 4.5 times less noise', () => {
    expect(result.singleFrame.noiseSigma / result.stack.noiseSigma).toBeGreaterThanOrEqual(4.5);
  });

  test('align every star within 0.5 px', () => {
    expect(result.stack.maxStarErrorPx).toBeLessThanOrEqual(0.5);
  });

  test('keep every star sharp', () => {
    expect(result.stack.minStarPeakFraction).toBeGreaterThan(0.7);
  });

  test('lose the trail of the plane', () => {
    expect(result.singleFrame.trailLight).toBeGreaterThan(100);
    expect(result.stack.trailLight).toBeLessThan(1);
  });

  test('drop only the shaken frame', () => {
    expect(result.droppedCount).toBe(1);
  });

  test('leave only the two pictures behind', () => {
    expect(result).toMatchObject({
      remainingFiles: ['burst/single-frame.jpg', 'burst/starthread-night-photo.jpg'],
      unreleasedFrameCount: 0,
    });
  });
});

for (const { cause, options, failure } of [
  { cause: 'an overcast sky', options: { cloudIndex: 0 }, failure: 'tooFewStars' },
  { cause: 'cloud after five frames', options: { cloudIndex: 5 }, failure: 'tooFewFrames' },
  { cause: 'a nearly full disk', options: { freeSpaceBytes: 60e6 }, failure: 'noSpace' },
  { cause: 'a disk that fills midway', options: { diskFullIndex: 3 }, failure: 'noSpace' },
  { cause: 'an abort midway', options: { abortIndex: 4 }, failure: 'aborted' },
]) {
  test(`${cause} ends the burst with ${failure} and leaves no file`, async ({ page }) => {
    expect(await stackSeededFrames(page, options)).toMatchObject({
      failure,
      remainingFiles: [],
      unreleasedFrameCount: 0,
    });
  });
}
