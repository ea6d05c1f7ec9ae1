import { useEffect } from 'react';

import { showToast } from '../../components/ToastHost';
import { i18n } from '../../i18n';
import { useServices } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { useSiteStore } from '../../state/siteStore';

import { refreshSite, restoreSite } from './locate';
import { lookUpPlaceName } from './placeName';

/** Finds the site at launch, keeps it current, and names it while live data is on. */
export function useSiteTracking(): void {
  const services = useServices();
  const isLiveOn = useSettings((settings) => settings.liveOn);
  const unnamedSite = useSiteStore(({ site, origin, placeName }) =>
    origin === 'fix' && placeName === null ? site : null,
  );

  useEffect(() => {
    restoreSite(services);
    return services.appState.subscribe(() => {
      if (services.appState.isActive()) refreshSite(services);
    });
  }, [services]);

  useEffect(() => {
    if (!isLiveOn || !unnamedSite) return;
    void lookUpPlaceName(services.location, unnamedSite).then((isNamed) => {
      if (!isNamed) showToast('info', i18n.t('location.lookUp.failedAutomatically'));
    });
  }, [isLiveOn, unnamedSite, services]);
}
