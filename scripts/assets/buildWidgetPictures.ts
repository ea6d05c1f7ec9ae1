// Builds the pictures of the widgets, which cannot use GL: the bodies of assets/pages, a shadow for
// each phase, drawings of the other sights, and icons.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';

import { range } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

import { PLANET_IDS } from '../../src/astronomy/bodies';
import { smoothstep } from '../../src/rendering/smoothstep';
import { PHASE_STEP_COUNT } from '../../src/services/widgets';
import { defaultPalette } from '../../src/theme/palettes';
import { BODY_COLORS, DRAWING_COLORS } from '../../src/theme/pictureColors';

import { generateImage } from './rasterSampling';
import { resolveOutputFile } from './sourcePackages';

/** A widget extension on iOS has about 30 MB of memory, so the pictures are small. */
const PICTURE_SIZE_PX = 256;
const ICON_SIZE_PX = 64;
/** A body is smaller than its shadow by this much on each side, so that no lit fringe shows. */
const BODY_INSET_PX = 1;
const SHADOW_SUPERSAMPLING = 3;
/** The rest of the light stands for earthshine. */
const SHADOW_OPACITY = 0.87;
const TRANSPARENT = '#00000000';

const { accent, accentHighlight, background, textBody } = defaultPalette;
const { goldFoil, hotStar, hull, hullShade, meteor, solarCell, starlight } = DRAWING_COLORS;

/** `elements` are SVG in a square from -50 to 50. */
function rasterizeDrawing(elements: string, sizePx = PICTURE_SIZE_PX): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">${elements}</svg>`;
  return sharp(Buffer.from(svg));
}

function rasterizeIcon(pathData: string): Sharp {
  return rasterizeDrawing(
    `<path d="${pathData}" fill="none" stroke="${textBody}" stroke-width="8" stroke-linejoin="round"/>`,
    ICON_SIZE_PX,
  );
}

function drawGlow(color: string, radius: number, opacity: number): string {
  return `<radialGradient id="glow">
      <stop stop-color="${color}" stop-opacity="${opacity}"/>
      <stop offset="0.4" stop-color="${color}" stop-opacity="${opacity / 3}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient><circle r="${radius}" fill="url(#glow)"/>`;
}

function drawShower(): string {
  const meteors = [
    { angleDeg: 135, distance: 98, scale: 1 },
    { angleDeg: 112, distance: 76, scale: 0.66 },
    { angleDeg: 158, distance: 80, scale: 0.7 },
  ].map(
    ({ angleDeg, distance, scale }) =>
      `<g transform="translate(38 -38) rotate(${angleDeg}) translate(${distance} 0) scale(${scale})">
        ${drawGlow(meteor, 15, 0.9)}<path d="M-84 0L0-2.6A2.6 2.6 0 0 1 0 2.6Z" fill="url(#trail)"/>
      </g>`,
  );
  return `<linearGradient id="trail">
      <stop stop-color="${accent}" stop-opacity="0"/><stop offset="0.6" stop-color="${accent}"/>
      <stop offset="1" stop-color="${starlight}"/>
    </linearGradient>${meteors.join('')}`;
}

function drawStation(): string {
  const panels = [-40, -28, 19, 31].map((x) => `M${x}-25h9v22h-9ZM${x} 3h9v22h-9Z`);
  return `${drawGlow(hotStar, 50, 0.4)}<g transform="rotate(-25)">
      <path d="M-42 0H42" stroke="${hullShade}" stroke-width="3"/>
      <path d="${panels.join('')}" fill="${solarCell}" stroke="${goldFoil}" stroke-width="0.9"/>
      <path d="M0-16V20M-9 12H9" stroke="${hull}" stroke-width="6" stroke-linecap="round"/>
    </g>`;
}

function drawRing(): string {
  const ticks = range(0, 360, 10).map(
    (angleDeg) =>
      `<path d="M0 45.5v${angleDeg % 30 === 0 ? 4 : 2}" transform="rotate(${angleDeg})"/>`,
  );
  return `<g fill="none" stroke="${accent}" stroke-width="0.8">
      <circle r="43"/><g opacity="0.7">${ticks.join('')}</g>
    </g>`;
}

