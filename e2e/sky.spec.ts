import { readReferenceTable } from '../test/referenceTables';

import { DEFAULT_TIME, expect, loadApp, openApp, setPreviewState, test } from './support/app';
import { dragSky, pointAt, tapCenteredObject } from './support/sky';
import { chooseTown } from './support/town';

const SIRIUS = pointAt('hip-32349');

const expectRingLabel = (page, name: string) =>
  expect(page.getByTestId('center-ring-label')).toHaveText(name, { ignoreCase: true });

test('acceptance check 1: a fresh install opens on the sky and names the centred star, with no network call', async ({
  page,
  baseURL,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openApp(page, SIRIUS);

  await expect(page.getByTestId('tab-sky')).toHaveAttribute('aria-selected', 'true');
  await expectRingLabel(page, 'Sirius');
  await expect(page.getByTestId('tonight-card')).toBeVisible();
  // The preview's own origin stands for the app bundle.
  expect(
    requestedUrls.filter((url) => url.startsWith('http') && !url.startsWith(baseURL!)),
  ).toEqual([]);
});

test('acceptance check 2: with location denied, a town picker appears and the sky renders for the chosen town', async ({
  page,
}) => {
  // Canopus never rises over Istanbul, the preview's own position.
  const capeTown = { latitudeDeg: -33.93, longitudeDeg: 18.42, elevationM: 0 };
  const { azimuth, altitude } = pointAt('hip-30438', DEFAULT_TIME, capeTown);
  await loadApp(page, { azimuth, altitude, location: 'denied' });
  await expect(page.getByTestId('town-picker')).toContainText('LOCATION IS OFF');

  await chooseTown(page, 'cape town');

  await expect(page.getByTestId('place-chip')).toContainText('Cape Town');
  await expectRingLabel(page, 'Canopus');
});

for (const { name, town, time, observer, ...pointing } of readReferenceTable('center-ring').cases) {
  test(`the ring names ${name} from ${town}`, async ({ page }) => {
    await openApp(page, {
      time,
      lat: observer.latitude_deg,
      lon: observer.longitude_deg,
      azimuth: pointing.azimuth_deg,
      altitude: pointing.altitude_deg,
    });
    await expectRingLabel(page, name);
  });
}

test('dragging takes over from the sensors until the user returns to them', async ({ page }) => {
  await openApp(page, SIRIUS);
  await expectRingLabel(page, 'Sirius');

  await dragSky(page, 150);
  await expect(page.getByTestId('center-ring-label')).not.toHaveText('SIRIUS');

  await page.getByTestId('follow-sensors').click();
  await expectRingLabel(page, 'Sirius');
});

test('a phone without sensors is told to drag', async ({ page }) => {
  await openApp(page, { sensors: 'absent' });
  await expect(page.getByTestId('sensors-notice')).toContainText('Drag to look around');
});

test('the figure-eight banner shows while the compass is disturbed', async ({ page }) => {
  await openApp(page, { sensors: 'disturbed' });
  await expect(page.getByTestId('compass-notice')).toContainText('figure eight');

  await setPreviewState(page, { sensors: 'working' });
  await expect(page.getByTestId('compass-notice')).toBeHidden();
});

test('aligning on an object removes a compass bias of 25°', async ({ page }) => {
  await openApp(page, SIRIUS);
  await expectRingLabel(page, 'Sirius');
  await tapCenteredObject(page);
  await page.getByTestId('object-align').click();
  await setPreviewState(page, { azimuthDeg: SIRIUS.azimuth + 25 });
  await expectRingLabel(page, 'Epsilon Leporis');

  await page.getByTestId('confirm-alignment').click();

  await expectRingLabel(page, 'Sirius');
});
