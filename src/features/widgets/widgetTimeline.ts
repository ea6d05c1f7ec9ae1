import { isEqual } from 'es-toolkit';

import { createWeatherRequest } from '../../api/liveRequests';
import type { SlicedTask } from '../../astronomy/slices';
import { interpolateCloudHours } from '../../astronomy/tonight/cloudForecast';
import {
  type CloudHour,
  getCloudFraction,
  listSampleTimes,
} from '../../astronomy/tonight/nightSample';
import type { StationPass } from '../../astronomy/tonight/sights';
import { planTonight } from '../../astronomy/tonight/tonightPlan';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import type { WidgetEntry } from '../../services/widgets';
import { forecastStationPasses, type SkyOutlook } from '../../state/skyOutlook';

import { createOpenAppContent, createWidgetContent, findPictureTimeMs } from './widgetContent';
import { createWidgetChart } from './widgetPictures';

/** A forecast older than this is not shown. */
const CLOUD_LIFETIME_MS = 12 * HOUR_MS;

interface LiveInputs {
  cloud: { hours: CloudHour[]; expiresAtMs: number } | null;
  stationPasses: readonly StationPass[];
}

function* listEntries(
  outlook: SkyOutlook,
  live: LiveInputs,
  endMs: number,
): SlicedTask<WidgetEntry[]> {
  const { site, skyDarkness, language } = outlook;
  const getForecast = (timeMs: number) =>
    live.cloud && timeMs < live.cloud.expiresAtMs ? live.cloud.hours : null;
  const entries: WidgetEntry[] = [];
  let chartTimeMs: number | undefined;

  // A plan holds until its best sight's window closes; the next one starts from there.
  for (let nowMs = outlook.nowMs; nowMs < endMs;) {
    const plan = yield* planTonight({
      nowMs,
      observer: site,
      skyDarkness,
      cloudForecast: getForecast(nowMs),
      stationPasses: live.stationPasses,
    });
    chartTimeMs ??= findPictureTimeMs(plan, nowMs);
    const planEndMs =
      plan.status === 'night'
        ? Math.max(plan.bestSight.window.endMs, nowMs + 10 * MINUTE_MS)
        : nowMs + DAY_MS;
    const sightStartMs = plan.status === 'night' ? plan.bestSight.window.startMs : nowMs;
    for (const timeMs of listSampleTimes(nowMs, Math.min(planEndMs, endMs), HOUR_MS)) {
      const cloudFraction = getCloudFraction(getForecast(timeMs), Math.max(timeMs, sightStartMs));
      const content = createWidgetContent(plan, timeMs, cloudFraction, outlook);
      // iOS draws and stores every entry in advance, and by day the content does not change.
      if (!isEqual(content, entries.at(-1)?.content)) entries.push({ timeMs, content });
      yield;
    }
    nowMs = planEndMs + MINUTE_MS;
  }
  entries[0]!.content.chart = createWidgetChart(chartTimeMs!, site);
  // iOS rereads the same entries when a timeline ends, so the last one must stay true.
  return [...entries, { timeMs: endMs, content: createOpenAppContent(language) }];
}

/** The entries of every widget, about an hour apart, for `durationMs`. With live off it makes no request. */
export async function buildWidgetTimeline(
  outlook: SkyOutlook,
  durationMs: number,
): Promise<WidgetEntry[]> {
  const weather = await outlook.liveGuard.load(createWeatherRequest(outlook.site));
  const cloud = weather.data
    ? {
        hours: interpolateCloudHours(weather.data.samples),
        expiresAtMs: weather.observedAtMs + CLOUD_LIFETIME_MS,
      }
    : null;
  const stationPasses = (await forecastStationPasses(outlook)) ?? [];
  return (
    (await outlook.runTask(
      listEntries(outlook, { cloud, stationPasses }, outlook.nowMs + durationMs),
    )) ?? []
  );
}
