import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { resolveOutputFile } from './sourcePackages';

const CANVAS_SIZE = 1024;

const NIGHT_BACKGROUND = `
  <linearGradient id="night" x2="0" y2="1">
    <stop stop-color="#152A63"/><stop offset="0.55" stop-color="#0A1636"/><stop offset="1" stop-color="#030816"/>
  </linearGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#night)"/>`;

/** In the logo's own 64-unit coordinates, behind its star. */
const STAR_GLOW = `
  <radialGradient id="glow">
    <stop stop-color="#FFE3A3" stop-opacity="0.32"/><stop offset="1" stop-color="#FFE3A3" stop-opacity="0"/>
  </radialGradient>
  <circle cx="41" cy="22" r="16" fill="url(#glow)"/>`;

interface BrandImage {
  fileName: string;
  /** The logo's share of the canvas. */
  logoScale: number;
  strokeWidth: number;
  pixelSize?: number;
  background?: string;
  isMonochrome?: boolean;
}

const IMAGES: BrandImage[] = [
  { fileName: 'icon.png', logoScale: 0.82, strokeWidth: 1.5, background: NIGHT_BACKGROUND },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptiveIcon.png', logoScale: 0.56, strokeWidth: 1.7 },
  { fileName: 'monochromeIcon.png', logoScale: 0.56, strokeWidth: 2.4, isMonochrome: true },
  {
    fileName: 'notificationIcon.png',
    logoScale: 1,
    strokeWidth: 4,
    pixelSize: 96,
    isMonochrome: true,
  },
  { fileName: 'splash.png', logoScale: 1, strokeWidth: 1.2, pixelSize: 600 },
];

function composeSvg(logoSvg: string, image: BrandImage): string {
  const shapes = logoSvg
    .replace(/<\/?svg[^>]*>/g, '')
    .replace('stroke-width="1.2"', `stroke-width="${image.strokeWidth}"`);
  const logo = image.isMonochrome ? shapes.replace(/#[0-9A-F]{6}/g, '#FFFFFF') : STAR_GLOW + shapes;
  const size = CANVAS_SIZE * image.logoScale;
  const offset = (CANVAS_SIZE - size) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    ${image.background ?? ''}
    <g transform="translate(${offset} ${offset}) scale(${size / 64})">${logo}</g>
  </svg>`;
}

async function buildBrand(): Promise<void> {
  const logoSvg = await readFile(resolveOutputFile('brand/logo.svg'), 'utf8');
  for (const image of IMAGES) {
    await sharp(Buffer.from(composeSvg(logoSvg, image)))
      .resize(image.pixelSize ?? CANVAS_SIZE)
      .png({ compressionLevel: 9 })
      .toFile(resolveOutputFile(`brand/${image.fileName}`));
  }
}

void buildBrand();
