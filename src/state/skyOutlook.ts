import { SATELLITES_REQUEST } from '../api/liveRequests';
import type { Site } from '../astronomy/observer';
import { SPACE_STATION_NORAD_ID } from '../astronomy/satellites/orbitalElements';
import { findVisiblePasses, type VisiblePass } from '../astronomy/satellites/visiblePasses';
import type { SkyDarkness } from '../astronomy/skyBrightness';
import { runInSlices, runToCompletion, type SlicedTask } from '../astronomy/slices';
import { i18n } from '../i18n';
import type { Services } from '../services/services';
import type { Storage } from '../storage/storage';
import { type Language, resolveLanguage } from '../text/language';

import { getLiveGuard, type LiveGuard } from './liveGuard';
import { useSettings } from './settingsStore';
import { resolveSkyDarkness } from './useSkyDarkness';

/** What alerts and widgets look ahead from. They also run without React, in the background. */
export interface SkyOutlook {
  site: Site;
  nowMs: number;
  language: Language;
  skyDarkness: SkyDarkness;
  liveGuard: LiveGuard;
  runTask<Result>(task: SlicedTask<Result>): Promise<Result | null>;
}

export function createSkyOutlook(
  services: Pick<Services, 'appState' | 'clock' | 'skyApi'>,
  storage: Storage,
  site: Site,
): SkyOutlook {
  return {
    site,
    nowMs: services.clock.getTimeMs(),
    language: resolveLanguage(i18n.language),
    skyDarkness: resolveSkyDarkness(useSettings.getState().skyDarkness, site),
    liveGuard: getLiveGuard(storage, services),
    // Android pauses timers in the background, where there are no frames to protect anyway.
    runTask: async (task) =>
      services.appState.isActive() ? runInSlices(task) : runToCompletion(task),
  };
}

/** Null when the orbit is not known: with live off, or offline with nothing cached. */
export async function forecastStationPasses(outlook: SkyOutlook): Promise<VisiblePass[] | null> {
  const { data } = await outlook.liveGuard.load(SATELLITES_REQUEST);
  const elements = data?.satellites.find(({ noradId }) => noradId === SPACE_STATION_NORAD_ID);
  return elements
    ? outlook.runTask(findVisiblePasses(elements, outlook.site, outlook.nowMs))
    : null;
}
