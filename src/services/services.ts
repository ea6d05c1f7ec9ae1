import type { SkyApi } from '../api/skyApi';

import type { AppStateMonitor } from './appState';
import type { AssetLoader } from './assetLoader';
import type { Audio } from './audio';
import type { Brightness } from './brightness';
import type { BurstCamera } from './burstCamera';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatabaseConnection } from './database';
import type { FilePicker } from './filePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { Notifications } from './notifications';
import type { OffscreenGl } from './offscreenGl';
import type { OrientationSensor } from './orientationSensor';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { Speech } from './speech';
import type { System } from './system';
import type { ViewCapture } from './viewCapture';
import type { Widgets } from './widgets';

/** Everything outside the JavaScript runtime that the app uses. The entry point supplies it. */
export interface Services {
  appState: AppStateMonitor;
  assetLoader: AssetLoader;
  audio: Audio;
  brightness: Brightness;
  burstCamera: BurstCamera;
  camera: Camera;
  connectivity: Connectivity;
  database: DatabaseConnection;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  links: Links;
  location: LocationProvider;
  notifications: Notifications;
  offscreenGl: OffscreenGl;
  orientationSensor: OrientationSensor;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  speech: Speech;
  system: System;
  viewCapture: ViewCapture;
  widgets: Widgets;
  clock: Clock;
  skyApi: SkyApi;
}
