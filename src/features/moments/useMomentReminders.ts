import PQueue from 'p-queue';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useLanguage } from '../../i18n';
import type { NotificationPermission, Notifications } from '../../services/notifications';
import { useServices } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { useIsAppActive } from '../../state/useIsAppActive';

import { useUpcomingMoments } from './momentQueries';
import { createReminderChannel, syncReminders } from './reminders';

/** Null until the system has been asked for the current state. */
export const useReminderPermission = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

/** Keeps an earlier sync from rescheduling what a later one cancelled. */
const syncQueue = new PQueue({ concurrency: 1 });

/** Prompts unless the user has already decided. A moment works without its reminder, so this never rejects. */
export async function requestReminderPermission(notifications: Notifications): Promise<void> {
  const permission = await notifications
    .requestPermission(createReminderChannel())
    .catch(() => 'undetermined' as const);
  useReminderPermission.setState({ permission });
}

/** Keeps the reminders in step with the stored moments, however those change. Mount it once. */
export function useMomentReminders(): void {
  const { notifications, clock } = useServices();
  const site = useSite();
  const language = useLanguage();
  const isAppActive = useIsAppActive();
  const moments = useUpcomingMoments().data;
  const isGranted = useReminderPermission(({ permission }) => permission === 'granted');

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (!isAppActive) return;
    notifications
      .getPermission()
      .then((permission) => useReminderPermission.setState({ permission }), console.error);
  }, [notifications, isAppActive]);

  // Also runs when the app's state changes, since ended moments free slots for later ones.
  useEffect(() => {
    if (!moments || !isGranted) return;
    syncQueue
      .add(() =>
        syncReminders(notifications, moments, { site, language, nowMs: clock.getTimeMs() }),
      )
      .catch(console.error);
  }, [notifications, clock, moments, isGranted, isAppActive, site, language]);
}
