import { act, screen } from '@testing-library/react-native';

import { atMinute, createMeteorLog } from '../../../test/meteorLogs';
import { pressControl, renderMeteorScreen } from '../../../test/meteorScreens';

import { MeteorCounter } from './MeteorCounter';

const HEARTBEAT_INTERVAL_MS = 10_000;

async function renderCounter(minutes, overrides = {}) {
  const log = createMeteorLog({ minutes, endedAtMs: null, meteors: [{ minute: 1 }], ...overrides });
  return (await renderMeteorScreen(<MeteorCounter />, log)).phone;
}

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('asks for a limiting magnitude before a long count can be submitted', async () => {
  await renderCounter(16, { limitingMagnitude: null });
  expect(screen.getByTestId('meteor-submit-note')).toHaveTextContent(/limiting magnitude/);
});

test('enables Submit once a long count has a limiting magnitude', async () => {
  await renderCounter(16, { limitingMagnitude: null });
  await pressControl('limiting-magnitude-increase');
  expect(screen.getByTestId('meteor-submit')).toBeEnabled();
});

test('does not count a tap during a pause', async () => {
  await renderCounter(10);
  await pressControl('meteor-pause');
  await pressControl('meteor-pad-shower');
  expect(screen.getByTestId('meteor-count-shower')).toHaveTextContent('1');
});

describe.each([
  ['back an hour', -60],
  ['forward an hour', 60],
  ['forward a year', 365 * 1440],
])('when the clock jumps %s', (_, jumpMinutes) => {
  beforeEach(async () => {
    const phone = await renderCounter(10);
    phone.timeMs = atMinute(10 + jumpMinutes);
  });

  test.each([1000, HEARTBEAT_INTERVAL_MS])(
    'the time watched stands %i ms later',
    async (delayMs) => {
      await advanceTimers(delayMs);
      expect(screen.getByTestId('meteor-clock')).toHaveTextContent('10:00');
    },
  );

  test('Undo removes the latest tap', async () => {
    await pressControl('meteor-pad-sporadic');
    await pressControl('meteor-undo');
    expect(screen.getByTestId('meteor-count-shower')).toHaveTextContent('1');
  });
});

describe('when the disk is full', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderCounter(10);
    phone.isDatabaseFull = true;
  });

  test('a tap ends in a warning haptic', async () => {
    await pressControl('meteor-pad-shower');
    expect(phone.haptics.play).toHaveBeenLastCalledWith('warning');
  });

  test('a message says so before any tap is lost', async () => {
    await advanceTimers(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByTestId('toast')).toHaveTextContent(/out of space/);
  });

  test('counting goes on from the stored meteors once there is space', async () => {
    await pressControl('meteor-pad-shower');
    phone.isDatabaseFull = false;
    await pressControl('meteor-pad-shower');
    expect(screen.getByTestId('meteor-count-shower')).toHaveTextContent('2');
  });

  test('the minutes in which nothing could be stored are not counted as watched', async () => {
    phone.timeMs = atMinute(15);
    await advanceTimers(HEARTBEAT_INTERVAL_MS);
    phone.isDatabaseFull = false;
    await advanceTimers(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByTestId('meteor-clock')).toHaveTextContent('10:00');
  });
});
