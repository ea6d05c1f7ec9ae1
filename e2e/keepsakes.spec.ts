import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createSampleBackup, SAMPLE_NOW } from '../test/sampleKeepsakes';

import { expect, openApp, setWheel, test, toggleNightVision } from './support/app';
import {
  downloadFrom,
  goBack,
  openBackupScreen,
  pickBackupFile,
  restoreBackupFile,
} from './support/keepsakes';
import { pointAt, tapCenteredObject } from './support/sky';
import { chooseTown } from './support/town';

const SKY_REGION = { left: 240, top: 280, width: 600, height: 600 };
const CAPTION_REGION = { left: 60, top: 1100, width: 960, height: 620 };

async function countPixels(
  image: Buffer,
  region,
  isMatch: (red: number, green: number, blue: number) => boolean,
) {
  const pixels = await sharp(image).extract(region).removeAlpha().raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (isMatch(pixels[offset], pixels[offset + 1], pixels[offset + 2])) pixelCount++;
  }
  return pixelCount;
}

const countStarPixels = (image: Buffer) =>
  countPixels(image, SKY_REGION, (_red, green, blue) => green > 150 && blue > 170);
const countGoldPixels = (image: Buffer) =>
  countPixels(image, CAPTION_REGION, (red, _green, blue) => red > 150 && red - blue > 80);

async function openNightEditor(page: Page, title: string) {
  await page.getByTestId('tab-you').click();
  await page.getByTestId('add-night').click();
  await page.getByTestId('night-title').fill(title);
}

async function openNightPoster(page: Page, title: string) {
  await openNightEditor(page, title);
  await page.getByTestId('night-save').click();
  await page.getByTestId('night-poster').click();
}

test('acceptance check 8: a poster saved with a blank name has the sky, no name and no coordinates', async ({
  page,
}) => {
  await openApp(page, { lat: 41.0123, lon: 28.9567 });
  await openNightPoster(page, 'Our night');
  await page.getByTestId('poster-name').fill('Elif Demir');
  const namedImage = await downloadFrom(page, 'poster-save');
  await page.getByTestId('poster-name').fill('  ');
  const image = await downloadFrom(page, 'poster-save');

  const { format, width, height, exif, xmp, iptc } = await sharp(image).metadata();
  expect({ format, width, height, exif, xmp, iptc }).toEqual({
    format: 'jpeg',
    width: 1080,
    height: 1920,
  });
  expect(await countStarPixels(image)).toBeGreaterThan(500);
  // The name is set in gold, as the town and date are.
  expect(await countGoldPixels(image)).toBeLessThan((await countGoldPixels(namedImage)) - 300);
  await expect(page.getByTestId('poster-preview')).toContainText(/STANBUL · 15 JANUARY 2027/);
  await expect(page.getByTestId('poster-preview')).not.toContainText(/Elif|from|41[.,]|28[.,]|°/);
});

test('a poster of an object shows its part of the sky', async ({ page }) => {
  await openApp(page, pointAt('hip-32349'));
  await expect(page.getByTestId('center-ring-label')).toHaveText(/sirius/i);
  await tapCenteredObject(page);
  await page.getByTestId('object-keep').click();
  const image = await downloadFrom(page, 'poster-share');

  // The object is drawn in the middle, three eighths of the way down.
  const objectRegion = { left: 535, top: 715, width: 10, height: 10 };
  expect(await countPixels(image, objectRegion, (_red, green) => green > 200)).toBeGreaterThan(50);
});

test('a poster saved in night vision keeps its colours', async ({ page }) => {
  await openApp(page);
  await toggleNightVision(page);
  await openNightPoster(page, 'Our night');
  expect(await countStarPixels(await downloadFrom(page, 'poster-save'))).toBeGreaterThan(500);
});

test('acceptance check 10: a night in 1850 is blocked with an error', async ({ page }) => {
  await openApp(page);
  await openNightEditor(page, 'Too long ago');
  await setWheel(page, 'year', 1850);

  await expect(page.getByTestId('night-date-error')).toContainText(
    '1850 is too early. Choose a date from 1900 to 2100.',
  );
  await expect(page.getByTestId('night-save')).toBeDisabled();
});

