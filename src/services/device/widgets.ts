import type { Widgets } from '../widgets';

export function createDeviceWidgets(): Widgets {
  return {};
}
