import { Platform } from 'react-native';
import { addRingerListener, addSilentListener, type Mode } from 'react-native-volume-manager';

import type { RingerMode, RingerService } from '@/services';

const ANDROID_RINGER_MODES: Record<Mode, RingerMode> = {
  NORMAL: 'normal',
  // MUTED is the normal ringer mode with the media volume at 0.
  MUTED: 'normal',
  VIBRATE: 'vibrate',
  SILENT: 'silent',
};

/**
 * Both listeners receive the current mode without a change: Android's ringer broadcast is sticky,
 * and iOS reports its first probe of the mute switch.
 */
export const deviceRingerService: RingerService = {
  watchMode: (listener) => {
    if (Platform.OS === 'android') {
      addRingerListener(({ mode }) => listener(ANDROID_RINGER_MODES[mode]));
    } else {
      addSilentListener(({ isMuted }) => listener(isMuted ? 'silent' : 'normal'));
    }
  },
};
