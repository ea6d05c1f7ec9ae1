import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { GroundPosition } from '../astronomy/geodesy';
import { fitMapRegion, type MapRegion, projectToMap } from '../rendering/mapRegion';
import { defineStyles, useTheme } from '../theme';

import { NightMap } from './NightMap';

const PADDING = 44;
const MIN_SPAN_DEG = 9;

interface CourseMapProps {
  origin: GroundPosition;
  destination: GroundPosition;
  height: number;
  /** SVG elements to draw under the course. */
  renderOverlay?: (region: MapRegion) => ReactNode;
}

/** A still night map, as wide as its parent, with a dotted line from the user to another place. */
export function CourseMap({
  origin,
  destination,
  height,
  renderOverlay,
}: CourseMapProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const region = fitMapRegion([origin, destination], { width, height }, PADDING, MIN_SPAN_DEG);
  const start = projectToMap(region, origin);
  const end = projectToMap(region, destination);
  return (
    <View
      style={[styles.sea, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      aria-hidden
    >
      {width > 0 && (
        <>
          <NightMap region={region} />
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {renderOverlay?.(region)}
            <Line
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={colors.accentHighlight}
              strokeWidth={1.6}
              strokeDasharray="0.1 5"
              strokeLinecap="round"
            />
            <Circle cx={end.x} cy={end.y} r={12} fill={colors.scrim} stroke={colors.accent} />
            <Circle cx={end.x} cy={end.y} r={3} fill={colors.accentHighlight} />
            <Circle cx={start.x} cy={start.y} r={12} fill={colors.scrim} />
            <Circle
              cx={start.x}
              cy={start.y}
              r={5}
              fill={colors.info}
              stroke={colors.textPrimary}
              strokeWidth={1.6}
            />
          </Svg>
        </>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  sea: { backgroundColor: colors.background, pointerEvents: 'none' },
}));
