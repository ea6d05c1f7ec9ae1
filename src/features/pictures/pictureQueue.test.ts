import { createMemoryFiles } from '../../../test/memoryFiles';
import { createNullGlContext } from '../../../test/nullGlContext';

import { createPictureQueue, IDLE_TIMEOUT_MS } from './pictureQueue';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

function setUpServices() {
  const files = createMemoryFiles();
  const listeners = new Set<() => void>();
  const destroy = jest.fn();
  let isActive = true;
  const context = {
    gl: createNullGlContext(),
    async takeSnapshot() {
      await files.cache.writeFile('snapshot', 'pixels');
      return files.cache.findUri('snapshot');
    },
    destroy,
  };
  const services = {
    files,
    assetLoader: {},
    system: { appVersion: '1.0.0' },
    offscreenGl: { createContext: jest.fn(async () => context) },
    appState: {
      isActive: () => isActive,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
  function setActive(value) {
    isActive = value;
    listeners.forEach((listener) => listener());
  }
  return { services, destroy, setActive, queue: createPictureQueue(services) };
}

function createRequest(key, overrides = {}) {
  return {
    key,
    widthPx: 6,
    heightPx: 6,
    format: 'png',
    isPersistent: false,
    draw: jest.fn(),
    ...overrides,
  };
}

const { signal } = new AbortController();

test('renders identical requests once', async () => {
  const { queue } = setUpServices();
  const request = createRequest('moon');
  await Promise.all([queue.loadPicture(request, signal), queue.loadPicture(request, signal)]);
  expect(request.draw).toHaveBeenCalledTimes(1);
});

test('starts a picture only after the previous one is drawn', async () => {
  const { queue } = setUpServices();
  const next = createRequest('next');
  void queue.loadPicture(createRequest('slow', { draw: () => new Promise(() => {}) }), signal);
  void queue.loadPicture(next, signal);
  await jest.advanceTimersByTimeAsync(1000);
  expect(next.draw).not.toHaveBeenCalled();
});

test('shares one context between pictures', async () => {
  const { queue, services } = setUpServices();
  await queue.loadPicture(createRequest('moon'), signal);
  await queue.loadPicture(createRequest('mars'), signal);
  expect(services.offscreenGl.createContext).toHaveBeenCalledTimes(1);
});

test('does not render a request that was aborted while queued', async () => {
  const { queue } = setUpServices();
  const controller = new AbortController();
  const request = createRequest('scrolled-away');
  void queue.loadPicture(createRequest('first', { draw: () => controller.abort() }), signal);
  await expect(queue.loadPicture(request, controller.signal)).rejects.toThrow('aborted');
  expect(request.draw).not.toHaveBeenCalled();
});

test('renders only once the app is active', async () => {
  const { queue, setActive } = setUpServices();
  const request = createRequest('moon');
  setActive(false);
  const loading = queue.loadPicture(request, signal);
  await jest.advanceTimersByTimeAsync(1000);
  expect(request.draw).not.toHaveBeenCalled();
  setActive(true);
  await loading;
  expect(request.draw).toHaveBeenCalled();
});

test('destroys the context after the idle timeout', async () => {
  const { queue, destroy } = setUpServices();
  await queue.loadPicture(createRequest('moon'), signal);
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  expect(destroy).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(destroy).toHaveBeenCalledTimes(1);
});

test('renders in a new context after a failure', async () => {
  const { queue, services } = setUpServices();
  const failing = createRequest('failing', { draw: () => Promise.reject(new Error('GL error')) });
  await expect(queue.loadPicture(failing, signal)).rejects.toThrow('GL error');
  await queue.loadPicture(createRequest('next'), signal);
  expect(services.offscreenGl.createContext).toHaveBeenCalledTimes(2);
});

test.each([
  { isPersistent: true, renderCount: 1 },
  { isPersistent: false, renderCount: 2 },
])(
  'renders $renderCount time(s) over two launches when isPersistent is $isPersistent',
  async ({ isPersistent, renderCount }) => {
    const { queue, services } = setUpServices();
    const request = createRequest('chart', { isPersistent });
    await queue.loadPicture(request, signal);
    await createPictureQueue(services).loadPicture(request, signal);
    expect(request.draw).toHaveBeenCalledTimes(renderCount);
  },
);

test('renders an evicted picture again', async () => {
  const { queue } = setUpServices();
  const request = createRequest('chart', { isPersistent: true });
  await queue.loadPicture(request, signal);
  await queue.evictPicture(request);
  await queue.loadPicture(request, signal);
  expect(request.draw).toHaveBeenCalledTimes(2);
});

test('takes no snapshot while the app is inactive after drawing', async () => {
  const { queue, setActive } = setUpServices();
  const request = createRequest('moon', { draw: async () => setActive(false) });
  void queue.loadPicture(request, signal);
  await jest.advanceTimersByTimeAsync(1000);
  expect(queue.findUri(request)).toBeUndefined();
});
