import type { LoadedDocument, StoredDocument } from '@/storage/storedDocument';

import type { StorageFaultStore } from './storageFaultStore';

const WRITE_RETRY_INTERVAL_MS = 5000;

interface PersistenceOptions<Value> {
  document: StoredDocument<Value>;
  storageFaults: StorageFaultStore;
  getValue: () => Value;
  /** Called once. It merges the stored value with any change made before the read succeeded. */
  onLoad: (loadedDocument: LoadedDocument<Value>) => void;
}

/** Neither function rejects: a failure is reported as a storage fault. */
interface Persistence {
  load: () => Promise<void>;
  /** Marks the value as changed. Changes made during a write share the next write. */
  save: () => void;
}

/** Keeps a document equal to a value in memory. Nothing is written until a read has succeeded. */
export function createPersistence<Value>({
  document,
  storageFaults,
  getValue,
  onLoad,
}: PersistenceOptions<Value>): Persistence {
  const { reportFault, resolveFault } = storageFaults.getState();
  let phase: 'unread' | 'reading' | 'idle' | 'writing' = 'unread';
  let hasUnsavedChanges = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function load(): Promise<void> {
    if (phase !== 'unread') return;
    phase = 'reading';
    const loadedDocument = await document.read().catch(() => null);
    if (loadedDocument === null) {
      phase = 'unread';
      reportFault(`${document.name}.readFailed`, load);
      return;
    }

    onLoad(loadedDocument);
    phase = 'idle';
    resolveFault(`${document.name}.readFailed`);
    if (loadedDocument.isDamaged) {
      reportFault(`${document.name}.damaged`, null);
      // Rewriting the valid part means that the next launch does not report the damage again.
      hasUnsavedChanges = true;
    }
    void writeChanges();
  }

  async function writeChanges(): Promise<void> {
    if (phase !== 'idle') return;
    phase = 'writing';
    clearTimeout(retryTimer);
    try {
      while (hasUnsavedChanges) {
        hasUnsavedChanges = false;
        await document.write(getValue());
      }
      resolveFault(`${document.name}.writeFailed`);
    } catch {
      hasUnsavedChanges = true;
      reportFault(`${document.name}.writeFailed`, writeChanges);
      retryTimer = setTimeout(writeChanges, WRITE_RETRY_INTERVAL_MS);
    }
    phase = 'idle';
  }

  function save(): void {
    hasUnsavedChanges = true;
    void writeChanges();
  }

  return { load, save };
}
