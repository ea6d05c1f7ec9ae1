import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

const EXPECTED_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];
/** expo-dev-client adds it, with a build phase that strips it from release builds. */
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

function listWidgetResources(iosDirectory: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(path.dirname(iosDirectory));
  const phase = project.pbxResourcesBuildPhaseObj(project.findTargetKey('ExpoWidgetsTarget'));
  return phase.files.map(({ value }: { value: string }) => {
    const { fileRef } = project.pbxBuildFileSection()[value];
    return IOSConfig.XcodeUtils.unquote(project.pbxFileReferenceSection()[fileRef].path);
  });
}

export function checkIosProject(iosDirectory: string, linkHost: string): void {
  const readText = (filePath: string) => readFileSync(path.join(iosDirectory, filePath), 'utf8');
  const info = plist.parse(readText('Starthread/Info.plist'));

  const purposeKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PURPOSE_KEY,
  );
  assert.deepEqual(purposeKeys.sort(), EXPECTED_PURPOSE_KEYS);
  for (const language of ['en', 'tr']) {
    const strings = readText(`Starthread/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(strings.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_PURPOSE_KEYS);
  }

  assert.deepEqual(info.UIBackgroundModes.sort(), ['fetch', 'processing']);
  assert.equal(info.CFBundleURLTypes[0].CFBundleURLSchemes[0], 'starthread');

  const entitlements = plist.parse(readText('Starthread/Starthread.entitlements'));
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    `applinks:${linkHost}`,
  ]);

  const widgetInfo = plist.parse(readText('ExpoWidgetsTarget/Info.plist'));
  assert.equal(widgetInfo.NSExtension.NSExtensionPointIdentifier, 'com.apple.widgetkit-extension');
  assert.match(
    readText('ExpoWidgetsTarget/index.swift'),
    /Tonight\(\)\s+Moon\(\)\s+Meteors\(\)\s+SavedNight\(\)/,
  );
  assert.deepEqual(listWidgetResources(iosDirectory), [
    'WidgetStrings/en.lproj/Localizable.strings',
    'WidgetStrings/tr.lproj/Localizable.strings',
  ]);
  assert.match(readText('ExpoWidgetsTarget/Moon.swift'), /configurationDisplayName\("Moon"\)/);
  assert.match(readText('WidgetStrings/tr.lproj/Localizable.strings'), /^"Moon" = "Ay";$/m);

  assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait']);

  assert.equal(plist.parse(readText('Starthread/PrivacyInfo.xcprivacy')).NSPrivacyTracking, false);
}
