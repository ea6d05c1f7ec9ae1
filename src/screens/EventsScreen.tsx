import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { EventTimeline } from '../features/events';
import { PassStrip } from '../features/live';
import { useSite } from '../state/siteStore';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { townName } = useSite();
  return (
    <Screen
      overline={t('events.seenFrom', { town: townName })}
      title={t('events.screenTitle')}
      actions={
        <IconButton
          icon="notifications-outline"
          accessibilityLabel={t('events.alerts')}
          onPress={() => navigation.navigate('Alerts')}
          testID="events-alerts"
        />
      }
      isScrollable={false}
    >
      <EventTimeline header={<PassStrip />} />
    </Screen>
  );
}
