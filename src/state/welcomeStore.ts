import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionKind } from '@/domain/permissions';
import { getAdjacentStep, getInitialStep, type WelcomeStep } from '@/domain/welcome';

import type { PermissionStore } from './permissionStore';
import type { SettingsStore } from './settingsStore';

interface WelcomeState {
  step: WelcomeStep;
  /** The direction of the last move: 1 is forward, -1 is back. */
  lastOffset: 1 | -1;
  /** Advances only if `step` is current, so a repeated tap cannot skip the step after it. */
  completeStep(step: WelcomeStep): void;
  goBack(): void;
  /** Makes one request, and advances when it settles. */
  allowPermission(kind: PermissionKind): Promise<void>;
}

export type WelcomeStore = StoreApi<WelcomeState>;

export function createWelcomeStore(
  settings: SettingsStore,
  permissions: PermissionStore,
): WelcomeStore {
  return createStore<WelcomeState>((set, get) => {
    settings.subscribe((state, previous) => {
      if (state.isLoaded && !previous.isLoaded) set({ step: getInitialStep(state.settings) });
    });

    function moveStep(offset: 1 | -1): void {
      const { pendingKind, statuses } = permissions.getState();
      if (pendingKind !== null) return;
      set({ step: getAdjacentStep(get().step, offset, statuses), lastOffset: offset });
    }

    return {
      step: 'language',
      lastOffset: 1,

      completeStep(step) {
        if (get().step === step) moveStep(1);
      },

      goBack: () => moveStep(-1),

      async allowPermission(kind) {
        if (get().step !== kind) return;
        const status = await permissions.getState().requestPermission(kind);
        if (status !== null) get().completeStep(kind);
      },
    };
  });
}
