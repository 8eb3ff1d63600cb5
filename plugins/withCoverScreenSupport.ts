import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const COVER_SCREEN_OPT_IN = {
  'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_SMALL_COVER_SCREEN',
  'android:value': '1',
};

/** Lets Android 15 and later show the app on the cover screen of a flip phone. */
const withCoverScreenSupport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    // Expo's manifest type has no <property> element, and no other plugin adds one.
    Object.assign(application, { property: [{ $: COVER_SCREEN_OPT_IN }] });
    return manifestConfig;
  });

export default withCoverScreenSupport;
