import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { useLiveObjectsStore } from '../src/state/liveObjectsStore';
import { updateSettings } from '../src/state/settingsStore';
import { useSiteStore } from '../src/state/siteStore';
import { useSkyStore } from '../src/state/skyStore';

import { OVERHEAD_AIRCRAFT, SAMPLE_TIME_MS, STATION_ELEMENTS } from './liveSamples';
import { openMemoryStorage } from './memoryDatabase';
import { ISTANBUL } from './observers';
import { renderWithProviders } from './renderWithProviders';

/** Long enough for every poll of the clock and of the live guard to run. */
const POLL_DURATION_MS = 2000;

/**
 * A phone at `observer` with live on, whose relay answers from `liveData` and fails for a resource
 * that is not in it. It needs Jest's fake timers.
 */
export async function createLivePhone(observer = ISTANBUL) {
  useSiteStore.setState({
    site: { ...observer, townId: 1, townName: 'Testville', timeZone: 'Europe/Istanbul' },
  });
  useSkyStore.setState(useSkyStore.getInitialState());
  useLiveObjectsStore.setState(useLiveObjectsStore.getInitialState());
  updateSettings({ liveOn: true });

  const clock = { timeMs: SAMPLE_TIME_MS, getTimeMs: () => clock.timeMs };
  const liveData: Record<string, unknown> = {
    planes: { aircraft: [OVERHEAD_AIRCRAFT] },
    satellites: { satellites: [STATION_ELEMENTS] },
    'planet-hosts': { hosts: [] },
  };
  const fetchLive = jest.fn(async ({ path }) => {
    const data = liveData[path.split(/[/?]/)[2]];
    if (!data) throw new Error(`The test relay has no data for ${path}`);
    const observedAt = new Date(clock.timeMs).toISOString();
    return { observedAt, isStale: false, credit: 'Test', data };
  });
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const connectivity = {
    subscribe(listener: (isOnline: boolean) => void) {
      connectivityListeners.add(listener);
      return () => void connectivityListeners.delete(listener);
    },
  };
  const storage = await openMemoryStorage();

  async function advanceClock(durationMs: number) {
    clock.timeMs += durationMs;
    // The second round runs the effects of the renders that the first one caused.
    await act(() => jest.advanceTimersByTimeAsync(POLL_DURATION_MS));
    await act(() => jest.advanceTimersByTimeAsync(POLL_DURATION_MS));
  }

  return {
    clock,
    liveData,
    fetchLive,
    advanceClock,
    async render(element: ReactElement) {
      const services = { clock, connectivity, skyApi: { fetchLive } };
      renderWithProviders(element, { services, storage });
      await advanceClock(0);
    },
    async reconnect() {
      act(() => connectivityListeners.forEach((listener) => listener(true)));
      await advanceClock(0);
    },
  };
}
