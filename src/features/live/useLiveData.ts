import { useCallback, useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { LiveRequest } from '../../api/liveRequests';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { getLiveGuard, getLiveStatus, type LiveData, toLiveData } from '../../state/liveGuard';
import { useServices, useStorage } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';

/** How often the clock is compared with the TTL. The guard decides whether a request is due. */
const CHECK_INTERVAL_MS = 1000;

export type LiveQuery<Data> = LiveData<Data> & { retry: () => void };

/**
 * Keeps `request` loaded while this screen is visible. The status is `off` for a null request too.
 * The result keeps its identity until the data or the status changes.
 */
export function useLiveData<Data>(request: LiveRequest<Data> | null): LiveQuery<Data> {
  const services = useServices();
  const { clock, connectivity } = services;
  const guard = getLiveGuard(useStorage(), services);
  const isLiveOn = useSettings((settings) => settings.liveOn);
  const isScreenVisible = useIsScreenVisible();
  const { path, ttlSec, schema } = (isLiveOn && request) || {};
  const isPolling = path !== undefined && isScreenVisible;

  const retry = useCallback(() => {
    if (path && ttlSec && schema) void guard.retry({ path, ttlSec, schema });
  }, [guard, path, ttlSec, schema]);
  const load = useEffectEvent(() => request && void guard.load(request));

  useEffect(() => {
    if (!isPolling) return undefined;
    load();
    const timer = setInterval(() => load(), CHECK_INTERVAL_MS);
    const unsubscribe = connectivity.subscribe((isOnline) => isOnline && retry());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isPolling, connectivity, retry]);

  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const timer = isPolling ? setInterval(onChange, CHECK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isPolling],
  );
  const entry = useStore(guard.entries, (entries) => (path ? entries[path] : undefined));
  const status = useSyncExternalStore(subscribeToClock, () =>
    path ? getLiveStatus(entry, clock.getTimeMs()) : 'off',
  );
  return useMemo(() => ({ ...toLiveData<Data>(entry, status), retry }), [entry, status, retry]);
}

/** Swaps the data of an available result for something derived from it; null makes it unavailable. */
export function replaceLiveData<Data, Derived>(
  query: LiveQuery<Data>,
  derived: Derived | null | undefined,
): LiveQuery<Derived> {
  const { status, retry } = query;
  if (status !== 'fresh' && status !== 'stale') return { status, retry };
  if (derived === undefined) return { status: 'loading', retry };
  if (derived === null) return { status: 'unavailable', retry };
  return { ...query, status, data: derived } as LiveQuery<Derived>;
}
