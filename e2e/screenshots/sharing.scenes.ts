import type { Page } from '@playwright/test';

import { DAY_MS, MINUTE_MS } from '../../src/astronomy/units';
import { SERVER_URL } from '../support/addresses';
import { advanceClock, expect, findVisible, setPreviewState, setWheel } from '../support/app';
import { goBack } from '../support/keepsakes';
import {
  addPerson,
  captureSharedLink,
  createMomentLink,
  fillSendSky,
  openSendSky,
} from '../support/sharing';

import type { Scene } from './scene';

const MESSAGE = 'Found the sky we talked under. Go and say hello to it for me.';
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const waitUntilToastIsHidden = (page: Page) =>
  expect(page.getByTestId('toast')).not.toBeInViewport();

const openAppUrl = (page: Page, url: string) =>
  page.evaluate((appUrl) => window.openAppUrl(appUrl), url);

async function waitForPicture(page: Page, screenId: string) {
  await page
    .getByTestId(screenId)
    .getByTestId('picture-ready')
    .first()
    .waitFor({ state: 'attached', timeout: 90_000 });
}

export const scenes: Scene[] = [
  {
    name: 'send-sky-again',
    async prepare(page, capture) {
      await page.getByTestId('tab-you').click();
      await page.getByTestId('open-sent-skies').click();
      await page.getByTestId('sent-skies-empty').waitFor();
      await capture('sent-skies-empty');
      await goBack(page);

      await openSendSky(page);
      await page.getByTestId('send-submit').click();
      await capture('send-sky-error');
      await fillSendSky(page, 'Deniz', MESSAGE);
      await capture('send-sky');
      await page.getByTestId('send-submit').click();
      await page.getByTestId('delivery-sent').waitFor();

      await goBack(page);
      await page.getByTestId('poster-send').click();
      await fillSendSky(page, 'Anneannem', '');
      await page.getByTestId('send-save-draft').click();
      await page.getByTestId('delivery-draft').waitFor();

      await goBack(page);
      await page.getByTestId('poster-send').click();
      await fillSendSky(page, 'Inês', '');
      await setPreviewState(page, { isOnline: false });
      await page.getByTestId('send-submit').click();
      await page.getByTestId('delivery-offline').waitFor();
      await capture('sent-skies');

      await page.route('**/skies', (route) =>
        route.fulfill({ status: 400, headers: { 'access-control-allow-origin': '*' } }),
      );
      await setPreviewState(page, { isOnline: true });
      await page.getByTestId('delivery-refused').waitFor();
      await page.getByTestId('sky-remove').last().click();
      await waitUntilToastIsHidden(page);
      await capture('sent-skies-withdraw');
      await page.getByTestId('cancel-button').click();

      await advanceClock(page, 31 * DAY_MS);
      await page.getByTestId('delivery-expired').waitFor();
      await capture('sent-skies-failed-and-expired');
      await page.getByTestId('sky-sendAgain').click();
      await expect(findVisible(page, 'send-message')).toHaveValue(MESSAGE);
    },
  },
  {
    name: 'invitation-unknown',
    async prepare(page, capture) {
      await page.getByTestId('tab-you').click();
      await page.getByTestId('add-person').click();
      await page.getByTestId('person-save').click();
      await capture('person-editor-error');
      await goBack(page);
      await addPerson(page, 'Inês', 'Lisbon');
      await waitForPicture(page, 'person-screen');
      await capture('person');

      await page.getByTestId('plan-moment').click();
      await waitForPicture(page, 'moment-editor');
      await capture('moment-editor');
      await setWheel(page, 'hour', 21);
      await page.getByTestId('moment-name').fill('Elif');
      await capture('moment-editor-past');
      await setWheel(page, 'hour', 22);
      await page.getByTestId('moment-create').click();
      await waitForPicture(page, 'moment-screen');
      await capture('same-moment');
      await goBack(page);
      await page.getByTestId('person-edit').click();
      await capture('person-editor');
      await goBack(page);
      await goBack(page);

      await addPerson(page, 'Deniz Kahramanmaraşlıoğlu-Whitehouse', 'Auckland');
      await setPreviewState(page, { isOnline: false });
      await page.getByTestId('plan-moment').click();
      await page.getByTestId('moment-create').click();
      await page.getByTestId('delivery-offline').waitFor();
      await waitUntilToastIsHidden(page);
      await capture('same-moment-offline');
      await goBack(page);
      await capture('person-with-moment');
      await goBack(page);
      await capture('people');

      await advanceClock(page, 30 * MINUTE_MS);
      await findVisible(page, 'next-moment').click();
      await page.getByTestId('moment-live').waitFor();
      await capture('same-moment-live');

      await advanceClock(page, 15 * MINUTE_MS);
      await page.getByTestId('moment-done').waitFor();
      await capture('same-moment-done');

      await openAppUrl(page, 'starthread://m/cut-short');
      await page.getByTestId('invitation-unknown').waitFor();
    },
  },
  {
    name: 'moment-editor-clock-change',
    parameters: { lat: 52.52, lon: 13.41, notifications: 'denied' },
    async prepare(page, capture) {
      const link = await createMomentLink(page, { senderName: undefined, objectId: undefined });
      await page.getByTestId('tab-you').click();
      await page.route('**/moments/*', (route) => route.abort(), { times: 1 });
      await openAppUrl(page, link);
      await page.getByTestId('invitation-unreachable').waitFor();
      await capture('invitation-unreachable');
      await page.getByTestId('invitation-unreachable').getByRole('button').click();
      await page.getByTestId('reminder-denied').scrollIntoViewIfNeeded();
      await capture('same-moment-received');

      await goBack(page);
      await page.getByTestId('person').click();
      await page.getByTestId('plan-moment').click();
      for (const [field, value] of Object.entries({ month: 10, day: 31, hour: 2 })) {
        await setWheel(page, field, value);
      }
    },
  },
  {
    name: 'web-expired',
    isWebPage: true,
    async prepare(page, capture) {
      await page.getByTestId('tab-you').click();
      await openSendSky(page);
      await fillSendSky(page, 'Deniz', MESSAGE);
      const skyLink = await captureSharedLink(page, () => page.getByTestId('send-submit').click());
      const momentLink = await createMomentLink(page);
      const language = new URL(page.url()).searchParams.get('language')!;
      await page.route('**/*', (route) =>
        route.continue({ headers: { ...route.request().headers(), 'accept-language': language } }),
      );

      async function capturePage(name: string, url: string) {
        await page.goto(url);
        await capture(`web-${name}`);
      }

      await capturePage('sky', skyLink);
      await capturePage('sky-town', `${skyLink}?town=Springfield#town`);
      await capturePage('sky-unknown-town', `${skyLink}?town=Qqqxyzzy#town`);
      await capturePage('moment', momentLink);
      await capturePage('unknown', `${SERVER_URL}/s/cut-short`);

      const phoneViewport = page.viewportSize()!;
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await capturePage('sky-desktop', `${skyLink}?town=Berlin`);
      await capturePage('moment-desktop', momentLink);
      await page.setViewportSize(phoneViewport);

      await page.request.put(`${SERVER_URL}/dev/clock`, { data: { time: '2027-03-01T19:00:00Z' } });
      await page.goto(skyLink);
    },
  },
];
