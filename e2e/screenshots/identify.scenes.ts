import type { Page } from '@playwright/test';

import { failLiveRequests, turnLiveOn } from '../support/live';
import { openObjectSheet, openSheetFromSearch, openTonightPlan } from '../support/objectSheet';
import { guideTo, pointAt, zoomIn } from '../support/sky';

import type { Scene } from './scene';

async function scrollToEnd(page: Page, testId: string) {
  await page.getByTestId(testId).evaluate((element) => (element.scrollTop = element.scrollHeight));
}

async function openPlan(page: Page) {
  await openTonightPlan(page);
  await page.getByTestId('tonight-meteors').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'jupiter',
    async prepare(page, capture) {
      for (const objectId of ['saturn', 'moon', 'hip-27989']) {
        await openObjectSheet(page, objectId);
        await capture(objectId);
        await page.getByTestId('object-sheet-close').click();
      }
      await openObjectSheet(page, 'jupiter');
      await scrollToEnd(page, 'object-details');
    },
  },
  {
    name: 'galilean-moon-zoomed',
    parameters: pointAt('jupiter'),
    async prepare(page, capture) {
      await zoomIn(page, 3);
      await capture('galilean-moons');
      await openSheetFromSearch(page, 'europa');
      await zoomIn(page, 3);
      await capture('galilean-moon');
      await zoomIn(page, 2);
    },
  },
  {
    name: 'deep-field',
    async prepare(page, capture) {
      const objectIds = [
        'constellation-Ori',
        'shower-GEM',
        'dso-M31',
        'voyager-1',
        'sagittarius-a-star',
      ];
      for (const objectId of objectIds) {
        await openSheetFromSearch(page, objectId);
        await capture(objectId);
        await page.getByTestId('object-sheet-close').click();
      }
      await openSheetFromSearch(page, 'hubble-deep-field');
    },
  },
  {
    name: 'satellite-details',
    async prepare(page, capture) {
      await failLiveRequests(page, 'weather');
      await turnLiveOn(page);
      await openPlan(page);
      await capture('tonight-passes');
      await page.getByTestId('tonight-sky-state').click();
      await page.getByTestId('forecast-unavailable').waitFor();
      await capture('forecast-unavailable');
      await page.getByTestId('tonight-close').click();
      await openSheetFromSearch(page, 'hip-37826');
      await page.getByTestId('planet-host-details').scrollIntoViewIfNeeded();
      await capture('planet-host');
      await page.getByTestId('object-sheet-close').click();
      await guideTo(page, 'ISS');
      await capture('guide-below-horizon');
      await page.getByTestId('guide-details').click();
      await page.getByTestId('satellite-details').waitFor();
      await capture('satellite');
      await scrollToEnd(page, 'object-details');
    },
  },
  {
    name: 'sun',
    parameters: { time: '2027-01-15T10:00:00Z' },
    prepare: (page) => openObjectSheet(page, 'sun'),
  },
  {
    name: 'tonight-live',
    async prepare(page, capture) {
      await page.getByTestId('tonight-best-sight').getByText(/piter/).waitFor();
      await capture('tonight-peek');
      await openPlan(page);
      await capture('tonight');
      await scrollToEnd(page, 'tonight-plan');
      await capture('tonight-end');
      await page.getByTestId('tonight-sky-state').click();
      await capture('tonight-live-off');
      await page.getByTestId('live-turn-on').click();
      await page.getByTestId('live-note').first().waitFor();
    },
  },
  {
    name: 'tonight-shower',
    parameters: { time: '2027-08-12T12:00:00Z', lat: 38.64, lon: 34.83 },
    prepare: openPlan,
  },
  {
    name: 'tonight-polar-day',
    parameters: { time: '2027-06-21T12:00:00Z', lat: 69.65, lon: 18.96 },
    async prepare(page) {
      await openTonightPlan(page);
      await page.getByTestId('tonight-no-darkness').waitFor();
    },
  },
];
