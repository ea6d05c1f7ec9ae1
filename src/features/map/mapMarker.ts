import type { AircraftReport } from '../../astronomy/aircraft/aircraftReport';
import type { DarkSiteCourse } from '../../astronomy/darkSky';
import type { GroundPosition } from '../../astronomy/geodesy';
import type { GlobalEclipse } from '../../catalog/globalEvents';

export const MAP_LAYERS = ['darkSites', 'events', 'station', 'planes', 'deepSpace', 'sun'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

export type LiveLayer = Exclude<MapLayer, 'darkSites' | 'events'>;

export function isLiveLayer(layer: MapLayer): layer is LiveLayer {
  return layer !== 'darkSites' && layer !== 'events';
}

type MarkerSubject =
  | { layer: 'darkSites'; darkSite: DarkSiteCourse }
  | { layer: 'events'; eclipse: GlobalEclipse }
  | { layer: 'planes'; report: AircraftReport }
  | { layer: 'deepSpace'; craftNames: string[] }
  | { layer: 'station' | 'sun' };

export type MapMarker = MarkerSubject & {
  id: string;
  position: GroundPosition;
  title: string;
  subtitle?: string;
  /** Whether it is named at every zoom, and not only close up. */
  isProminent: boolean;
};
