import type { GalileanMoonId } from '../../astronomy/appearance';
import { BODY_IDS } from '../../astronomy/bodies';
import type { Language } from '../../text/language';
import { getDiscOpacity } from '../discs/discLayout';
import {
  computeRollRad,
  createAppearanceCache,
  isJupiterSystemInView,
  writeGalileanMoonPoint,
} from '../discs/discOrientation';
import { stepToward } from '../fade';
import { isPointInView } from '../projection';
import { SKY_COLORS } from '../skyColors';
import type { RenderFrame } from '../skyLayer';
import { isCoveredByGround, type SkyContents } from '../tracking/skyContents';

import { GALILEAN_MOON_TEXT } from './labelStyles';
import type { OccupiedAreas } from './occupiedAreas';
import type { SpriteList } from './spriteList';
import { createTextRun, type TextRun } from './textRun';

const JUPITER_INDEX = BODY_IDS.indexOf('jupiter');
const MAX_OPACITY = 0.8;
/** From a moon to the middle of its name, in points. */
const LABEL_OFFSET = 13;
const CLEARANCE = 2;

interface MoonLabel {
  readonly runs: Record<Language, TextRun>;
  opacity: number;
  offsetY: number;
}

function createMoonLabel(en: string, tr: string): MoonLabel {
  const runs = {
    en: createTextRun(en, GALILEAN_MOON_TEXT),
    tr: createTextRun(tr, GALILEAN_MOON_TEXT),
  };
  return { runs, opacity: 0, offsetY: LABEL_OFFSET };
}

/**
 * Returns a function that names Jupiter's moons in the room that the other labels leave, and
 * returns true during a fade.
 */
export function createGalileanMoonLabels(
  contents: SkyContents,
): (sprites: SpriteList, frame: RenderFrame, areas: OccupiedAreas) => boolean {
  const labels: Record<GalileanMoonId, MoonLabel> = {
    io: createMoonLabel('Io', 'İo'),
    europa: createMoonLabel('Europa', 'Europa'),
    ganymede: createMoonLabel('Ganymede', 'Ganimet'),
    callisto: createMoonLabel('Callisto', 'Kallisto'),
  };
  const getAppearance = createAppearanceCache();
  const placement = { x: 0, y: 0, radius: 0, rollRad: 0 };
  const point = { x: 0, y: 0 };

  return (sprites, frame, areas) => {
    const jupiter = frame.bodies[JUPITER_INDEX]!;
    const discOpacity = getDiscOpacity(jupiter);
    if (discOpacity === 0 || !isJupiterSystemInView(jupiter, frame)) return false;
    if (isCoveredByGround(contents, jupiter.direction)) return false;

    const appearance = getAppearance('jupiter', frame.scene);
    placement.x = jupiter.screenPoint[0];
    placement.y = jupiter.screenPoint[1];
    placement.radius = jupiter.drawnRadius;
    placement.rollRad = computeRollRad(jupiter, appearance, frame);

    let isFading = false;
    const moons = appearance.galileanMoons;
    for (let index = 0; moons && index < moons.length; index++) {
      const moon = moons[index]!;
      const label = labels[moon.id];
      const run = label.runs[frame.scene.language];
      const width = run.width + 2 * CLEARANCE;
      const height = run.height + 2 * CLEARANCE;
      writeGalileanMoonPoint(point, moon, placement);

      // A hidden label tries the other side of its moon.
      if (label.opacity === 0 && !areas.isFree(point.x, point.y + label.offsetY, width, height)) {
        label.offsetY = -label.offsetY;
      }
      const y = point.y + label.offsetY;
      const hasRoom =
        moon.isVisible &&
        isPointInView(frame.projection, point.x, y, -width / 2) &&
        areas.isFree(point.x, y, width, height);
      if (hasRoom) areas.add(point.x, y, width, height);

      const targetOpacity = Number(hasRoom);
      label.opacity = stepToward(label.opacity, targetOpacity, frame.fadeStep);
      if (label.opacity !== targetOpacity) isFading = true;
      sprites.setColor(SKY_COLORS.highlight, MAX_OPACITY * discOpacity * label.opacity);
      sprites.addRun(run, point.x, y, 0);
    }
    return isFading;
  };
}