function loadBody(bodyId: string): Sharp {
  return sharp(resolveOutputFile(`pages/${bodyId}.webp`))
    .resize(PICTURE_SIZE_PX - 2 * BODY_INSET_PX)
    .extend({
      top: BODY_INSET_PX,
      bottom: BODY_INSET_PX,
      left: BODY_INSET_PX,
      right: BODY_INSET_PX,
      background: TRANSPARENT,
    });
}

/** The night side of a globe that is lit from the top of the picture. */
async function renderShadow(illuminatedFraction: number): Promise<Sharp> {
  const sunZ = 2 * illuminatedFraction - 1;
  const sunY = Math.sqrt(1 - sunZ ** 2);
  const sizePx = PICTURE_SIZE_PX * SHADOW_SUPERSAMPLING;
  const alpha = generateImage(sizePx, sizePx, (u, v) => {
    const [x, y] = [2 * u - 1, 1 - 2 * v];
    if (Math.hypot(x, y) > 1) return [0];
    const sunCosine = y * sunY + Math.sqrt(1 - x * x - y * y) * sunZ;
    return [255 * SHADOW_OPACITY * smoothstep(0.2, -0.04, sunCosine)];
  })
    .resize(PICTURE_SIZE_PX)
    .extractChannel(0);
  return sharp({
    create: { width: PICTURE_SIZE_PX, height: PICTURE_SIZE_PX, channels: 3, background },
  }).joinChannel(await alpha.png().toBuffer());
}

async function loadLogo(): Promise<Sharp> {
  const svg = await readFile(resolveOutputFile('brand/logo.svg'), 'utf8');
  // The app icon's stroke would be under a pixel wide at this size.
  return sharp(Buffer.from(svg.replace(/stroke-width="[\d.]+"/, 'stroke-width="3"')));
}

async function createPictures(): Promise<Record<string, Sharp>> {
  const shadows = await Promise.all(
    range(PHASE_STEP_COUNT).map(async (step) => [
      `shadow${step}`,
      await renderShadow(step / PHASE_STEP_COUNT),
    ]),
  );
  return {
    ...Object.fromEntries(['moon', ...PLANET_IDS].map((bodyId) => [bodyId, loadBody(bodyId)])),
    ...Object.fromEntries(shadows),
    eclipse: loadBody('moon').linear([0.85, 0.36, 0.2, 1], [0, 0, 0, 0]),
    shower: rasterizeDrawing(drawShower()),
    station: rasterizeDrawing(drawStation()),
    star: rasterizeDrawing(
      `${drawGlow(hotStar, 50, 0.9)}<path d="M0-36Q2-2 32 0Q2 2 0 36Q-2 2-32 0Q-2-2 0-36" fill="${accentHighlight}"/>`,
    ),
    sun: rasterizeDrawing(`${drawGlow(accent, 50, 1)}<circle r="20" fill="${BODY_COLORS.sun}"/>`),
    ring: rasterizeDrawing(drawRing()),
    logo: await loadLogo(),
    cloudIcon: rasterizeIcon('M-24 27A19 19 0 0 1-25-11A25 25 0 0 1 23-9A18 18 0 0 1 25 27Z'),
    meteorIcon: rasterizeIcon('M0-42Q4-4 42 0Q4 4 0 42Q-4 4-42 0Q-4-4 0-42Z'),
    moonIcon: rasterizeIcon('M-8-40A41 41 0 1 0 40 8A35 35 0 0 1-8-40Z'),
  };
}

async function buildWidgetPictures(): Promise<void> {
  await rm(resolveOutputFile('widgets'), { recursive: true, force: true });
  await mkdir(resolveOutputFile('widgets'));
  const pictures = await createPictures();
  const names = Object.keys(pictures).sort();
  for (const name of names) {
    await pictures[name]!.png({ compressionLevel: 9 }).toFile(
      resolveOutputFile(`widgets/${name}.png`),
    );
  }
  await writeFile(
    resolveOutputFile('widgets/pictures.ts'),
    [
      '// Generated by scripts/assets/buildWidgetPictures.ts.',
      ...names.map((name) => `import ${name} from './${name}.png';`),
      '',
      'export const WIDGET_PICTURES = {',
      ...names.map((name) => `  ${name},`),
      '};\n',
    ].join('\n'),
  );
}

void buildWidgetPictures();
