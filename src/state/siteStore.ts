import { create } from 'zustand';

import type { Site } from '../astronomy/observer';

interface SiteState {
  /** Null until a position or a town is known. There is no default. */
  site: Site | null;
  origin: 'fix' | 'lastKnown' | 'manual' | null;
}

export const useSiteStore = create<SiteState>(() => ({ site: null, origin: null }));

/** Where the user is. The navigator mounts only once that is known. */
export function useSite(): Site {
  const site = useSiteStore((state) => state.site);
  if (!site) throw new Error('useSite was called before a site was known');
  return site;
}
