import { expect, test } from '@playwright/test';

import { ISTANBUL, LUXOR, SYDNEY } from '../test/observers';

import { openHarness } from './harness/openHarness';

const SINGAPORE = { latitudeDeg: 1.35, longitudeDeg: 103.82, elevationM: 0 };

let call;

test.beforeEach(async ({ page }) => {
  call = await openHarness(page, require.resolve('./harness/discHarness.ts'));
});

for (const { town, observer, time, expectedDeg } of [
  { town: 'Istanbul', observer: ISTANBUL, time: '2027-01-13T16:00Z', expectedDeg: 142 },
  { town: 'Sydney', observer: SYDNEY, time: '2027-01-13T10:00Z', expectedDeg: 243 },
  { town: 'Singapore', observer: SINGAPORE, time: '2027-01-13T12:00Z', expectedDeg: 204 },
]) {
  test(`lights the Moon toward ${expectedDeg}° clockwise from up in ${town}`, async () => {
    const radius = await call('drawObject', 'moon', { time, observer, zoom: 12 });
    const litDirectionDeg = await call('measureLitDirectionDeg', radius);
    expect(Math.abs(litDirectionDeg - expectedDeg)).toBeLessThanOrEqual(5);
  });
}

test('shows a dark Moon inside a bright corona in a total solar eclipse', async () => {
  const scene = { time: '2027-08-02T10:05:21Z', observer: LUXOR, zoom: 8 };
  const radius = await call('drawObject', 'sun', scene);
  expect((await call('measureMeanColor', 0, radius)).green).toBeLessThan(20);
  expect((await call('measureMeanColor', 1.1 * radius, 1.25 * radius)).green).toBeGreaterThan(120);
});

test('reddens the Moon in a total lunar eclipse', async () => {
  const radius = await call('drawObject', 'moon', { time: '2028-12-31T16:52Z', zoom: 12 });
  const { red, green } = await call('measureMeanColor', 0, radius);
  expect(red).toBeGreaterThan(2 * green);
});

test('draws the photograph of the Andromeda Galaxy at its catalogue position', async () => {
  await call('drawObject', 'dso-M31', { zoom: 12 });
  expect((await call('measureMeanColor', 0, 6)).red).toBeGreaterThan(180);
});

test('draws a disc in pure red in night vision', async () => {
  const radius = await call('drawObject', 'jupiter', { zoom: 16, isNightVision: true });
  const { red, green, blue } = await call('measureMeanColor', 0, radius);
  expect(red).toBeGreaterThan(100);
  expect(green + blue).toBe(0);
});

test('draws an opaque disc on a transparent background over the camera', async () => {
  const radius = await call('drawObject', 'jupiter', { zoom: 8, isOverCamera: true });
  expect((await call('measureMeanColor', 0, 0.8 * radius)).alpha).toBeGreaterThan(250);
  expect((await call('measureMeanColor', 2 * radius, 4 * radius)).alpha).toBeLessThan(5);
});
