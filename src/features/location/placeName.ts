import { COORDINATE_DECIMALS, roundCoordinate } from '../../api/liveCoordinates';
import type { Site } from '../../astronomy/observer';
import type { LocationProvider } from '../../services/location';
import { useSiteStore } from '../../state/siteStore';

function roundToKilometer(coordinateDeg: number): number {
  return Number(roundCoordinate(coordinateDeg, COORDINATE_DECIMALS.weather));
}

/** Names `site` through the system's geocoder, a network call. Resolves to whether it has a name. */
export async function lookUpPlaceName(location: LocationProvider, site: Site): Promise<boolean> {
  const placeName = await location
    .lookUpPlaceName({
      latitudeDeg: roundToKilometer(site.latitudeDeg),
      longitudeDeg: roundToKilometer(site.longitudeDeg),
    })
    .catch(() => null);
  if (placeName && useSiteStore.getState().site === site) useSiteStore.setState({ placeName });
  return placeName !== null;
}
