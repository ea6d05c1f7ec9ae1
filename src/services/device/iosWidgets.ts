import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { WIDGET_PICTURES } from '../../../assets/widgets/pictures';
import type { WidgetEntry } from '../widgets';

import { MeteorsLayout, SkyLayout } from './iosWidgetLayouts';

/** The names are also in config/widgetPlugins.json. */
const WIDGETS = [
  { widget: createWidget('Tonight', SkyLayout), showsMoonOnly: false },
  { widget: createWidget('Moon', SkyLayout), showsMoonOnly: true },
  { widget: createWidget('Meteors', MeteorsLayout), showsMoonOnly: false },
];

/** The extension reads files from the App Group's directory, whose path survives an app update. */
async function copyPictures(): Promise<void> {
  for (const [name, moduleId] of Object.entries(WIDGET_PICTURES)) {
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    await new File(localUri!).copy(new File(widgetsDirectory, `${name}.png`), { overwrite: true });
  }
}

export async function updateIosWidgets(entries: readonly WidgetEntry[]): Promise<void> {
  await copyPictures();
  for (const { widget, showsMoonOnly } of WIDGETS) {
    widget.updateTimeline(
      entries.map(({ timeMs, content }) => ({
        date: new Date(timeMs),
        props: { ...content, showsMoonOnly, pictureDirectoryUri: widgetsDirectory },
      })),
    );
  }
}
