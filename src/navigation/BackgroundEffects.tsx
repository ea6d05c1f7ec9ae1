import { useAlertChecks } from '../features/alerts';
import { useMomentReminders } from '../features/moments';
import { useAbandonedFrameCleanup } from '../features/night-photo';
import { useUploadQueue } from '../features/sending';
import { useNightWidgetUpdates, useWidgetUpdates } from '../features/widgets';

import { useIncomingUrls } from './useIncomingUrls';

/** Work that runs whichever screen is open. */
export function BackgroundEffects(): null {
  useUploadQueue();
  useIncomingUrls();
  useMomentReminders();
  useAlertChecks();
  useWidgetUpdates();
  useNightWidgetUpdates();
  useAbandonedFrameCleanup();
  return null;
}
