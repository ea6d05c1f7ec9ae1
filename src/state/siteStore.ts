import { create } from 'zustand';

import type { Site } from '../astronomy/observer';

interface SiteState {
  /** Null until a position or a town is known. There is no default. */
  site: Site | null;
  origin: 'fix' | 'lastKnown' | 'manual' | null;
  /**
   * The system geocoder's name for the site. It is kept apart from `site.townName`, because
   * posters and uploads name only the bundled town.
   */
  placeName: string | null;
  /** The state of the latest attempt to get a position fix. */
  fixStatus: 'idle' | 'locating' | 'denied' | 'unavailable';
}

export const useSiteStore = create<SiteState>(() => ({
  site: null,
  origin: null,
  placeName: null,
  fixStatus: 'idle',
}));

/** Where the user is. The navigator mounts only once that is known. */
export function useSite(): Site {
  const site = useSiteStore((state) => state.site);
  if (!site) throw new Error('useSite was called before a site was known');
  return site;
}
