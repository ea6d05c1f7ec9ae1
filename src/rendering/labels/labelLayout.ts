import { isSolarSystemBody } from '../../astronomy/objectPosition';
import { stepToward, STILL_FADE_STEP } from '../fade';
import type { RenderFrame } from '../skyLayer';
import type { SkyContents } from '../tracking/skyContents';
import type { TrackedObject } from '../tracking/trackedObject';

import { choosePlacement, createLabel, keepPlacement, type Label } from './labelPlacement';
import { createOccupiedAreas, type OccupiedAreas } from './occupiedAreas';

/** Choosing a position is the costly step, so a crowd of new labels is spread over a fade. */
const PLACEMENTS_PER_FADE = 25;

/** Taller than the text, but no more: a taller area would take taps from the stars beside it. */
const LABEL_TAP_HEIGHT = 26;

export interface LabelLayout {
  /** The first `labelCount` have an opacity above 0. */
  readonly labels: Label[];
  labelCount: number;
  /**
   * Places the labels of `contents` outside `areas`. A label keeps its side until it is blocked; it
   * then fades out, and back in on a free side. Returns true during a fade.
   */
  update(contents: SkyContents, frame: RenderFrame, areas: OccupiedAreas): boolean;
}

/** Other labels wait for free space, so that the names on screen do not keep changing. */
function canDisplaceLabels(object: TrackedObject, contents: SkyContents): boolean {
  return (
    isSolarSystemBody(object.source) ||
    object === contents.selectedObject ||
    object === contents.guideTarget
  );
}

export function createLabelLayout(): LabelLayout {
  const labelsByObject = new WeakMap<TrackedObject, Label>();
  const labelAreas = createOccupiedAreas();
  const waitingLabels: Label[] = [];
  let placementAllowance = 0;

  function getLabel(object: TrackedObject, { scene }: RenderFrame): Label {
    const { language, textScale } = scene;
    let label = labelsByObject.get(object);
    if (
      label?.text !== object.source.name[language] ||
      label.language !== language ||
      label.textScale !== textScale
    ) {
      label = createLabel(object, scene);
      labelsByObject.set(object, label);
    }
    return label;
  }

  /** Returns whether the label is fading. */
  function placeLabel(
    label: Label,
    contents: SkyContents,
    frame: RenderFrame,
    areas: OccupiedAreas,
  ): boolean {
    const { object, run } = label;
    const wasVisible = label.opacity > 0;
    let isShown = false;
    if (wasVisible) {
      isShown = keepPlacement(label, contents, frame, areas) && object.isLabelled;
      // It may fade out under the chrome, but never across another name.
      if (!isShown && !labelAreas.isFree(label.x, label.y, run.width, run.height))
        label.opacity = 0;
    } else if (object.isLabelled && placementAllowance > 0) {
      isShown = choosePlacement(label, contents, frame, areas);
      placementAllowance -= Number(isShown);
    }

    label.opacity = stepToward(label.opacity, Number(isShown), frame.fadeStep);
    object.hasVisibleLabel = label.opacity > 0;
    if (!object.hasVisibleLabel) return wasVisible;
    areas.add(label.x, label.y, run.width, run.height);
    labelAreas.add(label.x, label.y, run.width, run.height);
    layout.labels[layout.labelCount++] = label;
    return label.opacity < 1;
  }

  const layout: LabelLayout = {
    labels: [],
    labelCount: 0,
    update(contents, frame, areas) {
      const isStill = frame.fadeStep === STILL_FADE_STEP;
      let isFading = false;
      let waitingCount = 0;
      placementAllowance = PLACEMENTS_PER_FADE * frame.fadeStep;
      layout.labelCount = 0;
      labelAreas.clear();

      for (let index = 0; index < contents.objectCount; index++) {
        const object = contents.objects[index]!;
        if (!object.isLabelled && !object.hasVisibleLabel) continue;
        const label = getLabel(object, frame);
        if (isStill || label.frameNumber !== contents.frameNumber - 1) label.opacity = 0;
        label.frameNumber = contents.frameNumber;
        if (label.opacity === 0 && !canDisplaceLabels(object, contents)) {
          waitingLabels[waitingCount++] = label;
        } else if (placeLabel(label, contents, frame, areas)) {
          isFading = true;
        }
      }
      for (let index = 0; index < waitingCount; index++) {
        if (placeLabel(waitingLabels[index]!, contents, frame, areas)) isFading = true;
      }
      return isFading;
    },
  };
  return layout;
}

/** The object whose label is under (`x`, `y`). */
export function findLabelledObject(
  layout: LabelLayout,
  x: number,
  y: number,
): TrackedObject | undefined {
  return layout.labels
    .slice(0, layout.labelCount)
    .find(
      ({ run, ...label }) =>
        2 * Math.abs(label.x - x) <= run.width && 2 * Math.abs(label.y - y) <= LABEL_TAP_HEIGHT,
    )?.object;
}
