import { createScene, createSceneAt, showScene } from '../../../test/skyScenes';
import { toHorizontal } from '../../astronomy/directions';
import { computeObjectPosition } from '../../astronomy/objectPosition';
import { getSkyObject } from '../../catalog/objects';

const MOON_IDS = ['io', 'europa', 'ganymede', 'callisto'];

/** A scene aimed at a moon as the sky controller aims it, one frame after another. */
function aimAtMoon(id, zoom) {
  let scene = createSceneAt('jupiter', { zoom });
  for (let frameCount = 0; frameCount < 4; frameCount++) {
    const direction = [0, 0, 0];
    showScene(scene).model.writeDrawnDirection(id, direction);
    scene = createScene({ zoom, ...toHorizontal(direction) });
  }
  return scene;
}

test.each(MOON_IDS)('a tap selects %s where it is drawn', (id) => {
  const { model, locate } = showScene(createSceneAt('jupiter', { zoom: 3 }));
  expect(model.findTappedObject(locate(id).x, locate(id).y)).toBe(id);
});

test.each(MOON_IDS)('the ring names %s in a view that is aimed at it', (id) => {
  expect(showScene(aimAtMoon(id, 16)).model.findCenteredObject(null)).toBe(id);
});

test.each(MOON_IDS)('%s is drawn on its true side of Jupiter', (id) => {
  const scene = createSceneAt('jupiter', { zoom: 3 });
  const { locate } = showScene(scene);
  const [moon, jupiter] = [id, 'jupiter'].map((objectId) =>
    computeObjectPosition(getSkyObject(objectId), scene.timeMs, scene.observer),
  );
  expect([locate(id).x > locate('jupiter').x, locate(id).y < locate('jupiter').y]).toEqual([
    moon.azimuthDeg > jupiter.azimuthDeg,
    moon.altitudeDeg > jupiter.altitudeDeg,
  ]);
});

test('a tap on Jupiter as a point selects the planet', () => {
  const { model, locate } = showScene(createSceneAt('jupiter'));
  expect(model.findTappedObject(locate('io').x, locate('io').y)).toBe('jupiter');
});
