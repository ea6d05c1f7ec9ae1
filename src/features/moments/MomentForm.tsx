import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { senderNameSchema, TEXT_LIMITS } from '../../api/sharingSchemas';
import { findSharedSights, findSharedTime } from '../../astronomy/sharedSights';
import { getLocalParts } from '../../astronomy/timeZones';
import { HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { getSiteTown } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useLanguage } from '../../i18n';
import { useServices, useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { useSlicedTask } from '../../state/useSlicedTask';
import { DRAFT_DELIVERY } from '../../storage/deliveryRepository';
import type { Person } from '../../storage/schema/people';
import { addMoment } from '../../storage/sharedMomentRepository';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { describeTextProblem, PersonChips, PrivacyNote, useDeliveryActions } from '../sending';

import { MomentTimeField, type TimeChoice } from './MomentTimeField';
import { ParticipantsCard } from './ParticipantsCard';
import { SightChoice } from './SightChoice';
import { resolveMomentTime } from './momentTime';
import { requestReminderPermission } from './useMomentReminders';

const SIGHT_CHOICE_COUNT = 3;

/** The suggested time leaves the other person at least this long to read the link. */
const MIN_NOTICE_MS = 10 * MINUTE_MS;

interface MomentFormProps {
  initialPerson: Person;
  initialName: string;
}

export function MomentForm({ initialPerson, initialName }: MomentFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { clock, notifications, system } = useServices();
  const storage = useStorage();
  const site = useSite();
  const nowMs = useCurrentTime();
  const { sendRecord, shareLink } = useDeliveryActions();

  const [openedAtMs] = useState(nowMs);
  const [person, setPerson] = useState(initialPerson);
  const [timeChoice, setTimeChoice] = useState<TimeChoice | null>(null);
  const [chosenObjectId, setChosenObjectId] = useState<string>();
  const [name, setName] = useState(initialName);
  const [status, setStatus] = useState<'editing' | 'sending' | 'failed'>('editing');
  const allowLeaving = useDiscardConfirmation(timeChoice !== null || name !== initialName);

  const town = useMemo(() => getSiteTown(site), [site]);
  const personTown = useMemo(() => getSiteTown(person), [person]);
  const suggestedTimeMs = useSlicedTask(
    useCallback(
      () => findSharedTime(openedAtMs + MIN_NOTICE_MS, [town, personTown]),
      [openedAtMs, town, personTown],
    ),
  );
  const shownChoice = timeChoice ?? {
    local: getLocalParts(suggestedTimeMs ?? openedAtMs + HOUR_MS, town.timeZone),
    occurrence: null,
  };
  const time = resolveMomentTime(shownChoice.local, shownChoice.occurrence, town.timeZone, nowMs);
  const { startsAtMs } = time;
  const sights = useMemo(
    () => findSharedSights(startsAtMs, [town, personTown]).slice(0, SIGHT_CHOICE_COUNT),
    [startsAtMs, town, personTown],
  );
  const object = sights.find(({ id }) => id === chosenObjectId) ?? sights[0];
  const nameProblem = name.trim()
    ? describeTextProblem(senderNameSchema, name, TEXT_LIMITS.senderName)
    : undefined;
  const isSuggesting = timeChoice === null && suggestedTimeMs === undefined;

  async function submitMoment(): Promise<void> {
    Keyboard.dismiss();
    setStatus('sending');
    const reference = { kind: 'moment', id: system.createUuid() } as const;
    try {
      await addMoment(storage, {
        ...DRAFT_DELIVERY,
        id: reference.id,
        isReceived: false,
        personId: person.id,
        personLabel: person.label,
        personTownId: personTown.id,
        townId: town.id,
        startsAtMs,
        objectId: object?.id ?? null,
        senderName: name.trim() || null,
        language,
        createdAtMs: clock.getTimeMs(),
      });
    } catch {
      return setStatus('failed');
    }
    allowLeaving();
    await Promise.all([sendRecord(reference), requestReminderPermission(notifications)]);
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.replace('Moment', { momentId: reference.id }));
    await shareLink(reference);
  }

  return (
    <Screen
      dismissButton="close"
      overline={t('moments.overline')}
      title={t('moments.editor.title')}
      testID="moment-editor"
      footer={
        <>
          {status === 'failed' && <InlineError message={t('common.saveFailed')} />}
          <Button
            label={t('moments.editor.create')}
            icon="link-outline"
            isDisabled={isSuggesting || time.problem !== null || nameProblem !== undefined}
            isBusy={status === 'sending'}
            onPress={() => void submitMoment()}
            testID="moment-create"
          />
        </>
      }
    >
      <PrivacyNote text={t('moments.editor.disclosure')} />
      <Section title={t('moments.editor.person')}>
        <PersonChips isSelected={({ id }) => id === person.id} onSelect={setPerson} />
      </Section>
      <MomentTimeField town={town} choice={shownChoice} time={time} onChange={setTimeChoice} />
      <Section title={t('moments.editor.sight')}>
        {object ? (
          <SightChoice
            sights={sights}
            selectedId={object.id}
            onSelect={setChosenObjectId}
            town={town}
            timeMs={startsAtMs}
          />
        ) : (
          <AppText testID="moment-no-sight">{t('moments.editor.noSight')}</AppText>
        )}
        {!object && timeChoice !== null && typeof suggestedTimeMs === 'number' && (
          <Button
            label={t('moments.editor.suggestion', {
              time: `${formatDate(suggestedTimeMs, town.timeZone, language, 'dayMonth')}, ${formatTime(suggestedTimeMs, town.timeZone)}`,
            })}
            variant="secondary"
            icon="time-outline"
            onPress={() => setTimeChoice(null)}
          />
        )}
      </Section>
      <ParticipantsCard
        towns={[town, personTown]}
        personLabel={person.label}
        object={object}
        timeMs={startsAtMs}
      />
      <TextField
        label={t('moments.editor.name')}
        value={name}
        onChangeText={setName}
        characterLimit={TEXT_LIMITS.senderName}
        error={nameProblem}
        autoCapitalize="words"
        returnKeyType="done"
        testID="moment-name"
      />
    </Screen>
  );
}
