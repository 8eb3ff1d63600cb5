import type { RingerMode, Services } from '@/services';

import { ignoreRejection } from './ignoreRejection';
import type { SettingsStore } from './settingsStore';

/** Returns the function that plays one key's vibration and sound. It never waits or throws. */
export function createKeyFeedback(
  { keyFeedback, ringer }: Pick<Services, 'keyFeedback' | 'ringer'>,
  settings: SettingsStore,
): () => void {
  // Silent until the device reports otherwise.
  let ringerMode: RingerMode = 'silent';
  ringer.watchMode((mode) => {
    ringerMode = mode;
  });

  settings.subscribe(({ settings: { keySound } }, previous) => {
    if (keySound === previous.settings.keySound) return;
    ignoreRejection(keySound ? keyFeedback.loadSound() : keyFeedback.unloadSound());
  });

  return function playKeyFeedback() {
    const { vibration, keySound } = settings.getState().settings;
    if (vibration && ringerMode !== 'silent') ignoreRejection(keyFeedback.playVibration());
    if (keySound && ringerMode === 'normal') {
      // Android's player blocks JavaScript until the main thread answers, so the key renders first.
      setTimeout(() => ignoreRejection(keyFeedback.playSound()), 0);
    }
  };
}
