import type { Site } from './astronomy/observer';
import { createSiteFromTown } from './astronomy/townSite';
import { MINUTE_MS } from './astronomy/units';
import { getTown } from './catalog/towns';
import { checkAlerts } from './features/alerts';
import {
  buildWidgetTimeline,
  createOpenAppContent,
  readNightWidgetContent,
  updateWidgets,
} from './features/widgets';
import { i18n } from './i18n';
import type { Services } from './services/services';
import type { NightWidgetContent, WidgetContent } from './services/widgets';
import { useSettings } from './state/settingsStore';
import { createSkyOutlook } from './state/skyOutlook';
import { loadStoredState } from './state/storedState';
import { resolveLanguage } from './text/language';

/** The background never asks for a position: it uses the chosen town, or the last fix. */
function findStoredSite(): Site | null {
  const { manualTownId, lastSite } = useSettings.getState();
  const town = manualTownId === null ? undefined : getTown(manualTownId);
  return town ? createSiteFromTown(town) : lastSite;
}

/** Runs when the system grants time in the background. */
export async function refreshInBackground(services: Services): Promise<void> {
  const storage = await loadStoredState(services);
  const site = findStoredSite();
  if (!site) return;
  await checkAlerts(services, storage, site);
  await updateWidgets(services, storage, site);
}

/** What a widget shows now. Android has no timeline, and asks for this every half hour. */
export async function loadWidgetContent(services: Services): Promise<WidgetContent> {
  const storage = await loadStoredState(services);
  const site = findStoredSite();
  const entries = site
    ? await buildWidgetTimeline(createSkyOutlook(services, storage, site), MINUTE_MS)
    : [];
  return entries[0]?.content ?? createOpenAppContent(resolveLanguage(i18n.language));
}

/** Android asks for this when the saved-night widget is added or resized. */
export async function loadNightWidgetContent(services: Services): Promise<NightWidgetContent> {
  const storage = await loadStoredState(services);
  return readNightWidgetContent(storage, resolveLanguage(i18n.language));
}
