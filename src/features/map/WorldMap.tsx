import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { computeSubsolarPoint } from '../../astronomy/subsolarPoint';
import type { MapSize } from '../../rendering/mapRegion';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';

import { DayNightLabels, UserPin } from './MapAnnotations';
import { MapCanvas } from './MapCanvas';
import { MapDrawing } from './MapDrawing';
import { MapHeader } from './MapHeader';
import { MarkerButton } from './MarkerButton';
import type { MapMarker } from './mapMarker';
import { layOutMarkers } from './markerLayout';
import { useLayerFocus } from './useLayerFocus';
import { useMapCamera } from './useMapCamera';
import type { MapContent } from './useMapContent';
import type { MapSelection } from './useMapSelection';

const CLUSTER_ZOOM_STEP = 2.5;

interface WorldMapProps {
  viewport: MapSize;
  content: MapContent;
  selection: MapSelection;
}

/** The map and its markers. Only this component renders when the camera reaches a new frame. */
export function WorldMap({ viewport, content, selection }: WorldMapProps): ReactElement {
  const site = useSite();
  const nowMs = useCurrentTime();
  const subsolarPoint = useMemo(() => computeSubsolarPoint(nowMs), [nowMs]);
  const { camera, frame, controls } = useMapCamera(site, viewport);
  const view = useMemo(() => ({ camera, viewport }), [camera, viewport]);
  const { markers, selectedMarker, eclipses, live } = content;
  useLayerFocus(selection.focusRequest, markers, controls);

  const { selectMarker } = selection;
  const pressMarker = useCallback(
    (marker: MapMarker, isCluster: boolean) => {
      controls.flyTo(marker.position, (zoom) => zoom + (isCluster ? CLUSTER_ZOOM_STEP : 0));
      if (!isCluster) selectMarker(marker.id);
    },
    [controls, selectMarker],
  );
  const { placedMarkers, isAreaFree } = layOutMarkers(markers, frame, site);
  const emphasizedEclipse =
    selectedMarker?.layer === 'events' ? selectedMarker.eclipse : eclipses?.featuredPath;

  return (
    <>
      <GestureDetector gesture={controls.gesture}>
        <View style={[styles.viewport, viewport]} collapsable={false} testID="world-map">
          <MapCanvas view={view} frame={frame}>
            <MapDrawing
              frame={frame}
              subsolarPoint={subsolarPoint}
              eclipsePaths={eclipses?.paths}
              emphasizedEclipseTimeMs={emphasizedEclipse?.timeMs}
              stationTrack={live.stationTrack}
            />
          </MapCanvas>
          <DayNightLabels view={view} subsolarPoint={subsolarPoint} isAreaFree={isAreaFree} />
          {[...placedMarkers].reverse().map((placed) => (
            <MarkerButton
              key={placed.marker.id}
              {...placed}
              view={view}
              isSelected={placed.marker === selectedMarker}
              sunImageUri={live.sunImageUri}
              onPress={pressMarker}
            />
          ))}
          <UserPin view={view} />
        </View>
      </GestureDetector>
      <MapHeader controls={controls} subsolarPoint={subsolarPoint} />
    </>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
