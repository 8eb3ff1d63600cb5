import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  PERMISSION_TOGGLES,
  type PermissionKind,
  type PermissionState,
  type PermissionStatus,
} from '@/domain/permissions';
import type { PermissionService } from '@/services';

import type { SettingsStore } from './settingsStore';
import type { ToastStore } from './toastStore';

interface PermissionStoreState {
  statuses: PermissionState;
  /** False until every status has been read once; each is `notAsked` meanwhile. */
  isLoaded: boolean;
  /** The permission whose system prompt is open. There is at most one in the whole app. */
  pendingKind: PermissionKind | null;
  refreshStatuses(): Promise<void>;
  /** Resolves with the answer, or at once with null if another request is open. Never rejects. */
  requestPermission(kind: PermissionKind): Promise<PermissionStatus | null>;
  /** The "Enable in system settings" shortcut. */
  unblockPermission(kind: PermissionKind): Promise<void>;
}

export type PermissionStore = StoreApi<PermissionStoreState>;

export function createPermissionStore(
  service: PermissionService,
  settings: SettingsStore,
  toast: ToastStore,
): PermissionStore {
  return createStore<PermissionStoreState>((set, get) => {
    const requestCounts: Record<PermissionKind, number> = { notifications: 0, phone: 0, home: 0 };

    function enableToggle(kind: PermissionKind): void {
      if (kind !== 'home') settings.getState().updateSettings({ [PERMISSION_TOGGLES[kind]]: true });
    }

    /** A read that overlaps a request for the same permission yields to the request's answer. */
    async function refreshStatus(kind: PermissionKind): Promise<void> {
      if (get().pendingKind === kind) return;
      const requestCountBeforeRead = requestCounts[kind];
      const status = await service.getStatus(kind).catch(() => 'denied' as const);
      if (requestCounts[kind] !== requestCountBeforeRead) return;

      const wasUnblocked = get().statuses[kind] === 'blocked' && status === 'granted';
      set({ statuses: { ...get().statuses, [kind]: status } });
      if (wasUnblocked) enableToggle(kind);
    }

    return {
      statuses: Object.fromEntries(service.applicableKinds.map((kind) => [kind, 'notAsked'])),
      isLoaded: false,
      pendingKind: null,

      async refreshStatuses() {
        await Promise.all(service.applicableKinds.map(refreshStatus));
        set({ isLoaded: true });
      },

      async requestPermission(kind) {
        if (get().pendingKind !== null) return null;
        requestCounts[kind] += 1;
        set({ pendingKind: kind });
        const status = await service.requestPermission(kind).catch(() => 'denied' as const);
        set({ pendingKind: null, statuses: { ...get().statuses, [kind]: status } });
        if (status === 'granted') enableToggle(kind);
        return status;
      },

      async unblockPermission(kind) {
        // Android reports a dismissed first dialog as blocked, although it would show another.
        if ((await get().requestPermission(kind)) !== 'blocked') return;
        await service
          .openSystemSettings()
          .catch(() => toast.getState().showToast('systemSettingsFailed'));
      },
    };
  });
}
