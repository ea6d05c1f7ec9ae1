import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { NightWidgetContent, WidgetContent, Widgets } from '../widgets';

import {
  NIGHT_WIDGET_NAME,
  renderAndroidWidget,
  renderNightWidget,
  SKY_WIDGET_NAMES,
} from './androidWidget';

/** Imported on use, because its SwiftUI views do not exist on Android. */
const importIosWidgets = () => import('./iosWidgets');

const IOS_WIDGETS: Widgets = {
  showTimeline: async (entries) => (await importIosWidgets()).showTimeline(entries),
  showNight: async (content, loadChartPicture) =>
    (await importIosWidgets()).showNight(content, await loadChartPicture?.()),
};

const ANDROID_WIDGETS: Widgets = {
  async showTimeline([entry]) {
    if (!entry) return;
    for (const widgetName of SKY_WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderAndroidWidget(entry.content, widgetInfo),
      });
    }
  },
  showNight: (content) =>
    requestWidgetUpdate({
      widgetName: NIGHT_WIDGET_NAME,
      renderWidget: (widgetInfo) => renderNightWidget(content, widgetInfo),
    }),
};

export function createDeviceWidgets(): Widgets {
  return Platform.OS === 'ios' ? IOS_WIDGETS : ANDROID_WIDGETS;
}

interface ContentLoaders {
  loadSkyContent: () => Promise<WidgetContent>;
  loadNightContent: () => Promise<NightWidgetContent>;
}

/** Android runs the handler without the app's interface. Call this from the entry file. */
export function registerWidgetHandler({ loadSkyContent, loadNightContent }: ContentLoaders): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(
      widgetInfo.widgetName === NIGHT_WIDGET_NAME
        ? renderNightWidget(await loadNightContent(), widgetInfo)
        : renderAndroidWidget(await loadSkyContent(), widgetInfo),
    );
  });
}
