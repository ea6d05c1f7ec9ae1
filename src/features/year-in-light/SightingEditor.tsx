import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAXIMUM_YEAR, MINIMUM_YEAR } from '../../astronomy/supportedYears';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeWheel } from '../../components/DateTimeWheel';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import type { Sighting } from '../../storage/schema/sightings';
import { deleteSighting, updateSighting } from '../../storage/sightingRepository';
import { ObjectPicture } from '../pictures';

import {
  createSightingDraft,
  isPlaceValid,
  PLACE_CHARACTER_LIMIT,
  resolveDraftTimeMs,
} from './sightingDraft';
import { useSightingName } from './useSightingName';

/** Corrects when and where `sighting` was made, or deletes it. */
export function SightingEditor({ sighting }: { sighting: Sighting }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const site = useSite();
  const nowMs = useCurrentTime();
  const name = useSightingName(sighting);
  const confirmDeletion = useRecordDeletion();
  const initialDraft = createSightingDraft(sighting);
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const allowLeaving = useDiscardConfirmation(!isEqual(draft, initialDraft));
  const timeMs = resolveDraftTimeMs(draft, sighting);
  const isInFuture = timeMs !== sighting.timeMs && timeMs > nowMs;

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function submitDraft(): Promise<void> {
    setStatus('saving');
    try {
      await updateSighting(storage, sighting, { timeMs, townName: draft.townName.trim() });
    } catch {
      return setStatus('failed');
    }
    closeEditor();
  }

  function requestDeletion(): void {
    confirmDeletion({
      title: t('yearInLight.sightings.deleteTitle'),
      message: t('yearInLight.sightings.deleteMessage'),
      deleteRecord: () => deleteSighting(storage, sighting.id).then(closeEditor),
    });
  }

  return (
    <Screen
      dismissButton="close"
      overline={t('yearInLight.sightings.overline')}
      title={name}
      actions={
        <ObjectPicture
          objectId={sighting.objectId}
          size={64}
          timeMs={sighting.timeMs}
          observer={site}
        />
      }
      footer={
        <>
          {status === 'failed' && <InlineError message={t('common.saveFailed')} />}
          <Button
            label={t('common.save')}
            isDisabled={isInFuture || !isPlaceValid(draft)}
            isBusy={status === 'saving'}
            onPress={() => void submitDraft()}
            testID="sighting-save"
          />
        </>
      }
      testID="sighting-editor"
    >
      <Section title={t('nights.editor.dateAndTime')}>
        <Card style={styles.wheel}>
          <DateTimeWheel
            value={draft.localTime}
            onChange={(localTime) => setDraft({ ...draft, localTime })}
            minimumYear={MINIMUM_YEAR}
            maximumYear={MAXIMUM_YEAR}
          />
        </Card>
        {isInFuture && <InlineError message={t('yearInLight.sightings.inFuture')} />}
      </Section>
      <TextField
        label={t('nights.editor.place')}
        icon="location-outline"
        value={draft.townName}
        onChangeText={(townName) => setDraft({ ...draft, townName })}
        characterLimit={PLACE_CHARACTER_LIMIT}
        error={
          isPlaceValid(draft)
            ? undefined
            : t('yearInLight.sightings.placeInvalid', { limit: PLACE_CHARACTER_LIMIT })
        }
        returnKeyType="done"
        testID="sighting-place"
      />
      <Button
        label={t('yearInLight.sightings.delete')}
        icon="trash-outline"
        variant="destructive"
        onPress={requestDeletion}
        testID="sighting-delete"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ wheel: { padding: 0 } });
