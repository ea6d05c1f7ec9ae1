import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Closes the screen in front. Those beneath it stay mounted but hidden. */
export async function goBack(page: Page) {
  await page.getByTestId('screen-back').filter({ visible: true }).last().click();
}

export async function openBackupScreen(page: Page) {
  await page.getByTestId('tab-you').click();
  await page.getByTestId('open-settings').click();
  await page.getByTestId('settings-backup').click();
}

/** On the backup screen, picks a file with `content`. */
export async function pickBackupFile(page: Page, content: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('backup-import').click();
  await (
    await fileChooser
  ).setFiles({ name: 'backup.txt', mimeType: 'text/plain', buffer: content });
}

/** Restores a backup, starting from any tab and ending on the You tab. */
export async function restoreBackupFile(page: Page, content: Buffer) {
  await openBackupScreen(page);
  await pickBackupFile(page, content);
  await page.getByTestId('backup-restored').waitFor({ timeout: 300_000 });
  await goBack(page);
  await goBack(page);
}

/** Presses a button that saves or shares a file, and returns that file's content. */
export async function downloadFrom(page: Page, testId: string) {
  const download = page.waitForEvent('download', { timeout: 120_000 });
  await page.getByTestId(testId).click();
  return readFile(await (await download).path());
}
