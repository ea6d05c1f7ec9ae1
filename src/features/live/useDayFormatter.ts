import { useTranslation } from 'react-i18next';

import { countLocalDays } from '../../astronomy/timeZones';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { formatDate, formatTime } from '../../text/formatDateTime';

interface DayFormatter {
  /** "Today", "Tomorrow" or "Sat 16 Jan"; the short form of the last is "Sat". */
  formatDay(timeMs: number, length?: 'short' | 'long'): string;
  /** "19:10" today, and else "14 Jan 19:10". */
  formatPastTime(timeMs: number): string;
}

/** Words instants relative to today, in the user's time zone. */
export function useDayFormatter(): DayFormatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useSite();
  const nowMs = useCurrentTime();
  const getDayOffset = (timeMs: number) => countLocalDays(nowMs, timeMs, timeZone);
  const formatDayMonth = (timeMs: number) => formatDate(timeMs, timeZone, language, 'dayMonth');

  return {
    formatDay(timeMs, length = 'long') {
      const dayOffset = getDayOffset(timeMs);
      if (dayOffset === 0) return t('live.today');
      if (dayOffset === 1) return t('live.tomorrow');
      const weekday = formatDate(timeMs, timeZone, language, 'weekday');
      return length === 'short'
        ? weekday
        : t('live.weekdayAndDate', { weekday, date: formatDayMonth(timeMs) });
    },
    formatPastTime(timeMs) {
      const time = formatTime(timeMs, timeZone);
      return getDayOffset(timeMs) === 0 ? time : `${formatDayMonth(timeMs)} ${time}`;
    },
  };
}
