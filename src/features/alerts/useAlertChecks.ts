import { useEffect } from 'react';

import { MINUTE_MS } from '../../astronomy/units';
import { useLanguage } from '../../i18n';
import { useServices, useStorage } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { useIsAppActive } from '../../state/useIsAppActive';

import { checkAlerts } from './checkAlerts';
import { useAlertRules } from './useAlertRules';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Checks the alerts at launch, on returning to the app, and when anything they depend on changes. */
export function useAlertChecks(): void {
  const services = useServices();
  const storage = useStorage();
  const site = useSite();
  const language = useLanguage();
  const liveOn = useSettings((settings) => settings.liveOn);
  const isAppActive = useIsAppActive();
  const periodStartMs = useCurrentTime(CHECK_INTERVAL_MS);
  // A check writes its time to the rules, so only the switches may start another.
  const switches = useAlertRules()
    .data?.map(({ kind, isEnabled }) => `${kind}=${isEnabled}`)
    .join();

  useEffect(() => {
    if (isAppActive && switches) checkAlerts(services, storage, site).catch(console.error);
  }, [services, storage, site, language, liveOn, isAppActive, periodStartMs, switches]);
}
