import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services';
import { SETTINGS_FORMAT } from '@/storage/settingsFormat';
import { createStoredDocument } from '@/storage/storedDocument';

import { createPersistence } from './persistence';
import type { StorageFaultStore } from './storageFaultStore';

interface SettingsState {
  settings: Settings;
  /** False until a read succeeds; `settings` holds the defaults meanwhile. */
  isLoaded: boolean;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Unreadable settings are not a first run: the calculator opens, with a notice offering Retry. */
export function isFirstRun({ isLoaded, settings }: SettingsState): boolean {
  return isLoaded && !settings.onboardingDone;
}

export function createSettingsStore(
  storage: KeyValueStorage,
  storageFaults: StorageFaultStore,
): SettingsStore {
  return createStore<SettingsState>((set, get) => {
    let changesSinceLaunch: Partial<Settings> = {};

    const persistence = createPersistence({
      document: createStoredDocument(storage, SETTINGS_FORMAT),
      storageFaults,
      getValue: () => get().settings,
      onLoad: ({ value }) => set({ settings: { ...value, ...changesSinceLaunch }, isLoaded: true }),
    });

    return {
      settings: INITIAL_SETTINGS,
      isLoaded: false,
      loadSettings: persistence.load,

      updateSettings(changes) {
        changesSinceLaunch = { ...changesSinceLaunch, ...changes };
        set({ settings: { ...get().settings, ...changes } });
        persistence.save();
      },
    };
  });
}
