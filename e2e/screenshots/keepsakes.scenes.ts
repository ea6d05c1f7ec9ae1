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

const LONG_MESSAGE =
  'We were here, on a small blue world, and on clear nights we went outside with our children and looked up at you for a long, long time.';
const LONG_TITLE = 'Şükrü’yle İğneada’da ilk kez Samanyolu’nu gördüğümüz gece';
const ANTALYA = { latitudeDeg: 36.9, longitudeDeg: 30.7, elevationM: 0 };

export const scenes: Scene[] = [
  {
    name: 'poster-enlarged',
    parameters: pointAt('hip-80763', '2027-07-03T20:00:00Z', ANTALYA),
    async prepare(page, capture) {
      await expect(page.getByTestId('center-ring-label')).toHaveText(/antares/i);
      await tapCenteredObject(page);
      await page.getByTestId('object-keep').click();
      await page.getByTestId('poster-preview').getByTestId('picture-ready').waitFor();
      await capture('object-poster');
      await page.getByTestId('poster-title').fill(LONG_TITLE);
      await page.getByTestId('poster-name').fill('Ayşegül Çağlayan-Büyükdoğanay');
      await page.getByTestId('poster-preview').click();
      await page.getByTestId('poster-preview').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'credits',
    // Berlin's clocks go forward on this date, and back on 31 October.
    parameters: { time: '2027-03-28T19:00:00Z', lat: 52.52, lon: 13.4 },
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
      await page.getByTestId('andromeda-text').fill(LONG_MESSAGE);
      await page.getByTestId('andromeda-save').click();
      await page.getByTestId('andromeda-edit').waitFor();
      await capture('andromeda-just-sent');
      await page.getByTestId('andromeda-edit').click();
      await page.getByTestId('andromeda-text').fill(`${LONG_MESSAGE} Write back.`);
      await capture('andromeda-too-long');
      await page.getByTestId('andromeda-text').fill('Write back.');
      await page.getByTestId('andromeda-save').click();
      await page.getByTestId('andromeda-delete').click();
      await capture('andromeda-deletion');
      await page.getByTestId('confirm-button').click();
      await page.getByTestId('andromeda-write').waitFor();
      await goBack(page);

      await page.getByTestId('add-night').click();
      await waitForCharts(page);
      await capture('night-editor');
      await page.getByTestId('night-title').fill('The night Emine was born');
      await setWheel(page, 'hour', 2);
      await capture('night-editor-clocks-forward');
      await setWheel(page, 'month', 10);
      await setWheel(page, 'day', 31);
      await capture('night-editor-clocks-back');
      await page.getByTestId('night-title').scrollIntoViewIfNeeded();
      await setWheel(page, 'year', 1850);
      await expect(page.getByTestId('night-date-error')).toBeInViewport({ ratio: 0.99 });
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
      await pickBackupFile(page, await createSampleBackup(2, 3));
      await page.getByTestId('backup-restored').waitFor();
      await capture('backup-restored');
      await goBack(page);
      await page.getByTestId('settings-credits').click();
      await page.getByTestId('credits-screen').waitFor();
    },
  },
  {
    name: 'posters-empty',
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
      await page.getByTestId('milestone-time').last().scrollIntoViewIfNeeded();
      await capture('andromeda-end');
      await page.getByTestId('milestone-time').last().click();
      await capture('andromeda-how-we-know');
      await goBack(page);
      await goBack(page);

      await page.getByTestId('year-card').click();
      await page.getByTestId('year-night-count').waitFor();
      await capture('year-in-light');
      await page.getByTestId('year-sightings').click();
      await page.getByTestId('sighting-row').first().waitFor();
      await capture('sightings');
      await page.getByTestId('sighting-row').first().click();
      await capture('sighting-editor');
      await page.getByTestId('sighting-delete').click();
      await page.getByTestId('confirm-button').click();
      await page.getByTestId('sighting-editor').waitFor({ state: 'detached' });
      await goBack(page);
      await goBack(page);

      await page.getByTestId('night-tile').filter({ hasText: 'Deniz' }).click();
      await page.getByTestId('saved-night').waitFor();
      await waitForCharts(page);
      await capture('saved-night');
      await page.getByTestId('night-story').click();
      await capture('saved-night-how-we-know');
      await goBack(page);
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
      await capture('posters');
      await page.getByTestId('poster-tile').click();
      await page.getByTestId('poster-delete').click();
      await capture('poster-deletion');
      await page.getByTestId('confirm-button').click();
      await page.getByTestId('no-posters').waitFor();
    },
  },
];
