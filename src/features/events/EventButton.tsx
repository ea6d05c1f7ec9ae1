import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { CoverButton } from '../../components/CoverButton';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate } from '../../text/formatDateTime';

import { describeEventTitle } from './describeEvent';

/** Makes its parent, a row or a card, open the event's details. */
export function EventButton({ event }: { event: SkyEvent }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const date = formatDate(event.viewing.timeMs, useSite().timeZone, language, 'long');
  return (
    <CoverButton
      accessibilityLabel={`${describeEventTitle(event, t, language)}, ${date}`}
      onPress={() => navigation.navigate('EventDetail', { eventTimeMs: event.timeMs })}
      testID={`event-${event.kind}`}
    />
  );
}
