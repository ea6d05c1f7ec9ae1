import { vec3 } from 'gl-matrix';

import { createEphemeris, type Ephemeris, updateEphemeris } from './ephemeris';
import { STILL_FADE_STEP } from './fade';
import { type Annotations, createAnnotations } from './labels/annotations';
import { findLabelledObject } from './labels/labelLayout';
import { unprojectPoint } from './projection';
import { createRenderFrame, updateRenderFrame } from './renderFrame';
import type { RenderFrame } from './skyLayer';
import type { SkyScene } from './skyScene';
import type { SkyStyle } from './skyStyle';
import { findCenteredObject, findTappedObject } from './tracking/hitTest';
import {
  createSkyContents,
  locateById,
  type SkyContents,
  updateSkyContents,
} from './tracking/skyContents';
import type { ObjectLocation } from './tracking/trackedObject';

/** The size of a view in points, and its density. */
export interface ViewSize {
  width: number;
  height: number;
  pixelsPerPoint: number;
}

/** Questions about the last frame. Before the first one, nothing is found. */
export interface SkyQueries {
  /** The object whose label is under the point, or else the nearest drawn one within 3° / zoom. */
  findTappedObject(x: number, y: number): string | null;
  /** The most prominent object in the centre ring, favouring `previousId`; else the constellation. */
  findCenteredObject(previousId: string | null): string | null;
  /** Writes where any object is, in view or not. Returns false if `id` is not in this sky. */
  locateObject(id: string, out: ObjectLocation): boolean;
  /** Like `locateObject`, for the direction that centres the object's drawn position. */
  writeDrawnDirection(id: string, out: vec3): boolean;
}

/** All that the renderer computes on the CPU. It makes no GL call. */
export interface SkyModel extends SkyQueries {
  readonly contents: SkyContents;
  readonly annotations: Annotations;
  /** Whether the last update left a fade unfinished. */
  readonly needsAnotherFrame: boolean;
  /** `STILL_FADE_STEP` completes everything in this one update. */
  update(scene: SkyScene, size: ViewSize, style: SkyStyle, fadeStep: number): RenderFrame;
}

export function createSkyModel(): SkyModel {
  const contents = createSkyContents();
  const annotations = createAnnotations(contents);
  let ephemeris: Ephemeris | undefined;
  let frame: RenderFrame | undefined;

  const model = {
    contents,
    annotations,
    needsAnotherFrame: false,

    update(scene: SkyScene, size: ViewSize, style: SkyStyle, fadeStep: number) {
      if (!ephemeris || fadeStep === STILL_FADE_STEP) {
        ephemeris = createEphemeris(scene.timeMs, scene.observer);
      }
      updateEphemeris(ephemeris, scene.timeMs, scene.observer);
      frame ??= createRenderFrame(scene, ephemeris);
      frame.scene = scene;
      frame.style = style;
      frame.fadeStep = fadeStep;
      frame.projection.width = size.width;
      frame.projection.height = size.height;
      frame.uniforms.pixelsPerPoint = size.pixelsPerPoint;
      updateRenderFrame(frame, ephemeris);
      updateSkyContents(contents, frame);
      model.needsAnotherFrame = annotations.update(frame);
      return frame;
    },

    findTappedObject(x: number, y: number) {
      if (!frame) return null;
      const labelledObject = findLabelledObject(annotations.labelLayout, x, y);
      return labelledObject?.source.id ?? findTappedObject(contents, frame, x, y);
    },

    findCenteredObject(previousId: string | null) {
      return frame ? findCenteredObject(contents, frame, previousId) : null;
    },

    writeDrawnDirection(id: string, out: vec3) {
      const object = frame && locateById(contents, frame, id);
      if (!frame || !object) return false;
      unprojectPoint(out, frame.projection, object.x, object.y);
      return true;
    },
    locateObject(id: string, out: ObjectLocation) {
      const object = frame && locateById(contents, frame, id);
      if (!object) return false;
      vec3.copy(out.direction, object.direction);
      out.x = object.x;
      out.y = object.y;
      out.drawnRadius = object.drawnRadius;
      out.isEnlarged = object.isEnlarged;
      return true;
    },
  };
  return model;
}
