import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/**
 * From Android 16, a screen at least 600 dp wide ignores `screenOrientation` unless the app opts
 * out. The property has no effect on an app that targets API 37 or later.
 */
const withLargeScreenOptOut: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const attributes = {
      'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
      'android:value': 'true',
    };
    // Expo's manifest type has no `property` element.
    Object.assign(application, { property: [{ $: attributes }] });
    return manifestConfig;
  });

/** Expo's `portrait` includes upside down, where the sensors' axes would oppose the screen's. */
const withoutUpsideDown: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UISupportedInterfaceOrientations = ['UIInterfaceOrientationPortrait'];
    return plistConfig;
  });

const withPortraitLock: ConfigPlugin = (config) =>
  withPlugins(config, [withLargeScreenOptOut, withoutUpsideDown]);

export default withPortraitLock;
