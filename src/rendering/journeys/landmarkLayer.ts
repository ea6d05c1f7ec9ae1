import { type ReadonlyVec3, vec2 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import { type Landmark, LANDMARKS } from '../../catalog/landmarks';
import type { Language } from '../../text/language';
import { FADE_DURATION_MS, stepToward } from '../fade';
import { createSpriteBatch } from '../labels/spriteBatch';
import { createSpriteList } from '../labels/spriteList';
import { createTextRun, type TextRun, type TextStyle } from '../labels/textRun';
import { isPointInView, projectDirection } from '../projection';
import { SKY_COLORS } from '../skyColors';
import { smoothstep } from '../smoothstep';

import type { JourneyContext, JourneyLayer, JourneyScene } from './journeyRenderer';

const LABEL_TEXT: TextStyle = { font: 'interSemiBold', size: 13, tracking: 0.2 };
const LABEL_GAP = 13;
const SHADOW_OPACITY = 0.8;
/** Labels fade out within these distances of the top and the foot, where the controls are. */
const COVERED_HEIGHT = { top: 110, bottom: 215 };
const EDGE_FADE_HEIGHT = 40;

export interface LandmarkScene extends JourneyScene {
  language: Language;
  /** In East-North-Up, in the order of `LANDMARKS`. */
  landmarkDirections: readonly ReadonlyVec3[];
  /** The index of the highlighted landmark. */
  centeredIndex: number | null;
}

interface Label {
  landmark: Landmark;
  runs: Record<Language, TextRun>;
  point: vec2;
  ringRadius: number;
  isShown: boolean;
  opacity: number;
}

function createLabel(landmark: Landmark): Label {
  const { en, tr } = landmark.name;
  const runs = { en: createTextRun(en, LABEL_TEXT), tr: createTextRun(tr, LABEL_TEXT) };
  return { landmark, runs, point: vec2.create(), ringRadius: 0, isShown: false, opacity: 0 };
}

const getTextY = ({ point, ringRadius }: Label): number => point[1] + ringRadius + LABEL_GAP;

function doTextsOverlap(first: Label, second: Label, language: Language): boolean {
  const minDistanceX = (first.runs[language].width + second.runs[language].width + LABEL_GAP) / 2;
  return (
    Math.abs(first.point[0] - second.point[0]) < minDistanceX &&
    Math.abs(getTextY(first) - getTextY(second)) < first.runs[language].height + 2
  );
}

/** A ring and a name for each landmark. Of two names that overlap, the centred one stays. */
export function createLandmarkLayer(context: JourneyContext): JourneyLayer<LandmarkScene> {
  const { projection, uniforms } = context;
  const batch = createSpriteBatch(context);
  const sprites = createSpriteList();
  const labels = LANDMARKS.map(createLabel);

  function layOutLabels({ landmarkDirections, centeredIndex, language }: LandmarkScene): void {
    labels.forEach((label, index) => {
      const { point, landmark } = label;
      label.ringRadius = landmark.radiusDeg * RADIANS_PER_DEGREE * projection.pointsPerRadian;
      label.isShown =
        projectDirection(point, projection, landmarkDirections[index]!) &&
        isPointInView(projection, point[0], point[1], 0);
    });
    labels.forEach((label, index) => {
      if (!label.isShown || index === centeredIndex) return;
      label.isShown = !labels.some(
        (other) => other !== label && other.isShown && doTextsOverlap(label, other, language),
      );
    });
  }

  return {
    draw(scene, elapsedMs) {
      layOutLabels(scene);
      sprites.count = 0;
      let isFading = false;
      labels.forEach((label, index) => {
        const targetOpacity = Number(label.isShown);
        label.opacity = stepToward(label.opacity, targetOpacity, elapsedMs / FADE_DURATION_MS);
        isFading ||= label.opacity !== targetOpacity;

        const isCentered = index === scene.centeredIndex;
        const clearance = Math.min(
          label.point[1] - COVERED_HEIGHT.top,
          projection.height - COVERED_HEIGHT.bottom - getTextY(label),
        );
        const opacity =
          label.opacity * smoothstep(0, EDGE_FADE_HEIGHT, clearance) * uniforms.panoramaOpacity;
        sprites.setColor(
          isCentered ? SKY_COLORS.gold : SKY_COLORS.white,
          opacity * (isCentered ? 1 : 0.5),
        );
        sprites.addRing(
          label.point[0],
          label.point[1],
          label.ringRadius,
          isCentered ? 1.3 : 0.8,
          0,
        );
        sprites.setColor(
          isCentered ? SKY_COLORS.highlight : SKY_COLORS.white,
          opacity * (isCentered ? 1 : 0.85),
        );
        sprites.addRun(label.runs[scene.language], label.point[0], getTextY(label), 0);
      });
      batch.draw(sprites, SHADOW_OPACITY, uniforms);
      return isFading;
    },
    dispose: batch.dispose,
  };
}
