import { HOUR_MS } from '../src/astronomy/units';

import { advanceClock, expect, openApp, setPreviewState, test } from './support/app';
import { openExploreCard } from './support/explore';
import { turnLiveOn } from './support/live';
import { guideTo, pointAt, toggleMenuSwitch } from './support/sky';

test('finding the target tells how many of its photons arrived', async ({ page }) => {
  const sirius = pointAt('hip-32349');
  await openApp(page, { azimuth: 90 });
  await guideTo(page, 'Sirius');
  await setPreviewState(page, { azimuthDeg: sirius.azimuth, altitudeDeg: sirius.altitude });
  await expect(page.getByTestId('guide-photons')).toContainText('1.4 million');
});

test('a target stays found while a panel replaces its card', async ({ page }) => {
  await openApp(page, pointAt('hip-32349'));
  await guideTo(page, 'Sirius');
  await page.getByTestId('guide-found').waitFor();
  await page.getByTestId('place-chip').click();
  await setPreviewState(page, { azimuthDeg: 0 });
  await page.getByTestId('time-panel-done').click();
  await expect(page.getByTestId('guide-found')).toBeVisible();
});

test('starting the guide closes the time panel', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('place-chip').click();
  await guideTo(page, 'Jupiter');
  await expect(page.getByTestId('time-panel')).toBeHidden();
});

test('a pass guides to the station while the satellites layer is off', async ({ page }) => {
  await openApp(page);
  await turnLiveOn(page);
  await toggleMenuSwitch(page, 'satellites-layer-toggle');
  await openExploreCard(page, 'passes-card');
  await page.getByTestId('pass-card').waitFor();
  await advanceClock(page, 21.1 * HOUR_MS);
  await page.getByTestId('pass-guide').click();
  await expect(page.getByTestId('guide-instruction')).toContainText(/Station/i);
});

test('Speak sky says what is ahead', async ({ page }) => {
  await openApp(page, pointAt('hip-27989'));
  await expect(page.getByTestId('center-ring-label')).toHaveText('BETELGEUSE');
  const speech = page.waitForEvent('console', (message) =>
    message.text().startsWith('Speech: You'),
  );
  await toggleMenuSwitch(page, 'speak-toggle');
  expect((await speech).text()).toMatch(/toward Orion\. Ahead of you: .*Betelgeuse/);
});
