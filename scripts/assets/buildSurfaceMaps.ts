// Builds assets/discs: the Moon's near side and the atlas of planet maps and Saturn's rings.
import { mkdir } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import {
  MOON_MAP,
  PLANET_ATLAS,
  PLANET_ATLAS_BANDS,
  RING_STRIP,
} from '../../src/rendering/discs/surfaceMapLayout';

import { generateImage, readRaster, sampleRaster, writeTiles } from './rasterSampling';
import { computeLuma } from './sky/floatImage';
import { resolveOutputFile, resolveSourceFile } from './sourcePackages';

const resolveStellariumTexture = (name: string) =>
  resolveSourceFile('stellarium-data', `usr/share/stellarium/textures/${name}`);
const resolveSolarSystemScopeMap = (name: string) =>
  resolveSourceFile(
    'qt3d5-examples',
    `usr/lib/x86_64-linux-gnu/qt5/examples/qt3d/planets-qml/images/solarsystemscope/${name}`,
  );

interface PlanetSource {
  file: string;
  saturation: number;
  gain: number[];
  offset?: number[];
}

const PLANET_SOURCES = {
  jupiter: {
    file: resolveSolarSystemScopeMap('jupitermap.jpg'),
    saturation: 1.1,
    gain: [1.1, 1.05, 0.98],
  },
  mars: {
    file: resolveSolarSystemScopeMap('marsmap2k.jpg'),
    saturation: 0.66,
    gain: [1.14, 1.22, 0.98],
  },
  mercury: {
    file: resolveSolarSystemScopeMap('mercurymap.jpg'),
    saturation: 0.1,
    gain: [1.36, 1.3, 1.22],
  },
  // The source's ultraviolet contrast is far above what the eye sees.
  venus: {
    file: resolveStellariumTexture('venus.png'),
    saturation: 0.45,
    gain: [0.85, 0.85, 0.85],
    offset: [66, 60, 44],
  },
  saturn: {
    file: resolveSolarSystemScopeMap('saturnmap.jpg'),
    saturation: 1,
    gain: [1.01, 0.97, 0.88],
  },
  uranus: { file: resolveSolarSystemScopeMap('uranusmap.jpg'), saturation: 0.9, gain: [1, 1, 1] },
  neptune: {
    file: resolveSolarSystemScopeMap('neptunemap.jpg'),
    saturation: 0.7,
    gain: [0.6, 0.6, 0.5],
    offset: [50, 92, 138],
  },
} satisfies Record<string, PlanetSource>;

/** Planets whose maps show storms that no longer exist; only their zonal averages are kept. */
const BANDED_PLANETS = new Set(['uranus', 'neptune']);

/** A radial line through the face-on rings of the source image. */
const RING_SOURCE = { row: 256, innerColumn: 382, innerRadiusKm: 74_658, kmPerPixel: 522 };
const RING_OUTER_EDGE_KM = 136_780;
/** The source is too opaque in the C ring and the Cassini division. */
const RING_GAPS = [
  { innerKm: 74_658, outerKm: 92_000, opacityFactor: 0.42 },
  { innerKm: 117_580, outerKm: 122_170, opacityFactor: 0.15 },
];

async function buildMoonMap(): Promise<Sharp> {
  const source = await readRaster(
    sharp(resolveStellariumTexture('moon_4k.jpg')).modulate({ saturation: 0.6 }),
  );
  const edgeRadius = 2 * Math.sin((MOON_MAP.reachDeg * Math.PI) / 360);
  return generateImage(MOON_MAP.sizePx, MOON_MAP.sizePx, (u, v) => {
    const east = (2 * u - 1) * edgeRadius;
    const north = (1 - 2 * v) * edgeRadius;
    const radiusSquared = east * east + north * north;
    if (radiusSquared > (1.03 * edgeRadius) ** 2) return [160, 160, 160];
    const scale = Math.sqrt(1 - radiusSquared / 4);
    const longitudeRad = Math.atan2(east * scale, 1 - radiusSquared / 2);
    const latitudeRad = Math.asin(north * scale);
    return sampleRaster(source, 0.5 + longitudeRad / (2 * Math.PI), 0.5 - latitudeRad / Math.PI);
  }).sharpen({ sigma: 0.6 });
}

