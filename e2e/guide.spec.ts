import { HOUR_MS } from '../src/astronomy/units';

import { advanceClock, expect, openApp, setPreviewState, test } from './support/app';
import { openExploreCard } from './support/explore';
import { turnLiveOn } from './support/live';
import { guideTo, pointAt, toggleMenuSwitch } from './support/sky';

test('the guide says which way to turn', async ({ page }) => {
  await openApp(page, { azimuth: 180, altitude: 20 });
  await guideTo(page, 'Jupiter');
  await expect(page.getByTestId('guide-instruction')).toHaveText('Turn left to Jupiter');
});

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

test('a target below the horizon shows when it rises', async ({ page }) => {
  await openApp(page);
  await guideTo(page, 'Antares');
  await expect(page.getByTestId('guide-rise-time')).toContainText(/Rises at 05:\d\d/);
});

test('guiding to the Sun warns about the eyes', async ({ page }) => {
  await openApp(page, { time: '2027-05-09T10:00:00Z' });
  await guideTo(page, 'Sun');
  await expect(page.getByTestId('guide-card')).toContainText('Never look at the Sun');
});

test('with sky sounds on, the guide pings', async ({ page }) => {
  await openApp(page);
  await toggleMenuSwitch(page, 'sounds-toggle');
  const ping = page.waitForEvent('console', (message) => message.text() === 'Audio: effect');
  await guideTo(page, 'Jupiter');
  await expect(ping).resolves.toBeDefined();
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
