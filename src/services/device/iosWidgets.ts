import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { WIDGET_PICTURES } from '../../../assets/widgets/pictures';
import type { NightWidgetContent, WidgetEntry } from '../widgets';

import { MeteorsLayout, NightLayout, SkyLayout } from './iosWidgetLayouts';

/** The names are also in config/widgetTexts.json. */
const SKY_WIDGETS = [
  { widget: createWidget('Tonight', SkyLayout), showsMoonOnly: false },
  { widget: createWidget('Moon', SkyLayout), showsMoonOnly: true },
  { widget: createWidget('Meteors', MeteorsLayout), showsMoonOnly: false },
];
const nightWidget = createWidget('SavedNight', NightLayout);

/** The extension reads files from the App Group's directory, whose path survives an app update. */
async function copyPictures(): Promise<void> {
  for (const [name, moduleId] of Object.entries(WIDGET_PICTURES)) {
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    await new File(localUri!).copy(new File(widgetsDirectory, `${name}.png`), { overwrite: true });
  }
}

export async function showTimeline(entries: readonly WidgetEntry[]): Promise<void> {
  await copyPictures();
  for (const { widget, showsMoonOnly } of SKY_WIDGETS) {
    widget.updateTimeline(
      entries.map(({ timeMs, content }) => ({
        date: new Date(timeMs),
        props: { ...content, showsMoonOnly, pictureDirectoryUri: widgetsDirectory },
      })),
    );
  }
}

export async function showNight(
  { title, caption, url }: NightWidgetContent,
  chartPictureUri: string | undefined,
): Promise<void> {
  const chartFile = new File(widgetsDirectory, 'savedNight.jpeg');
  if (chartPictureUri) await new File(chartPictureUri).copy(chartFile, { overwrite: true });
  else if (chartFile.exists) chartFile.delete();
  nightWidget.updateSnapshot({
    title,
    caption,
    url,
    ...(chartPictureUri && { chartUri: chartFile.uri }),
  });
}
