import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate } from '../../text/formatDateTime';
import { defineStyles, spacing } from '../../theme';

import { EventButton } from './EventButton';
import { EventPicture } from './EventPicture';
import { EventSummary } from './EventSummary';
import { describeEventTitle } from './describeEvent';

const PICTURE_SIZE = 40;

interface EventRowProps {
  event: SkyEvent;
  /** Given for the first event of a year. */
  year?: number;
  isFirst: boolean;
  isLast: boolean;
}

/** One stop on the timeline. */
export const EventRow = memo(function EventRow({
  event,
  year,
  isFirst,
  isLast,
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { timeZone } = useSite();
  return (
    <View style={styles.row}>
      <EventButton event={event} />
      <View style={styles.date} aria-hidden>
        {year !== undefined && (
          <AppText variant="overline" maxFontSizeMultiplier={1.2}>
            {String(year)}
          </AppText>
        )}
        <AppText variant="caption" color="textPrimary" maxFontSizeMultiplier={1.2}>
          {formatDate(event.viewing.timeMs, timeZone, language, 'dayMonth')}
        </AppText>
      </View>
      <View style={styles.timeline}>
        <View style={[styles.thread, isFirst && styles.hidden]} />
        <EventPicture event={event} size={PICTURE_SIZE} />
        <View style={[styles.thread, isLast && styles.hidden]} />
      </View>
      <View style={styles.text}>
        <View style={styles.passive} aria-hidden>
          <AppText variant="rowTitle">{describeEventTitle(event, t, language)}</AppText>
        </View>
        <EventSummary event={event} />
      </View>
      <View style={styles.passive}>
        <Icon name="chevron-forward" size={18} color="textCaption" />
      </View>
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  date: { width: 54, pointerEvents: 'none' },
  timeline: { alignSelf: 'stretch', alignItems: 'center', gap: 2, pointerEvents: 'none' },
  thread: { flex: 1, width: 1, backgroundColor: colors.borderAccent },
  hidden: { opacity: 0 },
  text: { flex: 1, gap: 2, paddingVertical: spacing.sm, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
}));
