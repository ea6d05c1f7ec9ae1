import { computeBodyState } from '../../astronomy/bodies';
import { MAX_SHOWN_CHANCE } from '../../astronomy/figures/tonightFigures';
import { computeSkyFrame } from '../../astronomy/frames';
import { getMoonPhaseName } from '../../astronomy/moonPhase';
import { findLookPoint } from '../../astronomy/tonight/lookPoint';
import type { NightPlan, TonightPlan } from '../../astronomy/tonight/tonightPlan';
import { HOUR_MS } from '../../astronomy/units';
import { i18n } from '../../i18n';
import type { WidgetContent } from '../../services/widgets';
import type { SkyOutlook } from '../../state/skyOutlook';
import { formatQuantity } from '../../text/formatQuantity';
import { type Language, toUpperCase } from '../../text/language';
import { MOON_PHASE_NAMES } from '../../text/moonPhaseNames';
import { getSightName, summarizeSight } from '../tonight';

import { createBodyPicture, createSightPicture, createUprightPicture } from './widgetPictures';

/** Widgets cannot draw the provenance marks, so characters stand for them. */
const COMPUTED_MARK = '◇';
const ESTIMATED_MARK = '~';

export type WidgetOutlook = Pick<SkyOutlook, 'site' | 'language'>;

function formatPercent(value: number, language: Language): string {
  return formatQuantity({ unit: 'fraction', value }, language, 'metric');
}

function describeSkyState(cloudFraction: number | null, language: Language): string {
  const t = i18n.getFixedT(language, undefined, 'widgets.skyState');
  if (cloudFraction === null) return t('unknown');
  if (cloudFraction < 0.25) return t('clear');
  return t(cloudFraction < 0.7 ? 'partlyCloudy' : 'cloudy');
}

function describeMoon(timeMs: number, { site, language }: WidgetOutlook): WidgetContent['moon'] {
  const { illuminatedFraction } = computeBodyState('moon', computeSkyFrame(timeMs, site));
  return {
    picture: createBodyPicture('moon', timeMs, site),
    name: MOON_PHASE_NAMES[getMoonPhaseName(timeMs)][language],
    percent: formatPercent(illuminatedFraction, language),
  };
}

/** Undefined when the rest of the night has no hour that is dark enough. */
function describeMeteors(
  plan: NightPlan,
  timeMs: number,
  language: Language,
): WidgetContent['meteors'] {
  const chance = plan.meteorHours.find((hour) => hour.timeMs > timeMs - HOUR_MS)?.chance;
  if (chance === undefined) return undefined;
  const percent =
    chance > MAX_SHOWN_CHANCE
      ? `>${formatPercent(MAX_SHOWN_CHANCE, language)}`
      : ESTIMATED_MARK + formatPercent(chance, language);
  return { chance, percent, text: i18n.t('widgets.meteorChance', { percent, lng: language }) };
}

/** The instant whose sky a widget pictures at `timeMs`: by day, that of the coming dusk. */
export function findPictureTimeMs(plan: TonightPlan, timeMs: number): number {
  return plan.status === 'night' ? Math.max(timeMs, plan.night.startMs) : timeMs;
}

/** What a widget shows when it has nothing current: before the first launch, and past its timeline. */
export function createOpenAppContent(language: Language): WidgetContent {
  const t = i18n.getFixedT(language, undefined, 'widgets');
  return {
    overline: 'STARTHREAD',
    wideOverline: 'STARTHREAD',
    title: t('openTitle'),
    summary: t('openSummary'),
    picture: createUprightPicture('star'),
  };
}

export function createWidgetContent(
  plan: TonightPlan,
  timeMs: number,
  cloudFraction: number | null,
  outlook: WidgetOutlook,
): WidgetContent {
  const { site, language } = outlook;
  const t = i18n.getFixedT(language);
  const shared = {
    overline: toUpperCase(t('widgets.tonight'), language),
    wideOverline: toUpperCase(`${t('widgets.tonight')} · ${site.townName}`, language),
    moon: describeMoon(findPictureTimeMs(plan, timeMs), outlook),
  };
  if (plan.status === 'noDarkness') {
    return {
      ...shared,
      title: t('widgets.noDarknessTitle'),
      summary: t('widgets.noDarknessSummary'),
      picture: createUprightPicture('sun'),
    };
  }

  const wording = { t, language, timeZone: site.timeZone, nowMs: timeMs };
  const lookPoint = findLookPoint(plan, timeMs, site);
  const meteors = describeMeteors(plan, timeMs, language);
  return {
    ...shared,
    title: getSightName(plan.bestSight, wording),
    summary: `${summarizeSight(plan.bestSight, lookPoint, wording)}\u00A0${COMPUTED_MARK}`,
    picture: createSightPicture(plan.bestSight, lookPoint.timeMs, site),
    skyState: describeSkyState(cloudFraction, language),
    ...(meteors && { meteors }),
  };
}
