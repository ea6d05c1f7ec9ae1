import { vec2, vec3 } from 'gl-matrix';

import { type BodyAppearance, computeBodyAppearance } from '../../astronomy/appearance';
import { BODY_IDS, type BodyId } from '../../astronomy/bodies';
import type { Observer } from '../../astronomy/observer';
import { isPointInView, projectDirection } from '../projection';
import type { LayerContext, SkyBody, RenderFrame, SkyLayer } from '../skyLayer';
import type { SkyScene } from '../skyScene';
import { smoothstep } from '../smoothstep';

import { createDiscBatch, createDiscPlacement } from './discBatch';
import { getDiscOpacity } from './discLayout';
import { DISC_STYLES } from './discStyles';

/** The fastest change, the Moon crossing the Sun, is a thousandth of a radius in this time. */
const APPEARANCE_TTL_MS = 2000;
/** The step along the sky with which the direction of a disc's y axis on screen is found. */
const ROLL_STEP_RAD = 0.002;
const CALLISTO_ORBIT_RADII = 27;

interface CachedAppearance {
  timeMs: number;
  observer: Observer;
  appearance: BodyAppearance;
}

/** How far from its centre a body's quad reaches, in points: its glow, corona or rings. */
function getReach({ id, drawnRadius }: SkyBody): number {
  if (id === 'sun') return 4 * drawnRadius;
  if (id === 'moon') return drawnRadius + Math.min(7 * drawnRadius, 100 + drawnRadius);
  return drawnRadius * DISC_STYLES[id].extent + 1;
}

function isBodyInView(body: SkyBody, frame: RenderFrame): boolean {
  const margin = body.id === 'jupiter' ? CALLISTO_ORBIT_RADII * body.drawnRadius : getReach(body);
  return isPointInView(frame.projection, body.screenPoint[0], body.screenPoint[1], margin);
}

/** The Sun, the Moon, the planets that zoom has grown into discs, and Jupiter's moons. */
export function createDiscLayer(context: LayerContext): SkyLayer {
  const batch = createDiscBatch(context);
  const cache = new Map<BodyId, CachedAppearance>();
  const placement = createDiscPlacement();
  const drawOrder = BODY_IDS.map((_, index) => index);
  const steppedDirection = vec3.create();
  const centerPoint = vec2.create();
  const steppedPoint = vec2.create();

  function getAppearance(id: BodyId, { timeMs, observer }: SkyScene): BodyAppearance {
    let cached = cache.get(id);
    if (cached?.observer !== observer || Math.abs(timeMs - cached.timeMs) > APPEARANCE_TTL_MS) {
      cached = { timeMs, observer, appearance: computeBodyAppearance(id, timeMs, observer) };
      cache.set(id, cached);
    }
    return cached.appearance;
  }

  /** An insertion sort, farthest first: `Array.prototype.sort` allocates. */
  function sortByDistance(bodies: readonly SkyBody[]): void {
    for (let sortedCount = 1; sortedCount < drawOrder.length; sortedCount++) {
      const bodyIndex = drawOrder[sortedCount]!;
      let slot = sortedCount;
      while (slot > 0 && bodies[drawOrder[slot - 1]!]!.distanceAu < bodies[bodyIndex]!.distanceAu) {
        drawOrder[slot] = drawOrder[slot - 1]!;
        slot--;
      }
      drawOrder[slot] = bodyIndex;
    }
  }

  function computeRollRad(body: SkyBody, appearance: BodyAppearance, frame: RenderFrame): number {
    vec3.transformMat3(steppedDirection, appearance.upAxisJ2000, frame.skyFrame.j2000ToEnu);
    vec3.scaleAndAdd(steppedDirection, body.direction, steppedDirection, ROLL_STEP_RAD);
    projectDirection(centerPoint, frame.projection, body.direction);
    projectDirection(steppedPoint, frame.projection, steppedDirection);
    return Math.atan2(steppedPoint[0] - centerPoint[0], centerPoint[1] - steppedPoint[1]);
  }

  function addBody(body: SkyBody, frame: RenderFrame): void {
    const appearance = getAppearance(body.id, frame.scene);
    // The Sun's shader draws the Moon that eclipses it.
    const isNewMoon = body.id === 'moon' && appearance.sunDirection[2] < -0.999;
    if (isNewMoon && getAppearance('sun', frame.scene).eclipsingMoon) return;

    placement.x = body.screenPoint[0];
    placement.y = body.screenPoint[1];
    placement.radius = body.drawnRadius;
    placement.rollRad = computeRollRad(body, appearance, frame);
    placement.reach = getReach(body);
    placement.opacity = getDiscOpacity(body);
    placement.sinAltitude = body.direction[2];
    batch.addBody(appearance, placement);

    const moons = appearance.galileanMoons;
    for (let index = 0; moons && index < moons.length; index++) {
      if (moons[index]!.isVisible) batch.addGalileanMoon(moons[index]!, appearance, placement);
    }
  }

  return {
    update(frame) {
      batch.clear();
      batch.uniforms.solidity = smoothstep(-7, -16, frame.lightingSunAltitudeDeg);
      sortByDistance(frame.bodies);
      for (let index = 0; index < drawOrder.length; index++) {
        const body = frame.bodies[drawOrder[index]!]!;
        const isDrawn = getDiscOpacity(body) > 0 && isBodyInView(body, frame);
        if (isDrawn && batch.isTextureLoaded(body.id)) addBody(body, frame);
      }
      return false;
    },
    draw: (frame) => batch.draw(frame.uniforms),
    dispose: batch.dispose,
  };
}
