import { openGallery, openJourney, slideTo, zoomByDoubleTap } from '../support/journeys';
import { pinchOut } from '../support/sky';

import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'galaxy-following-phone',
    async prepare(page, capture) {
      await openJourney(page, 'galaxy-card');
      await capture('galaxy');
      await page.getByTestId('journey-sound').click();
      for (let step = 0; step < 4; step += 1) await page.getByTestId('landmark-previous').click();
      await capture('galaxy-landmark');
      await pinchOut(page, 3);
      await capture('galaxy-zoomed');
      await page.getByTestId('galaxy-sensors').click();
    },
  },
  {
    name: 'black-hole-horizon',
    async prepare(page, capture) {
      await openJourney(page, 'black-hole-card');
      await slideTo(page, 0.27);
      await capture('black-hole');
      await slideTo(page, 0.62);
      await capture('black-hole-near');
      await slideTo(page, 0.88);
      await capture('black-hole-shadow');
      await slideTo(page, 1);
    },
  },
  {
    name: 'gallery-zoomed',
    async prepare(page, capture) {
      await page.getByTestId('tab-explore').click();
      await capture('cards');
      await openGallery(page);
      await capture('gallery');
      await page.getByTestId('gallery-tile-deepField').click();
      await capture('gallery-deep-field');
      await page.getByTestId('gallery-next').click();
      await capture('gallery-image');
      await zoomByDoubleTap(page, 'ngc3293');
    },
  },
];
