import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import landOutlines from '../../assets/map/land.json';
import { LIGHT_TILES } from '../../assets/map/lights/tiles';
import { findVisibleOffsets, type MapRegion, projectWorldPoint } from '../rendering/mapRegion';
import { useTheme } from '../theme';
import { mapColors } from '../theme/mapColors';

import { MapSvg } from './MapSvg';

/** World sizes in points above which the finer data is drawn. */
const FINE_OUTLINE_WORLD_SIZE = 1300;
const FINE_LIGHTS_WORLD_SIZE = 3200;
const COAST_WIDTH = 0.6;
/** Tiles keep this layout size and are scaled, so that zooming never reloads them. */
const TILE_SIZE = 512;

interface NightMapProps {
  region: MapRegion;
}

/** The land and its night lights, on a transparent sea. It takes no touches. */
export function NightMap({ region }: NightMapProps): ReactElement {
  return (
    <View style={[styles.frame, { width: region.width, height: region.height }]} aria-hidden>
      <Land region={region} />
      <Lights region={region} />
    </View>
  );
}

function Land({ region }: NightMapProps): ReactElement {
  const { adaptColor } = useTheme();
  const outlines = landOutlines[region.worldSize > FINE_OUTLINE_WORLD_SIZE ? 'fine' : 'coarse'];
  const scale = region.worldSize / landOutlines.unitsPerWorld;
  return (
    <MapSvg size={region}>
      {outlines.flatMap(({ bounds, pathData }, index) =>
        findVisibleOffsets(region, bounds).map((offset) => {
          const { x, y } = projectWorldPoint(region, { x: offset, y: 0 });
          return (
            <G key={`${index}/${offset}`} transform={`translate(${x} ${y}) scale(${scale})`}>
              <Path
                d={pathData}
                fill={adaptColor(mapColors.land)}
                fillRule="evenodd"
                stroke={adaptColor(mapColors.coast)}
                strokeWidth={COAST_WIDTH / scale}
                strokeLinejoin="bevel"
              />
            </G>
          );
        }),
      )}
    </MapSvg>
  );
}

function Lights({ region }: NightMapProps): ReactElement[] {
  const { colors, isNightVision } = useTheme();
  const { tilesPerSide, tiles } =
    LIGHT_TILES[region.worldSize > FINE_LIGHTS_WORLD_SIZE ? 'fine' : 'coarse'];
  const scale = region.worldSize / tilesPerSide / TILE_SIZE;
  return tiles.flatMap(({ column, row, image }) => {
    const bounds = [column, row, column + 1, row + 1].map((edge) => edge / tilesPerSide);
    return findVisibleOffsets(region, bounds).map((offset) => {
      const corner = { x: offset + column / tilesPerSide, y: row / tilesPerSide };
      const { x, y } = projectWorldPoint(region, corner);
      return (
        <View
          key={`${tilesPerSide}/${row}/${column}/${offset}`}
          style={[styles.tile, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
        >
          <Image
            source={image}
            tintColor={isNightVision ? colors.textCaption : null}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </View>
      );
    });
  });
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE, transformOrigin: 'left top' },
});
