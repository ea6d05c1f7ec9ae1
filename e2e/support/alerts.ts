import type { Page } from '@playwright/test';

export async function openAlerts(page: Page) {
  await page.getByTestId('tab-you').click();
  await page.getByTestId('open-settings').click();
  await page.getByTestId('settings-alerts').click();
}
