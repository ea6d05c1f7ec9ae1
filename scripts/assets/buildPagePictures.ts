// Builds the pictures of the shared web pages from assets/discs: each body fully lit with north up
// (the pages add the phase), and the link preview of a moment.
import { mkdir, readFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { BODIES, PLANET_IDS } from '../../src/astronomy/bodies';
import { RADIANS_PER_DEGREE } from '../../src/astronomy/units';
import { DISC_STYLES } from '../../src/rendering/discs/discStyles';
import {
  MOON_MAP,
  PLANET_ATLAS,
  PLANET_ATLAS_BANDS,
  RING_STRIP,
} from '../../src/rendering/discs/surfaceMapLayout';
import { defaultPalette } from '../../src/theme/palettes';

import { generateImage, type Raster, readRaster, sampleRaster } from './rasterSampling';
import { resolveOutputFile } from './sourcePackages';

const PICTURE_SIZE_PX = 400;
const SUPERSAMPLING = 3;
const RING_TILT_SINE = Math.sin(20 * RADIANS_PER_DEGREE);
const TRANSPARENT = [0, 0, 0, 0];

/** Returns RGBA from 0 to 255 at a point in equatorial radii, with y up. */
type Shader = (x: number, y: number) => number[];

function joinTiles(name: string, tileCount: number, across: number): Promise<Raster> {
  const files = Array.from({ length: tileCount }, (_, index) =>
    resolveOutputFile(`discs/${name}-${index}.jpg`),
  );
  return readRaster(sharp(files, { join: { across } }).removeAlpha());
}

function createMoonShader(map: Raster): Shader {
  const edgeRadius = 2 * Math.sin((MOON_MAP.reachDeg * RADIANS_PER_DEGREE) / 2);
  return (x, y) => {
    if (Math.hypot(x, y) > 1) return TRANSPARENT;
    const scale = Math.sqrt(2 / (1 + Math.sqrt(1 - x * x - y * y))) / edgeRadius / 2;
    return [
      ...sampleRaster(map, 0.5 + x * scale, 0.5 - y * scale).map((value) => 1.3 * value),
      255,
    ];
  };
}

function createPlanetShader(atlas: Raster, planetId: (typeof PLANET_IDS)[number]): Shader {
  function sampleBand(band: keyof typeof PLANET_ATLAS_BANDS, u: number, v: number): number[] {
    const { topPx, heightPx } = PLANET_ATLAS_BANDS[band];
    return sampleRaster(atlas, u, (topPx + 1 + v * (heightPx - 2)) / PLANET_ATLAS.heightPx);
  }

  function shadeGlobe(x: number, y: number): number[] {
    const sineLatitude = y / DISC_STYLES[planetId].polarRatio;
    const depth = Math.sqrt(1 - x * x - sineLatitude ** 2);
    if (!(depth > 0)) return TRANSPARENT;
    const color = sampleBand(
      planetId,
      0.42 + Math.atan2(x, depth) / (2 * Math.PI),
      Math.acos(sineLatitude) / Math.PI,
    );
    return [...color.map((value) => value * (0.35 + 0.65 * Math.sqrt(depth))), 255];
  }

  return (x, y) => {
    const globe = shadeGlobe(x, y);
    const isGlobe = globe !== TRANSPARENT;
    if (planetId !== 'saturn' || (isGlobe && y > 0)) return globe;
    const radiusKm = Math.hypot(x, y / RING_TILT_SINE) * BODIES.saturn.equatorialRadiusKm;
    const u =
      (radiusKm - RING_STRIP.innerRadiusKm) / (RING_STRIP.outerRadiusKm - RING_STRIP.innerRadiusKm);
    const ring = sampleBand('ringColor', u, 0.5);
    const [alpha = 0] = sampleBand('ringOpacity', u, 0.5);
    if (!isGlobe) return [...ring, alpha];
    return [
      ...ring.map((value, channel) => (value * alpha + globe[channel]! * (255 - alpha)) / 255),
      255,
    ];
  };
}

async function renderPicture(shade: Shader, extent: number): Promise<Sharp> {
  const sizePx = PICTURE_SIZE_PX * SUPERSAMPLING;
  const shadeAt = (u: number, v: number) => shade((2 * u - 1) * extent, (1 - 2 * v) * extent);
  const alpha = generateImage(sizePx, sizePx, (u, v) => shadeAt(u, v).slice(3)).extractChannel(0);
  const picture = generateImage(sizePx, sizePx, shadeAt).joinChannel(await alpha.png().toBuffer());
  return sharp(await picture.png().toBuffer()).resize(PICTURE_SIZE_PX);
}

async function writeMomentPreview(moon: Sharp): Promise<void> {
  const { background, surfaceRaised, accent, accentHighlight, info } = defaultPalette;
  const moonData = (await moon.png().toBuffer()).toString('base64');
  const logoData = await readFile(resolveOutputFile('brand/logo.svg'), 'base64');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <filter id="glow"><feGaussianBlur stdDeviation="12"/></filter>
    <rect width="1200" height="630" fill="${background}"/>
    <circle cx="600" cy="2040" r="1600" fill="none" stroke="${info}" stroke-width="14" filter="url(#glow)"/>
    <circle cx="600" cy="2040" r="1600" fill="${surfaceRaised}" stroke="${info}" stroke-width="2"/>
    <image x="475" y="75" width="250" height="250" href="data:image/png;base64,${moonData}"/>
    <g fill="none" stroke="${accent}" stroke-width="3">
      <circle cx="600" cy="200" r="150"/>
      <path d="M494 306Q320 380 290 560M706 306Q880 380 910 560"/>
      <circle cx="290" cy="560" r="18"/><circle cx="910" cy="560" r="18"/>
    </g>
    <g fill="${accentHighlight}"><circle cx="290" cy="560" r="7"/><circle cx="910" cy="560" r="7"/></g>
    <image x="555" y="495" width="90" height="90" href="data:image/svg+xml;base64,${logoData}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 88 })
    .toFile(resolveOutputFile('pages/moment-preview.jpg'));
}

async function buildPagePictures(): Promise<void> {
  await mkdir(resolveOutputFile('pages'), { recursive: true });
  const moon = await renderPicture(createMoonShader(await joinTiles('moon', 4, 2)), 1);
  await moon.clone().toFile(resolveOutputFile('pages/moon.webp'));
  await writeMomentPreview(moon);

  const atlas = await joinTiles('planets', 2, 1);
  for (const planetId of PLANET_IDS) {
    const picture = await renderPicture(
      createPlanetShader(atlas, planetId),
      DISC_STYLES[planetId].extent,
    );
    await picture.toFile(resolveOutputFile(`pages/${planetId}.webp`));
  }
}

void buildPagePictures();
