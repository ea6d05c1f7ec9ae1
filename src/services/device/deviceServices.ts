import { createSkyApi } from '../../api/skyApiClient';
import type { Services } from '../services';

import { createDeviceAppState } from './appState';
import { createDeviceAssetLoader } from './assetLoader';
import { createDeviceAudio } from './audio';
import { createDeviceBrightness } from './brightness';
import { createDeviceBurstCamera } from './burstCamera';
import { createDeviceCamera } from './camera';
import { createDeviceConnectivity } from './connectivity';
import { createDeviceDatabase } from './database';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFiles } from './files';
import { createDeviceHaptics } from './haptics';
import { createDeviceLinks } from './links';
import { createDeviceLocation } from './location';
import { createDeviceNotifications } from './notifications';
import { createDeviceOffscreenGl } from './offscreenGl';
import { createDeviceOrientationSensor } from './orientationSensor';
import { createDevicePhotoLibrary } from './photoLibrary';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceSpeech } from './speech';
import { createDeviceSystem, readBuildConfig } from './system';
import { createDeviceViewCapture } from './viewCapture';
import { createDeviceWidgets } from './widgets';

export function createDeviceServices(): Services {
  return {
    appState: createDeviceAppState(),
    assetLoader: createDeviceAssetLoader(),
    audio: createDeviceAudio(),
    brightness: createDeviceBrightness(),
    burstCamera: createDeviceBurstCamera(),
    camera: createDeviceCamera(),
    connectivity: createDeviceConnectivity(),
    database: createDeviceDatabase(),
    filePicker: createDeviceFilePicker(),
    files: createDeviceFiles(),
    haptics: createDeviceHaptics(),
    links: createDeviceLinks(),
    location: createDeviceLocation(),
    notifications: createDeviceNotifications(),
    offscreenGl: createDeviceOffscreenGl(),
    orientationSensor: createDeviceOrientationSensor(),
    photoLibrary: createDevicePhotoLibrary(),
    shareSheet: createDeviceShareSheet(),
    speech: createDeviceSpeech(),
    system: createDeviceSystem(),
    viewCapture: createDeviceViewCapture(),
    widgets: createDeviceWidgets(),
    clock: { getTimeMs: Date.now },
    skyApi: createSkyApi(readBuildConfig().extra.backendUrl),
  };
}
