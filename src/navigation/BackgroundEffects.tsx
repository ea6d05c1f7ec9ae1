import { useAlertChecks } from '../features/alerts';
import { useMomentLinks } from '../features/moments';
import { useUploadQueue } from '../features/sending';
import { useWidgetUpdates } from '../features/widgets';

/** Work that runs whichever screen is open. */
export function BackgroundEffects(): null {
  useUploadQueue();
  useMomentLinks();
  useAlertChecks();
  useWidgetUpdates();
  return null;
}
