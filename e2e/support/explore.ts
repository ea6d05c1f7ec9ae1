import { expect, type Page } from '@playwright/test';

import { goBack } from './keepsakes';

/** Waits until neither the camera nor the sheet has moved between two polls. */
export async function waitForStillMap(page: Page) {
  let previousLayout = '';
  await expect(async () => {
    const boxes = ['map-user', 'explore-sheet-toggle'].map((id) =>
      page.getByTestId(id).boundingBox(),
    );
    const layout = JSON.stringify(await Promise.all(boxes));
    const isStill = layout === previousLayout;
    previousLayout = layout;
    expect(isStill).toBe(true);
  }).toPass({ intervals: [250] });
}

export async function openExplore(page: Page) {
  await page.getByTestId('tab-explore').click();
  await waitForStillMap(page);
}

export async function toggleLayer(page: Page, layer: string) {
  await page.getByTestId(`layer-${layer}`).click();
  await waitForStillMap(page);
}

/** Pulls the sheet of the Explore tab up, and opens one of its cards. */
export async function openExploreCard(page: Page, testId: string) {
  await openExplore(page);
  await page.getByTestId('explore-sheet-toggle').click();
  await waitForStillMap(page);
  await page.getByTestId(testId).click();
}

/**
 * Goes back to the Explore tab and waits for its sheet. A browser measures a covered screen as
 * empty, and the sheet loses its position if it is covered again before it has been remeasured.
 */
export async function returnToExplore(page: Page) {
  await goBack(page);
  await waitForStillMap(page);
}

/** Taps a marker that is in view and uncovered. A plain click would scroll the map to a hidden one. */
export async function tapMarker(page: Page, testId: string) {
  await expect(async () => {
    await waitForStillMap(page);
    const points = await page.getByTestId(testId).evaluateAll((markers) =>
      markers.flatMap((marker) => {
        const { left, top, width, height } = marker.getBoundingClientRect();
        const point = { x: left + width / 2, y: top + height / 2 };
        return marker.contains(document.elementFromPoint(point.x, point.y)) ? [point] : [];
      }),
    );
    expect(points).not.toEqual([]);
    const { x, y } = points.at(-1)!;
    await page.mouse.click(x, y);
  }).toPass({ timeout: 30_000 });
  await waitForStillMap(page);
}
