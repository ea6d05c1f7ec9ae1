import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LoadFailedState, LoadingState } from '../../components/StateCard';
import { useOpenSky } from '../../components/useOpenSky';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useLanguage } from '../../i18n';
import { useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { setTimeTravel, startGuidance } from '../../state/skyStore';
import { deleteAndromedaMessage } from '../../storage/andromedaRepository';
import type { AndromedaMessage } from '../../storage/schema/andromedaMessages';
import { formatDate } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { AndromedaPhoto } from './AndromedaPhoto';
import { MilestoneTimeline } from './MilestoneTimeline';
import { TravelledDistance } from './TravelledDistance';
import { ANDROMEDA_ID } from './messageProgress';
import { useAndromedaMessages } from './useAndromedaMessages';

export function AndromedaView(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { timeZone } = useSite();
  const query = useAndromedaMessages();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const messages = query.data ?? [];
  const message = messages.find(({ id }) => id === selectedId) ?? messages[0];

  function writeMessage(): void {
    setSelectedId(null);
    navigation.navigate('AndromedaEditor');
  }

  return (
    <Screen
      key={message?.id}
      overline={t('andromeda.overline')}
      title={t('andromeda.title')}
      actions={
        message && (
          <IconButton icon="add" accessibilityLabel={t('andromeda.write')} onPress={writeMessage} />
        )
      }
      footer={
        query.status === 'ready' &&
        !message && (
          <Button
            label={t('andromeda.write')}
            icon="create-outline"
            onPress={writeMessage}
            testID="andromeda-write"
          />
        )
      }
      testID="andromeda-screen"
    >
      {query.status === 'loading' && <LoadingState />}
      {query.status === 'failed' && <LoadFailedState onRetry={query.retry} />}
      {query.status === 'ready' && !message && (
        <>
          <AndromedaPhoto>
            <AppText variant="subheading">{t('andromeda.invitation')}</AppText>
            <AppText>{t('andromeda.explanation')}</AppText>
          </AndromedaPhoto>
          <Section title={t('andromeda.milestones')}>
            <MilestoneTimeline />
          </Section>
        </>
      )}
      {message && <MessageProgress message={message} />}
      {messages.length > 1 && (
        <Section title={t('andromeda.otherMessages')}>
          <RowGroup>
            {messages
              .filter((other) => other !== message)
              .map(({ id, text, sentAtMs }) => (
                <Row
                  key={id}
                  title={text}
                  detail={formatDate(sentAtMs, timeZone, language)}
                  onPress={() => setSelectedId(id)}
                />
              ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

function MessageProgress({ message }: { message: AndromedaMessage }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const storage = useStorage();
  const openSky = useOpenSky();
  const confirmDeletion = useRecordDeletion();
  const { timeZone } = useSite();

  function guideToAndromeda(): void {
    setTimeTravel(null);
    startGuidance(ANDROMEDA_ID);
    openSky();
  }

  function requestDeletion(): void {
    confirmDeletion({
      title: t('andromeda.deleteTitle'),
      message: t('andromeda.deleteMessage'),
      deleteRecord: () => deleteAndromedaMessage(storage, message.id),
    });
  }

  return (
    <>
      <AndromedaPhoto>
        <AppText variant="prose">{`“${message.text}”`}</AppText>
        <TravelledDistance sentAtMs={message.sentAtMs} variant="title" />
        <AppText variant="caption">
          {`${t('andromeda.since', { date: formatDate(message.sentAtMs, timeZone, language) })}. ${t('andromeda.private')}`}
        </AppText>
      </AndromedaPhoto>
      <Section title={t('andromeda.milestones')}>
        <MilestoneTimeline sentAtMs={message.sentAtMs} />
      </Section>
      <Button label={t('andromeda.guide')} icon="compass-outline" onPress={guideToAndromeda} />
      <View style={styles.buttons}>
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('AndromedaEditor', { message })}
          style={styles.button}
          testID="andromeda-edit"
        />
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="destructive"
          onPress={requestDeletion}
          style={styles.button}
          testID="andromeda-delete"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
