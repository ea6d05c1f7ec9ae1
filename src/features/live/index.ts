export { DEEP_SPACE_STATIONS } from './deepSpaceStations';
export { useCloudForecast, useDeepSpaceNetwork, useNearbyPlanes, useSunImage } from './liveHooks';
export { LiveNote } from './LiveNote';
export { LiveOffCard } from './LiveOffCard';
export { LiveLayerRows, LiveSettingsRow } from './LiveRows';
export { useStationOrbit, useStationPasses } from './useSatellitePasses';
