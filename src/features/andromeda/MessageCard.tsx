import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useLanguage } from '../../i18n';
import { useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { deleteAndromedaMessage } from '../../storage/andromedaRepository';
import type { AndromedaMessage } from '../../storage/schema/andromedaMessages';
import { formatDate } from '../../text/formatDateTime';

import { AndromedaPhoto } from './AndromedaPhoto';
import { TravelledDistance } from './TravelledDistance';

export function MessageCard({ message }: { message: AndromedaMessage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const confirmDeletion = useRecordDeletion();
  const date = formatDate(message.sentAtMs, useSite().timeZone, useLanguage());

  function requestDeletion(): void {
    confirmDeletion({
      title: t('andromeda.deleteTitle'),
      message: t('andromeda.deleteMessage'),
      deleteRecord: () => deleteAndromedaMessage(storage, message.id),
    });
  }

  return (
    <AndromedaPhoto
      actions={
        <>
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('common.edit')}
            onPress={() => navigation.navigate('AndromedaEditor', { message })}
            testID="andromeda-edit"
          />
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('common.delete')}
            onPress={requestDeletion}
            testID="andromeda-delete"
          />
        </>
      }
    >
      <AppText variant="prose">{`“${message.text}”`}</AppText>
      <TravelledDistance sentAtMs={message.sentAtMs} variant="title" />
      <AppText variant="caption">
        {`${t('andromeda.since', { date })}.\n${t('andromeda.private')}`}
      </AppText>
    </AndromedaPhoto>
  );
}
