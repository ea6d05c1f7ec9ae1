import { vec2, vec3 } from 'gl-matrix';

import { isSolarSystemBody } from '../../astronomy/objectPosition';
import { computeRingRadius, RING_NAME_HEIGHT, RING_NAME_WIDTH } from '../centerRing';
import { stepToward } from '../fade';
import { SKY_COLORS } from '../skyColors';
import type { RenderFrame } from '../skyLayer';
import { smoothstep } from '../smoothstep';
import { isCenterRingShown, type SkyContents } from '../tracking/skyContents';
import { isFigure } from '../tracking/trackedObject';

import { addCompass } from './compass';
import { createLabelLayout, type LabelLayout } from './labelLayout';
import type { Label } from './labelPlacement';
import { addLabelRing, addMarkers } from './markers';
import { createOccupiedAreas, type OccupiedAreas } from './occupiedAreas';
import { createPlanetHostMarks } from './planetHostMarks';
import { createSpriteList, type SpriteList } from './spriteList';

/** Labels keep off a body or a drawing from this radius on. */
const MIN_OBSTACLE_RADIUS = 4;

/** Everything that is written or drawn over the sky: labels, markers and the compass. */
export interface Annotations {
  readonly sprites: SpriteList;
  readonly labelLayout: LabelLayout;
  /** Rebuilds `sprites`. Returns true during a fade. */
  update(frame: RenderFrame): boolean;
}

const labelColor = vec3.create();

function reserveChrome(areas: OccupiedAreas, { scene: { reservedRects } }: RenderFrame): void {
  for (let index = 0; index < reservedRects.length; index++) {
    const { x, y, width, height } = reservedRects[index]!;
    areas.add(x + width / 2, y + height / 2, width, height);
  }
}

/** Also tells the shaders where to recede behind the ring's name. Returns true during that fade. */
function reserveCenterRing(
  areas: OccupiedAreas,
  contents: SkyContents,
  frame: RenderFrame,
): boolean {
  const { uniforms, projection } = frame;
  const { centeredObject } = contents;
  if (centeredObject) {
    const radius = computeRingRadius(centeredObject.drawnRadius);
    const { textScale } = frame.scene;
    const nameY = projection.centerY + radius + (RING_NAME_HEIGHT * textScale) / 2;
    areas.add(projection.centerX, projection.centerY, 2 * radius, 2 * radius);
    areas.add(projection.centerX, nameY, RING_NAME_WIDTH * textScale, RING_NAME_HEIGHT * textScale);
    vec2.set(uniforms.ringNameCenter, projection.centerX, nameY);
  } else if (isCenterRingShown(contents)) {
    const diameter = 2 * computeRingRadius(0);
    areas.add(projection.centerX, projection.centerY, diameter, diameter);
  }
  const opacity = centeredObject ? 1 : 0;
  uniforms.ringNameOpacity = stepToward(uniforms.ringNameOpacity, opacity, frame.fadeStep);
  return uniforms.ringNameOpacity !== opacity;
}

function reserveObjects(areas: OccupiedAreas, contents: SkyContents): void {
  for (let index = 0; index < contents.objectCount; index++) {
    const { source, x, y, drawnRadius, isLabelled } = contents.objects[index]!;
    const isObstacle = isSolarSystemBody(source) || (isLabelled && source.kind !== 'deepSky');
    if (isObstacle && drawnRadius >= MIN_OBSTACLE_RADIUS)
      areas.add(x, y, 2 * drawnRadius, 2 * drawnRadius);
  }
}

function addLabel(
  sprites: SpriteList,
  label: Label,
  contents: SkyContents,
  frame: RenderFrame,
): void {
  const { source } = label.object;
  let opacity = label.opacity;
  addLabelRing(sprites, label.object, opacity, frame);
  // Pale colours are lost on a bright sky or a camera picture.
  const whiteness = frame.scene.isOverCamera ? 0.6 : 1 - smoothstep(0, 0.3, frame.darknessFactor);
  vec3.lerp(labelColor, label.color, SKY_COLORS.white, isSolarSystemBody(source) ? 0 : whiteness);
  if (source === contents.highlightedFigure) {
    vec3.lerp(labelColor, SKY_COLORS.daylightGold, SKY_COLORS.gold, frame.darknessFactor);
  } else if (isFigure(source)) {
    const { centerX, centerY, isPerspective } = frame.projection;
    const focus = smoothstep(470, 130, Math.hypot(label.x - centerX, label.y - centerY));
    opacity *= isPerspective ? 1 : 0.55 + 0.4 * Math.max(focus, frame.daylightFactor);
  } else if (source.kind === 'deepSky') {
    opacity *= 0.9;
  }
  sprites.setColor(labelColor, opacity);
  sprites.addRun(label.run, label.x, label.y, 0);
}

export function createAnnotations(contents: SkyContents): Annotations {
  const sprites = createSpriteList();
  const labelLayout = createLabelLayout();
  const areas = createOccupiedAreas();
  const addPlanetHostMarks = createPlanetHostMarks();

  return {
    sprites,
    labelLayout,
    update(frame) {
      const { hiddenLayers } = frame.style;
      sprites.count = 0;
      areas.clear();
      reserveChrome(areas, frame);
      const isRingNameFading = reserveCenterRing(areas, contents, frame);
      if (!hiddenLayers.includes('ground') && !hiddenLayers.includes('compass')) {
        addCompass(sprites, frame, areas);
      }
      addPlanetHostMarks(sprites, frame);
      addMarkers(sprites, contents, frame);
      if (hiddenLayers.includes('labels')) return isRingNameFading;

      reserveObjects(areas, contents);
      const areLabelsFading = labelLayout.update(contents, frame, areas);
      for (let index = 0; index < labelLayout.labelCount; index++) {
        addLabel(sprites, labelLayout.labels[index]!, contents, frame);
      }
      return isRingNameFading || areLabelsFading;
    },
  };
}
