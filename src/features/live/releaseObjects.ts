import type { MovingObject } from '../../astronomy/movingObject';
import { showToast } from '../../components/ToastHost';
import { i18n } from '../../i18n';
import { useSettings } from '../../state/settingsStore';
import { selectObject, stopGuidance, useSkyStore } from '../../state/skyStore';
import { resolveLanguage } from '../../text/language';

/** Ends the selection of, and the guidance to, the objects whose ids match. */
export function releaseObjects(isReleased: (objectId: string) => boolean): void {
  const { selectedObjectId, guideTargetId } = useSkyStore.getState();
  if (selectedObjectId && isReleased(selectedObjectId)) selectObject(null);
  if (guideTargetId && isReleased(guideTargetId)) stopGuidance();
}

/** Releases objects that left the data, with a toast unless the user's own action removed them. */
export function releaseLostObjects(lostObjects: readonly MovingObject[]): void {
  const { selectedObjectId, guideTargetId, timeTravel } = useSkyStore.getState();
  const target = lostObjects.find(({ id }) => id === selectedObjectId || id === guideTargetId);
  if (target && useSettings.getState().liveOn && timeTravel === null) {
    showToast('info', i18n.t('live.lost', { name: target.name[resolveLanguage(i18n.language)] }));
  }
  releaseObjects((objectId) => lostObjects.some(({ id }) => id === objectId));
}
