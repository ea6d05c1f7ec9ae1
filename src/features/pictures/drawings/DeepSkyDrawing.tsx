import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { DeepSkyObject } from '../../../catalog/skyObject';
import { useTheme } from '../../../theme';
import { DRAWING_COLORS } from '../../../theme/pictureColors';

import { Drawing, Glow } from './Drawing';
import { createDotsPath, type Dot, toCartesian } from './svgPaths';

const { hotStar, hydrogen, oldStar, oxygen, starlight } = DRAWING_COLORS;

/** An irregular but repeatable value from 0 to 1. */
const hashIndex = (index: number) => Math.abs(Math.sin(index * 12.9898 + 4.1) * 43758.5453) % 1;

/** A higher `concentration` crowds the stars toward the centre. */
function scatterStars(count: number, concentration: number, maxRadius: number): Dot[] {
  return Array.from({ length: count }, (_, index) => ({
    ...toCartesian(
      43 * ((index + 0.5) / count) ** concentration,
      2.4 * index + 1.5 * hashIndex(index),
    ),
    radius: maxRadius * (0.35 + 0.65 * hashIndex(index + count) ** 2),
  }));
}

function scatterSpiralArms(count: number): Dot[] {
  return Array.from({ length: count }, (_, index) => {
    const progress = index / count;
    const radius = 8 + 34 * progress + 6 * (hashIndex(index) - 0.5);
    return {
      ...toCartesian(radius, Math.PI * index + 5.4 * Math.sqrt(progress)),
      radius: 0.5 + 1.1 * hashIndex(index + count) * (1 - 0.6 * progress),
    };
  });
}

function Stars({ dots, color }: { dots: Dot[]; color: string }): ReactElement {
  return <Path d={createDotsPath(dots)} fill={useTheme().adaptColor(color)} opacity={0.85} />;
}

function Galaxy({ object }: { object: DeepSkyObject }): ReactElement {
  const axisRatio = clamp(object.minorAxisArcmin / object.majorAxisArcmin, 0.3, 1);
  const isOld = object.type === 'ellipticalGalaxy' || object.type === 'lenticularGalaxy';
  const isSpiral = object.type === 'spiralGalaxy';
  return (
    <G transform={`rotate(-32) scale(1 ${axisRatio})`}>
      <Glow color={isOld ? oldStar : hotStar} radius={50} opacity={1} />
      {!isOld && (
        <Stars
          dots={isSpiral ? scatterSpiralArms(110) : scatterStars(50, 0.8, 1.2)}
          color={hotStar}
        />
      )}
      <Glow color={oldStar} radius={24} opacity={1} />
      <Glow color={starlight} radius={10} opacity={1} />
    </G>
  );
}

function Shell(): ReactElement {
  const { adaptColor } = useTheme();
  return (
    <G transform="rotate(-25) scale(1 0.84)">
      <Glow color={oxygen} radius={50} opacity={0.85} />
      {[20, 15, 10, 6, 3].map((width) => (
        <Circle
          key={width}
          r={30}
          fill="none"
          stroke={adaptColor(hydrogen)}
          strokeWidth={width}
          opacity={0.17}
        />
      ))}
      <Circle r={1.8} fill={adaptColor(starlight)} />
    </G>
  );
}

function Illustration({ object }: { object: DeepSkyObject }): ReactElement {
  switch (object.type) {
    case 'globularCluster':
      return (
        <>
          <Glow color={oldStar} radius={44} opacity={0.9} />
          <Stars dots={scatterStars(130, 1.3, 1.3)} color={oldStar} />
          <Glow color={starlight} radius={14} opacity={1} />
        </>
      );
    case 'openCluster':
    case 'starCloud':
    case 'starGroup':
      return (
        <>
          <Glow color={hotStar} radius={50} opacity={0.35} />
          <Stars dots={scatterStars(30, 0.65, 1.6)} color={hotStar} />
          <Stars dots={scatterStars(9, 0.9, 3)} color={starlight} />
        </>
      );
    case 'nebula':
      return (
        <>
          <Glow color={hydrogen} x={-8} y={6} radius={42} opacity={1} />
          <Glow color={hydrogen} x={14} y={12} radius={30} opacity={0.8} />
          <Glow color={hotStar} x={12} y={-16} radius={30} opacity={0.7} />
          <Glow color={starlight} x={-4} y={2} radius={15} opacity={0.8} />
          <Stars dots={scatterStars(16, 0.6, 1.6)} color={starlight} />
        </>
      );
    case 'planetaryNebula':
    case 'supernovaRemnant':
      return <Shell />;
    default:
      return <Galaxy object={object} />;
  }
}

/** An illustration of the object's type, for a deep-sky object that has no photograph. */
export function DeepSkyDrawing({ object }: { object: DeepSkyObject }): ReactElement {
  return (
    <Drawing>
      <Illustration object={object} />
    </Drawing>
  );
}
