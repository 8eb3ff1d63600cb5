import { AppState, Linking } from 'react-native';

import { afterCallModule } from './afterCallModule';
import type { SystemPermission } from './systemPermission';

/** Android has no dialog for its background restriction, so the prompt is the settings page. */
export const homePermission: SystemPermission = {
  getStatus,
  requestPermission: async () => {
    await openSettingsUntilReturn();
    return (await getStatus()) ?? 'denied';
  },
};

async function getStatus(): Promise<'granted' | null> {
  const isRestricted = await afterCallModule?.isBackgroundRestricted();
  return isRestricted ? null : 'granted';
}

function openSettingsUntilReturn(): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          handleReturn();
        }
      }),
      // When the settings open in a second window, the app stays active and only loses focus.
      AppState.addEventListener('focus', handleReturn),
    ];

    function removeSubscriptions(): void {
      subscriptions.forEach((subscription) => subscription.remove());
    }

    function handleReturn(): void {
      removeSubscriptions();
      resolve();
    }

    Linking.openSettings().catch((error: unknown) => {
      removeSubscriptions();
      reject(error);
    });
  });
}
