import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetContent, WidgetEntry, Widgets } from '../widgets';

import { ANDROID_WIDGET_NAMES, renderAndroidWidget } from './androidWidget';

async function showIosTimeline(entries: readonly WidgetEntry[]): Promise<void> {
  // Imported here, because its SwiftUI views do not exist on Android.
  const { updateIosWidgets } = await import('./iosWidgets');
  await updateIosWidgets(entries);
}

async function showAndroidTimeline([entry]: readonly WidgetEntry[]): Promise<void> {
  if (!entry) return;
  for (const widgetName of ANDROID_WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (widgetInfo) => renderAndroidWidget(entry.content, widgetInfo),
    });
  }
}

export function createDeviceWidgets(): Widgets {
  return { showTimeline: Platform.OS === 'ios' ? showIosTimeline : showAndroidTimeline };
}

/** Android runs the handler without the app's interface. Call this from the entry file. */
export function registerWidgetHandler(loadContent: () => Promise<WidgetContent>): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderAndroidWidget(await loadContent(), widgetInfo));
  });
}
