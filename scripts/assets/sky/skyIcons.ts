import sharp from 'sharp';

/** SVG content in a 24 × 24 box, drawn in white. A direction of travel points up. */
export const SKY_ICONS = {
  diamond: '<path d="M12 0l7.5 12L12 24 4.5 12z"/>',
  aircraft: `<path d="M12 1.5c.9 0 1.4 1.2 1.4 2.6v5l8.6 5.3v2l-8.6-2.7v4.9l2.4 1.9v1.6L12 21
    l-3.8 1.1v-1.6l2.4-1.9v-4.9L2 16.4v-2l8.6-5.3v-5c0-1.4.5-2.6 1.4-2.6z"/>`,
  satellite: `<g transform="rotate(-35 12 12)">
    <path fill="none" stroke-width="1.1" d="M1 9.5h6.5v5H1zm3.25 0v5M16.5 9.5H23v5h-6.5zm3.25 0v5M7.5 12h9"/>
    <rect x="10" y="8.5" width="4" height="7" rx="1"/></g>`,
  spacecraft: `<g transform="rotate(-30 12 12)"><path d="M5.5 8.2h13c-1 2.7-3.4 4.1-6.5 4.1s-5.5-1.4-6.5-4.1z"/>
    <path fill="none" stroke-width=".7" d="M9 8.2l3-4.4 3 4.4M1 14.3h22M13 15l6 8M11 15l-3 6.5"/>
    <circle cx="12" cy="3.6" r=".9"/><rect x="9.5" y="12.8" width="5" height="3" rx=".5"/>
    <rect x="1" y="13.2" width="4" height="2.2" rx=".5"/><rect x="20.5" y="12.7" width="2.2" height="3.2" rx=".5"/></g>`,
  blackHole: `<path fill-rule="evenodd" d="M12 5.2a6.8 6.8 0 1 0 0 13.6 6.8 6.8 0 0 0 0-13.6zm.5 1a5 5 0 1 1 0 10 5 5 0 0 1 0-10z"/>
    <path fill="none" stroke-width=".7" d="M3.4 9A9.4 9.4 0 0 1 17 2.8M20.6 15A9.4 9.4 0 0 1 7 21.2M19.4 6.2a9 9 0 0 1 3.1 5.3M4.6 17.8a9 9 0 0 1-3.1-5.3"/>`,
  deepField: `<path fill="none" stroke-width="1" d="M3 8V3h5m8 0h5v5m0 8v5h-5m-8 0H3v-5"/>
    <ellipse cx="10" cy="10" rx="3.2" ry="1.2" transform="rotate(-35 10 10)"/>
    <ellipse cx="15.5" cy="15" rx="2" ry=".8" transform="rotate(40 15.5 15)"/>
    <circle cx="16" cy="8" r=".9"/><circle cx="8.5" cy="16" r=".8"/>`,
  radiant: `<path fill="none" stroke-width="1" d="M12 8V1m0 15v7m4-11h7M8 12H1m14-3l3.5-3.5M9 9L5.5 5.5M15 15l3.5 3.5M9 15l-3.5 3.5"/>`,
};

const SUPERSAMPLING = 4;

/**
 * Rasterises an icon `size` texels wide into RGBA signed distances, with a border of half of
 * `distanceRange`. The three channels are equal, so the shader reads it like a glyph.
 */
export async function createIconField(
  content: string,
  size: number,
  distanceRange: number,
): Promise<Uint8ClampedArray> {
  const fieldSize = size + distanceRange;
  const maskSize = fieldSize * SUPERSAMPLING;
  const border = (12 * distanceRange) / size;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${maskSize}" height="${maskSize}"
    viewBox="${-border} ${-border} ${24 + 2 * border} ${24 + 2 * border}" fill="#fff" stroke="#fff"
    stroke-width="0" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
  const mask = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const isInside = (x: number, y: number): boolean =>
    x >= 0 && x < maskSize && (mask[y * maskSize + x] ?? 0) > 127;

  const searchRadius = (distanceRange / 2) * SUPERSAMPLING;
  const field = new Uint8ClampedArray(fieldSize * fieldSize * 4).fill(255);
  for (let index = 0; index < fieldSize * fieldSize; index++) {
    const x = ((index % fieldSize) + 0.5) * SUPERSAMPLING;
    const y = (Math.floor(index / fieldSize) + 0.5) * SUPERSAMPLING;
    const isCenterInside = isInside(x, y);
    let distance = searchRadius;
    for (let offsetY = -searchRadius; offsetY <= searchRadius; offsetY++) {
      for (let offsetX = -searchRadius; offsetX <= searchRadius; offsetX++) {
        if (isInside(x + offsetX, y + offsetY) !== isCenterInside) {
          distance = Math.min(distance, Math.hypot(offsetX, offsetY) - 0.5);
        }
      }
    }
    const value = 0.5 + (isCenterInside ? distance : -distance) / (2 * searchRadius);
    field.fill(255 * value, index * 4, index * 4 + 3);
  }
  return field;
}
