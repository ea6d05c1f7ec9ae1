import { createSkyApi } from '../src/api/skyApiClient';
import { createDeviceAppState } from '../src/services/device/appState';
import { createDeviceDatabase } from '../src/services/device/database';
import type { Services } from '../src/services/services';

import { createFakeAssetLoader } from './fakes/assetLoader';
import { createFakeAudio } from './fakes/audio';
import { createFakeBrightness } from './fakes/brightness';
import { createFakeBurstCamera } from './fakes/burstCamera';
import { createFakeCamera } from './fakes/camera';
import { createFakeClock } from './fakes/clock';
import { createFakeConnectivity } from './fakes/connectivity';
import { createFakeFilePicker } from './fakes/filePicker';
import { createFakeFiles } from './fakes/files';
import { createFakeHaptics } from './fakes/haptics';
import { createFakeLinks } from './fakes/links';
import { createFakeLocation } from './fakes/location';
import { createFakeNotifications } from './fakes/notifications';
import { createFakeOffscreenGl } from './fakes/offscreenGl';
import { createFakeOrientationSensor } from './fakes/orientationSensor';
import { createFakePhotoLibrary } from './fakes/photoLibrary';
import { createFakeShareSheet } from './fakes/shareSheet';
import { createFakeSpeech } from './fakes/speech';
import { createFakeSystem } from './fakes/system';
import { createFakeViewCapture } from './fakes/viewCapture';
import { createFakeWidgets } from './fakes/widgets';
import { backendUrl, readQueryParameter } from './previewState';

/** The device implementations that work in a browser, and fakes for the rest. */
export function createPreviewServices(): Services {
  return {
    appState: createDeviceAppState(),
    assetLoader: createFakeAssetLoader(),
    audio: createFakeAudio(),
    brightness: createFakeBrightness(),
    burstCamera: createFakeBurstCamera(),
    camera: createFakeCamera(),
    connectivity: createFakeConnectivity(),
    database: createDeviceDatabase(),
    filePicker: createFakeFilePicker(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    notifications: createFakeNotifications({
      isRefused: readQueryParameter('notifications') === 'denied',
      log: console.info,
    }),
    offscreenGl: createFakeOffscreenGl(),
    orientationSensor: createFakeOrientationSensor(),
    photoLibrary: createFakePhotoLibrary(),
    shareSheet: createFakeShareSheet(),
    speech: createFakeSpeech(),
    system: createFakeSystem(),
    viewCapture: createFakeViewCapture(),
    widgets: createFakeWidgets(),
    clock: createFakeClock(),
    skyApi: createSkyApi(backendUrl),
  };
}
