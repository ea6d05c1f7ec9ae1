import type { Widgets } from '../../src/services/widgets';

export function createFakeWidgets(): Widgets {
  return {
    showTimeline: async (entries) =>
      console.debug(`Widget: ${JSON.stringify(entries[0]?.content)}`),
    showNight: async ({ title }) => console.debug(`Saved-night widget: ${title}`),
  };
}
