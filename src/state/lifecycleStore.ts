import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceLocale } from '@/domain/language';

import type { HistoryStore } from './historyStore';
import type { PermissionStore } from './permissionStore';
import type { SettingsStore } from './settingsStore';

interface LifecycleState {
  /** True once both stored documents have been read or have failed to be. */
  isStarted: boolean;
  deviceLocale: DeviceLocale;
  startApp(): Promise<void>;
  /** Re-reads what the user can change in the system settings while the app is in the background. */
  resumeApp(): void;
}

export type LifecycleStore = StoreApi<LifecycleState>;

export function createLifecycleStore(
  getDeviceLocale: () => DeviceLocale,
  stores: { settings: SettingsStore; history: HistoryStore; permissions: PermissionStore },
): LifecycleStore {
  const { loadSettings } = stores.settings.getState();
  const { loadEntries } = stores.history.getState();
  const { refreshStatuses } = stores.permissions.getState();

  return createStore<LifecycleState>((set) => ({
    isStarted: false,
    deviceLocale: getDeviceLocale(),

    async startApp() {
      void refreshStatuses();
      await Promise.all([loadSettings(), loadEntries()]);
      set({ isStarted: true });
    },

    resumeApp() {
      void refreshStatuses();
      set({ deviceLocale: getDeviceLocale() });
    },
  }));
}
