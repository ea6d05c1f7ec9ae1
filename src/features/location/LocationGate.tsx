import { type ReactNode, useState } from 'react';

import { useSiteStore } from '../../state/siteStore';

import { LocatingView } from './LocatingView';
import { SitePicker } from './SitePicker';
import { useSiteTracking } from './useSiteTracking';

/** Shows `children` once the site is known; until then, the wait for a fix or the town picker. */
export function LocationGate({ children }: { children: ReactNode }): ReactNode {
  useSiteTracking();
  const hasSite = useSiteStore((state) => state.site !== null);
  const hasFailed = useSiteStore(
    ({ fixStatus }) => fixStatus === 'denied' || fixStatus === 'unavailable',
  );
  // The picker stays open during a retry, so that typed text is kept.
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (hasFailed && !hasSite && !isPickerOpen) setIsPickerOpen(true);

  if (hasSite) return children;
  return isPickerOpen ? (
    <SitePicker />
  ) : (
    <LocatingView onChooseTown={() => setIsPickerOpen(true)} />
  );
}
