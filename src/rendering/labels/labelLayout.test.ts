import fc from 'fast-check';

import { createMovingObject } from '../../../test/movingObjects';
import { createScene, createSceneAt, PHONE_SIZE, showScene } from '../../../test/skyScenes';
import { createSkyModel } from '../skyModel';
import { LIVE_SKY_STYLE } from '../skyStyle';

const FADE_STEP = 1 / 15;
const CHROME = [
  { x: 0, y: 0, width: 390, height: 96 },
  { x: 270, y: 640, width: 110, height: 36 },
  { x: 0, y: 684, width: 390, height: 160 },
];

function getLabels({ annotations: { labelLayout } }) {
  return labelLayout.labels
    .slice(0, labelLayout.labelCount)
    .map(({ text, x, y, run, opacity }) => ({
      text,
      opacity,
      x: x - run.width / 2,
      y: y - run.height / 2,
      width: run.width,
      height: run.height,
    }));
}

const getTexts = (scene) => getLabels(showScene(scene).model).map(({ text }) => text);

function doRectsOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function findCollisions(labels) {
  return labels.filter((label) =>
    [...labels, ...CHROME].some((other) => other !== label && doRectsOverlap(label, other)),
  );
}

function settle(model, scene) {
  for (let frameCount = 0; frameCount < 200; frameCount++) {
    model.update(scene, PHONE_SIZE, LIVE_SKY_STYLE, FADE_STEP);
    if (!model.needsAnotherFrame) return;
  }
  throw new Error('The labels were still changing after 200 frames.');
}

const scenes = fc
  .record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    altitudeDeg: fc.integer({ min: -90, max: 90 }),
    zoom: fc.constantFrom(1, 1.5, 2, 4, 8, 16),
    textScale: fc.constantFrom(1, 1.3, 1.6),
    language: fc.constantFrom('en', 'tr'),
    timeMs: fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 11) }),
  })
  .map((pose) => createScene({ ...pose, reservedRects: CHROME, showsInvisibleLayer: true }));

test('comes to rest with no label on another or on the chrome, from any view to any other', () => {
  const model = createSkyModel();
  fc.assert(
    fc.property(scenes, (scene) => {
      settle(model, scene);
      expect(findCollisions(getLabels(model))).toEqual([]);
    }),
    { seed: 2, numRuns: 150 },
  );
});

test('keeps labels apart in every frame of a pan', () => {
  const model = createSkyModel();
  for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += 0.5) {
    model.update(
      createScene({ azimuthDeg, altitudeDeg: 35 }),
      PHONE_SIZE,
      LIVE_SKY_STYLE,
      FADE_STEP,
    );
    const legible = getLabels(model).filter(({ opacity }) => opacity > 0.5);
    expect(
      legible.filter((label) =>
        legible.some((other) => other !== label && doRectsOverlap(label, other)),
      ),
    ).toEqual([]);
  }
});

test('fades a label in', () => {
  const model = createSkyModel();
  model.update(createScene(), PHONE_SIZE, LIVE_SKY_STYLE, FADE_STEP);
  expect(getLabels(model)[0].opacity).toBeCloseTo(FADE_STEP);
  expect(model.needsAnotherFrame).toBe(true);
});

test('fades out the label of the object that the ring names', () => {
  const model = createSkyModel();
  const getOpacity = () => getLabels(model).find(({ text }) => text === 'Rigel')?.opacity;
  settle(model, createScene());
  const scene = createScene({ centeredObjectId: 'hip-24436' });
  model.update(scene, PHONE_SIZE, LIVE_SKY_STYLE, FADE_STEP);
  expect(getOpacity()).toBeCloseTo(1 - FADE_STEP);
  settle(model, scene);
  expect(getOpacity()).toBeUndefined();
});

test('follows a change of language', () => {
  const model = createSkyModel();
  settle(model, createScene());
  settle(model, createScene({ language: 'tr' }));
  expect(getLabels(model).map(({ text }) => text)).toContain('Avcı');
});

test('names fainter stars as the view zooms in', () => {
  const getTextsAt = (zoom) => getTexts(createSceneAt('hip-26727', { zoom }));
  expect(getTextsAt(1)).not.toContain('Saiph');
  expect(getTextsAt(3)).toContain('Saiph');
});

test('names only the moving objects that ask for it', () => {
  const movingObjects = [
    createMovingObject({ name: 'ISS', azimuthDeg: 150, altitudeDeg: 70 }),
    createMovingObject({ name: 'SL-16', azimuthDeg: 170, altitudeDeg: 70, isLabelled: false }),
  ];
  const texts = getTexts(createScene({ movingObjects }));
  expect([texts.includes('ISS'), texts.includes('SL-16')]).toEqual([true, false]);
});

test('does not name a star behind opaque ground', () => {
  const time = '2027-01-15T21:30:00Z';
  expect(getTexts(createSceneAt('hip-65474', { time, offsetDeg: 20 }))).not.toContain('Spica');
  expect(getTexts(createSceneAt('hip-65474', { time, offsetDeg: -10 }))).toContain('Spica');
});

test('enlarges a label with the text size', () => {
  const model = createSkyModel();
  const measureLabel = (textScale) => {
    settle(model, createScene({ textScale }));
    return getLabels(model).find(({ text }) => text === 'Rigel').width;
  };
  expect(measureLabel(1.3) / measureLabel(1)).toBeCloseTo(1.3);
});

test.each([-8, -4, 0, 4, 6, 8, 10, 12])(
  'names a planet %d° below the centre ring, while the ring names something else',
  (offsetDeg) => {
    const scene = createSceneAt('jupiter', { offsetDeg, centeredObjectId: 'constellation-Leo' });
    expect(getTexts(scene)).toContain('Jupiter');
  },
);

test('brings the label of a planet back to it once the ring has moved on', () => {
  const model = createSkyModel();
  const centeredObjectId = 'constellation-Leo';
  settle(model, createSceneAt('jupiter', { offsetDeg: 9, centeredObjectId }));
  settle(model, createSceneAt('jupiter', { offsetDeg: -15, centeredObjectId }));
  const label = model.annotations.labelLayout.labels.find(({ text }) => text === 'Jupiter');
  expect(label.placementIndex).toBeLessThan(8);
});

test('names the four Galilean moons once Jupiter is a disc', () => {
  expect(getTexts(createSceneAt('jupiter', { zoom: 3 }))).toEqual(
    expect.arrayContaining(['Io', 'Europa', 'Ganymede', 'Callisto']),
  );
});

test('names no Galilean moon while Jupiter is a point', () => {
  expect(getTexts(createSceneAt('jupiter'))).not.toContain('Callisto');
});

test('names a guide target outside the centre ring that holds it', () => {
  const { model } = showScene(createSceneAt('hip-32349', { guideTargetId: 'hip-32349' }));
  const label = getLabels(model).find(({ text }) => text === 'Sirius');
  expect(doRectsOverlap(label, { x: 163, y: 358, width: 64, height: 64 })).toBe(false);
});
