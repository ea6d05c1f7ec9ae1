import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetContent, WidgetEntry, Widgets } from '../widgets';

import { renderAndroidWidget } from './androidWidget';

/** The names are also in config/widgetPlugins.json. */
const ANDROID_WIDGET_NAME = 'Tonight';

async function showIosTimeline(entries: readonly WidgetEntry[]): Promise<void> {
  // Imported here, because its SwiftUI views do not exist on Android.
  const { iosWidgets } = await import('./iosWidgets');
  const timeline = entries.map(({ timeMs, content }) => ({
    date: new Date(timeMs),
    props: content,
  }));
  iosWidgets.forEach((widget) => widget.updateTimeline(timeline));
}

async function showAndroidTimeline([entry]: readonly WidgetEntry[]): Promise<void> {
  if (!entry) return;
  await requestWidgetUpdate({
    widgetName: ANDROID_WIDGET_NAME,
    renderWidget: ({ width }) => renderAndroidWidget(entry.content, width),
  });
}

export function createDeviceWidgets(): Widgets {
  return { showTimeline: Platform.OS === 'ios' ? showIosTimeline : showAndroidTimeline };
}

/** Android runs the handler without the app's interface. Call this from the entry file. */
export function registerWidgetHandler(loadContent: () => Promise<WidgetContent>): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderAndroidWidget(await loadContent(), widgetInfo.width));
  });
}