async function buildPlanetBand(planet: keyof typeof PLANET_SOURCES): Promise<Buffer> {
  const { file, saturation, gain, offset = [0, 0, 0] }: PlanetSource = PLANET_SOURCES[planet];
  const { heightPx } = PLANET_ATLAS_BANDS[planet];
  const graded = await sharp(file)
    .removeAlpha()
    .resize(BANDED_PLANETS.has(planet) ? 1 : PLANET_ATLAS.widthPx, heightPx, { fit: 'fill' })
    .modulate({ saturation })
    .linear(gain, offset)
    .png()
    .toBuffer();
  return sharp(graded).resize(PLANET_ATLAS.widthPx, heightPx, { fit: 'fill' }).toBuffer();
}

async function buildRingBands(): Promise<{ ringColor: Buffer; ringOpacity: Buffer }> {
  const source = await readRaster(sharp(resolveSolarSystemScopeMap('saturnringcolortrans.png')));
  const sampleRing = (u: number) => {
    const radiusKm =
      RING_STRIP.innerRadiusKm + u * (RING_STRIP.outerRadiusKm - RING_STRIP.innerRadiusKm);
    const column =
      RING_SOURCE.innerColumn + (radiusKm - RING_SOURCE.innerRadiusKm) / RING_SOURCE.kmPerPixel;
    const [red = 0, green = 0, blue = 0, alpha = 0] = sampleRaster(
      source,
      (column + 0.5) / source.width,
      (RING_SOURCE.row + 0.5) / source.height,
    );
    const isInsideRings = radiusKm >= RING_SOURCE.innerRadiusKm && radiusKm <= RING_OUTER_EDGE_KM;
    const gap = RING_GAPS.find(({ innerKm, outerKm }) => radiusKm >= innerKm && radiusKm < outerKm);
    return {
      brightness: 51 + 1.42 * computeLuma(red, green, blue),
      opacity: isInsideRings ? 1.2 * alpha * (gap?.opacityFactor ?? 1) : 0,
    };
  };
  const generateBand = (computeColor: (u: number) => number[]) =>
    generateImage(PLANET_ATLAS.widthPx, PLANET_ATLAS_BANDS.ringColor.heightPx, computeColor)
      .png()
      .toBuffer();
  return {
    ringColor: await generateBand((u) => [1, 0.9, 0.73].map((t) => t * sampleRing(u).brightness)),
    ringOpacity: await generateBand((u) => Array<number>(3).fill(sampleRing(u).opacity)),
  };
}

async function buildPlanetAtlas(): Promise<Sharp> {
  const bands: Record<string, Buffer> = await buildRingBands();
  for (const planet of Object.keys(PLANET_SOURCES) as (keyof typeof PLANET_SOURCES)[]) {
    bands[planet] = await buildPlanetBand(planet);
  }
  const { widthPx: width, heightPx: height } = PLANET_ATLAS;
  return sharp({ create: { width, height, channels: 3, background: 'black' } }).composite(
    Object.entries(PLANET_ATLAS_BANDS).map(([name, { topPx }]) => ({
      input: bands[name],
      left: 0,
      top: topPx,
    })),
  );
}

async function buildSurfaceMaps(): Promise<void> {
  await mkdir(resolveOutputFile('discs'), { recursive: true });
  await writeTiles(await buildMoonMap(), ({ index }) => `discs/moon-${index}`, MOON_MAP.tileSizePx);
  await writeTiles(
    await buildPlanetAtlas(),
    ({ index }) => `discs/planets-${index}`,
    PLANET_ATLAS.tileSizePx,
  );
}

void buildSurfaceMaps();
