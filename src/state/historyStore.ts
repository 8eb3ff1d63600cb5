import { createStore, type StoreApi } from 'zustand/vanilla';

import { pruneEntries, revertDeletions, type Deletion, type HistoryEntry } from '@/domain/history';
import type { Services } from '@/services';
import { HISTORY_FORMAT } from '@/storage/historyFormat';
import { createStoredDocument } from '@/storage/storedDocument';

import { createPersistence } from './persistence';
import type { StorageFaultStore } from './storageFaultStore';

const UNDO_TIMEOUT_MS = 4000;
const SCREEN_READER_UNDO_TIMEOUT_MS = 10_000;

export interface UndoPeriod {
  startedAt: number;
  timeoutMs: number;
}

interface HistoryState {
  entries: readonly HistoryEntry[];
  /** False until a read succeeds; `entries` holds only the entries added since launch meanwhile. */
  isLoaded: boolean;
  hasRecoveryCopy: boolean;
  /** What Undo would restore, latest first. The deletions are already saved. */
  deletions: readonly Deletion[];
  undoPeriod: UndoPeriod | null;
  loadEntries(): Promise<void>;
  addEntry(fields: Omit<HistoryEntry, 'id' | 'createdAt'>): void;
  deleteEntry(id: string): void;
  undoDeletions(): void;
  clearEntries(): void;
}

export type HistoryStore = StoreApi<HistoryState>;

/** History that could not be read is never cleared, because the user cannot see what it holds. */
export function canClearHistory(state: HistoryState): boolean {
  const hasData = state.entries.length > 0 || state.deletions.length > 0 || state.hasRecoveryCopy;
  return state.isLoaded && hasData;
}

export function createHistoryStore(
  { storage, screenReader, createUuid }: Pick<Services, 'storage' | 'screenReader' | 'createUuid'>,
  storageFaults: StorageFaultStore,
): HistoryStore {
  return createStore<HistoryState>((set, get) => {
    let undoTimer: ReturnType<typeof setTimeout> | undefined;

    const document = createStoredDocument(storage, HISTORY_FORMAT);
    const persistence = createPersistence({
      document,
      storageFaults,
      getValue: () => get().entries,
      onLoad: ({ value, hasRecoveryCopy }) =>
        set({
          entries: pruneEntries([...get().entries, ...value]),
          isLoaded: true,
          hasRecoveryCopy,
        }),
    });

    async function restartUndoPeriod(): Promise<void> {
      clearTimeout(undoTimer);
      const usesScreenReader = await screenReader.isEnabled().catch(() => false);
      if (get().deletions.length === 0) return;

      const timeoutMs = usesScreenReader ? SCREEN_READER_UNDO_TIMEOUT_MS : UNDO_TIMEOUT_MS;
      // Another deletion may have started a timer during the await.
      clearTimeout(undoTimer);
      undoTimer = setTimeout(endUndoPeriod, timeoutMs);
      set({ undoPeriod: { startedAt: Date.now(), timeoutMs } });
    }

    function endUndoPeriod(): void {
      clearTimeout(undoTimer);
      set({ deletions: [], undoPeriod: null });
    }

    return {
      entries: [],
      isLoaded: false,
      hasRecoveryCopy: false,
      deletions: [],
      undoPeriod: null,
      loadEntries: persistence.load,

      addEntry(fields) {
        const entry = { id: createUuid(), ...fields, createdAt: Date.now() };
        set({
          entries: pruneEntries([entry, ...get().entries]),
          deletions: get().deletions.map((deletion) => ({
            ...deletion,
            index: deletion.index + 1,
          })),
        });
        persistence.save();
      },

      deleteEntry(id) {
        const { entries, deletions } = get();
        const index = entries.findIndex((entry) => entry.id === id);
        const deletedEntry = entries[index];
        if (deletedEntry === undefined) return;

        set({
          entries: entries.filter((entry) => entry !== deletedEntry),
          deletions: [{ entry: deletedEntry, index }, ...deletions],
        });
        persistence.save();
        void restartUndoPeriod();
      },

      undoDeletions() {
        set({ entries: revertDeletions(get().entries, get().deletions) });
        endUndoPeriod();
        persistence.save();
      },

      clearEntries() {
        if (!canClearHistory(get())) return;
        set({ entries: [], hasRecoveryCopy: false });
        endUndoPeriod();
        document.discardRecoveryCopies();
        persistence.save();
      },
    };
  });
}
