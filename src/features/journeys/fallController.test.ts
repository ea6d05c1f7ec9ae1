import { createFallController, getFallStage } from './fallController';

const FRAME_MS = 16;

/** Runs a controller's loop on a renderer that only counts frames. */
function startController({ isMotionReduced }) {
  const controller = createFallController(isMotionReduced);
  const drawFrame = jest.fn(() => false);
  controller.loop.setSurface({ renderer: { drawFrame }, present() {} });
  controller.loop.setIsRunning(true);
  return { controller, drawFrame, scene: controller.loop.scene };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), FRAME_MS);
  globalThis.cancelAnimationFrame = clearTimeout;
});

afterEach(() => jest.useRealTimers());

test('the fall plays by itself and ends just outside the horizon', () => {
  const { scene } = startController({ isMotionReduced: false });
  jest.advanceTimersByTime(60_000);
  expect(scene.distance).toBeCloseTo(1.01, 6);
});

test('the readout stops with the fall', () => {
  const { controller } = startController({ isMotionReduced: false });
  jest.advanceTimersByTime(60_000);
  expect(controller.store.getState()).toEqual({ progress: 1, isFalling: false });
});

test('the fall updates its readout at most four times a second', () => {
  const { controller } = startController({ isMotionReduced: false });
  const listener = jest.fn();
  controller.store.subscribe(listener);
  jest.advanceTimersByTime(10_000);
  expect(listener.mock.calls.length).toBeGreaterThan(30);
  expect(listener.mock.calls.length).toBeLessThanOrEqual(40);
});

test('seeking stops the fall at the chosen distance', () => {
  const { controller, scene } = startController({ isMotionReduced: false });
  controller.seek(0.5);
  jest.advanceTimersByTime(5000);
  expect(scene.distance).toBeCloseTo(Math.sqrt(60 * 1.01), 6);
});

test('playing after the end falls again from far away', () => {
  const { controller } = startController({ isMotionReduced: false });
  controller.seek(1);
  controller.play();
  expect(controller.store.getState()).toEqual({ progress: 0, isFalling: true });
});

test('with reduced motion the journey draws one still frame', () => {
  const { drawFrame } = startController({ isMotionReduced: true });
  jest.advanceTimersByTime(5000);
  expect(drawFrame).toHaveBeenCalledTimes(1);
});

test('with reduced motion the user can still start the fall', () => {
  const { controller, scene } = startController({ isMotionReduced: true });
  controller.play();
  jest.advanceTimersByTime(10_000);
  expect(scene.distance).toBeLessThan(10);
});

test('orbiting keeps the observer above the disc', () => {
  const { controller, scene } = startController({ isMotionReduced: true });
  controller.orbit(0, -90);
  jest.advanceTimersByTime(FRAME_MS);
  expect(scene.observerDirection[2]).toBeGreaterThan(0);
});

test('the fall passes through its four stages in order', () => {
  expect([0, 0.5, 0.85, 1].map(getFallStage)).toEqual(['lens', 'disc', 'shadow', 'lookingBack']);
});
