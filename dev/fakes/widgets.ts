import type { Widgets } from '../../src/services/widgets';

export function createFakeWidgets(): Widgets {
  return {};
}
