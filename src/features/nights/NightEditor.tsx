import { StackActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_LIMITS } from '../../api/sharingSchemas';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { RecordScreen } from '../../components/RecordScreen';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useServices, useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { saveNight } from '../../storage/savedNightRepository';
import { type Occasion, OCCASIONS, type SavedNight } from '../../storage/schema/savedNights';
import { spacing } from '../../theme';
import { TownField } from '../location';
import { deleteCharts, SkyChart } from '../pictures';

import { EmptyChart } from './EmptyChart';
import { NightDateField } from './NightDateField';
import {
  createBlankDraft,
  createDraftFromNight,
  type NightDraft,
  toSavedNight,
  validateDraft,
} from './nightDraft';
import { useSavedNight } from './useSavedNight';

const OCCASION_ICONS: Partial<Record<Occasion, IconName>> = {
  birth: 'sparkles-outline',
  wedding: 'heart-outline',
  goodbye: 'leaf-outline',
};

export function StoredNightEditor({ nightId }: { nightId: string }): ReactElement {
  return (
    <RecordScreen
      query={useSavedNight(nightId)}
      renderRecord={(night) => <NightEditor night={night} />}
    />
  );
}

/** Edits `night`, or creates a night without it. */
export function NightEditor({ night }: { night?: SavedNight }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { clock, system } = services;
  const storage = useStorage();
  const site = useSite();
  const isNarrow = useIsNarrowWindow();
  const chartSize = useWindowDimensions().height > 700 ? 116 : 64;

  const [initialDraft] = useState(() =>
    night ? createDraftFromNight(night) : createBlankDraft(site, clock.getTimeMs()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saving' | 'failed'>('editing');
  const allowLeaving = useDiscardConfirmation(!isEqual(draft, initialDraft));

  const validation = validateDraft(draft);
  const { titleProblem, timeMs } = validation;
  const isTitleProblemShown =
    titleProblem === 'invalid' || (titleProblem === 'missing' && status === 'rejected');
  const updateDraft = (patch: Partial<NightDraft>) =>
    setDraft((current) => ({ ...current, ...patch }));

  async function submitDraft(): Promise<void> {
    const savedNight = toSavedNight(
      draft,
      night ?? { id: system.createUuid(), createdAtMs: clock.getTimeMs() },
    );
    if (!savedNight) return setStatus('rejected');
    setStatus('saving');
    try {
      await saveNight(storage, savedNight);
    } catch {
      return setStatus('failed');
    }
    if (night && (night.timeMs !== savedNight.timeMs || night.townId !== savedNight.townId)) {
      deleteCharts(services, night.timeMs, night);
    }
    allowLeaving();
    if (night) navigation.goBack();
    else navigation.dispatch(StackActions.replace('SavedNight', { nightId: savedNight.id }));
  }

  return (
    <Screen
      dismissButton="close"
      overline={t(night ? 'nights.editor.editOverline' : 'nights.editor.newOverline')}
      title={t('nights.keepNight')}
      actions={
        timeMs === null ? (
          <EmptyChart size={chartSize} icon="hourglass-outline" />
        ) : (
          <SkyChart timeMs={timeMs} observer={draft.town} size={chartSize} />
        )
      }
      testID="night-editor"
      footer={
        <>
          {status === 'rejected' && titleProblem !== null && (
            <InlineError message={t('nights.editor.checkTitle')} />
          )}
          {status === 'failed' && <InlineError message={t('common.saveFailed')} />}
          <Button
            label={t('nights.editor.save')}
            isDisabled={timeMs === null}
            isBusy={status === 'saving'}
            onPress={() => void submitDraft()}
            testID="night-save"
          />
        </>
      }
    >
      <TextField
        label={t('nights.editor.title')}
        placeholder={t(`nights.editor.placeholders.${draft.occasion}`)}
        value={draft.title}
        onChangeText={(title) => updateDraft({ title })}
        characterLimit={TEXT_LIMITS.title}
        error={
          isTitleProblemShown
            ? t(`nights.titleProblems.${titleProblem}`, { limit: TEXT_LIMITS.title })
            : undefined
        }
        returnKeyType="done"
        testID="night-title"
      />
      <Section title={t('nights.editor.occasion')}>
        <View role="radiogroup" aria-label={t('nights.editor.occasion')} style={styles.occasions}>
          {OCCASIONS.map((occasion) => (
            <Chip
              key={occasion}
              label={t(`nights.occasions.${occasion}`)}
              icon={isNarrow ? undefined : OCCASION_ICONS[occasion]}
              isSelected={draft.occasion === occasion}
              onPress={() => updateDraft({ occasion })}
              style={styles.occasion}
              testID={`night-occasion-${occasion}`}
            />
          ))}
        </View>
      </Section>
      <NightDateField draft={draft} validation={validation} onChange={updateDraft} />
      <TownField
        label={t('nights.editor.place')}
        town={draft.town}
        onChange={(town) => updateDraft({ town, occurrence: null })}
        testID="night-town"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  occasions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  occasion: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
