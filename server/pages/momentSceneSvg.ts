import { readdirSync } from 'node:fs';

import landOutlines from '../../assets/map/land.json';
import type { Town } from '../../src/catalog/towns';
import {
  findVisibleOffsets,
  type MapRegion,
  projectWorldPoint,
} from '../../src/rendering/mapRegion';
import { layoutMomentScene, MOMENT_SCENE } from '../../src/rendering/momentScene';
import { mapColors } from '../../src/theme/mapColors';
import { momentColors } from '../../src/theme/momentColors';

import { type Html, html } from './html';
import { NIGHT_LIGHTS_DIRECTORY } from './staticRoutes';

const SCENE_WIDTH = 390;

/** The world size in points above which the fine light tiles are used. */
const FINE_LIGHTS_WORLD_SIZE = 2000;

/** The app's index of these tiles imports the images, which only its bundler can do. */
function listLightTiles(
  level: 'coarse' | 'fine',
): { fileName: string; row: number; column: number }[] {
  return readdirSync(NIGHT_LIGHTS_DIRECTORY).flatMap((fileName) => {
    const [, row, column] =
      new RegExp(`^${level}Row(\\d+)Column(\\d+)\\.png$`).exec(fileName) ?? [];
    return row ? [{ fileName, row: Number(row), column: Number(column) }] : [];
  });
}

const LIGHT_TILES = { coarse: listLightTiles('coarse'), fine: listLightTiles('fine') };

function renderLand(region: MapRegion): Html[] {
  const scale = region.worldSize / landOutlines.unitsPerWorld;
  return landOutlines.coarse.flatMap(({ bounds, pathData }) =>
    findVisibleOffsets(region, bounds).map((offset) => {
      const { x, y } = projectWorldPoint(region, { x: offset, y: 0 });
      return html`<path transform="translate(${x} ${y}) scale(${scale})" d="${pathData}" />`;
    }),
  );
}

function renderLights(region: MapRegion): Html[] {
  const tiles = LIGHT_TILES[region.worldSize > FINE_LIGHTS_WORLD_SIZE ? 'fine' : 'coarse'];
  const tilesPerSide = 1 + Math.max(...tiles.map(({ column }) => column));
  const size = region.worldSize / tilesPerSide;
  return tiles.flatMap(({ fileName, row, column }) => {
    const bounds = [column, row, column + 1, row + 1].map((edge) => edge / tilesPerSide);
    return findVisibleOffsets(region, bounds).map((offset) => {
      const { x, y } = projectWorldPoint(region, {
        x: offset + column / tilesPerSide,
        y: row / tilesPerSide,
      });
      return html`<image
        href="/static/lights/${fileName}"
        x="${x}"
        y="${y}"
        width="${size}"
        height="${size}"
      />`;
    });
  });
}

/** `picture` is SVG content within the unit circle. */
export function renderMomentScene(towns: readonly [Town, Town], picture: Html): Html {
  const { height, ringCenterY, ringRadius, pictureSize, earthTop } = MOMENT_SCENE;
  const { region, limbRadius, pins } = layoutMomentScene(SCENE_WIDTH, towns);
  const centerX = SCENE_WIDTH / 2;
  const limb = html`cx="${centerX}" cy="${earthTop + limbRadius}" r="${limbRadius}"`;

  return html`<svg class="earth" viewBox="0 0 ${SCENE_WIDTH} ${height}" aria-hidden="true">
      <clipPath id="globe"><circle ${limb} /></clipPath>
      <filter id="haze"><feGaussianBlur stdDeviation="9" /></filter>
      <circle ${limb} fill="${momentColors.sea}" />
      <g clip-path="url(#globe)">
        <g transform="translate(0 ${earthTop})" fill="${mapColors.land}">
          ${renderLand(region)}${renderLights(region)}
        </g>
        <circle
          ${limb}
          fill="none"
          stroke="${momentColors.sea}"
          stroke-width="30"
          filter="url(#haze)"
        />
      </g>
      <circle
        ${limb}
        fill="none"
        stroke="${momentColors.atmosphere}"
        stroke-width="12"
        filter="url(#haze)"
      />
      <circle ${limb} fill="none" stroke="${momentColors.limb}" stroke-opacity=".7" />
    </svg>
    <svg viewBox="0 0 ${SCENE_WIDTH} ${height}" aria-hidden="true">
      <circle class="thread" cx="${centerX}" cy="${ringCenterY}" r="${ringRadius}" />
      <g transform="translate(${centerX} ${ringCenterY}) scale(${pictureSize / 2})">${picture}</g>
      ${pins.map(
        ({ x, y, labelX, threadPath }, index) =>
          html`<path class="thread" d="${threadPath}" />
            <circle class="pin-ring" cx="${x}" cy="${y}" r="8" /><circle
              class="sparkle"
              cx="${x}"
              cy="${y}"
              r="3"
            />
            <text x="${labelX}" y="${y + 26}">${towns[index]?.name}</text>`,
      )}
    </svg>`;
}
