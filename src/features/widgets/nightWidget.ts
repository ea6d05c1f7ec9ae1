import PQueue from 'p-queue';

import { i18n } from '../../i18n';
import { APP_URL_PREFIX } from '../../services/links';
import type { Services } from '../../services/services';
import type { NightWidgetContent } from '../../services/widgets';
import { listNights } from '../../storage/savedNightRepository';
import type { SavedNight } from '../../storage/schema/savedNights';
import type { Storage } from '../../storage/storage';
import { formatDate } from '../../text/formatDateTime';
import type { Language } from '../../text/language';
import { loadChartPicture } from '../pictures';

import { createWidgetChart } from './widgetPictures';

/** In points. */
const CHART_PICTURE_DIAMETER = 120;

/** Keeps a night whose picture is slow to render from replacing a later one. */
const updateQueue = new PQueue({ concurrency: 1 });

async function findLatestNight(storage: Storage): Promise<SavedNight | undefined> {
  const [night] = await listNights(storage, 1);
  return night;
}

function createContent(night: SavedNight | undefined, language: Language): NightWidgetContent {
  if (!night) {
    const t = i18n.getFixedT(language, undefined, 'widgets');
    return {
      title: t('noNightTitle'),
      caption: t('noNightCaption'),
      url: `${APP_URL_PREFIX}nights`,
    };
  }
  return {
    title: night.title,
    caption: formatDate(night.timeMs, night.timeZone, language),
    url: `${APP_URL_PREFIX}night/${night.id}`,
    chart: createWidgetChart(night.timeMs, night),
  };
}

/** The night that was kept last, or an invitation to keep one. */
export async function readNightWidgetContent(
  storage: Storage,
  language: Language,
): Promise<NightWidgetContent> {
  return createContent(await findLatestNight(storage), language);
}

export function updateNightWidget(
  services: Services,
  storage: Storage,
  language: Language,
): Promise<void> {
  return updateQueue.add(async () => {
    const night = await findLatestNight(storage);
    await services.widgets.showNight(
      createContent(night, language),
      night && (() => loadChartPicture(services, night.timeMs, night, CHART_PICTURE_DIAMETER)),
    );
  });
}
