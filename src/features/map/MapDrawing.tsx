import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { GroundPosition } from '../../astronomy/geodesy';
import type { CentralPath } from '../../catalog/globalEvents';
import { MapSvg } from '../../components/MapSvg';
import { NightMap } from '../../components/NightMap';
import { createDaylightPaths, createLinePath } from '../../rendering/mapPaths';
import type { MapRegion } from '../../rendering/mapRegion';
import { useTheme } from '../../theme';
import { mapColors } from '../../theme/mapColors';
import { EclipsePath } from '../events';

import type { StationTrack } from './useLiveLayers';

/** Widths of the translucent strokes that soften the terminator, as shares of the world. */
const TWILIGHT_WIDTHS = [0.008, 0.016, 0.024, 0.032];

interface MapDrawingProps {
  frame: MapRegion;
  subsolarPoint: GroundPosition;
  eclipsePaths: CentralPath[] | undefined;
  emphasizedEclipseTimeMs: number | undefined;
  stationTrack: StationTrack | null;
}

/** Everything on the map that scales with it: land, lights, daylight and paths. */
export const MapDrawing = memo(function MapDrawing(props: MapDrawingProps): ReactElement {
  const { frame, subsolarPoint, eclipsePaths, emphasizedEclipseTimeMs, stationTrack } = props;
  const { colors, adaptColor } = useTheme();
  const { terminator, daySide } = createDaylightPaths(frame, subsolarPoint);
  const daylight = adaptColor(mapColors.daylight);
  return (
    <>
      <NightMap region={frame} />
      <MapSvg size={frame}>
        <Path d={daySide} fill={daylight} fillOpacity={0.27} />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          {TWILIGHT_WIDTHS.map((share) => (
            <Path
              key={share}
              d={terminator}
              stroke={daylight}
              strokeOpacity={0.022}
              strokeWidth={share * frame.worldSize}
            />
          ))}
          <Path
            d={terminator}
            stroke={adaptColor(mapColors.terminator)}
            strokeOpacity={0.45}
            strokeWidth={0.8}
          />
        </G>
        {eclipsePaths?.map((path) => (
          <EclipsePath
            key={path.timeMs}
            path={path}
            region={frame}
            isEmphasized={path.timeMs === emphasizedEclipseTimeMs}
          />
        ))}
        {stationTrack && (
          <G fill="none" strokeLinecap="round" testID="station-track">
            <Path
              d={createLinePath(frame, stationTrack.past)}
              stroke={colors.accent}
              strokeOpacity={0.7}
              strokeWidth={1.2}
            />
            <Path
              d={createLinePath(frame, stationTrack.future)}
              stroke={colors.accentHighlight}
              strokeWidth={1.6}
              strokeDasharray="0.1 6"
            />
          </G>
        )}
      </MapSvg>
    </>
  );
});
