import { createMovingObject } from '../../../test/movingObjects';
import { createScene, createSceneAt, showScene } from '../../../test/skyScenes';

const SIRIUS = 'hip-32349';
const NOON = '2027-05-09T10:00:00Z';

function tapBeside(id, offsetX, overrides = {}) {
  const { model, locate } = showScene(createSceneAt(id, { centeredObjectId: id, ...overrides }));
  const { x, y } = locate(id);
  return model.findTappedObject(x + offsetX, y);
}

const findInRing = (scene, previousId = null) =>
  showScene(scene).model.findCenteredObject(previousId);

describe('a tap', () => {
  test('selects a star of magnitude 6 directly under it', () => {
    expect(tapBeside('hip-26926', 0)).toBe('hip-26926');
  });

  test('selects Jupiter from 10 points away, ahead of the faint stars round it', () => {
    expect(tapBeside('jupiter', 10)).toBe('jupiter');
  });

  test('selects the enlarged Moon from anywhere on its disc', () => {
    expect(tapBeside('moon', 150, { zoom: 16 })).toBe('moon');
  });

  test('selects nothing beyond 3° / zoom', () => {
    const overrides = { time: NOON, zoom: 4 };
    expect([tapBeside('hip-24608', 20, overrides), tapBeside('hip-24608', 40, overrides)]).toEqual([
      'hip-24608',
      null,
    ]);
  });

  test('ignores a star that daylight hides', () => {
    expect(tapBeside('hip-26926', 0, { time: NOON, zoom: 8 })).toBeNull();
  });

  test('ignores stars behind opaque ground', () => {
    const { model } = showScene(createScene({ altitudeDeg: 10 }));
    expect(model.findTappedObject(195, 600)).toBeNull();
  });

  test('on a name selects what it names', () => {
    const { model } = showScene(createScene());
    const { x, y } = model.annotations.labelLayout.labels.find(({ text }) => text === 'Orion');
    expect(model.findTappedObject(x, y)).toBe('constellation-Ori');
  });

  test('selects an invisible object while its layer is on', () => {
    expect(tapBeside('hubble-deep-field', 0, { showsInvisibleLayer: true })).toBe(
      'hubble-deep-field',
    );
  });

  test('ignores an invisible object while its layer is off', () => {
    expect(tapBeside('hubble-deep-field', 0)).not.toBe('hubble-deep-field');
  });
});

describe('the ring', () => {
  test('names the brightest star in it, not the nearest', () => {
    expect(findInRing(createSceneAt(SIRIUS, { offsetDeg: 2.5 }))).toBe(SIRIUS);
  });

  test('names the centred one of the similar stars in the belt of Orion', () => {
    expect(findInRing(createSceneAt('hip-25930'))).toBe('hip-25930');
  });

  test('does not take up an object beyond 3°', () => {
    expect(findInRing(createSceneAt(SIRIUS, { offsetDeg: 4.4 }))).not.toBe(SIRIUS);
  });

  test('keeps its object a little beyond 3°', () => {
    expect(findInRing(createSceneAt(SIRIUS, { offsetDeg: 4.4 }), SIRIUS)).toBe(SIRIUS);
  });

  test('narrows with zoom', () => {
    expect(findInRing(createSceneAt(SIRIUS, { offsetDeg: 2.5, zoom: 4 }), SIRIUS)).not.toBe(SIRIUS);
  });

  test('names the constellation where only faint stars are', () => {
    expect(findInRing(createSceneAt('constellation-Lyn'))).toBe('constellation-Lyn');
  });

  test('names a star of magnitude 6 from 4×', () => {
    expect(findInRing(createSceneAt('hip-26926', { zoom: 4 }))).toBe('hip-26926');
  });

  test('names the Pleiades ahead of their brightest star', () => {
    expect(findInRing(createSceneAt('dso-M45'))).toBe('dso-M45');
  });

  test('names the guide target however faint it is', () => {
    expect(findInRing(createSceneAt('dso-M1', { guideTargetId: 'dso-M1' }))).toBe('dso-M1');
  });

  test('names an aircraft', () => {
    const direction = { azimuthDeg: 20, altitudeDeg: 55 };
    const movingObjects = [createMovingObject({ kind: 'aircraft', name: 'THY1', ...direction })];
    expect(findInRing(createScene({ ...direction, movingObjects }))).toBe('aircraft-THY1');
  });
});
