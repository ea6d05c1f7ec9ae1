import type { Page } from '@playwright/test';

import { getSkyObject } from '../../src/catalog/objects';

import { expect, setPreviewState } from './app';
import { guideTo, pointAt, tapCenteredObject } from './sky';

/** Matches the object's name in either language and either case. */
function createNamePattern(objectId: string) {
  const { en, tr } = getSkyObject(objectId)!.name;
  return new RegExp([en, tr, tr.toLocaleUpperCase('tr')].join('|'), 'i');
}

/** Turns the simulated phone to a catalogue object. */
export async function pointAtObject(page: Page, objectId: string) {
  const { timeMs, ...position } = await page.evaluate(() => {
    const { clockOffsetMs, latitudeDeg, longitudeDeg } = window.previewState.getState();
    return { timeMs: Date.now() + clockOffsetMs, latitudeDeg, longitudeDeg };
  });
  const { azimuth, altitude } = pointAt(objectId, new Date(timeMs).toISOString(), {
    ...position,
    elevationM: 0,
  });
  await setPreviewState(page, { azimuthDeg: azimuth, altitudeDeg: altitude });
}

/** Points at an object and taps it in the centre ring, again if the view was still turning. */
export async function openObjectSheet(page: Page, objectId: string) {
  await pointAtObject(page, objectId);
  await expect(page.getByTestId('center-ring-label')).toHaveText(createNamePattern(objectId));
  await expect(async () => {
    if (await page.getByTestId('object-sheet').isVisible()) {
      await page.getByTestId('object-sheet-close').click();
    }
    await tapCenteredObject(page);
    await expect(page.getByTestId('object-name')).toHaveText(createNamePattern(objectId), {
      timeout: 5000,
    });
  }).toPass({ timeout: 60_000 });
}

/** Opens the sheet of an object that the ring may not name, by way of search and the guide. */
export async function openSheetFromSearch(page: Page, objectId: string) {
  await pointAtObject(page, objectId);
  await guideTo(page, getSkyObject(objectId)!.name.en);
  await page.getByTestId('guide-details').click();
  await page.getByTestId('object-sheet').waitFor();
}

export async function openTonightPlan(page: Page) {
  await page.getByTestId('tonight-open').click({ position: { x: 20, y: 20 } });
  await page.getByTestId('tonight-plan').waitFor();
}
