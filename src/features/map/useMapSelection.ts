import { useState } from 'react';

import { useSettings } from '../../state/settingsStore';

import { isLiveLayer, type LiveLayer, type MapLayer } from './mapMarker';

const INITIAL_LAYERS: MapLayer[] = ['darkSites', 'events', 'station', 'deepSpace'];

type Panel = { markerId: string } | { blockedLayer: LiveLayer } | null;

/** Each switching on of a layer makes a new request. */
export interface FocusRequest {
  layer: MapLayer;
}

export interface MapSelection {
  /** The layers that are drawn. None is live while live is off. */
  layers: MapLayer[];
  /** The live layer that the user asked for while live is off. */
  blockedLayer: LiveLayer | null;
  markerId: string | null;
  focusRequest: FocusRequest | null;
  toggleLayer(layer: MapLayer): void;
  selectMarker(markerId: string): void;
  closePanel(): void;
}

export function useMapSelection(): MapSelection {
  const isLiveOn = useSettings((settings) => settings.liveOn);
  const [requestedLayers, setRequestedLayers] = useState(INITIAL_LAYERS);
  const [panel, setPanel] = useState<Panel>(null);
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const layers = requestedLayers.filter((layer) => isLiveOn || !isLiveLayer(layer));
  const blockedLayer = panel && 'blockedLayer' in panel ? panel.blockedLayer : null;
  if (isLiveOn && blockedLayer) setPanel(null);

  return {
    layers,
    blockedLayer,
    focusRequest,
    markerId: panel && 'markerId' in panel ? panel.markerId : null,
    toggleLayer(layer) {
      const isRequested = !layers.includes(layer) && layer !== blockedLayer;
      const otherLayers = requestedLayers.filter((other) => other !== layer);
      setRequestedLayers(isRequested ? [...otherLayers, layer] : otherLayers);
      setPanel(isRequested && !isLiveOn && isLiveLayer(layer) ? { blockedLayer: layer } : null);
      setFocusRequest(isRequested ? { layer } : null);
    },
    selectMarker: (markerId) => setPanel({ markerId }),
    closePanel() {
      // Dismissing the live-off card withdraws the request, or enabling live later would move the map.
      if (blockedLayer) setFocusRequest(null);
      setPanel(null);
    },
  };
}
