import type { Page } from '@playwright/test';

import { computeObjectPosition } from '../src/astronomy/objectPosition';
import { getSkyObject } from '../src/catalog/objects';

import { expect, setPreviewState } from './support/app';

/** The height of the centre ring in the sky view, while no sheet is open. */
const RING_CENTER_FRACTION = 0.462;

/** Matches the object's name in either language and either case. */
function createNamePattern(objectId: string) {
  const { en, tr } = getSkyObject(objectId)!.name;
  return new RegExp([en, tr, tr.toLocaleUpperCase('tr')].join('|'), 'i');
}

/** Turns the simulated phone to a catalogue object, and waits for the centre ring to name it. */
async function pointAtObject(page: Page, objectId: string) {
  const { timeMs, ...position } = await page.evaluate(() => {
    const { clockOffsetMs, latitudeDeg, longitudeDeg } = window.previewState.getState();
    return { timeMs: Date.now() + clockOffsetMs, latitudeDeg, longitudeDeg };
  });
  const object = getSkyObject(objectId)!;
  const { azimuthDeg, altitudeDeg } = computeObjectPosition(object, timeMs, {
    ...position,
    elevationM: 0,
  });
  await setPreviewState(page, { azimuthDeg, altitudeDeg });
  await expect(page.getByTestId('center-ring-label')).toHaveText(createNamePattern(objectId));
}

/** Points at an object and taps it in the centre ring, again if the view was still turning. */
export async function openObjectSheet(page: Page, objectId: string) {
  await pointAtObject(page, objectId);
  const { width, height } = page.viewportSize()!;
  await expect(async () => {
    if (await page.getByTestId('object-sheet').isVisible()) {
      await page.getByTestId('object-sheet-close').click();
    }
    await page.mouse.click(width / 2, height * RING_CENTER_FRACTION);
    await expect(page.getByTestId('object-name')).toHaveText(createNamePattern(objectId), {
      timeout: 5000,
    });
  }).toPass();
}

export async function openTonightPlan(page: Page) {
  await page.getByTestId('tonight-open').click({ position: { x: 20, y: 20 } });
  await page.getByTestId('tonight-plan').waitFor();
}
