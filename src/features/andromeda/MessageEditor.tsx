import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useServices, useStorage } from '../../state/servicesContext';
import { saveAndromedaMessage } from '../../storage/andromedaRepository';
import type { AndromedaMessage } from '../../storage/schema/andromedaMessages';
import { countCharacters } from '../../text/graphemes';

import { AndromedaPhoto } from './AndromedaPhoto';
import { MESSAGE_CHARACTER_LIMIT } from './messageProgress';

/** Rewords `message`, or writes a new one without it. */
export function MessageEditor({ message }: { message?: AndromedaMessage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, haptics, system } = useServices();
  const storage = useStorage();
  const initialText = message?.text ?? '';
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const allowLeaving = useDiscardConfirmation(text.trim() !== initialText);
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MESSAGE_CHARACTER_LIMIT;

  async function submitMessage(): Promise<void> {
    const identity = message ?? { id: system.createUuid(), sentAtMs: clock.getTimeMs() };
    setStatus('saving');
    try {
      await saveAndromedaMessage(storage, { ...identity, text: text.trim() });
    } catch {
      return setStatus('failed');
    }
    haptics.play('success');
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      dismissButton="close"
      overline={t('andromeda.overline')}
      title={t('andromeda.title')}
      footer={
        <>
          {status === 'failed' && <InlineError message={t('common.saveFailed')} />}
          <Button
            label={t(message ? 'common.save' : 'andromeda.send')}
            icon={message ? undefined : 'sparkles-outline'}
            isDisabled={characterCount === 0 || isTooLong}
            isBusy={status === 'saving'}
            onPress={() => void submitMessage()}
            testID="andromeda-save"
          />
        </>
      }
    >
      <TextField
        label={t('andromeda.field')}
        placeholder={t('andromeda.placeholder')}
        value={text}
        onChangeText={setText}
        characterLimit={MESSAGE_CHARACTER_LIMIT}
        error={isTooLong ? t('andromeda.tooLong', { limit: MESSAGE_CHARACTER_LIMIT }) : undefined}
        multiline
        autoFocus
        testID="andromeda-text"
      />
      <AndromedaPhoto>
        <AppText>{t('andromeda.explanation')}</AppText>
      </AndromedaPhoto>
    </Screen>
  );
}
