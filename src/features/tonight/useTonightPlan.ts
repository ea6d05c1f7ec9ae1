import { useEffect } from 'react';
import { create } from 'zustand';

import type { Site } from '../../astronomy/observer';
import { runInSlices } from '../../astronomy/slices';
import { planTonight, type TonightPlan } from '../../astronomy/tonight/tonightPlan';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useSkyDarkness } from '../../state/useSkyDarkness';
import { useCloudForecast, useStationPasses } from '../live';

/** Outlives the card, which unmounts whenever an object is selected. */
const useLatestPlanStore = create<{ townId: number | null; plan: TonightPlan | null }>(() => ({
  townId: null,
  plan: null,
}));

/** Null until the first plan for the site's town is ready. The previous plan stays while the next is computed. */
export function useTonightPlan(nowMs: number, site: Site): TonightPlan | null {
  const skyDarkness = useSkyDarkness(site);
  const cloudForecast = useCloudForecast().data ?? null;
  const stationPasses = useStationPasses().data?.passes;
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    const controller = new AbortController();
    const task = planTonight({
      nowMs,
      observer: site,
      skyDarkness,
      cloudForecast,
      stationPasses: stationPasses ?? [],
    });
    void runInSlices(task, controller.signal).then((plan) => {
      if (plan) useLatestPlanStore.setState({ townId: site.townId, plan });
    });
    return () => controller.abort();
  }, [isVisible, nowMs, site, skyDarkness, cloudForecast, stationPasses]);

  return useLatestPlanStore((latest) => (latest.townId === site.townId ? latest.plan : null));
}
