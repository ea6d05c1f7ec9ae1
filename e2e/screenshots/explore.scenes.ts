import { DAY_MS } from '../../src/astronomy/units';
import { advanceClock } from '../support/app';
import {
  openExplore,
  openExploreCard,
  returnToExplore,
  tapMarker,
  toggleLayer,
  waitForStillMap,
} from '../support/explore';
import { goBack } from '../support/keepsakes';

import type { Scene } from './scene';

/** Dusk in Istanbul, when the terminator crosses the first view of the map. */
const DUSK = { time: '2027-01-15T16:40:00Z' };
/** A dark sky with the midnight Sun. */
const LAPLAND = { lat: 68.7, lon: 25.5 };

export const scenes: Scene[] = [
  {
    name: 'map-plane-card',
    parameters: DUSK,
    async prepare(page, capture) {
      await openExplore(page);
      await capture('map');
      await tapMarker(page, 'marker-events');
      await capture('map-eclipse-card');
      await page.getByTestId('map-panel-close').click();
      await waitForStillMap(page);
      await tapMarker(page, 'marker-darkSites');
      await capture('map-dark-site-card');
      await toggleLayer(page, 'station');
      await capture('map-live-off');
      await page.getByTestId('live-turn-on').click();
      await page.getByTestId('marker-station').waitFor();
      await waitForStillMap(page);
      await capture('map-station');
      await tapMarker(page, 'marker-station');
      await capture('map-station-card');
      await toggleLayer(page, 'deepSpace');
      await toggleLayer(page, 'deepSpace');
      await tapMarker(page, 'marker-deepSpace');
      await capture('map-deep-space-card');
      await toggleLayer(page, 'sun');
      await tapMarker(page, 'marker-sun');
      await capture('map-sun-card');
      await toggleLayer(page, 'planes');
      await page.getByTestId('marker-planes').last().waitFor();
      await waitForStillMap(page);
      await capture('map-planes');
      await tapMarker(page, 'marker-planes');
    },
  },
  {
    name: 'event-planet',
    async prepare(page, capture) {
      await openExplore(page);
      await page.getByTestId('explore-sheet-toggle').click();
      await waitForStillMap(page);
      await capture('map-cards');
      await page.getByTestId('events-card').click();
      await page.getByTestId('event-solarEclipse').first().waitFor();
      await capture('events');
      for (const [filter, kind] of [
        ['eclipses', 'solarEclipse'],
        ['eclipses', 'lunarEclipse'],
        ['meteors', 'shower'],
      ]) {
        await page.getByTestId(`event-filter-${filter}`).click();
        await page.getByTestId(`event-${kind}`).first().click();
        await page.getByTestId('show-in-sky').waitFor();
        await capture(`event-${kind}`);
        await goBack(page);
      }
      await page.getByTestId('event-filter-planets').click();
      await page.getByTestId('event-opposition').first().click();
      await page.getByTestId('show-in-sky').waitFor();
    },
  },
  {
    name: 'dark-site',
    async prepare(page, capture) {
      await openExploreCard(page, 'dark-sky-card');
      await page.getByTestId('moonless-nights').waitFor();
      await capture('dark-sky');
      await page.getByTestId('dark-site-row').nth(3).scrollIntoViewIfNeeded();
      await capture('dark-sky-sites');
      await page.getByTestId('dark-site-row').first().click();
      await page.getByTestId('dark-site').getByTestId('moonless-nights').waitFor();
    },
  },
  {
    name: 'events-bell',
    parameters: {
      ...LAPLAND,
      time: '2030-06-10T12:00:00Z',
      link: `starthread://event/${Date.parse('2030-11-25T06:50Z')}`,
    },
    async prepare(page, capture) {
      await page.getByTestId('event-not-visible').waitFor();
      await capture('event-not-visible');
      await goBack(page);
      await openExploreCard(page, 'dark-sky-card');
      await page.getByTestId('no-moonless-nights').waitFor();
      await capture('dark-sky-inside');
      await page.getByTestId('no-moonless-nights').scrollIntoViewIfNeeded();
      await capture('dark-sky-no-nights');
      await returnToExplore(page);
      await advanceClock(page, 210 * DAY_MS);
      await page.getByTestId('events-card').scrollIntoViewIfNeeded();
      await capture('map-cards-empty');
      await page.getByTestId('events-card').click();
      await page.getByTestId('events-empty').waitFor();
      await capture('events-empty');
      await page.getByTestId('events-alerts').click();
      await page.getByTestId('alerts-screen').waitFor();
    },
  },
];
