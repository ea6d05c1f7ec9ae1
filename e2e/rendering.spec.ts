import { expect, test } from '@playwright/test';

import { openHarness } from './harness/openHarness';

const BETELGEUSE = 'hip-27989';
const ARCTURUS = 'hip-69673';
const SUMMER_NIGHT = '2027-07-03T21:00:00Z';
const SPRING_AFTERNOON = '2027-05-09T15:30:00Z';
const WINTER_DUSK = '2027-12-30T15:21:00Z';
const CENTER = { x: 195, y: 390 };

/** The Moon, Saturn and the ground are in view. */
const EVERY_LAYER = {
  azimuthDeg: 255,
  altitudeDeg: 30,
  showsInvisibleLayer: true,
  selectedObjectId: 'saturn',
  planetHostIds: ['hip-9884'],
  movingObjects: [
    { azimuthDeg: 250, altitudeDeg: 50 },
    { kind: 'aircraft', name: 'THY1', azimuthDeg: 240, altitudeDeg: 20 },
  ],
};

let page;
let call;

// Compiling the shaders takes seconds on software GL, so the tests share one page.
test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  call = await openHarness(page, require.resolve('./harness/skyHarness.ts'));
});

test.afterAll(() => page.close());

async function drawAndMeasure(scene, area?) {
  await call('drawSky', scene);
  return call('measurePixels', area);
}

for (const [name, pose] of Object.entries({
  'high in the sky': {},
  'at the zenith': { altitudeDeg: 90 },
  'across the horizon at 16×': { altitudeDeg: -1, zoom: 16 },
  'over the camera': { altitudeDeg: 10, isOverCamera: true, centerY: 422, zoom: 2 },
})) {
  test(`the GLSL projection matches the TypeScript one ${name}`, async () => {
    expect(await call('measureProjectionMismatch', pose)).toBeLessThan(0.25);
  });
}

test('draws Arcturus where its proper motion had it in 1900', async () => {
  const scene = {
    at: ARCTURUS,
    time: '1900-05-01T21:00:00Z',
    zoom: 16,
    centeredObjectId: ARCTURUS,
  };
  const { brightCenter } = await drawAndMeasure(scene, { ...CENTER, radius: 14 });
  expect(Math.hypot(brightCenter.x - CENTER.x, brightCenter.y - CENTER.y)).toBeLessThan(0.5);
});

test('draws the Milky Way far brighter at the galactic centre than at its pole', async () => {
  const area = { ...CENTER, radius: 60 };
  const core = await drawAndMeasure({ at: 'sagittarius-a-star', time: SUMMER_NIGHT }, area);
  const pole = await drawAndMeasure({ at: 'constellation-Com', time: SUMMER_NIGHT }, area);
  expect(core.red).toBeGreaterThan(4 * pole.red);
});

test('draws the constellation of the centred object in gold', async () => {
  const plain = await drawAndMeasure({ at: BETELGEUSE });
  const highlighted = await drawAndMeasure({ at: BETELGEUSE, centeredObjectId: BETELGEUSE });
  expect(highlighted.goldCount - plain.goldCount).toBeGreaterThan(100);
});

test('draws the dusk orange toward the Sun and blue away from it', async () => {
  const area = { ...CENTER, radius: 8 };
  const toward = await drawAndMeasure({ time: WINTER_DUSK, azimuthDeg: 245, altitudeDeg: 7 }, area);
  const away = await drawAndMeasure({ time: WINTER_DUSK, azimuthDeg: 65, altitudeDeg: 7 }, area);
  expect(toward.red).toBeGreaterThan(toward.blue);
  expect(away.blue).toBeGreaterThan(away.red);
});

test('marks a bright star on the blue of the day', async () => {
  const scene = { at: 'hip-24608', time: SPRING_AFTERNOON };
  const sky = await drawAndMeasure(scene, { ...CENTER, radius: 40 });
  const star = await call('measurePixels', { ...CENTER, radius: 4 });
  expect(sky.blue).toBeGreaterThan(Math.max(150, 2 * sky.red));
  expect(star.brightCount).toBeGreaterThan(3);
});

test('writes the name of a planet beside it', async () => {
  const scene = { at: 'venus', time: WINTER_DUSK, zoom: 2.5 };
  const area = { ...CENTER, radius: 70 };
  const labelled = await drawAndMeasure(scene, area);
  const unlabelled = await drawAndMeasure({ ...scene, centeredObjectId: 'venus' }, area);
  expect(labelled.brightCount - unlabelled.brightCount).toBeGreaterThan(60);
});

for (const time of ['2027-01-15T19:00:00Z', SPRING_AFTERNOON, WINTER_DUSK]) {
  test(`night vision leaves no green or blue at ${time}`, async () => {
    const picture = await drawAndMeasure({ ...EVERY_LAYER, time, isNightVision: true });
    expect(picture.red).toBeGreaterThan(2);
    expect(picture.greenOrBlueCount).toBe(0);
  });
}

test('leaves the camera visible, under premultiplied stars and labels', async () => {
  const picture = await drawAndMeasure({ ...EVERY_LAYER, isOverCamera: true, centerY: 422 });
  expect(picture.transparentShare).toBeGreaterThan(0.7);
  expect(picture.brightCount).toBeGreaterThan(200);
  expect(picture.unpremultipliedCount).toBe(0);
});

test('draws every layer in at most 12 draw calls', async () => {
  const { drawCallCount } = await call('drawSky', EVERY_LAYER);
  expect(drawCallCount).toBeGreaterThanOrEqual(8);
  expect(drawCallCount).toBeLessThanOrEqual(12);
});
