import { useEffect } from 'react';

import { useLanguage } from '../../i18n';
import { useServices, useStorage } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import { useIsAppActive } from '../../state/useIsAppActive';

import { updateWidgets } from './updateWidgets';

/** Lets the sky and its own plan appear first. */
const UPDATE_DELAY_MS = 3000;

/** Refreshes the widgets whenever the app is opened, or something that they show changes. */
export function useWidgetUpdates(): void {
  const services = useServices();
  const storage = useStorage();
  const site = useSite();
  const language = useLanguage();
  const liveOn = useSettings((settings) => settings.liveOn);
  const skyDarkness = useSettings((settings) => settings.skyDarkness);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return undefined;
    const timer = setTimeout(
      () => updateWidgets(services, storage, site).catch(console.error),
      UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [services, storage, site, language, liveOn, skyDarkness, isAppActive]);
}
