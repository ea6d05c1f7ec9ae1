import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { labelSchema, TEXT_LIMITS } from '../../api/sharingSchemas';
import { createSiteFromTown } from '../../astronomy/townSite';
import { getTown } from '../../catalog/towns';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { RecordScreen } from '../../components/RecordScreen';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useServices, useStorage } from '../../state/servicesContext';
import { usePerson } from '../../state/usePeople';
import { deletePerson, savePerson } from '../../storage/personRepository';
import type { Person } from '../../storage/schema/people';
import { spacing } from '../../theme';
import { TownField } from '../location';
import { describeTextProblem, PrivacyNote, useDeliveryActions } from '../sending';

import { PersonAvatar } from './PersonAvatar';

export function StoredPersonEditor({ personId }: { personId: string }): ReactElement {
  return (
    <RecordScreen
      query={usePerson(personId)}
      renderRecord={(person) => <PersonEditor person={person} />}
    />
  );
}

/** Edits `person`, or adds a person without it. */
export function PersonEditor({ person }: { person?: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, system } = useServices();
  const storage = useStorage();
  const confirmDeletion = useRecordDeletion();
  const { sendWithdrawals } = useDeliveryActions();

  const [label, setLabel] = useState(person?.label ?? '');
  const [town, setTown] = useState(() => person && getTown(person.townId));
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saving' | 'failed'>('editing');
  const allowLeaving = useDiscardConfirmation(
    label !== (person?.label ?? '') || town?.id !== person?.townId,
  );
  const labelProblem = describeTextProblem(labelSchema, label, TEXT_LIMITS.label);

  async function submitPerson(): Promise<void> {
    if (labelProblem || !town) return setStatus('rejected');
    setStatus('saving');
    const { id, createdAtMs } = person ?? {
      id: system.createUuid(),
      createdAtMs: clock.getTimeMs(),
    };
    try {
      await savePerson(storage, {
        id,
        createdAtMs,
        label: label.trim(),
        ...createSiteFromTown(town),
      });
    } catch {
      return setStatus('failed');
    }
    allowLeaving();
    if (person) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Person', { personId: id }));
  }

  function askToDelete({ id, label: name }: Person): void {
    confirmDeletion({
      title: t('people.editor.deleteTitle', { name }),
      message: t('people.editor.deleteMessage'),
      async deleteRecord() {
        await deletePerson(storage, id);
        allowLeaving();
        navigation.dispatch(StackActions.popToTop());
        await sendWithdrawals();
      },
    });
  }

  return (
    <Screen
      dismissButton="close"
      overline={t('people.editor.overline')}
      title={t(person ? 'people.editor.editTitle' : 'people.editor.addTitle')}
      testID="person-editor"
      footer={
        <>
          {status === 'failed' && <InlineError message={t('common.saveFailed')} />}
          <Button
            label={t('common.save')}
            isBusy={status === 'saving'}
            onPress={() => void submitPerson()}
            testID="person-save"
          />
        </>
      }
    >
      <View style={styles.avatar}>
        <PersonAvatar label={label} observer={town} size={96} />
      </View>
      <TextField
        label={t('people.editor.name')}
        placeholder={t('people.editor.namePlaceholder')}
        value={label}
        onChangeText={setLabel}
        characterLimit={TEXT_LIMITS.label}
        error={label || status === 'rejected' ? labelProblem : undefined}
        autoCapitalize="words"
        returnKeyType="done"
        testID="person-name"
      />
      <TownField
        label={t('people.editor.town')}
        town={town}
        onChange={setTown}
        error={status === 'rejected' && !town ? t('people.editor.townMissing') : undefined}
        testID="person-town"
      />
      <PrivacyNote text={t('people.editor.privacy')} />
      {person && (
        <Button
          label={t('common.delete')}
          variant="destructive"
          icon="trash-outline"
          onPress={() => askToDelete(person)}
          testID="person-delete"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', paddingVertical: spacing.sm } });
