import { BODY_IDS } from '../../astronomy/bodies';
import { isPointInView } from '../projection';
import type { LayerContext, SkyBody, RenderFrame, SkyLayer } from '../skyLayer';
import { smoothstep } from '../smoothstep';

import { getAppearance } from './appearanceCache';
import { createDiscBatch, createDiscPlacement } from './discBatch';
import { getDiscOpacity } from './discLayout';
import { computeRollRad, isJupiterSystemInView } from './discOrientation';
import { DISC_STYLES } from './discStyles';

/** How far from its centre a body's quad reaches, in points: its glow, corona or rings. */
function getReach({ id, drawnRadius }: SkyBody): number {
  if (id === 'sun') return 4 * drawnRadius;
  if (id === 'moon') return drawnRadius + Math.min(7 * drawnRadius, 100 + drawnRadius);
  return drawnRadius * DISC_STYLES[id].extent + 1;
}

function isBodyInView(body: SkyBody, frame: RenderFrame): boolean {
  if (body.id === 'jupiter') return isJupiterSystemInView(body, frame);
  return isPointInView(frame.projection, body.screenPoint[0], body.screenPoint[1], getReach(body));
}

/** The Sun, the Moon, the planets that zoom has grown into discs, and Jupiter's moons. */
export function createDiscLayer(context: LayerContext): SkyLayer {
  const batch = createDiscBatch(context);
  const placement = createDiscPlacement();
  const drawOrder = BODY_IDS.map((_, index) => index);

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
        if (isDrawn && batch.loadSurface(body.id)) addBody(body, frame);
      }
      return false;
    },
    draw: (frame) => batch.draw(frame.uniforms),
    dispose: batch.dispose,
  };
}
