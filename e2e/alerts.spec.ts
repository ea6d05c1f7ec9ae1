import { openAlerts } from './support/alerts';
import { expect, openApp, test } from './support/app';

test('switching shower alerts on schedules them and shows the last check', async ({ page }) => {
  await openApp(page);
  await openAlerts(page);
  const scheduled = page.waitForEvent('console', (message) =>
    message.text().includes('Perseids peak tonight'),
  );

  await page.getByTestId('alert-meteor').click();

  await scheduled;
  await expect(page.getByTestId('alert-meteor-status')).toContainText('Checked 15 Jan 22:0');
});

test('a refused permission is explained, and the alert stays off', async ({ page }) => {
  await openApp(page, { notifications: 'denied' });
  await openAlerts(page);
  await page.getByTestId('alert-meteor').click();
  await expect(page.getByTestId('alerts-denied')).toBeVisible();
  await expect(page.getByTestId('alert-meteor')).toHaveAttribute('aria-checked', 'false');
});

test('the nova alert’s link starts guidance to the star', async ({ page }) => {
  await openApp(page, { link: 'starthread://guide/hip-78322' });
  await expect(page.getByTestId('guide-card')).toContainText(/T Cor|Blaze/);
});
