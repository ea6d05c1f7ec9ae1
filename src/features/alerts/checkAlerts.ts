import PQueue from 'p-queue';

import type { Site } from '../../astronomy/observer';
import type { Services } from '../../services/services';
import { useSettings } from '../../state/settingsStore';
import { createSkyOutlook } from '../../state/skyOutlook';
import { listAlertRules, updateAlertRule } from '../../storage/alertRepository';
import type { Storage } from '../../storage/storage';

import { ALERT_FINDERS } from './alertFinders';
import { needsLiveData } from './alertKinds';
import { deliverAlerts } from './deliverAlerts';

type AlertServices = Pick<Services, 'appState' | 'clock' | 'notifications' | 'skyApi'>;

/** Keeps an earlier check from rescheduling what a later one cancelled. */
const checkQueue = new PQueue({ concurrency: 1 });

/** Schedules, shows or cancels the alerts of every kind, to match the rules and the live setting. */
export function checkAlerts(services: AlertServices, storage: Storage, site: Site): Promise<void> {
  return checkQueue.add(async () => {
    const { notifications, clock } = services;
    const isPermitted = (await notifications.getPermission()) === 'granted';

    for (const { kind, isEnabled } of await listAlertRules(storage)) {
      const isActive =
        isPermitted && isEnabled && (useSettings.getState().liveOn || !needsLiveData(kind));
      const alerts = isActive
        ? await ALERT_FINDERS[kind](createSkyOutlook(services, storage, site))
        : [];
      // Without data, what is already scheduled stays.
      if (alerts === null) continue;
      const nowMs = clock.getTimeMs();
      await deliverAlerts(kind, alerts, { notifications, storage, nowMs });
      if (isActive) await updateAlertRule(storage, kind, { lastCheckedAtMs: nowMs });
    }
  });
}
