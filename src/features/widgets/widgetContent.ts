import { computeBodyState } from '../../astronomy/bodies';
import { MAX_SHOWN_CHANCE } from '../../astronomy/figures/tonightFigures';
import { computeSkyFrame } from '../../astronomy/frames';
import { getMoonPhaseName } from '../../astronomy/moonPhase';
import { findLookPoint } from '../../astronomy/tonight/lookPoint';
import type { TonightPlan } from '../../astronomy/tonight/tonightPlan';
import { HOUR_MS } from '../../astronomy/units';
import { i18n } from '../../i18n';
import type { WidgetContent } from '../../services/widgets';
import type { SkyOutlook } from '../../state/skyOutlook';
import { formatQuantity } from '../../text/formatQuantity';
import { type Language, toUpperCase } from '../../text/language';
import { MOON_PHASE_NAMES } from '../../text/moonPhaseNames';
import { getSightName, summarizeSight } from '../tonight';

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

/** What a widget shows when it has nothing current: before the first launch, and past its timeline. */
export function createOpenAppContent(language: Language): WidgetContent {
  const t = i18n.getFixedT(language, undefined, 'widgets');
  return { overline: 'STARTHREAD', title: t('openTitle'), summary: t('openSummary') };
}

export function createWidgetContent(
  plan: TonightPlan,
  timeMs: number,
  cloudFraction: number | null,
  { site, language }: WidgetOutlook,
): WidgetContent {
  const t = i18n.getFixedT(language);
  const phase = getMoonPhaseName(timeMs);
  const { illuminatedFraction } = computeBodyState('moon', computeSkyFrame(timeMs, site));
  const shared = {
    overline: toUpperCase(`${t('widgets.tonight')} · ${site.townName}`, language),
    moon: {
      phase,
      illuminatedFraction,
      isSouthernView: site.latitudeDeg < 0,
      name: MOON_PHASE_NAMES[phase][language],
      percent: formatPercent(illuminatedFraction, language),
    },
  };
  if (plan.status === 'noDarkness') {
    return {
      ...shared,
      title: t('widgets.noDarknessTitle'),
      summary: t('widgets.noDarknessSummary'),
    };
  }

  const wording = { t, language, timeZone: site.timeZone, nowMs: timeMs };
  const summary = summarizeSight(plan.bestSight, findLookPoint(plan, timeMs, site), wording);
  const content = {
    ...shared,
    title: getSightName(plan.bestSight, wording),
    summary: `${summary} ${COMPUTED_MARK}`,
    skyState: describeSkyState(cloudFraction, language),
  };
  const hour = plan.meteorHours.find((candidate) => candidate.timeMs > timeMs - HOUR_MS);
  if (!hour) return content;
  const percent =
    hour.chance > MAX_SHOWN_CHANCE
      ? `>${formatPercent(MAX_SHOWN_CHANCE, language)}`
      : ESTIMATED_MARK + formatPercent(hour.chance, language);
  return {
    ...content,
    meteors: { chance: hour.chance, percent, text: t('widgets.meteorChance', { percent }) },
  };
}
