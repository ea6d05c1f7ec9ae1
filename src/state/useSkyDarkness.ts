import type { Observer } from '../astronomy/observer';
import type { SkyDarkness } from '../astronomy/skyBrightness';
import { estimateSkyDarkness } from '../catalog/nightLights';

import { useSettings } from './settingsStore';

/** The user's choice, or else the estimate from the night-lights raster. */
export function useSkyDarkness({ latitudeDeg, longitudeDeg }: Observer): SkyDarkness {
  return (
    useSettings((settings) => settings.skyDarkness) ??
    estimateSkyDarkness(latitudeDeg, longitudeDeg)
  );
}
