import { expect, openApp, setPreviewState, test, waitUntilSettingsAreStored } from './support/app';
import { chooseTown, openTownPicker } from './support/town';

test('keeps a chosen town after a restart, until the user returns to their position', async ({
  page,
}) => {
  await openApp(page);
  await openTownPicker(page);
  await chooseTown(page, 'tromso');
  await expect(page.getByTestId('place-chip')).toContainText('Tromsø');
  await waitUntilSettingsAreStored(page);

  await openApp(page);
  await expect(page.getByTestId('place-chip')).toContainText('Tromsø');

  await openTownPicker(page);
  await page.getByTestId('use-my-position').click();
  await expect(page.getByTestId('place-chip')).toContainText('İstanbul');
});

test('labels the last known position until a slow fix arrives', async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId('place-chip')).toContainText('İstanbul');
  await waitUntilSettingsAreStored(page);

  await openApp(page, { location: 'slow', lat: 39.92, lon: 32.85 });
  await expect(page.getByTestId('last-known-notice')).toBeVisible();

  await setPreviewState(page, { location: 'granted' });
  await expect(page.getByTestId('place-chip')).toContainText('Ankara');
  await expect(page.getByTestId('last-known-notice')).toBeHidden();
});

test('shows the name that the system gives the place on request', async ({ page }) => {
  await openApp(page, { placeName: 'Fatih' });
  await openTownPicker(page);
  await page.getByTestId('look-up-place-name').click();
  await page.getByTestId('confirm-button').click();
  await page.getByTestId('screen-back').click();
  await expect(page.getByTestId('place-chip')).toContainText('Fatih');
});
