import { setPreviewState } from '../support/app';
import { goBack } from '../support/keepsakes';
import {
  countMeteors,
  enterLimitingMagnitude,
  GEMINID_TIME,
  openNightPhoto,
  startCounting,
  waitForNightPhoto,
} from '../support/observing';

import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'meteor-card',
    parameters: { time: GEMINID_TIME },
    async prepare(page, capture) {
      await page.getByTestId('tab-you').click();
      await page.getByTestId('meteor-card').scrollIntoViewIfNeeded();
      await capture('meteor-card-empty');
      await page.getByTestId('meteor-card').click();
      await page.getByTestId('meteor-sessions-empty').waitFor();
      await capture('sessions-empty');
      await page.getByTestId('open-meteor-counter').click();
      await capture('counter-idle');
      await page.getByTestId('shower-picker').click();
      await capture('showers');
      await page.getByTestId('shower-choice-GEM').click();
      await startCounting(page);
      await countMeteors(page, 'shower', [30, 95, 110, 20]);
      await countMeteors(page, 'sporadic', [45, 70]);
      await countMeteors(page, 'shower', [25, 15, 40, 20, 75]);
      await page.getByTestId('meteor-magnitude-2').click();
      await enterLimitingMagnitude(page, '9');
      await capture('limiting-magnitude');
      await page.getByTestId('limiting-magnitude-input').fill('5,8');
      await page.getByTestId('limiting-magnitude-done').click();
      await capture('counter');
      await countMeteors(page, 'shower', [120, 50, 200, 150, 45]);
      await page.getByTestId('meteor-stop').click();
      await page.getByTestId('confirm-button').click();
      await page.getByTestId('meteor-summary').waitFor();
      await capture('session');
      await page.getByTestId('meteor-row').first().click();
      await capture('meteor-editor');
      await page.getByTestId('editor-sheet-close').click();
      await page.getByTestId('meteor-submit').click();
      await page.getByTestId('field-altitude-50').click();
      await capture('report');
      await page.getByTestId('open-upload-page').scrollIntoViewIfNeeded();
      await capture('report-upload');
      await goBack(page);
      await goBack(page);
      await capture('sessions');
      await goBack(page);
    },
  },
  {
    name: 'photo-result',
    async prepare(page, capture) {
      await openNightPhoto(page);
      await page.getByTestId('night-photo-steady').waitFor();
      await capture('photo-aiming');
      await setPreviewState(page, { panRateDegPerSec: 10 });
      await page.getByTestId('night-photo-moving').waitFor();
      await page.getByTestId('night-photo-shutter').click();
      await capture('photo-countdown');
      await page.getByTestId('night-photo-start-anyway').click();
      await page.getByTestId('night-photo-dropped').waitFor();
      await capture('photo-capturing');
      await waitForNightPhoto(page);
    },
  },
  {
    name: 'photo-too-few-stars',
    parameters: { burst: 'cloudy', camera: 'denied' },
    async prepare(page, capture) {
      await openNightPhoto(page);
      await page.getByTestId('night-photo-denied').waitFor();
      await capture('photo-denied');
      await setPreviewState(page, { camera: 'granted' });
      await page.getByTestId('night-photo-retry').click();
      await page.getByTestId('night-photo-shutter').click();
      await page.getByTestId('night-photo-tooFewStars').waitFor();
    },
  },
];
