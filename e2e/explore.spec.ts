import { SERVER_URL } from './support/addresses';
import { expect, openApp, test } from './support/app';
import {
  openExplore,
  openExploreCard,
  tapMarker,
  toggleLayer,
  waitForStillMap,
} from './support/explore';
import { pinchOut } from './support/sky';

const LIVE_LAYERS = ['station', 'planes', 'deepSpace', 'sun'];

function recordLiveRequests(page) {
  const urls = [];
  page.on(
    'request',
    (request) => request.url().startsWith(SERVER_URL + '/live/') && urls.push(request.url()),
  );
  return urls;
}

async function turnLiveOnWithLayer(page, layer) {
  await toggleLayer(page, layer);
  await page.getByTestId('live-turn-on').click();
}

test.describe('the map', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openExplore(page);
  });

  test('follows a drag, and returns to the user', async ({ page }) => {
    const getUserX = async () => Math.round((await page.getByTestId('map-user').boundingBox()).x);
    const startX = await getUserX();
    await page.mouse.move(340, 200);
    await page.mouse.down();
    await page.mouse.move(190, 200, { steps: 10 });
    await page.mouse.up();
    await expect.poll(getUserX).toBeLessThan(startX - 100);
    await page.getByTestId('map-recenter').click();
    await expect.poll(getUserX).toBe(startX);
  });

  test('opens a cluster into dark sites, each with a card', async ({ page }) => {
    await tapMarker(page, 'cluster-darkSites');
    await tapMarker(page, 'marker-darkSites');
    await expect(page.getByTestId('map-panel')).toContainText(/\d km to the south/);
  });

  test('tells what the user will see of an eclipse on its path’s card', async ({ page }) => {
    await tapMarker(page, 'marker-events');
    await expect(page.getByTestId('map-panel')).toContainText('Total solar eclipse');
    await expect(page.getByTestId('map-panel')).toContainText('59% of the Sun covered');
  });

  test('hides the bundled layers when their chips are off', async ({ page }) => {
    const drawings = page.getByTestId(/^(marker-|cluster-|eclipse-path)/);
    await expect(drawings).not.toHaveCount(0);
    await toggleLayer(page, 'darkSites');
    await toggleLayer(page, 'events');
    await expect(drawings).toHaveCount(0);
  });

  test('shows each live layer with a card and a credit once live is on', async ({ page }) => {
    test.slow();
    await turnLiveOnWithLayer(page, 'station');
    await expect(page.getByTestId('station-track')).toBeAttached();
    // Live turns this layer on by itself. Turning it on again moves the map to it.
    await toggleLayer(page, 'deepSpace');
    for (const layer of LIVE_LAYERS) {
      if (layer !== 'station') await toggleLayer(page, layer);
      await tapMarker(page, `marker-${layer}`);
      await expect(page.getByTestId('map-panel').getByTestId(/^live-(stale-)?note$/)).toBeVisible();
      await toggleLayer(page, layer);
    }
  });

  test('hides a live layer without data, says so, and recovers', async ({ page }) => {
    await page.route('**/live/planes*', (route) => route.abort());
    await turnLiveOnWithLayer(page, 'planes');
    await expect(page.getByTestId('layer-note-planes')).toContainText('no live data');
    await expect(page.getByTestId('marker-planes')).toHaveCount(0);
    await page.unrouteAll();
    await page.getByTestId('layer-retry').click();
    await expect(page.getByTestId('marker-planes')).not.toHaveCount(0);
  });
});

test.describe('the map under touch', () => {
  test.use({ hasTouch: true });

  /** How many times farther the user's pin is from `focus` after `zoom` than before it. */
  async function measureScale(page, focus, zoom) {
    const measureDistance = async () => {
      await waitForStillMap(page);
      const { x, y, width, height } = await page.getByTestId('map-user').boundingBox();
      return Math.hypot(x + width / 2 - focus.x, y + height / 2 - focus.y);
    };
    const startDistance = await measureDistance();
    await zoom();
    return (await measureDistance()) / startDistance;
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openExplore(page);
  });

  test('zooms around a double tap', async ({ page }) => {
    const focus = { x: 120, y: 420 };
    const scale = await measureScale(page, focus, () =>
      Promise.all([page.touchscreen.tap(focus.x, focus.y), page.touchscreen.tap(focus.x, focus.y)]),
    );
    expect(scale).toBeCloseTo(2, 1);
  });

  test('zooms around the middle of a pinch, with no fling after it', async ({ page }) => {
    const scale = await measureScale(page, { x: 195, y: 260 }, () => pinchOut(page, 4));
    // The first part of the spread only activates the gesture.
    expect(scale).toBeGreaterThan(2);
    expect(scale).toBeLessThan(4.5);
  });
});

test('acceptance check 6: with live off, each live layer says that live is required and makes no request', async ({
  page,
}) => {
  const liveRequests = recordLiveRequests(page);
  await openApp(page);
  await openExplore(page);
  for (const layer of LIVE_LAYERS) {
    await toggleLayer(page, layer);
    await expect(page.getByTestId('live-off-card')).toContainText(/require/);
    await expect(page.getByTestId(`marker-${layer}`)).toHaveCount(0);
  }
  expect(liveRequests).toEqual([]);
});

test('takes an eclipse from the event list to the sky view', async ({ page }) => {
  await openApp(page);
  await openExploreCard(page, 'events-card');
  await page.getByTestId('event-solarEclipse').first().click();
  await expect(page.getByTestId('contact-partialBegin')).toContainText('11:27');
  await expect(page.getByTestId('eye-safety-warning')).toBeVisible();
  await page.getByTestId('show-in-sky').click();
  await expect(page.getByTestId('center-ring-label')).toHaveText(/sun|moon/i);
  await expect(page.getByText('12:39').filter({ visible: true })).toBeVisible();
});

test('finds the nearest dark area and the next moonless nights', async ({ page }) => {
  await openApp(page);
  await openExploreCard(page, 'dark-sky-card');
  await expect(page.getByTestId('dark-sky-course')).toContainText(/north-west.*estimated/);
  await expect(page.getByTestId('star-gain')).toContainText('2,900 more stars');
  await expect(page.getByTestId('moonless-nights')).toContainText('1 Feb – 8 Feb');
});
