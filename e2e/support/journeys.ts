import { expect, type Page } from '@playwright/test';

/** Opens a journey from the Explore tab, and waits for its picture to load. */
export async function openJourney(page: Page, cardTestId: 'galaxy-card' | 'black-hole-card') {
  await page.getByTestId('tab-explore').click();
  await page.getByTestId(cardTestId).click();
  await page.getByTestId('journey-canvas').waitFor();
  await page.getByTestId('journey-loading').waitFor({ state: 'detached' });
}

export async function openGallery(page: Page) {
  await page.getByTestId('tab-explore').click();
  await page.getByTestId('gallery-card').click();
  await page.getByTestId('gallery').waitFor();
}

/** Drags from the point (`x`, `y`) to the right by `deltaX`. */
export async function dragHorizontally(page: Page, x: number, y: number, deltaX: number) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y, { steps: 8 });
  await page.mouse.up();
}

/** Drags the distance slider to `progress`, from 0 to 1. */
export async function slideTo(page: Page, progress: number) {
  const { x, y, width, height } = (await page.getByTestId('fall-slider').boundingBox())!;
  // The end of the track is reached only by moving past it.
  const endX = progress === 1 ? x + width + 8 : x + width * progress;
  await dragHorizontally(page, x + 4, y + height / 2, endX - x - 4);
}

/** Double-taps a gallery image until it zooms, since a slow machine can split a double tap. */
export async function zoomByDoubleTap(page: Page, imageId: string) {
  await expect(async () => {
    await page.mouse.dblclick(180, 280, { delay: 20 });
    await expect.poll(() => getImageWidth(page, imageId), { timeout: 3000 }).toBeGreaterThan(1100);
  }).toPass({ timeout: 30_000 });
}

export async function getImageWidth(page: Page, imageId: string) {
  return (await page.getByTestId(`gallery-image-${imageId}`).boundingBox())!.width;
}
