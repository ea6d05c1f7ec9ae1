import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { CentralPath } from '../../catalog/globalEvents';
import { createLinePath } from '../../rendering/mapPaths';
import type { MapRegion } from '../../rendering/mapRegion';
import { useTheme } from '../../theme';
import { mapColors } from '../../theme/mapColors';

/** Closer than this the band fills the view, so its tint thins out. */
const FULL_TINT_WORLD_SIZE = 16_000;

interface EclipsePathProps {
  path: CentralPath;
  region: MapRegion;
  isEmphasized: boolean;
}

/** The band in which a solar eclipse is total or annular, for an `Svg` of the region's size. */
export function EclipsePath({ path, region, isEmphasized }: EclipsePathProps): ReactElement | null {
  const color = useTheme().adaptColor(mapColors.eclipsePath);
  const band = createLinePath(region, [...path.leftLimit, ...[...path.rightLimit].reverse()]);
  if (band === '') return null;
  return (
    <G testID="eclipse-path">
      <Path
        d={band}
        fill={color}
        fillOpacity={
          (isEmphasized ? 0.22 : 0.08) * Math.min(1, FULL_TINT_WORLD_SIZE / region.worldSize)
        }
      />
      <Path
        d={createLinePath(region, path.centerLine)}
        fill="none"
        stroke={color}
        strokeOpacity={isEmphasized ? 0.85 : 0.3}
        strokeWidth={0.9}
      />
    </G>
  );
}
