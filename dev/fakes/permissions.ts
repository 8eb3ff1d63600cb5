import {
  PERMISSION_KINDS,
  PERMISSION_STATUSES,
  type PermissionKind,
  type PermissionStatus,
} from '@/domain/permissions';
import type { KeyValueStorage, PermissionService } from '@/services';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakeDialog {
  /** The system surface that the dialog stands in for. */
  surface: 'prompt' | 'settings';
  kind: PermissionKind;
  submitAnswer(status: PermissionStatus): void;
}

export interface FakePermissionService extends PermissionService {
  /** Every open dialog. A second one here is a bug in the app, so the fake does not prevent it. */
  dialogStore: StoreApi<{ dialogs: FakeDialog[] }>;
}

interface FakePermissionOptions {
  /** Overrides the answers remembered from earlier launches. */
  initialStatuses: Partial<Record<PermissionKind, PermissionStatus | 'notApplicable'>>;
  /** Remembers the answers across launches, as the operating system does. */
  storage: KeyValueStorage;
  /** Stands in for the return to the foreground. */
  onSettingsClosed: () => void;
}

const storedStatusSchema = v.fallback(v.picklist(PERMISSION_STATUSES), 'notAsked');

export function createFakePermissionService({
  initialStatuses,
  storage,
  onSettingsClosed,
}: FakePermissionOptions): FakePermissionService {
  const dialogStore = createStore<{ dialogs: FakeDialog[] }>(() => ({ dialogs: [] }));
  const statuses = { ...initialStatuses };
  let lastRequestedKind: PermissionKind = 'notifications';

  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return v.parse(
      storedStatusSchema,
      statuses[kind] ?? (await storage.getItem(`fake.permission.${kind}`)),
    );
  }

  async function showDialog(
    surface: FakeDialog['surface'],
    kind: PermissionKind,
  ): Promise<PermissionStatus> {
    const status = await new Promise<PermissionStatus>((submitAnswer) => {
      dialogStore.setState(({ dialogs }) => ({
        dialogs: [...dialogs, { surface, kind, submitAnswer }],
      }));
    });
    dialogStore.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }));
    statuses[kind] = status;
    await storage.setItem(`fake.permission.${kind}`, status);
    return status;
  }

  return {
    dialogStore,
    applicableKinds: PERMISSION_KINDS.filter((kind) => initialStatuses[kind] !== 'notApplicable'),
    getStatus,

    async requestPermission(kind) {
      lastRequestedKind = kind;
      const status = await getStatus(kind);
      return status === 'granted' || status === 'blocked' ? status : showDialog('prompt', kind);
    },

    async openSystemSettings() {
      void showDialog('settings', lastRequestedKind).then(onSettingsClosed);
    },
  };
}
