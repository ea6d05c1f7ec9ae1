import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/ToastHost';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useServices, useStorage } from '../../state/servicesContext';
import {
  addMeteor,
  deleteMeteor,
  type MeteorLog,
  updateMeteor,
} from '../../storage/meteorRepository';
import type { Meteor } from '../../storage/schema/meteors';
import { formatTime } from '../../text/formatDateTime';

import { EditorSheet } from './EditorSheet';
import { MeteorFields } from './MeteorFields';
import { computeWatchedMs, findTimeAfterWatching } from './sessionTime';
import { useLogWriter } from './useMeteorLog';

interface MeteorSheetProps {
  log: MeteorLog;
  onClose: () => void;
}

/** Adds a meteor to a finished session. Its time starts in the middle of the watch. */
export function NewMeteorSheet({ log, onClose }: MeteorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const writeLog = useLogWriter();
  const [draft, setDraft] = useState<Meteor>(() => ({
    id: system.createUuid(),
    sessionId: log.id,
    timeMs: findTimeAfterWatching(log, Math.round(computeWatchedMs(log) / 2)),
    isSporadic: log.showerCode === null,
    magnitude: null,
  }));

  function saveDraft(): void {
    writeLog(async (storage) => {
      await addMeteor(storage, draft);
      showToast('success', t('meteors.newMeteor.added'));
      onClose();
    });
  }

  return (
    <EditorSheet title={t('meteors.newMeteor.title')} onClose={onClose}>
      <MeteorFields
        log={log}
        meteor={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
      <Button
        icon="add"
        label={t('meteors.newMeteor.save')}
        onPress={saveDraft}
        testID="meteor-add-save"
      />
    </EditorSheet>
  );
}

/** Corrects or deletes a meteor. Each change is stored at once. */
export function StoredMeteorSheet({
  log,
  meteor,
  onClose,
}: MeteorSheetProps & { meteor: Meteor }): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const writeLog = useLogWriter();
  const requestDeletion = useRecordDeletion();

  return (
    <EditorSheet
      title={t('meteors.meteor.title', { time: formatTime(meteor.timeMs, log.timeZone) })}
      onClose={onClose}
    >
      <MeteorFields
        log={log}
        meteor={meteor}
        onChange={(changes) => writeLog(() => updateMeteor(storage, meteor, changes))}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('meteors.meteor.delete')}
        onPress={() =>
          requestDeletion({
            title: t('meteors.meteor.deleteTitle'),
            message: t('meteors.meteor.deleteMessage'),
            deleteRecord: () => deleteMeteor(storage, meteor),
          })
        }
        testID="meteor-delete"
      />
    </EditorSheet>
  );
}
