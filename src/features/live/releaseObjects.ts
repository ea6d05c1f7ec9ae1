import { selectObject, stopGuidance, useSkyStore } from '../../state/skyStore';

/** Ends the selection of, and the guidance to, the objects whose ids match. */
export function releaseObjects(isReleased: (objectId: string) => boolean): void {
  const { selectedObjectId, guideTargetId } = useSkyStore.getState();
  if (selectedObjectId && isReleased(selectedObjectId)) selectObject(null);
  if (guideTargetId && isReleased(guideTargetId)) stopGuidance();
}
