import { openAlerts } from '../support/alerts';

import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'on',
    parameters: { lat: 55.95, lon: -3.19 },
    async prepare(page, capture) {
      await openAlerts(page);
      await capture('live-off');
      await page.getByTestId('alerts-screen').getByTestId('live-turn-on').click();
      for (const kind of ['aurora', 'iss', 'meteor'])
        await page.getByTestId(`alert-${kind}`).click();
      // Its status line has a time once the last of the three checks has run.
      await page.getByTestId('alert-meteor-status').filter({ hasText: /\d/ }).waitFor();
    },
  },
  {
    name: 'denied',
    parameters: { notifications: 'denied' },
    async prepare(page) {
      await openAlerts(page);
      await page.getByTestId('alert-meteor').click();
    },
  },
];
