import { openHarness } from './harness/openHarness';
import { expect, openApp, setPreviewState, test } from './support/app';
import {
  dragHorizontally,
  getImageWidth,
  openGallery,
  openJourney,
  slideTo,
  zoomByDoubleTap,
} from './support/journeys';
import { pinchOut, pointAt } from './support/sky';

const HARNESS_FILE = require.resolve('./harness/journeyHarness.ts');

test.describe('rendered pixels', () => {
  for (const { distance, expectedDeg } of [
    { distance: 5, expectedDeg: 27.695 },
    { distance: 10, expectedDeg: 14.269 },
  ]) {
    test(`the shadow at r = ${distance} is within 2% of ${expectedDeg}°`, async ({ page }) => {
      const call = await openHarness(page, HARNESS_FILE);
      for (const radiusDeg of await call('measureShadowRadiiDeg', distance, [-50, -20, 10, 40])) {
        expect(Math.abs(radiusDeg / expectedDeg - 1)).toBeLessThan(0.02);
      }
    });
  }

  test('the photograph shows the Andromeda Galaxy at its true position', async ({ page }) => {
    const call = await openHarness(page, HARNESS_FILE);
    const coordinates = { rightAscensionDeg: 10.685, declinationDeg: 41.269 };
    expect(await call('measureBrightestOffsetDeg', coordinates)).toBeLessThan(0.3);
  });
});

test.describe('inside the galaxy', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, pointAt('dso-M42'));
    await openJourney(page, 'galaxy-card');
    await expect(page.getByTestId('landmark-name')).toHaveText('Centre of the galaxy');
  });

  test('the view follows the phone from one landmark to another', async ({ page }) => {
    await page.getByTestId('galaxy-sensors').click();
    await expect(page.getByTestId('landmark-name')).toHaveText('Orion Nebula');
    const { azimuth, altitude } = pointAt('dso-M31');
    await setPreviewState(page, { azimuthDeg: azimuth, altitudeDeg: altitude });
    await expect(page.getByTestId('landmark-name')).toHaveText('Andromeda Galaxy');
  });

  test('dragging turns away from the landmark that the button stepped to', async ({ page }) => {
    await page.getByTestId('landmark-next').click();
    await expect(page.getByTestId('landmark-name')).toHaveText('Great Rift');
    await dragHorizontally(page, 340, 300, -280);
    await expect(page.getByTestId('landmark-name')).not.toHaveText('Great Rift');
  });
});

test.describe('into a black hole', () => {
  test('the fall plays by itself, and the clock slows', async ({ page }) => {
    await openApp(page);
    await openJourney(page, 'black-hole-card');
    const readRatio = async () => Number(await page.getByTestId('clock-ratio').textContent());
    await expect.poll(readRatio).toBeLessThan(await readRatio());
  });

  test('with reduced motion the journey waits at 20 radii for the slider', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page);
    await openJourney(page, 'black-hole-card');
    await expect(page.getByTestId('fall-distance')).toHaveText('20 horizon radii');
    await expect(page.getByTestId('clock-ratio')).toHaveText('0.975');

    await slideTo(page, 1);
    await expect(page.getByTestId('fall-distance')).toHaveText('1.01 horizon radii');
    await expect(page.getByTestId('clock-ratio')).toHaveText('0.100');
    await page.getByTestId('clock-ratio-mark').click();
    await expect(page.getByText('Schwarzschild, 1916')).toBeVisible();
  });
});

for (const cardTestId of ['galaxy-card', 'black-hole-card'] as const) {
  test(`leaving the journey of ${cardTestId} frees its GL context and stops its sound`, async ({
    page,
  }) => {
    const audioCalls = [];
    page.on('console', (message) => {
      if (message.text().startsWith('Audio: loop')) audioCalls.push(message.text());
    });
    await openApp(page);
    await openJourney(page, cardTestId);
    const canvas = page.getByTestId('journey-canvas').locator('canvas');
    const gl = await canvas.evaluateHandle((element) => element.getContext('webgl2'));
    const isContextLost = () => gl.evaluate((context) => context.isContextLost());
    await page.getByTestId('journey-sound').click();
    await expect(page.getByTestId('journey-sound-note')).toContainText('Synthesised');
    expect(await isContextLost()).toBe(false);

    await page.getByTestId('screen-back').click();
    await expect.poll(isContextLost).toBe(true);
    await expect.poll(() => audioCalls).toEqual(['Audio: loop started', 'Audio: loop stopped']);
  });
}

test.describe('the gallery', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openGallery(page);
    await expect(page.getByTestId(/^gallery-tile-/)).toHaveCount(20);
  });

  test('a double tap zooms an image, which a drag then pans', async ({ page }) => {
    await page.getByTestId('gallery-tile-orion').click();
    await expect(page.getByTestId('gallery-credit')).toContainText('M. Robberto');
    await zoomByDoubleTap(page, 'orion');
    await expect.poll(() => getImageWidth(page, 'orion')).toBeCloseTo(2560, 0);

    const getLeft = async () => (await page.getByTestId('gallery-image-orion').boundingBox()).x;
    const startLeft = await getLeft();
    await dragHorizontally(page, 300, 400, -200);
    await expect.poll(getLeft).toBeLessThan(startLeft - 100);
  });

  test('a pinch zooms an image', async ({ page }) => {
    await page.getByTestId('gallery-tile-ngc300').click();
    await page.getByTestId('gallery-image-ngc300').waitFor();
    await pinchOut(page, 3);
    await expect.poll(() => getImageWidth(page, 'ngc300')).toBeGreaterThan(600);
  });

  test('a swipe shows the next image, whose subject the sky then guides to', async ({ page }) => {
    await page.getByTestId('gallery-tile-ngc3603').click();
    await expect(page.getByTestId('gallery-title')).toHaveText('NGC 3603');
    await dragHorizontally(page, 360, 330, -320);
    await expect(page.getByTestId('gallery-title')).toHaveText('Pencil Nebula');
    await page.getByTestId('gallery-find').click();
    await expect(page.getByTestId('guide-card')).toContainText('Pencil Nebula');
  });
});
