import { memoize } from 'es-toolkit';
import { vec2, vec3 } from 'gl-matrix';

import { toDirection } from '../../astronomy/directions';
import { abbreviateAzimuth } from '../../text/describeDirection';
import type { Language } from '../../text/language';
import { isPointInView, projectDirection } from '../projection';
import { SKY_COLORS } from '../skyColors';
import type { RenderFrame } from '../skyLayer';

import type { OccupiedAreas } from './occupiedAreas';
import type { SpriteList } from './spriteList';
import { createIconRun, createTextRun, type TextRun } from './textRun';

const TICK_INTERVAL_DEG = 5;
const TICK_DIAMETER = 1.8;
const LETTER_DISTANCE = 15;
const DIAMOND = createIconRun('diamond', 8);
const DOWNWARD_STEP = vec3.fromValues(0, 0, -0.01);

function createLetters(azimuthDeg: number, language: Language, textScale: number): TextRun {
  const size = azimuthDeg % 90 === 0 ? 15 : 12;
  return createTextRun(
    abbreviateAzimuth(azimuthDeg, language),
    {
      font: 'cinzel',
      size,
      tracking: 1,
    },
    textScale,
  );
}

const getTicks = memoize((textScale: number) =>
  Array.from({ length: 360 / TICK_INTERVAL_DEG }, (_, index) => {
    const azimuthDeg = index * TICK_INTERVAL_DEG;
    const letters =
      azimuthDeg % 45 === 0
        ? {
            en: createLetters(azimuthDeg, 'en', textScale),
            tr: createLetters(azimuthDeg, 'tr', textScale),
          }
        : null;
    return { direction: toDirection({ azimuthDeg, altitudeDeg: 0 }), letters };
  }),
);

const point = vec2.create();
const lowerDirection = vec3.create();
const downward = vec2.create();

/** Adds a dot every 5° of the horizon, and a diamond with upright letters every 45°. */
export function addCompass(sprites: SpriteList, frame: RenderFrame, areas: OccupiedAreas): void {
  const ticks = getTicks(frame.scene.textScale);
  for (let index = 0; index < ticks.length; index++) {
    const { direction, letters } = ticks[index]!;
    if (vec3.dot(direction, frame.viewAxis) < frame.viewCosRadius) continue;
    projectDirection(point, frame.projection, direction);
    if (!isPointInView(frame.projection, point[0], point[1], 2 * LETTER_DISTANCE)) continue;
    if (!letters) {
      sprites.setColor(SKY_COLORS.highlight, 0.45);
      sprites.addRing(point[0], point[1], 0, TICK_DIAMETER, 0);
      continue;
    }

    vec3.normalize(lowerDirection, vec3.add(lowerDirection, direction, DOWNWARD_STEP));
    projectDirection(downward, frame.projection, lowerDirection);
    vec2.normalize(downward, vec2.subtract(downward, downward, point));
    const angleRad = Math.atan2(-downward[0], downward[1]);
    sprites.setColor(SKY_COLORS.gold, 1);
    sprites.addRun(DIAMOND, point[0], point[1], angleRad);

    const run = letters[frame.scene.language];
    vec2.scaleAndAdd(point, point, downward, LETTER_DISTANCE * frame.scene.textScale);
    if (!areas.isFree(point[0], point[1], run.width, run.height)) continue;
    areas.add(point[0], point[1], run.width, run.height);
    sprites.setColor(SKY_COLORS.highlight, 1);
    sprites.addRun(run, point[0], point[1], angleRad);
  }
}
