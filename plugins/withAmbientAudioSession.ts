import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/**
 * Makes the iOS audio session mixable before React Native starts.
 *
 * react-native-volume-manager activates the session when it loads. It first sets the ambient
 * category with `allowBluetooth`, which is valid only for recording categories, and ignores the
 * error. Activating the default category instead would stop music and navigation at each launch.
 */
const withAmbientAudioSession: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    const appDelegate = appDelegateConfig.modResults;

    appDelegate.contents = CodeGenerator.mergeContents({
      src: appDelegate.contents,
      newSrc: 'import AVFoundation',
      anchor: /^import React$/,
      offset: 0,
      tag: 'audio-session-import',
      comment: '//',
    }).contents;

    appDelegate.contents = CodeGenerator.mergeContents({
      src: appDelegate.contents,
      newSrc: '    try? AVAudioSession.sharedInstance().setCategory(.ambient)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'audio-session-category',
      comment: '//',
    }).contents;

    return appDelegateConfig;
  });

export default withAmbientAudioSession;
