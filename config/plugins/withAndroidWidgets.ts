import { toMerged } from 'es-toolkit';
import { AndroidConfig, type ConfigPlugin, withPlugins, withStringsXml } from 'expo/config-plugins';

import widgetTexts from '../widgetTexts.json';

const FONT_PATHS = [
  'inter/400Regular/Inter_400Regular.ttf',
  'inter/600SemiBold/Inter_600SemiBold.ttf',
  'playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf',
].map((fontPath) => `./node_modules/@expo-google-fonts/${fontPath}`);

const UPDATE_PERIOD_MS = 30 * 60_000;
const SMALL_SIZE = {
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
};

const WIDGETS = [
  {
    ...SMALL_SIZE,
    name: 'Tonight',
    minWidth: '140dp',
    targetCellWidth: 4,
    resizeMode: 'horizontal',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  },
  { ...SMALL_SIZE, name: 'Moon', updatePeriodMillis: UPDATE_PERIOD_MS },
  { ...SMALL_SIZE, name: 'SavedNight' },
] as const;

/** The library names a description's string resource in this way. */
function getResourceName(widgetName: string, field: 'label' | 'description'): string {
  return `widget_${widgetName.toLowerCase()}_${field}`;
}

function listStrings(language: 'en' | 'tr'): [name: string, value: string][] {
  return WIDGETS.flatMap(({ name }) => [
    [getResourceName(name, 'label'), widgetTexts[name][language].label],
    [getResourceName(name, 'description'), widgetTexts[name][language].description],
  ]);
}

/** Replaces the library's descriptions, which it marks as untranslatable. */
const withGalleryTranslations: ConfigPlugin = (config) => {
  const android = Object.fromEntries(listStrings('tr'));
  config.locales = toMerged(config.locales ?? {}, { tr: { android } });
  return withStringsXml(config, (stringsConfig) => {
    const items = listStrings('en').map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });
};

const withAndroidWidgets: ConfigPlugin = (config) => {
  const widgets = WIDGETS.map((widget) => ({
    ...widget,
    label: `@string/${getResourceName(widget.name, 'label')}`,
    description: widgetTexts[widget.name].en.description,
  }));
  // Mods run in reverse order, so the translations are added last.
  return withPlugins(config, [
    withGalleryTranslations,
    ['react-native-android-widget', { fonts: FONT_PATHS, widgets }],
  ]);
};

export default withAndroidWidgets;
