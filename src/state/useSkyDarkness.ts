import type { Observer } from '../astronomy/observer';
import type { SkyDarkness } from '../astronomy/skyBrightness';
import { estimateSkyDarkness } from '../catalog/nightLights';

import { useSettings } from './settingsStore';

/** The user's choice, or else the estimate from the night-lights raster. */
export function resolveSkyDarkness(
  chosenLevel: SkyDarkness | null,
  observer: Observer,
): SkyDarkness {
  return chosenLevel ?? estimateSkyDarkness(observer.latitudeDeg, observer.longitudeDeg);
}

export function useSkyDarkness(observer: Observer): SkyDarkness {
  const chosenLevel = useSettings((settings) => settings.skyDarkness);
  return resolveSkyDarkness(chosenLevel, observer);
}
