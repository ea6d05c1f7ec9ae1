import { expect, type Page } from '@playwright/test';

import { createSampleBackup, SAMPLE_NOW } from '../../test/sampleKeepsakes';
import { setWheel } from '../support/app';
import { downloadFrom, goBack, pickBackupFile, restoreBackupFile } from '../support/keepsakes';
import { pointAt, tapCenteredObject } from '../support/sky';

import type { Scene } from './scene';

async function waitForCharts(page: Page) {
  const charts = page.getByTestId('sky-chart').filter({ visible: true });
  await charts.first().waitFor();
  for (const chart of await charts.all()) {
    await expect(chart.getByTestId('picture-ready')).toBeAttached({ timeout: 90_000 });
  }
}

const ANTALYA = { latitudeDeg: 36.9, longitudeDeg: 30.7, elevationM: 0 };

export const scenes: Scene[] = [
  {
    name: 'object-poster',
    parameters: pointAt('hip-80763', '2027-07-03T20:00:00Z', ANTALYA),
    async prepare(page) {
      await expect(page.getByTestId('center-ring-label')).toHaveText(/antares/i);
      await tapCenteredObject(page);
      await page.getByTestId('object-keep').click();
      await page.getByTestId('poster-preview').getByTestId('picture-ready').waitFor();
    },
  },
  {
    name: 'credits',
    async prepare(page, capture) {
      await page.getByTestId('tab-you').click();
      await page.getByTestId('no-nights').waitFor();
      await capture('you-first-day');

      await page.getByTestId('year-card').click();
      await page.getByTestId('year-first-day').waitFor();
      await capture('year-in-light-first-day');
      await goBack(page);

      await page.getByTestId('andromeda-card').click();
      await page.getByTestId('andromeda-write').waitFor();
      await capture('andromeda-empty');
      await page.getByTestId('andromeda-write').click();
      await page.getByTestId('andromeda-text').waitFor();
      await capture('andromeda-editor');
      await goBack(page);
      await goBack(page);

      await page.getByTestId('add-night').click();
      await waitForCharts(page);
      await capture('night-editor');
      await page.getByTestId('night-title').fill('The night Emine was born');
      await setWheel(page, 'year', 1850);
      await capture('night-editor-error');
      await goBack(page);
      await page.getByTestId('confirm-button').click();

      await page.getByTestId('open-settings').click();
      await page.getByTestId('settings-screen').waitFor();
      await capture('settings');
      await page.getByTestId('settings-backup').scrollIntoViewIfNeeded();
      await capture('settings-end');
      await page.getByTestId('settings-backup').click();
      await page.getByTestId('backup-screen').waitFor();
      await capture('backup');
      await pickBackupFile(page, Buffer.from('A shopping list'));
      await page.getByTestId('backup-failure').waitFor();
      await capture('backup-refused');
      await goBack(page);
      await page.getByTestId('settings-credits').click();
      await page.getByTestId('credits-screen').waitFor();
    },
  },
  {
    name: 'posters',
    parameters: { time: SAMPLE_NOW, photos: 'denied' },
    async prepare(page, capture) {
      await restoreBackupFile(page, await createSampleBackup(5, 141));
      await waitForCharts(page);
      await capture('you');

      await page.getByTestId('all-nights').click();
      await waitForCharts(page);
      await capture('saved-nights');
      await goBack(page);

      await page.getByTestId('andromeda-card').click({ position: { x: 20, y: 20 } });
      await page.getByTestId('milestone-passed').first().waitFor();
      await capture('andromeda');
      await goBack(page);

      await page.getByTestId('year-card').click();
      await page.getByTestId('year-night-count').waitFor();
      await capture('year-in-light');
      await page.getByTestId('year-sightings').click();
      await page.getByTestId('sighting-row').first().waitFor();
      await capture('sightings');
      await goBack(page);
      await goBack(page);

      await page.getByTestId('night-tile').filter({ hasText: 'Deniz' }).click();
      await page.getByTestId('saved-night').waitFor();
      await waitForCharts(page);
      await capture('saved-night');
      await page.getByTestId('night-poster').click();
      await page.getByTestId('poster-name').fill('Elif');
      await page.getByTestId('poster-preview').scrollIntoViewIfNeeded();
      await waitForCharts(page);
      await capture('poster-composer');
      await downloadFrom(page, 'poster-share');
      await page.getByTestId('poster-save').click();
      await page.getByTestId('poster-denied').waitFor();
      await capture('poster-photos-denied');
      await goBack(page);
      await goBack(page);

      await page.getByTestId('open-posters').click();
      await page.getByTestId('poster-tile').locator('img').waitFor();
    },
  },
];
