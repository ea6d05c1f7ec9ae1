import { vec3 } from 'gl-matrix';

import { writeJ2000Vector } from '../../../src/astronomy/frames';
import { getStar, getStarTable } from '../../../src/catalog/stars';
import { J2000_TO_MILKY_WAY } from '../../../src/rendering/layers/milkyWayLayout';

import {
  applyGaussianBlur,
  applyMedianFilter,
  createImage,
  createLumaImage,
  type FloatImage,
  mapRgb,
  mix,
  type Rgb,
} from './floatImage';

interface Ellipse {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

export const PHOTOGRAPHED_PLANETS: Ellipse[] = [
  { x: 1895, y: 1212, radiusX: 30, radiusY: 28 },
  { x: 1264, y: 1687, radiusX: 70, radiusY: 40 },
];
const FAINTEST_MASKED_MAGNITUDE = 5.2;
/** A wider blur has a much smaller weight, so it shows only in a hole that the others cannot span. */
const FILL_SCALES = [
  { sigma: 0.6, weight: 1 },
  { sigma: 1.6, weight: 0.06 },
  { sigma: 5, weight: 0.002 },
  { sigma: 22, weight: 0.0001 },
];

function clearEllipse(mask: FloatImage, { x, y, radiusX, radiusY }: Ellipse): void {
  const lastRow = Math.min(y + radiusY, mask.height - 1);
  for (let row = Math.max(Math.ceil(y - radiusY), 0); row <= lastRow; row++) {
    for (let column = Math.ceil(x - radiusX); column <= x + radiusX; column++) {
      if (Math.hypot((column - x) / radiusX, (row - y) / radiusY) <= 1) {
        mask.values[row * mask.width + ((column + mask.width) % mask.width)] = 0;
      }
    }
  }
}

function locateStar({ width, height }: FloatImage, starIndex: number): Ellipse {
  const star = getStar(starIndex);
  const direction = writeJ2000Vector(vec3.create(), star);
  vec3.transformMat3(direction, direction, J2000_TO_MILKY_WAY);
  const latitudeRad = Math.asin(direction[2]);
  const radius = 7.8 - star.magnitude;
  return {
    x: width * (0.5 - Math.atan2(direction[1], direction[0]) / (2 * Math.PI)) - 0.5,
    y: height * (0.5 - latitudeRad / Math.PI) - 0.5,
    radiusX: radius / Math.cos(latitudeRad),
    radiusY: radius,
  };
}

/** 0 on stars and planets, 1 elsewhere. Only bright outliers are masked, so dust lanes survive. */
function createBackgroundMask(luma: FloatImage): FloatImage {
  const median = applyMedianFilter(luma, 2);
  const mask = createImage(luma, () => 1);
  luma.values.forEach((value, index) => {
    const background = median.values[index]!;
    if (value - background > 0.016 + 0.3 * background) {
      const radius = value - background > 0.14 + 0.5 * background ? 1.5 : 0.5;
      const [x, y] = [index % luma.width, Math.floor(index / luma.width)];
      clearEllipse(mask, { x, y, radiusX: radius, radiusY: radius });
    }
  });
  getStarTable().magnitude.forEach((magnitude, starIndex) => {
    if (magnitude <= FAINTEST_MASKED_MAGNITUDE) clearEllipse(mask, locateStar(mask, starIndex));
  });
  PHOTOGRAPHED_PLANETS.forEach((planet) => clearEllipse(mask, planet));
  return mask;
}

function sumFillScales(image: FloatImage): FloatImage {
  const sum = createImage(image, () => 0);
  for (const { sigma, weight } of FILL_SCALES) {
    applyGaussianBlur(image, sigma).values.forEach((value, index) => {
      sum.values[index]! += weight * value;
    });
  }
  return sum;
}

/** Replaces the photograph's stars by their surroundings, since the app draws its own. */
export function removeStars(photograph: Rgb<FloatImage>): Rgb<FloatImage> {
  const mask = createBackgroundMask(createLumaImage(photograph));
  const weights = sumFillScales(mask);
  return mapRgb((channel) => {
    const { values } = photograph[channel];
    const sums = sumFillScales(createImage(mask, (index) => values[index]! * mask.values[index]!));
    const filled = createImage(mask, (index) => sums.values[index]! / weights.values[index]!);
    const median = applyMedianFilter(filled, 1);
    return createImage(mask, (index) => mix(filled.values[index]!, median.values[index]!, 0.45));
  });
}
