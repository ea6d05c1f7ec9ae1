import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LoadFailedState, LoadingState } from '../../components/StateCard';
import { useOpenSky } from '../../components/useOpenSky';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { setTimeTravel, startGuidance } from '../../state/skyStore';
import { formatDate } from '../../text/formatDateTime';

import { AndromedaPhoto } from './AndromedaPhoto';
import { MessageCard } from './MessageCard';
import { MilestoneTimeline } from './MilestoneTimeline';
import { ANDROMEDA_ID } from './messageProgress';
import { useAndromedaMessages } from './useAndromedaMessages';

export function AndromedaView(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openSky = useOpenSky();
  const { timeZone } = useSite();
  const query = useAndromedaMessages();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const messages = query.data ?? [];
  const message = messages.find(({ id }) => id === selectedId) ?? messages[0];

  function openEditor(): void {
    setSelectedId(null);
    navigation.navigate('AndromedaEditor');
  }

  function guideToAndromeda(): void {
    setTimeTravel(null);
    startGuidance(ANDROMEDA_ID);
    openSky();
  }

  return (
    <Screen
      key={message?.id}
      overline={t('andromeda.overline')}
      title={t('andromeda.title')}
      actions={
        message && (
          <IconButton
            icon="add"
            accessibilityLabel={t('andromeda.write')}
            onPress={openEditor}
            testID="andromeda-add"
          />
        )
      }
      footer={
        query.status === 'ready' &&
        (message ? (
          <Button label={t('andromeda.guide')} icon="compass-outline" onPress={guideToAndromeda} />
        ) : (
          <Button
            label={t('andromeda.write')}
            icon="create-outline"
            onPress={openEditor}
            testID="andromeda-write"
          />
        ))
      }
      testID="andromeda-screen"
    >
      {query.status === 'loading' && <LoadingState />}
      {query.status === 'failed' && <LoadFailedState onRetry={query.retry} />}
      {query.status === 'ready' && (
        <>
          {message ? (
            <MessageCard message={message} />
          ) : (
            <AndromedaPhoto>
              <AppText variant="subheading">{t('andromeda.invitation')}</AppText>
              <AppText>{t('andromeda.explanation')}</AppText>
            </AndromedaPhoto>
          )}
          <Section title={t('andromeda.milestones')}>
            <MilestoneTimeline sentAtMs={message?.sentAtMs} />
          </Section>
        </>
      )}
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
