import { createSceneAt, showScene } from '../../../test/skyScenes';

import { createGalileanMoonLabels } from './galileanMoonLabels';
import { createOccupiedAreas } from './occupiedAreas';

function countLabels(zoom, areas = createOccupiedAreas()) {
  const { model, frame } = showScene(createSceneAt('jupiter', { zoom }));
  const opacities = [];
  const sprites = { setColor: (_color, opacity) => opacities.push(opacity), addRun: () => {} };
  createGalileanMoonLabels(model.contents)(sprites, frame, areas);
  return opacities.filter((opacity) => opacity > 0).length;
}

test('names the four moons once Jupiter is a disc', () => {
  expect(countLabels(3)).toBe(4);
});

test('names none while Jupiter is a point', () => {
  expect(countLabels(1)).toBe(0);
});

test('names none where the view is occupied', () => {
  const areas = createOccupiedAreas();
  areas.add(195, 422, 390, 844);
  expect(countLabels(3, areas)).toBe(0);
});
