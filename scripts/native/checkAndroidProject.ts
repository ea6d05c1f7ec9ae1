import assert from 'node:assert/strict';
import { readdirSync, readFileSync, existsSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');

interface Manifest {
  'uses-permission'?: { name: string; node?: string }[];
  application: {
    property?: { name: string; value: string };
    receiver?: { name: string; label: string }[];
    activity: { 'intent-filter'?: { autoVerify?: string; data?: Record<string, string>[] }[] }[];
  };
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) =>
    ['uses-permission', 'activity', 'receiver', 'intent-filter', 'data', 'string'].includes(name),
});

function readManifest(filePath: string): Manifest {
  return xmlParser.parse(readFileSync(filePath, 'utf8')).manifest;
}

function listTranslatableWidgetStrings(filePath: string): string[] {
  const strings: { name: string; translatable?: string }[] = xmlParser.parse(
    readFileSync(filePath, 'utf8'),
  ).resources.string;
  return strings
    .filter(({ name, translatable }) => name.startsWith('widget_') && translatable !== 'false')
    .map(({ name }) => name)
    .sort();
}

/** Gradle merges the libraries' manifests into the app's, less what the app marks for removal. */
function listMergedPermissions(appManifest: Manifest): string[] {
  const libraryManifests = readdirSync(MODULES_DIRECTORY)
    .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath))
    .map(readManifest);
  const entries = [appManifest, ...libraryManifests].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(entries.map(({ name }) => name));
  entries.filter(({ node }) => node === 'remove').forEach(({ name }) => names.delete(name));
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

export function checkAndroidProject(androidDirectory: string, linkHost: string): void {
  const manifest = readManifest(path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'));
  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_PERMISSIONS);

  assert.deepEqual(
    manifest.application.receiver?.map(({ name }) => name),
    ['.widget.Tonight', '.widget.Moon', '.widget.SavedNight'],
  );
  const expectedStringNames = manifest.application.receiver
    .map(({ label }) => label.replace('@string/', ''))
    .flatMap((name) => [name, name.replace('_label', '_description')])
    .sort();
  for (const directoryName of ['values', 'values-b+tr']) {
    const filePath = path.join(androidDirectory, 'app/src/main/res', directoryName, 'strings.xml');
    assert.deepEqual(listTranslatableWidgetStrings(filePath), expectedStringNames);
  }

  assert.deepEqual(manifest.application.property, {
    name: 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
    value: 'true',
  });

  const filters = manifest.application.activity.flatMap(
    (activity) => activity['intent-filter'] ?? [],
  );
  assert(
    filters.some(({ data }) => data?.some(({ scheme }) => scheme === 'starthread')),
    'No intent filter has the starthread scheme',
  );
  assert.deepEqual(filters.find(({ autoVerify }) => autoVerify === 'true')?.data, [
    { scheme: 'https', host: linkHost, pathPrefix: '/m/' },
  ]);
}
