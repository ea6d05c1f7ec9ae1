import { MINUTE_MS, SPEED_OF_LIGHT_KM_PER_S } from '../../astronomy/units';
import type { Figure } from '../../catalog/figure';
import { i18n } from '../../i18n';
import { formatDate } from '../../text/formatDateTime';
import { formatNumber, formatSignificant } from '../../text/formatNumber';
import { formatDuration } from '../../text/formatQuantity';
import type { Language } from '../../text/language';

import { findBusiestMonth, findLongestNight, type YearSummary } from './yearSummary';

const MINIMUM_NIGHTS_FOR_MONTH = 3;
const MINIMUM_MENTIONED_DURATION_MS = 10 * MINUTE_MS;

interface YearStatistic {
  /** The object whose picture stands above the number. */
  objectId: string;
  value: string;
  label: string;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** One or two sentences on the year's best month and longest night. */
export function describeYear({ year, nights }: YearSummary, lng: Language): string {
  const [firstNight] = nights;
  const longestNight = findLongestNight(nights);
  const busiestMonth = findBusiestMonth(nights);
  if (!firstNight || !longestNight || busiestMonth === null)
    return i18n.t('yearInLight.firstDay', { lng });
  const formatNightDate = (nightDate: string) =>
    preventLineBreaks(formatDate(Date.parse(nightDate), 'UTC', lng, 'dayLongMonth'));

  const opening =
    nights.length < MINIMUM_NIGHTS_FOR_MONTH
      ? i18n.t('yearInLight.began', { lng, date: formatNightDate(firstNight.nightDate) })
      : i18n.t('yearInLight.busiestMonth', {
          lng,
          month: formatDate(Date.UTC(year, busiestMonth), 'UTC', lng, 'month'),
        });
  if (longestNight.durationMs < MINIMUM_MENTIONED_DURATION_MS) return opening;

  const durationSeconds = Math.round(longestNight.durationMs / MINUTE_MS) * 60;
  const closing = i18n.t('yearInLight.longestNight', {
    lng,
    date: formatNightDate(longestNight.nightDate),
    duration: preventLineBreaks(formatDuration(durationSeconds, lng)),
  });
  return `${opening} ${closing}`;
}

export function listYearStatistics(
  { objectCount, meteorCount, favorite }: YearSummary,
  lng: Language,
): YearStatistic[] {
  const statistics = [
    {
      objectId: 'hip-91262',
      count: objectCount,
      label: i18n.t('yearInLight.objectsFound', { lng, count: objectCount }),
    },
    {
      objectId: 'shower-PER',
      count: meteorCount,
      label: i18n.t('yearInLight.meteorsCounted', { lng, count: meteorCount }),
    },
  ];
  if (favorite) {
    const { object, nightCount: count } = favorite;
    statistics.push({
      objectId: object.id,
      count,
      label: i18n.t('yearInLight.nightsWith', { lng, count, name: object.name[lng] }),
    });
  }
  return statistics
    .filter(({ count }) => count > 0)
    .map(({ objectId, count, label }) => ({
      objectId,
      label,
      value: formatNumber(count, lng),
    }));
}

/** How long the light of the farthest object travelled: "2.5 million years" or "1 h 12 min". */
export function describeLightAge(distance: Figure, lng: Language): string {
  return distance.unit === 'lightYears'
    ? i18n.t('yearInLight.years', { lng, amount: formatSignificant(distance.value, lng, 2) })
    : formatDuration(distance.value / SPEED_OF_LIGHT_KM_PER_S, lng);
}
