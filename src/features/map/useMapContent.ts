import type { MapMarker } from './mapMarker';
import { type EclipseLayer, useDarkSiteMarkers, useEclipseLayer } from './useBundledMarkers';
import { type LiveLayers, useLiveLayers } from './useLiveLayers';
import type { MapSelection } from './useMapSelection';

export interface MapContent {
  /** In order of precedence. */
  markers: MapMarker[];
  selectedMarker: MapMarker | undefined;
  eclipses: EclipseLayer | null;
  live: LiveLayers;
}

export function useMapContent({ layers, markerId }: MapSelection): MapContent {
  const live = useLiveLayers(layers);
  const darkSiteMarkers = useDarkSiteMarkers();
  const eclipses = useEclipseLayer();
  const markers = [...live.markers, ...darkSiteMarkers, ...eclipses.markers].filter(({ layer }) =>
    layers.includes(layer),
  );
  return {
    markers,
    selectedMarker: markers.find(({ id }) => id === markerId),
    eclipses: layers.includes('events') ? eclipses : null,
    live,
  };
}
