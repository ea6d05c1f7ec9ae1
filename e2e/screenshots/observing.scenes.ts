import { kebabCase } from 'es-toolkit';

import { expect, setPreviewState } from '../support/app';
import { goBack } from '../support/keepsakes';
import {
  countMeteors,
  enterLimitingMagnitude,
  GEMINID_TIME,
  openNightPhoto,
  setAppVisibility,
  startCounting,
  waitForNightPhoto,
} from '../support/observing';

import type { Scene } from './scene';

const PHOTO_FAILURES = [
  { failure: 'noSpace', state: { freeSpaceBytes: 60e6 } },
  { failure: 'tooFewStars', state: { burst: 'cloudy' } },
  { failure: 'tooFewFrames', state: { burst: 'clouding' } },
  { failure: 'cameraFailed', state: { burst: 'failing' } },
] as const;

export const scenes: Scene[] = [
  {
    name: 'meteor-card',
    parameters: { time: GEMINID_TIME },
    async prepare(page, capture) {
      await page.getByTestId('tab-you').click();
      await page
        .getByTestId('meteor-card')
        .evaluate((card) => card.scrollIntoView({ block: 'center' }));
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
      await countMeteors(page, 'shower', [30, 75, 70, 60]);
      await countMeteors(page, 'sporadic', [45, 70]);
      await countMeteors(page, 'shower', [25, 15, 40, 20, 75]);
      await page.getByTestId('meteor-magnitude-2').click();
      await enterLimitingMagnitude(page, '9');
      await capture('limiting-magnitude');
      await page.getByTestId('limiting-magnitude-input').fill('5,8');
      await page.getByTestId('limiting-magnitude-done').click();
      await capture('counter');
      await countMeteors(page, 'shower', [80, 50, 80, 70, 45, 60, 20]);
      await page.getByTestId('meteor-pause').click();
      await capture('counter-paused');
      await page.getByTestId('meteor-stop').click();
      await capture('counter-stop');
      await page.getByTestId('confirm-button').click();
      await page.getByTestId('meteor-summary').waitFor();
      await capture('session');
      await page.getByTestId('meteor-add').click();
      await capture('meteor-new');
      await page.getByTestId('meteor-add-save').click();
      await capture('meteor-added');
      await expect(page.getByTestId('toast')).not.toBeInViewport();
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
    name: 'photo-discard',
    parameters: { photos: 'denied' },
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
      await capture('photo-result');
      await page.getByTestId('night-photo-save').click();
      await capture('photo-library-denied');
      await page.getByTestId('cancel-button').click();
      await page.getByTestId('night-photo-retake').click();
    },
  },
  {
    name: 'photo-interrupted',
    parameters: { camera: 'denied' },
    async prepare(page, capture) {
      await openNightPhoto(page);
      await page.getByTestId('night-photo-denied').waitFor();
      await capture('photo-denied');
      await setPreviewState(page, { camera: 'granted' });
      await page.getByTestId('night-photo-retry').click();
      for (const { failure, state } of PHOTO_FAILURES) {
        await setPreviewState(page, { burst: 'clear', freeSpaceBytes: 8e9, ...state });
        await page.getByTestId('night-photo-shutter').click();
        await page.getByTestId(`night-photo-${failure}`).waitFor({ timeout: 90_000 });
        await capture(`photo-${kebabCase(failure)}`);
        await page.getByTestId('night-photo-retry').click();
      }
      await setPreviewState(page, { burst: 'clear' });
      await page.getByTestId('night-photo-shutter').click();
      await page.getByTestId('night-photo-capturing').waitFor();
      await setAppVisibility(page, 'hidden');
      await setAppVisibility(page, 'visible');
      await page.getByTestId('night-photo-interrupted').waitFor();
    },
  },
];
