export { updateWidgets } from './updateWidgets';
export { useWidgetUpdates } from './useWidgetUpdates';
export { createOpenAppContent } from './widgetContent';
export { buildWidgetTimeline } from './widgetTimeline';
export { readNightWidgetContent } from './nightWidget';
export { useNightWidgetUpdates } from './useNightWidgetUpdates';
