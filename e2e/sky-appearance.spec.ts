import {
  expect,
  openApp,
  setWheel,
  test,
  toggleNightVision,
  waitUntilSettingsAreStored,
} from './support/app';
import { findMaxGreenOrBlue } from './support/pixels';
import { pinchOut, pointAt, tapCenteredObject, toggleMenuSwitch } from './support/sky';

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  async function pinchBeyondLimit(page) {
    for (let pinchCount = 0; pinchCount < 3; pinchCount += 1) await pinchOut(page, 8);
  }

  test('acceptance check 5: a pinch stops at 8× over the camera and at 16× in the rendered sky', async ({
    page,
  }) => {
    await openApp(page);
    await page.getByTestId('camera-button').click();
    await page.getByTestId('camera-preview').waitFor();
    await pinchBeyondLimit(page);
    await expect(page.getByTestId('zoom-pill')).toHaveText('8×');

    await page.getByTestId('camera-button').click();
    await pinchBeyondLimit(page);
    await expect(page.getByTestId('zoom-pill')).toHaveText('16×');
  });
});

test('the camera picture is scaled by the zoom, to stay under its labels', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('camera-button').click();
  await page.getByTestId('zoom-in').click();
  await expect
    .poll(() => page.getByTestId('camera-preview').boundingBox())
    .toEqual({ x: -97.5, y: -211, width: 585, height: 1266 });
});

test('a denied camera explains itself and leaves the rendered sky', async ({ page }) => {
  await openApp(page, { camera: 'denied' });
  await page.getByTestId('camera-button').click();
  await expect(page.getByTestId('camera-denied')).toContainText('Open Settings');
  await expect(page.getByTestId('camera-preview')).toBeHidden();
});

test('night vision leaves no pixel with green or blue above 8', async ({ page }) => {
  const maxima: Record<string, number> = {};
  async function measure(name: string, testId: string) {
    await page.getByTestId(testId).first().waitFor();
    maxima[name] = await findMaxGreenOrBlue(await page.screenshot());
  }
  await openApp(page, pointAt('jupiter'));
  await toggleNightVision(page);

  await measure('sky', 'picture-ready');
  await page.getByTestId('camera-button').click();
  await measure('toast', 'toast');
  await tapCenteredObject(page);
  await measure('object sheet', 'object-sheet');
  await page.getByTestId('object-sheet-close').click();
  await page.getByTestId('tab-explore').click();
  await measure('explore', 'tab-explore');
  await page.getByTestId('tab-you').click();
  await measure('you', 'open-settings');

  expect(Object.entries(maxima).filter(([, maximum]) => maximum > 8)).toEqual([]);
});

test('night vision is still on after a restart', async ({ page }) => {
  await openApp(page);
  await toggleNightVision(page);
  await waitUntilSettingsAreStored(page);
  await openApp(page);
  expect(await findMaxGreenOrBlue(await page.screenshot())).toBeLessThanOrEqual(8);
});

test('the invisible layer puts Voyager 1 in its direction', async ({ page }) => {
  await openApp(page, pointAt('voyager-1', '2027-07-03T21:00:00Z'));
  await toggleMenuSwitch(page, 'invisible-layer-toggle');
  await expect(page.getByTestId('center-ring-label')).toHaveText('VOYAGER 1');
});

test('the scrubber moves the sky, and one tap returns to now', async ({ page }) => {
  await openApp(page, pointAt('hip-32349'));
  await page.getByTestId('place-chip').click();
  await page
    .getByTestId('time-scrubber')
    .locator('svg')
    .click({ position: { x: 220, y: 16 } });
  await expect(page.getByTestId('time-travel-notice')).toContainText('Not now');
  await expect(page.getByTestId('center-ring-label')).not.toHaveText('SIRIUS');

  await page.getByTestId('return-to-now').click();
  await expect(page.getByTestId('center-ring-label')).toHaveText('SIRIUS');
});

test('the date picker reaches 1900', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('place-chip').click();
  await page.getByTestId('pick-date').click();
  await setWheel(page, 'year', 1900);
  await expect(page.getByTestId('time-travel-notice')).toContainText('15 Jan 1900');
});

test('a drag that leaves the scrubber keeps the time at which it ended', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('place-chip').click();
  await page.getByTestId('time-scrubber').locator('svg').hover();
  await page.mouse.down();
  await page.mouse.move(2, 560, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByTestId('place-chip')).toContainText('15 Jan · 12:00');
});
