import { setPreviewState } from '../support/app';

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
    parameters: { location: 'slow' },
    async prepare(page, capture) {
      await page.getByTestId('locating-view').waitFor();
      await capture('locating');
      await setPreviewState(page, { location: 'unavailable' });
      await page.getByTestId('use-my-position').click();
    },
  },
  {
    name: 'look-up-name',
    async prepare(page, capture) {
      await page.getByTestId('place-chip').click();
      await page.getByTestId('town-picker').waitFor();
      await capture('own-place');
      await page.getByTestId('look-up-place-name').click();
    },
  },
];
