import type { TFunction } from 'i18next';

import { getSentenceName } from '../../astronomy/figures/sentenceName';
import type { SkyPoint } from '../../astronomy/tonight/candidates';
import type { Sight } from '../../astronomy/tonight/sights';
import { MINUTE_MS } from '../../astronomy/units';
import { getSkyObject } from '../../catalog/objects';
import { describeAzimuth } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import { capitalize, type Language } from '../../text/language';

/** A peak nearer than this is not worth waiting for. */
const IMMINENT_PEAK_MS = 15 * MINUTE_MS;

export interface WordingContext {
  t: TFunction;
  language: Language;
  timeZone: string;
  nowMs: number;
}

export function getSightName(sight: Sight, { t, language }: WordingContext): string {
  if (sight.kind === 'eclipse') return t('tonight.eclipse');
  return getSkyObject(sight.objectId)?.name[language] ?? t('tonight.station');
}

export function describeGuideAction(sight: Sight, { t, language }: WordingContext): string {
  const object = getSkyObject(sight.objectId);
  return object && language === 'en'
    ? t('tonight.guideTo', { name: getSentenceName(object) })
    : t('objectSheet.guideMe');
}

/** "Best 00:30 to 06:00", or "Best now, until 21:10". */
export function describeWindow(
  { kind, window }: Sight,
  { t, timeZone, nowMs }: WordingContext,
): string {
  const times = {
    start: formatTime(window.startMs, timeZone),
    end: formatTime(window.endMs, timeZone),
  };
  if (kind === 'station') return t('tonight.window.pass', times);
  return t(window.startMs <= nowMs ? 'tonight.window.open' : 'tonight.window.ahead', times);
}

/** One short line: "East now, highest at 03:14". */
export function summarizeSight(
  sight: Sight,
  lookPoint: SkyPoint,
  { t, language, timeZone, nowMs }: WordingContext,
): string {
  const direction = capitalize(describeAzimuth(lookPoint.azimuthDeg, language), language);
  const describe = (
    phrase: 'at' | 'from' | 'nowUntil' | 'nowHighest' | 'nowBest',
    timeMs: number,
  ): string => t(`tonight.summary.${phrase}`, { direction, time: formatTime(timeMs, timeZone) });

  if (sight.kind === 'station') return describe('at', lookPoint.timeMs);
  if (lookPoint.timeMs > nowMs) return describe('from', lookPoint.timeMs);
  if (sight.peak.timeMs - nowMs < IMMINENT_PEAK_MS) return describe('nowUntil', sight.window.endMs);
  const isTransit =
    sight.kind !== 'shower' && sight.kind !== 'eclipse' && sight.peak.timeMs < sight.window.endMs;
  return describe(isTransit ? 'nowHighest' : 'nowBest', sight.peak.timeMs);
}
