import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { getNightDate, getNightYear } from '../../storage/nightDate';

/** The year that a sighting made now would count toward. */
export function useCurrentYear(): number {
  return getNightYear(getNightDate(useCurrentTime(), useSite().timeZone));
}
