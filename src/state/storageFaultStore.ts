import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentName } from '@/storage/documentFormat';

type StorageFaultId = `${DocumentName}.${'readFailed' | 'writeFailed' | 'damaged'}`;

interface StorageFault {
  id: StorageFaultId;
  /** Repeats the failed operation. Null when the fault is only a notification. */
  retry: (() => Promise<void>) | null;
  isDismissed: boolean;
}

interface StorageFaultState {
  faults: readonly StorageFault[];
  reportFault(id: StorageFaultId, retry: StorageFault['retry']): void;
  resolveFault(id: StorageFaultId): void;
  /** The fault stays listed until it is resolved, so a repeated failure does not interrupt again. */
  dismissFault(id: StorageFaultId): void;
}

export type StorageFaultStore = StoreApi<StorageFaultState>;

export function createStorageFaultStore(): StorageFaultStore {
  return createStore<StorageFaultState>((set, get) => {
    const hasFault = (id: StorageFaultId): boolean => get().faults.some((fault) => fault.id === id);

    return {
      faults: [],

      reportFault(id, retry) {
        if (!hasFault(id)) set({ faults: [...get().faults, { id, retry, isDismissed: false }] });
      },

      resolveFault(id) {
        if (hasFault(id)) set({ faults: get().faults.filter((fault) => fault.id !== id) });
      },

      dismissFault(id) {
        set({
          faults: get().faults.map((fault) =>
            fault.id === id ? { ...fault, isDismissed: true } : fault,
          ),
        });
      },
    };
  });
}
