import type { Kp } from '../../src/api/liveSchemas';
import { MINUTE_MS } from '../../src/astronomy/units';
import { advanceClock } from '../support/app';
import { openExploreCard, returnToExplore } from '../support/explore';
import {
  addCenteredPlane,
  CENTERED_PLANE,
  editLiveData,
  failLiveRequests,
  turnLiveOn,
} from '../support/live';
import { guideTo, pointAt, tapCenteredObject } from '../support/sky';

import type { Scene } from './scene';

/** Shortly before a high pass of the sample station over Istanbul. */
const BEFORE_PASS = { time: '2027-01-15T16:50:00Z' };

export const scenes: Scene[] = [
  {
    name: 'sun-activity',
    parameters: BEFORE_PASS,
    async prepare(page, capture) {
      await openExploreCard(page, 'passes-card');
      await capture('off');
      await page.getByTestId('passes-screen').getByTestId('live-turn-on').click();
      await page.getByTestId('pass-card').waitFor();
      await capture('passes');
      await page.getByTestId('pass-row').nth(2).scrollIntoViewIfNeeded();
      await capture('passes-list');
      await returnToExplore(page);
      await page.getByTestId('events-card').click();
      await page.getByTestId('pass-strip').waitFor();
      await capture('pass-strip');
      await returnToExplore(page);
      await page
        .getByTestId('explore-cards')
        .evaluate((list) => (list.scrollTop = list.scrollHeight));
      await capture('cards');
      await page.getByTestId('deep-space-card').click();
      await page.getByTestId('deep-space-summary').waitFor();
      await capture('deep-space');
      await returnToExplore(page);
      await page.getByTestId('sun-card').click();
      await page.getByTestId('sun-picture').waitFor();
      await capture('sun');
      await page.getByTestId('geomagnetic-activity').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'aurora-without-sun',
    parameters: { lat: 69.65, lon: 18.96 },
    async prepare(page, capture) {
      await failLiveRequests(page, 'sun');
      await editLiveData(page, 'kp', ({ intervals }: Kp) => ({
        intervals: intervals.map((interval) => ({ ...interval, kp: interval.kp + 3 })),
      }));
      await turnLiveOn(page);
      await openExploreCard(page, 'passes-card');
      await page.getByTestId('passes-empty').waitFor();
      await capture('no-passes');
      await returnToExplore(page);
      await page.getByTestId('sun-card').click();
      await page.getByTestId('live-unavailable').waitFor();
    },
  },
  {
    name: 'stale',
    async prepare(page, capture) {
      await addCenteredPlane(page);
      await failLiveRequests(page, 'planet-hosts');
      await turnLiveOn(page);
      await tapCenteredObject(page, CENTERED_PLANE.callsign);
      await page.getByTestId('flight-route').waitFor();
      await capture('plane');
      await page.getByTestId('follow-flight').click();
      await failLiveRequests(page);
      await advanceClock(page, MINUTE_MS);
      await page.getByTestId('live-stale-notice').waitFor();
    },
  },
  {
    name: 'satellite',
    parameters: pointAt('hip-7513'),
    async prepare(page, capture) {
      await turnLiveOn(page);
      await tapCenteredObject(page);
      await page.getByTestId('planet-host-details').scrollIntoViewIfNeeded();
      await capture('planet-host');
      await guideTo(page, 'ISS');
      await page.getByTestId('guide-details').click();
      await page.getByTestId('satellite-details').scrollIntoViewIfNeeded();
    },
  },
];
