import { create } from 'zustand';

import type { Site } from '../astronomy/observer';
import { isSpacecraftShown } from '../astronomy/spacecraft';
import { getSkyObject } from '../catalog/objects';

/** A sky other than the user's own, now. */
export interface TimeTravel {
  timeMs: number;
  /** Another place than the user's, such as that of a saved night. */
  site?: Site;
  /** Names the moment: a saved night's title or an event. */
  title?: string;
  /** Set for a saved night that is shown at the default time. */
  isTimeUnknown?: boolean;
}

/** A one-off instruction to the sky view, which clears it once carried out. */
export type ViewCommand =
  { kind: 'lookAt'; objectId: string; zoom: number } | { kind: 'alignOn'; objectId: string };

interface SkyState {
  /** The object whose sheet is open. */
  selectedObjectId: string | null;
  guideTargetId: string | null;
  /** Kept here because the guide's card unmounts whenever a sheet or panel replaces it. */
  isGuideTargetFound: boolean;
  /** The object or constellation that the centre ring names. */
  centeredObjectId: string | null;
  timeTravel: TimeTravel | null;
  viewCommand: ViewCommand | null;
  /** Whether the sensors, not dragging, point the view. */
  isFollowingSensors: boolean;
}

export const useSkyStore = create<SkyState>(() => ({
  selectedObjectId: null,
  guideTargetId: null,
  isGuideTargetFound: false,
  centeredObjectId: null,
  timeTravel: null,
  viewCommand: null,
  isFollowingSensors: true,
}));

export function selectObject(objectId: string | null): void {
  useSkyStore.setState({ selectedObjectId: objectId });
}

export function startGuidance(objectId: string): void {
  useSkyStore.setState({
    guideTargetId: objectId,
    isGuideTargetFound: false,
    selectedObjectId: null,
  });
}

export function stopGuidance(): void {
  useSkyStore.setState({ guideTargetId: null });
}

function isObjectAbsent(objectId: string | null, timeTravel: TimeTravel | null): boolean {
  if (objectId === null || timeTravel === null) return false;
  const object = getSkyObject(objectId);
  return object?.kind === 'spacecraft' && !isSpacecraftShown(object, timeTravel.timeMs);
}

/** Shows the sky of another moment, or with null the present one. */
export function setTimeTravel(timeTravel: TimeTravel | null): void {
  useSkyStore.setState(({ selectedObjectId, guideTargetId }) => ({
    timeTravel,
    selectedObjectId: isObjectAbsent(selectedObjectId, timeTravel) ? null : selectedObjectId,
    guideTargetId: isObjectAbsent(guideTargetId, timeTravel) ? null : guideTargetId,
    isGuideTargetFound: false,
  }));
}

/** Turns the view to an object, taking over from the sensors, the selection and the guide. */
export function lookAtObject(objectId: string, zoom = 1): void {
  useSkyStore.setState({
    viewCommand: { kind: 'lookAt', objectId, zoom },
    selectedObjectId: null,
    guideTargetId: null,
  });
}

/** Corrects the compass, given that the phone now points at the real object. */
export function alignOnObject(objectId: string): void {
  useSkyStore.setState({ viewCommand: { kind: 'alignOn', objectId } });
}
