import { useEffect, useRef } from 'react';

import { findNearestPoint } from '../../astronomy/geodesy';
import { useSite } from '../../state/siteStore';

import { DEFAULT_ZOOM } from './mapCamera';
import type { MapMarker } from './mapMarker';
import type { MapControls } from './useMapCamera';
import type { FocusRequest } from './useMapSelection';

/** Shows about 150 km on each side of the user, the range of the relayed planes. */
const PLANES_ZOOM = 15.5;

/** Moves the camera to a newly chosen town, and to a newly shown layer as soon as it has markers. */
export function useLayerFocus(
  request: FocusRequest | null,
  markers: MapMarker[],
  controls: MapControls,
): void {
  const site = useSite();
  const handledRequest = useRef<FocusRequest | null>(null);
  const shownTownId = useRef(site.townId);

  useEffect(() => {
    if (shownTownId.current !== site.townId) controls.flyTo(site, () => DEFAULT_ZOOM);
    shownTownId.current = site.townId;
  }, [site, controls]);

  useEffect(() => {
    if (!request || request === handledRequest.current) return;
    const positions = markers
      .filter(({ layer }) => layer === request.layer)
      .map(({ position }) => position);
    if (positions.length === 0) return;
    handledRequest.current = request;
    if (request.layer === 'planes') controls.flyTo(site, () => PLANES_ZOOM);
    else controls.flyTo(findNearestPoint(site, positions), (zoom) => Math.min(zoom, DEFAULT_ZOOM));
  }, [request, markers, site, controls]);
}
