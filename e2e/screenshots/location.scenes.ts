import { setPreviewState } from '../support/app';
import { openTownPicker } from '../support/town';

import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'no-town-found',
    parameters: { location: 'denied', timeZone: 'Europe/Istanbul' },
    async prepare(page, capture) {
      await page.getByTestId('town-result').first().waitFor();
      await capture('suggestions');
      await page.getByTestId('town-input').fill('iz');
      await capture('town-picker');
      await page.getByTestId('town-input').fill('qqqq');
    },
  },
  {
    name: 'unavailable',
    // A denied launch erases any stored position, which the slow launch would otherwise show.
    parameters: { location: 'denied' },
    async prepare(page, capture) {
      await page.getByTestId('town-picker').waitFor();
      await capture('denied');
      await page.goto(page.url().replace('location=denied', 'location=slow'));
      await page.getByTestId('locating-view').waitFor();
      await capture('locating');
      await setPreviewState(page, { location: 'unavailable' });
      await page.getByTestId('use-my-position').click();
    },
  },
  {
    name: 'look-up-name',
    async prepare(page, capture) {
      await openTownPicker(page);
      await capture('own-place');
      await page.getByTestId('look-up-place-name').click();
    },
  },
];
