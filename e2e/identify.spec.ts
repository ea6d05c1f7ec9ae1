import { expect, openApp, test } from './support/app';
import { openObjectSheet, openTonightPlan, pointAtObject } from './support/objectSheet';

test('acceptance check 3: tapping Jupiter shows the planet, its constellation and estimated photons', async ({
  page,
}) => {
  await openApp(page);
  await openObjectSheet(page, 'jupiter');

  await expect(page.getByTestId('object-type')).toHaveText('PLANET · IN LEO');
  await expect(page.getByTestId('object-photons')).toContainText(/3\.\d million/);
  await expect(page.getByTestId('object-photons')).toContainText('estimated');
});

test('acceptance check 4: tapping a number’s mark shows its source and certainty', async ({
  page,
}) => {
  await openApp(page);
  await openObjectSheet(page, 'jupiter');
  await page.getByTestId('object-photons-mark').click();

  await expect(page.getByTestId('how-we-know-certainty')).toHaveText('Within a factor of two');
  await expect(page.getByTestId('how-we-know-sources')).toContainText('Bessell');
});

test('acceptance check 12: switching to Turkish translates object names and the interface', async ({
  page,
}) => {
  await openApp(page);
  await page.getByTestId('tab-you').click();
  await page.getByTestId('open-settings').click();
  await page.getByTestId('language-tr').click();
  await page.getByTestId('screen-back').filter({ visible: true }).click();
  await page.getByTestId('tab-sky').click();
  await expect(page.getByTestId('tab-sky')).toContainText('Gökyüzü');
  await openObjectSheet(page, 'jupiter');

  await expect(page.getByTestId('object-name')).toHaveText('Jüpiter');
  await expect(page.getByTestId('object-type')).toHaveText('GEZEGEN · ASLAN TAKIMYILDIZINDA');
  await expect(page.getByTestId('object-photons')).toContainText('milyon');
});

test('the sheet of the Sun warns about the eyes', async ({ page }) => {
  await openApp(page, { time: '2027-01-15T10:00:00Z' });
  await openObjectSheet(page, 'sun');

  await expect(page.getByTestId('object-sheet').getByRole('alert')).toContainText('Never look');
});

test('Keep this sky opens a poster of the object', async ({ page }) => {
  await openApp(page);
  await openObjectSheet(page, 'jupiter');
  await page.getByTestId('object-keep').click();

  await expect(page.getByTestId('poster-title')).toHaveValue(/Jupiter/);
});

test('the plan guides to the best sight until it is found', async ({ page }) => {
  await openApp(page);
  await openTonightPlan(page);
  await expect(page.getByTestId('tonight-sky-state')).toContainText('Sky state unknown');
  await page.getByTestId('tonight-guide').click();
  await page.getByTestId('guide-card').waitFor();
  await pointAtObject(page, 'jupiter');

  await expect(page.getByTestId('guide-found')).toContainText('Jupiter');
});

test('a darker sky raises the chance of a shooting star', async ({ page }) => {
  await openApp(page);
  await openTonightPlan(page);
  const moonlessHour = page.getByTestId('meteor-hour').filter({ hasText: /%03$/ });
  await expect(moonlessHour).toContainText('18%');
  await page.getByTestId('sky-darkness-dark').click();

  await expect(moonlessHour).toContainText('91%');
});

test('the plan says that Tromsø has no darkness at midsummer', async ({ page }) => {
  await openApp(page, { time: '2027-06-21T12:00:00Z', lat: 69.65, lon: 18.96 });

  await expect(page.getByTestId('tonight-card')).toContainText('No darkness tonight');
});
