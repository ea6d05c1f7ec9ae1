import { createLocationProvider, KADIKOY_FIX } from '../../../test/locationProvider';
import { createSiteFromTown } from '../../astronomy/townSite';
import { getTown } from '../../catalog/towns';
import { DEFAULT_SETTINGS, updateSettings, useSettings } from '../../state/settingsStore';
import { useSiteStore } from '../../state/siteStore';

import { chooseTown, FIX_TIMEOUT_MS, locateUser, refreshSite, restoreSite } from './locate';

const IZMIR = getTown(311046);
const TROMSO_FIX = { latitudeDeg: 69.65, longitudeDeg: 18.96, elevationM: null };

function createServices(overrides = {}, timeZone = null) {
  return { location: createLocationProvider(overrides), system: { getTimeZone: () => timeZone } };
}

/** Services whose fix arrives `delayMs` after it is requested. */
function createSlowServices(delayMs, overrides = {}) {
  return createServices({
    getCurrentPosition: () => new Promise((resolve) => setTimeout(resolve, delayMs, TROMSO_FIX)),
    ...overrides,
  });
}

async function simulateLaunch(services, elapsedMs = 0) {
  restoreSite(services);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return useSiteStore.getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  useSiteStore.setState(useSiteStore.getInitialState());
  useSettings.setState(DEFAULT_SETTINGS);
});

afterEach(() => jest.clearAllTimers());

describe('restoreSite', () => {
  it('keeps the exact fix and names it after the nearest bundled town', async () => {
    expect(await simulateLaunch(createServices())).toMatchObject({
      site: { ...KADIKOY_FIX, townName: 'Üsküdar' },
      origin: 'fix',
    });
  });

  it('prefers the time zone of the phone to that of the nearest town', async () => {
    expect((await simulateLaunch(createServices({}, 'Europe/Athens'))).site.timeZone).toBe(
      'Europe/Athens',
    );
  });

  it('uses the time zone of the town when that of the phone is unknown', async () => {
    expect((await simulateLaunch(createServices({}, 'Mars/Olympus'))).site.timeZone).toBe(
      'Europe/Istanbul',
    );
  });

  it('has no site when permission is denied, even with a stored one', async () => {
    updateSettings({ lastSite: createSiteFromTown(IZMIR) });
    const state = await simulateLaunch(createServices({ requestPermission: async () => false }));
    expect(state).toMatchObject({ site: null, fixStatus: 'denied' });
  });

  it('erases the stored position when permission is denied', async () => {
    updateSettings({ lastSite: createSiteFromTown(IZMIR) });
    await simulateLaunch(createServices({ requestPermission: async () => false }));
    expect(useSettings.getState().lastSite).toBeNull();
  });

  it('has no site when location services are off', async () => {
    const state = await simulateLaunch(
      createServices({ getCurrentPosition: () => Promise.reject(new Error('off')) }),
    );
    expect(state).toMatchObject({ site: null, fixStatus: 'unavailable' });
  });

  it('has no site when the fix is not a number', async () => {
    const state = await simulateLaunch(
      createServices({ getCurrentPosition: async () => ({ ...KADIKOY_FIX, latitudeDeg: NaN }) }),
    );
    expect(state).toMatchObject({ site: null, fixStatus: 'unavailable' });
  });

  it.each([
    [9999, 'locating'],
    [10_000, 'unavailable'],
  ])('after %i ms without a fix is %s', async (elapsedMs, fixStatus) => {
    expect(await simulateLaunch(createSlowServices(60_000), elapsedMs)).toMatchObject({
      site: null,
      fixStatus,
    });
  });

  it('shows the cached position of the system while the fix is slow', async () => {
    const services = createSlowServices(60_000, { getLastKnownPosition: async () => KADIKOY_FIX });
    expect(await simulateLaunch(services)).toMatchObject({
      site: KADIKOY_FIX,
      origin: 'lastKnown',
    });
  });

  it('shows the stored site when the system has no cached position', async () => {
    updateSettings({ lastSite: createSiteFromTown(IZMIR) });
    expect(await simulateLaunch(createSlowServices(60_000), FIX_TIMEOUT_MS)).toMatchObject({
      site: { townName: 'İzmir' },
      origin: 'lastKnown',
    });
  });

  it('applies a fix that arrives after the timeout', async () => {
    expect(await simulateLaunch(createSlowServices(60_000), 60_000)).toMatchObject({
      site: { townName: 'Tromsø' },
      origin: 'fix',
    });
  });

  it('restores a chosen town without asking for permission', async () => {
    updateSettings({ manualTownId: IZMIR.id });
    const services = createServices();
    expect(await simulateLaunch(services)).toMatchObject({
      site: { townName: 'İzmir' },
      origin: 'manual',
    });
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it('asks for a fix when the chosen town is not in the catalogue', async () => {
    updateSettings({ manualTownId: 1 });
    expect((await simulateLaunch(createServices())).origin).toBe('fix');
  });
});

describe('chooseTown', () => {
  it('is not overridden by a fix that was already requested', async () => {
    await simulateLaunch(createSlowServices(5000));
    chooseTown(IZMIR);
    await jest.advanceTimersByTimeAsync(5000);
    expect(useSiteStore.getState().site.townName).toBe('İzmir');
  });
});

describe('locateUser', () => {
  it('replaces a chosen town, also for later launches', async () => {
    chooseTown(IZMIR);
    await locateUser(createServices(), { canPrompt: true });
    expect([useSiteStore.getState().origin, useSettings.getState().manualTownId]).toEqual([
      'fix',
      null,
    ]);
  });

  it('keeps a chosen town when the fix arrives after the timeout', async () => {
    chooseTown(IZMIR);
    void locateUser(createSlowServices(60_000), { canPrompt: true });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(useSiteStore.getState().site.townName).toBe('İzmir');
  });
});

describe('refreshSite', () => {
  async function runRefresh(services) {
    refreshSite(services);
    await jest.advanceTimersByTimeAsync(0);
    return useSiteStore.getState();
  }

  it('follows the phone to another place', async () => {
    await simulateLaunch(createServices());
    expect((await runRefresh(createSlowServices(0))).site.townName).toBe('Tromsø');
  });

  it('keeps the same site object after a move of a few metres', async () => {
    const { site } = await simulateLaunch(createServices());
    const getCurrentPosition = async () => ({
      ...KADIKOY_FIX,
      latitudeDeg: KADIKOY_FIX.latitudeDeg + 0.0001,
    });
    expect((await runRefresh(createServices({ getCurrentPosition }))).site).toBe(site);
  });

  it('labels the site as last known once permission is withdrawn', async () => {
    await simulateLaunch(createServices());
    expect((await runRefresh(createServices({ hasPermission: async () => false }))).origin).toBe(
      'lastKnown',
    );
  });

  it('leaves a chosen town alone', async () => {
    chooseTown(IZMIR);
    expect((await runRefresh(createServices())).site.townName).toBe('İzmir');
  });
});
