import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withPlugins,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

import widgetTexts from '../widgetTexts.json';

type Language = 'en' | 'tr';

const LANGUAGES: Language[] = ['en', 'tr'];
/** The extension that expo-widgets generates. */
const TARGET_NAME = 'ExpoWidgetsTarget';

const FAMILIES: Record<keyof typeof widgetTexts, string[]> = {
  Tonight: [
    'systemSmall',
    'systemMedium',
    'accessoryCircular',
    'accessoryRectangular',
    'accessoryInline',
  ],
  Moon: ['systemSmall'],
  Meteors: ['accessoryCircular'],
  SavedNight: ['systemSmall'],
};

/** The generated Swift passes each English text as a literal, which SwiftUI uses as its key. */
function formatStringsFile(language: Language): string {
  return Object.values(widgetTexts)
    .flatMap((texts) => [
      [texts.en.label, texts[language].label],
      [texts.en.description, texts[language].description],
    ])
    .map(([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`)
    .join('');
}

function addStringsFiles(project: XcodeProject, iosDirectory: string): void {
  const targetUuid = project.findTargetKey(TARGET_NAME);
  if (!targetUuid) throw new Error(`The Xcode project has no target named ${TARGET_NAME}`);
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  for (const language of LANGUAGES) {
    const filepath = `WidgetStrings/${language}.lproj/Localizable.strings`;
    mkdirSync(path.join(iosDirectory, path.dirname(filepath)), { recursive: true });
    writeFileSync(path.join(iosDirectory, filepath), formatStringsFile(language));
    // Groups are found by name, and the app has one named `<language>.lproj`.
    const groupName = `WidgetStrings-${language}`;
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      filepath,
      groupName,
      targetUuid,
      isBuildFile: true,
    });
  }
}

const withGalleryTranslations: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    addStringsFiles(projectConfig.modResults, projectConfig.modRequest.platformProjectRoot);
    return projectConfig;
  });

const withIosWidgets: ConfigPlugin = (config) => {
  const widgets = Object.entries(widgetTexts).map(([name, { en }]) => ({
    name,
    displayName: en.label,
    description: en.description,
    ios: { supportedFamilies: FAMILIES[name as keyof typeof widgetTexts] },
  }));
  // Mods run in reverse order, so the target exists when the translations are added.
  return withPlugins(config, [withGalleryTranslations, ['expo-widgets', { widgets }]]);
};

export default withIosWidgets;
