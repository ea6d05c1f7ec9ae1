import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { MINUTE_MS } from '../src/astronomy/units';

import { advanceClock, expect, openApp, setPreviewState, test } from './support/app';
import { downloadFrom, goBack } from './support/keepsakes';
import {
  countMeteors,
  enterLimitingMagnitude,
  GEMINID_TIME,
  openMeteorCounter,
  openNightPhoto,
  setAppVisibility,
  startCounting,
  waitForNightPhoto,
} from './support/observing';

async function startGeminidCount(page: Page, parameters = {}) {
  await openApp(page, { time: GEMINID_TIME, ...parameters });
  await openMeteorCounter(page);
  await startCounting(page);
}

/** Restarts the app at `time`, and follows the You tab's card back to the open count. */
async function restartAt(page: Page, time: string) {
  await openApp(page, { time });
  await page.getByTestId('tab-you').click();
  await page.getByTestId('meteor-card').click();
}

async function pressAndConfirm(page: Page, testId: string) {
  await page.getByTestId(testId).click();
  await page.getByTestId('confirm-button').click();
}

/** The names of the night photo's files in the preview's cache. */
function listTemporaryFiles(page: Page) {
  return page.evaluate(async () => {
    async function listFiles(directory) {
      const entries = await Array.fromAsync(directory.values());
      const lists = entries.map((entry) =>
        entry.kind === 'file' ? [entry.name] : listFiles(entry),
      );
      return (await Promise.all(lists)).flat();
    }
    const names = await listFiles(await navigator.storage.getDirectory()).catch(() => [
      'changing.rgba',
    ]);
    return names.filter((name) => /\.rgba$|^single-frame|night-photo/.test(name));
  });
}

async function startBurst(page: Page) {
  await openApp(page);
  await openNightPhoto(page);
  await page.getByTestId('night-photo-shutter').click();
  await expect.poll(() => listTemporaryFiles(page)).not.toEqual([]);
}

test.describe('meteor counter', () => {
  test('acceptance check 11: Submit is disabled after a 10-minute session', async ({ page }) => {
    await startGeminidCount(page);
    await enterLimitingMagnitude(page, '5.5');
    await countMeteors(page, 'shower', Array(10).fill(60));
    await expect(page.getByTestId('meteor-clock')).toHaveText(/^1\d:\d\d$/);
    await expect(page.getByTestId('meteor-submit')).toBeDisabled();
    await expect(page.getByTestId('meteor-submit-note')).toContainText('more than 15 minutes');

    await pressAndConfirm(page, 'meteor-stop');
    await expect(page.getByTestId('meteor-session').getByTestId('meteor-submit')).toBeDisabled();
  });

  test('resumes a session after a reload with every tap', async ({ page }) => {
    await startGeminidCount(page);
    await countMeteors(page, 'sporadic', [60, 60]);
    await page.getByTestId('meteor-pad-shower').click({ clickCount: 6 });
    await expect(page.getByTestId('meteor-count-shower')).toHaveText('6');

    await restartAt(page, '2027-12-13T23:52:30Z');
    await expect(page.getByTestId('meteor-count-shower')).toHaveText('6');
    await expect(page.getByTestId('meteor-count-sporadic')).toHaveText('2');
  });

  test('turns a long interruption into a break', async ({ page }) => {
    await startGeminidCount(page);
    await countMeteors(page, 'shower', [60]);

    await restartAt(page, '2027-12-14T08:00:00Z');
    await page.getByTestId('meteor-resume').waitFor();
    await expect(page.getByTestId('meteor-clock')).toHaveText(/^1:\d\d$/);
  });

  test('exports a Turkish count across midnight UTC, with a break', async ({ page }) => {
    await startGeminidCount(page, { language: 'tr' });
    await enterLimitingMagnitude(page, '5,5');
    await countMeteors(page, 'shower', [60]);
    await page.getByTestId('meteor-magnitude-2').click();
    await page.getByTestId('meteor-pause').click();
    await advanceClock(page, 6 * MINUTE_MS);
    await page.getByTestId('meteor-resume').click();
    await page.getByTestId('meteor-pause').waitFor();
    await countMeteors(page, 'sporadic', Array(17).fill(60));
    await pressAndConfirm(page, 'meteor-submit');

    // The steps themselves take time, so the minutes are matched loosely.
    expect(String(await downloadFrom(page, 'export-counts'))).toMatch(
      /^DATE UT,START,END,Teff,RA,Dec,F,Lm,GEM,,SPO,\nDec 13 2027,235\d,001\d,0\.3[0-5],\d+,41,1\.00,5\.5,C,1,C,17\n$/,
    );
    expect(String(await downloadFrom(page, 'export-magnitudes'))).toMatch(/,GEM,{9}1,{5}\n$/);
  });

  test('deletes a past session', async ({ page }) => {
    await startGeminidCount(page);
    await pressAndConfirm(page, 'meteor-stop');
    await pressAndConfirm(page, 'session-delete');
    await expect(page.getByTestId('meteor-sessions-empty')).toBeVisible();
  });
});

test.describe('night photo', () => {
  test('goes from one press to a saved image without metadata', async ({ page }) => {
    await startBurst(page);
    await waitForNightPhoto(page);
    await expect(page.getByTestId('night-photo-result')).toContainText('39 frames in one');
    await expect(page.getByTestId('night-photo-result')).toContainText('1 shaken frame dropped');

    const { format, width, height, exif, xmp } = await sharp(
      await downloadFrom(page, 'night-photo-save'),
    ).metadata();
    expect({ format, width, height, exif, xmp }).toEqual({
      format: 'jpeg',
      width: 360,
      height: 480,
    });

    await goBack(page);
    await expect.poll(() => listTemporaryFiles(page)).toEqual([]);
  });

  test('waits for a moving phone to be still', async ({ page }) => {
    await openApp(page);
    await openNightPhoto(page);
    await setPreviewState(page, { panRateDegPerSec: 10 });
    await page.getByTestId('night-photo-moving').waitFor();
    await page.getByTestId('night-photo-shutter').click();
    await expect(page.getByTestId('night-photo-start-anyway')).toBeVisible();

    await setPreviewState(page, { panRateDegPerSec: 0 });
    await expect(page.getByTestId('night-photo-capturing')).toBeVisible();
  });

  test('removes its files when cancelled', async ({ page }) => {
    await startBurst(page);
    await page.getByTestId('night-photo-cancel').click();
    await expect(page.getByTestId('night-photo-aiming')).toBeVisible();
    await expect.poll(() => listTemporaryFiles(page)).toEqual([]);
  });

  test('stops and removes its files when the app is left', async ({ page }) => {
    await startBurst(page);
    await setAppVisibility(page, 'hidden');
    await expect(page.getByTestId('night-photo-interrupted')).toBeVisible();
    await expect.poll(() => listTemporaryFiles(page)).toEqual([]);
  });

  test('explains a sky with too few stars', async ({ page }) => {
    await openApp(page, { burst: 'cloudy' });
    await openNightPhoto(page);
    await page.getByTestId('night-photo-shutter').click();
    await expect(page.getByTestId('night-photo-tooFewStars')).toBeVisible();
  });

  test('explains a denied camera', async ({ page }) => {
    await openApp(page, { camera: 'denied' });
    await openNightPhoto(page);
    await expect(page.getByTestId('night-photo-denied')).toBeVisible();
  });
});
