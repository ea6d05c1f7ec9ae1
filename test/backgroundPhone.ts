import { createFakeNotifications } from '../dev/fakes/notifications';
import { createSampleSatellites } from '../dev/sampleData/sampleSatellites';
import { HOUR_MS } from '../src/astronomy/units';
import { updateSettings } from '../src/state/settingsStore';
import { loadStoredState } from '../src/state/storedState';

import { createMemoryDatabase } from './memoryDatabase';
import { TROMSO } from './observers';

const START_MS = Date.parse('2027-01-15T19:00:00Z');

/** A phone whose app is in the background, with a relay that answers from `liveData`. */
export async function createBackgroundPhone(settings = {}) {
  const clock = { timeMs: START_MS, getTimeMs: () => clock.timeMs };
  const hours = Array.from({ length: 96 }, (_, index) => START_MS + index * HOUR_MS);
  const liveData = {
    weather: { samples: hours.map((timeMs) => ({ timeMs, cloudFraction: 0.1 })) },
    satellites: { satellites: createSampleSatellites(START_MS) },
    kp: { intervals: hours.map((startMs) => ({ startMs, kp: 6, kind: 'observed' })) },
    nova: { state: 'erupting', magnitude: 2.5, observerCount: 4 },
  };
  const fetchLive = jest.fn(async ({ path }) => ({
    observedAt: new Date(clock.timeMs).toISOString(),
    isStale: false,
    credit: 'Test',
    data: liveData[path.split(/[/?]/)[2]],
  }));
  const notifications = createFakeNotifications();
  await notifications.requestPermission({ id: 'test', name: 'Test' });
  const services = {
    clock,
    notifications,
    database: await createMemoryDatabase(),
    appState: { isActive: () => false },
    system: { getLanguageTag: () => 'en-GB' },
    skyApi: { fetchLive },
    widgets: { showTimeline: jest.fn(), showNight: jest.fn() },
  };
  const storage = await loadStoredState(services);
  const lastSite = { ...TROMSO, townId: 3133895, townName: 'Tromsø', timeZone: 'Europe/Oslo' };
  updateSettings({ lastSite, ...settings });
  return { services, storage, clock, notifications, liveData, fetchLive };
}
