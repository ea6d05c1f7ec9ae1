import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { formatDate } from '../../text/formatDateTime';

import { describeCountdown } from './describeEvent';

/** "2 Aug 2027 · in 199 days". */
export function useEventDateline(timeMs: number): string {
  const { t } = useTranslation();
  const { timeZone } = useSite();
  const date = formatDate(timeMs, timeZone, useLanguage());
  return `${date} · ${describeCountdown(timeMs, useCurrentTime(), timeZone, t)}`;
}
