import {
  openExplore,
  openExploreCard,
  tapMarker,
  toggleLayer,
  waitForStillMap,
} from '../support/explore';

import type { Scene } from './scene';

/** Dusk in Istanbul, when the terminator crosses the first view of the map. */
const DUSK = { time: '2027-01-15T16:40:00Z' };

export const scenes: Scene[] = [
  {
    name: 'explore-planes',
    parameters: DUSK,
    async prepare(page, capture) {
      await openExplore(page);
      await capture('explore');
      await tapMarker(page, 'marker-events');
      await capture('explore-eclipse-card');
      await page.getByTestId('map-panel-close').click();
      await waitForStillMap(page);
      await tapMarker(page, 'marker-darkSites');
      await capture('explore-dark-site-card');
      await toggleLayer(page, 'station');
      await capture('explore-live-off');
      await page.getByTestId('live-turn-on').click();
      await page.getByTestId('marker-station').waitFor();
      await waitForStillMap(page);
      await capture('explore-station');
      await toggleLayer(page, 'sun');
      await tapMarker(page, 'marker-sun');
      await capture('explore-sun-card');
      await toggleLayer(page, 'planes');
      await page.getByTestId('marker-planes').last().waitFor();
      await waitForStillMap(page);
      await capture('explore-planes-layer');
      await tapMarker(page, 'marker-planes');
    },
  },
  {
    name: 'event-planet',
    async prepare(page, capture) {
      await openExplore(page);
      await page.getByTestId('explore-sheet-toggle').click();
      await waitForStillMap(page);
      await capture('explore-cards');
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
        await page.getByTestId('screen-back').last().click();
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
];
