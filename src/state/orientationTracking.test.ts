import { createOrientationTracker } from '../orientation/orientationTracker';

import { startOrientationTracking } from './orientationTracking';

const FIELD = { declinationDeg: 0, inclinationDeg: 58, intensityMicrotesla: 48 };

function startTracking() {
  const subscribe = jest.fn().mockReturnValue(jest.fn());
  const onAvailabilityChange = jest.fn();
  startOrientationTracking({ platform: 'ios', subscribe }, createOrientationTracker('ios', FIELD), {
    onOrientation: jest.fn(),
    onAvailabilityChange,
  });
  const emitSample = () =>
    subscribe.mock.calls[0][0].onAttitude({ alpha: 0, beta: 1, gamma: 0 }, Date.now());
  return { emitSample, onAvailabilityChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the sensor unavailable after 2 s without a sample', () => {
  const { onAvailabilityChange } = startTracking();
  jest.advanceTimersByTime(2000);
  expect(onAvailabilityChange.mock.calls).toEqual([[false]]);
});

test('stays available while samples arrive', () => {
  const { emitSample, onAvailabilityChange } = startTracking();
  for (let second = 0; second < 5; second += 1) {
    emitSample();
    jest.advanceTimersByTime(1000);
  }
  expect(onAvailabilityChange.mock.calls).toEqual([[true]]);
});

test('becomes available again when samples resume', () => {
  const { emitSample, onAvailabilityChange } = startTracking();
  jest.advanceTimersByTime(2000);
  emitSample();
  expect(onAvailabilityChange).toHaveBeenLastCalledWith(true);
});