test('a date error scrolls into view on a short screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 540 });
  await openApp(page, { time: '2100-06-01T19:00:00Z' });
  await openNightEditor(page, 'Too far ahead');
  await setWheel(page, 'year', 2101);

  await expect(page.getByTestId('night-date-error')).toBeInViewport({ ratio: 0.99 });
});

test('a night in another town survives a restart, in that town’s time', async ({ page }) => {
  await openApp(page);
  await openNightEditor(page, 'Aroha was born');
  await page.getByTestId('night-town').click();
  await chooseTown(page, 'Auckland');
  await page.getByTestId('night-save').click();
  await page.getByTestId('saved-night').waitFor();

  await openApp(page);
  await page.getByTestId('tab-you').click();
  await page.getByRole('button', { name: /^Aroha was born/ }).click();
  await expect(page.getByTestId('night-moment')).toHaveText(
    /^Auckland · Friday,? 15 January 2027 · 22:00$/,
  );
});

test('a night can be edited and then deleted', async ({ page }) => {
  await openApp(page);
  await openNightEditor(page, 'First title');
  await page.getByTestId('night-save').click();
  await page.getByTestId('night-edit').click();
  await page.getByTestId('night-title').fill('Second title');
  await page.getByTestId('night-save').click();
  await expect(page.getByRole('heading', { name: 'Second title' })).toBeVisible();

  await page.getByTestId('night-delete').click();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByTestId('no-nights')).toBeVisible();
});

test('looking around a night opens its historical sky', async ({ page }) => {
  await openApp(page, { time: SAMPLE_NOW });
  await restoreBackupFile(page, await createSampleBackup(1, 0));
  await page.getByTestId('night-tile').click();
  await page.getByTestId('night-look-around').click();

  await expect(page.getByTestId('return-to-now')).toBeVisible();
  await expect(page.getByTestId('center-ring-label')).toHaveText(/saturn/i);
});

test('backup, wipe and restore give equal records and images', async ({ page, browser }) => {
  await openApp(page);
  await restoreBackupFile(page, readFileSync('test/fixtures/format-1/backup.txt'));
  await openNightPoster(page, 'Gece 🌙');
  await downloadFrom(page, 'poster-save');
  await goBack(page);
  await goBack(page);
  await openBackupScreen(page);
  const backup = await downloadFrom(page, 'backup-export');
  await page.close();

  const freshInstall = await browser.newPage();
  await openApp(freshInstall);
  await restoreBackupFile(freshInstall, backup);
  await openBackupScreen(freshInstall);
  const secondBackup = await downloadFrom(freshInstall, 'backup-export');
  await freshInstall.close();

  const listEntries = (content: Buffer) =>
    content
      .toString()
      .split('\n')
      .filter((line) => !line.includes('"type":"end"'))
      .sort();
  expect(listEntries(backup).filter((line) => line.includes('"type":"image"'))).toHaveLength(2);
  expect(listEntries(secondBackup)).toEqual(listEntries(backup));
});

test('a backup that was cut short is refused with its cause, and restores nothing', async ({
  page,
}) => {
  await openApp(page);
  await openBackupScreen(page);
  await pickBackupFile(page, (await createSampleBackup(3, 3)).subarray(0, -80));

  await expect(page.getByTestId('backup-failure')).toContainText('stops before its end');
  await expect(page.getByTestId('backup-count-nights')).toContainText('0');
});

test('Year in Light is shared as a story-sized picture', async ({ page }) => {
  await openApp(page, { time: SAMPLE_NOW });
  await restoreBackupFile(page, await createSampleBackup(0, 30));
  await page.getByTestId('year-card').click();
  await expect(page.getByTestId('year-night-count')).toHaveText('10');
  const image = await downloadFrom(page, 'year-share');

  expect(await sharp(image).metadata()).toMatchObject({ width: 1080, height: 1920 });
  expect(
    await countPixels(image, SKY_REGION, (red, _green, blue) => red > 150 && red - blue > 80),
  ).toBeGreaterThan(500);
});
