import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { labelSchema, messageSchema, TEXT_LIMITS } from '../../api/sharingSchemas';
import { getTown } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useServices, useStorage } from '../../state/servicesContext';
import type { Poster } from '../../storage/schema/posters';
import type { SharedSky } from '../../storage/schema/sharedSkies';
import { saveSkyDraft } from '../../storage/sharedSkyRepository';
import { spacing } from '../../theme';
import { TownField } from '../location';

import { PersonChips } from './PersonChips';
import { PosterThumbnail } from './PosterThumbnail';
import { PrivacyNote } from './PrivacyNote';
import { describeTextProblem } from './describeTextProblem';
import { useDeliveryActions } from './useDeliveryActions';

type SkyFields = Pick<SharedSky, 'recipientLabel' | 'message' | 'recipientTownId'>;

interface SendSkyFormProps {
  poster: Poster;
  /** A draft or an expired sky, which the form replaces. */
  draft?: SharedSky;
}

export function SendSkyForm({ poster, draft }: SendSkyFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, system } = useServices();
  const storage = useStorage();
  const { sendRecord, shareLink, flushQueue } = useDeliveryActions();

  const [initialFields] = useState<SkyFields>(
    draft ?? { recipientLabel: '', message: '', recipientTownId: null },
  );
  const [fields, setFields] = useState(initialFields);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'sending' | 'saving' | 'failed'>(
    'editing',
  );
  const allowLeaving = useDiscardConfirmation(fields !== initialFields);
  const updateFields = (patch: Partial<SkyFields>) =>
    setFields((current) => ({ ...current, ...patch }));

  const { recipientLabel, message, recipientTownId } = fields;
  const labelProblem = describeTextProblem(labelSchema, recipientLabel, TEXT_LIMITS.label);
  const messageProblem = describeTextProblem(messageSchema, message, TEXT_LIMITS.message);
  const hasProblem = labelProblem !== undefined || messageProblem !== undefined;
  const isBusy = status === 'sending' || status === 'saving';

  async function submitForm(action: 'sending' | 'saving'): Promise<void> {
    if (hasProblem) return setStatus('rejected');
    Keyboard.dismiss();
    setStatus(action);
    const reference = { kind: 'sky', id: draft?.id ?? system.createUuid() } as const;
    try {
      await saveSkyDraft(storage, {
        id: reference.id,
        posterId: poster.id,
        recipientLabel: recipientLabel.trim(),
        message: message.trim(),
        recipientTownId,
        createdAtMs: clock.getTimeMs(),
      });
    } catch {
      return setStatus('failed');
    }
    allowLeaving();
    // Withdraws the link of the replaced sky.
    if (draft?.idempotencyKey) flushQueue();
    if (action === 'sending') await sendRecord(reference);
    // If the user left during the upload, the list shows the sky as ready to share.
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.popTo('SentSkies'));
    await shareLink(reference);
  }

  return (
    <Screen
      overline={t('sending.form.overline')}
      title={t('sending.form.title')}
      testID="send-sky"
      footer={
        <>
          {status === 'rejected' && hasProblem && (
            <InlineError message={t('sending.form.checkFields')} />
          )}
          {status === 'failed' && <InlineError message={t('common.saveFailed')} />}
          <View style={styles.buttons}>
            <Button
              label={t('sending.form.saveDraft')}
              variant="secondary"
              isDisabled={isBusy}
              isBusy={status === 'saving'}
              onPress={() => void submitForm('saving')}
              style={styles.fill}
              testID="send-save-draft"
            />
            <Button
              label={t('sending.form.send')}
              icon="paper-plane-outline"
              isDisabled={status === 'saving'}
              isBusy={status === 'sending'}
              onPress={() => void submitForm('sending')}
              style={styles.fill}
              testID="send-submit"
            />
          </View>
        </>
      }
    >
      <Card isLead style={styles.summary}>
        <PosterThumbnail poster={poster} width={72} />
        <View style={styles.summaryText}>
          <AppText variant="subheading">{poster.title}</AppText>
          <AppText variant="label">{t('sending.form.promise')}</AppText>
        </View>
      </Card>
      <TextField
        label={t('sending.form.recipient')}
        placeholder={t('sending.form.recipientPlaceholder')}
        value={recipientLabel}
        onChangeText={(text) => updateFields({ recipientLabel: text })}
        characterLimit={TEXT_LIMITS.label}
        error={recipientLabel || status === 'rejected' ? labelProblem : undefined}
        autoCapitalize="words"
        editable={!isBusy}
        testID="send-recipient"
      />
      <PersonChips
        isSelected={({ label, townId }) => label === recipientLabel && townId === recipientTownId}
        onSelect={({ label, townId }) =>
          updateFields({ recipientLabel: label, recipientTownId: townId })
        }
      />
      <TextField
        label={t('sending.form.message')}
        placeholder={t('sending.form.messagePlaceholder')}
        value={message}
        onChangeText={(text) => updateFields({ message: text })}
        characterLimit={TEXT_LIMITS.message}
        error={messageProblem}
        multiline
        editable={!isBusy}
        testID="send-message"
      />
      <View>
        <TownField
          label={t('sending.form.town')}
          town={recipientTownId === null ? null : getTown(recipientTownId)}
          onChange={(town) => updateFields({ recipientTownId: town.id })}
          testID="send-town"
        />
        {recipientTownId !== null && (
          <Button
            label={t('sending.form.removeTown')}
            variant="text"
            icon="close"
            onPress={() => updateFields({ recipientTownId: null })}
            style={styles.removeTown}
          />
        )}
      </View>
      <PrivacyNote text={t('sending.form.disclosure')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.md },
  summaryText: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  removeTown: { alignSelf: 'flex-start' },
});
