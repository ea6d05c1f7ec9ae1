import { KP_REQUEST, NOVA_REQUEST } from '../../api/liveRequests';
import { findShowerEvent } from '../../astronomy/events/showerEvent';
import { listNextShowerPeaks } from '../../astronomy/events/showerPeaks';
import type { SlicedTask } from '../../astronomy/slices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { getSkyObject } from '../../catalog/objects';
import { T_CORONAE_BOREALIS } from '../../catalog/stars';
import { i18n } from '../../i18n';
import { forecastStationPasses, type SkyOutlook } from '../../state/skyOutlook';
import type { AlertKind } from '../../storage/schema/alertRules';
import { describeWhereToLook } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import { getAuroraAdviceKey, isAuroraPossible } from '../live';

/** Android can deliver late, so the lead is generous and the text gives the clock time. */
const PASS_LEAD_MS = 15 * MINUTE_MS;
/** With the showers and the moments' reminders, this stays under iOS's 64 pending notifications. */
const MAX_PASS_COUNT = 30;
const MIN_DARK_SITE_RATE = 10;

export interface Alert {
  /** When to notify. It may have passed, for an event that is under way. */
  timeMs: number;
  title: string;
  body: string;
  /** The path of the screen that a tap opens. */
  path: string;
}

/** Resolves to the events still to come or under way, or to null if that cannot be known now. */
type AlertFinder = (outlook: SkyOutlook) => Promise<Alert[] | null>;

async function findPassAlerts(outlook: SkyOutlook): Promise<Alert[] | null> {
  const passes = await forecastStationPasses(outlook);
  if (!passes) return null;
  return passes.slice(0, MAX_PASS_COUNT).map(({ startMs, peak }) => ({
    timeMs: startMs - PASS_LEAD_MS,
    title: i18n.t('alerts.pass.title', { time: formatTime(startMs, outlook.site.timeZone) }),
    body: i18n.t('alerts.pass.body', { direction: describeWhereToLook(peak, outlook.language) }),
    path: 'passes',
  }));
}

function* findShowerAlerts({
  site,
  nowMs,
  skyDarkness,
  language,
}: SkyOutlook): SlicedTask<Alert[]> {
  const alerts: Alert[] = [];
  // The best night of a shower can follow its peak.
  for (const peak of listNextShowerPeaks(nowMs - DAY_MS)) {
    const event = yield* findShowerEvent(peak, { observer: site, skyDarkness });
    const firstDarkHour = event?.hours[0];
    if (!firstDarkHour || event.darkSiteRate < MIN_DARK_SITE_RATE || event.viewing.timeMs < nowMs)
      continue;
    alerts.push({
      timeMs: firstDarkHour.timeMs - HOUR_MS,
      title: i18n.t('alerts.shower.title', { name: getSkyObject(peak.showerId)?.name[language] }),
      body: i18n.t('alerts.shower.body', { time: formatTime(event.viewing.timeMs, site.timeZone) }),
      path: `event/${peak.timeMs}`,
    });
  }
  return alerts;
}

async function findAuroraAlerts({ liveGuard, site, nowMs }: SkyOutlook): Promise<Alert[] | null> {
  const live = await liveGuard.load(KP_REQUEST);
  if (live.status !== 'fresh') return null;
  if (!isAuroraPossible(live.data, site, nowMs)) return [];
  const body = i18n.t(getAuroraAdviceKey(site));
  return [{ timeMs: nowMs, title: i18n.t('alerts.aurora.title'), body, path: 'sun' }];
}

async function findNovaAlerts({ liveGuard, nowMs }: SkyOutlook): Promise<Alert[] | null> {
  const live = await liveGuard.load(NOVA_REQUEST);
  if (live.status !== 'fresh') return null;
  if (live.data.state !== 'erupting') return [];
  const path = `guide/${T_CORONAE_BOREALIS.id}`;
  return [
    { timeMs: nowMs, title: i18n.t('alerts.nova.title'), body: i18n.t('alerts.nova.body'), path },
  ];
}

export const ALERT_FINDERS: Record<AlertKind, AlertFinder> = {
  iss: findPassAlerts,
  aurora: findAuroraAlerts,
  meteor: (outlook) => outlook.runTask(findShowerAlerts(outlook)),
  nova: findNovaAlerts,
};
