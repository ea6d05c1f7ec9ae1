import { useEffect, useMemo } from 'react';

import { createBrightnessCap } from './brightnessCap';
import { useServices } from './servicesContext';
import { useSettings } from './settingsStore';
import { useIsAppActive } from './useIsAppActive';

/** Caps the brightness in night vision. iOS shares the level with other apps, so leaving lifts it. */
export function useBrightnessCap(): void {
  const { brightness } = useServices();
  const setIsCapped = useMemo(() => createBrightnessCap(brightness), [brightness]);
  const isNightVision = useSettings((settings) => settings.nightVision);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    void setIsCapped(isNightVision && isAppActive);
  }, [setIsCapped, isNightVision, isAppActive]);
}
