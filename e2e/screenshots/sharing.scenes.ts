import type { Page } from '@playwright/test';

import { advanceClock, setPreviewState, setWheel } from '../support/app';
import { goBack } from '../support/keepsakes';
import { addPerson, fillSendSky, findVisible, openSendSky } from '../support/sharing';

import type { Scene } from './scene';

async function waitForPicture(page: Page, screenId: string) {
  await page
    .getByTestId(screenId)
    .getByTestId('picture-ready')
    .first()
    .waitFor({ state: 'attached', timeout: 90_000 });
}

export const scenes: Scene[] = [
  {
    name: 'sent-skies',
    async prepare(page, capture) {
      await page.getByTestId('tab-you').click();
      await page.getByTestId('open-sent-skies').click();
      await page.getByTestId('sent-skies-empty').waitFor();
      await capture('sent-skies-empty');
      await goBack(page);

      await openSendSky(page);
      await page.getByTestId('send-submit').click();
      await capture('send-sky-error');
      await fillSendSky(
        page,
        'Deniz',
        'Found the sky we talked under. Go and say hello to it for me.',
      );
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
      await goBack(page);

      await addPerson(page, 'Deniz', 'Auckland');
      await setPreviewState(page, { isOnline: false });
      await page.getByTestId('plan-moment').click();
      await page.getByTestId('moment-create').click();
      await page.getByTestId('delivery-offline').waitFor();
      await capture('same-moment-offline');
      await goBack(page);
      await goBack(page);
      await capture('people');

      await advanceClock(page, 30 * 60_000);
      await findVisible(page, 'next-moment').click();
      await page.getByTestId('moment-live').waitFor();
      await capture('same-moment-live');

      await page.evaluate(() => window.openAppUrl('starthread://m/cut-short'));
      await page.getByTestId('invitation-unknown').waitFor();
    },
  },
];
