import AxeBuilder from '@axe-core/playwright';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { MINUTE_MS } from '../src/astronomy/units';

import { SERVER_URL } from './support/addresses';
import { advanceClock, expect, loadApp, openApp, setPreviewState, test } from './support/app';
import {
  addPerson,
  captureSharedLink,
  createMomentLink,
  fillSendSky,
  openSendSky,
} from './support/sharing';

const LISBON = { lat: 38.72, lon: -9.13 };
const MESSAGE = 'Look up <b>tonight</b> & think of us';

async function openSecondPage(browser: Browser, options: BrowserContextOptions = {}) {
  return (await browser.newContext(options)).newPage();
}

async function openYouTab(page: Page) {
  await openApp(page);
  await page.getByTestId('tab-you').click();
}

/** Plans the suggested moment with Inês in Lisbon, at 19:30 UTC, and returns its link. */
async function createMoment(page: Page) {
  await openYouTab(page);
  await addPerson(page, 'Inês', 'Lisbon');
  await page.getByTestId('plan-moment').click();
  await page.getByTestId('moment-name').fill('Elif');
  return captureSharedLink(page, () => page.getByTestId('moment-create').click());
}

test('acceptance check 9: a sky sent in airplane mode is pending, and reconnecting sends it', async ({
  page,
}) => {
  const uploadStatuses: number[] = [];
  page.on('response', (response) => {
    if (response.request().method() === 'POST') uploadStatuses.push(response.status());
  });
  await openYouTab(page);
  await openSendSky(page);
  await fillSendSky(page, 'Deniz', MESSAGE);

  await page.context().setOffline(true);
  await page.getByTestId('send-submit').click();
  await expect(page.getByTestId('sent-sky')).toContainText(/pending/i);

  await page.context().setOffline(false);
  await expect(page.getByTestId('sent-sky')).toContainText(/sent · ready to share/i);
  expect(uploadStatuses).toEqual([201]);
});

test('an upload whose reply is lost makes one link after the next launch', async ({ page }) => {
  await openYouTab(page);
  await openSendSky(page);
  await fillSendSky(page, 'Deniz', MESSAGE);

  // The request reaches the server, and the app is closed before it can store the reply.
  const session = await page.context().newCDPSession(page);
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/skies', requestStage: 'Response' }],
  });
  const lostLink = new Promise((resolve) => {
    session.on('Fetch.requestPaused', async ({ requestId, request }) => {
      if (request.method !== 'POST') return session.send('Fetch.continueRequest', { requestId });
      const { body } = await session.send('Fetch.getResponseBody', { requestId });
      resolve(JSON.parse(atob(body)).link);
    });
  });
  await page.getByTestId('send-submit').click();
  await lostLink;
  await page.goto('about:blank');
  await session.detach();

  await openYouTab(page);
  await page.getByTestId('open-sent-skies').click();
  expect(await captureSharedLink(page, () => page.getByTestId('sky-share').click())).toBe(
    await lostLink,
  );
});

test('a recipient without scripts sees the sky and their own direction, until it is withdrawn', async ({
  page,
  browser,
}) => {
  await openYouTab(page);
  await openSendSky(page);
  await fillSendSky(page, 'Deniz', MESSAGE);
  const link = await captureSharedLink(page, () => page.getByTestId('send-submit').click());

  const recipientPage = await openSecondPage(browser, { javaScriptEnabled: false });
  const responses = new Set<string>();
  recipientPage.on('response', (response) =>
    responses.add(`${new URL(response.url()).origin} ${response.status() < 400}`),
  );
  await recipientPage.goto(link);
  await expect(recipientPage.getByRole('blockquote')).toHaveText(`“${MESSAGE}”`);
  await expect(recipientPage.getByAltText('The night we talked until dawn')).toHaveJSProperty(
    'naturalWidth',
    1080,
  );

  await recipientPage.getByLabel('Your town').fill('Berlin');
  await recipientPage.getByRole('button', { name: 'Find my sky' }).click();
  await expect(recipientPage.locator('#town')).toContainText(
    /Look .*\d\d:\d\d · \d+° · \d+° high/s,
    { useInnerText: true },
  );
  expect([...responses]).toEqual([`${new URL(link).origin} true`]);

  await page.getByTestId('sky-remove').click();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByTestId('toast')).toContainText('The link was withdrawn');
  expect((await recipientPage.reload())!.status()).toBe(410);
  await recipientPage.context().close();
});

test('a moment counts down to one instant on both phones', async ({ page, browser }) => {
  const link = await createMoment(page);
  const secondPhone = await openSecondPage(browser);
  const reminder = secondPhone.waitForEvent('console', {
    predicate: (message) => message.text().startsWith('Notification for 2027-01-15T19:30'),
    timeout: 120_000,
  });
  await loadApp(secondPhone, { ...LISBON, link });

  await expect(secondPhone.getByTestId('moment-participants')).toContainText(
    /YOU ·LISBON19:30.*ELIF ·[İI]STANBUL22:30/,
    { timeout: 120_000 },
  );
  await expect(page.getByTestId('moment-participants')).toContainText(
    /INÊS ·LISBON19:30.*YOU ·[İI]STANBUL22:30/,
  );
  expect((await reminder).text()).toContain('look up with Elif');

  for (const phone of [page, secondPhone]) {
    await setPreviewState(phone, {
      clockOffsetMs: Date.parse('2027-01-15T19:27:59Z') - Date.now(),
    });
    await expect(phone.getByTestId('moment-countdown')).toHaveText(/^1min\d+s$/);
    await advanceClock(phone, 2.1 * MINUTE_MS);
    await expect(phone.getByTestId('moment-live')).toBeVisible();
  }
  await secondPhone.context().close();
});

test('the page of a moment counts down in Turkish, goes live and is accessible', async ({
  browser,
}) => {
  const page = await openSecondPage(browser, { locale: 'tr-TR' });
  await page.request.put(`${SERVER_URL}/dev/clock`, { data: { time: '2027-01-15T19:00:00Z' } });
  const link = await createMomentLink(page);
  await page.clock.install();
  await page.goto(link);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.clock.fastForward(55 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(/^[34] dk \d+ sn$/, { useInnerText: true });
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(page.getByRole('heading', { name: 'Şimdi Elif ile göğe bak' })).toBeVisible();
  await page.context().close();
});
