import { type ReactNode, useEffect } from 'react';

import { findNearestTown } from '../../catalog/towns';
import { useSiteStore } from '../../state/siteStore';

export function LocationGate({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const town = findNearestTown(41.01, 28.98);
    useSiteStore.setState({
      site: { ...town, townId: town.id, townName: 'İstanbul' },
      origin: 'fix',
    });
  }, []);
  return useSiteStore((state) => state.site !== null) ? children : null;
}
