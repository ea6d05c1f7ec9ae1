import sharp, { type Sharp } from 'sharp';

import { type FloatImage, getPixel } from '../sky/floatImage';

import { createMercator } from './mercator';
import { rasterizeLand, readBlackMarble, readSettlements } from './sources';

const EQUATOR_LENGTH_KM = 40_075;
const GLOW_STRENGTH = 0.85;
/** The share of the glow that remains over water. */
const WATER_GLOW_SHARE = 0.22;
const MIN_SPOT_SIGMA_PX = 0.62;

/** Cubic B-spline weight, which magnifies the coarse image without showing its pixel grid. */
function computeSplineWeight(distance: number): number {
  const x = Math.abs(distance);
  return x < 1 ? (4 - 6 * x * x + 3 * x ** 3) / 6 : (2 - x) ** 3 / 6;
}

function interpolateRaster(raster: FloatImage, longitudeDeg: number, latitudeDeg: number): number {
  const x = ((longitudeDeg + 180) / 360) * raster.width - 0.5;
  const y = ((90 - latitudeDeg) / 180) * raster.height - 0.5;
  let sum = 0;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 2; row += 1) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 2; column += 1) {
      const sample = getPixel(raster, column, row);
      if (sample > 0)
        sum += sample * computeSplineWeight(column - x) * computeSplineWeight(row - y);
    }
  }
  return sum;
}

function addSpot(
  target: FloatImage,
  [x, y]: [number, number],
  sigmaPx: number,
  peak: number,
): void {
  const reachPx = Math.ceil(3 * sigmaPx);
  for (let row = Math.floor(y) - reachPx; row <= y + reachPx; row += 1) {
    for (let column = Math.floor(x) - reachPx; column <= x + reachPx; column += 1) {
      const squaredDistance = (column + 0.5 - x) ** 2 + (row + 0.5 - y) ** 2;
      const index = row * target.width + ((column + target.width) % target.width);
      target.values[index]! += peak * Math.exp(-squaredDistance / (2 * sigmaPx ** 2));
    }
  }
}

/**
 * Night lights on the Mercator world square, one byte a pixel. The satellite image supplies the
 * glow. Each settlement adds a spot, sized by its population and as bright as the image is there.
 */
export async function renderLightIntensity(worldSize: number): Promise<Sharp> {
  const blackMarble = await readBlackMarble();
  const projection = createMercator(worldSize);
  const values = new Float32Array(worldSize ** 2);
  const lights = { width: worldSize, height: worldSize, values };

  for (let row = 0; row < worldSize; row += 1) {
    const [, latitudeDeg] = projection.invert!([0, row + 0.5])!;
    for (let column = 0; column < worldSize; column += 1) {
      const longitudeDeg = ((column + 0.5) / worldSize) * 360 - 180;
      const glow = interpolateRaster(blackMarble, longitudeDeg, latitudeDeg);
      if (glow > 0) values[row * worldSize + column] = GLOW_STRENGTH * glow ** 2.1;
    }
  }

  for (const { latitudeDeg, longitudeDeg, population } of readSettlements()) {
    const pixelsPerKm = worldSize / EQUATOR_LENGTH_KM / Math.cos((latitudeDeg * Math.PI) / 180);
    const sigmaPx = 0.022 * population ** 0.38 * pixelsPerKm;
    const drawnSigmaPx = Math.hypot(sigmaPx, MIN_SPOT_SIGMA_PX);
    const brightness = 0.7 + 1.9 * interpolateRaster(blackMarble, longitudeDeg, latitudeDeg);
    const peak = brightness * (sigmaPx / drawnSigmaPx) ** 1.5;
    addSpot(lights, projection([longitudeDeg, latitudeDeg])!, drawnSigmaPx, peak);
  }

  const landCoverage = await rasterizeLand(projection, worldSize, worldSize);
  const pixels = landCoverage.map((coverage, index) => {
    const share = WATER_GLOW_SHARE + ((1 - WATER_GLOW_SHARE) * coverage) / 255;
    return Math.round(255 * (1 - Math.exp(-1.25 * share * values[index]!)));
  });
  return sharp(pixels, { raw: { width: worldSize, height: worldSize, channels: 1 } });
}
