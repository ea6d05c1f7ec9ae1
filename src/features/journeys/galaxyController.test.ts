import { mat3 } from 'gl-matrix';

import { createOrientation } from '../../orientation/viewOrientation';

import { createGalaxyController } from './galaxyController';

let controller;

beforeEach(() => {
  controller = createGalaxyController({ orientation: createOrientation() }, mat3.create(), true);
});

test.each([
  [100, 2.5],
  [0.01, 0.55],
])('a pinch by a factor of %d stops at a zoom of %d', (factor, expected) => {
  controller.multiplyZoom(factor);
  expect(controller.loop.scene.zoom).toBe(expected);
});

test('a drag takes over from the sensors', () => {
  controller.setIsFollowingSensors(true);
  controller.drag(0.1, 0);
  expect(controller.store.getState().isFollowingSensors).toBe(false);
});
