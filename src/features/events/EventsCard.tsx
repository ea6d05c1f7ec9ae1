import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { EventPicture } from './EventPicture';
import { describeEventTitle } from './describeEvent';
import { useSkyEvents } from './useSkyEvents';

const PREVIEW_COUNT = 3;
const PICTURE_SIZE = 52;

/** The way into the event list, led by pictures of the next highlights. */
export function EventsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { townName } = useSite();
  const { events, isComplete } = useSkyEvents('highlights', PREVIEW_COUNT);
  return (
    <Touchable
      accessibilityLabel={t('events.screenTitle')}
      onPress={() => navigation.navigate('Events')}
      testID="events-card"
    >
      <Card isLead style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="overline">{t('events.cardOverline')}</AppText>
            <AppText variant="subheading">{t('events.screenTitle')}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textCaption" />
        </View>
        {isComplete && events.length === 0 ? (
          <AppText variant="label">{t('events.empty.highlights', { town: townName })}</AppText>
        ) : (
          <View style={styles.previews}>
            {events.map((event) => (
              <EventPreview key={event.timeMs} event={event} />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

function EventPreview({ event }: { event: SkyEvent }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useSite();
  return (
    <View style={styles.preview}>
      <EventPicture event={event} size={PICTURE_SIZE} />
      <AppText variant="label" color="textPrimary" isCentered style={styles.date}>
        {formatDate(event.viewing.timeMs, timeZone, language, 'dayMonth')}
      </AppText>
      <AppText variant="caption" isCentered>
        {describeEventTitle(event, t, language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  previews: { minHeight: 110, flexDirection: 'row', gap: spacing.sm },
  preview: { flex: 1, maxWidth: '33%', alignItems: 'center' },
  date: { marginTop: spacing.sm },
});
