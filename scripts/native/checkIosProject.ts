import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

const EXPECTED_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];
/** expo-dev-client adds it, with a build phase that strips it from release builds. */
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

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
  assert.match(readText('ExpoWidgetsTarget/index.swift'), /Tonight\(\)\s+Moon\(\)\s+Meteors\(\)/);

  assert.equal(plist.parse(readText('Starthread/PrivacyInfo.xcprivacy')).NSPrivacyTracking, false);
}
