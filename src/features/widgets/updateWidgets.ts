import PQueue from 'p-queue';

import type { Site } from '../../astronomy/observer';
import { DAY_MS, HOUR_MS } from '../../astronomy/units';
import type { Services } from '../../services/services';
import { updateSettings, useSettings } from '../../state/settingsStore';
import { createSkyOutlook } from '../../state/skyOutlook';
import type { Storage } from '../../storage/storage';

import { buildWidgetTimeline } from './widgetTimeline';

const TIMELINE_DURATION_MS = 3 * DAY_MS;

/** Keeps an earlier timeline, perhaps with cloud in it, from replacing a later one. */
const updateQueue = new PQueue({ concurrency: 1 });

/** Does nothing if the timeline was built from the same inputs within the last hour. */
export function updateWidgets(
  services: Pick<Services, 'appState' | 'clock' | 'skyApi' | 'widgets'>,
  storage: Storage,
  site: Site,
): Promise<void> {
  return updateQueue.add(async () => {
    const outlook = createSkyOutlook(services, storage, site);
    const { nowMs, language, skyDarkness } = outlook;
    const { liveOn, lastWidgetUpdate } = useSettings.getState();
    const inputKey = [site.townId, site.timeZone, language, skyDarkness, liveOn].join();
    const isCurrent =
      lastWidgetUpdate?.inputKey === inputKey &&
      Math.abs(nowMs - lastWidgetUpdate.timeMs) < HOUR_MS;
    if (isCurrent) return;

    await services.widgets.showTimeline(await buildWidgetTimeline(outlook, TIMELINE_DURATION_MS));
    updateSettings({ lastWidgetUpdate: { timeMs: nowMs, inputKey } });
  });
}
