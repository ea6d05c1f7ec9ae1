// Writes the textures of the invented landscape. See groundLayout.ts for their channels.
import { writeFileSync } from 'node:fs';

import { clamp } from 'es-toolkit';

import {
  CREST_SAMPLE_COUNT,
  FOREST_DISTANCE_RANGE,
  FOREST_HEIGHT,
  FOREST_WIDTH,
  HIGHEST_CREST_DEG,
  LOWEST_CREST_DEG,
  RELIEF_HEIGHT,
  RELIEF_WIDTH,
  RIDGES,
} from '../../src/rendering/layers/groundLayout';
import { smoothstep } from '../../src/rendering/smoothstep';

import { applyGaussianBlur, createImage, encodeRgb, getPixel, mix } from './sky/floatImage';
import { hashCell, sampleNoise } from './sky/noise';
import { resolveOutputFile } from './sourcePackages';

const CREST_OCTAVE_COUNT = 7;
const LACUNARITY = 2.07;
const TREE_COUNT = 100;
const TREE_TIER_COUNT = 7;
const TREE_SPACING = FOREST_WIDTH / TREE_COUNT;
const LIGHT_COUNT = 150;

function computeCrestDeg(ridgeIndex: number, turnFraction: number): number {
  const { baseDeg, amplitudeDeg, cellCount, octaveGain } = RIDGES[ridgeIndex]!;
  const smoothness = ridgeIndex < 2 ? 0.25 : 1;
  let sum = 0;
  for (let octave = 0; octave < CREST_OCTAVE_COUNT; octave++) {
    const period = Math.round(cellCount * LACUNARITY ** octave);
    const noise = sampleNoise(
      turnFraction * period,
      0,
      period,
      ridgeIndex * 10 + octave,
      smoothness,
    );
    sum += (noise - 0.5) * octaveGain ** octave;
  }
  return clamp(baseDeg + amplitudeDeg * sum, LOWEST_CREST_DEG, HIGHEST_CREST_DEG);
}

async function buildCrests(): Promise<void> {
  const size = { width: CREST_SAMPLE_COUNT, height: RIDGES.length };
  const { values } = createImage(size, (_, x, ridgeIndex) => {
    const crestDeg = computeCrestDeg(ridgeIndex, x / CREST_SAMPLE_COUNT);
    return Math.round(
      (0xffff * (crestDeg - LOWEST_CREST_DEG)) / (HIGHEST_CREST_DEG - LOWEST_CREST_DEG),
    );
  });
  await encodeRgb([
    createImage(size, (index) => (values[index]! >> 8) / 255),
    createImage(size, (index) => (values[index]! & 0xff) / 255),
    createImage(size, () => 0),
  ])
    .png()
    .toFile(resolveOutputFile('sky/groundCrests.png'));
}

/** The altitude of the highest crest at each degree of azimuth. */
function buildSkyline(): void {
  const skylineDeg = Array.from({ length: 360 }, (_, azimuthDeg) => {
    const crestsDeg = RIDGES.map((_, ridgeIndex) => computeCrestDeg(ridgeIndex, azimuthDeg / 360));
    return Number(Math.max(...crestsDeg).toFixed(1));
  });
  writeFileSync(resolveOutputFile('sky/skyline.json'), JSON.stringify(skylineDeg));
}

/** Approximate signed distance in texels to one conifer, positive inside. */
function computeTreeDistance(treeIndex: number, x: number, y: number): number {
  const cell = (treeIndex + TREE_COUNT) % TREE_COUNT;
  const density = smoothstep(0.25, 0.6, sampleNoise(cell / 6.25, 0, TREE_COUNT / 6.25, 71));
  if (hashCell(cell, 0, 72) > density) return -Infinity;
  const height = TREE_SPACING * mix(1.5, 4.2, hashCell(cell, 0, 73) * mix(0.5, 1, density));
  const trunkX = TREE_SPACING * (treeIndex + mix(0.2, 0.8, hashCell(cell, 0, 74)));
  const depthFraction = 1 - y / height;
  if (depthFraction < 0) return -Math.hypot(x - trunkX, y - height);
  const side = x < trunkX ? 0 : 1;
  const tierFraction = (depthFraction * TREE_TIER_COUNT + 0.4 * hashCell(cell, side, 75)) % 1;
  return 0.21 * height * depthFraction * mix(0.62, 1.12, tierFraction) - Math.abs(x - trunkX);
}

async function buildForest(): Promise<void> {
  const size = { width: FOREST_WIDTH, height: FOREST_HEIGHT };
  const trees = createImage(size, (_, x, y) => {
    const nearestTree = Math.floor(x / TREE_SPACING);
    const distances = [-2, -1, 0, 1, 2].map((step) =>
      computeTreeDistance(nearestTree + step, x, y),
    );
    return clamp(0.5 + Math.max(...distances) / FOREST_DISTANCE_RANGE, 0, 1);
  });
  const lights = createImage(size, () => 0);
  for (let light = 0; light < LIGHT_COUNT; light++) {
    const scatter = (axis: number): number => hashCell(light, axis, 81) - hashCell(light, axis, 82);
    const village = light % 4 === 0 ? { x: 0.72, radius: 0.05 } : { x: 0.27, radius: 0.11 };
    const x = Math.round(FOREST_WIDTH * (village.x + village.radius * scatter(0)));
    const y = Math.round(FOREST_HEIGHT * (0.5 + 0.22 * scatter(1)));
    lights.values[y * FOREST_WIDTH + x] = mix(8, 26, hashCell(light, 0, 83) ** 2);
  }
  const glow = applyGaussianBlur(lights, 22);
  await encodeRgb([
    applyGaussianBlur(trees, 0.8),
    applyGaussianBlur(lights, 1.9),
    createImage(size, (index) => glow.values[index]! * 18),
  ])
    .png()
    .toFile(resolveOutputFile('sky/groundForest.png'));
}

async function buildRelief(): Promise<void> {
  const size = { width: RELIEF_WIDTH, height: RELIEF_HEIGHT };
  const sampleCells = (x: number, y: number, period: number, seed: number): number =>
    sampleNoise((x * period) / RELIEF_WIDTH, (y * period) / RELIEF_WIDTH, period, seed);
  const rock = createImage(size, (_, x, y) => {
    // Gullies run downhill and wander.
    const warpedX = x + 70 * sampleCells(x, y, 14, 90);
    return [19, 41, 87, 181].reduce(
      (sum, period, octave) =>
        sum -
        Math.abs(
          2 * sampleCells(warpedX + 0.5 * y * (octave % 2), y * 1.1, period, 91 + octave) - 1,
        ) *
          0.4 ** octave,
      0,
    );
  });
  const mist = createImage(size, (_, x, y) => sampleCells(x, y * 3, 5, 99));
  const slope = createImage(
    size,
    (_, x, y) => 0.5 + 3.2 * (getPixel(rock, x + 1, y) - getPixel(rock, x - 1, y)),
  );
  await encodeRgb([slope, mist, mist])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toFile(resolveOutputFile('sky/groundRelief.jpg'));
}

buildSkyline();
void Promise.all([buildCrests(), buildForest(), buildRelief()]);
