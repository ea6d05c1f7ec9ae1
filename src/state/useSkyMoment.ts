import type { Site } from '../astronomy/observer';

import { useSite } from './siteStore';
import { useSkyStore } from './skyStore';
import { useCurrentTime } from './useCurrentTime';

interface SkyMoment {
  timeMs: number;
  site: Site;
  isNow: boolean;
}

/** The instant and place that the sky view shows. */
export function useSkyMoment(stepMs?: number): SkyMoment {
  const nowMs = useCurrentTime(stepMs);
  const ownSite = useSite();
  const timeTravel = useSkyStore((state) => state.timeTravel);
  return {
    timeMs: timeTravel?.timeMs ?? nowMs,
    site: timeTravel?.site ?? ownSite,
    isNow: timeTravel === null,
  };
}
