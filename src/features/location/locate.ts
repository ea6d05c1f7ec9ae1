import type { Site } from '../../astronomy/observer';
import { isKnownTimeZone } from '../../astronomy/timeZones';
import { createSiteFromTown } from '../../astronomy/townSite';
import { findNearestTown, getTown, type Town } from '../../catalog/towns';
import type { PositionFix } from '../../services/location';
import type { Services } from '../../services/services';
import { updateSettings, useSettings } from '../../state/settingsStore';
import { useSiteStore } from '../../state/siteStore';

export type LocationServices = Pick<Services, 'location' | 'system'>;

export const FIX_TIMEOUT_MS = 10_000;
/** About 200 m, which moves nothing in the sky by a visible amount. */
const MIN_MOVEMENT_DEG = 0.002;

/** Identifies the latest attempt or choice. The results of earlier attempts are discarded. */
let latestAttemptId = 0;

function createSiteFromFix(fix: PositionFix, phoneTimeZone: string | null): Site {
  const town = findNearestTown(fix.latitudeDeg, fix.longitudeDeg);
  return {
    ...createSiteFromTown(town),
    latitudeDeg: fix.latitudeDeg,
    longitudeDeg: fix.longitudeDeg,
    elevationM: fix.elevationM ?? town.elevationM,
    // The nearest town can lie across a zone border.
    timeZone: phoneTimeZone && isKnownTimeZone(phoneTimeZone) ? phoneTimeZone : town.timeZone,
  };
}

function isSameSite(first: Site, second: Site): boolean {
  return (
    first.timeZone === second.timeZone &&
    Math.abs(first.latitudeDeg - second.latitudeDeg) < MIN_MOVEMENT_DEG &&
    Math.abs(first.longitudeDeg - second.longitudeDeg) < MIN_MOVEMENT_DEG
  );
}

function applyFix(fix: PositionFix, phoneTimeZone: string | null): void {
  const site = createSiteFromFix(fix, phoneTimeZone);
  const previousSite = useSiteStore.getState().site;
  // An unchanged site keeps its identity, so that nothing derived from it is recomputed.
  const movement = previousSite && isSameSite(previousSite, site) ? {} : { site, placeName: null };
  useSiteStore.setState({ ...movement, origin: 'fix', fixStatus: 'idle' });
  updateSettings({ manualTownId: null, lastSite: site });
}

function reportFailure(fixStatus: 'denied' | 'unavailable'): void {
  useSiteStore.setState(({ origin }) => ({
    fixStatus,
    origin: origin === 'fix' ? 'lastKnown' : origin,
  }));
}

/** Shows the last known position while there is no site at all. */
async function showLastKnownSite({ location, system }: LocationServices): Promise<void> {
  const fix = await location.getLastKnownPosition().catch(() => null);
  const site = fix ? createSiteFromFix(fix, system.getTimeZone()) : useSettings.getState().lastSite;
  if (site && !useSiteStore.getState().site) useSiteStore.setState({ site, origin: 'lastKnown' });
}

/**
 * Moves the site to the phone's position, and resolves to whether a fix came within the timeout.
 * A later fix is still applied, unless the site is a chosen town.
 */
export async function locateUser(
  services: LocationServices,
  { canPrompt }: { canPrompt: boolean },
): Promise<boolean> {
  const { location, system } = services;
  const attemptId = ++latestAttemptId;
  const isLatestAttempt = (): boolean => attemptId === latestAttemptId;
  useSiteStore.setState({ fixStatus: 'locating' });

  const isGranted = await (
    canPrompt ? location.requestPermission() : location.hasPermission()
  ).catch(() => false);
  if (!isLatestAttempt()) return false;
  if (!isGranted) {
    reportFailure('denied');
    updateSettings({ lastSite: null });
    return false;
  }
  if (!useSiteStore.getState().site) void showLastKnownSite(services);

  return new Promise((resolve) => {
    function handleFailure(): void {
      if (isLatestAttempt()) reportFailure('unavailable');
      resolve(false);
    }
    const timer = setTimeout(handleFailure, FIX_TIMEOUT_MS);
    location
      .getCurrentPosition()
      .then((fix) => {
        const { origin, fixStatus } = useSiteStore.getState();
        const isAccepted = isLatestAttempt() && (fixStatus === 'locating' || origin !== 'manual');
        if (isAccepted) applyFix(fix, system.getTimeZone());
        resolve(isAccepted);
      })
      .catch(handleFailure)
      .finally(() => clearTimeout(timer));
  });
}

/** Makes `town` the site, on this and later launches. */
export function chooseTown(town: Town): void {
  latestAttemptId++;
  useSiteStore.setState({
    site: createSiteFromTown(town),
    origin: 'manual',
    placeName: null,
    fixStatus: 'idle',
  });
  updateSettings({ manualTownId: town.id });
}

/** At launch: restores the chosen town, or asks for the phone's position. */
export function restoreSite(services: LocationServices): void {
  const { manualTownId } = useSettings.getState();
  const town = manualTownId === null ? undefined : getTown(manualTownId);
  if (town) chooseTown(town);
  else void locateUser(services, { canPrompt: true });
}

/** On returning to the app: follows the phone's position, unless the site is a chosen town. */
export function refreshSite(services: LocationServices): void {
  const { origin, fixStatus } = useSiteStore.getState();
  if (origin !== 'manual' && fixStatus !== 'locating')
    void locateUser(services, { canPrompt: false });
}
